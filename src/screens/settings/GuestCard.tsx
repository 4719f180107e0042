import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Column, Fill, PaddedCard, Row } from '../../components/layout';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';

export function GuestCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PaddedCard>
      <Row $gap={12}>
        <IconTile name="cellphone" />
        <Fill>
          <AppText role="heading" variant="heading">
            {translate('sync.status.guest')}
          </AppText>
        </Fill>
      </Row>
      <AppText color="textSecondary">{translate('settings.guest.message')}</AppText>
      <Column>
        <Button label={translate('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          isCompact
          variant="secondary"
          label={translate('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </PaddedCard>
  );
}
