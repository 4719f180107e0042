import * as z from 'zod';
import { LANGUAGES, type LanguagePreference } from '../domain/locale';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './shardFormat';

const THEME_KEY = getStorageKey('theme');
const LANGUAGE_KEY = getStorageKey('language');
const languagePreferenceSchema = z.enum(['system', ...LANGUAGES]);
const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export async function readThemePreference(services: StorageServices): Promise<ThemePreference> {
  return (await readJsonValue(services, THEME_KEY, themePreferenceSchema)) ?? 'system';
}

export function writeThemePreference(
  storage: KeyValueStorage,
  theme: ThemePreference,
): Promise<void> {
  return storage.setItem(THEME_KEY, JSON.stringify(theme));
}

export async function readLanguagePreference(
  services: StorageServices,
): Promise<LanguagePreference> {
  return (await readJsonValue(services, LANGUAGE_KEY, languagePreferenceSchema)) ?? 'system';
}

export function writeLanguagePreference(
  storage: KeyValueStorage,
  language: LanguagePreference,
): Promise<void> {
  return storage.setItem(LANGUAGE_KEY, JSON.stringify(language));
}
