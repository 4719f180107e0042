import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { Persistence } from './records/persistence';
import type { rootReducer } from './rootReducer';
import type { TaskQueue } from './taskQueue';

export interface ThunkDependencies {
  services: Services;
  persistence: Persistence;
  syncScheduler: SyncScheduler;
  /** Orders the auth service's changes, a sign-up and the steps of the guest transfer. */
  sessionQueue: TaskQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
