import { waitUntilHistoryLoaded } from '../records/recordThunks';
import { selectPendingCount } from '../records/recordSelectors';
import { closeSession } from '../session/sessionThunks';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';

/**
 * Removes the account's data from the device, unless some of it is on no server yet. Data that could
 * not be loaded may be such, and goes only with `removesUnloadedData`.
 */
export function signOut({ removesUnloadedData = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilHistoryLoaded());
    if (selectPendingCount(getState()) > 0) await dispatch(syncNow());
    const keepsUnloadedData = getState().storage.hasUnloadedData && !removesUnloadedData;
    const keepsLocalData = keepsUnloadedData || selectPendingCount(getState()) > 0;
    await dispatch(closeSession({ keepsLocalData }));
  };
}

/** The caller reauthenticates first. The device is cleared only after the server has succeeded. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { ownerId } = getState().storage;
    await services.accountFunctions.deleteAccount();
    // The session can expire during the call, and someone else can sign in.
    if (getState().storage.ownerId !== ownerId) return;
    await dispatch(closeSession({ keepsLocalData: false }));
  };
}
