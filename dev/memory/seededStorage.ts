import type { RecordBatch } from '../../src/domain/records/collections';
import { createAppStore } from '../../src/store/createAppStore';
import { recordsEdited } from '../../src/store/records/recordsReducer';
import { flushStorage } from '../../src/store/records/recordThunks';
import { openSession } from '../../src/store/session/sessionThunks';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createOfflineServices, OFFLINE_ACCOUNT } from './offlineServices';

/** Returns a device's storage after `records` were entered on it. They are all pending. */
export async function createSeededStorage(
  records: RecordBatch,
  ownerId = OFFLINE_ACCOUNT.id,
): Promise<MemoryStorage> {
  const storage = createMemoryStorage();
  const store = createAppStore(createOfflineServices({ storage }));
  await store.dispatch(openSession({ ...OFFLINE_ACCOUNT, id: ownerId }));
  store.dispatch(recordsEdited(records));
  await store.dispatch(flushStorage());
  return storage;
}
