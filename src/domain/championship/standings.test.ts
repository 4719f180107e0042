import fc from 'fast-check';
import { DEFAULT_SCORING } from '../records/championship';
import { computeStandings } from './standings';

/** The higher total wins unless `winnerIds` says otherwise. */
function createResult(firstId, firstTotal, secondId, secondTotal, winnerIds) {
  const leaderIds = [firstTotal >= secondTotal && firstId, secondTotal >= firstTotal && secondId];
  return {
    entrantIds: [firstId, secondId],
    totals: [firstTotal, secondTotal],
    winnerIds: winnerIds ?? leaderIds.filter(Boolean),
  };
}

function computeRows(entrantIds, results, options = {}) {
  return computeStandings({
    ...DEFAULT_SCORING,
    isLowestWins: false,
    entrantIds: [...entrantIds],
    results,
    ...options,
  });
}

const listRanks = (rows) => rows.map(({ rank, entrantId }) => `${rank}${entrantId}`).join(' ');

// Each of a, b and c wins once.
const CIRCULAR_RESULTS = [
  createResult('a', 100, 'b', 90),
  createResult('b', 100, 'c', 40),
  createResult('c', 100, 'a', 80),
];

// a and b win twice. a beat b, and b has the better score difference.
const TIED_PAIR_RESULTS = [
  createResult('a', 100, 'b', 99),
  createResult('a', 100, 'c', 99),
  createResult('b', 100, 'c', 0),
  createResult('b', 100, 'd', 0),
];

test('sums an entrant’s results into its row', () => {
  const results = [
    createResult('a', 100, 'b', 60),
    createResult('c', 70, 'a', 70),
    createResult('a', 20, 'd', 105),
  ];

  expect(computeRows('abcd', results)[0]).toMatchObject({
    entrantId: 'a',
    playedCount: 3,
    winCount: 1,
    drawCount: 1,
    lossCount: 1,
    pointsFor: 190,
    pointsAgainst: 235,
    scoreDifference: -45,
    standingPoints: 3,
  });
});

test('uses the given points for a win and a draw', () => {
  const results = [createResult('a', 1, 'b', 0), createResult('b', 1, 'c', 1)];

  const rows = computeRows('abc', results, { pointsForWin: 5, pointsForDraw: 2 });

  expect(rows.map(({ standingPoints }) => standingPoints)).toEqual([5, 2, 2]);
});

test('counts a result without a winner as a loss for both', () => {
  const rows = computeRows('ab', [createResult('a', 0, 'b', 0, [])]);

  expect(rows.map(({ lossCount }) => lossCount)).toEqual([1, 1]);
});

test('puts head to head before score difference by default', () => {
  const rows = computeRows('badc', TIED_PAIR_RESULTS);

  expect(rows[0]).toMatchObject({ entrantId: 'a', decidingTieBreak: 'head_to_head' });
});

test('applies the tie-breaks in the given order', () => {
  const tieBreaks = ['score_difference', 'head_to_head'];

  const rows = computeRows('abcd', TIED_PAIR_RESULTS, { tieBreaks });

  expect(rows[0]).toMatchObject({ entrantId: 'b', decidingTieBreak: 'score_difference' });
});

test('decides a three-way tie by the results among the three', () => {
  const results = [
    createResult('c', 100, 'b', 99),
    createResult('c', 100, 'a', 99),
    createResult('b', 100, 'a', 99),
    createResult('b', 100, 'd', 50),
    createResult('a', 100, 'd', 0),
    createResult('a', 100, 'e', 0),
  ];

  expect(listRanks(computeRows('abcde', results).slice(0, 3))).toBe('1c 2b 3a');
});

test('falls back to score difference when a three-way tie is circular', () => {
  const rows = computeRows('abc', CIRCULAR_RESULTS);

  expect(rows.map(({ entrantId, decidingTieBreak }) => [entrantId, decidingTieBreak])).toEqual([
    ['b', 'score_difference'],
    ['a', 'score_difference'],
    ['c', null],
  ]);
});

test('applies head to head again to those that it left tied', () => {
  // All have 2 wins. Among the four, a and b have 2, and c and d have 1.
  const results = [
    createResult('a', 100, 'b', 99),
    createResult('a', 100, 'c', 99),
    createResult('b', 100, 'c', 0),
    createResult('b', 100, 'd', 0),
    createResult('c', 100, 'd', 99),
    createResult('d', 100, 'a', 99),
    createResult('c', 100, 'e', 99),
    createResult('d', 100, 'e', 0),
  ];

  expect(listRanks(computeRows('edcba', results))).toBe('1a 2b 3c 4d 5e');
});

test('falls back to points scored when the differences are equal', () => {
  const results = [createResult('a', 100, 'c', 90), createResult('b', 120, 'd', 110)];

  expect(listRanks(computeRows('abcd', results))).toBe('1b 2a 3d 4c');
});

test('prefers the lower score difference in a lowest-wins game', () => {
  const results = [createResult('a', 90, 'c', 100, ['a']), createResult('b', 95, 'd', 130, ['b'])];

  expect(listRanks(computeRows('abcd', results, { isLowestWins: true }))).toBe('1b 2a 3c 4d');
});

test('prefers fewer points scored in a lowest-wins game', () => {
  const results = [createResult('a', 110, 'c', 120, ['a']), createResult('b', 90, 'd', 100, ['b'])];

  expect(listRanks(computeRows('abcd', results, { isLowestWins: true }))).toBe('1b 2a 3d 4c');
});

test('gives a shared rank to entrants that nothing separates', () => {
  const results = [createResult('a', 100, 'c', 90), createResult('b', 100, 'd', 90)];

  expect(listRanks(computeRows('abcd', results))).toBe('1a 1b 3c 3d');
});

test('does not depend on the order of the results', () => {
  const cases = fc.integer({ min: 3, max: 32 }).chain((entrantCount) => {
    const entrantIds = Array.from({ length: entrantCount }, (_, index) => `e${index}`);
    // Totals from a small range make ties common.
    const result = fc
      .tuple(fc.shuffledSubarray(entrantIds, { minLength: 2, maxLength: 2 }), fc.nat(2), fc.nat(2))
      .map(([ids, firstTotal, secondTotal]) =>
        createResult(ids[0], firstTotal, ids[1], secondTotal),
      );
    return fc.array(result, { maxLength: 80, size: 'max' }).chain((results) =>
      fc.record({
        entrantIds: fc.constant(entrantIds),
        results: fc.constant(results),
        shuffledResults: fc.shuffledSubarray(results, { minLength: results.length }),
        tieBreaks: fc.shuffledSubarray(DEFAULT_SCORING.tieBreaks),
        isLowestWins: fc.boolean(),
      }),
    );
  });

  fc.assert(
    fc.property(cases, ({ entrantIds, results, shuffledResults, ...options }) => {
      expect(computeRows(entrantIds, shuffledResults, options)).toEqual(
        computeRows(entrantIds, results, options),
      );
    }),
    { seed: 6 },
  );
});

test('most wins puts one win above two draws', () => {
  const results = [
    createResult('a', 50, 'c', 50),
    createResult('a', 50, 'd', 50),
    createResult('b', 60, 'c', 50),
  ];

  expect(listRanks(computeRows('abcd', results, { tieBreaks: ['most_wins'] }))).toBe('1b 2a 3c 3d');
});

test('score difference among the tied ignores their other matches', () => {
  const results = [
    ...CIRCULAR_RESULTS,
    ...[...'abc'].map((id) => createResult(id, id === 'c' ? 900 : 100, 'd', 0)),
  ];

  expect(listRanks(computeRows('abcd', results, { tieBreaks: ['tied_score_difference'] }))).toBe(
    '1b 2a 3c 4d',
  );
});

test('Buchholz prefers the entrant whose opponents have more points', () => {
  const results = [createResult('a', 1, 'd', 0), createResult('b', 1, 'c', 0)];

  const rows = computeRows('abcd', results, {
    tieBreaks: ['buchholz'],
    byeIds: ['c'],
    pointsForWin: 3,
  });

  expect(rows.slice(0, 3).map(({ entrantId, buchholz }) => entrantId + buchholz)).toEqual([
    'b3',
    'c3',
    'a0',
  ]);
});

test('a bye is worth a win', () => {
  expect(computeRows('ab', [], { byeIds: ['b'] })[0]).toMatchObject({
    entrantId: 'b',
    winCount: 1,
    standingPoints: 2,
  });
});
