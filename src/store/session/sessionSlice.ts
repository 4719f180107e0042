import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/account';

export interface SessionState {
  /** False until the stored Auth user has been read. */
  isKnown: boolean;
  /** `null` on the Welcome screen and for a guest. */
  account: Account | null;
  isGuest: boolean;
  /** The account whose Auth user was rejected or replaced, while its records are on the device. */
  expiredAccount: Account | null;
  /** True from the deletion of the account until the next session. */
  hasDeletedAccount: boolean;
}

const NO_SESSION = { isKnown: true, account: null, isGuest: false, hasDeletedAccount: false };
const initialState: SessionState = { ...NO_SESSION, isKnown: false, expiredAccount: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: account }: PayloadAction<Account>) {
      // An account that is replaced without a sign-out leaves its records on the device.
      const expiredAccount = [state.account, state.expiredAccount].find(
        (other) => other !== null && other.id !== account.id,
      );
      return { ...NO_SESSION, account, expiredAccount: expiredAccount ?? null };
    },
    guestStarted: (state) => ({ ...state, ...NO_SESSION, isGuest: true }),
    signedOut: (state) => ({ ...state, ...NO_SESSION }),
    sessionExpired: (state) =>
      state.account ? { ...NO_SESSION, expiredAccount: state.account } : state,
    expiredAccountChanged(state, action: PayloadAction<Account | null>) {
      state.expiredAccount = action.payload;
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
  expiredAccountChanged,
  accountDeleted,
} = sessionSlice.actions;
