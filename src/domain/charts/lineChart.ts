import { groupByKey } from '../groupByKey';
import { sumBy } from '../sumBy';
import {
  createScale,
  createTickValues,
  estimateTextWidth,
  fitHorizontalTicks,
  getTickStep,
  LABEL_GAP,
  type Bounds,
  type Tick,
} from './axis';

const MAX_VALUE_INTERVAL_COUNT = 6;
/** Keeps a marker at the edge of the plot whole. */
const EDGE_PADDING = 10;
/** The last label needs extra room, because it is moved left to stay inside the chart. */
const LAST_TICK_CLEARANCE = 1.25;
const DOWNSAMPLING_COLUMN_WIDTH = 2;
const AVERAGING_COLUMN_WIDTH = 16;

export interface DataPoint {
  /** Indexes are evenly spaced along the horizontal axis, from 0. */
  index: number;
  value: number;
}

export interface Position {
  x: number;
  y: number;
}

export type PlottedPoint = DataPoint & Position;

export interface LineChartOptions {
  /** At least one point in all. Each series is ordered by `index`. */
  series: readonly (readonly DataPoint[])[];
  width: number;
  height: number;
  fontSize: number;
  /** Room on the right of the plot, for labels at the ends of the lines. */
  endLabelWidth?: number;
  formatValue: (value: number) => string;
  formatIndex: (index: number) => string;
}

export interface LineChartLayout {
  width: number;
  height: number;
  fontSize: number;
  plot: Bounds;
  valueTicks: Tick[];
  indexTicks: Tick[];
  series: PlottedPoint[][];
}

function getExtent(points: readonly DataPoint[]): {
  minimum: number;
  maximum: number;
  lastIndex: number;
} {
  const extent = { minimum: Infinity, maximum: -Infinity, lastIndex: 0 };
  for (const { index, value } of points) {
    extent.minimum = Math.min(extent.minimum, value);
    extent.maximum = Math.max(extent.maximum, value);
    extent.lastIndex = Math.max(extent.lastIndex, index);
  }
  return extent;
}

/** Returns the multiples of a round step whose labels fit in `plotWidth`, and then `lastIndex`. */
function listTickIndexes(
  lastIndex: number,
  plotWidth: number,
  { formatIndex, fontSize }: LineChartOptions,
): number[] {
  // The number of indexes that the label at `index` spans, with its gaps.
  const getLabelSpan = (index: number): number =>
    (lastIndex * (estimateTextWidth(formatIndex(index), fontSize) + 2 * LABEL_GAP)) /
    Math.max(1, plotWidth);
  const step = getTickStep(Math.max(getLabelSpan(0), getLabelSpan(lastIndex)));
  const maxInnerIndex = lastIndex - LAST_TICK_CLEARANCE * getLabelSpan(lastIndex);
  const indexes = [0];
  for (let index = step; index <= maxInnerIndex; index += step) indexes.push(index);
  return lastIndex > 0 ? [...indexes, lastIndex] : indexes;
}

export function layOutLineChart(options: LineChartOptions): LineChartLayout {
  const { series, width, height, fontSize, endLabelWidth = 0, formatValue, formatIndex } = options;
  const { minimum, maximum, lastIndex } = getExtent(series.flat());
  const top = EDGE_PADDING;
  const bottom = height - fontSize - 2 * LABEL_GAP;

  const maxIntervalCount = Math.min(MAX_VALUE_INTERVAL_COUNT, (bottom - top) / (2 * fontSize));
  const tickValues = createTickValues(minimum, maximum, maxIntervalCount);
  const getY = createScale(tickValues, bottom, top);
  const valueTicks = tickValues.map((value) => ({
    position: getY(value),
    label: formatValue(value),
  }));

  const labelWidths = valueTicks.map(({ label }) => estimateTextWidth(label, fontSize));
  const left = Math.max(...labelWidths) + LABEL_GAP;
  const right = width - EDGE_PADDING - endLabelWidth;
  const getX = createScale([0, lastIndex], left, right);

  const indexTicks = listTickIndexes(lastIndex, right - left, options).map((index) => ({
    position: getX(index),
    label: formatIndex(index),
  }));

  return {
    width,
    height,
    fontSize,
    plot: { left, right, top, bottom },
    valueTicks,
    indexTicks: fitHorizontalTicks(indexTicks, width, fontSize),
    series: series.map((points) =>
      points.map(({ index, value }) => ({ index, value, x: getX(index), y: getY(value) })),
    ),
  };
}

/** Groups `points` into columns of `columnWidth`, from left to right. No group is empty. */
function groupByColumn(points: readonly PlottedPoint[], columnWidth: number): PlottedPoint[][] {
  return [...groupByKey(points, ({ x }) => Math.floor(x / columnWidth)).values()];
}

/** Keeps both ends, and the lowest and highest point of each narrow column, so no peak is lost. */
export function downsamplePoints(points: readonly PlottedPoint[]): PlottedPoint[] {
  const extremes = groupByColumn(points, DOWNSAMPLING_COLUMN_WIDTH).flatMap((column) => [
    column.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    column.reduce((highest, point) => (point.value > highest.value ? point : highest)),
  ]);
  const retainedPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => retainedPoints.has(point));
}

/** Returns the mean position of each wide column, which shows the trend of a dense line. */
export function averagePoints(points: readonly PlottedPoint[]): Position[] {
  return groupByColumn(points, AVERAGING_COLUMN_WIDTH).map((column) => ({
    x: sumBy(column, ({ x }) => x) / column.length,
    y: sumBy(column, ({ y }) => y) / column.length,
  }));
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  { x, y }: Position,
): PlottedPoint | undefined {
  const getDistance = (point: PlottedPoint): number => Math.hypot(point.x - x, point.y - y);
  let nearest: PlottedPoint | undefined;
  for (const point of points) {
    if (!nearest || getDistance(point) < getDistance(nearest)) nearest = point;
  }
  return nearest;
}
