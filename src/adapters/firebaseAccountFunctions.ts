import { collection, getDocs, orderBy, query, type Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { backupSummarySchema } from '../domain/backup/schemas';
import type { AccountFunctions } from '../services/accountFunctions';

export function createFirebaseAccountFunctions(
  functions: Functions,
  firestore: Firestore,
): AccountFunctions {
  async function callFunction(name: string, data?: unknown): Promise<void> {
    await httpsCallable(functions, name)(data);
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
