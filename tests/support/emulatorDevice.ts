import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/emulatorClients';
import { createMemoryNetwork } from '../../dev/memory/memoryNetwork';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { fillField, pressButton, renderApp } from './app';
import { createCredentials } from './authUsers';

/** The services of a fresh install that talks to the emulators and has its own storage. */
export function createEmulatorDevice(overrides = {}) {
  const storage = createMemoryStorage();
  const clients = connectToEmulators({
    appName: randomUUID(),
    persistence: getReactNativePersistence(storage),
  });
  return createOfflineServices({
    storage,
    network: createMemoryNetwork(true),
    ...createFirebaseServices(clients),
    ...overrides,
  });
}

/** Renders the app on `services` and signs up a new account. Returns its credentials. */
export async function signUp(services = createEmulatorDevice()) {
  const credentials = createCredentials();
  await renderApp(services);
  await pressButton('Sign up');
  await fillField('Name', credentials.displayName);
  await fillField('E-mail', credentials.email);
  await fillField('Password', credentials.password);
  await pressButton('Create account');
  await screen.findByText(/^No matches yet\./);
  return credentials;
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
