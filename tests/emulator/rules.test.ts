import { randomUUID } from 'node:crypto';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getPorts } from '../../dev/ports';
import { EMULATOR_PROJECT_ID } from '../../dev/project';
import * as limits from '../../src/domain/limits';
import { createChampionship, DEFAULT_SCORING } from '../../src/domain/records/championship';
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

let environment;
const clients = {};

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: '127.0.0.1', port: getPorts().firestore },
  });
  clients.owner = environment.authenticatedContext(ownerId).firestore();
  clients.stranger = environment.authenticatedContext('stranger').firestore();
  clients['signed-out client'] = environment.unauthenticatedContext().firestore();
});

afterAll(() => environment.cleanup());

const OTHER_CLIENT_NAMES = ['stranger', 'signed-out client'];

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
    await assertFails(writeRecord(collectionName, { ownerId: 'stranger' }, client));
  });

  test.each([
    ['a forged ownerId', { ownerId: 'stranger' }],
    ['an id that differs from the path', { id: 'other' }],
    ['a role field', { role: 'admin' }],
    ['a plan field', { plan: 'premium' }],
    ['a fractional revision', { revision: 1.5 }],
  ])('the owner cannot write %s', async (_title, changes) => {
    await assertFails(writeRecord(collectionName, changes));
  });

  test('the owner cannot write any field with a wrong type', async () => {
    for (const [field, value] of Object.entries(record)) {
      const wrongValue = typeof value === 'boolean' ? 'yes' : true;
      await assertFails(writeRecord(collectionName, { [field]: wrongValue }));
    }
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
    createBoundaryCase('championships', 'entrantIds', 32, createIds),
    createBoundaryCase('matches', 'notes', limits.MAX_NOTES_LENGTH, repeatEmoji),
    createBoundaryCase('matches', 'winnerParticipantIds', limits.MAX_PARTICIPANT_COUNT, createIds),
  ])('schema and rules both stop at %s', async (_title, collectionName, atLimit, pastLimit) => {
    const isValid = (changes) =>
      RECORD_SCHEMAS[collectionName].safeParse({ ...RECORDS[collectionName], ...changes }).success;

    expect([isValid(atLimit), isValid(pastLimit)]).toEqual([true, false]);
    await writeRecord(collectionName, atLimit);
    await assertFails(writeRecord(collectionName, pastLimit));
  });

  // The rules evaluate at most 1,000 expressions, and optional fields cost most when they are set.
  const fullRules = {
    ...copyRules(game),
    roundLimit: 9,
    roundMin: -0,
    roundMax: 9,
    lossThreshold: -0,
  };

  test.each([
    ...WIN_RULES.map((winRule) => ['games', { winRule }]),
    ...GAME_KINDS.map((kind) => ['games', { kind }]),
    ['games', fullRules],
    ['players', { name: 'Line\nbreak', updatedAt: 0 }],
    ['championships', { ruleSnapshot: fullRules }],
    ['matches', { ruleSnapshot: fullRules, championshipId: 'a', fixtureId: 'B_1-2', endedAt: 1 }],
    ['matches', { status: 'abandoned' }],
  ])('the rules accept valid %s with %j', async (collectionName, changes) => {
    const record = RECORD_SCHEMAS[collectionName].parse({ ...RECORDS[collectionName], ...changes });

    await expect(writeRecord(collectionName, record)).resolves.toBeUndefined();
  });
});

describe('the account document', () => {
  test('the owner can write its revision beside a field of the server', async () => {
    await writeAsServer(accountPath, { revision: 1, plan: 'free' });

    await clients.owner.doc(accountPath).set({ revision: 2 }, { merge: true });

    expect((await clients.owner.doc(accountPath).get()).data()).toEqual({
      revision: 2,
      plan: 'free',
    });
  });

  test.each(['role', 'plan'])('the owner cannot create, change or remove %s', async (field) => {
    const account = clients.owner.doc(accountPath);
    await writeAsServer(accountPath, { revision: 1, [field]: 'basic' });

    await assertFails(clients.stranger.doc('users/stranger').set({ revision: 1, [field]: 'top' }));
    await assertFails(account.update({ [field]: 'top' }));
    await assertFails(account.set({ revision: 2 }));
  });

  test('the owner cannot delete it', async () => {
    await assertFails(clients.owner.doc(accountPath).delete());
  });

  test.each(OTHER_CLIENT_NAMES)('a %s cannot get, list or write', async (name) => {
    await assertFails(clients[name].doc(accountPath).get());
    await assertFails(clients[name].collection('users').get());
    await assertFails(clients[name].doc(accountPath).set({ revision: 9 }, { merge: true }));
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

test.each([`${accountPath}/roles/admin`, 'plans/premium'])('%s is refused', async (path) => {
  await assertFails(clients.owner.doc(path).get());
  await assertFails(clients.owner.doc(path).set({ ownerId }));
});
