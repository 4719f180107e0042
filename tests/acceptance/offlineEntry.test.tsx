import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app';
import {
  createEmulatorDevice,
  signUp,
  submitSignIn,
  waitForSyncStatus,
} from '../support/emulatorDevice';
import { addRound, startMatch } from '../support/matchActions';

function setOnline(device, isOnline) {
  return act(async () => device.network.setOnline(isOnline));
}

/** Signs up, and enters a match with one round in airplane mode. Returns the credentials. */
async function enterMatchOffline(device) {
  const credentials = await signUp(device);
  await setOnline(device, false);
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await addRound(60, 20);
  await pressButton('Back');
  await waitForSyncStatus('Offline, 4 changes waiting');
  return credentials;
}

async function signInAndSync(device, credentials) {
  await renderApp(device);
  await submitSignIn(credentials);
  await waitForSyncStatus('Synced');
}

async function expectMatchWithRound() {
  await pressButton(/^Dominoes/);
  expect(screen.getByRole('button', { name: 'Ana, total 60, leading' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ben, total 20, 2nd' })).toBeOnTheScreen();
}

test('acceptance 7: a match that was entered offline appears on a second device', async () => {
  const firstDevice = createEmulatorDevice();
  const credentials = await enterMatchOffline(firstDevice);

  await setOnline(firstDevice, true);
  await waitForSyncStatus('Synced');
  await signInAndSync(createEmulatorDevice(), credentials);

  await expectMatchWithRound();
});

test('acceptance 7: it also appears on a device that synced while the first was offline', async () => {
  const [firstDevice, secondDevice] = [createEmulatorDevice(), createEmulatorDevice()];
  await signInAndSync(secondDevice, await enterMatchOffline(firstDevice));
  expect(screen.getByText('No matches yet. Start one.')).toBeOnTheScreen();

  await renderApp(firstDevice);
  await setOnline(firstDevice, true);
  await waitForSyncStatus('Synced');
  await renderApp(secondDevice);

  await expectMatchWithRound();
});
