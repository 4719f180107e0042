import type { CollectionName, SyncedRecord } from '../domain/records/collections';

export type RemoteErrorCode = 'unauthorized' | 'unreachable' | 'timeout' | 'server';

export class RemoteError extends Error {
  readonly code: RemoteErrorCode;

  constructor(code: RemoteErrorCode, options?: ErrorOptions) {
    super(`Remote database request failed with code "${code}"`, options);
    this.code = code;
  }
}

/** A stored document. Its `fields` have not been validated. */
export interface RemoteDocument {
  id: string;
  revision: number;
  fields: Readonly<Record<string, unknown>>;
}

export interface ChangeQuery {
  collectionName: CollectionName;
  afterRevision: number;
  pageSize: number;
}

export interface ChangePage {
  /** Ordered by `revision`, then `id`. */
  documents: RemoteDocument[];
  /** `null` if this page has fewer than `pageSize` documents. */
  getNextPage: (() => Promise<ChangePage>) | null;
}

export interface RecordWrite {
  collectionName: CollectionName;
  record: SyncedRecord;
}

/** An account's records on the server. Requests reject with a `RemoteError` and have no timeout. */
export interface RemoteDatabase {
  /** The account's commit counter, which is 0 before its first commit and after its deletion. */
  getRevision: (ownerId: string) => Promise<number>;
  countDocuments: (ownerId: string, collectionName: CollectionName) => Promise<number>;
  listChanges: (ownerId: string, query: ChangeQuery) => Promise<ChangePage>;
  /** Stores all `writes` as revision `baseRevision + 1`, or none if the revision has moved. */
  commitRecords: (
    ownerId: string,
    baseRevision: number,
    writes: readonly RecordWrite[],
  ) => Promise<'committed' | 'conflict'>;
}
