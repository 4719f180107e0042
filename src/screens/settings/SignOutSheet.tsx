import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { STATUS_ICONS } from '../../containers/sync/statusIcons';
import { Sheet } from '../../modals/Sheet';
import { signOut } from '../../store/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/records/recordSelectors';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { translate } from '../../translations/translate';
import { useUnmountSignal } from './useUnmountSignal';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const pendingCount = useAppSelector(selectPendingCount);
  const hasUnloadedData = useAppSelector((state) => state.storage.hasUnloadedData);
  const syncStatus = useAppSelector(selectSyncStatus);
  const getUnmountSignal = useUnmountSignal();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isBusy = status === 'busy';
  const unchangedKey = syncStatus === 'synced' ? 'synced' : 'nothingPending';

  function confirmSignOut(removesUnloadedData: boolean): void {
    setStatus('busy');
    dispatch(signOut({ removesUnloadedData, signal: getUnmountSignal() })).catch(
      (error: unknown) => {
        logger.error('signOut failed', error);
        setStatus('failed');
      },
    );
  }

  return (
    <Sheet
      title={translate('settings.signOut.title')}
      titleAction={null}
      onClose={onClose}
      footer={
        <>
          <Button
            label={translate('settings.signOut.action')}
            isBusy={isBusy}
            onPress={() => confirmSignOut(false)}
          />
          {hasUnloadedData && pendingCount === 0 && (
            <Button
              variant="danger"
              label={translate('settings.signOut.removeUnloaded')}
              isDisabled={isBusy}
              onPress={() => confirmSignOut(true)}
            />
          )}
          <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {syncStatus !== 'synced' && syncStatus !== 'pending' && (
        <Notice
          tone="neutral"
          icon={STATUS_ICONS[syncStatus]}
          message={translate(`sync.status.${syncStatus}`)}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          message={translate('settings.signOut.pending', { count: pendingCount })}
        />
      )}
      {hasUnloadedData && (
        <Notice tone="warning" message={translate('settings.signOut.unloaded')} />
      )}
      {(pendingCount > 0 || !hasUnloadedData) && (
        <AppText color="textSecondary">
          {translate(
            pendingCount > 0
              ? 'settings.signOut.pendingDetail'
              : `settings.signOut.${unchangedKey}`,
          )}
        </AppText>
      )}
      {status === 'failed' && (
        <Notice tone="error" message={translate('settings.signOut.failed')} />
      )}
    </Sheet>
  );
}
