import isEqual from 'fast-deep-equal';
import { resolveLocale, type LanguagePreference } from '../../domain/locale';
import {
  readLanguagePreference,
  readThemePreference,
  writeLanguagePreference,
  writeThemePreference,
  type ThemePreference,
} from '../../storage/storedPreferences';
import { setLocale } from '../../domain/currentLocale';
import type { AppThunk } from '../types';
import { languageChanged, localeChanged, themeChanged } from './preferencesSlice';

/** Applies the language preference and the phone's present settings. */
export function refreshLocale(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { language, locale: previousLocale } = getState().preferences;
    const locale = resolveLocale(language, services.getDeviceLocale());
    // First, because the dispatch runs the selectors that translate.
    setLocale(locale);
    if (!isEqual(locale, previousLocale)) dispatch(localeChanged(locale));
  };
}

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [language, theme] = await Promise.all([
      readLanguagePreference(services),
      readThemePreference(services),
    ]);
    dispatch(languageChanged(language));
    dispatch(refreshLocale());
    dispatch(themeChanged(theme));
  };
}

export function changeTheme(theme: ThemePreference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(themeChanged(theme));
    await writeThemePreference(services, theme);
  };
}

export function changeLanguage(language: LanguagePreference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(languageChanged(language));
    dispatch(refreshLocale());
    await writeLanguagePreference(services, language);
  };
}
