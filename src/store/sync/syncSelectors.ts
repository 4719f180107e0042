import type { SkippedDocument } from '../../domain/syncCursor';
import { selectPendingCount } from '../records/recordSelectors';
import type { RootState } from '../types';

export type SyncStatus =
  'guest' | 'needsSignIn' | 'offline' | 'syncing' | 'failed' | 'needsUpdate' | 'pending' | 'synced';

export function selectSkippedCount(state: RootState, reason: SkippedDocument['reason']): number {
  return state.records.cursor.skippedDocuments.filter((skipped) => skipped.reason === reason)
    .length;
}

export function selectLastSyncTime(state: RootState): number | null {
  return state.records.cursor.lastPulledAt;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { isOnline, isSyncing, lastError } = state.sync;
  if (state.session.isGuest) return 'guest';
  if (!isOnline) return 'offline';
  if (isSyncing) return 'syncing';
  if (lastError === 'unauthorized') return 'needsSignIn';
  if (lastError !== null) return 'failed';
  if (selectSkippedCount(state, 'newerSchema') > 0) return 'needsUpdate';
  return selectLastSyncTime(state) === null || selectPendingCount(state) > 0 ? 'pending' : 'synced';
}

/** True while the device has nothing of its own to show, and is fetching the account's records. */
export function selectIsAwaitingFirstPull(state: RootState): boolean {
  return (
    !state.session.isGuest &&
    selectLastSyncTime(state) === null &&
    state.sync.isOnline &&
    selectPendingCount(state) === 0
  );
}

/** Why a screen that syncs frequently is not up to date. A retry in progress does not change it. */
export function selectPollingProblem(
  state: RootState,
): 'offline' | 'needsSignIn' | 'failed' | null {
  const { pollerCount, isOnline, lastError } = state.sync;
  if (pollerCount === 0 || state.session.isGuest) return null;
  if (!isOnline) return 'offline';
  if (lastError === null) return null;
  return lastError === 'unauthorized' ? 'needsSignIn' : 'failed';
}
