import {
  createScale,
  createTickValues,
  estimateTextWidth,
  fitHorizontalTicks,
  getRoundStep,
  LABEL_GAP,
  type Bounds,
  type Tick,
} from './axis';

const MAX_VALUE_INTERVAL_COUNT = 6;
/** Keeps a marker at the edge of the plot whole. */
const EDGE_PADDING = 10;
const BUCKET_WIDTH = 2;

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

  const labelSpacing = estimateTextWidth(formatIndex(lastIndex), fontSize) + 2 * LABEL_GAP;
  const indexStep = getRoundStep((lastIndex * labelSpacing) / Math.max(1, right - left));
  const indexTicks = Array.from({ length: Math.floor(lastIndex / indexStep) + 1 }, (_, order) => ({
    position: getX(order * indexStep),
    label: formatIndex(order * indexStep),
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

/** Keeps both ends, and the lowest and highest point of each narrow column, so no peak is lost. */
export function downsamplePoints(points: readonly PlottedPoint[]): PlottedPoint[] {
  const extremesByBucket = new Map<number, { lowest: PlottedPoint; highest: PlottedPoint }>();
  for (const point of points) {
    const bucket = Math.floor(point.x / BUCKET_WIDTH);
    const extremes = extremesByBucket.get(bucket);
    if (!extremes) extremesByBucket.set(bucket, { lowest: point, highest: point });
    else if (point.value < extremes.lowest.value) extremes.lowest = point;
    else if (point.value > extremes.highest.value) extremes.highest = point;
  }
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const { lowest, highest } of extremesByBucket.values()) keptPoints.add(lowest).add(highest);
  return points.filter((point) => keptPoints.has(point));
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
