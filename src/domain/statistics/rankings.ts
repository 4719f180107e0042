import { sortByName } from '../names';
import { getCompetitorId, type Match, type MatchMode } from '../records/match';
import { getProfile, type Profile } from '../roster/profiles';
import { resolveId, type Roster } from '../roster/roster';
import { isWinner } from './countedMatches';
import { INITIAL_RATING } from './ratings';
import { compareByWins, type IdentifiedTally, type WinTally } from './tallies';

export interface RankingRow extends Profile, WinTally {
  /** Equal rows share a rank: 1, 1, 3. */
  rank: number;
  /** Rounded. Only present in the order by rating. */
  rating?: number;
}

/** The last matches keep a competitor whom a merge left with two seats from counting twice. */
interface WinCounter extends IdentifiedTally {
  lastPlayed: Match | null;
  lastWon: Match | null;
}

/** Rows that `compare` finds equal are listed by name. */
function assignRanks<Row extends Profile>(
  rows: readonly Row[],
  compare: (first: Row, second: Row) => number,
): (Row & { rank: number })[] {
  const sortedRows = sortByName(rows).sort(compare);
  let rank = 0;
  return sortedRows.map((row, index) => {
    const previousRow = sortedRows[index - 1];
    if (!previousRow || compare(previousRow, row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

export function rankTallies(tallies: Iterable<IdentifiedTally>, roster: Roster): RankingRow[] {
  const rows = Array.from(tallies, ({ id, playedCount, winCount }) => ({
    ...getProfile(roster, id),
    playedCount,
    winCount,
  }));
  return assignRanks(rows, compareByWins);
}

/** Ranks everyone who played one of `countedMatches` in `mode`, by wins and then by win rate. */
export function rankByWins(
  countedMatches: readonly Match[],
  roster: Roster,
  mode: MatchMode,
): RankingRow[] {
  // This loop visits every participant of the history, so it allocates nothing and follows each
  // id's merges once. A merged id and its kept id share one counter.
  const countersById = new Map<string, WinCounter>();
  function createCounter(id: string): WinCounter {
    const keptId = resolveId(roster, id);
    const counter = countersById.get(keptId) ?? {
      id: keptId,
      playedCount: 0,
      winCount: 0,
      lastPlayed: null,
      lastWon: null,
    };
    countersById.set(id, counter).set(keptId, counter);
    return counter;
  }

  for (const match of countedMatches) {
    if (match.mode !== mode) continue;
    for (const participant of match.participants) {
      const id = getCompetitorId(participant);
      const counter = countersById.get(id) ?? createCounter(id);
      if (counter.lastPlayed !== match) counter.playedCount++;
      counter.lastPlayed = match;
      if (counter.lastWon === match || !isWinner(match, participant)) continue;
      counter.winCount++;
      counter.lastWon = match;
    }
  }
  return rankTallies(new Set(countersById.values()), roster);
}

/** Ratings are compared as they are displayed, so rows that look equal share a rank. */
export function rankByRating(
  rows: readonly RankingRow[],
  ratings: ReadonlyMap<string, number>,
): RankingRow[] {
  return assignRanks(
    rows.map((row) => ({ ...row, rating: Math.round(ratings.get(row.id) ?? INITIAL_RATING) })),
    (first, second) => second.rating - first.rating,
  );
}

export function isTopThree({ rank }: RankingRow): boolean {
  return rank <= 3;
}
