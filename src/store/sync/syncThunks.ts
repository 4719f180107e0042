import { RejectedRecordsError } from '../../sync/pushChanges';
import { getSyncErrorCode, synchronize } from '../../sync/synchronize';
import type { SyncOutcome } from '../../sync/syncScheduler';
import { yieldToEventLoop } from '../scheduling';
import { selectOpenAccountId } from '../session/sessionSelectors';
import { expireSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { createStoreReplica } from './storeReplica';
import { connectivityChanged, syncEnded, syncStarted } from './syncSlice';

/**
 * Pulls and pushes everything that changed before this call. Never rejects. After `synced`, records
 * are still pending if a newer app version owns their documents.
 */
export function syncNow(): AppThunk<Promise<SyncOutcome>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.syncNow();
}

function failSync(error: unknown): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { services }) => {
    services.logger.error('The sync failed', error);
    const errorCode = getSyncErrorCode(error);
    if (errorCode === 'unauthorized') {
      await dispatch(expireSession());
      return 'signedOut';
    }
    const rejectedRecords = (error instanceof RejectedRecordsError ? error.writes : []).map(
      ({ collectionName, record }) => ({ collectionName, id: record.id }),
    );
    // Losing the connection during a sync is not a failure.
    const { isOnline } = getState().sync;
    dispatch(syncEnded({ error: isOnline ? errorCode : null, rejectedRecords }));
    return isOnline ? 'failed' : 'offline';
  };
}

/** One sync of the open account. Only the scheduler dispatches this; others use `syncNow`. */
export function runSync(signal: AbortSignal): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { services, persistence }) => {
    const isAborted = (): boolean => signal.aborted;
    // A pulled record must meet its local version, which may be in any shard.
    await persistence.waitUntilHistoryLoaded();
    const ownerId = selectOpenAccountId(getState());
    if (ownerId === null || isAborted()) return 'signedOut';
    if (!getState().sync.isOnline) return 'offline';

    dispatch(syncStarted());
    const replica = createStoreReplica({ dispatch, getState }, signal);
    const context = { ownerId, replica, services, signal, yieldToEventLoop };
    try {
      await synchronize(context);
    } catch (error) {
      return isAborted() ? 'signedOut' : dispatch(failSync(error));
    }
    if (isAborted()) return 'signedOut';
    dispatch(syncEnded({ error: null, rejectedRecords: [] }));
    return 'synced';
  };
}

/** Starts automatic syncing. Returns a function that stops it. */
export function startSync(): AppThunk<() => void> {
  return (dispatch, getState, { services, syncScheduler }) => {
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      if (isOnline === getState().sync.isOnline) return;
      dispatch(connectivityChanged({ isOnline }));
      if (isOnline) void syncScheduler.syncNow();
    });
    const unsubscribeFromForeground = services.subscribeToForeground(
      () => void syncScheduler.syncNow(),
    );
    syncScheduler.start();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      syncScheduler.stop();
    };
  };
}

/** Syncs every `intervalMs`. Returns a function that stops it. */
export function startPolling(intervalMs: number): AppThunk<() => void> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.startPolling(intervalMs);
}
