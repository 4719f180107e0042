import {
  COLLECTION_NAMES,
  type CollectionName,
  type SyncedRecord,
} from '../domain/records/collections';
import { parseRecord } from '../domain/records/migrations';
import {
  getDocumentPath,
  indexByPath,
  INITIAL_SYNC_CURSOR,
  type SkippedDocument,
  type SyncCursor,
} from '../domain/syncCursor';
import {
  type ChangePage,
  type RecordWrite,
  type RemoteDocument,
  type AccountHead,
} from '../services/remoteDatabase';
import { REQUEST_TIMEOUT_MS, sendRequest, TRANSFER_TIMEOUT_MS } from './requests';
import { yieldPeriodically, type SyncContext } from './syncContext';

export const PULL_PAGE_SIZE = 500;
/** Each store update is rendered and stored in one task, so a page is applied in parts. */
const RECORDS_PER_UPDATE = 100;

export class DeletionPendingError extends Error {
  constructor() {
    super('The account document has isDeleting set');
  }
}

/** Rejects if the Auth user has been disabled or deleted, which its ID token outlives by an hour. */
export function verifyAuthUser({ services, signal }: SyncContext): Promise<void> {
  return sendRequest(services.auth.refreshToken, REQUEST_TIMEOUT_MS, signal);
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
  skippedByPath: Map<string, SkippedDocument>,
): Promise<void> {
  const { appVersion } = context.services;
  const writes: RecordWrite[] = [];
  for (const [index, remoteDocument] of documents.entries()) {
    await yieldPeriodically(context, index);
    const { id, revision } = remoteDocument;
    const path = getDocumentPath(collectionName, id);
    const result = parseDocument(remoteDocument, collectionName, context.ownerId);
    if (typeof result === 'string') {
      skippedByPath.set(path, { collectionName, id, revision, reason: result, appVersion });
    } else {
      skippedByPath.delete(path);
      writes.push({ collectionName, record: result });
    }
  }
  context.replica.applyPulled(writes);
}

async function pullCollection(
  context: SyncContext,
  collectionName: CollectionName,
  afterRevision: number,
  skippedByPath: Map<string, SkippedDocument>,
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
      await applyDocuments(context, collectionName, documents, skippedByPath);
      pulledCount += documents.length;
      if (totalCount > 0) replica.reportFirstPullProgress(Math.min(1, pulledCount / totalCount));
    }
    getPage = page.getNextPage;
  }
}

/** True if the server no longer has a commit that `cursor` has seen, even under a later revision. */
function hasLostCommits(cursor: SyncCursor, head: AccountHead): boolean {
  const { lastPulledRevision, lastCommits } = cursor;
  // Each writer's last commit is the one that the cursor has seen, or one made after the cursor.
  const isConsistent = (writerId: string): boolean => {
    const revision = head.lastCommits[writerId] ?? 0;
    return revision === lastCommits[writerId] || revision > lastPulledRevision;
  };
  return (
    head.revision < lastPulledRevision ||
    !Object.keys({ ...lastCommits, ...head.lastCommits }).every(isConsistent)
  );
}

/** Applies every commit after the cursor, then advances the cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { ownerId, replica, services, signal } = context;
  const head = await sendRequest(
    () => services.remoteDatabase.getHead(ownerId),
    REQUEST_TIMEOUT_MS,
    signal,
  );
  const { revision, lastCommits } = head;
  if (head.isDeleting) throw new DeletionPendingError();

  if (hasLostCommits(replica.getCursor(), head)) {
    await verifyAuthUser(context);
    // The account still exists, so the server has lost commits that this device can supply.
    replica.markAllPending();
    // This also drops `writerId`, whose stale entry lets the other devices notice the loss too.
    replica.setCursor({ ...INITIAL_SYNC_CURSOR, lastPulledAt: replica.getCursor().lastPulledAt });
  }

  const cursor = replica.getCursor();
  const startRevision = getStartRevision(cursor, services.appVersion);
  // Documents after `startRevision` are judged again below.
  const skippedByPath = indexByPath(
    cursor.skippedDocuments.filter((skipped) => skipped.revision <= startRevision),
  );
  if (revision > startRevision) {
    for (const collectionName of COLLECTION_NAMES)
      await pullCollection(context, collectionName, startRevision, skippedByPath);
  }
  replica.setCursor({
    ...cursor,
    lastPulledRevision: revision,
    lastCommits,
    needsFullPull: false,
    lastPulledAt: services.getNow(),
    skippedDocuments: [...skippedByPath.values()],
  });
}
