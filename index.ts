import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { createDeviceServices } from './src/adapters/deviceServices';
import { readFirebaseConfig } from './src/adapters/firebaseConfig';
import { createFirebaseClients, createFirebaseServices } from './src/adapters/firebaseServices';
import { App } from './src/App';

const deviceServices = createDeviceServices();
const firebaseClients = createFirebaseClients(
  initializeApp(readFirebaseConfig()),
  getReactNativePersistence(deviceServices.storage),
);
const services = { ...deviceServices, ...createFirebaseServices(firebaseClients) };

registerRootComponent(() => createElement(App, { services }));
