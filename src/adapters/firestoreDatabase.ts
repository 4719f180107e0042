import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { addLastCommit } from '../domain/lastCommits';
import {
  isCommitBase,
  RemoteError,
  type ChangePage,
  type RemoteDatabase,
  type RemoteDocument,
  type RemoteErrorCode,
  type AccountHead,
} from '../services/remoteDatabase';

// A request first renews an expired ID token, so it can also fail with an `auth/` code.
const ERROR_CODES: Partial<Record<string, RemoteErrorCode>> = {
  'permission-denied': 'unauthorized',
  unauthenticated: 'unauthorized',
  'auth/user-disabled': 'unauthorized',
  'auth/user-token-expired': 'unauthorized',
  'auth/invalid-user-token': 'unauthorized',
  'auth/invalid-refresh-token': 'unauthorized',
  // The lite SDK reports a failed fetch as `unknown`.
  unknown: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'deadline-exceeded': 'timeout',
};

const CONTENTION_CODES = ['aborted', 'already-exists'];
// The lite SDK derives its code from the HTTP status. 400 is a moved revision or an invalid record,
// and 403 is an invalid ID token or a record that the rules reject. The account document tells which.
const AMBIGUOUS_CODES = ['failed-precondition', 'invalid-argument', 'permission-denied'];

function rethrowAsRemoteError(error: unknown): never {
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
  throw new RemoteError(code ?? 'server', { cause: error });
}

function readRevision(snapshot: DocumentSnapshot): number {
  return Number(snapshot.get('revision') ?? 0);
}

function readHead(snapshot: DocumentSnapshot): AccountHead {
  const { lastCommits = {}, isDeleting = false } = (snapshot.data() ?? {}) as Partial<AccountHead>;
  return { revision: readRevision(snapshot), lastCommits, isDeleting };
}

function convertSnapshot(snapshot: QueryDocumentSnapshot): RemoteDocument {
  return {
    id: snapshot.id,
    revision: readRevision(snapshot),
    // Decoded on access, so that the caller can spread a page over several tasks.
    get fields() {
      const { revision, ...fields } = snapshot.data();
      return fields;
    },
  };
}

async function getPage(
  changes: Query,
  pageSize: number,
  previousSnapshot?: DocumentSnapshot,
): Promise<ChangePage> {
  const remainingChanges = previousSnapshot
    ? query(changes, startAfter(previousSnapshot))
    : changes;
  const { docs } = await getDocs(query(remainingChanges, limit(pageSize))).catch(
    rethrowAsRemoteError,
  );
  return {
    documents: docs.map(convertSnapshot),
    getNextPage: docs.length < pageSize ? null : () => getPage(changes, pageSize, docs.at(-1)),
  };
}

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  const getHead: RemoteDatabase['getHead'] = (ownerId) =>
    getDoc(doc(firestore, 'users', ownerId)).then(readHead, rethrowAsRemoteError);

  return {
    getHead,

    countDocuments: (ownerId, collectionName) =>
      getCount(collection(firestore, 'users', ownerId, collectionName)).then(
        (snapshot) => snapshot.data().count,
        rethrowAsRemoteError,
      ),

    listChanges(ownerId, { collectionName, afterRevision, pageSize }) {
      const records = collection(firestore, 'users', ownerId, collectionName);
      const changes = query(records, where('revision', '>', afterRevision), orderBy('revision'));
      return getPage(changes, pageSize);
    },

    async commitRecords(ownerId, commit) {
      const { baseRevision, writerId, writes } = commit;
      const account = doc(firestore, 'users', ownerId);
      const revision = baseRevision + 1;
      try {
        return await runTransaction(
          firestore,
          async (transaction) => {
            const head = readHead(await transaction.get(account));
            if (!isCommitBase(head, commit)) return 'conflict';
            for (const { collectionName, record } of writes)
              transaction.set(doc(account, collectionName, record.id), { ...record, revision });
            transaction.set(
              account,
              { revision, lastCommits: addLastCommit(head.lastCommits, writerId, revision) },
              { mergeFields: ['revision', 'lastCommits'] },
            );
            return 'committed';
          },
          // A retry is useless without a pull, and would outlive the caller's timeout.
          { maxAttempts: 1 },
        );
      } catch (error) {
        const code = error instanceof FirebaseError ? error.code : '';
        if (CONTENTION_CODES.includes(code)) return 'conflict';
        if (!AMBIGUOUS_CODES.includes(code)) return rethrowAsRemoteError(error);
        const head = await getHead(ownerId);
        return isCommitBase(head, commit) && !head.isDeleting ? 'rejected' : 'conflict';
      }
    },
  };
}
