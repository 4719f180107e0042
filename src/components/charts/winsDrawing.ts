import { LABEL_GAP } from '../../domain/charts/axis';
import { layOutBarChart } from '../../domain/charts/barChart';
import type { WinTally } from '../../domain/statistics/tallies';
import type { AppTheme } from '../../theme/themes';
import { formatNumber } from '../../formatters/format';
import { addPaths, type Drawing, type TextShape } from './drawing';

const BAR_THICKNESS = 18;
const BAR_RADIUS = 5;

/** The names are left to the renderer, which can measure and shorten them to `nameWidth`. */
export type WinsDrawing = Drawing & { nameWidth: number };

/** A bar that is square at the axis and rounded at its end. */
function createBarPath(left: number, right: number, centerY: number): string {
  if (right === left) return '';
  const radius = Math.min(BAR_RADIUS, right - left);
  const arc = `a${radius},${radius} 0 0 1`;
  const end = `${arc} ${radius},${radius}v${BAR_THICKNESS - 2 * radius}${arc} ${-radius},${radius}`;
  return `M${left},${centerY - BAR_THICKNESS / 2}H${right - radius}${end}H${left}Z`;
}

export function drawWinsChart(
  tallies: readonly WinTally[],
  size: { width: number; rowHeight: number; fontSize: number },
  { colors }: AppTheme,
): WinsDrawing {
  const { width, fontSize } = size;
  const { height, plot, gridPositions, valueTicks, bars } = layOutBarChart({
    ...size,
    values: tallies.map(({ winCount }) => winCount),
    formatValue: formatNumber,
  });
  const texts = [
    ...valueTicks.map(({ position, label }): TextShape => ({
      text: label,
      x: position,
      y: height - fontSize / 2 - 2,
      anchor: 'middle',
      fill: colors.textSecondary,
    })),
    ...bars.map(({ right, centerY, label }): TextShape => ({
      text: label,
      x: right + LABEL_GAP - 2,
      y: centerY,
      anchor: 'start',
      fill: colors.textPrimary,
      isBold: true,
    })),
  ];
  const drawing = addPaths({ width, height, fontSize, paths: [], texts }, [
    {
      data: gridPositions.map((x) => `M${x},${plot.top}V${plot.bottom}`).join(''),
      stroke: colors.border,
    },
    {
      data: bars.map(({ right, centerY }) => createBarPath(plot.left, right, centerY)).join(''),
      fill: colors.accent,
    },
  ]);
  return { ...drawing, nameWidth: plot.left - LABEL_GAP };
}
