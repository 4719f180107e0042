import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { computeRanks, getLeaderSeats } from '../scoring';
import { DEFAULT_RULES } from '../records/game';
import { correctResult } from './correctResult';
import { createRecordedMatch } from './create';
import {
  changeChoiceKind,
  findResultError,
  getFinishOptions,
  pickParticipant,
  RULE_CHOICE,
} from './resultChoice';
import { getFinalTotals, getWinnerSeats } from './results';
import { appendRound } from './roundEdits';

function createResult(...totals) {
  return {
    keys: totals.map((_, seat) => 'abcd'[seat]),
    totals,
    ranks: computeRanks(DEFAULT_RULES, totals),
    winnerSeats: getLeaderSeats(DEFAULT_RULES, totals),
  };
}

function createChoice(result, kind, keys) {
  const choice = changeChoiceKind(RULE_CHOICE, kind, result);
  return [...keys].reduce((current, key) => pickParticipant(current, key, result), choice);
}

test.each([
  ['the leader leaves the win to the scores', [50, 40, 30], 'rule', 'a', {}],
  ['the other side makes it the winner', [100, 80], 'rule', 'b', { winnerSeats: [1] }],
  ['one of two tied leaders breaks the tie', [50, 50, 30], 'rule', 'a', { winnerSeats: [0] }],
  ['a second participant replaces the first', [50, 40, 30], 'rule', 'bc', { winnerSeats: [2] }],
  ['another participant shares a shared win', [50, 40, 30], 'shared', 'c', { winnerSeats: [0, 2] }],
  ['all but the last gives a full order', [null, null, null], 'order', 'ca', { ranks: [2, 3, 1] }],
  [
    'only the first leaves the rest to the scores',
    [40, 50, 30],
    'order',
    'c',
    { ranks: [3, 2, 1] },
  ],
])('a tap on %s', (_, totals, kind, keys, expected) => {
  const result = createResult(...totals);
  expect(getFinishOptions(createChoice(result, kind, keys), result)).toEqual(expected);
});

test('a required order is incomplete while two participants have neither score nor rank', () => {
  const result = createResult(null, null, null);
  const errors = ['a', 'ab'].map((keys) =>
    findResultError(createChoice(result, 'order', keys), result, { requiresOrder: true }),
  );
  expect(errors).toEqual(['orderRequired', null]);
});

describe('correctResult', () => {
  const builder = new RecordBuilder();
  const { now } = builder.context;
  const game = builder.addGame('card');
  const competitors = builder.addPlayers('Ana', 'Ben');

  test('replaces a total that is spread over several rounds', () => {
    const setup = { gameId: game.id, rules: game, competitors };
    const recorded = createRecordedMatch(setup, { totals: [9_999, 500] }, builder.context);
    const spread = appendRound(
      recorded,
      { id: 'rest', kind: 'total', scores: { a: { points: 1 } } },
      now,
    );

    const match = correctResult(spread, { totals: new Map([['a', 400]]) }, now);

    expect([getFinalTotals(match), getWinnerSeats(match)]).toEqual([[400, 500], [1]]);
  });

  test('keeps the time span of the match', () => {
    const played = builder.addMatch({ game, competitors, rounds: [[60, 20]] });
    const choice = { kind: 'single', keys: ['b'] };

    const match = correctResult(played, { totals: new Map(), choice }, now + 86_400_000);

    expect(match).toMatchObject({ startedAt: played.startedAt, endedAt: played.endedAt });
  });
});
