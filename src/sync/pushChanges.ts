import { getJsonBytes } from '../domain/jsonBytes';
import { addLastCommit } from '../domain/lastCommits';
import { RECORD_SCHEMAS, type SyncedRecord } from '../domain/records/collections';
import { getDocumentPath, indexByPath } from '../domain/syncCursor';
import type { CommitResult, RecordWrite } from '../services/remoteDatabase';
import { verifyAuthUser } from './accountCheck';
import { sendRequest, TRANSFER_TIMEOUT_MS } from './requests';
import { yieldPeriodically, type SyncContext } from './syncContext';

const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_BYTES = 2_000_000;
/** Bounds the requests of one sync while the server rejects everything. */
const MAX_REJECTION_COUNT = 10;
const REJECTION_RETRY_DELAY_MS = 5 * 60_000;
const WRITER_ID_LENGTH = 13;

/** These records are sent last, so that they never use up `MAX_REJECTION_COUNT` before the others. */
const rejectionTimes = new WeakMap<SyncedRecord, number>();

export class RejectedRecordsError extends Error {
  readonly writes: readonly RecordWrite[];
  /** False if the push stopped at `MAX_REJECTION_COUNT`. */
  readonly areOthersPushed: boolean;

  constructor(writes: readonly RecordWrite[], areOthersPushed: boolean) {
    const paths = writes.map(({ collectionName, record }) =>
      getDocumentPath(collectionName, record.id),
    );
    super(`Pending records failed validation or were rejected: ${paths.join(', ')}`);
    this.writes = writes;
    this.areOthersPushed = areOthersPushed;
  }
}

interface Batch {
  /** The replica's own objects, which `markPushed` compares by identity. */
  pendingWrites: RecordWrite[];
  /** The same records with only the fields that their schemas, and so the rules, allow. */
  validatedWrites: RecordWrite[];
}

/** The records that this sync does not send again. */
type RejectedWrites = Map<SyncedRecord, RecordWrite>;

function listUploads({ replica }: SyncContext, rejectedWrites: RejectedWrites): RecordWrite[] {
  const skippedByPath = indexByPath(replica.getCursor().skippedDocuments);
  const writes = replica.listPending().filter(({ collectionName, record }) => {
    const skipped = skippedByPath.get(getDocumentPath(collectionName, record.id));
    return skipped?.reason !== 'newerSchema' && !rejectedWrites.has(record);
  });
  const wasRejected = ({ record }: RecordWrite): boolean => rejectionTimes.has(record);
  return [...writes.filter((write) => !wasRejected(write)), ...writes.filter(wasRejected)];
}

// Polling would otherwise upload a rejected record every few seconds.
function isAwaitingRetry({ services, isFullCheck }: SyncContext, record: SyncedRecord): boolean {
  const rejectionTime = rejectionTimes.get(record);
  if (isFullCheck || rejectionTime === undefined) return false;
  // The clock may have been set back since.
  return Math.abs(services.getNow() - rejectionTime) < REJECTION_RETRY_DELAY_MS;
}

/** Enters the records that fail their schema or await a retry in `rejectedWrites`. */
async function createBatch(
  context: SyncContext,
  maxRecordCount: number,
  rejectedWrites: RejectedWrites,
): Promise<Batch> {
  const batch: Batch = { pendingWrites: [], validatedWrites: [] };
  let batchBytes = 0;
  for (const [index, write] of listUploads(context, rejectedWrites).entries()) {
    await yieldPeriodically(context, index);
    const { collectionName } = write;
    const record = RECORD_SCHEMAS[collectionName].safeParse(write.record).data;
    if (!record || isAwaitingRetry(context, write.record)) {
      rejectedWrites.set(write.record, write);
      continue;
    }

    batchBytes += getJsonBytes(record);
    if (batchBytes > MAX_BATCH_BYTES && batch.pendingWrites.length > 0) break;
    batch.pendingWrites.push(write);
    batch.validatedWrites.push({ collectionName, record });
    if (batch.pendingWrites.length === maxRecordCount) break;
  }
  return batch;
}

async function commitBatch(
  context: SyncContext,
  { pendingWrites, validatedWrites: writes }: Batch,
): Promise<CommitResult> {
  const { ownerId, replica, services, signal } = context;
  const cursor = replica.getCursor();
  const { lastPulledRevision: baseRevision, lastCommits: baseCommits } = cursor;
  // The pull has met a commit after `baseRevision`.
  if (replica.listSyncedAfter(baseRevision).length > 0) return 'conflict';
  // A deleted account also has revision 0.
  if (baseRevision === 0) await verifyAuthUser(context);

  const writerId = cursor.writerId ?? services.createId().slice(0, WRITER_ID_LENGTH);
  const commit = { baseRevision, baseCommits, writerId, writes };
  // Without a response, this device cannot notice a rollback of the commit. Its next commit under the
  // same `writerId` would then hide the rollback from the devices that pulled this one.
  replica.setCursor({ ...cursor, writerId: null });
  const result = await sendRequest(
    () => services.remoteDatabase.commitRecords(ownerId, commit),
    TRANSFER_TIMEOUT_MS,
    signal,
  );
  if (result !== 'committed') {
    replica.setCursor(cursor);
    return result;
  }

  const revision = baseRevision + 1;
  const skippedByPath = indexByPath(cursor.skippedDocuments);
  for (const { collectionName, record } of pendingWrites)
    skippedByPath.delete(getDocumentPath(collectionName, record.id));
  replica.markPushed(pendingWrites, revision);
  replica.setCursor({
    ...cursor,
    writerId,
    lastPulledRevision: revision,
    lastCommits: addLastCommit(baseCommits, writerId, revision),
    skippedDocuments: [...skippedByPath.values()],
  });
  return result;
}

/**
 * Commits pending records in batches. `conflict` means that another commit came first, and must be
 * pulled. Rejects with a `RejectedRecordsError` if only records that cannot be stored are left.
 */
export async function pushChanges(context: SyncContext): Promise<'complete' | 'conflict'> {
  const rejectedWrites: RejectedWrites = new Map();
  let maxRecordCount = MAX_BATCH_RECORD_COUNT;
  let rejectionCount = 0;
  while (rejectionCount < MAX_REJECTION_COUNT) {
    const batch = await createBatch(context, maxRecordCount, rejectedWrites);
    const [firstWrite, secondWrite] = batch.pendingWrites;
    if (!firstWrite) break;

    const result = await commitBatch(context, batch);
    if (result === 'conflict') return 'conflict';
    if (result === 'committed') {
      maxRecordCount = Math.min(MAX_BATCH_RECORD_COUNT, 2 * maxRecordCount);
    } else if (secondWrite) {
      // The server does not say which record it rejects, so the batch is halved until one is left.
      maxRecordCount = Math.floor(batch.pendingWrites.length / 2);
    } else {
      rejectedWrites.set(firstWrite.record, firstWrite);
      rejectionTimes.set(firstWrite.record, context.services.getNow());
      rejectionCount++;
    }
  }

  if (rejectedWrites.size > 0)
    throw new RejectedRecordsError(
      [...rejectedWrites.values()],
      rejectionCount < MAX_REJECTION_COUNT,
    );
  return 'complete';
}
