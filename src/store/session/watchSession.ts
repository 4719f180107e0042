import { GUEST_OWNER_ID, type Account } from '../../domain/account';
import { readStoredSession } from '../../storage/storedSession';
import { resumeGuestTransfer } from '../guest/guestTransferThunks';
import type { AppThunk } from '../types';
import { expiredAccountsLoaded, sessionExpired, signedOut } from './sessionSlice';
import { openGuestSession, openSession, storeSession } from './sessionThunks';

function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { owner, expiredAccounts } = await readStoredSession(services);
    dispatch(expiredAccountsLoaded(expiredAccounts));
    if (owner === GUEST_OWNER_ID) await dispatch(openGuestSession());
    else if (owner) await dispatch(openSession(owner));
    void dispatch(resumeGuestTransfer());
  };
}

function applySignedInState(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentAccount = getState().session.account;
    const isSameAccount = currentAccount?.id === account.id;
    if (isSameAccount && currentAccount.hasPendingName && account.displayName === '') return;
    await dispatch(openSession(account));
    await dispatch(storeSession());
    if (!isSameAccount) void dispatch(resumeGuestTransfer());
  };
}

function applySignedOutState(isInitialState: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { isKnown, account } = getState().session;
    if (!isKnown) dispatch(signedOut());
    // At start the SDK drops its user after any HTTP error, an outage included. That is no
    // rejection, so the records stay open, and the next sync prompts sign-in.
    if (!account || isInitialState) return;
    dispatch(sessionExpired());
    await dispatch(storeSession());
  };
}

/** Restores the stored session, then follows the auth service. Returns a function that stops it. */
export function watchSession(): AppThunk<() => void> {
  return (dispatch, _getState, { services, sessionQueue }) => {
    void sessionQueue.enqueue(() => dispatch(restoreSession()));
    let isInitialState = true;
    return services.auth.subscribe((account) => {
      const applyState = account
        ? applySignedInState(account)
        : applySignedOutState(isInitialState);
      isInitialState = false;
      void sessionQueue.enqueue(() => dispatch(applyState));
    });
  };
}
