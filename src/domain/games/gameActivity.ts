import type { Match } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';

export interface GameActivity {
  matchCount: number;
  /** The players with the most wins. Team wins count only for a game without individual wins. */
  leaderIds: string[];
}

interface GameTally {
  matchCount: number;
  winCounts: Record<Match['mode'], Map<string, number>>;
}

function findLeaderIds(winCounts: ReadonlyMap<string, number>): string[] {
  const maxWinCount = Math.max(...winCounts.values());
  return [...winCounts.keys()].filter((id) => winCounts.get(id) === maxWinCount);
}

/** Has an entry for each game of `countedMatches`. */
export function computeGameActivity(
  countedMatches: readonly Match[],
  roster: Roster,
): ReadonlyMap<string, GameActivity> {
  const tallies = new Map<string, GameTally>();
  for (const { gameId, mode, participants, winnerParticipantIds } of countedMatches) {
    const tally = tallies.get(gameId) ?? {
      matchCount: 0,
      winCounts: { individual: new Map<string, number>(), teams: new Map<string, number>() },
    };
    tallies.set(gameId, tally);
    tally.matchCount++;
    const winCounts = tally.winCounts[mode];
    for (const { id, playerId, memberIds } of participants) {
      if (!winnerParticipantIds.includes(id)) continue;
      for (const storedId of playerId === null ? memberIds : [playerId]) {
        const winnerId = resolveId(roster, storedId);
        winCounts.set(winnerId, (winCounts.get(winnerId) ?? 0) + 1);
      }
    }
  }
  return new Map(
    Array.from(tallies, ([gameId, { matchCount, winCounts }]) => {
      const { individual, teams } = winCounts;
      return [
        gameId,
        { matchCount, leaderIds: findLeaderIds(individual.size > 0 ? individual : teams) },
      ];
    }),
  );
}
