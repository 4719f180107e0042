import { MemoryDatabase } from '../../dev/memory/memoryDatabase';
import { MAX_WRITER_COUNT } from '../../src/domain/lastCommits';
import { signInToEmulators } from '../support/emulatorAccount';
import { registerAuthUser } from '../support/authUsers';
import {
  buildActiveMatch,
  listWrites,
  OWNER_ID,
  readServerRecords,
  sortRecords,
} from '../support/syncDevice';

async function connectToMemory() {
  return { ownerId: OWNER_ID, database: new MemoryDatabase().connect(OWNER_ID) };
}

async function connectToFirestore() {
  const credentials = await registerAuthUser();
  return {
    ownerId: credentials.ownerId,
    database: (await signInToEmulators(credentials)).remoteDatabase,
  };
}

describe.each([
  ['the in-memory database', connectToMemory],
  ['the Firestore adapter', connectToFirestore],
])('%s', (_title, connectToDatabase) => {
  let ownerId;
  let database;
  let sample;

  beforeEach(async () => {
    ({ ownerId, database } = await connectToDatabase());
    sample = buildActiveMatch(ownerId);
  });

  function commitRecords(baseRevision, records, writerId = 'phone') {
    return database.commitRecords(ownerId, { baseRevision, writerId, writes: listWrites(records) });
  }

  function commitPlayers(baseRevision, ...ids) {
    const players = ids.map((id) => ({ ...sample.ana, id }));
    return commitRecords(baseRevision, { players });
  }

  function listPlayers(afterRevision, pageSize = 10) {
    return database.listChanges(ownerId, { collectionName: 'players', afterRevision, pageSize });
  }

  const listVersions = (page) => page.documents.map(({ id, revision }) => `${id}@${revision}`);

  test('a new account has revision 0 and no documents', async () => {
    expect((await database.getHead(ownerId)).revision).toBe(0);
    expect(await listPlayers(0)).toEqual({ documents: [], getNextPage: null });
  });

  test('a commit increments the revision', async () => {
    expect(await commitRecords(0, sample.records)).toBe('committed');

    expect((await database.getHead(ownerId)).revision).toBe(1);
  });

  test('a commit stores its records unchanged', async () => {
    await commitRecords(0, sample.records);

    expect(await readServerRecords(database, ownerId)).toEqual(sortRecords(sample.records));
  });

  test('the account holds the last commit of each writer', async () => {
    for (const [baseRevision, writerId] of ['phone', 'tablet', 'phone'].entries())
      await commitRecords(baseRevision, { players: [sample.ana] }, writerId);

    expect((await database.getHead(ownerId)).lastCommits).toEqual({ phone: 3, tablet: 2 });
  });

  test('a writer past the maximum evicts the oldest entry', async () => {
    for (let baseRevision = 0; baseRevision <= MAX_WRITER_COUNT; baseRevision++)
      await commitRecords(baseRevision, {}, `writer-${baseRevision}`);

    const revisions = Object.values((await database.getHead(ownerId)).lastCommits);
    expect(revisions).toHaveLength(MAX_WRITER_COUNT);
    expect(revisions).not.toContain(1);
  });

  test('a commit with a document past 1 MiB is rejected', async () => {
    const scores = { a: { points: 1, expression: '1+'.repeat(60) } };
    const rounds = Array.from({ length: 8_000 }, (_, index) => ({
      id: `r${index}`,
      createdAt: index,
      scores,
    }));

    expect(await commitRecords(0, { matches: [{ ...sample.match, rounds }] })).toBe('rejected');
  });

  test.each([0, 2])('a commit on revision %i of 1 conflicts and writes nothing', async (base) => {
    await commitPlayers(0, 'a');

    expect(await commitPlayers(base, 'b')).toBe('conflict');
    expect((await database.getHead(ownerId)).revision).toBe(1);
    expect(listVersions(await listPlayers(0))).toEqual(['a@1']);
  });

  test.each([
    [{ phone: 1 }, 'committed'],
    [{ tablet: 1 }, 'conflict'],
  ])('a commit with the baseCommits %j has the result %s', async (baseCommits, expectedResult) => {
    await commitPlayers(0, 'a');
    const commit = { baseRevision: 1, baseCommits, writerId: 'tablet', writes: [] };

    expect(await database.commitRecords(ownerId, commit)).toBe(expectedResult);
  });

  test.each([0, 1])('of two simultaneous commits on revision %i, one conflicts', async (base) => {
    if (base === 1) await commitPlayers(0, 'a');

    const results = await Promise.all([commitPlayers(base, 'b'), commitPlayers(base, 'c')]);

    expect(results.sort()).toEqual(['committed', 'conflict']);
    expect((await listPlayers(base)).documents).toHaveLength(1);
  });

  test('lists the changes after a revision, by revision and then id', async () => {
    await commitPlayers(0, 'b');
    await commitPlayers(1, 'd', 'c');
    await commitPlayers(2, 'a');

    expect(listVersions(await listPlayers(1))).toEqual(['c@2', 'd@2', 'a@3']);
  });

  test('a page can end within a revision', async () => {
    await commitPlayers(0, 'a', 'b', 'c');

    const firstPage = await listPlayers(0, 2);
    const secondPage = await firstPage.getNextPage();

    expect([firstPage, secondPage].map(listVersions)).toEqual([['a@1', 'b@1'], ['c@1']]);
    expect(secondPage.getNextPage).toBeNull();
  });

  test('a document that changes between pages is listed again after the remaining ones', async () => {
    await commitPlayers(0, 'a', 'b', 'c');
    const firstPage = await listPlayers(0, 2);

    await commitPlayers(1, 'b');

    expect(listVersions(await firstPage.getNextPage())).toEqual(['c@1', 'b@2']);
  });

  test('counts the documents of one collection', async () => {
    await commitRecords(0, sample.records);

    expect(await database.countDocuments(ownerId, 'players')).toBe(2);
  });

  test('rejects every request for another account as unauthorized', async () => {
    const query = { collectionName: 'players', afterRevision: 0, pageSize: 1 };
    const errors = await Promise.all(
      [
        database.getHead('otherUser'),
        database.countDocuments('otherUser', 'players'),
        database.listChanges('otherUser', query),
        database.commitRecords('otherUser', { baseRevision: 0, writerId: 'phone', writes: [] }),
      ].map((request) => request.catch((error) => error.code)),
    );

    expect(errors).toEqual(Array(4).fill('unauthorized'));
  });
});
