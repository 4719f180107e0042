import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { Persistence } from './records/persistence';
import type { rootReducer } from './rootReducer';

export interface ThunkDependencies {
  services: Services;
  persistence: Persistence;
  syncScheduler: SyncScheduler;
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
