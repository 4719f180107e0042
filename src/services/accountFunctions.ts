import type { BackupSummary, FunctionErrorReason, RestoreRequest } from '../domain/backup/schemas';

/** With `unknown`, the request may or may not have taken effect. */
export type AccountErrorCode =
  FunctionErrorReason | 'offline' | 'syncFailed' | 'rejectedRecords' | 'unknown';

export class AccountError extends Error {
  readonly code: AccountErrorCode;

  constructor(code: AccountErrorCode, options?: ErrorOptions) {
    super(`Account request failed with code "${code}"`, options);
    this.code = code;
  }
}

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  return error instanceof AccountError ? error.code : 'unknown';
}

/** Backups and account deletion, which only the server may perform. */
export interface AccountFunctions {
  /** Newest first. */
  listBackups: (ownerId: string) => Promise<BackupSummary[]>;
  createBackup: () => Promise<void>;
  restoreBackup: (request: RestoreRequest) => Promise<void>;
  /** Requires a recent sign-in. */
  deleteAccount: () => Promise<void>;
}
