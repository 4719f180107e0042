import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { translate } from '../translations/translate';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      titleAction={null}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}

export function DiscardSheet(
  props: Pick<ConfirmSheetProps, 'onConfirm' | 'onClose'>,
): ReactElement {
  return (
    <ConfirmSheet
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}
