import { selectSkippedCount } from '../sync/syncSelectors';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';

// A transfer also works offline, so a server that hangs must not block it for long.
const SYNC_TIMEOUT_MS = 10_000;

/** Resolves to false if the account may have records that this device lacks. A guest lacks none. */
export function syncWithTimeout(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<'failed'>((resolve) => {
      timer = setTimeout(() => resolve('failed'), SYNC_TIMEOUT_MS);
    });
    const outcome = await Promise.race([dispatch(syncNow()), timeout]);
    clearTimeout(timer);
    const hasNewerRecords = selectSkippedCount(getState(), 'newerSchema') > 0;
    return outcome !== 'failed' && outcome !== 'offline' && !hasNewerRecords;
  };
}
