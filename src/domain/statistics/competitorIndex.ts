import type { Match, MatchMode } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { forEachInSteps, type Task } from '../task';
import { scanMatches } from './matchScan';
import { rankByWins, type RankingRow } from './rankings';
import { computeRatingHistories, type RatingPoint } from './ratings';

/** What the pages of players and teams need from the whole history. Keys are canonical ids. */
export interface CompetitorIndex {
  /** Newest first. A player's list includes their matches in teams and ad hoc pairs. */
  matchesById: ReadonlyMap<string, Match[]>;
  rankings: Record<MatchMode, RankingRow[]>;
  ratingHistories: Record<MatchMode, ReadonlyMap<string, RatingPoint[]>>;
}

function* groupMatches(matches: readonly Match[], roster: Roster): Task<Map<string, Match[]>> {
  const matchesById = new Map<string, Match[]>();
  function addMatch(storedId: string, match: Match): void {
    const id = resolveId(roster, storedId);
    const ownMatches = matchesById.get(id);
    if (!ownMatches) matchesById.set(id, [match]);
    // A merge can leave a competitor with two seats in one match.
    else if (ownMatches.at(-1) !== match) ownMatches.push(match);
  }

  yield* forEachInSteps(matches, (match) => {
    for (const { playerId, teamId, memberIds } of match.participants)
      for (const id of [playerId, teamId, ...memberIds]) if (id !== null) addMatch(id, match);
  });
  return matchesById;
}

/** `countedMatches` must be ordered newest first. */
export function* indexCompetitors(
  countedMatches: readonly Match[],
  roster: Roster,
): Task<CompetitorIndex> {
  const scan = scanMatches(countedMatches, roster);
  return {
    rankings: {
      individual: rankByWins(scan, roster, 'individual'),
      teams: rankByWins(scan, roster, 'teams'),
    },
    matchesById: yield* groupMatches(countedMatches, roster),
    ratingHistories: {
      individual: yield* computeRatingHistories(countedMatches, roster, 'individual'),
      teams: yield* computeRatingHistories(countedMatches, roster, 'teams'),
    },
  };
}
