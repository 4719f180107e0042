import { randomUUID } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import {
  FUNCTION_TIMEOUT_SECONDS,
  MAX_BACKUP_COUNT,
  type BackupSummary,
} from '../../src/domain/backup/schemas';
import { createBaseRecord, SCHEMA_VERSION } from '../../src/domain/records/base';
import type { RecordSet, SyncedRecord } from '../../src/domain/records/collections';
import { decodePayload, encodePayload, readChunks, writeChunks } from './payload';
import { readAccountState, readRevision } from './records';
import { createFunctionError } from './functionErrors';

// Unpublished chunks that are younger may belong to a call that is still running.
const STALE_CHUNK_AGE_MS = 2 * FUNCTION_TIMEOUT_SECONDS * 1_000;

export function getBackupReference(account: DocumentReference, id: string): DocumentReference {
  return account.collection('backups').doc(id);
}

function countRecords(records: RecordSet): BackupSummary['recordCounts'] {
  const countUndeleted = (list: readonly SyncedRecord[]): number =>
    list.filter((record) => !record.deleted).length;
  return {
    players: countUndeleted(records.players),
    teams: countUndeleted(records.teams),
    games: countUndeleted(records.games),
    championships: countUndeleted(records.championships),
    matches: countUndeleted(records.matches),
  };
}

/**
 * Removes chunks that have no backup document: those of `finishedIds` at once, and those of a call
 * that crashed once they are stale.
 */
async function removeOrphanedChunks(
  account: DocumentReference,
  finishedIds: readonly string[],
  now: number,
): Promise<void> {
  // Unlike a query, listDocuments includes missing documents that have a subcollection.
  const references = await account.collection('backups').listDocuments();
  if (references.length === 0) return;
  for (const backup of await account.firestore.getAll(...references)) {
    if (backup.exists) continue;
    const { docs } = await backup.ref.collection('chunks').select().get();
    const isStale = docs.every((chunk) => now - chunk.createTime.toMillis() > STALE_CHUNK_AGE_MS);
    if (isStale || finishedIds.includes(backup.id)) {
      await Promise.all(docs.map((chunk) => chunk.ref.delete()));
    }
  }
}

interface BackupOptions {
  records: RecordSet;
  kind: BackupSummary['kind'];
  now: number;
  /** A backup that eviction must skip. */
  protectedId?: string;
  /** Runs in the publishing transaction, before its writes. It may read first and then write. */
  extendTransaction: (transaction: Transaction) => Promise<void>;
  extraFields?: Record<string, string | number>;
}

/** Writes the chunks, then publishes the backup and evicts the oldest. Returns the backup's id. */
export async function writeBackup(
  account: DocumentReference,
  { records, kind, now, protectedId, extendTransaction, extraFields }: BackupOptions,
): Promise<string> {
  const payload = encodePayload(records);
  const summary: BackupSummary = {
    ...createBaseRecord({ ownerId: account.id, now, createId: randomUUID }),
    createdAt: now,
    sizeBytes: payload.length,
    kind,
    recordCounts: countRecords(records),
  };
  const backup = getBackupReference(account, summary.id);
  let evictedIds: string[] = [];
  try {
    await writeChunks(backup, payload);
    await account.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(backup.parent.orderBy('createdAt'));
      await extendTransaction(transaction);
      evictedIds = docs
        .map(({ id }) => id)
        .filter((id) => id !== protectedId)
        .slice(0, Math.max(0, docs.length + 1 - MAX_BACKUP_COUNT));
      for (const id of evictedIds) transaction.delete(getBackupReference(account, id));
      transaction.create(backup, { ...summary, ...extraFields });
    });
    return backup.id;
  } finally {
    // The next backup removes whatever this leaves behind.
    await removeOrphanedChunks(account, [backup.id, ...evictedIds], now).catch((error: unknown) =>
      warn(`Could not remove orphaned chunks under ${account.path}`, error),
    );
  }
}

export async function readBackup(account: DocumentReference, id: string): Promise<RecordSet> {
  const backup = await getBackupReference(account, id).get();
  if (!backup.exists) throw createFunctionError('backupNotFound', `No backup has backupId "${id}"`);

  const schemaVersion = Number(backup.get('schemaVersion'));
  if (schemaVersion > SCHEMA_VERSION) {
    throw createFunctionError(
      'newerSchemaVersion',
      `Backup "${id}" has schemaVersion ${schemaVersion}; the maximum is ${SCHEMA_VERSION}`,
    );
  }
  const payload = await readChunks(backup.ref);
  try {
    return decodePayload(payload);
  } catch (error) {
    warn(`Could not decode ${backup.ref.path}`, error);
    throw createFunctionError('backupUnreadable', `The payload of backup "${id}" is invalid`);
  }
}

export async function backUpAccount(account: DocumentReference, now: number): Promise<string> {
  const { records, revision } = await readAccountState(account);
  // A backup that is published during or after the deletion of its account would be left behind.
  async function requireAccount(transaction: Transaction): Promise<void> {
    if ((await readRevision(transaction, account)) === 0 && revision > 0)
      throw createFunctionError('sessionExpired', `${account.path} was deleted during the backup`);
  }
  return writeBackup(account, { records, kind: 'manual', now, extendTransaction: requireAccount });
}
