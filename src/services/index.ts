import type { DeviceLocale } from '../domain/locale';
import type { AccountFunctions } from './accountFunctions';
import type { AuthService } from './auth';
import type { FileService } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { Logger } from './logger';
import type { NetworkService } from './network';
import type { RemoteDatabase } from './remoteDatabase';

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface Services {
  auth: AuthService;
  accountFunctions: AccountFunctions;
  remoteDatabase: RemoteDatabase;
  storage: KeyValueStorage;
  files: FileService;
  network: NetworkService;
  logger: Logger;
  /** Calls `listener` each time the app returns to the foreground. Returns an unsubscriber. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Calls `listener` each time the app leaves the foreground. Returns an unsubscriber. */
  subscribeToBackground: (listener: () => void) => () => void;
  /** The phone's present language and region settings. */
  getDeviceLocale: () => DeviceLocale;
  appVersion: string;
  getNow: () => number;
  createId: () => string;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake: () => () => void;
}
