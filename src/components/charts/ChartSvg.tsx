import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Position } from '../../domain/charts/lineChart';
import { getBaseline, type Drawing } from './drawing';

// Touch coordinates are relative to the touched view, which must therefore be the whole chart.
const NON_INTERACTIVE_STYLE = { pointerEvents: 'none' } as const;

export function ChartSvg({ drawing }: { drawing: Drawing }): ReactElement {
  const { fonts } = useTheme();
  const { width, height, fontSize, paths, texts } = drawing;
  return (
    <View aria-hidden style={NON_INTERACTIVE_STYLE}>
      <Svg width={width} height={height}>
        {paths.map(({ data, fill = 'none', ...pathProps }, index) => (
          <Path key={index} d={data} fill={fill} strokeLinejoin="round" {...pathProps} />
        ))}
        {texts.map((shape, index) => (
          <Text
            key={index}
            transform={`translate(${shape.x} ${getBaseline(shape.y, fontSize)})`}
            textAnchor={shape.anchor}
            fill={shape.fill}
            fontSize={fontSize}
            fontFamily={shape.isBold ? fonts.bold : fonts.regular}
          >
            {shape.text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

interface TappableChartProps {
  drawing: Drawing;
  /** The chart's content in words, for screen readers. */
  summary: string;
  onTap: (position: Position) => void;
}

/** A drag is left to the enclosing scroll view, which takes over the touch. */
export function TappableChart({ drawing, summary, onTap }: TappableChartProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      <ChartSvg drawing={drawing} />
    </View>
  );
}
