import * as z from 'zod';
import { COLLECTION_NAMES, type CollectionName } from './records/collections';

const skippedDocumentSchema = z.object({
  collectionName: z.enum(COLLECTION_NAMES),
  id: z.string(),
  revision: z.number(),
  reason: z.enum(['invalid', 'newerSchema']),
  /** The app version that could not read the document. Any other version fetches it again. */
  appVersion: z.string(),
});

export const syncCursorSchema = z.object({
  lastPulledRevision: z.int(),
  /** For display only. `null` until the first sync on this device. */
  lastPulledAt: z.number().nullable(),
  skippedDocuments: z.array(skippedDocumentSchema),
});

export type SkippedDocument = z.infer<typeof skippedDocumentSchema>;
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const INITIAL_SYNC_CURSOR: SyncCursor = {
  lastPulledRevision: 0,
  lastPulledAt: null,
  skippedDocuments: [],
};

/** Identifies a document within one account. */
export function getDocumentPath(collectionName: CollectionName, id: string): string {
  return `${collectionName}/${id}`;
}

export function indexByPath(documents: readonly SkippedDocument[]): Map<string, SkippedDocument> {
  return new Map(
    documents.map((skipped) => [getDocumentPath(skipped.collectionName, skipped.id), skipped]),
  );
}
