import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordReference } from '../../storage/recordTables';
import type { SyncErrorCode } from '../../sync/synchronize';
import { accountClosed } from '../records/recordsReducer';
import { sessionExpired, signedOut } from '../session/sessionSlice';

export interface SyncState {
  isOnline: boolean;
  /** How many focused screens sync frequently. */
  pollerCount: number;
  isSyncing: boolean;
  /** Why the latest sync failed. Cleared once a sync succeeds, or shows progress. */
  lastError: SyncErrorCode | null;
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
const initialState: SyncState = { ...IDLE_STATE, isOnline: true, pollerCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = action.payload.isOnline;
    },
    pollingStarted(state) {
      state.pollerCount++;
    },
    pollingStopped(state) {
      state.pollerCount--;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    firstPullProgressed(state, action: PayloadAction<number>) {
      state.firstPullFraction = action.payload;
      state.lastError = null;
    },
    syncEnded: (
      state,
      action: PayloadAction<{ error: SyncErrorCode | null; rejectedRecords: RecordReference[] }>,
    ) => ({
      ...state,
      ...IDLE_STATE,
      lastError: action.payload.error,
      rejectedRecords: action.payload.rejectedRecords,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired, accountClosed), (state) => ({
      ...state,
      ...IDLE_STATE,
    }));
  },
});

export const {
  connectivityChanged,
  pollingStarted,
  pollingStopped,
  syncStarted,
  firstPullProgressed,
  syncEnded,
} = syncSlice.actions;
