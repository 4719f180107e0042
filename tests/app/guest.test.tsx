import { screen, waitFor } from '@testing-library/react-native';
import { getFrontLayer, openTab, pressButton, renderApp } from '../support/app';
import { createCredentials, registerAuthUser } from '../support/authUsers';
import {
  createEmulatorDevice,
  submitSignIn,
  submitSignUp,
  waitForSyncStatus,
} from '../support/emulatorDevice';
import { createGuestStorage, listGuestKeys } from '../support/guestDevice';
import { addRound, startMatch, typeEntries } from '../support/matchActions';

const RUNNING_MATCH = /Ana leads by 18/;

async function renderGuestSettings() {
  const services = await renderApp(createEmulatorDevice({ storage: await createGuestStorage() }));
  await openTab('Settings');
  return services;
}

afterEach(() => jest.restoreAllMocks());

async function scoreAsGuestAndRestart() {
  const services = await renderApp(createEmulatorDevice());
  await pressButton('Start scoring');
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await addRound(30, 12);
  await renderApp(services);
}

test('a guest’s match survives a restart', async () => {
  await scoreAsGuestAndRestart();

  expect(await screen.findByRole('button', { name: RUNNING_MATCH })).toBeOnTheScreen();
});

test('a guest’s device sends no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await scoreAsGuestAndRestart();

  expect(await waitForSyncStatus('On this device')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a guest’s Settings says where the data is', async () => {
  await renderGuestSettings();

  expect(screen.getByRole('heading', { name: 'Saved on this device only' })).toBeOnTheScreen();
});

test('a guest’s Settings offers no action that needs an account', async () => {
  await renderGuestSettings();

  expect(
    screen.queryByRole('button', { name: /^(Sync now|Backup now|Restore|Sign out)/ }),
  ).toBeNull();
});

test('signing up keeps the running match', async () => {
  await renderGuestSettings();

  await submitSignUp(createCredentials());
  await waitForSyncStatus('Synced');

  expect(await screen.findByRole('button', { name: RUNNING_MATCH })).toBeOnTheScreen();
});

test('signing up keeps the scores that were typed and not saved', async () => {
  const services = await renderApp(createEmulatorDevice({ storage: await createGuestStorage() }));
  await pressButton(RUNNING_MATCH);
  await pressButton(/^Add round/);
  await typeEntries([7, 8]);
  await renderApp(services);
  await openTab('Settings');

  await submitSignUp(createCredentials());
  await waitForSyncStatus('Synced');

  await pressButton(RUNNING_MATCH);
  await pressButton(/round 2/);
  await pressButton('Save round');
  expect(screen.getByRole('button', { name: /^Ana, total 37/ })).toBeOnTheScreen();
});

test('matches that were declined at sign-in can be added from Settings', async () => {
  await renderGuestSettings();
  await pressButton('Sign in');
  await submitSignIn(await registerAuthUser());
  await screen.findByText('2 matches · 2 players · 1 game');
  await pressButton('Not now');
  await screen.findByText(/^No matches yet\./);

  await openTab('Settings');
  await pressButton(/^Add this device’s matches/);
  await pressButton('Add to my account');
  await openTab('Matches');

  expect(await screen.findByRole('button', { name: RUNNING_MATCH })).toBeOnTheScreen();
});

test('a guest erases all data', async () => {
  const { storage } = await renderGuestSettings();

  await pressButton('Erase all data');
  expect(getFrontLayer().getByText(/can’t be undone/)).toBeOnTheScreen();
  await pressButton('Remove for good');

  await screen.findByRole('button', { name: 'Start scoring' });
  expect(listGuestKeys(storage)).toEqual([]);
});

test('erasing all data removes the copies of shared files', async () => {
  const { files } = await renderGuestSettings();
  const removeTemporaryFiles = jest.spyOn(files, 'removeTemporaryFiles');

  await pressButton('Erase all data');
  await pressButton('Remove for good');

  await waitFor(() => expect(removeTemporaryFiles).toHaveBeenCalledTimes(1));
});

test.each([
  ['Welcome', async () => {}],
  ['Sign up', () => pressButton('Sign up')],
  ['Settings', () => pressButton('Start scoring').then(() => openTab('Settings'))],
])('%s links to Privacy', async (_title, openScreen) => {
  await renderApp(createEmulatorDevice());
  await openScreen();

  await pressButton('Privacy');

  expect(screen.getByRole('heading', { name: 'Deleting your data' })).toBeOnTheScreen();
});
