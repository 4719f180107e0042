import { AuthError, type AuthErrorCode } from '../services/auth';
import { RemoteError, type RemoteErrorCode } from '../services/remoteDatabase';
import { verifyAuthUser } from './accountCheck';
import { DeletionPendingError, pullChanges } from './pullChanges';
import { RejectedRecordsError, pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

const MAX_ATTEMPT_COUNT = 8;

export type SyncErrorCode = RemoteErrorCode | 'invalidRecord' | 'deletionPending';

const CODES_BY_AUTH_CODE: Partial<Record<AuthErrorCode, SyncErrorCode>> = {
  notSignedIn: 'unauthorized',
  network: 'unreachable',
};

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof RemoteError) return error.code;
  if (error instanceof AuthError) return CODES_BY_AUTH_CODE[error.code] ?? 'server';
  if (error instanceof DeletionPendingError) return 'deletionPending';
  return error instanceof RejectedRecordsError ? 'invalidRecord' : 'server';
}

/** Pulls, then pushes, and repeats both while other devices commit in between. */
async function exchangeChanges(context: SyncContext): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await pullChanges(context);
    if ((await pushChanges(context)) === 'complete') return;
  }
  throw new Error(`The push met a conflict in all of ${MAX_ATTEMPT_COUNT} attempts`);
}

/** After the database has rejected the ID token, this gets a new one and tries once more. */
export async function synchronizeRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (getSyncErrorCode(error) !== 'unauthorized') throw error;
    await verifyAuthUser(context);
    await exchangeChanges(context);
  }
}
