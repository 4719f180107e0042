// The files in tests/fixtures/format1 were written by release 1.0.0, and must never change.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';

export function readFormat1Text(fileName) {
  return readFileSync(join(__dirname, '../fixtures/format1', fileName), 'utf8');
}

/** The account `owner` becomes `ownerId`. */
export function readFormat1Json(fileName, ownerId = 'owner') {
  return JSON.parse(readFormat1Text(fileName).replace(/\bowner\b/g, ownerId));
}

/** The server's records, without the `revision` of their documents. */
export function readFormat1Records(ownerId) {
  const documents = readFormat1Json('firestore.json', ownerId);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      documents[name].map(({ revision, ...fields }) => fields),
    ]),
  );
}

/** The storage of a device that has synced those records, and then made edits that are pending. */
export function readFormat1Storage(ownerId) {
  return Object.entries(readFormat1Json('deviceStorage.json', ownerId));
}
