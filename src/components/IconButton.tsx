import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const Container = styled(Touchable)`
  width: ${({ theme }) => theme.minTargetSize}px;
  height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
`;

const HeaderContainer = styled(Container)`
  border: 1px solid ${({ theme }) => theme.colors.onColorBorder};
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.onColorFill};
`;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  color,
  accessibilityLabel,
  onPress,
  isDisabled,
}: IconButtonProps & { color?: ColorName }): ReactElement {
  return (
    <Container aria-label={accessibilityLabel} disabled={isDisabled} onPress={() => onPress()}>
      <Icon name={icon} color={color} />
    </Container>
  );
}

export function HeaderIconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <HeaderContainer
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon name={icon} color="onColor" />
    </HeaderContainer>
  );
}
