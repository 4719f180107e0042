import {
  BG_STATS_JSON,
  createBgStatsText,
  createPlay,
  listResults,
  WINNER,
} from '../../../tests/support/importFiles';
import { getTemplate } from '../games/templates';
import { parseImportFile } from '.';

const TWO_SCORES = [
  [1, '9', WINNER],
  [2, '4'],
];

function parsePlay(scores, playFields, fileFields) {
  return parseImportFile(createBgStatsText([createPlay(scores, playFields)], fileFields));
}

function listAdjustmentKinds({ adjustments }) {
  return adjustments.map(({ kind }) => kind);
}

test.each([
  ['a score that is an expression', 0, 'Mia 47, Noé 47*'],
  ['a stated winner with the lower score', 1, 'Mia 8*, Omar 21300'],
  ['a play in teams', 2, 'Mia+Noé 88*, Omar+MIA 2 61'],
  ['a play without a winner', 3, 'Noé 5, Omar 2'],
])('reads %s', (_title, matchIndex, expectedResult) => {
  expect(listResults(parseImportFile(BG_STATS_JSON))[matchIndex]).toBe(expectedResult);
});

test('skips a solo play', () => {
  expect(parsePlay([TWO_SCORES[0]]).skippedRows).toMatchObject([{ reason: 'tooFewParticipants' }]);
});

test('labels a skipped play with its game and date', () => {
  expect(parseImportFile(BG_STATS_JSON).skippedRows).toMatchObject([
    { reason: 'tooFewParticipants', label: 'Orchard Keepers, 2025-09-07' },
  ]);
});

test('numbers the second of two players with one name', () => {
  const file = parsePlay([TWO_SCORES[0], [4, '4']]);
  expect(listResults(file)).toEqual(['Mia 9*, MIA 2 4']);
});

test('skips a play with 13 participants', () => {
  const { skippedRows } = parsePlay(Array.from({ length: 13 }, () => [5, '1']));
  expect(skippedRows).toMatchObject([{ reason: 'tooManyParticipants', value: '13' }]);
});

test('reads an ignored play as abandoned', () => {
  expect(parsePlay(TWO_SCORES, { ignored: true }).matches[0].status).toBe('abandoned');
});

test('reads the date as local time', () => {
  expect(parsePlay(TWO_SCORES).matches[0].startedAt).toBe(new Date(2025, 5, 14, 20, 15).getTime());
});

test('ends a match after its duration', () => {
  expect(parsePlay(TWO_SCORES).matches[0].endedAt).toBe(new Date(2025, 5, 14, 21, 5).getTime());
});

test.each([null, undefined, ''])('reads the score %j as no score', (score) => {
  const file = parsePlay([
    [1, score, WINNER],
    [2, score],
  ]);
  expect(listResults(file)).toEqual(['Mia null*, Noé null']);
});

test('reports a fraction as rounded', () => {
  const { adjustments } = parsePlay([[1, '-2.5'], TWO_SCORES[1]]);
  expect(adjustments).toMatchObject([{ kind: 'scoreRounded', original: '-2.5', result: '-3' }]);
});

describe.each(['lots', '99999999'])('the invalid score %j', (score) => {
  const file = parsePlay([[1, score, WINNER], TWO_SCORES[1]]);

  test('is left out of its play', () => {
    expect(listResults(file)).toEqual(['Mia null*, Noé 4']);
  });

  test('is reported', () => {
    expect(listAdjustmentKinds(file)).toEqual(['scoreDropped']);
  });
});

test.each([
  ['a play without teams', false, ['0', '0', '1', '1']],
  ['a co-operative play', true, ['0', '0', '0', '0']],
  ['one player against three', true, ['0', '1', '1', '1']],
])('reads %s as individuals', (_name, usesTeams, teams) => {
  const scores = teams.map((team, index) => [index + 1, '3', { team }]);
  expect(parsePlay(scores, { usesTeams }).matches[0].participants).toHaveLength(4);
});

describe("a play with each team member's own score", () => {
  const file = parsePlay(
    [
      [1, '10', { team: '0' }],
      [2, '15', { team: '0' }],
      [3, '7', { team: '1' }],
      [5, '7', { team: '1' }],
    ],
    { usesTeams: true },
  );

  test('adds up the scores of every team, even if they are equal', () => {
    expect(listResults(file)).toEqual(['Mia+Noé 25, Omar+Guest 14']);
  });

  test('reports each sum', () => {
    expect(file.adjustments).toMatchObject([
      { kind: 'teamScoresAdded', original: '10 + 15', result: '25' },
      { kind: 'teamScoresAdded', original: '7 + 7', result: '14' },
    ]);
  });
});

test('numbers the seats of one anonymous player', () => {
  const file = parsePlay([
    [5, '1'],
    [5, '2'],
    [5, '3', { anonymousName: 'Pia' }],
  ]);
  expect(listResults(file)).toEqual(['Guest 1, Guest 2 2, Pia 3']);
});

test('does not give a duplicate the name of another player', () => {
  const players = ['Mia', 'Mia', 'Mia 2'].map((name, index) => ({ id: index + 1, name }));
  const scores = players.map(({ id }) => [id, '0']);
  expect(listResults(parsePlay(scores, {}, { players }))).toEqual(['Mia 0, Mia 3 0, Mia 2 0']);
});

describe('two long names', () => {
  const players = [1, 2].map((id) => ({ id, name: `${'x'.repeat(35)}${id}` }));
  const file = parsePlay(TWO_SCORES, {}, { players });

  test('stay distinct when they are shortened', () => {
    expect(listResults(file)).toEqual([`${'x'.repeat(30)} 9*, ${'x'.repeat(28)} 2 4`]);
  });

  test('are reported', () => {
    expect(listAdjustmentKinds(file)).toEqual(['nameShortened', 'nameShortened']);
  });
});

describe('a long comment', () => {
  const file = parsePlay(TWO_SCORES, { comments: 'x'.repeat(2_001) });

  test('is shortened', () => {
    expect(file.matches[0].notes).toHaveLength(2_000);
  });

  test('is reported', () => {
    expect(listAdjustmentKinds(file)).toEqual(['notesShortened']);
  });
});

test('gives each game the open-ended rule that highestWins implies', () => {
  const [first, second] = parseImportFile(BG_STATS_JSON).matches;
  expect([first.game.winRule, second.game.winRule]).toEqual([
    'highest_open_ended',
    'lowest_open_ended',
  ]);
});

test.each([
  [false, true],
  [true, false],
])('with highestWins %j, joins the lowest-wins game of its name: %j', (highestWins, expected) => {
  const { matches } = parsePlay(TWO_SCORES, {}, { games: [{ id: 1, name: 'golf', highestWins }] });
  expect(matches[0].game.id === getTemplate('golf').id).toBe(expected);
});

test('derives an id from an invalid uuid', () => {
  expect(parsePlay(TWO_SCORES, { uuid: 'constructor' }).matches[0].id).toMatch(/^[\da-f-]{36}$/);
});

test.each([
  ['missingGame', { gameRefId: 99 }],
  ['missingPlayer', { playerScores: [{ playerRefId: 99 }] }],
  ['invalidDate', { playDate: '1900-01-01 00:00:00' }],
  ['invalidData', { playerScores: 'none' }],
  ['repeatedId', { uuid: 'first' }],
])('skips only the affected play with reason %s', (reason, fields) => {
  const plays = [createPlay(TWO_SCORES, { uuid: 'first' }), createPlay(TWO_SCORES, fields)];
  const { matches, skippedRows } = parseImportFile(createBgStatsText(plays));
  expect(matches).toHaveLength(1);
  expect(skippedRows).toMatchObject([{ reason, rowNumber: 2 }]);
});
