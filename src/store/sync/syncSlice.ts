import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CollectionName } from '../../domain/records/collections';
import type { SyncErrorCode } from '../../sync/synchronize';
import { accountClosed } from '../records/recordsReducer';
import { sessionExpired, signedOut } from '../session/sessionSlice';

/** A refused login is not among them: it leads to the sign-in screen. */
export type SyncFailure = Exclude<SyncErrorCode, 'unauthorized'>;

export interface RecordReference {
  collectionName: CollectionName;
  id: string;
}

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed. Cleared once a sync succeeds, or shows progress. */
  lastError: SyncFailure | null;
  /** The records that the latest sync could not upload. */
  rejectedRecords: RecordReference[];
  /** From 0 to 1, once the first pull on this device knows how many matches there are. */
  firstPullFraction: number | null;
}

const IDLE_STATE = {
  isSyncing: false,
  lastError: null,
  rejectedRecords: [],
  firstPullFraction: null,
};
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
    syncEnded: (
      { isOnline },
      action: PayloadAction<{ error: SyncFailure | null; rejectedRecords: RecordReference[] }>,
    ) => ({
      ...IDLE_STATE,
      isOnline,
      lastError: action.payload.error,
      rejectedRecords: action.payload.rejectedRecords,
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
