import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { saveRound } from '../../../dev/sample/roundThunks';
import {
  createServer,
  delayNextResponse,
  findRecord,
  openDevice,
  OWNER_ID,
  syncInTurn,
} from '../../../tests/support/syncDevice';
import { MAX_WRITER_COUNT } from '../../domain/lastCommits';
import { getPlayedRounds } from '../../domain/records/match';
import { RemoteError } from '../../services/remoteDatabase';
import { flushStorage } from '../records/recordThunks';
import { updateRecord } from '../roster/rosterThunks';

let server;
let deviceA;
let deviceB;
let rollBackServer;

beforeEach(async () => {
  server = createServer();
  deviceA = await server.openSyncedDevice();
  deviceB = await server.openSyncedDevice();
  rollBackServer = server.database.createRollback(OWNER_ID);
});

function listFirstSeatPoints({ matches: [match] }) {
  return getPlayedRounds(match)
    .map(({ scores }) => scores.a.points)
    .sort();
}

async function pushRound(device, points) {
  device.dispatch(saveRound(server.match.id, [points, 0]));
  await device.syncNow();
}

async function pushName(device, player, name) {
  device.dispatch(updateRecord('players', player.id, { name }));
  await device.syncNow();
}

async function readServerName(player) {
  return (await server.readRecords()).players.find(({ id }) => id === player.id).name;
}

/** Returns a copy of the device's storage, as a kill at this moment would leave it. */
async function copyStorage({ dispatch, services }) {
  await dispatch(flushStorage());
  return createMemoryStorage(services.storage.values);
}

test('no round is lost after the revision has caught up', async () => {
  await pushRound(deviceB, 20);
  rollBackServer();
  await pushRound(deviceA, 30);

  await pushRound(deviceB, 40);
  await deviceA.syncNow();

  for (const device of [deviceA, deviceB])
    expect(listFirstSeatPoints(device.getRecords())).toEqual([10, 20, 30, 40]);
});

test('a device that only pulled the lost commit receives the one that replaced it', async () => {
  const deviceC = await server.openSyncedDevice();
  await pushRound(deviceB, 20);
  await deviceC.syncNow();
  rollBackServer();
  await pushName(deviceA, server.ana, 'Anna');
  await syncInTurn(deviceA, deviceB);
  await pushRound(deviceA, 30);

  await deviceC.syncNow();

  expect(findRecord(deviceC, 'players', server.ana).name).toBe('Anna');
});

describe.each([
  ['stays behind', async () => {}],
  ['catches up', async () => pushName(await server.openSyncedDevice(), server.ben, 'Benny')],
])('if the revision %s, a device uploads a lost record', (_title, advanceRevision) => {
  test('that it read in an interrupted pull', async () => {
    await pushName(deviceA, server.ana, 'Anna');
    const { remoteDatabase } = deviceB.services;
    jest
      .spyOn(remoteDatabase, 'listChanges')
      .mockImplementationOnce(server.database.connect(OWNER_ID).listChanges)
      .mockRejectedValueOnce(new RemoteError('timeout'));
    expect(await deviceB.syncNow()).toBe('failed');
    rollBackServer();
    await advanceRevision();

    await deviceB.syncNow();

    expect(await readServerName(server.ana)).toBe('Anna');
  });

  test('that it pushed before it was killed without storing its cursor', async () => {
    const { values } = await copyStorage(deviceA);
    const [cursorKey, cursor] = [...values].find(([key]) => key.endsWith('/cursor'));
    await pushRound(deviceA, 20);
    const storage = await copyStorage(deviceA);
    storage.values.set(cursorKey, cursor);
    rollBackServer();
    await advanceRevision();

    await server.openSyncedDevice({ storage });

    expect(listFirstSeatPoints(await server.readRecords())).toEqual([10, 20]);
  });

  test('that another device committed during its pull', async () => {
    await pushName(deviceA, server.ana, 'Anna');
    rollBackServer = server.database.createRollback(OWNER_ID);
    const headRead = delayNextResponse(deviceB.services.remoteDatabase, 'getHead');
    const outcome = deviceB.syncNow();
    await headRead.received;
    await pushRound(deviceA, 20);
    headRead.release();
    await outcome;
    rollBackServer();
    await advanceRevision();

    await deviceB.syncNow();

    expect(listFirstSeatPoints(await server.readRecords())).toEqual([10, 20]);
  });
});

test('an interrupted pull without a rollback causes no full pull', async () => {
  await pushName(deviceA, server.ana, 'Anna');
  const listChanges = jest
    .spyOn(deviceB.services.remoteDatabase, 'listChanges')
    .mockImplementationOnce(server.database.connect(OWNER_ID).listChanges)
    .mockRejectedValueOnce(new RemoteError('timeout'));
  await deviceB.syncNow();

  await deviceB.syncNow();

  expect(listChanges.mock.calls.map(([, query]) => query.afterRevision)).not.toContain(0);
});

test('stored entries without a revision sync without a full pull', async () => {
  deviceA.dispatch(saveRound(server.match.id, [20, 0]));
  const storage = await copyStorage(deviceA);
  const omitRevision = (key, value) => (key === 'revision' ? undefined : value);
  for (const [key, value] of storage.values)
    storage.values.set(key, JSON.stringify(JSON.parse(value), omitRevision));
  const restartedDevice = await openDevice(server.createServices({ storage }));
  const listChanges = jest.spyOn(restartedDevice.services.remoteDatabase, 'listChanges');

  await restartedDevice.syncNow();

  expect(listChanges).not.toHaveBeenCalled();
  expect(await server.readRecords()).toEqual(deviceA.getRecords());
});

describe('a device that pulled a lost commit receives the writer’s next commit', () => {
  beforeEach(async () => {
    await pushRound(deviceA, 20);
    rollBackServer = server.database.createRollback(OWNER_ID);
  });

  test('if the writer never got the response', async () => {
    const { commitRecords } = server.database.connect(OWNER_ID);
    jest
      .spyOn(deviceA.services.remoteDatabase, 'commitRecords')
      .mockImplementationOnce(async (...parameters) => {
        await commitRecords(...parameters);
        throw new RemoteError('timeout');
      });
    await pushRound(deviceA, 30);
    await deviceB.syncNow();
    rollBackServer();
    await pushRound(deviceA, 40);

    await deviceB.syncNow();

    expect(listFirstSeatPoints(deviceB.getRecords())).toEqual([10, 20, 30, 40]);
  });

  test('if the writer was killed before it stored anything of that sync', async () => {
    deviceA.dispatch(saveRound(server.match.id, [30, 0]));
    const storage = await copyStorage(deviceA);
    await syncInTurn(deviceA, deviceB);
    rollBackServer();
    const restartedDevice = await openDevice(server.createServices({ storage }));
    await pushRound(restartedDevice, 40);

    await deviceB.syncNow();

    expect(listFirstSeatPoints(deviceB.getRecords())).toEqual([10, 20, 30, 40]);
  });
});

test('a commit does not overwrite one that took its base revision after a rollback', async () => {
  await pushRound(deviceA, 20);
  const headRead = delayNextResponse(deviceA.services.remoteDatabase, 'getHead');
  const push = pushRound(deviceA, 30);
  await headRead.received;
  rollBackServer();
  await pushRound(deviceB, 40);

  headRead.release();
  await push;

  expect(listFirstSeatPoints(await server.readRecords())).toEqual([10, 20, 30, 40]);
});

test('a device keeps its entry of lastCommits over several commits', async () => {
  for (const points of [20, 30, 40]) await pushRound(deviceA, points);

  const { lastCommits } = await deviceA.services.remoteDatabase.getHead(OWNER_ID);
  expect(Object.values(lastCommits).sort()).toEqual([1, 4]);
});

describe.each([
  ['a device that had synced it', async () => deviceA],
  ['a new device', () => openDevice(server.createServices())],
])('after a rollback that leaves a later document, %s', (_title, getDevice) => {
  let device;
  let carla;

  beforeEach(async () => {
    const rollBackPartially = server.database.createPartialRollback(OWNER_ID);
    for (const points of [20, 30, 40]) await pushRound(deviceB, points);
    carla = server.builder.addPlayer('Carla');
    deviceA.editRecords({ players: [carla] });
    await deviceA.syncNow();
    rollBackPartially();
    device = await getDevice();
    await device.syncNow();
  });

  test('keeps that document', () => {
    expect(findRecord(device, 'players', carla)).toEqual(carla);
  });

  test('uploads its next edit', async () => {
    await pushName(device, server.ana, 'Anna');

    expect(await readServerName(server.ana)).toBe('Anna');
  });

  test('pulls nothing in an idle sync', async () => {
    const listChanges = jest.spyOn(device.services.remoteDatabase, 'listChanges');

    await device.syncNow();

    expect(listChanges).not.toHaveBeenCalled();
  });
});

describe('once lastCommits evicts entries', () => {
  function commitAsNewWriters(writerCount) {
    for (let index = 0; index < writerCount; index++)
      server.database.writeRecords(OWNER_ID, [], server.builder.context.createId());
  }

  async function countFullPulls(device) {
    const listChanges = jest.spyOn(device.services.remoteDatabase, 'listChanges');
    listChanges.mockClear();
    expect(await device.syncNow()).toBe('synced');
    return listChanges.mock.calls.filter(
      ([, query]) => query.collectionName === 'matches' && query.afterRevision === 0,
    ).length;
  }

  beforeEach(async () => {
    commitAsNewWriters(MAX_WRITER_COUNT - 1);
    await syncInTurn(deviceA, deviceB);
    rollBackServer = server.database.createRollback(OWNER_ID);
  });

  test('neither the evicting device nor another one makes a full pull', async () => {
    await pushRound(deviceA, 20);

    expect([await countFullPulls(deviceA), await countFullPulls(deviceB)]).toEqual([0, 0]);
  });

  test('a device that missed every remaining writer makes one full pull', async () => {
    commitAsNewWriters(MAX_WRITER_COUNT);

    expect([await countFullPulls(deviceA), await countFullPulls(deviceA)]).toEqual([1, 0]);
  });

  test.each([1, MAX_WRITER_COUNT - 1, MAX_WRITER_COUNT + 1])(
    'a rollback is noticed after the commits of %i new writers',
    async (writerCount) => {
      await pushRound(deviceA, 20);
      rollBackServer();
      commitAsNewWriters(writerCount);

      await deviceA.syncNow();

      expect(listFirstSeatPoints(await server.readRecords())).toEqual([10, 20]);
    },
  );
});
