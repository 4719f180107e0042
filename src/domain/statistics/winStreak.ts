import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { indexParticipants, isWinner } from './countedMatches';

/**
 * Counts the consecutive wins of the single winner of `match`, up to and including it. 0 without such a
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

  const [winnerId] = winner;
  let streak = 0;
  for (const earlierMatch of countedMatches.slice(startIndex)) {
    const participant = indexParticipants(earlierMatch, roster).get(winnerId);
    if (!participant) continue;
    if (!isWinner(earlierMatch, participant)) break;
    streak++;
  }
  return streak;
}
