import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsGuest } from '../../store/session/sessionSelectors';
import { selectLastSyncTime, selectSkippedCount } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { translate } from '../../translations/translate';
import { SignInBanner } from './SignInBanner';
import { STATUS_ICONS } from './statusIcons';

export function SyncBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const lastError = useAppSelector((state) => state.sync.lastError);
  const hasFailed = lastError !== null;
  const isRetrying = useAppSelector((state) => hasFailed && state.sync.isSyncing);
  const hasSynced = useAppSelector((state) => selectLastSyncTime(state) !== null);
  const needsUpdate = useAppSelector((state) => selectSkippedCount(state, 'newerSchema') > 0);
  const isGuest = useAppSelector(selectIsGuest);
  const isTransferPending = useAppSelector((state) => state.guestTransfer.status === 'accepted');

  if (isGuest) return null;
  if (isOnline && lastError === 'unauthorized') return <SignInBanner />;
  if (lastError === 'deletionPending')
    return <Notice isBanner tone="error" message={translate('sync.errors.deletionPending')} />;
  // The banner stays during a retry, so that the content does not move under a finger.
  if (isOnline && hasFailed) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon={STATUS_ICONS.failed}
        message={translate(
          lastError === 'invalidRecord' ? 'sync.errors.invalidRecord' : 'sync.status.failed',
        )}
        action={{
          label: translate(isRetrying ? 'sync.status.syncing' : 'sync.syncNow'),
          onPress: () => void dispatch(syncNow()),
        }}
      />
    );
  }
  if (isTransferPending) {
    const message = translate('sync.guestTransferPending');
    return <Notice isBanner tone="info" icon={STATUS_ICONS.pending} message={message} />;
  }
  if (needsUpdate) {
    const message = translate('sync.needsUpdate');
    return <Notice isBanner tone="info" icon={STATUS_ICONS.needsUpdate} message={message} />;
  }
  if (!isOnline && !hasSynced) {
    const message = translate('sync.offlineBeforeFirstSync');
    return <Notice isBanner tone="neutral" icon={STATUS_ICONS.offline} message={message} />;
  }
  return null;
}
