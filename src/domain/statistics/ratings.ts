import { compareNewestFirst, getMatchRanks } from '../match/results';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { filterCountedMatches, indexParticipants, isDecisive } from './countedMatches';

export const INITIAL_RATING = 1_500;
const K_FACTOR = 32;

export function computeExpectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

function applyMatch(ratings: Map<string, number>, match: Match, roster: Roster): void {
  const ranks = getMatchRanks(match);
  const entries = Array.from(indexParticipants(match, roster), ([id, { seat }]) => ({
    id,
    rank: ranks[seat] ?? 0,
    rating: ratings.get(id) ?? INITIAL_RATING,
  }));
  for (const entry of entries) {
    let change = 0;
    for (const opponent of entries) {
      if (opponent === entry) continue;
      // 1 when ranked ahead of the opponent, 0.5 when level, 0 when behind.
      const score = (1 + Math.sign(opponent.rank - entry.rank)) / 2;
      const expectedScore = computeExpectedScore(entry.rating, opponent.rating);
      change += (K_FACTOR / (entries.length - 1)) * (score - expectedScore);
    }
    ratings.set(entry.id, entry.rating + change);
  }
}

/**
 * Returns the unrounded Elo rating by player or team id. `matches` may be in any order and have any
 * status. A competitor without a decisive match is absent, and has `INITIAL_RATING`.
 */
export function computeRatings(matches: readonly Match[], roster: Roster): Map<string, number> {
  const ratings = new Map<string, number>();
  const ratedMatches = filterCountedMatches(matches).filter(isDecisive);
  for (const match of ratedMatches.sort(compareNewestFirst).reverse())
    applyMatch(ratings, match, roster);
  return ratings;
}
