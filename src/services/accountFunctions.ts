import type { BackupSummary, RestoreRequest } from '../domain/backup/schemas';

/** Backups and account deletion, which only the server may perform. */
export interface AccountFunctions {
  /** Newest first. */
  listBackups: (ownerId: string) => Promise<BackupSummary[]>;
  createBackup: () => Promise<void>;
  restoreBackup: (request: RestoreRequest) => Promise<void>;
  deleteAccount: () => Promise<void>;
}
