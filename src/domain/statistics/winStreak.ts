import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { indexParticipants, isWinner } from './countedMatches';

/**
 * Counts the wins in a row of the single winner of `match`, up to and including it. 0 without such a
 * winner. `countedMatches` must be ordered newest first.
 */
export function countWinStreak(
  countedMatches: readonly Match[],
  roster: Roster,
  match: Match,
): number {
  const winner = [...indexParticipants(match, roster)].find(([, participant]) =>
    isWinner(match, participant),
  );
  const startIndex = countedMatches.findIndex(({ id }) => id === match.id);
  if (!winner || match.winnerParticipantIds.length > 1 || startIndex < 0) return 0;

  let streak = 0;
  for (const earlierMatch of countedMatches.slice(startIndex)) {
    const participant = indexParticipants(earlierMatch, roster).get(winner[0]);
    if (participant && !isWinner(earlierMatch, participant)) break;
    if (participant) streak++;
  }
  return streak;
}
