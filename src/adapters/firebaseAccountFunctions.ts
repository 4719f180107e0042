import { collection, getDocs, orderBy, query, type Firestore } from 'firebase/firestore/lite';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import {
  backupSummarySchema,
  FUNCTION_TIMEOUT_SECONDS,
  functionErrorSchema,
} from '../domain/backup/schemas';
import { AccountError, type AccountFunctions } from '../services/accountFunctions';

// Longer than the server's, so that a retry never overlaps the call that it repeats.
const CALL_TIMEOUT_MS = (FUNCTION_TIMEOUT_SECONDS + 20) * 1_000;

export function createFirebaseAccountFunctions(
  functions: Functions,
  firestore: Firestore,
): AccountFunctions {
  async function callFunction(name: string, data?: unknown): Promise<void> {
    try {
      await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(data);
    } catch (error) {
      const details = error instanceof FunctionsError ? error.details : undefined;
      const reason = functionErrorSchema.safeParse(details).data?.reason;
      throw new AccountError(reason ?? 'unknown', { cause: error });
    }
  }

  return {
    async listBackups(ownerId) {
      const backups = collection(firestore, 'users', ownerId, 'backups');
      const snapshot = await getDocs(query(backups, orderBy('createdAt', 'desc')));
      return snapshot.docs.map((backup) => backupSummarySchema.parse(backup.data()));
    },
    createBackup: () => callFunction('createBackup'),
    restoreBackup: (request) => callFunction('restoreBackup', request),
    deleteAccount: () => callFunction('deleteAccount'),
  };
}
