import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/adapters/deviceServices';
import { keepLoginDuringOutage } from '../src/adapters/firebaseLoginCheck';
import { createFirebaseServices } from '../src/adapters/firebaseServices';
import { App } from '../src/App';
import type { Services } from '../src/services';
import { browserServices } from './browserServices';
import { connectToEmulators } from './emulatorClients';

const deviceServices = createDeviceServices();
const isPreview = Platform.OS === 'web';

// The emulators run on the host that served the bundle.
const clients = connectToEmulators(
  isPreview
    ? { host: location.hostname, persistence: browserLocalPersistence }
    : {
        host: Constants.expoConfig?.hostUri?.split(':')[0],
        persistence: getReactNativePersistence(deviceServices.storage),
      },
);
void keepLoginDuringOutage(clients.auth, deviceServices.logger);

const services: Services = {
  ...deviceServices,
  ...(isPreview && browserServices),
  ...createFirebaseServices(clients),
};

registerRootComponent(() => createElement(App, { services }));
