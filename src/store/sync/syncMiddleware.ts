import type { Middleware } from '@reduxjs/toolkit';
import type { SyncScheduler } from '../../sync/syncScheduler';
import { recordsEdited } from '../records/recordsReducer';
import { selectOpenAccountId } from '../session/sessionSelectors';
import type { RootState } from '../types';

/** Tells `scheduler` about local edits, and about each change of the open account. */
export function createSyncMiddleware(scheduler: SyncScheduler): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previousAccountId = selectOpenAccountId(store.getState());
    const result = next(action);
    if (selectOpenAccountId(store.getState()) !== previousAccountId) scheduler.reset();
    if (recordsEdited.match(action)) scheduler.scheduleAfterEdit();
    return result;
  };
}
