import { act, screen, waitFor } from '@testing-library/react-native';
import { AccountError } from '../../src/services/accountFunctions';
import { RemoteError } from '../../src/services/remoteDatabase';
import { getFrontLayer, openTab, pressButton, renderApp } from '../support/app';
import { signInToEmulators } from '../support/emulatorAccount';
import {
  createEmulatorDevice,
  signUp,
  signUpAndClose,
  submitSignIn,
  waitForSyncStatus,
} from '../support/emulatorDevice';
import { addRound } from '../support/matchActions';
import { addPlayer } from '../support/rosterActions';
import { createBackup, signOut, startRestore, submitDeletion } from '../support/settingsActions';
import { createServer, delayNextResponse } from '../support/syncDevice';
import { renderSyncedApp } from '../support/syncedApp';

afterEach(() => jest.restoreAllMocks());

function listAccountKeys({ storage }) {
  return [...storage.values.keys()].filter((key) => key.includes('/accounts/'));
}

describe.each([403, 429, 500, 503])('while Auth answers %i at start', (status) => {
  let credentials, fetchSpy;

  beforeEach(async () => {
    const device = await signUpAndClose();
    credentials = device.credentials;
    const sendRequest = fetch;
    fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url, options) =>
        String(url).includes('identitytoolkit')
          ? new Response(JSON.stringify({ error: { message: 'UNAVAILABLE' } }), { status })
          : sendRequest(url, options),
      );
    await renderApp(device.connectAgain());
    await screen.findByText(/^Sync is paused\./);
  });

  test('the app opens', () => {
    expect(screen.getByRole('button', { name: 'New match' })).toBeOnTheScreen();
  });

  test('a later sign-in resumes the sync', async () => {
    fetchSpy.mockRestore();

    await pressButton('Sign in again');
    await submitSignIn(credentials);

    expect(await waitForSyncStatus('Synced')).toBeOnTheScreen();
  });
});

describe('an open match', () => {
  test('continues under a sign-in banner while Firestore rejects a valid Auth user', async () => {
    const { remoteDatabase, enterForeground } = await renderSyncedApp();
    await pressButton(/^Dominoes/);
    remoteDatabase.getHead = () => Promise.reject(new RemoteError('unauthorized'));

    await enterForeground();
    await screen.findByRole('button', { name: 'Sign in again' });
    await addRound(7, 8);

    expect(screen.getByRole('button', { name: /^Ana, total 17/ })).toBeOnTheScreen();
  });

  test('shows when the sync is failing', async () => {
    const { remoteDatabase, enterForeground } = await renderSyncedApp();
    await pressButton(/^Dominoes/);
    remoteDatabase.getHead = () => Promise.reject(new RemoteError('server'));

    await enterForeground();

    expect(await screen.findByText('Sync failed, will retry')).toBeOnTheScreen();
  });

  test('shows when the device is offline', async () => {
    const { network } = await renderSyncedApp();
    await pressButton(/^Dominoes/);

    await act(async () => network.setOnline(false));

    expect(screen.getByText(/^No connection\. Scores are saved/)).toBeOnTheScreen();
  });
});

describe('after a change on another device', () => {
  async function signUpOnTwoDevices() {
    const device = createEmulatorDevice();
    const credentials = await signUp(device);
    await waitForSyncStatus('Synced');
    let otherDevice;
    await act(async () => (otherDevice = await signInToEmulators(credentials)));
    return { device, otherDevice };
  }

  test('a sync shows the new name', async () => {
    const { otherDevice } = await signUpOnTwoDevices();
    await act(() => otherDevice.auth.updateDisplayName('Ana Lima'));
    await openTab('Settings');

    await pressButton('Sync now');

    expect(await screen.findByRole('button', { name: /^Ana Lima, / })).toBeOnTheScreen();
  });

  test('a sync asks for the new password', async () => {
    const { otherDevice } = await signUpOnTwoDevices();
    // Revocation has a resolution of one second.
    await act(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
    await act(() => otherDevice.auth.updatePassword('new-password'));

    await pressButton('Sync status: Synced');

    expect(await screen.findByText(/^Please sign in to .* again\./)).toBeOnTheScreen();
  });

  test('the copy of a deleted account can be removed after a restart', async () => {
    const { device, otherDevice } = await signUpOnTwoDevices();
    await act(() => otherDevice.accountFunctions.deleteAccount());
    await pressButton('Sync status: Synced');
    await screen.findByRole('button', { name: 'Start scoring' });
    await renderApp(device);
    expect(listAccountKeys(device)).not.toEqual([]);

    await pressButton('Account deleted? Remove its data');
    await pressButton('Remove for good');

    await waitFor(() => expect(screen.queryByText(/^Please sign in to/)).toBeNull());
    expect(listAccountKeys(device)).toEqual([]);
  });
});

test('a deletion whose response is lost is reported as done', async () => {
  const device = createEmulatorDevice();
  const { deleteAccount } = device.accountFunctions;
  device.accountFunctions.deleteAccount = () =>
    deleteAccount().then(() => Promise.reject(new AccountError('unknown')));
  const { password } = await signUp(device);

  await submitDeletion(password);

  expect(await screen.findByText('Your account and its data have been deleted.')).toBeOnTheScreen();
  expect(listAccountKeys(device)).toEqual([]);
});

describe('sign-out', () => {
  test.each([
    ['Offline', ({ network }) => network.setOnline(false)],
    [
      'Sync failed, will retry',
      ({ remoteDatabase }) => (remoteDatabase.getHead = () => Promise.reject(new Error())),
    ],
  ])('shows the state "%s"', async (expectedText, breakSync) => {
    const services = await renderSyncedApp();
    await openTab('Settings');
    await act(async () => void breakSync(services));
    await pressButton('Sync now');

    await pressButton('Sign out');

    expect(await getFrontLayer().findByText(expectedText)).toBeOnTheScreen();
    expect(getFrontLayer().queryByText(/Everything is synced/)).toBeNull();
  });

  test('can be cancelled while the server hangs', async () => {
    const { remoteDatabase } = await renderSyncedApp();
    const request = delayNextResponse(remoteDatabase, 'getHead');
    await openTab('Players & Teams');
    await addPlayer('Carla');
    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');

    await pressButton('Cancel');
    await act(async () => request.release());

    await screen.findByText('Everything is synced');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('clears the account’s toast', async () => {
    await signUp();
    await createBackup();

    await signOut();
    await pressButton('Start scoring');

    await screen.findByRole('button', { name: 'New match' });
    expect(screen.queryByText('Backup saved.')).toBeNull();
  });
});

describe('a restore while the server hangs', () => {
  const backup = {
    id: 'backup',
    createdAt: Date.now(),
    kind: 'manual',
    sizeBytes: 1,
    recordCounts: { players: 1 },
  };
  const createFunctions = () => ({
    listBackups: async () => [backup],
    restoreBackup: jest.fn(async () => {}),
  });

  test('is cancelled before it has begun', async () => {
    const { remoteDatabase, accountFunctions } = await renderSyncedApp(createServer(), {
      accountFunctions: createFunctions(),
    });
    const request = delayNextResponse(remoteDatabase, 'getHead');
    await startRestore();

    await pressButton('Cancel');
    await act(async () => request.release());

    await pressButton('Back');
    await screen.findByText('Everything is synced');
    expect(accountFunctions.restoreBackup).not.toHaveBeenCalled();
  });

  test('reports its result in a toast after it was closed', async () => {
    const { accountFunctions } = await renderSyncedApp(createServer(), {
      accountFunctions: createFunctions(),
    });
    const request = delayNextResponse(accountFunctions, 'restoreBackup');
    await startRestore();

    await pressButton('Close');
    await act(async () => request.release());

    expect(await screen.findByText('Backup restored.')).toBeOnTheScreen();
  });
});
