import * as z from 'zod';
import { accountSchema, GUEST_OWNER_ID, type Account } from '../domain/account';
import { readJsonValue, writeJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './storageKeys';

// Firebase reports its stored Auth user only after a network request, which can hang on a bad
// connection. This copy lets the app open the account's data at once.
const SESSION_KEY = getStorageKey('session');
const EXPIRED_ACCOUNT_KEY = getStorageKey('expiredAccount');

const ownerSchema = z.union([accountSchema, z.literal(GUEST_OWNER_ID)]);

interface StoredSession {
  owner: z.infer<typeof ownerSchema> | null;
  expiredAccount: Account | null;
}

export async function readStoredSession(services: StorageServices): Promise<StoredSession> {
  const [owner, expiredAccount] = await Promise.all([
    readJsonValue(services, SESSION_KEY, ownerSchema),
    readJsonValue(services, EXPIRED_ACCOUNT_KEY, accountSchema),
  ]);
  return { owner, expiredAccount };
}

export async function writeStoredSession(
  services: StorageServices,
  { owner, expiredAccount }: StoredSession,
): Promise<void> {
  await Promise.all([
    writeJsonValue(services, EXPIRED_ACCOUNT_KEY, expiredAccount),
    writeJsonValue(services, SESSION_KEY, owner),
  ]);
}
