import type { GameRules } from '../records/game';
import type { Match } from '../records/match';
import type { Round } from '../records/round';
import { getLeaderSeats } from '../scoring';
import { scoreHand, type BidEntry } from './bidsFormulas';
import { getHandHistory, hasBidInputs } from './bidsHands';
import { getBidsSettings, getHandSize } from './bidsHandSizes';
import { getContendingTotals, isGameRuleMet, replaceScores } from './shared';
import type { ScoreSheetModule } from './types';

/** `hands[handIndex][seat]` lists one entry per player of the seat. Returns points by hand and seat. */
export function computeBidPoints(
  rules: GameRules,
  hands: readonly (readonly (readonly BidEntry[])[])[],
): number[][] {
  const { formula } = getBidsSettings(rules);
  const initial = hands[0]?.flat().length ?? 0;
  const bagCounts: number[] = [];
  return hands.map((seats, handIndex) => {
    const handSize = getHandSize(rules, handIndex, { initial, current: seats.flat().length });
    return seats.map((entries, seat) => {
      const { points, bagCount } = scoreHand(formula, entries, handSize, bagCounts[seat] ?? 0);
      bagCounts[seat] = bagCount;
      return points;
    });
  });
}

function deriveRounds(match: Match): Round[] {
  const scoresByRound = new Map(
    getHandHistory(match).hands.map((hand) => [hand.round, hand.scores]),
  );
  return match.rounds.map((round) => {
    if (!hasBidInputs(round)) return round;
    const scores = [...(scoresByRound.get(round) ?? [])].map(
      ([key, { points }]) => [key, { points }] as const,
    );
    return replaceScores(round, Object.fromEntries(scores));
  });
}

function isEndRuleMet(match: Match): boolean {
  const rules = match.ruleSnapshot;
  const { completedCount, handCount } = getHandHistory(match);
  if (isGameRuleMet(match, completedCount)) return true;
  const isTied = getLeaderSeats(rules, getContendingTotals(match)).length > 1;
  return completedCount >= (handCount ?? Infinity) && !(isTied && rules.requiresSingleWinner);
}

export const bidsModule: ScoreSheetModule = {
  deriveRounds,
  countCompletedRounds: (match) => getHandHistory(match).completedCount,
  isEndRuleMet,
};
