import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { saveRound } from '../../../dev/sample/roundThunks';
import {
  buildActiveMatch,
  createOnlineServices,
  createServer,
  delayNextResponse,
  listWrites,
  openDevice,
  OWNER_ID,
  sortRecords,
} from '../../../tests/support/syncDevice';
import { finishMatch } from '../../domain/match/edits';
import { editRecord } from '../../domain/records/parts';
import { PULL_PAGE_SIZE } from '../../sync/pullChanges';
import { updateMatch, updateMatchFields } from '../matches/matchThunks';
import { flushStorage } from '../records/recordThunks';
import { selectSkippedCount, selectSyncStatus } from './syncSelectors';

function listBatchSizes(commitSpy) {
  return commitSpy.mock.calls.map(([, { writes }]) => writes.length);
}

describe('pull and push', () => {
  test('a new device receives every record, over several pages', async () => {
    const server = createServer();
    for (let index = 0; index < 2 * PULL_PAGE_SIZE; index++) server.builder.addPlayer(`P${index}`);
    server.database.writeRecords(OWNER_ID, listWrites(server.records));

    const device = await server.openSyncedDevice();

    expect(device.getRecords()).toEqual(sortRecords(server.records));
  });

  test('a pull lets other tasks run before it applies a full page', async () => {
    const server = createServer();
    for (let index = 0; index < PULL_PAGE_SIZE; index++) server.builder.addPlayer(`P${index}`);
    server.database.writeRecords(OWNER_ID, listWrites(server.records));
    const device = await openDevice(server.createServices());

    const recordsAtNextTask = new Promise((resolve) =>
      setTimeout(() => resolve(device.getRecords())),
    );
    await device.syncNow();

    expect((await recordsAtNextTask).players).toEqual([]);
  });

  test('an idle sync reads the revision and nothing else', async () => {
    const device = await createServer().openSyncedDevice();
    const { remoteDatabase } = device.services;
    const spies = Object.keys(remoteDatabase).map((name) => [
      name,
      jest.spyOn(remoteDatabase, name),
    ]);

    await device.syncNow();

    expect(spies.flatMap(([name, spy]) => spy.mock.calls.map(() => name))).toEqual(['getHead']);
  });

  test('a new round uploads its match alone', async () => {
    const server = createServer();
    const device = await server.openSyncedDevice();
    const commitSpy = jest.spyOn(device.services.remoteDatabase, 'commitRecords');

    device.dispatch(saveRound(server.match.id, [1, 2]));
    await device.syncNow();

    expect(listBatchSizes(commitSpy)).toEqual([1]);
  });

  test('a commit holds at most 200 records', async () => {
    const { builder, openSyncedDevice } = createServer();
    const device = await openSyncedDevice();
    const commitSpy = jest.spyOn(device.services.remoteDatabase, 'commitRecords');

    device.editRecords({ players: Array.from({ length: 450 }, () => builder.addPlayer('Eva')) });
    await device.syncNow();

    expect(listBatchSizes(commitSpy)).toEqual([200, 200, 50]);
  });

  test('a commit holds at most 2 MB', async () => {
    const { builder, game, ana, ben, openSyncedDevice } = createServer();
    const device = await openSyncedDevice();
    const commitSpy = jest.spyOn(device.services.remoteDatabase, 'commitRecords');
    const rounds = Array(500).fill([1, 2]);
    const match = builder.addMatch({ game, competitors: [ana, ben], rounds });
    const countPerCommit = Math.floor(2_000_000 / JSON.stringify(match).length);

    device.editRecords({
      matches: Array.from({ length: countPerCommit + 1 }, () => ({
        ...match,
        id: builder.context.createId(),
      })),
    });
    await device.syncNow();

    expect(listBatchSizes(commitSpy)).toEqual([countPerCommit, 1]);
  });

  test('a round that is saved while its match is being uploaded is uploaded too', async () => {
    const server = createServer();
    const device = await server.openSyncedDevice();
    const commit = delayNextResponse(device.services.remoteDatabase, 'commitRecords');
    device.dispatch(saveRound(server.match.id, [1, 2]));
    const outcome = device.syncNow();
    await commit.received;

    device.dispatch(saveRound(server.match.id, [3, 4]));
    commit.release();
    await outcome;

    expect((await server.readRecords()).matches[0].rounds).toHaveLength(3);
  });

  test('a commit by another device between pull and push is merged, not overwritten', async () => {
    const server = createServer();
    const [first, second] = [await server.openSyncedDevice(), await server.openSyncedDevice()];
    const revisionRead = delayNextResponse(first.services.remoteDatabase, 'getHead');
    first.dispatch(saveRound(server.match.id, [1, 2]));
    const outcome = first.syncNow();
    await revisionRead.received;

    second.dispatch(saveRound(server.match.id, [3, 4]));
    await second.syncNow();
    revisionRead.release();

    expect(await outcome).toBe('synced');
    expect((await server.readRecords()).matches[0].rounds).toHaveLength(3);
  });

  test('a conflict on every attempt ends as a failure', async () => {
    const server = createServer();
    const device = await server.openSyncedDevice();
    device.services.remoteDatabase.commitRecords = async () => 'conflict';

    device.dispatch(saveRound(server.match.id, [1, 2]));

    expect(await device.syncNow()).toBe('failed');
    expect(device.getPendingCount()).toBe(1);
  });

  test('a later offline note keeps the finish of another device', async () => {
    const { match, openSyncedDevice } = createServer();
    const finishingDevice = await openSyncedDevice();
    const offlineDevice = await openSyncedDevice({ getNow: () => Date.now() + 60_000 });

    finishingDevice.dispatch(
      updateMatch(match.id, (current, { now }) => finishMatch(current, {}, now)),
    );
    await finishingDevice.syncNow();
    offlineDevice.dispatch(updateMatchFields(match.id, { notes: 'On the porch' }));
    await offlineDevice.syncNow();
    await finishingDevice.syncNow();

    for (const device of [finishingDevice, offlineDevice]) {
      expect(device.getRecords().matches).toMatchObject([
        {
          status: 'finished',
          notes: 'On the porch',
          winnerParticipantIds: [match.participants[0].id],
        },
      ]);
    }
  });

  test('an invalid local record stays pending while the others are uploaded', async () => {
    const { ana, ben, readRecords, openSyncedDevice } = createServer();
    const device = await openSyncedDevice();

    device.editRecords({
      players: [
        { ...ana, name: '' },
        { ...ben, name: 'Benny' },
      ],
    });
    await device.syncNow();

    expect(device.getState().sync.lastError).toBe('invalidRecord');
    expect(device.getPendingCount()).toBe(1);
    expect((await readRecords()).players.map(({ name }) => name).sort()).toEqual(['Ana', 'Benny']);
  });

  test('a device uploads everything again if the server lost the commits of a valid Auth user', async () => {
    const { database, records, readRecords, openSyncedDevice } = createServer();
    const device = await openSyncedDevice();

    database.deleteAccount(OWNER_ID);
    await device.syncNow();

    expect(await readRecords()).toEqual(sortRecords(records));
  });
});

describe('a record that the server rejects', () => {
  async function openDeviceWithRejections(rejectedCount, acceptedCount) {
    const server = createServer();
    const device = await server.openSyncedDevice();
    const { remoteDatabase } = device.services;
    const { commitRecords } = remoteDatabase;
    remoteDatabase.commitRecords = async (ownerId, commit) =>
      commit.writes.some(({ record }) => record.name === 'Rejected')
        ? 'rejected'
        : commitRecords(ownerId, commit);
    const names = [...Array(rejectedCount).fill('Rejected'), ...Array(acceptedCount).fill('Eva')];
    const players = names.map((name) => server.builder.addPlayer(name));
    device.editRecords({ players });
    return { device, players };
  }

  test('is the only one that is reported', async () => {
    const { device, players } = await openDeviceWithRejections(1, 300);

    await device.syncNow();

    expect(device.getState().sync.rejectedRecords).toEqual([
      { collectionName: 'players', id: players[0].id },
    ]);
  });

  test('does not block the others', async () => {
    const { device } = await openDeviceWithRejections(1, 300);

    await device.syncNow();

    expect(device.getPendingCount()).toBe(1);
  });

  test('does not block the others in the next sync, however many are rejected', async () => {
    const { device } = await openDeviceWithRejections(15, 5);

    await device.syncNow();
    await device.syncNow();

    expect(device.getPendingCount()).toBe(15);
  });
});

describe('unreadable documents', () => {
  function createServerWithAna(changes) {
    const server = createServer();
    server.database.writeRecords(
      OWNER_ID,
      listWrites({ players: [{ ...server.ana, ...changes }] }),
    );
    return server;
  }

  test.each([
    ['a field of the wrong type', { name: 7 }],
    ['another ownerId', { ownerId: 'otherUser' }],
  ])('a document with %s is skipped and reported while the rest sync', async (_title, changes) => {
    const { ben, match, createServices } = createServerWithAna(changes);
    const device = await openDevice(createServices());

    expect(await device.syncNow()).toBe('synced');
    expect(device.getRecords()).toMatchObject({ players: [ben], matches: [match] });
    expect(selectSkippedCount(device.getState(), 'invalid')).toBe(1);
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
});

test('the records that a device held before its first sync are uploaded', async () => {
  const database = new MemoryDatabase();
  const device = await openDevice(createOnlineServices(database.connect(OWNER_ID)));

  device.editRecords(buildActiveMatch().records);
  await device.syncNow();

  expect(database.listDocuments(OWNER_ID, 'matches')).toHaveLength(1);
  expect(selectSyncStatus(device.getState())).toBe('synced');
});
