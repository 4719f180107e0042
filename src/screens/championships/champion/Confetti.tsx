import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const PIECE_COUNT = 150;
const CANVAS_SIZE = 520;
// The R2 low-discrepancy sequence scatters points evenly, and the same way on every render.
const X_STEP = 0.754878;
const Y_STEP = 0.56984;

/** Fills its parent. Pieces fade toward the center, where the text is. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  const fills = [colors.trophy, colors.onColor, colors.gradientBorder];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        preserveAspectRatio="xMidYMin slice"
      >
        {Array.from({ length: PIECE_COUNT }, (_, index) => {
          const x = (index * X_STEP) % 1;
          const y = (index * Y_STEP) % 1;
          const angle = (index * 67) % 180;
          return (
            <Rect
              key={index}
              width={4 + (index % 4)}
              height={3}
              rx={1}
              fill={fills[index % fills.length]}
              opacity={Math.min(0.9, (0.25 + 5 * Math.abs(x - 0.5)) * (1 - y) ** 2)}
              transform={`translate(${x * CANVAS_SIZE} ${y * CANVAS_SIZE}) rotate(${angle})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}
