import type * as z from 'zod';
import type { Services } from '../services';

export type StorageServices = Pick<Services, 'storage' | 'logger'>;

/** For values that can be recreated: a missing or unreadable one gives `null`. */
export async function readJsonValue<T>(
  { storage, logger }: StorageServices,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  try {
    const value = await storage.getItem(key);
    return value === null ? null : schema.parse(JSON.parse(value));
  } catch (error) {
    logger.error(`Could not read storage key "${key}"`, error);
    return null;
  }
}

/** `null` removes the key. */
export function writeJsonValue(
  { storage }: StorageServices,
  key: string,
  value: unknown,
): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}
