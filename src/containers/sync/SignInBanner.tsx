import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { STATUS_ICONS } from './statusIcons';

export function SignInBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Notice
      isBanner
      tone="warning"
      icon={STATUS_ICONS.needsSignIn}
      message={translate('sync.needsSignIn')}
      action={{
        label: translate('sync.signInAgain'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
