import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { createMemoryNetwork } from '../../../dev/memory/memoryNetwork';
import { OFFLINE_ACCOUNT } from '../../../dev/memory/offlineServices';
import { saveRound } from '../../../dev/sample/roundThunks';
import {
  buildActiveMatch,
  createOnlineServices,
  createServer,
  delayNextResponse,
  listWrites,
  openDevice,
  OWNER_ID,
  readServerRecords,
} from '../../../tests/support/syncDevice';
import { INITIAL_SYNC_CURSOR } from '../../domain/syncCursor';
import { AuthError } from '../../services/auth';
import { RemoteError } from '../../services/remoteDatabase';
import { yieldToEventLoop } from '../scheduling';
import { closeSession, expireSession, openSession } from '../session/sessionThunks';
import { startSync } from './syncThunks';

const OTHER_ACCOUNT = { id: 'other', email: 'ben@example.test', displayName: 'Ben' };

describe('a user that Auth rejects', () => {
  async function openRejectedDevice() {
    const server = createServer();
    const device = await server.openSyncedDevice();
    device.dispatch(saveRound(server.match.id, [1, 2]));
    jest
      .spyOn(device.services.remoteDatabase, 'commitRecords')
      .mockRejectedValueOnce(new RemoteError('unauthorized'));
    jest
      .spyOn(device.services.auth, 'refreshToken')
      .mockRejectedValueOnce(new AuthError('sessionExpired'));
    return { server, device, outcome: await device.syncNow() };
  }

  test('leads to sign-in', async () => {
    const { device, outcome } = await openRejectedDevice();

    expect(outcome).toBe('signedOut');
    expect(device.getState().session).toMatchObject({
      account: null,
      expiredAccounts: [OFFLINE_ACCOUNT],
    });
  });

  test('keeps the queue for the next sign-in', async () => {
    const { server, device } = await openRejectedDevice();

    await device.dispatch(openSession(OFFLINE_ACCOUNT));
    await device.syncNow();

    expect((await server.readRecords()).matches[0].rounds).toHaveLength(2);
  });

  test('passes no record to the next account that signs in', async () => {
    const { server, device } = await openRejectedDevice();
    device.services.remoteDatabase = server.database.connect(OTHER_ACCOUNT.id);

    await device.dispatch(openSession(OTHER_ACCOUNT));

    expect(await device.syncNow()).toBe('synced');
    expect(listWrites(device.getRecords())).toEqual([]);
    expect((await device.services.remoteDatabase.getHead(OTHER_ACCOUNT.id)).revision).toBe(0);
  });
});

describe('a valid Auth user that the database rejects', () => {
  async function openValidDevice() {
    const device = await createServer().openSyncedDevice();
    return { device, getHead: jest.spyOn(device.services.remoteDatabase, 'getHead') };
  }

  test('syncs with a refreshed token', async () => {
    const { device, getHead } = await openValidDevice();
    getHead.mockRejectedValue(new RemoteError('unauthorized'));
    device.services.auth.refreshToken = async () => getHead.mockRestore();

    expect(await device.syncNow()).toBe('synced');
  });

  test('stays signed in if the refreshed token is rejected too', async () => {
    const { device, getHead } = await openValidDevice();
    getHead.mockRejectedValue(new RemoteError('unauthorized'));

    await device.syncNow();

    expect(device.getState().session.account).toEqual(OFFLINE_ACCOUNT);
    expect(device.getState().sync.lastError).toBe('unauthorized');
  });
});

test('an Auth outage does not stop a sync', async () => {
  const device = await createServer().openSyncedDevice();
  device.services.auth.reloadAccount = () => Promise.reject(new AuthError('unknown'));

  expect(await device.syncNow()).toBe('synced');
});

describe.each(['getHead', 'listChanges', 'commitRecords'])('a late %s response', (methodName) => {
  async function startDelayedSync() {
    const { builder, createServices } = createServer();
    const device = await openDevice(createServices());
    device.editRecords({ players: [builder.addPlayer('Carla')] });
    const request = delayNextResponse(device.services.remoteDatabase, methodName);
    const outcome = device.syncNow();
    await request.received;
    return { device, request, outcome };
  }

  test('does not reach the account that signed in meanwhile', async () => {
    const { device, request, outcome } = await startDelayedSync();

    await device.dispatch(expireSession());
    await device.dispatch(openSession(OTHER_ACCOUNT));
    request.release();
    await yieldToEventLoop();

    expect(await outcome).toBe('signedOut');
    expect(listWrites(device.getRecords())).toEqual([]);
    expect(device.getState().records.cursor).toEqual(INITIAL_SYNC_CURSOR);
    expect(device.getState().sync.isSyncing).toBe(false);
  });

  test('leaves nothing on a device that was cleared meanwhile', async () => {
    const { device, request } = await startDelayedSync();

    request.release();
    await device.dispatch(closeSession({ keepsLocalData: false }));
    await yieldToEventLoop();

    expect(listWrites(device.getRecords())).toEqual([]);
    expect([...device.services.storage.values]).toEqual([]);
  });
});

describe('a deleted account', () => {
  const rejectAsDeleted = () => Promise.reject(new AuthError('sessionExpired'));

  test('receives nothing from a device that had synced', async () => {
    const server = createServer();
    const device = await server.openSyncedDevice();
    device.dispatch(saveRound(server.match.id, [1, 2]));

    server.database.deleteAccount(OWNER_ID);
    device.services.auth.refreshToken = rejectAsDeleted;

    expect(await device.syncNow()).toBe('signedOut');
    expect(listWrites(await server.readRecords())).toEqual([]);
  });

  test('receives nothing from a device that had never synced', async () => {
    const remoteDatabase = new MemoryDatabase().connect(OWNER_ID);
    const device = await openDevice(createOnlineServices(remoteDatabase));
    device.editRecords(buildActiveMatch().records);

    device.services.auth.refreshToken = rejectAsDeleted;

    expect(await device.syncNow()).toBe('signedOut');
    expect(listWrites(await readServerRecords(remoteDatabase))).toEqual([]);
  });
});

test('a token refresh that cannot reach the server keeps the user signed in', async () => {
  const device = await openDevice(createOnlineServices(new MemoryDatabase().connect(OWNER_ID)));
  device.editRecords(buildActiveMatch().records);

  device.services.auth.refreshToken = () => Promise.reject(new AuthError('network'));

  expect(await device.syncNow()).toBe('failed');
  expect(device.getState().session.account).toEqual(OFFLINE_ACCOUNT);
});

test('a device that starts offline stays signed in', async () => {
  const services = createServer().createServices({ network: createMemoryNetwork(false) });
  const device = await openDevice(services);
  const stopSync = device.dispatch(startSync());

  expect(await device.syncNow()).toBe('offline');
  expect(device.getState().session.account).toEqual(OFFLINE_ACCOUNT);
  stopSync();
});
