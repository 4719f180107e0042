import isEqual from 'fast-deep-equal';
import type { Match, Participant } from '../records/match';
import type { Round } from '../records/round';
import { isEndRuleMetByTotals } from '../scoring';

/** Returns the participants who have not left, in seat order. */
export function getPresentParticipants({ participants }: Match): Participant[] {
  return participants.filter(({ leftAt }) => leftAt === undefined);
}

/** By seat; `null` for a participant who left or has no score, and so cannot win by the rule. */
export function getContendingTotals({ participants }: Match): (number | null)[] {
  return participants.map(({ leftAt, finalTotal }) => (leftAt === undefined ? finalTotal : null));
}

/** The game's own end rule: its target, round limit, loss threshold and single winner. */
export function isGameRuleMet(match: Match, completedRoundCount: number): boolean {
  return isEndRuleMetByTotals(match.ruleSnapshot, getContendingTotals(match), completedRoundCount);
}

/** For `deriveRounds`: returns `round` itself if it already holds `scores`. */
export function replaceScores(round: Round, scores: Round['scores']): Round {
  return isEqual(round.scores, scores) ? round : { ...round, scores };
}
