import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_LOCALE, type LanguagePreference, type Locale } from '../../domain/locale';
import type { ThemePreference } from '../../storage/storedPreferences';

export interface PreferencesState {
  /** `null` until the stored preferences have been read. */
  theme: ThemePreference | null;
  language: LanguagePreference;
  /** `language` resolved against the phone's settings. */
  locale: Locale;
}

const initialState: PreferencesState = { theme: null, language: 'system', locale: DEFAULT_LOCALE };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageChanged(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
    localeChanged(state, action: PayloadAction<Locale>) {
      state.locale = action.payload;
    },
  },
  selectors: { selectLocale: (state) => state.locale },
});

export const { themeChanged, languageChanged, localeChanged } = preferencesSlice.actions;

/** An input of every memoized selector whose result is translated or formatted. */
export const { selectLocale } = preferencesSlice.selectors;
