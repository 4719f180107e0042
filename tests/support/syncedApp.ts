import { act } from '@testing-library/react-native';
import { renderApp } from './app';
import { waitForSyncStatus } from './emulatorDevice';
import { createServer } from './syncDevice';

/** `enterForeground` tells the app that it has returned from the background. */
export function createAppLifecycle() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => act(async () => listeners.forEach((listener) => listener())),
  };
}

/** Renders the app after its first sync with `server`. Returns its services and `enterForeground`. */
export async function renderSyncedApp(server = createServer(), overrides = {}) {
  const { subscribeToForeground, enterForeground } = createAppLifecycle();
  const services = await renderApp(server.createServices({ subscribeToForeground, ...overrides }));
  await waitForSyncStatus('Synced');
  return { ...services, enterForeground };
}
