import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { v4 as createRandomUuid } from 'uuid';
import type { Services } from '../services';
import { expoFiles } from './expoFiles';
import type { FirebaseServices } from './firebaseServices';

export type DeviceServices = Omit<Services, keyof FirebaseServices>;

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
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },
    appVersion: Constants.expoConfig?.version ?? '',
    getNow: Date.now,
    createId: () => createRandomUuid({ random: getRandomValues(new Uint8Array(16)) }),
    keepScreenAwake() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
  };
}
