import type { Match } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { isWinner } from '../statistics/countedMatches';

export interface GameActivity {
  matchCount: number;
  /** The players with the most wins. Team wins count only for a game without individual wins. */
  leaderIds: string[];
}

/** By player id as stored. */
type WinCounts = Record<string, number>;

interface GameTally extends Record<Match['mode'], WinCounts> {
  matchCount: number;
}

/** By game id. Independent of the roster, so that editing a player does not read the history again. */
export type GameTallies = Readonly<Record<string, GameTally>>;

export function tallyGames(countedMatches: readonly Match[]): GameTallies {
  const tallies: Record<string, GameTally> = {};
  for (const match of countedMatches) {
    const tally = tallies[match.gameId] ?? { matchCount: 0, individual: {}, teams: {} };
    tallies[match.gameId] = tally;
    const winCounts = tally[match.mode];
    tally.matchCount++;
    for (const participant of match.participants) {
      if (!isWinner(match, participant)) continue;
      const { playerId, memberIds } = participant;
      if (playerId !== null) winCounts[playerId] = (winCounts[playerId] ?? 0) + 1;
      else for (const id of memberIds) winCounts[id] = (winCounts[id] ?? 0) + 1;
    }
  }
  return tallies;
}

function findLeaderIds(storedCounts: WinCounts, roster: Roster): string[] {
  const winCounts = new Map<string, number>();
  for (const [storedId, winCount] of Object.entries(storedCounts)) {
    const id = resolveId(roster, storedId);
    winCounts.set(id, (winCounts.get(id) ?? 0) + winCount);
  }
  const maxWinCount = Math.max(...winCounts.values());
  return [...winCounts.keys()].filter((id) => winCounts.get(id) === maxWinCount);
}

/** Has an entry for each game of `tallies`. */
export function computeGameActivity(
  tallies: GameTallies,
  roster: Roster,
): ReadonlyMap<string, GameActivity> {
  return new Map(
    Object.entries(tallies).map(([gameId, { matchCount, individual, teams }]) => {
      const winCounts = Object.keys(individual).length > 0 ? individual : teams;
      return [gameId, { matchCount, leaderIds: findLeaderIds(winCounts, roster) }];
    }),
  );
}
