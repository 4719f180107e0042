import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../../storage/storedPreferences';

export interface PreferencesState {
  /** `null` until the stored preference has been read. */
  theme: ThemePreference | null;
}

const initialState: PreferencesState = { theme: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const { themeChanged } = preferencesSlice.actions;
