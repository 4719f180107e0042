import { randomUUID } from 'node:crypto';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getPorts } from '../../dev/ports';
import { EMULATOR_PROJECT_ID } from '../../dev/project';
import { GAME_TEMPLATES } from '../../src/domain/games/templates';
import * as limits from '../../src/domain/limits';
import {
  createChampionship,
  DEFAULT_SCORING,
  MAX_STORED_ENTRANT_COUNT,
} from '../../src/domain/records/championship';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '../../src/domain/records/collections';
import { copyRules, GAME_KINDS, WIN_RULES } from '../../src/domain/records/game';
import { buildActiveMatch } from '../support/syncDevice';

const ownerId = randomUUID();
const accountPath = `users/${ownerId}`;
const { builder, ana, ben, game, match } = buildActiveMatch(ownerId);
const RECORDS = {
  players: ana,
  teams: builder.addTeam([ana, ben]),
  games: game,
  matches: match,
  championships: createChampionship(
    {
      name: 'Family Cup',
      gameId: game.id,
      ruleSnapshot: game,
      mode: 'individual',
      entrantIds: ['a', 'b', 'c'],
      format: { kind: 'series' },
      scoring: DEFAULT_SCORING,
    },
    builder.context,
  ),
};

// The rules evaluate at most 1,000 expressions, and optional fields cost most when they are set.
const FULL_RULES = {
  ...copyRules(game),
  roundLimit: 9,
  roundMin: -0,
  roundMax: 9,
  lossThreshold: -0,
  tieBreakHint: { key: 'mostCoins' },
};
const OPTIONAL_FIELDS = {
  players: { icon: 'fox' },
  teams: { hasSuggestedName: true },
  games: {
    ...FULL_RULES,
    cover: { artwork: 'dice', gradient: 'teal' },
    defaultMode: 'teams',
    playerCount: { minimum: 2, maximum: 4 },
  },
  championships: { ruleSnapshot: FULL_RULES },
  matches: {
    ruleSnapshot: FULL_RULES,
    championshipId: 'a',
    fixtureId: 'B_1-2',
    endedAt: 1,
    durationMs: 1,
    reopenedAt: 1,
    manualRanks: { a: 1, b: 2 },
    removedParticipants: [],
    seatOrder: ['b', 'a'],
    firstDealer: { key: 'b', memberIndex: 0 },
    notice: 'revived',
    deletedBy: 'restore',
  },
};

let environment;
const clients = {};

beforeAll(async () => {
  // The SDK logs every rejected write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: '127.0.0.1', port: getPorts().firestore },
  });
  clients.owner = environment.authenticatedContext(ownerId).firestore();
  clients.otherUser = environment.authenticatedContext('otherUser').firestore();
  clients['signed-out client'] = environment.unauthenticatedContext().firestore();
});

afterAll(() => environment.cleanup());

const OTHER_CLIENT_NAMES = ['otherUser', 'signed-out client'];

function writeAsServer(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(fields),
  );
}

function getRecordPath(collectionName) {
  return `${accountPath}/${collectionName}/${RECORDS[collectionName].id}`;
}

function writeRecord(collectionName, changes = {}, client = clients.owner) {
  const fields = { ...RECORDS[collectionName], revision: 1, ...changes };
  return client.doc(getRecordPath(collectionName)).set(fields);
}

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const record = RECORDS[collectionName];
  const recordPath = getRecordPath(collectionName);
  const optionalFields = {
    editedAt: { name: 1 },
    baseUpdatedAt: 1,
    ...OPTIONAL_FIELDS[collectionName],
  };
  const collectionPath = `${accountPath}/${collectionName}`;

  beforeAll(() => writeRecord(collectionName));

  test('the owner can update, get and list', async () => {
    await writeRecord(collectionName, { deleted: true, revision: 2 });

    const snapshot = await clients.owner.doc(recordPath).get();
    expect(snapshot.data()).toEqual({ ...record, deleted: true, revision: 2 });
    expect((await clients.owner.collection(collectionPath).get()).size).toBe(1);
  });

  test.each(OTHER_CLIENT_NAMES)('a %s cannot get, list, create or update', async (name) => {
    const client = clients[name];
    await assertFails(client.doc(recordPath).get());
    await assertFails(client.collection(collectionPath).get());
    await assertFails(client.collectionGroup(collectionName).get());
    await assertFails(
      client.doc(`${collectionPath}/new`).set({ ...record, id: 'new', revision: 1 }),
    );
    await assertFails(writeRecord(collectionName, {}, client));
    await assertFails(writeRecord(collectionName, { ownerId: 'otherUser' }, client));
  });

  test.each([
    ['a forged ownerId', { ownerId: 'otherUser' }],
    ['an id that differs from the path', { id: 'other' }],
    ['a role field', { role: 'admin' }],
    ['a plan field', { plan: 'premium' }],
    ['a record of format 1', { schemaVersion: 1 }],
    ['a fractional revision', { revision: 1.5 }],
  ])('the owner cannot write %s', async (_title, changes) => {
    await assertFails(writeRecord(collectionName, changes));
  });

  test('the owner cannot write any field with a wrong type', async () => {
    for (const [field, value] of Object.entries({ ...record, ...optionalFields })) {
      const wrongValue = typeof value === 'boolean' ? 'yes' : true;
      await assertFails(writeRecord(collectionName, { [field]: wrongValue }));
    }
  });

  test('the owner can write every field of the schema', async () => {
    const schema = RECORD_SCHEMAS[collectionName];
    const fullRecord = schema.parse({ ...record, ...optionalFields });

    expect(Object.keys(fullRecord).sort()).toEqual(Object.keys(schema.shape).sort());
    await expect(writeRecord(collectionName, fullRecord)).resolves.toBeUndefined();
  });

  test('the owner cannot hard-delete', async () => {
    await assertFails(clients.owner.doc(recordPath).delete());
  });
});

describe('limits', () => {
  const createIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);
  const createBoundaryCase = (collectionName, field, limit, createValue = (value) => value) => [
    `${collectionName}.${field} of ${limit}`,
    collectionName,
    { [field]: createValue(limit) },
    { [field]: createValue(limit + Math.sign(limit)) },
  ];
  const repeatEmoji = (count) => '🎲'.repeat(count);

  test.each([
    createBoundaryCase('players', 'name', limits.MAX_NAME_LENGTH, repeatEmoji),
    createBoundaryCase('players', 'mergedIntoId', 128, (count) => 'a'.repeat(count)),
    createBoundaryCase('players', 'updatedAt', Date.UTC(9999, 11, 31)),
    createBoundaryCase('teams', 'name', limits.MAX_NAME_LENGTH, repeatEmoji),
    createBoundaryCase('teams', 'memberIds', limits.MAX_TEAM_SIZE, createIds),
    createBoundaryCase('games', 'name', limits.MAX_GAME_NAME_LENGTH, repeatEmoji),
    createBoundaryCase('games', 'targetScore', limits.MAX_TARGET_SCORE),
    createBoundaryCase('games', 'roundLimit', limits.MAX_ROUND_COUNT),
    createBoundaryCase('games', 'roundMin', -limits.MAX_ROUND_POINTS),
    createBoundaryCase('games', 'roundMax', limits.MAX_ROUND_POINTS),
    createBoundaryCase('games', 'lossThreshold', -limits.MAX_TARGET_SCORE),
    createBoundaryCase('games', 'expectedRoundSums', limits.MAX_EXPECTED_SUM_COUNT, (count) =>
      Array(count).fill(26),
    ),
    createBoundaryCase('championships', 'name', limits.MAX_GAME_NAME_LENGTH, repeatEmoji),
    createBoundaryCase('championships', 'entrantIds', MAX_STORED_ENTRANT_COUNT, createIds),
    createBoundaryCase('matches', 'notes', limits.MAX_NOTES_LENGTH, repeatEmoji),
  ])('schema and rules both stop at %s', async (_title, collectionName, atLimit, pastLimit) => {
    const isValid = (changes) =>
      RECORD_SCHEMAS[collectionName].safeParse({ ...RECORDS[collectionName], ...changes }).success;

    expect([isValid(atLimit), isValid(pastLimit)]).toEqual([true, false]);
    await writeRecord(collectionName, atLimit);
    await assertFails(writeRecord(collectionName, pastLimit));
  });

  test.each([
    ...WIN_RULES.map((winRule) => ['games', { winRule }]),
    ...GAME_KINDS.map((kind) => ['games', { kind }]),
    ['players', { name: 'Line\nbreak', updatedAt: 0 }],
    ['matches', { status: 'abandoned' }],
  ])('the rules accept valid %s with %j', async (collectionName, changes) => {
    const record = RECORD_SCHEMAS[collectionName].parse({ ...RECORDS[collectionName], ...changes });

    await expect(writeRecord(collectionName, record)).resolves.toBeUndefined();
  });
});

test.each([
  ['players', { icon: 'not an id' }],
  ['players', { baseUpdatedAt: -1 }],
  ['games', { mergedIntoId: '' }],
  ['games', { defaultMode: 'pairs' }],
  ['games', { scoreSheet: { kind: 'darts' } }],
  ['games', { scoreSheet: {} }],
  ['championships', { pairings: [] }],
  ['championships', { entrantChanges: null }],
  ['matches', { durationMs: -1 }],
  ['matches', { durationMs: 0.5 }],
  ['matches', { reopenedAt: null }],
  ['matches', { notice: 'other' }],
  ['matches', { deletedBy: 'user' }],
  ['matches', { resultUpdatedAt: 1 }],
  ['matches', { ruleSnapshot: { ...FULL_RULES, scoreSheet: { kind: 'darts' } } }],
  ['matches', { ruleSnapshot: { ...FULL_RULES, tieBreakHint: 'text' } }],
  ['matches', { ruleSnapshot: { ...FULL_RULES, plan: 'premium' } }],
])('the rules reject %s with %j', async (collectionName, changes) => {
  await assertFails(writeRecord(collectionName, changes));
});

test.each(GAME_TEMPLATES)('the rules accept the records of $name', async (template) => {
  const ruleSnapshot = copyRules(template);
  const changesByCollection = {
    games: { ...builder.addGame(template.key), id: game.id },
    championships: { ruleSnapshot },
    matches: { ...OPTIONAL_FIELDS.matches, ruleSnapshot },
  };

  for (const [collectionName, changes] of Object.entries(changesByCollection))
    await expect(writeRecord(collectionName, changes)).resolves.toBeUndefined();
});

describe('the account document', () => {
  const createCommit = (revision) => ({ revision, lastCommits: { phone: revision } });

  test.each([
    ['no entry of lastCommits', { revision: 2 }],
    ['two entries of lastCommits', { revision: 2, lastCommits: { phone: 2, tablet: 2 } }],
    ['an entry that differs from the revision', { revision: 2, lastCommits: { phone: 3 } }],
  ])('the owner cannot commit with %s', async (_title, fields) => {
    await writeAsServer(accountPath, createCommit(1));

    await assertFails(clients.owner.doc(accountPath).set(fields, { merge: true }));
  });

  test('the owner cannot commit while the account is being deleted', async () => {
    await writeAsServer(accountPath, { isDeleting: true });

    await assertFails(clients.owner.doc(accountPath).set(createCommit(1), { merge: true }));
  });

  test('the owner can write its revision beside a field of the server', async () => {
    await writeAsServer(accountPath, { revision: 1, plan: 'free' });

    await clients.owner.doc(accountPath).set(createCommit(2), { merge: true });

    expect((await clients.owner.doc(accountPath).get()).data()).toEqual({
      ...createCommit(2),
      plan: 'free',
    });
  });

  test.each(['role', 'plan', 'isDeleting'])(
    'the owner cannot create, change or remove %s',
    async (field) => {
      const account = clients.owner.doc(accountPath);
      await writeAsServer(accountPath, { revision: 1, [field]: false });

      await assertFails(
        clients.otherUser.doc('users/otherUser').set({ ...createCommit(1), [field]: true }),
      );
      await assertFails(account.update({ ...createCommit(2), [field]: true }));
      await assertFails(account.set(createCommit(2)));
    },
  );

  test('the owner cannot delete it', async () => {
    await assertFails(clients.owner.doc(accountPath).delete());
  });

  test.each(OTHER_CLIENT_NAMES)('a %s cannot get, list or write', async (name) => {
    await assertFails(clients[name].doc(accountPath).get());
    await assertFails(clients[name].collection('users').get());
    await assertFails(clients[name].doc(accountPath).set(createCommit(9), { merge: true }));
  });
});

describe('backups', () => {
  const backupsPath = `${accountPath}/backups`;
  const backup = { id: 'first', ownerId, kind: 'manual' };

  beforeAll(() => writeAsServer(`${backupsPath}/first`, backup));

  test('the owner can get and list them', async () => {
    expect((await clients.owner.doc(`${backupsPath}/first`).get()).data()).toEqual(backup);
    expect((await clients.owner.collection(backupsPath).get()).size).toBe(1);
  });

  test.each(OTHER_CLIENT_NAMES)('a %s cannot get or list them', async (name) => {
    await assertFails(clients[name].doc(`${backupsPath}/first`).get());
    await assertFails(clients[name].collection(backupsPath).get());
  });

  test.each(['owner', ...OTHER_CLIENT_NAMES])('the %s cannot write them', async (name) => {
    await assertFails(clients[name].doc(`${backupsPath}/second`).set(backup));
    await assertFails(clients[name].doc(`${backupsPath}/first`).update({ kind: 'pre_restore' }));
    await assertFails(clients[name].doc(`${backupsPath}/first`).delete());
  });

  test('the owner cannot read or write their chunks', async () => {
    await assertFails(clients.owner.doc(`${backupsPath}/first/chunks/0`).get());
    await assertFails(clients.owner.doc(`${backupsPath}/first/chunks/0`).set({ data: '' }));
  });
});

test.each([`${accountPath}/roles/admin`, 'plans/premium'])('%s is rejected', async (path) => {
  await assertFails(clients.owner.doc(path).get());
  await assertFails(clients.owner.doc(path).set({ ownerId }));
});
