import {
  averagePoints,
  layOutLineChart,
  type DataPoint,
  type LineChartLayout,
  type PlottedPoint,
} from '../../domain/charts/lineChart';
import { PLAYER_COLORS } from '../../domain/roster/colors';
import { hasScore, type Overview, type ScoredResult } from '../../domain/statistics/overview';
import type { AppTheme } from '../../theme/themes';
import { formatNumber } from '../../formatters/format';
import { formatAxisDate } from '../../formatters/statsText';
import {
  addPaths,
  createCirclesPath,
  createLinePath,
  createPolylinePath,
  DIMMED_OPACITY,
  drawLineChartAxes,
  getLineColor,
  type Drawing,
  type PathShape,
} from './drawing';

const MIN_MARKER_SPACING = 3;
const LARGE_MARKER_SPACING = 10;
const AREA_OPACITY = 0.1;
const DENSE_LINE_OPACITY = 0.22;
const CURSOR_RADIUS = 8;

/** One line per game, because the scores of different games do not compare. */
export interface ScoreChart {
  /** Oldest first. A point's `index` refers to this array. */
  scores: ScoredResult[];
  /** The game of each of `layout.series`. */
  gameIds: string[];
  layout: LineChartLayout;
  /** False where the points are too close for a marker each. Their average is then drawn instead. */
  hasMarkers: boolean;
}

function getPointSpacing({ plot }: LineChartLayout, pointCount: number): number {
  return (plot.right - plot.left) / pointCount;
}

/** Returns `null` if no result has a score. */
export function createScoreChart(
  { results, games }: Overview,
  size: Pick<LineChartLayout, 'width' | 'height' | 'fontSize'>,
): ScoreChart | null {
  const scores = results.filter(hasScore);
  if (scores.length === 0) return null;

  const gameIds = games.filter(({ best }) => best !== null).map(({ gameId }) => gameId);
  const seriesByGameId = new Map<string, DataPoint[]>(gameIds.map((gameId) => [gameId, []]));
  scores.forEach(({ match, total }, index) =>
    seriesByGameId.get(match.gameId)?.push({ index, value: total }),
  );
  const getStart = (index: number): number => scores.at(index)?.match.startedAt ?? 0;
  const layout = layOutLineChart({
    ...size,
    series: [...seriesByGameId.values()],
    formatValue: formatNumber,
    formatIndex: (index) => formatAxisDate(getStart(index), getStart(-1) - getStart(0)),
  });
  const hasMarkers = getPointSpacing(layout, scores.length) >= MIN_MARKER_SPACING;
  return { scores, gameIds, layout, hasMarkers };
}

/** Series beyond the palette are gray, so that a color never stands for two games. */
export function getSeriesColor(seriesIndex: number, theme: AppTheme): string {
  const color = PLAYER_COLORS[seriesIndex];
  return color ? getLineColor(color, theme) : theme.colors.borderStrong;
}

function drawArea(points: readonly PlottedPoint[], bottom: number, fill: string): PathShape {
  const data = `${createLinePath(points)}V${bottom}H${points[0]?.x ?? 0}Z`;
  return { data, fill, opacity: AREA_OPACITY };
}

/** A win has a filled marker, and any other result a hollow one. */
export function drawScoreChart(
  { scores, gameIds, layout, hasMarkers }: ScoreChart,
  theme: AppTheme,
  highlightedGameId: string | null = null,
): Drawing {
  const isSparse = getPointSpacing(layout, scores.length) >= LARGE_MARKER_SPACING;
  const radius = isSparse ? 4 : 2.75;
  const strokeWidth = isSparse ? 2 : 1.5;
  const isWin = ({ index }: PlottedPoint): boolean => scores[index]?.isWin === true;

  const paths = layout.series.flatMap((points, seriesIndex): PathShape[] => {
    const stroke = getSeriesColor(seriesIndex, theme);
    const isDimmed = highlightedGameId !== null && highlightedGameId !== gameIds[seriesIndex];
    const style = { stroke, strokeWidth, opacity: isDimmed ? DIMMED_OPACITY : 1 };
    // A single point has no line, so it always needs its marker.
    if (!hasMarkers && points.length > 1) {
      const opacity = style.opacity * DENSE_LINE_OPACITY;
      return [
        { stroke, opacity, data: createLinePath(points) },
        { ...style, strokeWidth: 2.5, data: createPolylinePath(averagePoints(points)) },
      ];
    }
    const lossPoints = points.filter((point) => !isWin(point));
    return [
      ...(gameIds.length === 1 ? [drawArea(points, layout.plot.bottom, stroke)] : []),
      { ...style, data: createLinePath(points) },
      { ...style, data: createCirclesPath(lossPoints, radius), fill: theme.colors.surface },
      { ...style, data: createCirclesPath(points.filter(isWin), radius), fill: stroke },
    ];
  });
  return addPaths(drawLineChartAxes(layout, theme), paths);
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
