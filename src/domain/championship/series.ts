import type { MatchSetup } from '../match/create';
import { listRankedParticipants } from '../match/results';
import { rankRows } from '../ranks';
import type { Championship } from '../records/championship';
import { getCompetitorId, type Match } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { getEntrantKey, resolveEntrants, type Entrants } from './entrants';

export const MIN_SERIES_PARTICIPANT_COUNT = 3;

interface SeriesTally {
  entrantId: string;
  playedCount: number;
  winCount: number;
  standingPoints: number;
  isWithdrawn: boolean;
}

export interface SeriesRow extends SeriesTally {
  rank: number;
}

export interface Series {
  rows: SeriesRow[];
  /** The latest start first. Reopening a match keeps its position. */
  matches: Match[];
  activeMatches: Match[];
}

function compareTallies(first: SeriesTally, second: SeriesTally): number {
  return (
    Number(first.isWithdrawn) - Number(second.isWithdrawn) ||
    second.standingPoints - first.standingPoints ||
    second.winCount - first.winCount
  );
}

/** Results typed in for one past day can share a start. They are ordered as they were created. */
function compareLatestStarted(first: Match, second: Match): number {
  return (
    second.startedAt - first.startedAt ||
    (second.baseUpdatedAt ?? 0) - (first.baseUpdatedAt ?? 0) ||
    (first.id < second.id ? 1 : -1)
  );
}

/**
 * Orders by points, then by wins. A match that nobody won awards no points. Entrants that were merged
 * into one share a row.
 */
export function resolveSeries(
  { scoring }: Championship,
  matches: readonly Match[],
  entrants: Entrants,
): Series {
  const talliesById = new Map(
    entrants.slots.map(({ holderId, isWithdrawn }) => {
      const entrantId = getEntrantKey(entrants, holderId);
      return [
        entrantId,
        { entrantId, playedCount: 0, winCount: 0, standingPoints: 0, isWithdrawn },
      ];
    }),
  );
  for (const match of matches.filter(({ status }) => status === 'finished')) {
    const hasWinner = match.winnerParticipantIds.length > 0;
    // A merge can leave an entrant with two seats, of which the better one counts.
    const countedTallies = new Set<SeriesTally>();
    for (const participant of listRankedParticipants(match)) {
      const tally = talliesById.get(getEntrantKey(entrants, getCompetitorId(participant)));
      if (!tally || countedTallies.has(tally)) continue;
      countedTallies.add(tally);
      tally.playedCount++;
      if (hasWinner) tally.standingPoints += scoring.pointsByRank[participant.rank - 1] ?? 0;
      if (match.winnerParticipantIds.includes(participant.id)) tally.winCount++;
    }
  }

  const sortedMatches = [...matches].sort(compareLatestStarted);
  return {
    rows: rankRows([...talliesById.values()], compareTallies),
    matches: sortedMatches,
    activeMatches: sortedMatches.filter(({ status }) => status === 'active'),
  };
}

/** True if a match with `setup` counts in `championship`, as one more match of a running series. */
export function canJoinSeries(
  championship: Championship,
  { gameId, competitors }: Pick<MatchSetup, 'gameId' | 'competitors'>,
  roster: Roster,
): boolean {
  const entrantIds = resolveEntrants(championship, roster).activeIds.map((id) =>
    resolveId(roster, id),
  );
  return (
    championship.format.kind === 'series' &&
    !championship.decisions.isSeriesEnded &&
    championship.gameId === gameId &&
    competitors.length >= MIN_SERIES_PARTICIPANT_COUNT &&
    competitors.every(({ id }) => id !== undefined && entrantIds.includes(resolveId(roster, id)))
  );
}
