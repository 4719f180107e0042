import * as z from 'zod';
import { accountSchema, GUEST_OWNER_ID, type Account } from '../domain/account';
import { readJsonValue, writeJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './storageKeys';

// Firebase reports its stored Auth user only after a network request, which can hang on a bad
// connection. This copy lets the app open the account's data at once.
const SESSION_KEY = getStorageKey('session');
const EXPIRED_ACCOUNT_KEY = getStorageKey('expiredAccount');

const ownerSchema = z.union([accountSchema, z.literal(GUEST_OWNER_ID)]);

// Earlier versions stored one account.
const expiredAccountsSchema = z.union([
  z.array(accountSchema),
  accountSchema.transform((account) => [account]),
]);

interface StoredSession {
  owner: z.infer<typeof ownerSchema> | null;
  expiredAccounts: Account[];
}

export async function readStoredSession(services: StorageServices): Promise<StoredSession> {
  const [owner, expiredAccounts] = await Promise.all([
    readJsonValue(services, SESSION_KEY, ownerSchema),
    readJsonValue(services, EXPIRED_ACCOUNT_KEY, expiredAccountsSchema),
  ]);
  return { owner, expiredAccounts: expiredAccounts ?? [] };
}

export async function writeStoredSession(
  services: StorageServices,
  { owner, expiredAccounts = [] }: Pick<StoredSession, 'owner'> & Partial<StoredSession>,
): Promise<void> {
  await Promise.all([
    writeJsonValue(
      services,
      EXPIRED_ACCOUNT_KEY,
      expiredAccounts.length > 0 ? expiredAccounts : null,
    ),
    writeJsonValue(services, SESSION_KEY, owner),
  ]);
}
