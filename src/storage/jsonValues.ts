import type * as z from 'zod';
import type { KeyValueStorage } from '../services/keyValueStorage';

/** For values that can be recreated: a missing or unreadable one gives `null`. */
export async function readJsonValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  try {
    const value = await storage.getItem(key);
    return value === null ? null : schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}
