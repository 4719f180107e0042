import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { Sheet } from '../../modals/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { removeLocalData } from '../../store/session/sessionThunks';
import { translate } from '../../translations/translate';

interface RemoveDataSheetProps {
  ownerId: string;
  warning: string;
  onClose: () => void;
}

export function RemoveDataSheet({ ownerId, warning, onClose }: RemoveDataSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function confirmRemoval(): void {
    setStatus('busy');
    dispatch(removeLocalData(ownerId)).then(onClose, (error: unknown) => {
      logger.error('removeLocalData failed', error);
      setStatus('failed');
    });
  }

  return (
    <Sheet
      title={translate('settings.removal.title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={translate('settings.removal.confirm')}
          isBusy={status === 'busy'}
          onPress={confirmRemoval}
        />
      }
    >
      <Notice tone="warning" message={warning} />
      {status === 'failed' && <Notice tone="error" message={translate('auth.errors.unknown')} />}
    </Sheet>
  );
}
