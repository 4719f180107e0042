import { renderReportPage } from '../reportPage';
import { formatTimeRange, joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { renderScoreChart, renderWinsChart } from './chartSections';
import type { StatsReportData } from './reportData';
import {
  MAX_LISTED_MATCH_COUNT,
  renderFigures,
  renderForm,
  renderHeadToHead,
  renderRankings,
  renderScoreTable,
  renderTeamPlay,
  renderYearTable,
} from './tableSections';

function describeFilters({
  selection: { gameId },
  championshipName,
  range,
  getGameName,
}: StatsReportData): string {
  return joinDetails(
    gameId === null ? translate('stats.filters.allGames') : getGameName(gameId),
    // A preset is given as dates, which stay true when the report is read later.
    range ? formatTimeRange(range) : translate('stats.periods.allTime'),
    championshipName,
  );
}

/** The overview's player or team, or the rankings if the filters leave it without a match. */
export function getReportSubject({ hasOverview, profile, selection }: StatsReportData): string {
  return hasOverview ? profile.name : translate(`stats.report.rankings.${selection.mode}`);
}

export function renderStatsReport(stats: StatsReportData, createdAt: number): string {
  const hasMatches = stats.overview.playedCount > 0;
  return renderReportPage({
    title: getReportSubject(stats),
    subtitle: describeFilters(stats),
    createdAt,
    body: [
      hasMatches && [renderFigures(stats), renderScoreChart(stats), renderWinsChart(stats)],
      stats.rankings.length > 0 && renderRankings(stats),
      hasMatches && [renderForm(stats), renderHeadToHead(stats)],
      stats.teamPlay.playedCount > 0 && renderTeamPlay(stats),
      // Last, because they can run over many pages.
      stats.overview.playedCount > MAX_LISTED_MATCH_COUNT && renderYearTable(stats),
      hasMatches && renderScoreTable(stats),
    ],
  });
}
