import { assertFails } from '@firebase/rules-unit-testing';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { GAME_TEMPLATES } from '../../src/domain/games/templates';
import * as limits from '../../src/domain/limits';
import { MAX_STORED_ENTRANT_COUNT } from '../../src/domain/records/championship';
import { RECORD_SCHEMAS } from '../../src/domain/records/collections';
import { copyRules, GAME_KINDS, WIN_RULES } from '../../src/domain/records/game';
import {
  connectClients,
  disconnectClients,
  FULL_RULES,
  OPTIONAL_FIELDS,
  ownerId,
  RECORDS,
  writeRecord,
} from '../support/emulatorRules';

beforeAll(connectClients);
afterAll(disconnectClients);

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
    createBoundaryCase('games', 'lossThreshold', limits.MAX_TARGET_SCORE),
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
    ['matches', { status: 'finished' }],
    ['matches', { mode: 'teams' }],
    ['matches', { notice: 'winnerChanged' }],
    ['matches', { deletedBy: 'importUndo' }],
  ])('the rules accept valid %s with %j', async (collectionName, changes) => {
    const record = RECORD_SCHEMAS[collectionName].parse({ ...RECORDS[collectionName], ...changes });

    await expect(writeRecord(collectionName, record)).resolves.toBeUndefined();
  });
});

test.each([
  ['players', { name: '' }],
  ['players', { color: 'red' }],
  ['players', { icon: 'not an id' }],
  ['players', { createdAt: -1 }],
  ['teams', { name: '' }],
  ['teams', { memberIds: ['a'] }],
  ['teams', { mergedIntoId: '' }],
  ['games', { name: '' }],
  ['games', { kind: 'video' }],
  ['games', { winRule: 'other' }],
  ['games', { targetScore: 0 }],
  ['games', { roundLimit: 0 }],
  ['championships', { name: '' }],
  ['championships', { gameId: '' }],
  ['championships', { mode: 'pairs' }],
  ['championships', { entrantIds: ['a', 'b'] }],
  ['matches', { gameId: '' }],
  ['matches', { mode: 'pairs' }],
  ['matches', { status: 'paused' }],
  ['matches', { startedAt: -1 }],
  ['matches', { endedAt: -1 }],
  ['matches', { championshipId: '' }],
  ['matches', { fixtureId: '' }],
  ['matches', { participants: [{ key: 'a' }] }],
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
])('the rules reject %s with %j', async (collectionName, changes) => {
  await assertFails(writeRecord(collectionName, changes));
});

test.each(GAME_TEMPLATES)('the rules accept the records of $name', async (template) => {
  const ruleSnapshot = copyRules(template);
  const changesByCollection = {
    games: { ...new RecordBuilder({ ownerId }).addGame(template.key), id: RECORDS.games.id },
    championships: { ruleSnapshot },
    matches: { ...OPTIONAL_FIELDS.matches, ruleSnapshot },
  };

  for (const [collectionName, changes] of Object.entries(changesByCollection))
    await expect(writeRecord(collectionName, changes)).resolves.toBeUndefined();
});
