import { createOfflineServices, OFFLINE_ACCOUNT } from '../../dev/memory/offlineServices';
import { createAppStore } from '../../src/store/createAppStore';
import { waitUntilHistoryLoaded } from '../../src/store/records/recordThunks';
import { openSession } from '../../src/store/session/sessionThunks';

/** Starts the store on `storage`. Older months are still loading when it resolves. */
export async function openStore(storage, account = OFFLINE_ACCOUNT) {
  const store = createAppStore(createOfflineServices({ storage }));
  await store.dispatch(openSession(account));
  return store;
}

export async function openLoadedStore(storage, account = OFFLINE_ACCOUNT) {
  const store = await openStore(storage, account);
  await store.dispatch(waitUntilHistoryLoaded());
  return store;
}
