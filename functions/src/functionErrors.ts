import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { FunctionErrorReason } from '../../src/domain/backup/schemas';

const ERROR_CODES: Record<FunctionErrorReason, FunctionsErrorCode> = {
  sessionExpired: 'unauthenticated',
  recentSignInRequired: 'failed-precondition',
  backupNotFound: 'not-found',
  backupUnreadable: 'data-loss',
  newerSchemaVersion: 'failed-precondition',
  deletionPending: 'failed-precondition',
};

// The code alone is ambiguous: a function that is not deployed also answers `not-found`.
export function createFunctionError(reason: FunctionErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
