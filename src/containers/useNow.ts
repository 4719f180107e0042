import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed each minute and when the app returns to the foreground. */
export function useNow(): number {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const refreshNow = (): void => setNow(getNow());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow]);
  return now;
}
