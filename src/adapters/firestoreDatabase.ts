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
import {
  RemoteError,
  type ChangePage,
  type RemoteDatabase,
  type RemoteDocument,
  type RemoteErrorCode,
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

const CONTENTION_CODES = ['aborted', 'failed-precondition', 'already-exists'];

function rethrowAsRemoteError(error: unknown): never {
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
  throw new RemoteError(code ?? 'server', { cause: error });
}

function readRevision(snapshot: DocumentSnapshot): number {
  return Number(snapshot.get('revision') ?? 0);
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
  return {
    getRevision: (ownerId) =>
      getDoc(doc(firestore, 'users', ownerId)).then(readRevision, rethrowAsRemoteError),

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

    async commitRecords(ownerId, baseRevision, writes) {
      const account = doc(firestore, 'users', ownerId);
      const revision = baseRevision + 1;
      try {
        return await runTransaction(
          firestore,
          async (transaction) => {
            if (readRevision(await transaction.get(account)) !== baseRevision) return 'conflict';
            for (const { collectionName, record } of writes)
              transaction.set(doc(account, collectionName, record.id), { ...record, revision });
            transaction.set(account, { revision }, { merge: true });
            return 'committed';
          },
          // A retry is useless without a pull, and would outlive the caller's timeout.
          { maxAttempts: 1 },
        );
      } catch (error) {
        const isContention =
          error instanceof FirebaseError && CONTENTION_CODES.includes(error.code);
        return isContention ? 'conflict' : rethrowAsRemoteError(error);
      }
    },
  };
}
