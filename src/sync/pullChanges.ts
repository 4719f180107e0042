import {
  COLLECTION_NAMES,
  type CollectionName,
  type SyncedRecord,
} from '../domain/records/collections';
import { parseRecord } from '../domain/records/migrations';
import {
  getDocumentPath,
  indexByPath,
  type SkippedDocument,
  type SyncCursor,
} from '../domain/syncCursor';
import type { AccountHead, ChangePage, RemoteDocument } from '../services/remoteDatabase';
import { REQUEST_TIMEOUT_MS, sendRequest, TRANSFER_TIMEOUT_MS } from './requests';
import { hasLostCommits, resetAfterRollback } from './rollback';
import { yieldPeriodically, type PulledWrite, type SyncContext } from './syncContext';

export const PULL_PAGE_SIZE = 500;
/** Each store update is rendered and stored in one task, so a page is applied in parts. */
const RECORDS_PER_UPDATE = 100;

interface PullState {
  skippedByPath: Map<string, SkippedDocument>;
  /**
   * Documents that the device has from commits after its cursor, and that this pull has not met yet.
   * An interrupted sync leaves such, and so does a commit during a pull. Only a rollback removes them
   * from the server's changes.
   */
  expectedPaths: Set<string>;
}

export class DeletionPendingError extends Error {
  constructor() {
    super('The account document has isDeleting set');
  }
}

function parseDocument(
  { id, fields }: RemoteDocument,
  collectionName: CollectionName,
  ownerId: string,
): SyncedRecord | SkippedDocument['reason'] {
  const result = parseRecord(collectionName, fields);
  if ('reason' in result) return result.reason;
  return result.record.id === id && result.record.ownerId === ownerId ? result.record : 'invalid';
}

/** Goes back far enough to fetch the documents that another app version skipped. */
function getStartRevision(cursor: SyncCursor, appVersion: string): number {
  if (cursor.needsFullPull) return 0;
  return cursor.skippedDocuments
    .filter((skipped) => skipped.appVersion !== appVersion)
    .reduce((start, { revision }) => Math.min(start, revision - 1), cursor.lastPulledRevision);
}

/** Applies the readable documents, and enters the others in `skippedByPath`. */
async function applyDocuments(
  context: SyncContext,
  collectionName: CollectionName,
  documents: readonly RemoteDocument[],
  { skippedByPath, expectedPaths }: PullState,
): Promise<void> {
  const { appVersion } = context.services;
  const writes: PulledWrite[] = [];
  for (const [index, remoteDocument] of documents.entries()) {
    await yieldPeriodically(context, index);
    const { id, revision } = remoteDocument;
    const path = getDocumentPath(collectionName, id);
    expectedPaths.delete(path);
    const result = parseDocument(remoteDocument, collectionName, context.ownerId);
    if (typeof result === 'string') {
      skippedByPath.set(path, { collectionName, id, revision, reason: result, appVersion });
    } else {
      skippedByPath.delete(path);
      writes.push({ collectionName, record: result, revision });
    }
  }
  context.replica.applyPulled(writes);
}

async function pullCollection(
  context: SyncContext,
  collectionName: CollectionName,
  afterRevision: number,
  pull: PullState,
): Promise<void> {
  const { ownerId, replica, services, signal } = context;
  const { remoteDatabase } = services;
  const reportsProgress = collectionName === 'matches' && replica.getCursor().lastPulledAt === null;
  const countDocuments = (): Promise<number> =>
    remoteDatabase.countDocuments(ownerId, collectionName);
  const totalCount = reportsProgress
    ? await sendRequest(countDocuments, REQUEST_TIMEOUT_MS, signal)
    : 0;

  let pulledCount = 0;
  let getPage: ChangePage['getNextPage'] = () =>
    remoteDatabase.listChanges(ownerId, {
      collectionName,
      afterRevision,
      pageSize: PULL_PAGE_SIZE,
    });
  while (getPage) {
    const page: ChangePage = await sendRequest(getPage, TRANSFER_TIMEOUT_MS, signal);
    for (let startIndex = 0; startIndex < page.documents.length; startIndex += RECORDS_PER_UPDATE) {
      const documents = page.documents.slice(startIndex, startIndex + RECORDS_PER_UPDATE);
      await applyDocuments(context, collectionName, documents, pull);
      pulledCount += documents.length;
      if (totalCount > 0) replica.reportFirstPullProgress(Math.min(1, pulledCount / totalCount));
    }
    getPage = page.getNextPage;
  }
}

async function fetchHead({ ownerId, services, signal }: SyncContext): Promise<AccountHead> {
  const getHead = (): Promise<AccountHead> => services.remoteDatabase.getHead(ownerId);
  const head = await sendRequest(getHead, REQUEST_TIMEOUT_MS, signal);
  if (head.isDeleting) throw new DeletionPendingError();
  return head;
}

/**
 * A document above `pulledRevision` stems from a commit during the pull, or from before a rollback
 * that deleted no documents. The latter are also above the current revision, and must be committed
 * again: no cursor would cover them.
 */
async function requeueOrphanedRecords(context: SyncContext, pulledRevision: number): Promise<void> {
  const { replica } = context;
  if (replica.listSyncedAfter(pulledRevision).length === 0) return;
  const { revision } = await fetchHead(context);
  const orphanedWrites = replica.listSyncedAfter(revision);
  if (orphanedWrites.length > 0) replica.markPending(orphanedWrites);
}

/** Applies every commit after the cursor, then advances the cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { replica, services } = context;
  const head = await fetchHead(context);
  if (hasLostCommits(replica.getCursor(), head)) await resetAfterRollback(context);

  const cursor = replica.getCursor();
  const startRevision = getStartRevision(cursor, services.appVersion);
  const pull: PullState = {
    // Documents after `startRevision` are parsed again below.
    skippedByPath: indexByPath(
      cursor.skippedDocuments.filter((skipped) => skipped.revision <= startRevision),
    ),
    expectedPaths: new Set(
      replica
        .listSyncedAfter(cursor.lastPulledRevision)
        .map(({ collectionName, record }) => getDocumentPath(collectionName, record.id)),
    ),
  };
  if (head.revision > startRevision) {
    for (const collectionName of COLLECTION_NAMES)
      await pullCollection(context, collectionName, startRevision, pull);
  }
  if (pull.expectedPaths.size > 0) {
    await resetAfterRollback(context);
    return pullChanges(context);
  }
  await requeueOrphanedRecords(context, head.revision);

  replica.setCursor({
    ...cursor,
    lastPulledRevision: head.revision,
    lastCommits: head.lastCommits,
    needsFullPull: false,
    lastPulledAt: services.getNow(),
    skippedDocuments: [...pull.skippedByPath.values()],
  });
}
