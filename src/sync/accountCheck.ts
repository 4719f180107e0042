import type { Account } from '../domain/account';
import { isAuthRejection } from '../services/auth';
import { REQUEST_TIMEOUT_MS, sendRequest } from './requests';
import type { SyncContext } from './syncContext';

/** Rejects if the Auth user has been disabled or deleted, which its ID token outlives by an hour. */
export function verifyAuthUser({ services, signal }: SyncContext): Promise<void> {
  return sendRequest(services.auth.refreshToken, REQUEST_TIMEOUT_MS, signal);
}

/**
 * Saves a name that is still pending, and with `isFullCheck` reloads the account. Rejects only if
 * Auth rejects the user: the ID token works while Auth is down, so the sync can go on.
 */
export async function checkAccount(
  { services, signal, isFullCheck }: SyncContext,
  { hasPendingName, displayName }: Account,
): Promise<void> {
  const { auth, logger } = services;
  try {
    if (isFullCheck) await sendRequest(auth.reloadAccount, REQUEST_TIMEOUT_MS, signal);
    if (hasPendingName)
      await sendRequest(() => auth.updateDisplayName(displayName), REQUEST_TIMEOUT_MS, signal);
  } catch (error) {
    if (isAuthRejection(error)) throw error;
    logger.error('The account check failed', error);
  }
}
