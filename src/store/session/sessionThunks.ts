import { GUEST_OWNER_ID, type Account } from '../../domain/account';
import { writeStoredSession } from '../../storage/storedSession';
import { writeTransferDecision } from '../../storage/storedTransferDecision';
import type { AppThunk } from '../types';
import { selectSessionOwnerId } from './sessionSelectors';
import {
  expiredAccountRemoved,
  guestStarted,
  sessionExpired,
  signedIn,
  signedOut,
} from './sessionSlice';
import { clearTemporaryFiles } from './temporaryFiles';

/** Stores the session for the next start. Never rejects: that start also works without it. */
export function storeSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { account, isGuest, expiredAccounts } = getState().session;
    const owner = isGuest ? GUEST_OWNER_ID : account;
    await writeStoredSession(services, { owner, expiredAccounts }).catch((error: unknown) =>
      services.logger.error('writeStoredSession failed', error),
    );
  };
}

/** Loads the records of the session's owner, unless they are in the store already. */
export function loadSessionRecords(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence }) => {
    const ownerId = selectSessionOwnerId(getState());
    const { storage } = getState();
    if (ownerId !== null && (storage.ownerId !== ownerId || storage.loadStatus === 'failed'))
      await persistence.open(ownerId);
  };
}

export function openSession(account: Account): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(signedIn(account));
    await dispatch(loadSessionRecords());
  };
}

export function openGuestSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().session.isGuest) return;
    dispatch(guestStarted());
    await Promise.all([
      dispatch(storeSession()),
      // An earlier consent does not cover what is entered from here on.
      writeTransferDecision(services, null).catch((error: unknown) =>
        services.logger.error('writeTransferDecision failed', error),
      ),
      dispatch(loadSessionRecords()),
    ]);
  };
}

/** Signs out. With `keepsLocalData`, it rejects and stays signed in if an edit cannot be stored. */
export function closeSession({
  keepsLocalData,
}: {
  keepsLocalData: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    const ownerId = selectSessionOwnerId(getState());
    if (ownerId === null) return;
    if (keepsLocalData) await persistence.flush();
    dispatch(signedOut());
    await Promise.all([
      dispatch(storeSession()),
      keepsLocalData ? persistence.close() : persistence.clear(ownerId),
    ]).finally(services.auth.signOut);
    if (!keepsLocalData) dispatch(clearTemporaryFiles());
  };
}

/** Removes the records of `ownerId` from the device, and ends that owner's session if it is open. */
export function removeLocalData(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectSessionOwnerId(getState()) === ownerId)
      return dispatch(closeSession({ keepsLocalData: false }));
    await persistence.clear(ownerId);
    dispatch(expiredAccountRemoved(ownerId));
    await dispatch(storeSession());
    dispatch(clearTemporaryFiles());
  };
}

/** Leads to the sign-in screen after Auth rejected the user. All records stay on the device. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // The records stay in the store too, so that a failed write is still retried.
    dispatch(sessionExpired());
    await Promise.all([
      dispatch(storeSession()),
      // Without this, signing in as the same user would not notify the auth listener. If it fails,
      // the next start restores the Auth user and meets the same rejection.
      services.auth
        .signOut()
        .catch((error: unknown) => services.logger.error('auth.signOut failed', error)),
    ]);
  };
}
