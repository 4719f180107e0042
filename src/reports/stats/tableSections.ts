import {
  renderMetrics,
  renderName,
  renderSection,
  renderTable,
  type TableColumn,
} from '../reportParts';
import { html, type Html } from '../html';
import { computeForm } from '../../domain/statistics/form';
import { computeHeadToHead, type HeadToHeadRow } from '../../domain/statistics/headToHead';
import {
  summarizeYears,
  type CompetitorResult,
  type YearFigures,
} from '../../domain/statistics/overview';
import { isTopThree, type RankingRow } from '../../domain/statistics/rankings';
import { formatDate, formatNumber, joinDetails } from '../../formatters/format';
import {
  describeBestPartners,
  describeBestScore,
  describeTally,
  FIGURE_METRICS,
  listMetrics,
  STREAK_METRICS,
  TALLY_METRICS,
  type MetricDefinition,
} from '../../formatters/statsText';
import { translate } from '../../translations/translate';
import type { StatsReportData } from './reportData';

/** About six pages. */
export const MAX_LISTED_MATCH_COUNT = 200;

export function createMetricColumns<Row>(
  definitions: readonly MetricDefinition<Row>[],
): TableColumn<Row>[] {
  return definitions.map(({ labelKey, format }) => ({
    title: translate(labelKey),
    isNumeric: true,
    renderCell: format,
  }));
}

export function renderFigures({ overview, getGameName }: StatsReportData): Html {
  const { best } = overview;
  return renderSection(
    translate('stats.overview'),
    renderMetrics(listMetrics(FIGURE_METRICS, overview)),
    best ? describeBestScore(best, getGameName(best.match.gameId)) : undefined,
  );
}

export function renderRankings({
  rankings,
  showsRatings,
  selection: { mode },
}: StatsReportData): Html {
  const ratingMetric: MetricDefinition<RankingRow> = {
    labelKey: 'stats.rankings.rating',
    format: ({ rating }) => formatNumber(rating ?? null),
  };
  const columns: TableColumn<RankingRow>[] = [
    { title: translate('stats.rankings.rank'), isNumeric: true, renderCell: ({ rank }) => rank },
    { title: translate('stats.rankings.name'), renderCell: renderName },
    ...createMetricColumns(showsRatings ? [...TALLY_METRICS, ratingMetric] : TALLY_METRICS),
  ];
  return renderSection(
    translate(`stats.report.rankings.${mode}`),
    renderTable(columns, rankings, isTopThree),
    translate(`stats.rankings.explanation.${showsRatings ? 'rating' : 'wins'}`),
  );
}

export function renderForm({ overview }: StatsReportData): Html {
  const form = computeForm(overview.results);
  const initials = form.lastResults.map(({ isWin }) =>
    translate(isWin ? 'stats.form.wonInitial' : 'stats.form.lostInitial'),
  );
  return renderSection(
    translate('stats.form.title'),
    renderMetrics([
      { label: translate('stats.form.lastResults'), value: initials.join(' ') },
      ...listMetrics(STREAK_METRICS, form),
    ]),
  );
}

export function renderHeadToHead({ overview, source, profile }: StatsReportData): Html {
  const columns: TableColumn<HeadToHeadRow>[] = [
    { title: translate('stats.headToHead.opponent'), renderCell: renderName },
    ...createMetricColumns<HeadToHeadRow>(
      (['ahead', 'behind', 'level'] as const).map((key) => ({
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
    [renderMetrics(listMetrics(TALLY_METRICS, teamPlay)), renderTable(columns, teams)],
    bestPartners[0] &&
      joinDetails(describeBestPartners(bestPartners), describeTally(bestPartners[0])),
  );
}

/** Gives the figures of a score chart that has too many points to list. */
export function renderYearTable({ overview, getGameName }: StatsReportData): Html {
  const columns: TableColumn<YearFigures>[] = [
    { title: translate('stats.report.year'), isNumeric: true, renderCell: ({ year }) => year },
    { title: translate('stats.filters.game'), renderCell: ({ gameId }) => getGameName(gameId) },
    ...createMetricColumns<YearFigures>(FIGURE_METRICS),
  ];
  return renderSection(
    translate('stats.report.yearTable'),
    renderTable(columns, summarizeYears(overview.results)),
  );
}

export function renderScoreTable({ overview, getGameName }: StatsReportData): Html {
  const columns: TableColumn<CompetitorResult>[] = [
    {
      title: translate('stats.report.date'),
      isNumeric: true,
      renderCell: ({ match }) => formatDate(match.startedAt),
    },
    {
      title: translate('stats.filters.game'),
      renderCell: ({ match: { gameId, notes } }) => [
        getGameName(gameId),
        notes !== '' && html`<div class="note">${notes}</div>`,
      ],
    },
    {
      title: translate('stats.report.score'),
      isNumeric: true,
      renderCell: ({ total }) => formatNumber(total),
    },
    {
      title: translate('stats.report.result'),
      isNumeric: true,
      renderCell: ({ isWin }) => translate(isWin ? 'stats.won' : 'stats.lost'),
    },
  ];
  const latestResults = overview.results.slice(-MAX_LISTED_MATCH_COUNT);
  return renderSection(
    translate('stats.report.scoreTable'),
    renderTable(columns, latestResults, ({ isWin }) => isWin),
    latestResults.length < overview.playedCount
      ? translate('stats.report.scoreTableCaption', {
          listedCount: latestResults.length,
          playedCount: formatNumber(overview.playedCount),
        })
      : undefined,
  );
}
