import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncErrorCode } from '../../sync/synchronize';
import { accountClosed } from '../records/recordsReducer';
import { sessionExpired, signedOut } from '../session/sessionSlice';

/** A refused login is not among them: it leads to the sign-in screen. */
export type SyncFailure = Exclude<SyncErrorCode, 'unauthorized'>;

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed. Cleared once a sync succeeds, or shows progress. */
  lastError: SyncFailure | null;
  /** From 0 to 1, once the first pull on this device knows how many matches there are. */
  firstPullFraction: number | null;
}

const IDLE_STATE = { isSyncing: false, lastError: null, firstPullFraction: null };
const initialState: SyncState = { ...IDLE_STATE, isOnline: true };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    firstPullProgressed(state, action: PayloadAction<number>) {
      state.firstPullFraction = action.payload;
      state.lastError = null;
    },
    syncEnded: ({ isOnline }, action: PayloadAction<{ error: SyncFailure | null }>) => ({
      ...IDLE_STATE,
      isOnline,
      lastError: action.payload.error,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired, accountClosed), ({ isOnline }) => ({
      ...IDLE_STATE,
      isOnline,
    }));
  },
});

export const { connectivityChanged, syncStarted, firstPullProgressed, syncEnded } =
  syncSlice.actions;
