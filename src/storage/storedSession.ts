import { accountSchema, type Account } from '../domain/account';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './shardFormat';

// Firebase reports its stored login only after a network request, which can hang on a bad
// connection. This copy lets the app open the account's data at once.
const SESSION_KEY = getStorageKey('session');

export function readStoredSession(services: StorageServices): Promise<Account | null> {
  return readJsonValue(services, SESSION_KEY, accountSchema);
}

export function writeStoredSession(
  storage: KeyValueStorage,
  account: Account | null,
): Promise<void> {
  return account
    ? storage.setItem(SESSION_KEY, JSON.stringify(account))
    : storage.removeItem(SESSION_KEY);
}
