import { isAuthRejection } from '../../services/auth';
import { checkAccount } from '../../sync/accountCheck';
import { RejectedRecordsError } from '../../sync/pushChanges';
import { throwIfAborted } from '../../sync/requests';
import { getSyncErrorCode, synchronizeRecords } from '../../sync/synchronize';
import type { RunOutcome, SyncOutcome, SyncRequest } from '../../sync/syncScheduler';
import { resumeGuestTransfer } from '../guest/guestTransferThunks';
import { selectPendingCount } from '../records/recordSelectors';
import { recordsDiscarded } from '../records/recordsReducer';
import { yieldToEventLoop } from '../scheduling';
import { selectOpenAccountId } from '../session/sessionSelectors';
import { expireSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { createStoreReplica } from './storeReplica';
import {
  connectivityChanged,
  pollingStarted,
  pollingStopped,
  syncEnded,
  syncStarted,
} from './syncSlice';

/**
 * Checks the connection and the Auth user, then pulls and pushes everything that changed before this
 * call. Never rejects. A guest gets `signedOut`. After `synced`, records are still pending if a newer
 * app version owns their documents.
 */
export function syncNow(): AppThunk<Promise<SyncOutcome>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.syncNow({ isFullCheck: true });
}

/** Replaces the records that the latest sync could not upload with the server's versions. */
export function discardRejectedRecords(): AppThunk {
  return (dispatch, getState, { syncScheduler }) => {
    // A running sync would store a cursor without `needsFullPull`.
    syncScheduler.reset();
    dispatch(recordsDiscarded(getState().sync.rejectedRecords));
    dispatch(syncEnded({ error: null, rejectedRecords: [] }));
  };
}

function handleSyncError(error: unknown): AppThunk<Promise<RunOutcome>> {
  return async (dispatch, getState, { services }) => {
    services.logger.error('The sync failed', error);
    if (isAuthRejection(error)) {
      await dispatch(expireSession());
      return 'signedOut';
    }
    const rejection = error instanceof RejectedRecordsError ? error : undefined;
    const rejectedRecords = (rejection?.writes ?? []).map(({ collectionName, record }) => ({
      collectionName,
      id: record.id,
    }));
    // Losing the connection during a sync is not a failure.
    const { isOnline } = getState().sync;
    dispatch(syncEnded({ error: isOnline ? getSyncErrorCode(error) : null, rejectedRecords }));
    if (!isOnline) return 'offline';
    return rejection?.areOthersPushed ? 'partial' : 'failed';
  };
}

/** One sync of the open account. Only the scheduler dispatches this; others use `syncNow`. */
export function runSync({ signal, isFullCheck }: SyncRequest): AppThunk<Promise<RunOutcome>> {
  return async (dispatch, getState, { services, persistence }) => {
    const isAborted = (): boolean => signal.aborted;
    // A pulled record must meet its local version, which may be in any shard.
    await persistence.waitUntilHistoryLoaded();
    if (isFullCheck) {
      // iOS does not report a change of the connection to a suspended app.
      await services.network
        .refresh()
        .catch((error: unknown) => services.logger.error('network.refresh failed', error));
    }
    const ownerId = selectOpenAccountId(getState());
    const { account } = getState().session;
    if (ownerId === null || !account || isAborted()) return 'signedOut';
    if (!getState().sync.isOnline) return 'offline';

    dispatch(syncStarted());
    const replica = createStoreReplica({ dispatch, getState }, signal);
    const context = { ownerId, replica, services, signal, isFullCheck, yieldToEventLoop };
    let outcome: RunOutcome = 'synced';
    try {
      await checkAccount(context, account);
      await synchronizeRecords(context);
      throwIfAborted(signal);
      dispatch(syncEnded({ error: null, rejectedRecords: [] }));
    } catch (error) {
      outcome = isAborted() ? 'signedOut' : await dispatch(handleSyncError(error));
    }
    const isPulled = outcome === 'synced' || outcome === 'partial';
    if (isPulled && getState().guestTransfer.status === 'accepted')
      void dispatch(resumeGuestTransfer({ isPulled }));
    return outcome;
  };
}

/** Starts automatic syncing. Returns a function that stops it. */
export function startSync(): AppThunk<() => void> {
  return (dispatch, getState, { services, syncScheduler }) => {
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      if (isOnline === getState().sync.isOnline) return;
      dispatch(connectivityChanged({ isOnline }));
      if (isOnline) syncScheduler.syncAfterReconnect();
    });
    const unsubscribeFromForeground = services.subscribeToForeground(
      () => void dispatch(syncNow()),
    );
    // The timer that follows an edit does not fire in the background.
    const unsubscribeFromBackground = services.subscribeToBackground(() => {
      if (selectPendingCount(getState()) > 0) void syncScheduler.syncNow();
    });
    syncScheduler.start();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      unsubscribeFromBackground();
      syncScheduler.stop();
    };
  };
}

/** Syncs every `intervalMs`. Returns a function that stops it. */
export function startPolling(intervalMs: number): AppThunk<() => void> {
  return (dispatch, _getState, { syncScheduler }) => {
    const stopPolling = syncScheduler.startPolling(intervalMs);
    dispatch(pollingStarted());
    return () => {
      stopPolling();
      dispatch(pollingStopped());
    };
  };
}
