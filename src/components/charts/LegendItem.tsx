import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { translate } from '../../translations/translate';
import { AppText } from '../AppText';
import { ColorDot } from '../layout';
import { Touchable } from '../Touchable';

const Container = styled(Touchable)<{ $isHighlighted: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 0 8px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.colors.surfaceMuted : 'transparent')};
`;

interface LegendItemProps {
  name: string;
  color: string;
  value?: string;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Names a line, and singles it out when pressed, so that lines can be told apart without color. */
export function LegendItem({
  name,
  color,
  value,
  isHighlighted,
  onPress,
}: LegendItemProps): ReactElement {
  const label = translate('stats.chart.highlight', { name });
  return (
    <Container
      $isHighlighted={isHighlighted}
      role="checkbox"
      aria-checked={isHighlighted}
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={() => onPress()}
    >
      <ColorDot $color={color} />
      <AppText
        variant="small"
        color={isHighlighted ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
      >
        {name}
      </AppText>
      {value !== undefined && (
        <AppText variant="small" weight="bold" isNumeric>
          {value}
        </AppText>
      )}
    </Container>
  );
}
