import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { createDeviceServices } from './src/adapters/deviceServices';
import { readFirebaseConfig } from './src/adapters/firebaseConfig';
import { keepLoginDuringOutage } from './src/adapters/firebaseLoginCheck';
import { createFirebaseClients, createFirebaseServices } from './src/adapters/firebaseServices';
import { App } from './src/App';

const deviceServices = createDeviceServices();
const firebaseClients = createFirebaseClients(
  initializeApp(readFirebaseConfig()),
  getReactNativePersistence(deviceServices.storage),
);
void keepLoginDuringOutage(firebaseClients.auth, deviceServices.logger);
const services = { ...deviceServices, ...createFirebaseServices(firebaseClients) };

registerRootComponent(() => createElement(App, { services }));
