import { RECORD_SCHEMAS } from '../domain/records/collections';
import { getDocumentPath, indexByPath } from '../domain/syncCursor';
import type { RecordWrite } from '../services/remoteDatabase';
import { verifyLogin } from './pullChanges';
import { sendRequest, TRANSFER_TIMEOUT_MS } from './requests';
import { yieldPeriodically, type SyncContext } from './syncContext';

const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_BYTES = 2_000_000;

const textEncoder = new TextEncoder();

export class InvalidRecordError extends Error {
  constructor(paths: readonly string[]) {
    super(`Pending records do not match their schemas: ${paths.join(', ')}`);
  }
}

interface Batch {
  /** The replica's own objects, which `markPushed` compares by identity. */
  pendingWrites: RecordWrite[];
  /** The same records with only the fields that their schemas, and so the rules, allow. */
  validatedWrites: RecordWrite[];
  invalidPaths: string[];
}

async function createBatch(context: SyncContext): Promise<Batch> {
  const { replica } = context;
  const skippedByPath = indexByPath(replica.getCursor().skippedDocuments);
  const batch: Batch = { pendingWrites: [], validatedWrites: [], invalidPaths: [] };
  let batchBytes = 0;

  for (const [index, write] of replica.listPending().entries()) {
    await yieldPeriodically(context, index);
    const { collectionName } = write;
    const path = getDocumentPath(collectionName, write.record.id);
    if (skippedByPath.get(path)?.reason === 'newerSchema') continue;

    // The rules would refuse the whole batch, and a refusal ends the login.
    const record = RECORD_SCHEMAS[collectionName].safeParse(write.record).data;
    if (!record) {
      batch.invalidPaths.push(path);
      continue;
    }

    batchBytes += textEncoder.encode(JSON.stringify(record)).length;
    if (batchBytes > MAX_BATCH_BYTES && batch.pendingWrites.length > 0) break;
    batch.pendingWrites.push(write);
    batch.validatedWrites.push({ collectionName, record });
    if (batch.pendingWrites.length === MAX_BATCH_RECORD_COUNT) break;
  }
  return batch;
}

/**
 * Commits pending records in batches. `conflict` means that another commit came first, and must be
 * pulled. Rejects with an `InvalidRecordError` if only invalid records are left.
 */
export async function pushChanges(context: SyncContext): Promise<'complete' | 'conflict'> {
  const { ownerId, replica, services, signal } = context;
  let batch = await createBatch(context);
  while (batch.pendingWrites.length > 0) {
    const { pendingWrites, validatedWrites } = batch;
    const cursor = replica.getCursor();
    // A deleted account also has revision 0.
    if (cursor.lastPulledRevision === 0) await verifyLogin(context);

    const result = await sendRequest(
      () =>
        services.remoteDatabase.commitRecords(ownerId, cursor.lastPulledRevision, validatedWrites),
      TRANSFER_TIMEOUT_MS,
      signal,
    );
    if (result === 'conflict') return 'conflict';

    const skippedByPath = indexByPath(cursor.skippedDocuments);
    for (const { collectionName, record } of pendingWrites)
      skippedByPath.delete(getDocumentPath(collectionName, record.id));
    replica.markPushed(pendingWrites);
    replica.setCursor({
      ...cursor,
      lastPulledRevision: cursor.lastPulledRevision + 1,
      skippedDocuments: [...skippedByPath.values()],
    });
    batch = await createBatch(context);
  }

  if (batch.invalidPaths.length > 0) throw new InvalidRecordError(batch.invalidPaths);
  return 'complete';
}
