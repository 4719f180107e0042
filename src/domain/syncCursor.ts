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
  /** The account's `lastCommits` at that revision, to notice a rollback of the server. */
  lastCommits: z.record(z.string(), z.int()).default({}),
  /** This device's key in `lastCommits`. `null` until its first commit. */
  writerId: z.string().nullable().default(null),
  /** Set when stored records may be missing. A cursor of format 1 cannot rule that out. */
  needsFullPull: z.boolean().default(true),
  /** For display only. `null` until the first sync on this device. */
  lastPulledAt: z.number().nullable(),
  skippedDocuments: z.array(skippedDocumentSchema),
});

export type SkippedDocument = z.infer<typeof skippedDocumentSchema>;
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const INITIAL_SYNC_CURSOR: SyncCursor = {
  lastPulledRevision: 0,
  lastCommits: {},
  writerId: null,
  needsFullPull: false,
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
