export interface Tick {
  /** The label's center along the axis, in points. */
  position: number;
  label: string;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const LABEL_GAP = 8;

/** An upper estimate for digits and dates: SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(text.length * fontSize * 0.66);
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that is at least `minimumStep`. */
export function getTickStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minimumStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
}

/**
 * Returns at least two round integers, evenly spaced, that enclose `minimum` and `maximum`.
 * A `maxIntervalCount` below 2 counts as 2, which a range across zero needs.
 */
export function createTickValues(
  minimum: number,
  maximum: number,
  maxIntervalCount: number,
): number[] {
  if (minimum === maximum) {
    const end = maximum === 0 ? 1 : Math.max(0, maximum);
    return createTickValues(Math.min(0, minimum), end, maxIntervalCount);
  }
  const countIntervals = (step: number): number =>
    Math.ceil(maximum / step) - Math.floor(minimum / step);
  let step = 1;
  while (countIntervals(step) > Math.max(2, maxIntervalCount)) step = getTickStep(step + 1);
  return Array.from(
    { length: countIntervals(step) + 1 },
    (_, index) => (Math.floor(minimum / step) + index) * step,
  );
}

/** Maps the first tick value to `start` and the last to `end`. */
export function createScale(
  tickValues: readonly number[],
  start: number,
  end: number,
): (value: number) => number {
  const minimum = tickValues[0] ?? 0;
  const span = (tickValues.at(-1) ?? 0) - minimum;
  return (value) => start + (span === 0 ? 0.5 : (value - minimum) / span) * (end - start);
}

/** Moves labels inside `width`, and drops each that would repeat or touch the previous one. */
export function fitHorizontalTicks(
  ticks: readonly Tick[],
  width: number,
  fontSize: number,
): Tick[] {
  const fittedTicks: Tick[] = [];
  let previousRight = -Infinity;
  for (const { position, label } of ticks) {
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    const center = Math.min(Math.max(position, halfWidth), width - halfWidth);
    const isRepeat = label === fittedTicks.at(-1)?.label;
    if (isRepeat || center - halfWidth < previousRight + LABEL_GAP) continue;
    fittedTicks.push({ position: center, label });
    previousRight = center + halfWidth;
  }
  return fittedTicks;
}

/** Moves `positions` at least `spacing` apart and not beyond `maximum`, keeping their order. */
export function spreadPositions(
  positions: readonly number[],
  spacing: number,
  maximum: number,
): number[] {
  const entries = positions
    .map((position, index) => ({ position, index }))
    .sort((first, second) => first.position - second.position);
  const spreadValues = [...positions];
  let previousPosition = -Infinity;
  entries.forEach(({ position, index }, order) => {
    const limit = maximum - (entries.length - 1 - order) * spacing;
    previousPosition = Math.min(Math.max(position, previousPosition + spacing), limit);
    spreadValues[index] = previousPosition;
  });
  return spreadValues;
}
