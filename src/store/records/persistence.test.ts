import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { OFFLINE_ACCOUNT } from '../../../dev/memory/offlineServices';
import { createSeededStorage } from '../../../dev/memory/seededStorage';
import { addLargeHistory } from '../../../dev/sample/largeHistory';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { saveRound } from '../../../dev/sample/roundThunks';
import { openLoadedStore, openStore } from '../../../tests/support/store';
import { INITIAL_SYNC_CURSOR } from '../../domain/syncCursor';
import { MAX_SHARD_BYTES } from '../../storage/shardFormat';
import { closeSession } from '../session/sessionThunks';
import { selectActiveMatches, selectHistoryMatches } from './matchSelectors';
import { selectPendingCount } from './recordSelectors';
import { cursorUpdated, recordsEdited } from './recordsReducer';
import { flushStorage, waitUntilHistoryLoaded } from './recordThunks';

const SYNCED_CURSOR = { ...INITIAL_SYNC_CURSOR, lastPulledRevision: 7 };

async function createDevice(matchCount = 300) {
  const builder = new RecordBuilder();
  addLargeHistory(builder, matchCount);
  const rounds = Array(11).fill([1, 2, 3, 4]);
  const setup = {
    game: builder.records.games[0],
    competitors: builder.records.players.slice(0, 4),
    rounds,
  };
  const activeMatch = builder.addMatch({ ...setup, status: 'active' });
  return { builder, setup, activeMatch, storage: await createSeededStorage(builder.records) };
}

function findOldestShardKey(storage) {
  return [...storage.values.keys()].filter((key) => /shards\/\d/.test(key)).sort()[0];
}

test('a restart keeps the pending markers', async () => {
  const { builder, storage } = await createDevice();
  const store = await openLoadedStore(storage);
  expect(selectPendingCount(store.getState())).toBe(Object.values(builder.records).flat().length);
});

test('start-up loads only the latest month', async () => {
  const store = await openStore((await createDevice()).storage);
  expect(selectHistoryMatches(store.getState())).toHaveLength(100);
});

test('loading writes nothing', async () => {
  const { storage } = await createDevice();
  const setItem = jest.spyOn(storage, 'setItem');
  const store = await openLoadedStore(storage);
  await store.dispatch(flushStorage());
  expect(setItem).not.toHaveBeenCalled();
});

test('saving a round writes one value of at most 8 kB', async () => {
  const { storage, activeMatch } = await createDevice();
  const store = await openLoadedStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  store.dispatch(saveRound(activeMatch.id, [1, 2, 3, 4]));
  await store.dispatch(flushStorage());

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(Buffer.byteLength(setItem.mock.calls[0][1])).toBeLessThanOrEqual(8_000);
});

test('saving a round leaves the history list identical', async () => {
  const { storage, activeMatch } = await createDevice();
  const store = await openLoadedStore(storage);
  const history = selectHistoryMatches(store.getState());
  store.dispatch(saveRound(activeMatch.id, [1, 2, 3, 4]));
  expect(selectHistoryMatches(store.getState())).toBe(history);
});

test('a match added to a month that has not loaded joins that month', async () => {
  const { builder, setup, storage } = await createDevice();
  const store = await openStore(storage);
  const { startedAt } = builder.records.matches[299];

  store.dispatch(recordsEdited({ matches: [builder.addMatch({ ...setup, startedAt })] }));
  await store.dispatch(flushStorage());

  expect(selectHistoryMatches((await openLoadedStore(storage)).getState())).toHaveLength(301);
});

test('a large month is split so that no value passes the limit in UTF-8 bytes', async () => {
  const { builder, setup } = await createDevice(0);
  for (let index = 0; index < 200; index++)
    builder.addMatch({ ...setup, notes: '将'.repeat(2_000) });
  const storage = await createSeededStorage(builder.records);

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_SHARD_BYTES);
  expect(selectHistoryMatches((await openLoadedStore(storage)).getState())).toHaveLength(200);
});

test('another account sees none of the records', async () => {
  const store = await openLoadedStore((await createDevice()).storage, {
    ...OFFLINE_ACCOUNT,
    id: 'owner2',
  });
  expect(selectPendingCount(store.getState())).toBe(0);
});

test('clearing an account removes its keys', async () => {
  const { storage } = await createDevice();
  const store = await openStore(storage);
  await store.dispatch(closeSession({ keepsLocalData: false }));
  await store.dispatch(waitUntilHistoryLoaded());
  expect([...storage.values.keys()].filter((key) => key.includes(OFFLINE_ACCOUNT.id))).toEqual([]);
});

describe('an unreadable shard', () => {
  async function loadDamagedDevice() {
    const { storage } = await createDevice();
    const firstStore = await openLoadedStore(storage);
    firstStore.dispatch(cursorUpdated(SYNCED_CURSOR));
    await firstStore.dispatch(flushStorage());
    storage.values.set(findOldestShardKey(storage), '{"truncated');
    return { storage, state: (await openLoadedStore(storage)).getState() };
  }

  test('is quarantined', async () => {
    const { storage } = await loadDamagedDevice();
    const [key] = [...storage.values].find(([, value]) => value === '{"truncated');
    expect(key).toContain('/unreadable/');
  });

  test('is reported', async () => {
    const { state } = await loadDamagedDevice();
    expect(state.storage.hasUnreadableData).toBe(true);
  });

  test('does not keep the other shards from loading', async () => {
    const { state } = await loadDamagedDevice();
    expect(selectHistoryMatches(state)).toHaveLength(200);
  });

  test('sets needsFullPull for the next start too', async () => {
    const { storage } = await loadDamagedDevice();
    expect((await openLoadedStore(storage)).getState().records.cursor.needsFullPull).toBe(true);
  });
});

test('a shard whose read fails is left in place', async () => {
  const { storage } = await createDevice();
  const failingKey = findOldestShardKey(storage);
  const getItem = (key) =>
    key === failingKey ? Promise.reject(new Error('I/O')) : storage.getItem(key);
  await (await openLoadedStore({ ...storage, getItem })).dispatch(flushStorage());

  expect(selectHistoryMatches((await openLoadedStore(storage)).getState())).toHaveLength(300);
});

describe('a failed write', () => {
  afterEach(() => jest.useRealTimers());

  async function failNextWrite() {
    const { storage, activeMatch } = await createDevice(0);
    const store = await openLoadedStore(storage);
    jest.useFakeTimers();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    store.dispatch(saveRound(activeMatch.id, [1, 2, 3, 4]));
    await jest.advanceTimersByTimeAsync(0);
    return { storage, store };
  }

  test('is reported', async () => {
    const { store } = await failNextWrite();
    expect(store.getState().storage.hasWriteFailed).toBe(true);
  });

  test('is retried after 5 seconds', async () => {
    const { storage, store } = await failNextWrite();

    await jest.advanceTimersByTimeAsync(5_000);
    jest.useRealTimers();

    expect(store.getState().storage.hasWriteFailed).toBe(false);
    const reloadedStore = await openLoadedStore(createMemoryStorage(storage.values));
    expect(selectActiveMatches(reloadedStore.getState())[0].rounds).toHaveLength(12);
  });
});
