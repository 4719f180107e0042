import { MemoryDatabase } from '../../dev/memory/memoryDatabase';
import { createMemoryNetwork } from '../../dev/memory/memoryNetwork';
import { createOfflineServices, OFFLINE_ACCOUNT } from '../../dev/memory/offlineServices';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { createAppStore } from '../../src/store/createAppStore';
import { selectAllRecords, selectPendingCount } from '../../src/store/records/recordSelectors';
import { recordsEdited } from '../../src/store/records/recordsReducer';
import { openSession } from '../../src/store/session/sessionThunks';
import { syncNow } from '../../src/store/sync/syncThunks';

export const OWNER_ID = OFFLINE_ACCOUNT.id;

/** The services of an online device with a valid Auth user. */
export function createOnlineServices(remoteDatabase, overrides = {}) {
  const services = createOfflineServices({ remoteDatabase, network: createMemoryNetwork(true) });
  const auth = { ...services.auth, refreshToken: async () => {}, reloadAccount: async () => {} };
  return { ...services, auth, ...overrides };
}

export function sortRecords(records) {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      [...records[name]].sort((first, second) => (first.id < second.id ? -1 : 1)),
    ]),
  );
}

export function listWrites(records) {
  return Object.entries(records).flatMap(([collectionName, list]) =>
    list.map((record) => ({ collectionName, record })),
  );
}

/** The app's store without its screens. It syncs only when told to, until `startSync` is dispatched. */
export async function openDevice(services, ownerId = OWNER_ID) {
  const store = createAppStore(services);
  await store.dispatch(openSession({ ...OFFLINE_ACCOUNT, id: ownerId }));
  return {
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    syncNow: () => store.dispatch(syncNow()),
    editRecords: (records) => store.dispatch(recordsEdited(records)),
    getRecords: () => sortRecords(selectAllRecords(store.getState())),
    getPendingCount: () => selectPendingCount(store.getState()),
  };
}

/** Syncs each device twice, so that every device receives the others' changes. */
export async function syncInTurn(...devices) {
  for (const device of [...devices, ...devices]) expect(await device.syncNow()).toBe('synced');
}

export function findRecord(device, collectionName, { id }) {
  return device.getRecords()[collectionName].find((record) => record.id === id);
}

export async function readServerRecords(remoteDatabase, ownerId = OWNER_ID) {
  const records = {};
  for (const collectionName of COLLECTION_NAMES) {
    const query = { collectionName, afterRevision: 0, pageSize: 10_000 };
    const { documents } = await remoteDatabase.listChanges(ownerId, query);
    records[collectionName] = documents.map(({ fields }) => fields);
  }
  return sortRecords(records);
}

/** Ana and Ben with an active dominoes match that has one round, 10 to 5. */
export function buildActiveMatch(ownerId = OWNER_ID, now = Date.now() - 60_000) {
  const builder = new RecordBuilder({ ownerId, now });
  const [ana, ben] = builder.addPlayers('Ana', 'Ben');
  const game = builder.addGame('dominoes');
  const match = builder.addMatch({
    game,
    competitors: [ana, ben],
    rounds: [[10, 5]],
    status: 'active',
  });
  return { builder, records: builder.records, ana, ben, game, match };
}

/** An in-memory server that holds `buildActiveMatch`. */
export function createServer() {
  const database = new MemoryDatabase();
  const sample = buildActiveMatch();
  database.writeRecords(OWNER_ID, listWrites(sample.records));
  const createServices = (overrides) => createOnlineServices(database.connect(OWNER_ID), overrides);
  return {
    ...sample,
    database,
    createServices,
    readRecords: () => readServerRecords(database.connect(OWNER_ID)),
    async openSyncedDevice(overrides) {
      const device = await openDevice(createServices(overrides));
      await device.syncNow();
      return device;
    },
  };
}

/** Makes the server reject each commit with a record that satisfies `isRejected`. Returns a spy on that. */
export function rejectRecords(remoteDatabase, isRejected) {
  const { commitRecords } = remoteDatabase;
  const rejectCommit = jest.fn(async () => 'rejected');
  remoteDatabase.commitRecords = (ownerId, commit) =>
    commit.writes.some(({ record }) => isRejected(record))
      ? rejectCommit()
      : commitRecords(ownerId, commit);
  return rejectCommit;
}

/** Lets the next call of `methodName` reach the server, and withholds its response until `release`. */
export function delayNextResponse(remoteDatabase, methodName) {
  const sendRequest = remoteDatabase[methodName];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const received = new Promise((resolve) => {
    remoteDatabase[methodName] = async (...parameters) => {
      remoteDatabase[methodName] = sendRequest;
      const response = await sendRequest(...parameters);
      resolve();
      await released;
      return response;
    };
  });
  return { received, release };
}
