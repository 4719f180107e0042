import type { BackupSummary, RestoreRequest } from '../../domain/backup/schemas';
import { AccountError, getAccountErrorCode } from '../../services/accountFunctions';
import { REQUEST_TIMEOUT_MS, sendRequest, throwIfAborted } from '../../sync/requests';
import { selectAllRecords } from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { selectOpenAccountId } from '../session/sessionSelectors';
import { expireSession } from '../session/sessionThunks';
import { selectSkippedCount } from '../sync/syncSelectors';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';

export const RESTORE_STEPS = ['pushing', 'restoring', 'pulling'] as const;
export type RestoreStep = (typeof RESTORE_STEPS)[number];

const SYNC_ERROR_CODES = {
  offline: 'offline',
  failed: 'syncFailed',
  signedOut: 'sessionExpired',
} as const;

/** The server leaves an invalid document out of a backup, although this device can read its own copy. */
function replaceInvalidDocuments(): AppThunk {
  return (dispatch, getState) => {
    const { skippedDocuments } = getState().records.cursor;
    const records = selectAllRecords(getState());
    for (const { collectionName, id, reason } of skippedDocuments) {
      const record = records[collectionName].find((candidate) => candidate.id === id);
      if (record && reason === 'invalid') dispatch(recordsEdited({ [collectionName]: [record] }));
    }
  };
}

function requireSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(syncNow());
    if (outcome === 'failed' && getState().sync.lastError === 'invalidRecord')
      throw new AccountError('rejectedRecords');
    if (outcome !== 'synced') throw new AccountError(SYNC_ERROR_CODES[outcome]);
  };
}

// A backup is made from the server's records, so this device's changes have to be there first.
function uploadAllRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(requireSync());
    if (selectSkippedCount(getState(), 'invalid') === 0) return;
    dispatch(replaceInvalidDocuments());
    await dispatch(requireSync());
  };
}

function expireSessionIfRejected(call: Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectOpenAccountId(getState());
    try {
      await call;
    } catch (error) {
      const isRejected = getAccountErrorCode(error) === 'sessionExpired';
      if (isRejected && selectOpenAccountId(getState()) === accountId)
        await dispatch(expireSession());
      throw error;
    }
  };
}

export function listBackups(signal: AbortSignal): AppThunk<Promise<BackupSummary[]>> {
  return async (_dispatch, getState, { services }) => {
    const { account } = getState().session;
    if (!account) throw new AccountError('sessionExpired');
    const fetchBackups = (): Promise<BackupSummary[]> =>
      services.accountFunctions.listBackups(account.id);
    return sendRequest(fetchBackups, REQUEST_TIMEOUT_MS, signal);
  };
}

export function createBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(uploadAllRecords());
    await dispatch(expireSessionIfRejected(services.accountFunctions.createBackup()));
  };
}

/**
 * Resolves once the server has restored the backup. Without `isPulled`, a later sync fetches it.
 * Aborting `signal` prevents the restore only during the step `pushing`.
 */
export function restoreBackup(
  request: RestoreRequest,
  onStep: (step: RestoreStep) => void,
  signal?: AbortSignal,
): AppThunk<Promise<{ isPulled: boolean }>> {
  return async (dispatch, _getState, { services }) => {
    onStep('pushing');
    await dispatch(uploadAllRecords());
    if (signal) throwIfAborted(signal);
    onStep('restoring');
    await dispatch(expireSessionIfRejected(services.accountFunctions.restoreBackup(request)));
    onStep('pulling');
    return { isPulled: (await dispatch(syncNow())) === 'synced' };
  };
}
