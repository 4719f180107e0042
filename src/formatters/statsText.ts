import { truncateText } from '../domain/names';
import type { RecentResults } from '../domain/statistics/recentResults';
import type { ResultMetrics, ScoredResult } from '../domain/statistics/overview';
import { getWinPercent, type WinTally } from '../domain/statistics/tallies';
import {
  formatDate,
  formatDayAndMonth,
  formatNameList,
  formatNumber,
  formatShortMonth,
} from './format';
import { translate, type TranslationKey } from '../translations/translate';
import { describeMatchCount } from './usageText';

const MAX_SPAN_WITH_DAYS_MS = 180 * 24 * 3_600_000;
const MAX_CHART_NAME_LENGTH = 32;

export interface Metric {
  label: string;
  value: string;
}

/** `spanMs` is the time between the axis's first and last date. */
export function formatAxisDate(time: number, spanMs: number): string {
  return spanMs <= MAX_SPAN_WITH_DAYS_MS ? formatDayAndMonth(time) : formatShortMonth(time);
}

export function shortenGameName(name: string): string {
  if (name.length <= MAX_CHART_NAME_LENGTH) return name;
  return `${truncateText(name, MAX_CHART_NAME_LENGTH - 1)}…`;
}

export function formatWinRate(tally: WinTally): string {
  const value = getWinPercent(tally);
  return value === null ? formatNumber(null) : translate('stats.metrics.percent', { value });
}

export function formatWinCount(count: number): string {
  return translate('stats.winCount', { count });
}

/** For example "7 wins in 12 matches". */
export function describeTally({ winCount, playedCount }: WinTally): string {
  return translate('stats.winsIn', {
    wins: formatWinCount(winCount),
    matches: describeMatchCount(playedCount),
  });
}

/** Says which game the headline average and best score are of. */
export function describeBestScore({ match }: ScoredResult, gameName: string): string {
  return translate('stats.metrics.scoresOf', {
    game: gameName,
    date: formatDate(match.startedAt),
  });
}

export function describeBestPartners(partners: readonly { name: string }[]): string {
  const names = formatNameList(partners.map(({ name }) => name));
  return translate('stats.inTeams.bestPartner', { count: partners.length, names });
}

/** The score chart in words. `scores` must be ordered oldest first, and not be empty. */
export function describeScores(scores: readonly ScoredResult[]): string {
  const totals = scores.map(({ total }) => total);
  return translate('stats.scores.summary', {
    matches: describeMatchCount(totals.length),
    lowest: formatNumber(totals.reduce((lowest, total) => Math.min(lowest, total))),
    highest: formatNumber(totals.reduce((highest, total) => Math.max(highest, total))),
    latest: formatNumber(totals.at(-1) ?? null),
  });
}

/** One metric of a tile row or a table, shared by the screen and the report. */
export interface MetricDefinition<Source> {
  labelKey: TranslationKey;
  format: (source: Source) => string;
}

export const TALLY_METRICS: MetricDefinition<WinTally>[] = [
  { labelKey: 'stats.metrics.played', format: (tally) => formatNumber(tally.playedCount) },
  { labelKey: 'stats.metrics.wins', format: (tally) => formatNumber(tally.winCount) },
  { labelKey: 'stats.metrics.winRate', format: formatWinRate },
];

export const SCORE_METRICS: MetricDefinition<ResultMetrics>[] = [
  ...TALLY_METRICS,
  {
    labelKey: 'stats.metrics.average',
    format: (metrics) => formatNumber(metrics.averageScore),
  },
  {
    labelKey: 'stats.metrics.best',
    format: ({ best }) => formatNumber(best?.total ?? null),
  },
];

export function listMetrics<Source>(
  definitions: readonly MetricDefinition<Source>[],
  source: Source,
): Metric[] {
  return definitions.map(({ labelKey, format }) => ({
    label: translate(labelKey),
    value: format(source),
  }));
}

export const STREAK_METRICS: MetricDefinition<RecentResults>[] = [
  {
    labelKey: 'stats.recentResults.currentStreak',
    format: (recentResults) => formatNumber(recentResults.currentStreak),
  },
  {
    labelKey: 'stats.recentResults.longestStreak',
    format: (recentResults) => formatNumber(recentResults.longestStreak),
  },
];
