import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from 'styled-components/native';

const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.4;

interface ChartSize {
  width: number;
  fontSize: number;
  /** For the view that the chart fills. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useChartSize(): ChartSize {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { gutter, maxContentWidth } = useTheme();
  // Until the first layout, the width is estimated as that of a padded card on the screen.
  const [width, setWidth] = useState(Math.min(windowWidth, maxContentWidth) - 4 * gutter);
  return {
    width,
    fontSize: Math.round(FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE)),
    onLayout({ nativeEvent: { layout } }) {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
