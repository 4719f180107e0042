import type { Match, MatchMode } from '../records/match';
import type { Roster } from '../roster/roster';
import { filterCountedMatches, type StatisticsFilter } from './countedMatches';
import { scanMatches } from './matchScan';
import { computeOverview, type Overview } from './overview';
import { rankByWins, type RankingRow } from './rankings';

export interface StatisticsQuery extends StatisticsFilter {
  /** The overview's player or team, after merges. */
  competitorId: string;
  /** Selects the rankings of players or of teams. */
  mode: MatchMode;
}

export interface Statistics {
  /** Everyone's matches under the filter, newest first. */
  countedMatches: Match[];
  overview: Overview;
  rankings: RankingRow[];
}

/** `matches` must be ordered newest first, and may have any status. */
export function computeStatistics(
  matches: readonly Match[],
  roster: Roster,
  query: StatisticsQuery,
): Statistics {
  const countedMatches = filterCountedMatches(matches, query);
  const scan = scanMatches(countedMatches, roster, query.competitorId);
  return {
    countedMatches,
    overview: computeOverview([...scan.results].reverse()),
    rankings: rankByWins(scan, roster, query.mode),
  };
}
