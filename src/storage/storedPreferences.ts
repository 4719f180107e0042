import * as z from 'zod';
import { LANGUAGES, type LanguagePreference } from '../domain/locale';
import { readJsonValue, writeJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './storageKeys';

const THEME_KEY = getStorageKey('theme');
const LANGUAGE_KEY = getStorageKey('language');
const languagePreferenceSchema = z.enum(['system', ...LANGUAGES]);
const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export async function readThemePreference(services: StorageServices): Promise<ThemePreference> {
  return (await readJsonValue(services, THEME_KEY, themePreferenceSchema)) ?? 'system';
}

export function writeThemePreference(
  services: StorageServices,
  theme: ThemePreference,
): Promise<void> {
  return writeJsonValue(services, THEME_KEY, theme);
}

export async function readLanguagePreference(
  services: StorageServices,
): Promise<LanguagePreference> {
  return (await readJsonValue(services, LANGUAGE_KEY, languagePreferenceSchema)) ?? 'system';
}

export function writeLanguagePreference(
  services: StorageServices,
  language: LanguagePreference,
): Promise<void> {
  return writeJsonValue(services, LANGUAGE_KEY, language);
}
