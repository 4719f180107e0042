import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { translate } from '../translations/translate';
import { Sheet } from './Sheet';

interface DiscardSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onConfirm, onClose }: DiscardSheetProps): ReactElement {
  return (
    <Sheet
      title={translate('common.discard.title')}
      titleAction={null}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={translate('common.discard.confirm')}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={translate('common.discard.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">{translate('common.discard.message')}</AppText>
    </Sheet>
  );
}
