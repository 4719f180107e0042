import { compareNewestFirst, getMatchRanks } from '../match/results';
import type { Match, MatchMode } from '../records/match';
import type { Roster } from '../roster/roster';
import { filterCountedMatches, indexParticipants, isDecisive } from './countedMatches';
import { indexPlayers } from './playerIndex';

export const INITIAL_RATING = 1_500;
const K_FACTOR = 32;

/** The unrounded rating after one match. */
export interface RatingPoint {
  time: number;
  rating: number;
}

interface RatedEntry {
  points: RatingPoint[];
  seat: number;
  rank: number;
  rating: number;
}

export function computeExpectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

function computeRatingChange(entry: RatedEntry, entries: readonly RatedEntry[]): number {
  let surplus = 0;
  let opponentCount = 0;
  for (const opponent of entries) {
    if (opponent.seat === entry.seat) continue;
    // 1 when ranked ahead of the opponent, 0.5 when tied, 0 when behind.
    const score = (1 + Math.sign(opponent.rank - entry.rank)) / 2;
    surplus += score - computeExpectedScore(entry.rating, opponent.rating);
    opponentCount++;
  }
  return opponentCount === 0 ? 0 : (K_FACTOR * surplus) / opponentCount;
}

/** `decisiveMatches` must be ordered oldest first. */
function replayMatches(
  decisiveMatches: readonly Match[],
  roster: Roster,
  indexCompetitors: typeof indexParticipants,
): Map<string, RatingPoint[]> {
  const pointsById = new Map<string, RatingPoint[]>();
  for (const match of decisiveMatches) {
    const ranks = getMatchRanks(match);
    const entries: RatedEntry[] = [];
    indexCompetitors(match, roster).forEach(({ seat }, id) => {
      const points = pointsById.get(id) ?? [];
      pointsById.set(id, points);
      const rating = points.at(-1)?.rating ?? INITIAL_RATING;
      entries.push({ points, seat, rank: ranks[seat] ?? 0, rating });
    });
    for (const entry of entries) {
      const rating = entry.rating + computeRatingChange(entry, entries);
      entry.points.push({ time: match.startedAt, rating });
    }
  }
  return pointsById;
}

/**
 * Returns each player's or each team's Elo rating after each of its decisive matches, oldest first.
 * `countedMatches` must be ordered newest first.
 */
export function computeRatingHistories(countedMatches: readonly Match[], roster: Roster, mode: MatchMode): ReadonlyMap<string, RatingPoint[]> {
  const matches = countedMatches.filter((match) => match.mode === mode && isDecisive(match));
  return replayMatches(matches.reverse(), roster, indexParticipants);
}

/**
 * Returns the unrounded Elo rating by player or team id. `matches` may be in any order and have any
 * status. A competitor without a decisive match is absent, and has `INITIAL_RATING`. With
 * `includesTeamMatches`, a side's members are rated against the other sides' members.
 */
export function computeRatings(matches: readonly Match[], roster: Roster, { includesTeamMatches = false } = {}): Map<string, number> {
  const decisiveMatches = filterCountedMatches(matches).filter(isDecisive).sort(compareNewestFirst).reverse();
  const pointsById = replayMatches(decisiveMatches, roster, includesTeamMatches ? indexPlayers : indexParticipants);
  return new Map(Array.from(pointsById, ([id, points]) => [id, points.at(-1)?.rating ?? INITIAL_RATING]));
}
