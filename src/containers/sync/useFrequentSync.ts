import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { startPolling } from '../../store/sync/syncThunks';

/**
 * Syncs every `intervalMs` while the screen is focused, and makes its `AppScreen` show when the sync
 * is offline or failing. It does nothing for a guest.
 */
export function useFrequentSync(intervalMs: number): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? dispatch(startPolling(intervalMs)) : undefined),
    [dispatch, intervalMs, isFocused],
  );
}
