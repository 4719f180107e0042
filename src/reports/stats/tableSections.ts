import {
  renderMetrics,
  renderName,
  renderSection,
  renderTable,
  type TableColumn,
} from '../reportParts';
import type { Html } from '../html';
import { summarizeRecentResults } from '../../domain/statistics/recentResults';
import { computeHeadToHead, type HeadToHeadRow } from '../../domain/statistics/headToHead';
import {
  summarizeYears,
  type YearMetrics,
  getSummaryMetrics,
  getOutcome,
} from '../../domain/statistics/overview';
import { isTopThree, type RankingRow } from '../../domain/statistics/rankings';
import { formatNumber, joinDetails } from '../../formatters/format';
import {
  describeBestPartners,
  describeBestScore,
  describeTally,
  SCORE_METRICS,
  listMetrics,
  STREAK_METRICS,
  TALLY_METRICS,
  type MetricDefinition,
} from '../../formatters/statsText';
import { translate } from '../../translations/translate';
import type { StatsReportData } from './reportData';

export function createMetricColumns<Row>(
  definitions: readonly MetricDefinition<Row>[],
): TableColumn<Row>[] {
  return definitions.map(({ labelKey, format }) => ({
    title: translate(labelKey),
    kind: 'numeric',
    renderCell: format,
  }));
}

export function renderHeadline({ overview, getGameName }: StatsReportData): Html {
  const headline = getSummaryMetrics(overview);
  const { best } = headline;
  return renderSection(
    translate('stats.overview'),
    renderMetrics(listMetrics(SCORE_METRICS, headline)),
    best ? describeBestScore(best, getGameName(best.match.gameId)) : undefined,
  );
}

export function renderRankings({ rankings, showsRatings, selection }: StatsReportData): Html {
  const ratingMetric: MetricDefinition<RankingRow> = {
    labelKey: 'stats.rankings.rating',
    format: ({ rating }) => formatNumber(rating ?? null),
  };
  const columns: TableColumn<RankingRow>[] = [
    { title: translate('stats.rankings.rank'), kind: 'numeric', renderCell: ({ rank }) => rank },
    { title: translate('stats.rankings.name'), renderCell: renderName },
    ...createMetricColumns(showsRatings ? [...TALLY_METRICS, ratingMetric] : TALLY_METRICS),
  ];
  return renderSection(
    // A report of the rankings alone has this title in its header.
    selection.view === 'overview' ? translate(`stats.report.rankings.${selection.mode}`) : '',
    renderTable(columns, rankings, isTopThree),
    translate(`stats.rankings.explanation.${showsRatings ? 'rating' : 'wins'}`),
  );
}

export function renderRecentResults({ overview }: StatsReportData): Html {
  const recentResults = summarizeRecentResults(overview.results);
  const initials = recentResults.lastResults.map((result) =>
    translate(`stats.outcomeInitials.${getOutcome(result)}`),
  );
  return renderSection(
    translate('stats.recentResults.title'),
    renderMetrics([
      { label: translate('stats.recentResults.lastResults'), value: initials.join(' ') },
      ...listMetrics(STREAK_METRICS, recentResults),
    ]),
  );
}

export function renderHeadToHead({ overview, source, profile }: StatsReportData): Html {
  const columns: TableColumn<HeadToHeadRow>[] = [
    { title: translate('stats.headToHead.opponent'), renderCell: renderName },
    ...createMetricColumns<HeadToHeadRow>(
      (['ahead', 'behind', 'tie'] as const).map((key) => ({
        labelKey: `stats.headToHead.${key}` as const,
        format: (row) => formatNumber(row[`${key}Count`]),
      })),
    ),
  ];
  return renderSection(
    translate('stats.headToHead.title'),
    renderTable(columns, computeHeadToHead(overview.results, source.roster)),
    translate('stats.headToHead.caption', { name: profile.name }),
  );
}

export function renderTeamPlay({ teamPlay }: StatsReportData): Html {
  const { teams, bestPartners } = teamPlay;
  const columns: TableColumn<RankingRow>[] = [
    { title: translate('stats.report.team'), renderCell: renderName },
    ...createMetricColumns<RankingRow>(TALLY_METRICS),
  ];
  return renderSection(
    translate('stats.inTeams.title'),
    [
      renderMetrics(listMetrics(TALLY_METRICS, teamPlay)),
      teams.length > 0 && renderTable(columns, teams),
    ],
    bestPartners[0] &&
      joinDetails(describeBestPartners(bestPartners), describeTally(bestPartners[0])),
  );
}

/** Gives the metrics of a score chart that has too many points to list. */
export function renderYearTable({ overview, getGameName }: StatsReportData): Html {
  const columns: TableColumn<YearMetrics>[] = [
    { title: translate('stats.report.year'), kind: 'numeric', renderCell: ({ year }) => year },
    { title: translate('stats.filters.game'), renderCell: ({ gameId }) => getGameName(gameId) },
    ...createMetricColumns<YearMetrics>(SCORE_METRICS),
  ];
  return renderSection(
    translate('stats.report.yearTable'),
    renderTable(columns, summarizeYears(overview.results)),
  );
}
