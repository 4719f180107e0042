import type {
  DocumentReference,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { SCHEMA_VERSION } from '../../src/domain/records/base';
import {
  type CollectionName,
  type RecordByCollection,
  type RecordSet,
} from '../../src/domain/records/collections';
import { parseRecord } from '../../src/domain/records/migrations';
import { createFunctionError } from './functionErrors';

// A snapshot takes several times the memory of its record, so only one page is held at a time.
const PAGE_SIZE = 1_000;

interface AccountState {
  revision: number;
  records: RecordSet;
}

export async function readRevision(
  transaction: Transaction,
  account: DocumentReference,
): Promise<number> {
  const snapshot = await transaction.get(account);
  if (snapshot.get('isDeleting') === true)
    throw createFunctionError('deletionPending', `${account.path} has isDeleting set`);
  return Number(snapshot.get('revision') ?? 0);
}

/** Returns `null` for an invalid document, which no device shows either. */
function parseDocument<Name extends CollectionName>(
  name: Name,
  document: QueryDocumentSnapshot,
): RecordByCollection[Name] | null {
  const result = parseRecord(name, document.data());
  if ('record' in result) return result.record;

  if (result.reason === 'newerSchema') {
    const schemaVersion = Number(document.get('schemaVersion'));
    throw createFunctionError(
      'newerSchemaVersion',
      `${document.ref.path} has schemaVersion ${schemaVersion}; the maximum is ${SCHEMA_VERSION}`,
    );
  }
  warn(`Skipped ${document.ref.path}: validation failed`, result.error);
  return null;
}

async function readCollection<Name extends CollectionName>(
  transaction: Transaction,
  account: DocumentReference,
  name: Name,
): Promise<RecordByCollection[Name][]> {
  const records: RecordByCollection[Name][] = [];
  const firstPage = account.collection(name).limit(PAGE_SIZE);
  let page = firstPage;
  for (;;) {
    const { docs } = await transaction.get(page);
    records.push(...docs.flatMap((document) => parseDocument(name, document) ?? []));
    if (docs.length < PAGE_SIZE) return records;
    page = firstPage.startAfter(docs.at(-1));
  }
}

/** Reads a consistent snapshot. A read-only transaction takes no locks, so devices keep syncing. */
export function readAccountState(account: DocumentReference): Promise<AccountState> {
  return account.firestore.runTransaction(
    async (transaction) => ({
      revision: await readRevision(transaction, account),
      records: {
        players: await readCollection(transaction, account, 'players'),
        teams: await readCollection(transaction, account, 'teams'),
        games: await readCollection(transaction, account, 'games'),
        championships: await readCollection(transaction, account, 'championships'),
        matches: await readCollection(transaction, account, 'matches'),
      },
    }),
    { readOnly: true },
  );
}
