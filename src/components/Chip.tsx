import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const Container = styled(Touchable)<{
  $isHighlighted: boolean;
  $hasLeading: boolean;
  $hasTrailing: boolean;
}>`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 4px ${({ $hasTrailing }) => ($hasTrailing ? 8 : 14)}px 4px
    ${({ $hasLeading }) => ($hasLeading ? 8 : 14)}px;
  border-radius: 22px;
  border: 1px solid
    ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'accentBorder' : 'border']};
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'accentTint' : 'surface']};
`;

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  leading,
  trailingIcon,
  isHighlighted = false,
  ...touchableProps
}: ChipProps): ReactElement {
  const color = isHighlighted ? 'accent' : 'textPrimary';
  return (
    <Container
      $isHighlighted={isHighlighted}
      $hasLeading={!!leading}
      $hasTrailing={!!trailingIcon}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {leading}
      <AppText variant="label" size={14} color={color} numberOfLines={2}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Container>
  );
}
