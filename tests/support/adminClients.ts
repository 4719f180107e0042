import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts } from '../../dev/ports';
import { EMULATOR_PROJECT_ID } from '../../dev/project';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';

/** Returns the Admin SDK's clients, which reach only the emulators and bypass the rules. */
export function getAdminClients() {
  const ports = getPorts();
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  const app = getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/** Writes `records` under the next revision, as a device's push does. */
export async function pushRecords(account, records) {
  const revision = ((await account.get()).get('revision') ?? 0) + 1;
  const batch = account.firestore.batch();
  for (const name of COLLECTION_NAMES) {
    for (const record of records[name] ?? []) {
      batch.set(account.collection(name).doc(record.id), { ...record, revision });
    }
  }
  await batch.set(account, { revision }).commit();
}

/** Returns the paths of all documents under `document`, including those whose parent is missing. */
export async function listDescendantPaths(document) {
  const paths = (await document.get()).exists ? [document.path] : [];
  for (const collection of await document.listCollections()) {
    for (const child of await collection.listDocuments()) {
      paths.push(...(await listDescendantPaths(child)));
    }
  }
  return paths;
}
