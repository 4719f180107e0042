import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordCounts } from '../../domain/guest/guestRecords';
import { accountClosed } from '../records/recordsReducer';

/** What becomes of the guest's records while an account is open. */
export type GuestTransferState =
  | { status: 'none' | 'accepted' | 'declined' }
  | { status: 'undecided'; recordCounts: RecordCounts };

const initialState = { status: 'none' } as GuestTransferState;

export const guestTransferSlice = createSlice({
  name: 'guestTransfer',
  initialState,
  reducers: {
    guestTransferChanged: (_state, action: PayloadAction<GuestTransferState>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(accountClosed, () => initialState);
  },
});

export const { guestTransferChanged } = guestTransferSlice.actions;
