import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../modals/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardRejectedRecords } from '../../store/sync/syncThunks';
import { translate } from '../../translations/translate';
import { useRejectedRecordNames } from './useRejectedRecordNames';

function RejectedRecordsNotice({ names }: { names: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <Column $gap={0}>
      <Notice tone="warning" message={translate('sync.rejectedRecords', { names })} />
      <Button
        variant="link"
        label={translate('sync.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={translate('sync.discard.title')}
          titleAction={null}
          onClose={closeSheet}
          footer={
            <>
              <Button
                variant="danger"
                label={translate('sync.discard.confirm')}
                onPress={() => dispatch(discardRejectedRecords())}
              />
              <Button variant="secondary" label={translate('common.cancel')} onPress={closeSheet} />
            </>
          }
        >
          <Notice tone="warning" message={translate('sync.discard.records', { names })} />
          <AppText color="textSecondary">{translate('sync.discard.warning')}</AppText>
          <AppText color="textSecondary">{translate('settings.deletion.exportHint')}</AppText>
        </Sheet>
      )}
    </Column>
  );
}

/** Why the latest sync failed. Changes that cannot be uploaded can be discarded here. */
export function SyncErrorNotice(): ReactElement | null {
  const lastError = useAppSelector((state) => state.sync.lastError);
  const names = useRejectedRecordNames();
  if (lastError === null) return null;
  if (names !== null) return <RejectedRecordsNotice names={names} />;
  return <Notice tone="warning" message={translate(`sync.errors.${lastError}`)} />;
}
