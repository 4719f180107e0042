import { DEFAULT_RULES } from './records/game';
import { computeRanks, getMatchOutcome } from './scoring';

function getOutcome(rules, rounds) {
  return getMatchOutcome({ ...DEFAULT_RULES, ...rules }, rounds, rounds[0]?.length ?? 2);
}

describe('getMatchOutcome', () => {
  test('sums the points of each seat', () => {
    expect(
      getOutcome({ targetScore: 100 }, [
        [60, 20],
        [-5, 30],
      ]).totals,
    ).toEqual([55, 50]);
  });

  test('has no leader before the first round', () => {
    expect(getOutcome({ targetScore: 100 }, [])).toEqual({
      totals: [0, 0],
      leaderSeats: [],
      isEndRuleMet: false,
    });
  });

  test('gives shared winners when the top totals are equal', () => {
    expect(getOutcome({ targetScore: 50 }, [[50, 50, 40]])).toMatchObject({
      leaderSeats: [0, 1],
      isEndRuleMet: true,
    });
  });

  test.each(['lowest_at_end', 'lowest_open_ended'])(
    'lets the lowest total lead under %s',
    (winRule) => {
      expect(getOutcome({ winRule, targetScore: 100 }, [[36, 109]]).leaderSeats).toEqual([0]);
    },
  );

  test.each([
    ['highest_at_target below the target', { targetScore: 100 }, [[99, 0]], false],
    ['highest_at_target on the target', { targetScore: 100 }, [[100, 0]], true],
    ['highest_at_target at the round limit', { targetScore: 100, roundLimit: 1 }, [[1, 0]], true],
    [
      'lowest_at_end on the target',
      { winRule: 'lowest_at_end', targetScore: 100 },
      [[3, 100]],
      true,
    ],
    [
      'lowest_at_end at the round limit',
      { winRule: 'lowest_at_end', roundLimit: 1 },
      [[3, 4]],
      true,
    ],
    [
      'lowest_at_end before the round limit',
      { winRule: 'lowest_at_end', roundLimit: 2 },
      [[3, 4]],
      false,
    ],
    [
      'highest_after_rounds at the round limit',
      { winRule: 'highest_after_rounds', roundLimit: 1 },
      [[3, 4]],
      true,
    ],
    [
      'highest_after_rounds past a target',
      { winRule: 'highest_after_rounds', roundLimit: 2, targetScore: 1 },
      [[3, 4]],
      false,
    ],
    [
      'highest_open_ended past both limits',
      { winRule: 'highest_open_ended', roundLimit: 1, targetScore: 1 },
      [[3, 4]],
      false,
    ],
    ['a total on lossThreshold', { targetScore: 500, lossThreshold: -200 }, [[180, -200]], true],
    [
      'a total above lossThreshold',
      { targetScore: 500, lossThreshold: -200 },
      [[180, -199]],
      false,
    ],
    [
      'a tied lead with requiresSingleWinner',
      { targetScore: 50, requiresSingleWinner: true },
      [[60, 60]],
      false,
    ],
    [
      'a tie for second with requiresSingleWinner',
      { targetScore: 50, requiresSingleWinner: true },
      [[61, 60, 60]],
      true,
    ],
  ])('decides the end rule for %s', (_title, rules, rounds, expected) => {
    expect(getOutcome(rules, rounds).isEndRuleMet).toBe(expected);
  });
});

describe('computeRanks', () => {
  test('skips a rank after tied seats', () => {
    expect(computeRanks(DEFAULT_RULES, [50, 50, 40])).toEqual([1, 1, 3]);
  });

  test('puts a chosen winner ahead of an equal total', () => {
    expect(computeRanks(DEFAULT_RULES, [50, 50, 40], [1])).toEqual([2, 1, 3]);
  });

  test('puts a seat without a score last when the lowest wins', () => {
    expect(computeRanks({ ...DEFAULT_RULES, winRule: 'lowest_at_end' }, [null, 109, 36])).toEqual([
      3, 2, 1,
    ]);
  });
});
