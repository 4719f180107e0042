import {
  readThemePreference,
  writeThemePreference,
  type ThemePreference,
} from '../../storage/storedPreferences';
import type { AppThunk } from '../types';
import { themeChanged } from './preferencesSlice';

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(themeChanged(await readThemePreference(services)));
  };
}

export function changeTheme(theme: ThemePreference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(themeChanged(theme));
    await writeThemePreference(services.storage, theme);
  };
}
