import { randomUUID } from 'node:crypto';
import type { Account } from '../../src/domain/account';
import type { Services } from '../../src/services';
import { AuthError } from '../../src/services/auth';
import { RemoteError } from '../../src/services/remoteDatabase';
import { DEVICE_LOCALES } from './deviceLocales';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemoryStorage } from './memoryStorage';

export const OFFLINE_ACCOUNT: Account = {
  id: 'owner',
  email: 'ana@example.test',
  displayName: 'Ana',
};

const rejectAuthRequest = (): Promise<never> => Promise.reject(new AuthError('network'));
const rejectRemoteRequest = (): Promise<never> => Promise.reject(new RemoteError('unreachable'));
const rejectRequest = (): Promise<never> => Promise.reject(new Error('The device is offline'));

/** A signed-in device without a connection, for tests and benchmarks. */
export function createOfflineServices(overrides: Partial<Services> = {}): Services {
  return {
    auth: {
      subscribe(listener) {
        listener(OFFLINE_ACCOUNT);
        return () => undefined;
      },
      signOut: () => Promise.resolve(),
      signIn: rejectAuthRequest,
      signUp: rejectAuthRequest,
      sendPasswordReset: rejectAuthRequest,
      updateDisplayName: rejectAuthRequest,
      reauthenticate: rejectAuthRequest,
      updatePassword: rejectAuthRequest,
      refreshToken: rejectAuthRequest,
      reloadAccount: rejectAuthRequest,
    },
    accountFunctions: {
      listBackups: rejectRequest,
      createBackup: rejectRequest,
      restoreBackup: rejectRequest,
      deleteAccount: rejectRequest,
    },
    remoteDatabase: {
      getHead: rejectRemoteRequest,
      countDocuments: rejectRemoteRequest,
      listChanges: rejectRemoteRequest,
      commitRecords: rejectRemoteRequest,
    },
    files: createMemoryFiles(),
    storage: createMemoryStorage(),
    network: createMemoryNetwork(false),
    logger: { error: () => undefined },
    subscribeToForeground: () => () => undefined,
    subscribeToBackground: () => () => undefined,
    getDeviceLocale: () => DEVICE_LOCALES['en-GB'],
    appVersion: '1.0.0',
    getNow: () => Date.now(),
    createId: randomUUID,
    keepScreenAwake: () => () => undefined,
    ...overrides,
  };
}
