import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { useChartSize } from '../../../components/charts/useChartSize';
import { Fill, Row } from '../../../components/layout';
import type { RatingPoint } from '../../../domain/statistics/ratings';
import { formatDate, formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

const HEIGHT = 84;
const DOT_RADIUS = 5;
const MAX_POINT_COUNT = 60;
// A small change must not look like a climb from the bottom to the top.
const MIN_RATING_SPAN = 40;

/** Picks evenly spaced points, the first and the last among them. */
function sampleRatings(points: readonly RatingPoint[]): number[] {
  const count = Math.min(points.length, MAX_POINT_COUNT);
  return Array.from(
    { length: count },
    (_, index) => points[Math.round((index * (points.length - 1)) / (count - 1))]?.rating ?? 0,
  );
}

interface RatingChartProps {
  /** At least two, oldest first. */
  points: readonly RatingPoint[];
  color: string;
}

export function RatingChart({ points, color }: RatingChartProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { width, onLayout } = useChartSize();
  const ratings = sampleRatings(points);
  const highest = Math.max(...ratings);
  const span = Math.max(highest - Math.min(...ratings), MIN_RATING_SPAN);
  const endX = width - DOT_RADIUS;
  const getY = (rating: number): number =>
    DOT_RADIUS + ((highest - rating) / span) * (HEIGHT - 4 * DOT_RADIUS);
  const line = ratings
    .map((rating, index) => `${(index / (ratings.length - 1)) * endX} ${getY(rating)}`)
    .join('L');
  // The player colors are too dark for a thin line on the dark surface.
  const lineColor = isDark ? colors.textPrimary : color;

  const peak = points.reduce((best, { rating }) => Math.max(best, rating), 0);
  const since = translate('players.page.since', { date: formatDate(points[0]?.time ?? 0) });
  const peakText = translate('players.page.peak', { rating: formatNumber(Math.round(peak)) });
  return (
    <>
      <View aria-hidden onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          <Path d={`M${line}V${HEIGHT}H0Z`} fill={color} fillOpacity={isDark ? 0.3 : 0.14} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={lineColor}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={endX} cy={getY(ratings.at(-1) ?? 0)} r={DOT_RADIUS} fill={lineColor} />
        </Svg>
      </View>
      <Row>
        <Fill>
          <AppText variant="caption" color="textSecondary">
            {since}
          </AppText>
        </Fill>
        <AppText variant="caption" color="textSecondary">
          {peakText}
        </AppText>
      </Row>
    </>
  );
}
