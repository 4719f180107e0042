import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { SyncScheduler } from '../sync/syncScheduler';
import { Persistence } from './records/persistence';
import { rootReducer } from './rootReducer';
import { createSyncMiddleware } from './sync/syncMiddleware';
import { runSync } from './sync/syncThunks';
import { TaskQueue } from './taskQueue';
import type { AppStore, ThunkDependencies } from './types';

export function createAppStore(services: Services): AppStore {
  const persistence = new Persistence(services, () => store);
  const syncScheduler = new SyncScheduler((request) => store.dispatch(runSync(request)));
  const sessionQueue = new TaskQueue();
  const extraArgument: ThunkDependencies = { services, persistence, syncScheduler, sessionQueue };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both checks traverse the whole history on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSyncMiddleware(syncScheduler)),
  });

  let lastRecords = store.getState().records;
  store.subscribe(() => {
    const { records } = store.getState();
    if (records === lastRecords) return;
    lastRecords = records;
    persistence.scheduleWrite();
  });
  return store;
}
