import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** A cup with five tally marks; the same drawing as `assets/logo.svg`. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.lightFill} />
        <Path
          d="M30 20h40v24a20 20 0 0 1-16 19.6V72h6a6 6 0 0 1 6 6v2H34v-2a6 6 0 0 1 6-6h6v-8.4A20 20 0 0 1 30 44z"
          fill={colors.logo}
        />
        <Path
          d="M30 27H19v7a14 14 0 0 0 13 14M70 27h11v7a14 14 0 0 1-13 14"
          fill="none"
          stroke={colors.logo}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Path
          d="M40.5 30v19M46.8 30v19M53.2 30v19M59.5 30v19M36 45l28-11"
          stroke={colors.lightFill}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
