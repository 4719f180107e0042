import fc from 'fast-check';
import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import {
  readFormat1Json,
  readFormat1Records,
  readFormat1Storage,
  readFormat1Text,
} from '../../../tests/support/format1';
import { summarizeRecords } from '../../../tests/support/recordSummary';
import { openLoadedStore } from '../../../tests/support/store';
import {
  createOnlineServices,
  listWrites,
  openDevice,
  OWNER_ID,
  sortRecords,
} from '../../../tests/support/syncDevice';
import { MAX_SHARD_BYTES } from '../../storage/shardFormat';
import { importFile, previewImport, readImportText } from '../transfer/importThunks';
import { selectAllRecords, selectPendingCount } from './recordSelectors';
import { flushStorage } from './recordThunks';

const expected = readFormat1Json('expected.json');
const PENDING_COUNT = 5;

async function upgradeStorage(storage) {
  const store = await openLoadedStore(storage);
  await store.dispatch(flushStorage());
  return store;
}

function createFormat1Server() {
  const database = new MemoryDatabase();
  database.writeRecords(OWNER_ID, listWrites(readFormat1Records()));
  return database;
}

async function openSyncedDevice(database, storage = createMemoryStorage()) {
  const device = await openDevice(createOnlineServices(database.connect(OWNER_ID), { storage }));
  await device.syncNow();
  return device;
}

describe('device storage of format 1', () => {
  test('opens with the same totals, winners, standings and statistics', async () => {
    const store = await upgradeStorage(createMemoryStorage(readFormat1Storage()));

    expect(summarizeRecords(selectAllRecords(store.getState()))).toEqual(expected.device);
  });

  test('keeps its pending edits pending', async () => {
    const store = await upgradeStorage(createMemoryStorage(readFormat1Storage()));

    expect(selectPendingCount(store.getState())).toBe(PENDING_COUNT);
  });

  test('is rewritten once', async () => {
    const storage = createMemoryStorage(readFormat1Storage());
    await upgradeStorage(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    await upgradeStorage(storage);

    expect([...storage.values.values()].join()).not.toContain('"schemaVersion":1');
    expect(setItem).not.toHaveBeenCalled();
  });

  test('uploads its pending edits and nothing else', async () => {
    const database = createFormat1Server();

    await openSyncedDevice(database, createMemoryStorage(readFormat1Storage()));

    const uploads = ['players', 'teams', 'games', 'championships', 'matches']
      .flatMap((name) => database.listDocuments(OWNER_ID, name))
      .filter(({ revision }) => revision > 1);
    expect(uploads).toHaveLength(PENDING_COUNT);
  });

  test('gives a new device the same records after its sync', async () => {
    const database = createFormat1Server();
    await openSyncedDevice(database, createMemoryStorage(readFormat1Storage()));

    expect(summarizeRecords((await openSyncedDevice(database)).getRecords())).toEqual(
      expected.device,
    );
  });

  /** Fills the month that has a pending edit with copies of that match, up to `shardBytes`. */
  function fillShard(values, shardBytes) {
    const [key, value] = values.find(([, text]) => text.includes('Written offline.'));
    const shard = JSON.parse(value);
    const entry = shard.entries.find(({ isPending }) => isPending);
    const copy = { ...entry, record: { ...entry.record, notes: 'x'.repeat(2_000) } };
    const copyCount = Math.floor((shardBytes - value.length) / (JSON.stringify(copy).length + 1));
    for (let index = 0; index < copyCount; index++) {
      const id = String(index).padStart(entry.record.id.length, '0');
      shard.entries.push({ ...copy, record: { ...copy.record, id } });
    }
    return new Map(values).set(key, JSON.stringify(shard));
  }

  test('loses nothing if the upgrade is killed after any write', () => {
    // A full shard no longer fits once it is migrated, so it is split.
    const shardSizes = fc.oneof(
      fc.constant(MAX_SHARD_BYTES),
      fc.integer({ min: 0, max: MAX_SHARD_BYTES }),
    );
    const property = fc.asyncProperty(shardSizes, async (shardBytes) => {
      const storage = createMemoryStorage(fillShard(readFormat1Storage(), shardBytes));
      const snapshots = [];
      const takeSnapshot = () => void snapshots.push(new Map(storage.values));
      const store = await upgradeStorage({
        ...storage,
        setItem: (key, value) => storage.setItem(key, value).then(takeSnapshot),
        removeItem: (key) => storage.removeItem(key).then(takeSnapshot),
      });

      expect(snapshots).not.toEqual([]);
      for (const values of snapshots) {
        const state = (await upgradeStorage(createMemoryStorage(values))).getState();
        expect(sortRecords(selectAllRecords(state))).toEqual(
          sortRecords(selectAllRecords(store.getState())),
        );
        expect(selectPendingCount(state)).toBe(selectPendingCount(store.getState()));
      }
    });
    return fc.assert(property, { seed: 1, numRuns: 4, examples: [[MAX_SHARD_BYTES]] });
  });
});

test('Firestore documents of format 1 open with the same results', async () => {
  const device = await openSyncedDevice(createFormat1Server());

  expect(summarizeRecords(device.getRecords())).toEqual(expected.server);
});

describe('files of format 1', () => {
  test('an export imports with the same matches', async () => {
    const store = await openLoadedStore(createMemoryStorage());

    await store.dispatch(
      importFile(await store.dispatch(readImportText(readFormat1Text('export.csv')))),
    );

    const exportedMatches = Object.entries(expected.server.matches).filter(
      ([, { deleted }]) => !deleted,
    );
    expect(summarizeRecords(selectAllRecords(store.getState())).matches).toEqual(
      Object.fromEntries(exportedMatches),
    );
  });

  test('a sheet that was imported is still recognised', async () => {
    const { dispatch } = await openSyncedDevice(createFormat1Server());
    const file = await dispatch(readImportText(readFormat1Text('importedSheet.csv')));

    expect(await dispatch(previewImport(file, false))).toMatchObject({
      addedCount: 0,
      existingCount: 2,
    });
  });

  test('a sheet that both versions imported offline merges with its totals unchanged', async () => {
    const database = new MemoryDatabase();
    const { dispatch, syncNow } = await openSyncedDevice(database);
    await dispatch(
      importFile(await dispatch(readImportText(readFormat1Text('importedSheet.csv')))),
    );
    await syncNow();

    const values = readFormat1Storage().filter(([key]) => !key.endsWith('cursor'));
    const upgradedDevice = await openSyncedDevice(database, createMemoryStorage(values));

    expect(summarizeRecords(upgradedDevice.getRecords()).matches).toEqual(expected.device.matches);
  });
});
