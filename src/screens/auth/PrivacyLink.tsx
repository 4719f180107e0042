import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: center;
  gap: 6px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 0 12px;
`;

export function PrivacyLink(): ReactElement {
  const navigation = useAppNavigation();
  const label = translate('auth.privacy.title');
  return (
    <Container aria-label={label} onPress={() => navigation.navigate('Privacy')}>
      <Icon name="shield-check-outline" size={16} color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </Container>
  );
}
