import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { matchSchema, getPlayedRounds } from '../records/match';
import { createRecordedMatch, createMatch } from './create';
import { changeMatchStart, finishMatch, reopenMatch } from './edits';
import { editParticipant } from './participantEdits';
import { getFinalTotals, getWinnerSeats, getMatchRanks } from './results';
import { addRound, editRound, createScores } from './roundEdits';

const WEEK_MS = 7 * 24 * 3_600_000;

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

test('a round edit gives a timestamp only to the score that changes', () => {
  const scores = createScores(activeMatch, [10, 6]);
  const { rounds } = editRound(activeMatch, roundId, { scores }, context.now + 9);
  expect(rounds[0].editedAt).toEqual({ 'scores:b': context.now + 9 });
});

test('an edit that changes nothing returns the same match', () => {
  const scores = createScores(activeMatch, [10, 5]);
  expect(editRound(activeMatch, roundId, { scores }, context.now + 9)).toBe(activeMatch);
});

test('a deleted round does not count', () => {
  expect(getFinalTotals(editRound(activeMatch, roundId, { deleted: true }, context.now))).toEqual([
    null,
    null,
  ]);
});

test('a round edit changes the computed winner of a finished match', () => {
  expect(
    getWinnerSeats(
      editRound(finishedMatch, roundId, { scores: createScores(activeMatch, [1, 2]) }, context.now),
    ),
  ).toEqual([1]);
});

test('a round edit keeps a manual winner', () => {
  const match = finishMatch(activeMatch, { winnerSeats: [0] }, context.now);
  expect(
    getWinnerSeats(
      editRound(match, roundId, { scores: createScores(activeMatch, [1, 2]) }, context.now),
    ),
  ).toEqual([0]);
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

test('a recorded total above MAX_ROUND_POINTS is stored unchanged', () => {
  const match = createRecordedMatch(
    { gameId: game.id, rules: game, competitors },
    { totals: [25_000, -3] },
    context,
  );
  expect(getFinalTotals(matchSchema.parse(match))).toEqual([25_000, -3]);
});

test('a recorded total is no played round', () => {
  const setup = { gameId: game.id, rules: game, competitors };
  expect(getPlayedRounds(createRecordedMatch(setup, { totals: [25_400, 0] }, context))).toEqual([]);
});

test('a match that is reopened and finished a week later keeps its duration', () => {
  const now = context.now + WEEK_MS;
  const match = finishMatch(reopenMatch(finishedMatch, now), {}, now + 60_000);
  expect(match.endedAt).toBe(finishedMatch.endedAt);
});

test('rounds that are played after reopening add their time to the duration', () => {
  const now = context.now + WEEK_MS;
  const resumedMatch = addRound(reopenMatch(finishedMatch, now), [1, 2], {
    ...context,
    now: now + 1,
  });
  expect(finishMatch(resumedMatch, {}, now + 60_000).endedAt).toBe(finishedMatch.endedAt + 60_000);
});

test('a finishing order chosen by hand gives the ranks', () => {
  expect(getMatchRanks(finishMatch(activeMatch, { ranks: [2, 1] }, context.now))).toEqual([2, 1]);
});

test('a participant who left ranks last, whatever their total', () => {
  const match = editParticipant(finishedMatch, 'a', { leftAt: context.now }, context.now);
  expect(getMatchRanks(match)).toEqual([2, 1]);
});

test('a clock before 1970 gives a valid match', () => {
  const earlyContext = { ...context, now: -WEEK_MS };
  const match = createMatch({ gameId: game.id, rules: game, competitors }, earlyContext);
  const endedMatch = finishMatch(addRound(match, [1, 2], earlyContext), {}, earlyContext.now);
  expect(matchSchema.safeParse(reopenMatch(endedMatch, earlyContext.now)).error).toBeUndefined();
});

test('a participant without any score has no total', () => {
  const match = builder.addMatch({
    game,
    competitors,
    rounds: [
      [3, null],
      [4, null],
    ],
  });
  expect(getFinalTotals(match)).toEqual([7, null]);
});
