import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { useIsShortWindow } from './useIsShortWindow';

const Container = styled.View<{ $isShort: boolean }>`
  align-items: center;
  gap: 4px;
  padding: ${({ $isShort }) => ($isShort ? 8 : 20)}px 16px;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.gradientBorder};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

interface HeroCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

/** The gradient card that names a winner. */
export function HeroCard({ title, subtitle, icon = 'trophy' }: HeroCardProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <Container $isShort={isShort}>
      <GradientFill name="action" />
      {!isShort && (
        <Icon name={icon} size={46} color={icon === 'trophy' ? 'trophy' : 'onColorSecondary'} />
      )}
      <AppText
        role="heading"
        variant="display"
        color="onColor"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      {!!subtitle && (
        <AppText color="onColorSecondary" align="center">
          {subtitle}
        </AppText>
      )}
    </Container>
  );
}
