import { loadPreferences } from './preferences/preferencesThunks';
import { watchSession } from './session/watchSession';
import { startSync } from './sync/syncThunks';
import type { AppThunk } from './types';

/** Starts the app's background work. Returns a function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch) => {
    void dispatch(loadPreferences());
    const stopSync = dispatch(startSync());
    const stopWatchingSession = dispatch(watchSession());
    return () => {
      stopWatchingSession();
      stopSync();
    };
  };
}
