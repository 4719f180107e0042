import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/adapters/deviceServices';
import { createFirebaseServices } from '../src/adapters/firebaseServices';
import { App } from '../src/App';
import type { Services } from '../src/services';
import { browserServices } from './browserServices';
import { connectToEmulators } from './emulatorClients';

// The emulators run on the host that served the bundle.
function createPhoneServices(): Services {
  const deviceServices = createDeviceServices();
  const clients = connectToEmulators({
    host: Constants.expoConfig?.hostUri?.split(':')[0],
    persistence: getReactNativePersistence(deviceServices.storage),
  });
  return { ...deviceServices, ...createFirebaseServices(clients) };
}

function createPreviewServices(): Services {
  const clients = connectToEmulators({
    host: location.hostname,
    persistence: browserLocalPersistence,
  });
  return { ...createDeviceServices(), ...browserServices, ...createFirebaseServices(clients) };
}

// A phone draws no focus ring inside a text field, whose own border shows the focus.
function hideInputFocusRings(): void {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}

if (Platform.OS === 'web') hideInputFocusRings();
const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
