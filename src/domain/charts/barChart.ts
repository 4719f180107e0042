import {
  createScale,
  createTickValues,
  estimateTextWidth,
  fitHorizontalTicks,
  LABEL_GAP,
  type Bounds,
  type Tick,
} from './axis';

const MAX_INTERVAL_COUNT = 5;
const NAME_WIDTH_FRACTION = 0.34;

interface BarChartOptions {
  /** Non-negative, one per row. */
  values: readonly number[];
  width: number;
  rowHeight: number;
  fontSize: number;
  formatValue: (value: number) => string;
}

export interface BarChartLayout {
  height: number;
  /** The rows' names go to the left of `plot.left`. */
  plot: Bounds;
  gridPositions: number[];
  valueTicks: Tick[];
  bars: { right: number; centerY: number; label: string }[];
}

/** Lays out horizontal bars, one per row, so that long names have room and never overlap. */
export function layOutBarChart(options: BarChartOptions): BarChartLayout {
  const { values, width, rowHeight, fontSize, formatValue } = options;
  const maximum = values.reduce((largest, value) => Math.max(largest, value), 0);
  const labelWidth = estimateTextWidth(formatValue(maximum), fontSize);
  const left = Math.round(width * NAME_WIDTH_FRACTION);
  const right = width - labelWidth - LABEL_GAP;
  const bottom = values.length * rowHeight;

  const maxIntervalCount = (right - left) / (labelWidth + 2 * LABEL_GAP);
  const tickValues = createTickValues(0, maximum, Math.min(MAX_INTERVAL_COUNT, maxIntervalCount));
  const getX = createScale(tickValues, left, right);
  const ticks = tickValues.map((value) => ({ position: getX(value), label: formatValue(value) }));

  return {
    height: bottom + fontSize + LABEL_GAP,
    plot: { left, right, top: 0, bottom },
    gridPositions: tickValues.map(getX),
    valueTicks: fitHorizontalTicks(ticks, width, fontSize),
    bars: values.map((value, index) => ({
      right: getX(value),
      centerY: (index + 0.5) * rowHeight,
      label: formatValue(value),
    })),
  };
}
