import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountClosed, tableLoaded } from './recordsReducer';

/** `recent`: active and recent matches are loaded. `complete`: all history is. */
type LoadStatus = 'none' | 'recent' | 'complete' | 'failed';

export interface StorageState {
  /** The account whose records are in the store. */
  ownerId: string | null;
  loadStatus: LoadStatus;
  hasWriteFailed: boolean;
  /** Until the user has acknowledged it. */
  hasUnreadableData: boolean;
  /** The device holds data that is not in the store, and perhaps on no server. */
  hasUnloadedData: boolean;
}

const initialState: StorageState = {
  ownerId: null,
  loadStatus: 'none',
  hasWriteFailed: false,
  hasUnreadableData: false,
  hasUnloadedData: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    accountOpened(state, action: PayloadAction<string>) {
      state.ownerId = action.payload;
    },
    loadStatusChanged(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
    writeStatusChanged(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = action.payload.hasFailed;
    },
    unloadedDataFound(state) {
      state.hasUnloadedData = true;
    },
    unreadableDataAcknowledged(state) {
      state.hasUnreadableData = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountClosed, () => initialState)
      .addCase(tableLoaded, (state, action) => {
        state.hasUnreadableData ||= action.payload.hasUnreadableShard;
        state.hasUnloadedData ||= action.payload.hasUnloadedShard;
      });
  },
});

export const {
  accountOpened,
  loadStatusChanged,
  writeStatusChanged,
  unloadedDataFound,
  unreadableDataAcknowledged,
} = storageSlice.actions;
