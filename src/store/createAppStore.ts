import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { Persistence } from './records/persistence';
import { rootReducer } from './rootReducer';
import type { AppStore, ThunkDependencies } from './types';

export function createAppStore(services: Services): AppStore {
  const persistence = new Persistence(services.storage, () => store);
  const extraArgument: ThunkDependencies = { services, persistence };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both checks traverse the whole history on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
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
