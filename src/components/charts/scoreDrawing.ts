import {
  averagePoints,
  layOutLineChart,
  type LineChartLayout,
  type PlottedPoint,
} from '../../domain/charts/lineChart';
import { hasScore, type Overview, type ScoredResult } from '../../domain/statistics/overview';
import { formatNumber } from '../../formatters/format';
import { formatAxisDate } from '../../formatters/statsText';
import type { AppTheme } from '../../theme/themes';
import {
  addPaths,
  createCirclesPath,
  createLinePath,
  createPolylinePath,
  drawLineChartAxes,
  type Drawing,
} from './drawing';

const MIN_MARKER_SPACING = 3;
const LARGE_MARKER_SPACING = 10;
const AREA_OPACITY = 0.1;
const DENSE_LINE_OPACITY = 0.22;
const CURSOR_RADIUS = 8;

/** The scores of one game, because those of different games do not share a scale. */
export interface ScoreChart {
  /** Oldest first, with one item of `points` each. */
  scores: ScoredResult[];
  points: PlottedPoint[];
  layout: LineChartLayout;
  /** False where the points are too close for a marker each. Their average is then drawn instead. */
  hasMarkers: boolean;
}

function getPointSpacing({ plot }: LineChartLayout, pointCount: number): number {
  return (plot.right - plot.left) / pointCount;
}

/** `gameId` must be that of one of `listScoredGames(overview)`. */
export function createScoreChart(
  overview: Overview,
  gameId: string,
  size: Pick<LineChartLayout, 'width' | 'height' | 'fontSize'>,
): ScoreChart {
  const scores = overview.results.filter(({ match }) => match.gameId === gameId).filter(hasScore);
  const getStart = (index: number): number => scores.at(index)?.match.startedAt ?? 0;
  const layout = layOutLineChart({
    ...size,
    series: [scores.map(({ total }, index) => ({ index, value: total }))],
    formatValue: formatNumber,
    formatIndex: (index) => formatAxisDate(getStart(index), getStart(-1) - getStart(0)),
  });
  const hasMarkers = getPointSpacing(layout, scores.length) >= MIN_MARKER_SPACING;
  return { scores, points: layout.series.flat(), layout, hasMarkers };
}

/** A win has a filled marker, and any other result a hollow one. */
export function drawScoreChart(
  { scores, points, layout, hasMarkers }: ScoreChart,
  theme: AppTheme,
): Drawing {
  const { accent, surface } = theme.colors;
  const axes = drawLineChartAxes(layout, theme);
  const line = createLinePath(points);
  if (!hasMarkers) {
    return addPaths(axes, [
      { data: line, stroke: accent, opacity: DENSE_LINE_OPACITY },
      { data: createPolylinePath(averagePoints(points)), stroke: accent, strokeWidth: 2.5 },
    ]);
  }

  const isSparse = getPointSpacing(layout, scores.length) >= LARGE_MARKER_SPACING;
  const style = { stroke: accent, strokeWidth: isSparse ? 2 : 1.5 };
  const createMarkersPath = (isWin: boolean): string =>
    createCirclesPath(
      points.filter(({ index }) => scores[index]?.isWin === isWin),
      isSparse ? 4 : 2.75,
    );
  const area = `${line}V${layout.plot.bottom}H${points[0]?.x ?? 0}Z`;
  return addPaths(axes, [
    { data: area, fill: accent, opacity: AREA_OPACITY },
    { ...style, data: line },
    { ...style, data: createMarkersPath(false), fill: surface },
    { ...style, data: createMarkersPath(true), fill: accent },
  ]);
}

/** Marks the selected `point` with a ring, and a line down to the horizontal axis. */
export function drawScoreCursor(
  drawing: Drawing,
  { plot }: LineChartLayout,
  point: PlottedPoint,
  { colors }: AppTheme,
): Drawing {
  const lineTop = Math.min(point.y + CURSOR_RADIUS, plot.bottom);
  return addPaths(drawing, [
    { data: `M${point.x},${lineTop}V${plot.bottom}`, stroke: colors.borderStrong },
    {
      data: createCirclesPath([point], CURSOR_RADIUS),
      stroke: colors.textPrimary,
      strokeWidth: 1.5,
    },
  ]);
}
