import { getMatchRanks } from '../match/results';
import type { Match, MatchMode } from '../records/match';
import type { Roster } from '../roster/roster';
import { indexParticipants, isDecisive } from './countedMatches';
import { computeExpectedScore, INITIAL_RATING } from './ratings';

const K_FACTOR = 32;

/** The unrounded rating after one match. */
export interface RatingPoint {
  time: number;
  rating: number;
}

interface RatedEntry {
  points: RatingPoint[];
  rank: number;
  rating: number;
}

function computeRatingChange(entry: RatedEntry, entries: readonly RatedEntry[]): number {
  let change = 0;
  for (const opponent of entries) {
    if (opponent === entry) continue;
    // 1 when ranked ahead of the opponent, 0.5 when tied, 0 when behind.
    const score = (1 + Math.sign(opponent.rank - entry.rank)) / 2;
    const expectedScore = computeExpectedScore(entry.rating, opponent.rating);
    change += (K_FACTOR / (entries.length - 1)) * (score - expectedScore);
  }
  return change;
}

/**
 * Returns each player's or each team's Elo rating after each of its decisive matches, oldest first.
 * `countedMatches` must be ordered newest first.
 */
export function computeRatingHistories(
  countedMatches: readonly Match[],
  roster: Roster,
  mode: MatchMode,
): ReadonlyMap<string, RatingPoint[]> {
  const pointsById = new Map<string, RatingPoint[]>();
  const ratedMatches = countedMatches.filter((match) => match.mode === mode && isDecisive(match));
  for (const match of ratedMatches.reverse()) {
    const ranks = getMatchRanks(match);
    const entries: RatedEntry[] = [];
    indexParticipants(match, roster).forEach(({ seat }, id) => {
      const points = pointsById.get(id) ?? [];
      pointsById.set(id, points);
      const rating = points.at(-1)?.rating ?? INITIAL_RATING;
      entries.push({ points, rank: ranks[seat] ?? 0, rating });
    });
    for (const entry of entries) {
      const rating = entry.rating + computeRatingChange(entry, entries);
      entry.points.push({ time: match.startedAt, rating });
    }
  }
  return pointsById;
}
