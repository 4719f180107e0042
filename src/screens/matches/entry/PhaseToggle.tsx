import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { playKeyHaptic } from '../../../components/feedback';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { translate } from '../../../translations/translate';

const Container = styled(Touchable)<{ $isChecked: boolean }>`
  width: 68px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'successFill' : 'surfaceMuted']};
`;

interface PhaseToggleProps {
  name: string;
  number: number;
  isChecked: boolean;
  onToggle: () => void;
}

export function PhaseToggle({ name, number, isChecked, onToggle }: PhaseToggleProps): ReactElement {
  const color = isChecked ? 'successText' : 'textSecondary';
  return (
    <Container
      $isChecked={isChecked}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={translate('matches.entry.phaseMade', { name, number })}
      onPress={() => {
        playKeyHaptic();
        onToggle();
      }}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={color}
      />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {translate('matches.entry.phase', { number })}
      </AppText>
    </Container>
  );
}
