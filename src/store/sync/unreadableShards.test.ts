import { saveRound } from '../../../dev/sample/roundThunks';
import {
  createServer,
  findRecord,
  listWrites,
  openDevice,
  OWNER_ID,
} from '../../../tests/support/syncDevice';
import { getFinalTotals } from '../../domain/match/results';
import { signOut } from '../account/accountThunks';
import { flushStorage, waitUntilHistoryLoaded } from '../records/recordThunks';

/** Restarts a device that has one unsynced round, and whose active matches fail `failureCount` reads. */
async function restartWithFailingReads(server, failureCount) {
  const device = await server.openSyncedDevice();
  device.dispatch(saveRound(server.match.id, [1, 2]));
  await device.dispatch(flushStorage());
  const { storage } = device.services;
  const getItem = (key) =>
    key.includes('activeMatches') && failureCount-- > 0
      ? Promise.reject(new Error('I/O'))
      : storage.getItem(key);
  return { storage, device: await server.openSyncedDevice({ storage: { ...storage, getItem } }) };
}

test.each([1, Infinity])(
  'a device keeps an unsynced round through a sign-out after %d failed reads',
  async (failureCount) => {
    const server = createServer();
    const { storage, device } = await restartWithFailingReads(server, failureCount);

    await device.dispatch(signOut());

    const nextDevice = await server.openSyncedDevice({ storage });
    expect(getFinalTotals(findRecord(nextDevice, 'matches', server.match))).toEqual([11, 7]);
  },
);

test('removesUnloadedData removes a shard that could not be read', async () => {
  const { storage, device } = await restartWithFailingReads(createServer(), Infinity);

  await device.dispatch(signOut({ removesUnloadedData: true }));

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a sign-out keeps a shard that an earlier start quarantined', async () => {
  const server = createServer();
  const { services } = await server.openSyncedDevice();
  const { values } = services.storage;
  await (await openDevice(services)).dispatch(waitUntilHistoryLoaded());
  values.set(
    [...values.keys()].find((key) => key.includes('activeMatches')),
    '{"truncated',
  );
  await (await server.openSyncedDevice({ storage: services.storage })).dispatch(flushStorage());

  await (await server.openSyncedDevice({ storage: services.storage })).dispatch(signOut());

  expect([...values.values()]).toContain('{"truncated');
});

test('a month whose shard is missing is pulled again', async () => {
  const server = createServer();
  server.builder.addMatch({
    game: server.game,
    competitors: [server.ana, server.ben],
    startedAt: Date.UTC(2026, 0, 5),
  });
  server.database.writeRecords(OWNER_ID, listWrites(server.records));
  const device = await server.openSyncedDevice();
  await device.dispatch(flushStorage());
  const { storage } = device.services;
  storage.values.delete([...storage.values.keys()].find((key) => key.includes('/2026-01/')));

  const restartedDevice = await server.openSyncedDevice({ storage });

  expect(restartedDevice.getRecords()).toEqual(device.getRecords());
});
