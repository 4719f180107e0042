import { LABEL_GAP } from '../../domain/charts/axis';
import {
  downsamplePoints,
  type LineChartLayout,
  type PlottedPoint,
  type Position,
} from '../../domain/charts/lineChart';
import type { AppTheme } from '../../theme/themes';

export const DIMMED_OPACITY = 0.18;
const DARK_THEME_WHITE_FRACTION = 0.35;

export interface PathShape {
  data: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** `y` is the text's vertical center. */
export interface TextShape extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  fill: string;
  isBold?: boolean;
}

/** A finished chart, which the screen and the report both render. Texts are drawn above paths. */
export interface Drawing {
  width: number;
  height: number;
  fontSize: number;
  paths: PathShape[];
  texts: TextShape[];
}

/** SVG renderers disagree on `dominant-baseline`, so text is centered by its baseline. */
export function getBaseline(centerY: number, fontSize: number): number {
  return centerY + 0.36 * fontSize;
}

/** Player colors are dark enough for white text, so a thin line needs a lighter one on black. */
export function getLineColor(color: string, { isDark }: AppTheme): string {
  if (!isDark) return color;
  const channels = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16))
    .map((channel) => Math.round(channel + (255 - channel) * DARK_THEME_WHITE_FRACTION));
  return `rgb(${channels.join(', ')})`;
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

export function createPolylinePath(positions: readonly Position[]): string {
  return `M${positions.map(formatPosition).join('L')}`;
}

export function createLinePath(points: readonly PlottedPoint[]): string {
  return createPolylinePath(downsamplePoints(points));
}

export function createCirclesPath(centers: readonly Position[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return centers
    .map(
      ({ x, y }) =>
        `M${formatPosition({ x: x - radius, y })}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
    )
    .join('');
}

export function drawLineChartAxes(layout: LineChartLayout, { colors }: AppTheme): Drawing {
  const { width, height, fontSize, plot, valueTicks, indexTicks } = layout;
  const fill = colors.textSecondary;
  const grid = valueTicks.map(({ position }) => `M${plot.left},${position}H${plot.right}`);
  return {
    width,
    height,
    fontSize,
    paths: [{ data: grid.join(''), stroke: colors.border }],
    texts: [
      ...valueTicks.map(({ position, label }): TextShape => ({
        text: label,
        x: plot.left - LABEL_GAP,
        y: position,
        anchor: 'end',
        fill,
      })),
      ...indexTicks.map(({ position, label }): TextShape => ({
        text: label,
        x: position,
        y: height - fontSize / 2 - 3,
        anchor: 'middle',
        fill,
      })),
    ],
  };
}

export function addPaths(drawing: Drawing, paths: readonly PathShape[]): Drawing {
  return { ...drawing, paths: [...drawing.paths, ...paths.filter(({ data }) => data !== '')] };
}
