import { groupByKey } from '../groupByKey';
import { getFinalTotals, getMatchRanks } from '../match/results';
import { isInRange } from '../periods';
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

interface Finish {
  match: Match;
  /** The single winner's lead over the runner-up. */
  margin: number;
  /** `margin` divided by the larger total, or a game to 10 would always be closer than one to 500. */
  relativeMargin: number;
}

function measureFinish(match: Match): Finish | null {
  if (match.winnerParticipantIds.length !== 1 || match.isWinnerManual) return null;
  const ranks = getMatchRanks(match);
  const totals = getFinalTotals(match);
  const winnerTotal = totals[ranks.indexOf(1)] ?? null;
  const runnerUpTotal = totals[ranks.indexOf(2)] ?? null;
  if (winnerTotal === null || runnerUpTotal === null || winnerTotal === runnerUpTotal) return null;
  const margin = Math.abs(winnerTotal - runnerUpTotal);
  const largerTotal = Math.max(Math.abs(winnerTotal), Math.abs(runnerUpTotal));
  return { match, margin, relativeMargin: margin / largerTotal };
}

/** `countedMatches` must be ordered newest first. `year` is in the device's time zone. */
export function computeYearInReview(
  countedMatches: readonly Match[],
  roster: Roster,
  year: number,
): YearInReview {
  const range = { start: new Date(year, 0).getTime(), end: new Date(year + 1, 0).getTime() };
  const matches = countedMatches.filter(({ startedAt }) => isInRange(startedAt, range));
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
      .map(measureFinish)
      .filter((finish) => finish !== null)
      .sort((first, second) => first.relativeMargin - second.relativeMargin)[0],
  };
}
