import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/emulatorClients';
import { createMemoryNetwork } from '../../dev/memory/memoryNetwork';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { fillField, pressButton, renderApp } from './app';
import { createCredentials } from './authUsers';

function createDeviceServices(clients, storage) {
  const network = createMemoryNetwork(true);
  return createOfflineServices({ storage, network, ...createFirebaseServices(clients) });
}

/** The services of a fresh install that talks to the emulators and has its own storage. */
export function createEmulatorDevice(overrides = {}) {
  const storage = createMemoryStorage();
  const clients = connectToEmulators({
    appName: randomUUID(),
    persistence: getReactNativePersistence(storage),
  });
  return { ...createDeviceServices(clients, storage), ...overrides };
}

/** Opens the sign-up form from Welcome or from a guest's Settings, and submits it. */
export async function submitSignUp({ displayName, email, password }) {
  await pressButton('Sign up');
  await fillField('Name', displayName);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

/** Renders the app on `services` and signs up a new account. Returns its credentials. */
export async function signUp(services = createEmulatorDevice()) {
  const credentials = createCredentials();
  await renderApp(services);
  await submitSignUp(credentials);
  await screen.findByText(/^No matches yet\./);
  return credentials;
}

/**
 * Signs up and closes the app. `connectAgain` returns the services of its next start, whose Firebase
 * SDK reads the stored Auth user from `authStorage`.
 */
export async function signUpAndClose() {
  const [appName, storage] = [randomUUID(), createMemoryStorage()];
  const connectClients = (authStorage) =>
    connectToEmulators({ appName, persistence: getReactNativePersistence(authStorage) });
  const clients = connectClients(storage);
  const credentials = await signUp(createDeviceServices(clients, storage));
  screen.unmount();
  await deleteApp(clients.auth.app);
  const connectAgain = (authStorage = storage) =>
    createDeviceServices(connectClients(authStorage), storage);
  return { credentials, storage, connectAgain };
}

/** Fills in and submits the sign-in form that is on screen. */
export async function submitSignIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Waits until the indicator on the Matches tab reads `status`. */
export function waitForSyncStatus(status) {
  return screen.findByRole('button', { name: `Sync status: ${status}` });
}
