import * as z from 'zod';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './shardFormat';

const THEME_KEY = getStorageKey('theme');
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
