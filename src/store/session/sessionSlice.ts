import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/account';

export interface SessionState {
  /** False until the stored Auth user has been read. */
  isKnown: boolean;
  /** `null` on the Welcome screen and for a guest. */
  account: Account | null;
  isGuest: boolean;
  /** Accounts whose Auth user was rejected or replaced, and whose records are on the device. Latest first. */
  expiredAccounts: Account[];
  /** True from the deletion of the account until the next session. */
  hasDeletedAccount: boolean;
}

const NO_SESSION = { isKnown: true, account: null, isGuest: false, hasDeletedAccount: false };
const initialState: SessionState = { ...NO_SESSION, isKnown: false, expiredAccounts: [] };

function listLocalAccounts({ account, expiredAccounts }: SessionState): Account[] {
  return account ? [account, ...expiredAccounts] : expiredAccounts;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: account }: PayloadAction<Account>) {
      // An account that is replaced without a sign-out leaves its records on the device.
      const expiredAccounts = listLocalAccounts(state).filter(({ id }) => id !== account.id);
      return { ...NO_SESSION, account, expiredAccounts };
    },
    guestStarted: (state) => ({ ...state, ...NO_SESSION, isGuest: true }),
    signedOut: (state) => ({ ...state, ...NO_SESSION }),
    sessionExpired: (state) =>
      state.account ? { ...NO_SESSION, expiredAccounts: listLocalAccounts(state) } : state,
    expiredAccountsLoaded(state, action: PayloadAction<Account[]>) {
      state.expiredAccounts = action.payload;
    },
    expiredAccountRemoved(state, { payload: accountId }: PayloadAction<string>) {
      state.expiredAccounts = state.expiredAccounts.filter(({ id }) => id !== accountId);
    },
    accountDeleted(state) {
      state.hasDeletedAccount = true;
    },
  },
});

export const {
  signedIn,
  guestStarted,
  signedOut,
  sessionExpired,
  expiredAccountsLoaded,
  expiredAccountRemoved,
  accountDeleted,
} = sessionSlice.actions;
