import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { matchSchema } from '../records/match';
import { createRecordedMatch } from './create';
import { addRound, changeMatchStart, editRound, finishMatch, reopenMatch } from './edits';
import { getFinalTotals, getWinnerSeats } from './results';

const builder = new RecordBuilder({ now: Date.UTC(2026, 5, 1) });
const { context } = builder;
const game = builder.addGame('card');
const competitors = builder.addPlayers('Ana', 'Ben');
const activeMatch = builder.addMatch({ game, competitors, rounds: [[10, 5]], status: 'active' });
const finishedMatch = finishMatch(activeMatch, {}, context.now);
const roundId = activeMatch.rounds[0].id;

test('a new round comes last even when the clock is behind', () => {
  const { rounds } = addRound(activeMatch, [1, 2], { ...context, now: 0 });
  expect(rounds[1].createdAt).toBeGreaterThan(rounds[0].createdAt);
});

test('a round edit changes no timestamp but its own', () => {
  const { updatedAt, resultUpdatedAt } = activeMatch;
  expect(editRound(activeMatch, roundId, { points: [1, 2] }, context.now + 9)).toMatchObject({
    updatedAt,
    resultUpdatedAt,
    rounds: [{ updatedAt: context.now + 9 }],
  });
});

test('a deleted round does not count', () => {
  expect(getFinalTotals(editRound(activeMatch, roundId, { deleted: true }, context.now))).toEqual([
    null,
    null,
  ]);
});

test('a round edit changes the computed winner of a finished match', () => {
  expect(
    getWinnerSeats(editRound(finishedMatch, roundId, { points: [1, 2] }, context.now)),
  ).toEqual([1]);
});

test('a round edit leaves a manual winner alone', () => {
  const match = finishMatch(activeMatch, { winnerSeats: [0] }, context.now);
  expect(getWinnerSeats(editRound(match, roundId, { points: [1, 2] }, context.now))).toEqual([0]);
});

test('reopening clears the result', () => {
  expect(reopenMatch(finishedMatch, context.now)).toMatchObject({
    status: 'active',
    endedAt: null,
    winnerParticipantIds: [],
  });
});

test('changing the start keeps the duration', () => {
  const { startedAt, endedAt } = changeMatchStart(finishedMatch, 1_000, context.now);
  expect(endedAt - startedAt).toBe(finishedMatch.endedAt - finishedMatch.startedAt);
});

test('a recorded total beyond the round limit keeps its value in a valid match', () => {
  const match = createRecordedMatch(
    { gameId: game.id, rules: game, competitors },
    { totals: [25_000, -3] },
    context,
  );
  expect(getFinalTotals(matchSchema.parse(match))).toEqual([25_000, -3]);
});
