import { saveRound } from '../../../dev/sample/roundThunks';
import { createServer, listWrites, openDevice, OWNER_ID } from '../../../tests/support/syncDevice';
import { editRecord } from '../../domain/records/parts';
import { createBackup } from '../account/backupThunks';
import { flushStorage } from '../records/recordThunks';
import { selectSkippedCount, selectSyncStatus } from './syncSelectors';

function createServerWithAna(changes) {
  const server = createServer();
  server.database.writeRecords(OWNER_ID, listWrites({ players: [{ ...server.ana, ...changes }] }));
  return server;
}

describe.each([
  ['a field of the wrong type', { name: 7 }],
  ['another ownerId', { ownerId: 'otherUser' }],
])('a document with %s', (_title, changes) => {
  test('is skipped while the rest sync', async () => {
    const { ben, match, createServices } = createServerWithAna(changes);
    const device = await openDevice(createServices());

    expect(await device.syncNow()).toBe('synced');
    expect(device.getRecords()).toMatchObject({ players: [ben], matches: [match] });
  });

  test('is reported', async () => {
    const device = await createServerWithAna(changes).openSyncedDevice();

    expect(selectSkippedCount(device.getState(), 'invalid')).toBe(1);
  });
});

test('a skipped document is no longer reported once it has been repaired', async () => {
  const { database, ana, openSyncedDevice } = createServerWithAna({ name: 7 });
  const device = await openSyncedDevice();

  database.writeRecords(OWNER_ID, listWrites({ players: [ana] }));
  await device.syncNow();

  expect(device.getRecords().players).toContainEqual(ana);
  expect(selectSkippedCount(device.getState(), 'invalid')).toBe(0);
});

test('a local edit replaces an invalid document', async () => {
  const { ana, readRecords, openSyncedDevice } = createServerWithAna({ name: 7 });
  const device = await openSyncedDevice();

  device.editRecords({ players: [ana] });
  await device.syncNow();

  expect((await readRecords()).players).toContainEqual(ana);
  expect(selectSkippedCount(device.getState(), 'invalid')).toBe(0);
});

test('a backup holds the device’s copy of a record whose document is invalid', async () => {
  const { database, ana, readRecords, openSyncedDevice } = createServer();
  let backup;
  const accountFunctions = { createBackup: async () => (backup = await readRecords()) };
  const device = await openSyncedDevice({ accountFunctions });
  database.writeRecords(OWNER_ID, listWrites({ players: [{ ...ana, name: 7 }] }));

  await device.dispatch(createBackup());

  expect(backup.players).toContainEqual(ana);
});

test('a document with a newer schemaVersion is not overwritten by a local edit', async () => {
  const server = createServerWithAna({ schemaVersion: 3 });
  const device = await server.openSyncedDevice();

  device.editRecords({ players: [editRecord(server.ana, { name: 'Anna' }, Date.now())] });
  device.dispatch(saveRound(server.match.id, [1, 2]));
  await device.syncNow();

  const { players, matches } = await server.readRecords();
  expect(players).toContainEqual({ ...server.ana, schemaVersion: 3 });
  expect(matches[0].rounds).toHaveLength(2);
  expect(device.getPendingCount()).toBe(1);
  expect(selectSyncStatus(device.getState())).toBe('needsUpdate');
});

test.each([
  ['another app version fetches', '1.1.0', 2],
  ['the same app version does not fetch', '1.0.0', 1],
])('after a restart, %s a skipped document again', async (_title, appVersion, playerCount) => {
  const { database, ana, openSyncedDevice } = createServerWithAna({ schemaVersion: 3 });
  const device = await openSyncedDevice({ appVersion: '1.0.0' });
  await device.dispatch(flushStorage());
  // The document becomes readable without a new revision, as it does for a newer app.
  database.listDocuments(OWNER_ID, 'players').find(({ id }) => id === ana.id).fields = ana;

  const restartedDevice = await openSyncedDevice({
    storage: device.services.storage,
    appVersion,
  });

  expect(restartedDevice.getRecords().players).toHaveLength(playerCount);
  expect(selectSkippedCount(restartedDevice.getState(), 'newerSchema')).toBe(2 - playerCount);
});
