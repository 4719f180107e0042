import { SCHEMA_VERSION } from '../domain/records/base';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type SyncedRecord,
} from '../domain/records/collections';
import {
  getDocumentPath,
  indexByPath,
  INITIAL_SYNC_CURSOR,
  type SkippedDocument,
  type SyncCursor,
} from '../domain/syncCursor';
import type { ChangePage, RecordWrite, RemoteDocument } from '../services/remoteDatabase';
import { REQUEST_TIMEOUT_MS, sendRequest, TRANSFER_TIMEOUT_MS } from './requests';
import { yieldPeriodically, type SyncContext } from './syncContext';

export const PULL_PAGE_SIZE = 500;
/** Each store update is rendered and stored in one task, so a page is applied in parts. */
const RECORDS_PER_UPDATE = 100;

/** Rejects if the login has been disabled or deleted, which its ID token outlives by an hour. */
export function verifyLogin({ services, signal }: SyncContext): Promise<void> {
  return sendRequest(services.auth.refreshToken, REQUEST_TIMEOUT_MS, signal);
}

function parseDocument(
  { id, fields }: RemoteDocument,
  collectionName: CollectionName,
  ownerId: string,
): SyncedRecord | SkippedDocument['reason'] {
  if (Number(fields.schemaVersion) > SCHEMA_VERSION) return 'newerSchema';
  const record = RECORD_SCHEMAS[collectionName].safeParse(fields).data;
  return record?.id === id && record.ownerId === ownerId ? record : 'invalid';
}

/** Goes back far enough to fetch the documents that another app version skipped. */
function getStartRevision(cursor: SyncCursor, appVersion: string): number {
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

/** Applies every commit after the cursor, then advances the cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { ownerId, replica, services, signal } = context;
  const revision = await sendRequest(
    () => services.remoteDatabase.getRevision(ownerId),
    REQUEST_TIMEOUT_MS,
    signal,
  );

  if (revision < replica.getCursor().lastPulledRevision) {
    await verifyLogin(context);
    // The account still exists, so the server has lost commits that this device can supply.
    replica.markAllPending();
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
    lastPulledRevision: revision,
    lastPulledAt: services.getNow(),
    skippedDocuments: [...skippedByPath.values()],
  });
}
