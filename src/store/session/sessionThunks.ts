import type { Account } from '../../domain/account';
import { readStoredSession, writeStoredSession } from '../../storage/storedSession';
import type { AppThunk } from '../types';
import { sessionExpired, signedIn, signedOut } from './sessionSlice';

/** Shows `account` and loads its records, unless they are in the store already. */
export function openSession(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    dispatch(signedIn(account));
    const { ownerId, loadStatus } = getState().storage;
    if (ownerId !== account.id || loadStatus === 'failed') await persistence.open(account.id);
  };
}

function applyAuthState(account: Account | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { isKnown, account: currentAccount } = getState().session;
    // An expired session leaves its records in the store, so that a failed write is still retried.
    if (account) await dispatch(openSession(account));
    else if (currentAccount) dispatch(sessionExpired());
    else if (!isKnown) dispatch(signedOut());

    // The stored session only speeds up the next start, which also works without it.
    await writeStoredSession(services.storage, account).catch((error: unknown) =>
      services.logger.error('writeStoredSession failed', error),
    );
  };
}

/** Restores the stored login, then follows the auth service. Returns a function that stops it. */
export function watchSession(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    let lastUpdate = readStoredSession(services).then(async (account) => {
      if (account) await dispatch(openSession(account));
    });
    return services.auth.subscribe((account) => {
      lastUpdate = lastUpdate.then(() => dispatch(applyAuthState(account)));
    });
  };
}

/** Signs out. With `keepsLocalData`, it rejects and stays signed in if an edit cannot be stored. */
export function closeSession({
  keepsLocalData,
}: {
  keepsLocalData: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence }) => {
    if (keepsLocalData) await persistence.flush();
    dispatch(signedOut());
    await (keepsLocalData ? persistence.close() : persistence.clear()).finally(
      services.auth.signOut,
    );
  };
}

/** Leads to the sign-in screen after the server refused the login. All records stay on the device. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionExpired());
    // Without this, signing in as the same user would not notify the auth listener. If it fails,
    // the next start restores the login and meets the same refusal.
    await services.auth
      .signOut()
      .catch((error: unknown) => services.logger.error('auth.signOut failed', error));
  };
}
