import { getJsonBytes } from '../../src/domain/jsonBytes';
import { addLastCommit } from '../../src/domain/lastCommits';
import { COLLECTION_NAMES, type CollectionName } from '../../src/domain/records/collections';
import {
  isCommitBase,
  RemoteError,
  type ChangePage,
  type ChangeQuery,
  type RecordWrite,
  type RemoteDatabase,
  type RemoteDocument,
  type AccountHead,
} from '../../src/services/remoteDatabase';

const MAX_DOCUMENT_BYTES = 1_048_576;

interface StoredAccount extends AccountHead {
  collections: Partial<Record<CollectionName, Map<string, RemoteDocument>>>;
}

function compareDocuments(first: RemoteDocument, second: RemoteDocument): number {
  if (first.revision !== second.revision) return first.revision - second.revision;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** The server of several simulated devices. A contract test holds it to Firestore's behaviour. */
export class MemoryDatabase {
  private readonly accounts = new Map<string, StoredAccount>();

  /** The service of a client that is signed in as `signedInId`. */
  connect(signedInId: string): RemoteDatabase {
    const handleRequest = <Response>(
      ownerId: string,
      createResponse: () => Response,
    ): Promise<Response> =>
      ownerId === signedInId
        ? Promise.resolve().then(createResponse)
        : Promise.reject(new RemoteError('unauthorized'));

    return {
      getHead: (ownerId) =>
        handleRequest(ownerId, () => {
          const { collections, ...head } = this.getAccount(ownerId);
          return head;
        }),
      countDocuments: (ownerId, collectionName) =>
        handleRequest(ownerId, () => this.listDocuments(ownerId, collectionName).length),
      listChanges: (ownerId, query) => handleRequest(ownerId, () => this.getPage(ownerId, query)),
      commitRecords: (ownerId, commit) =>
        handleRequest(ownerId, () => {
          const { writerId, writes } = commit;
          if (!isCommitBase(this.getAccount(ownerId), commit)) return 'conflict';
          if (writes.some(({ record }) => getJsonBytes(record) > MAX_DOCUMENT_BYTES))
            return 'rejected';
          this.writeRecords(ownerId, writes, writerId);
          return 'committed';
        }),
    };
  }

  /** Commits `writes` without any check, as a server-side script could. */
  writeRecords(ownerId: string, writes: readonly RecordWrite[], writerId = 'script'): void {
    const account = this.getAccount(ownerId);
    account.revision++;
    account.lastCommits = addLastCommit(account.lastCommits, writerId, account.revision);
    for (const { collectionName, record } of writes) {
      const fields = JSON.parse(JSON.stringify(record)) as RemoteDocument['fields'];
      account.collections[collectionName] ??= new Map();
      account.collections[collectionName].set(record.id, {
        id: record.id,
        revision: account.revision,
        fields,
      });
    }
  }

  listDocuments(ownerId: string, collectionName: CollectionName): RemoteDocument[] {
    const documents = this.getAccount(ownerId).collections[collectionName]?.values() ?? [];
    return [...documents].sort(compareDocuments);
  }

  /** Returns a function that rolls the account back to its present state. */
  createRollback(ownerId: string): () => void {
    const account = structuredClone(this.getAccount(ownerId));
    return () => void this.accounts.set(ownerId, structuredClone(account));
  }

  /** As `createRollback`, but the documents that were created since stay, as in a Firestore import. */
  createPartialRollback(ownerId: string): () => void {
    const snapshot = structuredClone(this.getAccount(ownerId));
    return () => {
      const { collections } = this.getAccount(ownerId);
      const account = structuredClone(snapshot);
      for (const name of COLLECTION_NAMES) {
        account.collections[name] = new Map([
          ...(collections[name] ?? []),
          ...(account.collections[name] ?? []),
        ]);
      }
      this.accounts.set(ownerId, account);
    };
  }

  deleteAccount(ownerId: string): void {
    this.accounts.delete(ownerId);
  }

  private getAccount(ownerId: string): StoredAccount {
    const account = this.accounts.get(ownerId) ?? {
      revision: 0,
      lastCommits: {},
      isDeleting: false,
      collections: {},
    };
    this.accounts.set(ownerId, account);
    return account;
  }

  private getPage(ownerId: string, query: ChangeQuery, previous?: RemoteDocument): ChangePage {
    const documents = this.listDocuments(ownerId, query.collectionName)
      .filter(({ revision }) => revision > query.afterRevision)
      .filter((candidate) => !previous || compareDocuments(candidate, previous) > 0)
      .slice(0, query.pageSize);
    const getNextPage = (): Promise<ChangePage> =>
      Promise.resolve(this.getPage(ownerId, query, documents.at(-1)));
    return { documents, getNextPage: documents.length < query.pageSize ? null : getNextPage };
  }
}
