import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';
import { v4 as createRandomUuid } from 'uuid';
import type { Services } from '../services';
import { expoFiles } from './expoFiles';
import { getDeviceLocale } from './expoLocale';
import type { FirebaseServices } from './firebaseServices';

export type DeviceServices = Omit<Services, keyof FirebaseServices>;

function subscribeToAppState(statuses: AppStateStatus[], listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (statuses.includes(status)) listener();
  });
  return () => subscription.remove();
}

function createId(): string {
  return createRandomUuid({ random: getRandomValues(new Uint8Array(16)) });
}

export function createDeviceServices(): DeviceServices {
  // The default reachability probe sends requests to a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: AsyncStorage,
    files: expoFiles,
    logger: { error: console.warn },
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
      async refresh() {
        await NetInfo.refresh();
      },
    },
    subscribeToForeground: (listener) => subscribeToAppState(['active'], listener),
    // iOS reports `inactive` first, which leaves more time before the app is suspended.
    subscribeToBackground: (listener) => subscribeToAppState(['inactive', 'background'], listener),
    getDeviceLocale,
    appVersion: Constants.expoConfig?.version ?? '',
    getNow: Date.now,
    createId,
    keepScreenAwake() {
      // A tag of its own, so that releasing it leaves another caller's lock in force.
      const tag = createId();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
  };
}
