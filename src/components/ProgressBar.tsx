import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

const Track = styled.View<{ $color: string }>`
  height: 6px;
  flex-direction: row;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${({ $color }) => $color};
`;

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
  /** Without it the bar is decorative, and text beside it must state the progress. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  fraction,
  color,
  trackColor,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  const accessibilityProps = accessibilityLabel
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': accessibilityLabel,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : {};
  return (
    <Track $color={trackColor ?? colors.surfaceMuted} {...accessibilityProps}>
      <View
        style={{ width: `${percent}%`, borderRadius: 3, backgroundColor: color ?? colors.accent }}
      />
    </Track>
  );
}
