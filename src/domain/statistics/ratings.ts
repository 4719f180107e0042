import { compareNewestFirst, getMatchRanks } from '../match/results';
import type { Match, MatchMode } from '../records/match';
import type { Roster } from '../roster/roster';
import { forEachInSteps, runTask, type Task } from '../task';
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
  /** The sum of the actual minus the expected score against each opponent. */
  surplus: number;
  opponentCount: number;
}

export function computeExpectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

/** Adds the game between two entries to both: what one gains, the other loses. */
function addPairResult(first: RatedEntry, second: RatedEntry): void {
  // 1 when ranked ahead of the opponent, 0.5 when tied, 0 when behind.
  const score = (1 + Math.sign(second.rank - first.rank)) / 2;
  const surplus = score - computeExpectedScore(first.rating, second.rating);
  first.surplus += surplus;
  second.surplus -= surplus;
  first.opponentCount++;
  second.opponentCount++;
}

/** `decisiveMatches` must be ordered oldest first. */
function* replayMatches(
  decisiveMatches: readonly Match[],
  roster: Roster,
  indexSeats: typeof indexParticipants,
): Task<Map<string, RatingPoint[]>> {
  const pointsById = new Map<string, RatingPoint[]>();
  yield* forEachInSteps(decisiveMatches, (match) => {
    const ranks = getMatchRanks(match);
    const entries: RatedEntry[] = [];
    indexSeats(match, roster).forEach(({ seat }, id) => {
      const points = pointsById.get(id) ?? [];
      pointsById.set(id, points);
      const rating = points.at(-1)?.rating ?? INITIAL_RATING;
      const entry = { points, seat, rank: ranks[seat] ?? 0, rating, surplus: 0, opponentCount: 0 };
      for (const other of entries) if (other.seat !== seat) addPairResult(entry, other);
      entries.push(entry);
    });
    for (const { points, rating, surplus, opponentCount } of entries) {
      const change = opponentCount === 0 ? 0 : (K_FACTOR * surplus) / opponentCount;
      points.push({ time: match.startedAt, rating: rating + change });
    }
  });
  return pointsById;
}

/**
 * Returns each player's or each team's Elo rating after each of its decisive matches, oldest first.
 * `countedMatches` must be ordered newest first.
 */
export function computeRatingHistories(
  countedMatches: readonly Match[],
  roster: Roster,
  mode: MatchMode,
): Task<ReadonlyMap<string, RatingPoint[]>> {
  const matches = countedMatches.filter((match) => match.mode === mode && isDecisive(match));
  return replayMatches(matches.reverse(), roster, indexParticipants);
}

/**
 * Returns the unrounded Elo rating by player or team id. `matches` may be in any order and have any
 * status. A competitor without a decisive match is absent, and has `INITIAL_RATING`. With
 * `includesTeamMatches`, a side's members are rated against the other sides' members.
 */
export function computeRatings(
  matches: readonly Match[],
  roster: Roster,
  { includesTeamMatches = false } = {},
): Map<string, number> {
  const decisiveMatches = filterCountedMatches(matches)
    .filter(isDecisive)
    .sort(compareNewestFirst)
    .reverse();
  const pointsById = runTask(
    replayMatches(decisiveMatches, roster, includesTeamMatches ? indexPlayers : indexParticipants),
  );
  return new Map(
    Array.from(pointsById, ([id, points]) => [id, points.at(-1)?.rating ?? INITIAL_RATING]),
  );
}
