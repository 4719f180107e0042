import { groupByKey } from '../groupByKey';
import { getFinalTotals, getMatchRanks } from '../match/results';
import type { Match } from '../records/match';
import { getProfile, type Profile } from '../roster/profiles';
import type { Roster } from '../roster/roster';
import { isWinner } from './countedMatches';
import { indexPlayers } from './playerIndex';
import { rankWithTeamMatches, type RankingRow } from './rankings';

/** Team matches count for each member. Equal players are all listed. */
export interface YearInReview {
  matchCount: number;
  mostPlayed: { gameId: string; matchCount: number } | undefined;
  bestPlayers: RankingRow[];
  longestStreak: { players: Profile[]; winCount: number } | undefined;
  /** The latest of equally close ones. */
  closestFinish: { match: Match; margin: number } | undefined;
}

function findLongestStreak(
  matches: readonly Match[],
  roster: Roster,
): YearInReview['longestStreak'] {
  const streaksById = new Map<string, number>();
  const longestById = new Map<string, number>();
  for (const match of matches) {
    for (const [id, participant] of indexPlayers(match, roster)) {
      const streak = isWinner(match, participant) ? (streaksById.get(id) ?? 0) + 1 : 0;
      streaksById.set(id, streak);
      longestById.set(id, Math.max(streak, longestById.get(id) ?? 0));
    }
  }
  const winCount = Math.max(0, ...longestById.values());
  const ids = [...longestById].filter(([, streak]) => streak === winCount).map(([id]) => id);
  return winCount > 1 ? { players: ids.map((id) => getProfile(roster, id)), winCount } : undefined;
}

/** The single winner's lead over the runner-up, and that lead as a share of their totals. */
function measureFinish(match: Match): { match: Match; margin: number; share: number }[] {
  if (match.winnerParticipantIds.length !== 1 || match.isWinnerManual) return [];
  const [ranks, totals] = [getMatchRanks(match), getFinalTotals(match)];
  const [first, second] = [totals[ranks.indexOf(1)] ?? null, totals[ranks.indexOf(2)] ?? null];
  if (first === null || second === null || first === second) return [];
  const margin = Math.abs(first - second);
  // Relative, or a game to 10 would always be closer than one to 500.
  return [{ match, margin, share: margin / Math.max(Math.abs(first), Math.abs(second)) }];
}

/** `countedMatches` must be ordered newest first. `year` is in the device's time zone. */
export function computeYearInReview(
  countedMatches: readonly Match[],
  roster: Roster,
  year: number,
): YearInReview {
  const [start, end] = [new Date(year, 0).getTime(), new Date(year + 1, 0).getTime()];
  const matches = countedMatches.filter(({ startedAt }) => startedAt >= start && startedAt < end);
  const games = [...groupByKey(matches, ({ gameId }) => gameId)].map(([gameId, { length }]) => ({
    gameId,
    matchCount: length,
  }));
  return {
    matchCount: matches.length,
    mostPlayed: games.sort((first, second) => second.matchCount - first.matchCount)[0],
    bestPlayers: rankWithTeamMatches(matches, roster).filter(
      ({ rank, winCount }) => rank === 1 && winCount > 0,
    ),
    longestStreak: findLongestStreak(matches, roster),
    closestFinish: matches
      .flatMap(measureFinish)
      .sort((first, second) => first.share - second.share)[0],
  };
}
