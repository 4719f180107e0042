import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/account';

export interface SessionState {
  /** False until the stored login has been read. */
  isKnown: boolean;
  account: Account | null;
  /** True if the login ended without the user signing out. */
  hasExpired: boolean;
}

const initialState: SessionState = { isKnown: false, account: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Account>) => ({
      isKnown: true,
      account: action.payload,
      hasExpired: false,
    }),
    signedOut: () => ({ isKnown: true, account: null, hasExpired: false }),
    sessionExpired: () => ({ isKnown: true, account: null, hasExpired: true }),
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
