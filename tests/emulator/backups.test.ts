import { randomBytes, randomUUID } from 'node:crypto';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { backUpAccount, getBackupReference, readBackup } from '../../functions/src/backups';
import { readAccountState } from '../../functions/src/records';
import { restoreAccount } from '../../functions/src/restore';
import { MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { getAdminClients, listDescendantPaths, pushRecords } from '../support/adminClients';

const { firestore } = getAdminClients();
const runTransaction = firestore.runTransaction.bind(firestore);

// With full notes, this many matches pass both one chunk and one restore batch.
const LARGE_MATCH_COUNT = 750;

let account;
let builder;
let ana;

beforeEach(async () => {
  account = firestore.collection('users').doc(randomUUID());
  builder = new RecordBuilder({ ownerId: account.id });
  ana = builder.addPlayer('Ana');
  await pushRecords(account, builder.records);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => firestore.terminate());

function createBackup(now = Date.now()) {
  return backUpAccount(account, now);
}

async function createBackups(count) {
  const ids = [];
  for (let index = 0; index < count; index++) ids.push(await createBackup());
  return ids;
}

function restoreBackup(backupId, requestId = randomUUID()) {
  return restoreAccount(account, { backupId, requestId }, Date.now);
}

async function listBackups() {
  const { docs } = await account.collection('backups').orderBy('createdAt').get();
  return docs.map((backup) => backup.data());
}

async function readPreRestoreBackups() {
  const backups = (await listBackups()).filter(({ kind }) => kind === 'pre_restore');
  return Promise.all(backups.map(({ id }) => readBackup(account, id)));
}

async function readVisibleRecords(name) {
  return (await readAccountState(account)).records[name].filter(({ deleted }) => !deleted);
}

function addPlayer(name) {
  return pushRecords(account, { players: [builder.addPlayer(name)] });
}

function getNames(players) {
  return players.map(({ name }) => name).sort();
}

function addLargeMatches() {
  const competitors = [ana, builder.addPlayer('Ben')];
  const game = builder.addGame('dominoes');
  for (let index = 0; index < LARGE_MATCH_COUNT; index++) {
    const notes = randomBytes(MAX_NOTES_LENGTH).toString('base64').slice(0, MAX_NOTES_LENGTH);
    builder.addMatch({ game, competitors, rounds: [[index, 0]], notes });
  }
  return pushRecords(account, builder.records);
}

/** Runs `action` before the writing transaction with the zero-based index `targetIndex`. */
function interceptTransaction(targetIndex, action) {
  let index = 0;
  jest.spyOn(firestore, 'runTransaction').mockImplementation(async (update, options) => {
    if (!options?.readOnly && index++ === targetIndex) await action();
    return runTransaction(update, options);
  });
}

function failTransaction(targetIndex) {
  interceptTransaction(targetIndex, () => Promise.reject(new Error('Connection lost')));
}

describe('a call during which its account is deleted', () => {
  test('leaves no backup behind', async () => {
    interceptTransaction(0, () => firestore.recursiveDelete(account));

    await expect(createBackup()).rejects.toMatchObject({ details: { reason: 'sessionExpired' } });

    expect(await listDescendantPaths(account)).toEqual([]);
  });

  test('restores no record', async () => {
    const backupId = await createBackup();
    interceptTransaction(0, () => firestore.recursiveDelete(account));

    await expect(restoreBackup(backupId)).rejects.toMatchObject({
      details: { reason: 'backupNotFound' },
    });

    expect(await listDescendantPaths(account)).toEqual([]);
  });
});

describe('backUpAccount', () => {
  test('counts the records that are not deleted', async () => {
    await pushRecords(account, { players: [{ ...builder.addPlayer('Ben'), deleted: true }] });

    await createBackup();

    expect(await listBackups()).toMatchObject([
      { kind: 'manual', ownerId: account.id, recordCounts: { players: 1, matches: 0 } },
    ]);
  });

  test('stores a payload that is larger than one document', async () => {
    await addLargeMatches();

    const backupId = await createBackup();

    expect((await listBackups())[0].sizeBytes).toBeGreaterThan(2 ** 20);
    expect((await readBackup(account, backupId)).matches).toHaveLength(LARGE_MATCH_COUNT);
  });

  test('evicts the oldest of 11 backups with its chunks', async () => {
    const [oldestId, ...retainedIds] = await createBackups(11);

    expect((await listBackups()).map(({ id }) => id)).toEqual(retainedIds);
    expect(await listDescendantPaths(getBackupReference(account, oldestId))).toEqual([]);
  });

  test('removes the chunks of a failed attempt', async () => {
    failTransaction(0);

    await expect(createBackup()).rejects.toThrow('Connection lost');

    expect(await account.collection('backups').listDocuments()).toEqual([]);
  });

  test.each([
    ['keeps recent', 0, true],
    ['removes stale', 3_600_000, false],
  ])('%s chunks that another call has not published', async (_title, ageMs, isRetained) => {
    const chunk = getBackupReference(account, 'unpublished').collection('chunks').doc('0');
    await chunk.create({ index: 0, data: Buffer.from('partial') });

    await createBackup(Date.now() + ageMs);

    expect((await chunk.get()).exists).toBe(isRetained);
  });

  test('skips an invalid document', async () => {
    await pushRecords(account, { players: [{ ...builder.addPlayer('Ben'), color: 'red' }] });

    const { players } = await readBackup(account, await createBackup());

    expect(players).toEqual([ana]);
  });
});

describe('restoreAccount', () => {
  test('restores the oldest of 10 backups', async () => {
    const oldestId = await createBackup();
    await addPlayer('Ben');
    await createBackups(9);

    await restoreBackup(oldestId);

    expect(await readVisibleRecords('players')).toEqual([ana]);
  });

  test('evicts the second oldest backup instead of the one that it restores', async () => {
    const [oldestId, , ...retainedIds] = await createBackups(10);

    await restoreBackup(oldestId);

    expect((await listBackups()).map(({ id }) => id)).toEqual([
      oldestId,
      ...retainedIds,
      expect.any(String),
    ]);
  });

  test('writes only the differing records under the next revision', async () => {
    const backupId = await createBackup();
    await addPlayer('Ben');

    await restoreBackup(backupId);

    const { docs } = await account.collection('players').where('revision', '>', 2).get();
    expect(docs.map((player) => player.data())).toMatchObject([{ name: 'Ben', deleted: true }]);
    const { lastCommits, ...otherFields } = (await account.get()).data();
    expect(otherFields).toEqual({ revision: 3 });
    expect(Object.values(lastCommits)).toEqual([3]);
  });

  test('is undone by restoring its pre-restore backup', async () => {
    const backupId = await createBackup();
    await addPlayer('Ben');
    await restoreBackup(backupId);

    await restoreBackup((await listBackups()).at(-1).id);

    expect(getNames(await readVisibleRecords('players'))).toEqual(['Ana', 'Ben']);
  });

  test('includes a concurrent push in the pre-restore backup', async () => {
    const backupId = await createBackup();
    interceptTransaction(0, () => addPlayer('Ben'));

    await restoreBackup(backupId);

    const backups = await readPreRestoreBackups();
    expect(backups.map(({ players }) => getNames(players))).toEqual([['Ana', 'Ben']]);
    expect(await readVisibleRecords('players')).toEqual([ana]);
  });

  test('completes an interrupted restore with the same pre-restore backup', async () => {
    const backupId = await createBackup();
    await addLargeMatches();
    failTransaction(1);
    await expect(restoreBackup(backupId, 'request')).rejects.toThrow('Connection lost');
    const remainingCount = (await readVisibleRecords('matches')).length;

    await restoreBackup(backupId, 'request');

    expect(remainingCount).toBeGreaterThan(0);
    expect(remainingCount).toBeLessThan(LARGE_MATCH_COUNT);
    expect(await readVisibleRecords('matches')).toEqual([]);
    expect(await listBackups()).toMatchObject([
      { kind: 'manual' },
      { kind: 'pre_restore', recordCounts: { matches: LARGE_MATCH_COUNT } },
    ]);
  });

  test('backs up what a device pushed between an attempt and its retry', async () => {
    const backupId = await createBackup();
    await restoreBackup(backupId, 'request');
    await addPlayer('Ben');

    await restoreBackup(backupId, 'request');

    const backups = await readPreRestoreBackups();
    expect(backups.map(({ players }) => getNames(players))).toEqual([['Ana'], ['Ana', 'Ben']]);
  });

  test('commits each attempt of a request as another writer', async () => {
    const backupId = await createBackup();
    await restoreBackup(backupId, 'request');
    const firstWriterIds = Object.keys((await account.get()).get('lastCommits'));
    await addPlayer('Ben');

    await restoreBackup(backupId, 'request');

    const { lastCommits } = (await account.get()).data();
    expect(firstWriterIds.map((id) => lastCommits[id])).not.toContain(4);
    expect(Object.values(lastCommits)).toContain(4);
  });

  test('changes nothing when a chunk is corrupt', async () => {
    const backupId = await createBackup();
    await addPlayer('Ben');
    const chunk = getBackupReference(account, backupId).collection('chunks').doc('0');
    await chunk.update({ data: (await chunk.get()).get('data').subarray(0, -10) });

    await expect(restoreBackup(backupId)).rejects.toMatchObject({
      details: { reason: 'backupUnreadable' },
    });

    expect((await account.get()).data()).toEqual({ revision: 2 });
  });

  test('never overwrites a record with a newer schemaVersion', async () => {
    const backupId = await createBackup();
    await pushRecords(account, { players: [{ ...ana, schemaVersion: 3 }] });

    await expect(restoreBackup(backupId)).rejects.toMatchObject({
      details: { reason: 'newerSchemaVersion' },
    });

    expect((await account.get()).data()).toEqual({ revision: 2 });
  });
});
