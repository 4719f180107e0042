import { sortByName } from '../names';
import { PODIUM_RANK_COUNT, rankRows } from '../ranks';
import type { Match, MatchMode } from '../records/match';
import { getProfile, type Profile } from '../roster/profiles';
import type { Roster } from '../roster/roster';
import { isWinner } from './countedMatches';
import type { MatchScan } from './matchScan';
import { indexPlayers } from './playerIndex';
import { INITIAL_RATING } from './ratings';
import { compareByWins, countResult, type IdentifiedTally, type WinTally } from './tallies';

export interface RankingRow extends Profile, WinTally {
  /** Equal rows share a rank: 1, 1, 3. */
  rank: number;
  /** Rounded. Only present in the order by rating. */
  rating?: number;
}

/** Rows that `compare` finds equal are listed by name. */
function rankProfiles<Row extends Profile>(
  rows: readonly Row[],
  compare: (first: Row, second: Row) => number,
): (Row & { rank: number })[] {
  return rankRows(sortByName(rows), compare);
}

export function rankTallies(tallies: Iterable<IdentifiedTally>, roster: Roster): RankingRow[] {
  const rows = Array.from(tallies, ({ id, playedCount, winCount }) => ({
    ...getProfile(roster, id),
    playedCount,
    winCount,
  }));
  return rankProfiles(rows, compareByWins);
}

/** Ranks the players or the teams of a scan, by wins and then by win rate. */
export function rankByWins({ tallies }: MatchScan, roster: Roster, mode: MatchMode): RankingRow[] {
  return rankTallies(
    tallies.filter((tally) => tally.mode === mode),
    roster,
  );
}

/** Ranks the players, and counts a side's result for each of its members. */
export function rankWithTeamMatches(
  countedMatches: readonly Match[],
  roster: Roster,
): RankingRow[] {
  const talliesById = new Map<string, IdentifiedTally>();
  for (const match of countedMatches) {
    for (const [id, participant] of indexPlayers(match, roster))
      countResult(talliesById, id, isWinner(match, participant));
  }
  return rankTallies(talliesById.values(), roster);
}

/** Ratings are compared as they are displayed, so rows that look equal share a rank. */
export function rankByRating(
  rows: readonly RankingRow[],
  ratings: ReadonlyMap<string, number>,
): RankingRow[] {
  return rankProfiles(
    rows.map((row) => ({ ...row, rating: Math.round(ratings.get(row.id) ?? INITIAL_RATING) })),
    (first, second) => second.rating - first.rating,
  );
}

export function isTopThree({ rank }: RankingRow): boolean {
  return rank <= PODIUM_RANK_COUNT;
}
