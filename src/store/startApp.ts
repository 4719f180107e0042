import { loadPreferences, refreshLocale } from './preferences/preferencesThunks';
import { clearTemporaryFiles } from './session/temporaryFiles';
import { watchSession } from './session/watchSession';
import { startSync } from './sync/syncThunks';
import type { AppThunk } from './types';

/** Starts the app's background work. Returns a function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    void dispatch(loadPreferences());
    const stopSync = dispatch(startSync());
    const stopWatchingSession = dispatch(watchSession());
    // Not after each share: on Android, the receiving app reads the file after the sheet has closed.
    dispatch(clearTemporaryFiles());
    // The phone's settings can change while the app is in the background.
    const stopWatchingLocale = services.subscribeToForeground(() => dispatch(refreshLocale()));
    return () => {
      stopWatchingSession();
      stopSync();
      stopWatchingLocale();
    };
  };
}
