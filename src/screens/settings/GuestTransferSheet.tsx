import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../modals/Sheet';
import { useAppSelector } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { formatRecordCounts } from './backupText';
import { useTransferDecision } from './useTransferDecision';

/** Asks, over any screen, whether what was entered as a guest joins the account that signed in. */
export function GuestTransferSheet(): ReactElement | null {
  const transfer = useAppSelector((state) => state.guestTransfer);
  const account = useAppSelector((state) => state.session.account);
  const decideTransfer = useTransferDecision();
  if (transfer.status !== 'undecided' || !account) return null;

  return (
    <Sheet
      title={translate('settings.guest.questionTitle')}
      titleAction={null}
      onClose={() => decideTransfer('declined')}
      footer={
        <>
          <Button
            label={translate('settings.guest.accept')}
            onPress={() => decideTransfer('accepted')}
          />
          <Button
            variant="secondary"
            label={translate('settings.guest.decline')}
            onPress={() => decideTransfer('declined')}
          />
        </>
      }
    >
      <Card>
        <ListRow
          title={translate('settings.guest.records')}
          subtitle={formatRecordCounts(transfer.recordCounts)}
          leading={<IconTile name="cellphone" />}
        />
      </Card>
      <AppText color="textSecondary">
        {translate('settings.guest.question', { email: account.email })}
      </AppText>
    </Sheet>
  );
}
