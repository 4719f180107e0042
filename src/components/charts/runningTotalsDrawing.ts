import { spreadPositions } from '../../domain/charts/axis';
import {
  layOutLineChart,
  type DataPoint,
  type LineChartLayout,
} from '../../domain/charts/lineChart';
import type { Profile } from '../../domain/roster/profiles';
import type { AppTheme } from '../../theme/themes';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import {
  addPaths,
  createCirclesPath,
  createLinePath,
  DIMMED_OPACITY,
  drawLineChartAxes,
  getLineColor,
  type Drawing,
  type PathShape,
  type TextShape,
} from './drawing';

const MIN_HEIGHT = 200;
const BADGE_OFFSET = 14;

/** A badge holds the participant's initials, at the end of its line. */
function getBadgeRadius(fontSize: number): number {
  return Math.round(fontSize);
}

function getBadgeSpacing(fontSize: number): number {
  return 2 * getBadgeRadius(fontSize) + 2;
}

export function layOutRunningTotals(
  series: readonly DataPoint[][],
  width: number,
  fontSize: number,
): LineChartLayout {
  return layOutLineChart({
    series,
    width,
    fontSize,
    height: Math.max(MIN_HEIGHT, (series.length + 2) * getBadgeSpacing(fontSize)),
    endLabelWidth: BADGE_OFFSET + getBadgeRadius(fontSize) + 4,
    formatValue: formatNumber,
    formatIndex: (index) => (index === 0 ? translate('matches.detail.chartStart') : String(index)),
  });
}

interface RunningTotalsOptions {
  profiles: readonly Profile[];
  roundNumber: number;
  highlightedSeat: number | null;
  theme: AppTheme;
}

export function drawRunningTotals(
  layout: LineChartLayout,
  { profiles, roundNumber, highlightedSeat, theme }: RunningTotalsOptions,
): Drawing {
  const { plot, series, fontSize } = layout;
  const radius = getBadgeRadius(fontSize);
  const badgeX = plot.right + BADGE_OFFSET + radius;
  const endYs = series.map((points) => points.at(-1)?.y ?? 0);
  const badgeYs = spreadPositions(endYs, getBadgeSpacing(fontSize), plot.bottom);
  const cursorX = series[0]?.[roundNumber]?.x ?? plot.right;

  const cursor = {
    data: `M${cursorX},${plot.top}V${plot.bottom}`,
    stroke: theme.colors.borderStrong,
  };
  const seatPaths = profiles.flatMap(({ color }, seat): PathShape[] => {
    const points = series[seat] ?? [];
    const badge = { x: badgeX, y: badgeYs[seat] ?? 0 };
    const stroke = getLineColor(color, theme);
    const opacity = highlightedSeat === null || highlightedSeat === seat ? 1 : DIMMED_OPACITY;
    const connector = `M${plot.right},${endYs[seat] ?? 0}L${badge.x - radius},${badge.y}`;
    return [
      { data: createLinePath(points), stroke, strokeWidth: 2, opacity },
      { data: connector, stroke, opacity: opacity / 2 },
      {
        data: createCirclesPath(points.slice(roundNumber, roundNumber + 1), 3.5),
        fill: stroke,
        opacity,
      },
      { data: createCirclesPath([badge], radius), fill: color, opacity },
    ];
  });
  const initials = profiles.map((profile, seat): TextShape => ({
    text: profile.initials,
    x: badgeX,
    y: badgeYs[seat] ?? 0,
    anchor: 'middle',
    fill: theme.colors.onColor,
    isBold: true,
  }));

  const drawing = addPaths(drawLineChartAxes(layout, theme), [cursor, ...seatPaths]);
  return { ...drawing, texts: [...drawing.texts, ...initials] };
}
