import { loadPreferences } from './preferences/preferencesThunks';
import { watchSession } from './session/sessionThunks';
import type { AppThunk } from './types';

/** Starts the app's background work. Returns a function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch) => {
    void dispatch(loadPreferences());
    return dispatch(watchSession());
  };
}
