import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  /** The gradient, for the scoring action of a screen. */
  action: { text: 'onColor', border: 'gradientBorder' },
  secondary: { text: 'accent', fill: 'surface', border: 'accentBorder' },
  danger: { text: 'errorText', fill: 'errorFill', border: 'errorBorder' },
  link: { text: 'accent' },
  header: { text: 'onColor', fill: 'onColorFill', border: 'onColorBorder' },
} satisfies Record<string, ButtonColors>;

const Container = styled(Touchable)<{ $colors: ButtonColors; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme, $isCompact }) => ($isCompact ? theme.minTargetSize : 52)}px;
  padding: 4px ${({ $colors }) => (($colors.fill ?? $colors.border) ? 14 : 0)}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-width: ${({ $colors }) => ($colors.border ? 1 : 0)}px;
  border-color: ${({ theme, $colors }) => theme.colors[$colors.border ?? 'border']};
  background-color: ${({ theme, $colors }) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = variant === 'link' || variant === 'header',
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors: ButtonColors = VARIANTS[variant];
  return (
    <Container
      $colors={colors}
      $isCompact={isCompact}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
    >
      {variant === 'action' && <GradientFill name="action" />}
      {isBusy && <ActivityIndicator color={theme.colors[colors.text]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={colors.text} />}
      <AppText
        variant={variant === 'action' ? 'heading' : 'label'}
        color={colors.text}
        align="center"
        maxFontSizeMultiplier={variant === 'header' ? 1.2 : 1.6}
      >
        {label}
      </AppText>
    </Container>
  );
}
