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
import { PULL_PAGE_SIZE } from '../../sync/pullChanges';
import { updateMatch, updateMatchFields } from '../matches/matchThunks';
import { selectSyncStatus } from './syncSelectors';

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
    const headRead = delayNextResponse(first.services.remoteDatabase, 'getHead');
    first.dispatch(saveRound(server.match.id, [1, 2]));
    const outcome = first.syncNow();
    await headRead.received;

    second.dispatch(saveRound(server.match.id, [3, 4]));
    await second.syncNow();
    headRead.release();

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

test('the records that a device held before its first sync are uploaded', async () => {
  const database = new MemoryDatabase();
  const device = await openDevice(createOnlineServices(database.connect(OWNER_ID)));

  device.editRecords(buildActiveMatch().records);
  await device.syncNow();

  expect(database.listDocuments(OWNER_ID, 'matches')).toHaveLength(1);
  expect(selectSyncStatus(device.getState())).toBe('synced');
});
