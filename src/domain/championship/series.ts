import type { MatchSetup } from '../match/create';
import { getMatchRanks } from '../match/results';
import type { Championship } from '../records/championship';
import { getCompetitorId, type Match } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { listAllEntrantIds } from './entrants';
import { compareFirstFinished } from './fixtures';

export const MIN_SERIES_PARTICIPANT_COUNT = 3;

interface SeriesTally {
  entrantId: string;
  playedCount: number;
  winCount: number;
  standingPoints: number;
}

export interface SeriesRow extends SeriesTally {
  rank: number;
}

export interface Series {
  rows: SeriesRow[];
  /** Active matches first, then the latest finished. */
  matches: Match[];
  activeMatches: Match[];
}

/** Returns the standing points of each seat. A match that nobody won awards none. */
function getSeriesPoints(match: Match, pointsByRank: readonly number[]): number[] {
  const hasWinner = match.winnerParticipantIds.length > 0;
  return getMatchRanks(match).map((rank) => (hasWinner ? (pointsByRank[rank - 1] ?? 0) : 0));
}

function compareTallies(first: SeriesTally, second: SeriesTally): number {
  return second.standingPoints - first.standingPoints || second.winCount - first.winCount;
}

/** Orders by points, then by wins. Entrants that were merged into one share a row. */
export function resolveSeries(
  { entrantIds, scoring }: Championship,
  matches: readonly Match[],
  roster: Roster,
): Series {
  const talliesById = new Map(
    entrantIds
      .map((id) => resolveId(roster, id))
      .map((entrantId) => [
        entrantId,
        { entrantId, playedCount: 0, winCount: 0, standingPoints: 0 },
      ]),
  );
  for (const match of matches.filter(({ status }) => status === 'finished')) {
    const points = getSeriesPoints(match, scoring.pointsByRank);
    for (const participant of match.participants) {
      const tally = talliesById.get(resolveId(roster, getCompetitorId(participant)));
      if (!tally) continue;
      tally.playedCount++;
      tally.standingPoints += points[participant.seat] ?? 0;
      if (match.winnerParticipantIds.includes(participant.id)) tally.winCount++;
    }
  }

  const tallies = [...talliesById.values()].sort(compareTallies);
  const sortedMatches = [...matches].sort(compareFirstFinished).reverse();
  return {
    rows: tallies.map((tally) => ({
      ...tally,
      rank: 1 + tallies.findIndex((other) => compareTallies(other, tally) === 0),
    })),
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
  const entrantIds = listAllEntrantIds(championship).map((id) => resolveId(roster, id));
  return (
    championship.format.kind === 'series' &&
    !championship.decisions.isSeriesEnded &&
    championship.gameId === gameId &&
    competitors.length >= MIN_SERIES_PARTICIPANT_COUNT &&
    competitors.every(({ id }) => id !== undefined && entrantIds.includes(resolveId(roster, id)))
  );
}
