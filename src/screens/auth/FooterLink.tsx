import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: center;
  gap: 6px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 0 12px;
`;

interface FooterLinkProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function FooterLink({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: FooterLinkProps): ReactElement {
  return (
    <Container aria-label={accessibilityLabel} onPress={onPress}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </Container>
  );
}
