import type { GameRules } from '../records/game';
import { getCountedRounds, type Match } from '../records/match';
import { getPresentParticipants } from '../scoreSheets/shared';
import { isLowestWins } from '../scoring';
import { editRound, upsertRound } from './roundEdits';

// Fixed ids, so that two devices that each create the round write the same one.
export const START_ROUND = { id: 'start', kind: 'start' } as const;
const TOTAL_ROUND = { id: 'total', kind: 'total' } as const;

/** What every participant has before the first entry. */
export function getInitialTotal({ scoreSheet }: GameRules): number {
  return scoreSheet.kind === 'counter' ? scoreSheet.startingScore : 0;
}

function findStartingPoints(match: Match, key: string): number | undefined {
  return getCountedRounds(match).find(({ id }) => id === START_ROUND.id)?.scores[key]?.points;
}

export function getStartingTotal(match: Match, key: string): number {
  return findStartingPoints(match, key) ?? getInitialTotal(match.ruleSnapshot);
}

export function setStartingTotal(match: Match, key: string, total: number, now: number): Match {
  // The usual 0 is not stored, since a score would put the participant in the ranking.
  const points = total === 0 && getInitialTotal(match.ruleSnapshot) === 0 ? undefined : total;
  if (points === findStartingPoints(match, key)) return match;
  const scores = { [key]: points === undefined ? undefined : { points } };
  return upsertRound(match, START_ROUND, { scores }, now);
}

/** Leaves out those who left, and the participant with `ownKey`. */
export function getLastRankedTotal(match: Match, ownKey?: string): number | null {
  const totals = getPresentParticipants(match)
    .filter(({ key }) => key !== ownKey)
    .flatMap(({ finalTotal }) => finalTotal ?? []);
  if (totals.length === 0) return null;
  return isLowestWins(match.ruleSnapshot) ? Math.max(...totals) : Math.min(...totals);
}

/** Removes the participant's scores from the rounds that were not played, such as totals. */
export function clearUnplayedScores(match: Match, key: string, now: number): Match {
  return getCountedRounds(match)
    .filter(({ kind, scores }) => kind && scores[key])
    .reduce(
      (current, { id }) => editRound(current, id, { scores: { [key]: undefined } }, now),
      match,
    );
}

/** For a match without played rounds, whose totals can be spread over several rounds. */
export function setRecordedTotal(
  match: Match,
  key: string,
  points: number | null,
  now: number,
): Match {
  const clearedMatch = clearUnplayedScores(match, key, now);
  if (points === null) return clearedMatch;
  const totalRound = getCountedRounds(match).find(({ kind }) => kind === 'total') ?? TOTAL_ROUND;
  return upsertRound(clearedMatch, totalRound, { scores: { [key]: { points } } }, now);
}
