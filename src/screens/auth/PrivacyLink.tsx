import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { FooterLink } from './FooterLink';

export function PrivacyLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FooterLink
      icon="shield-check-outline"
      label={translate('auth.privacy.title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
