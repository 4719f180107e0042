import { combineReducers } from '@reduxjs/toolkit';
import { guestTransferSlice } from './guest/guestTransferSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { recordsReducer } from './records/recordsReducer';
import { storageSlice } from './records/storageSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  guestTransfer: guestTransferSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsReducer,
  storage: storageSlice.reducer,
  sync: syncSlice.reducer,
});
