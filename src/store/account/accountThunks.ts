import type { SignInFields, SignUpFields } from '../../domain/account';
import { getAccountErrorCode } from '../../services/accountFunctions';
import { isAuthRejection } from '../../services/auth';
import { writeTransferDecision } from '../../storage/storedTransferDecision';
import { resumeGuestTransfer } from '../guest/guestTransferThunks';
import { selectPendingCount } from '../records/recordSelectors';
import { waitUntilHistoryLoaded } from '../records/recordThunks';
import { selectOpenAccountId } from '../session/sessionSelectors';
import { accountDeleted } from '../session/sessionSlice';
import {
  closeSession,
  expireSession,
  openSession,
  removeLocalData,
  storeSession,
} from '../session/sessionThunks';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';

// Opening an account empties the store, which would drop an edit whose write has failed.
function flushGuestRecords(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence }) => {
    if (getState().session.isGuest) await persistence.flush();
  };
}

export function signIn(fields: SignInFields): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isRenewal = getState().session.account !== null;
    await dispatch(flushGuestRecords());
    await services.auth.signIn(fields);
    // The open account stays open, so nothing else ends the backoff of its failed sync.
    if (isRenewal) void dispatch(syncNow());
  };
}

/** Creates the account, and moves the records of the open guest session to it. */
export function signUp({ displayName, ...credentials }: SignUpFields): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, sessionQueue }) => {
    const { isGuest } = getState().session;
    await dispatch(flushGuestRecords());
    // The queue holds the auth listener back until the consent and the name are stored.
    await sessionQueue.enqueue(async () => {
      const account = await services.auth.signUp(credentials);
      if (isGuest) {
        // Without a stored consent, the user is asked.
        await writeTransferDecision(services, { accountId: account.id, answer: 'signedUp' }).catch(
          (error: unknown) => services.logger.error('writeTransferDecision failed', error),
        );
      }
      await Promise.all([
        dispatch(openSession({ ...account, displayName, hasPendingName: true })),
        dispatch(storeSession()),
      ]);
    });
    await dispatch(resumeGuestTransfer());
  };
}

/**
 * Removes the account's data from the device, unless some of it is on no server yet. Data that could
 * not be loaded is removed only with `removesUnloadedData`. Aborting `signal` during the
 * last sync keeps the user signed in.
 */
export function signOut({
  removesUnloadedData = false,
  signal,
}: { removesUnloadedData?: boolean; signal?: AbortSignal } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = selectOpenAccountId(getState());
    await dispatch(waitUntilHistoryLoaded());
    if (selectPendingCount(getState()) > 0) await dispatch(syncNow());
    if (signal?.aborted || selectOpenAccountId(getState()) !== accountId) return;
    const keepsUnloadedData = getState().storage.hasUnloadedData && !removesUnloadedData;
    const keepsLocalData = keepsUnloadedData || selectPendingCount(getState()) > 0;
    await dispatch(closeSession({ keepsLocalData }));
  };
}

/** The function deletes the Auth user after all records, so its rejection replaces the response. */
function checkIsAuthUserDeleted(accountId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    try {
      if (getState().session.account?.id === accountId) await services.auth.refreshToken();
    } catch (error) {
      if (isAuthRejection(error)) await dispatch(expireSession());
      else services.logger.error('refreshToken failed', error);
    }
    return getState().session.expiredAccounts.some(({ id }) => id === accountId);
  };
}

/** The caller reauthenticates first. The device is cleared only after the server has succeeded. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const accountId = selectOpenAccountId(getState());
    if (accountId === null) throw new Error('Cannot delete the account: none is open');
    try {
      await services.accountFunctions.deleteAccount();
    } catch (error) {
      const isResponseMissing = getAccountErrorCode(error) === 'unknown';
      if (!isResponseMissing || !(await dispatch(checkIsAuthUserDeleted(accountId)))) throw error;
    }
    await dispatch(removeLocalData(accountId));
    dispatch(accountDeleted());
  };
}
