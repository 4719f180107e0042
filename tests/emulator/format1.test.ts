import { backUpAccount, readBackup } from '../../functions/src/backups';
import { readAccountState } from '../../functions/src/records';
import { restoreAccount } from '../../functions/src/restore';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { openEmulatorStore } from '../../dev/emulatorStore';
import { selectAllRecords } from '../../src/store/records/recordSelectors';
import { syncNow } from '../../src/store/sync/syncThunks';
import { getAdminClients, pushRecords } from '../support/adminClients';
import { readFormat1Json, readFormat1Records, readFormat1Storage } from '../support/format1';
import { registerAuthUser } from '../support/authUsers';
import { summarizeRecords } from '../support/recordSummary';

const { firestore } = getAdminClients();
const expected = readFormat1Json('expected.json');

afterAll(() => firestore.terminate());

async function createFormat1Account() {
  const credentials = await registerAuthUser();
  const account = firestore.collection('users').doc(credentials.ownerId);
  await pushRecords(account, readFormat1Records(credentials.ownerId));
  return { credentials, account };
}

test("an upgraded device's pending edits pass the rules and reach a new device", async () => {
  const { credentials } = await createFormat1Account();
  const storage = createMemoryStorage(readFormat1Storage(credentials.ownerId));
  await (await openEmulatorStore(credentials, { storage })).store.dispatch(syncNow());

  const { store } = await openEmulatorStore(credentials);
  await store.dispatch(syncNow());

  expect(summarizeRecords(selectAllRecords(store.getState()))).toEqual(expected.device);
});

test('a backup of format 1 documents holds every record', async () => {
  const { account } = await createFormat1Account();

  const backupId = await backUpAccount(account, Date.now());

  expect(summarizeRecords(await readBackup(account, backupId))).toEqual(expected.server);
});

test('a backup of format 1 restores whole', async () => {
  const { document, chunks } = readFormat1Json('backup.json');
  const account = firestore.collection('users').doc(document.ownerId);
  const backup = account.collection('backups').doc(document.id);
  await backup.set(document);
  for (const [index, chunk] of chunks.entries())
    await backup
      .collection('chunks')
      .doc(String(index))
      .set({ index, data: Buffer.from(chunk, 'base64') });

  await restoreAccount(account, { backupId: document.id, requestId: 'request' }, Date.now);

  expect(summarizeRecords((await readAccountState(account)).records)).toEqual(expected.server);
});
