import { randomUUID } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { computeRestoreChanges } from '../../src/domain/backup/restore';
import type { RestoreRequest } from '../../src/domain/backup/schemas';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
  type SyncedRecord,
} from '../../src/domain/records/collections';
import { getBackupReference, readBackup, writeBackup } from './backups';
import { readAccountState, readRevision } from './records';

// A request holds 10 MiB in production and 4 MiB on the emulator, and is larger than its JSON.
const MAX_BATCH_BYTES = 2_000_000;
// Changed index entries count towards that limit too, and outweigh a small record.
const MAX_BATCH_LENGTH = 1_000;
const MAX_ATTEMPT_COUNT = 3;

type Batch = { name: CollectionName; record: SyncedRecord }[];

class RevisionConflictError extends HttpsError {
  constructor(expected: number, actual: number) {
    super('aborted', `The account's revision is ${actual}; expected ${expected}`);
  }
}

function splitIntoBatches(changes: RecordSet): Batch[] {
  const batches: Batch[] = [];
  let batch: Batch = [];
  let batchBytes = 0;
  for (const name of COLLECTION_NAMES) {
    for (const record of changes[name]) {
      const recordBytes = Buffer.byteLength(JSON.stringify(record));
      if (batchBytes + recordBytes > MAX_BATCH_BYTES || batch.length === MAX_BATCH_LENGTH) {
        batches.push(batch);
        batch = [];
        batchBytes = 0;
      }
      batch.push({ name, record });
      batchBytes += recordBytes;
    }
  }
  if (batch.length > 0) batches.push(batch);
  return batches;
}

/** Writes `batch` as `revision`, provided that the account is at the revision before it. */
async function writeBatch(
  transaction: Transaction,
  account: DocumentReference,
  batch: Batch,
  revision: number,
  writerId: string,
): Promise<void> {
  const currentRevision = await readRevision(transaction, account);
  if (currentRevision !== revision - 1) {
    throw new RevisionConflictError(revision - 1, currentRevision);
  }
  for (const { name, record } of batch) {
    transaction.set(account.collection(name).doc(record.id), { ...record, revision });
  }
  transaction.set(account, { revision, lastCommits: { [writerId]: revision } }, { merge: true });
}

/**
 * A pre-restore backup holds its `requestId` and the `lastRevision` that the request wrote. It is
 * reused only if no device has pushed since: what a device pushed would otherwise be in no backup.
 */
async function findReusableBackupId(
  account: DocumentReference,
  requestId: string,
  revision: number,
): Promise<string | undefined> {
  const { docs } = await account.collection('backups').where('requestId', '==', requestId).get();
  return docs.find((backup) => backup.get('lastRevision') === revision)?.id;
}

async function attemptRestore(
  account: DocumentReference,
  { backupId, requestId }: RestoreRequest,
  now: number,
): Promise<void> {
  // Read in every attempt: the deletion of the account is a conflict too, and removes the backup.
  const backupRecords = await readBackup(account, backupId);
  const state = await readAccountState(account);
  const batches = splitIntoBatches(computeRestoreChanges(backupRecords, state.records, now));
  let { revision } = state;
  // Not `requestId`: a retry under it would hide a rollback of the earlier attempt from the devices.
  const writerId = randomUUID();

  let preRestoreId = await findReusableBackupId(account, requestId, revision);
  if (preRestoreId === undefined) {
    const firstBatch = batches.shift() ?? [];
    revision++;
    preRestoreId = await writeBackup(account, {
      records: state.records,
      kind: 'pre_restore',
      now,
      protectedId: backupId,
      extraFields: { requestId, lastRevision: revision },
      extendTransaction: (transaction) =>
        writeBatch(transaction, account, firstBatch, revision, writerId),
    });
  }

  const preRestoreBackup = getBackupReference(account, preRestoreId);
  for (const batch of batches) {
    revision++;
    await account.firestore.runTransaction(async (transaction) => {
      await writeBatch(transaction, account, batch, revision, writerId);
      transaction.update(preRestoreBackup, { lastRevision: revision });
    });
  }
}

/** Makes the account's records equal to the backup's. It starts over if a device pushes meanwhile. */
export async function restoreAccount(
  account: DocumentReference,
  request: RestoreRequest,
  getNow: () => number,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      await attemptRestore(account, request, getNow());
      return;
    } catch (error) {
      if (!(error instanceof RevisionConflictError) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
