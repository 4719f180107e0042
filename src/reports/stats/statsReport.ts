import type { HtmlValue } from '../html';
import { renderReportPage } from '../reportPage';
import { formatTimeRange, joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { renderScoreCharts, renderWinsChart } from './chartSections';
import { MAX_LISTED_MATCH_COUNT, renderMatchTable } from './matchTable';
import type { StatsReportData } from './reportData';
import {
  renderHeadline,
  renderRecentResults,
  renderHeadToHead,
  renderRankings,
  renderTeamPlay,
  renderYearTable,
} from './tableSections';

export function describeFilters({
  selection: { gameId, includesTeamMatches },
  championshipName,
  range,
  getGameName,
}: StatsReportData): string {
  return joinDetails(
    gameId === null ? translate('stats.filters.allGames') : getGameName(gameId),
    // A preset is given as dates, which stay true when the report is read later.
    range ? formatTimeRange(range) : translate('stats.periods.allTime'),
    championshipName,
    includesTeamMatches && translate('stats.rankings.includesTeams'),
  );
}

export function getReportSubject({ profile, selection }: StatsReportData): string {
  return selection.view === 'overview'
    ? profile.name
    : translate(`stats.report.rankings.${selection.mode}`);
}

function renderOverview(stats: StatsReportData): HtmlValue {
  const hasMatches = stats.overview.playedCount > 0;
  return [
    hasMatches && [renderHeadline(stats), renderScoreCharts(stats), renderWinsChart(stats)],
    stats.rankings.length > 0 && renderRankings(stats),
    hasMatches && [renderRecentResults(stats), renderHeadToHead(stats)],
    stats.teamPlay.playedCount > 0 && renderTeamPlay(stats),
    // Last, because they can run over many pages.
    stats.overview.playedCount > MAX_LISTED_MATCH_COUNT && renderYearTable(stats),
    renderMatchTable(stats),
  ];
}

/** The report of the view that is on screen. */
export function renderStatsReport(stats: StatsReportData, createdAt: number): string {
  return renderReportPage({
    title: getReportSubject(stats),
    subtitle: describeFilters(stats),
    createdAt,
    body: stats.selection.view === 'overview' ? renderOverview(stats) : renderRankings(stats),
  });
}
