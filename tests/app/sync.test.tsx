import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMemoryNetwork } from '../../dev/memory/memoryNetwork';
import { saveRound } from '../../dev/sample/roundThunks';
import { RemoteError } from '../../src/services/remoteDatabase';
import { PULL_PAGE_SIZE } from '../../src/sync/pullChanges';
import { getFrontLayer, openTab, pressButton, renderApp } from '../support/app';
import { signUpAndClose, waitForSyncStatus } from '../support/emulatorDevice';
import { typeEntries } from '../support/matchActions';
import { NOW } from '../support/sampleRecords';
import { createServer, delayNextResponse, listWrites, OWNER_ID } from '../support/syncDevice';
import { renderSyncedApp } from '../support/syncedApp';

function failNextSync({ remoteDatabase }, code) {
  jest.spyOn(remoteDatabase, 'getHead').mockRejectedValueOnce(new RemoteError(code));
}

async function saveRoundOnOtherDevice(server, points) {
  const otherDevice = await server.openSyncedDevice();
  otherDevice.dispatch(saveRound(server.match.id, points));
  await otherDevice.syncNow();
}

describe('the first sync on a device', () => {
  test('shows progress until the matches have arrived', async () => {
    const server = createServer();
    const { builder, game, ana, ben } = server;
    for (let index = 1; index < 2 * PULL_PAGE_SIZE; index++)
      builder.addMatch({ game, competitors: [ana, ben], status: 'abandoned' });
    server.database.writeRecords(OWNER_ID, listWrites(server.records));
    const services = server.createServices();
    const { listChanges } = services.remoteDatabase;
    let secondPage;
    services.remoteDatabase.listChanges = async (...parameters) => {
      const page = await listChanges(...parameters);
      if (page.getNextPage) secondPage = delayNextResponse(page, 'getNextPage');
      return page;
    };

    await renderApp(services);

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
    expect(screen.queryByText(/^No matches yet/)).toBeNull();
    await act(async () => secondPage.release());
    expect(await screen.findByRole('button', { name: /^Dominoes/ })).toBeOnTheScreen();
  });

  test('can be tried again after a failure', async () => {
    const services = createServer().createServices();
    failNextSync(services, 'unreachable');
    await renderApp(services);
    await screen.findByRole('heading', { name: 'Your data isn’t here yet' });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Dominoes/ })).toBeOnTheScreen();
  });

  test('is announced as outstanding while the device is offline', async () => {
    await renderApp(createServer().createServices({ network: createMemoryNetwork(false) }));

    expect(screen.getByText(/^Offline\. Anything from your other devices/)).toBeOnTheScreen();
  });
});

test('a failure shows the banner until "Sync now" succeeds', async () => {
  failNextSync(await renderSyncedApp(), 'server');
  await pressButton('Sync status: Synced');
  await screen.findByText('Sync failed, will retry');

  await pressButton('Sync now');

  await waitFor(() => expect(screen.queryByText('Sync failed, will retry')).toBeNull());
});

describe('Settings after a failed sync', () => {
  beforeEach(async () => {
    failNextSync(await renderSyncedApp(createServer(), { getNow: () => NOW }), 'timeout');
    await openTab('Settings');
    await pressButton('Sync now');
  });

  test('shows the error', async () => {
    expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  });

  test('shows the time of the last successful sync', async () => {
    expect(await screen.findByText('Last sync: 10 Jun 2026, 20:00')).toBeOnTheScreen();
  });
});

test('a document with a newer schemaVersion asks for an app update', async () => {
  const { database, builder, createServices } = createServer();
  const player = { ...builder.addPlayer('Carla'), schemaVersion: 3 };
  database.writeRecords(OWNER_ID, listWrites({ players: [player] }));

  await renderApp(createServices());

  expect(await screen.findByText(/^Update Tallycup/)).toBeOnTheScreen();
});

test('pulling the match list down fetches the rounds of another device', async () => {
  const server = createServer();
  await renderSyncedApp(server);
  await saveRoundOnOtherDevice(server, [30, 0]);

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(await screen.findByRole('button', { name: /Ana leads by 35/ })).toBeOnTheScreen();
});

test('a draft survives the arrival of another device’s round', async () => {
  const server = createServer();
  const { enterForeground } = await renderSyncedApp(server);
  await pressButton(/^Dominoes/);
  await pressButton('Add round 2');
  await typeEntries([7, 8]);

  await saveRoundOnOtherDevice(server, [30, 0]);
  await enterForeground();
  await getFrontLayer().findByRole('heading', { name: 'Round 3' });
  await pressButton('Save round');

  expect(screen.getByRole('button', { name: 'Ana, total 47, leading' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ben, total 13, 2nd' })).toBeOnTheScreen();
});

test('a sync that starts before Firebase has restored the Auth user does not sign out', async () => {
  const { storage, connectAgain } = await signUpAndClose();
  const slowStorage = { ...storage };
  const authUserRead = delayNextResponse(slowStorage, 'getItem');

  await renderApp(connectAgain(slowStorage));
  await waitForSyncStatus('Syncing…');
  await act(async () => authUserRead.release());

  expect(await waitForSyncStatus('Synced')).toBeOnTheScreen();
});
