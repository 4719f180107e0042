import { del, get, keys, set } from 'idb-keyval';
import type { DeviceServices } from '../src/adapters/deviceServices';
import { browserFiles } from './browserFiles';
import { getBrowserLocale } from './browserLocale';

/** Stand-ins for what the browser preview lacks. */
export const browserServices: Pick<
  DeviceServices,
  'storage' | 'files' | 'network' | 'getDeviceLocale' | 'keepScreenAwake'
> = {
  // AsyncStorage would use localStorage, which holds only 5 MB.
  storage: {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    getAllKeys: () => keys<string>(),
  },
  files: browserFiles,
  network: {
    subscribe(listener) {
      const controller = new AbortController();
      const reportStatus = (): void => listener(navigator.onLine);
      addEventListener('online', reportStatus, controller);
      addEventListener('offline', reportStatus, controller);
      reportStatus();
      return () => controller.abort();
    },
    refresh: () => Promise.resolve(),
  },
  getDeviceLocale: getBrowserLocale,
  keepScreenAwake: () => () => undefined,
};
