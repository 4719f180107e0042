import isEqual from 'fast-deep-equal';
import type { LastCommits } from '../domain/lastCommits';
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

/** The account document. Its `revision` is 0 before the first commit and after the deletion. */
export interface AccountHead {
  revision: number;
  lastCommits: LastCommits;
  /** A deletion of the account has begun, and the server accepts no commit. */
  isDeleting: boolean;
}

export interface Commit {
  baseRevision: number;
  /** The expected `lastCommits`: after a rollback, other commits can reach `baseRevision` again. */
  baseCommits?: LastCommits;
  writerId: string;
  writes: readonly RecordWrite[];
}

export type CommitResult = 'committed' | 'conflict' | 'rejected';

export function isCommitBase(head: AccountHead, { baseRevision, baseCommits }: Commit): boolean {
  return head.revision === baseRevision && (!baseCommits || isEqual(head.lastCommits, baseCommits));
}

/** An account's records on the server. Requests reject with a `RemoteError` and have no timeout. */
export interface RemoteDatabase {
  getHead: (ownerId: string) => Promise<AccountHead>;
  countDocuments: (ownerId: string, collectionName: CollectionName) => Promise<number>;
  listChanges: (ownerId: string, query: ChangeQuery) => Promise<ChangePage>;
  /**
   * Stores all `writes` as revision `baseRevision + 1`, or none: `conflict` if the account is not
   * at the commit's base, and `rejected` if the server rejects one of the records.
   */
  commitRecords: (ownerId: string, commit: Commit) => Promise<CommitResult>;
}
