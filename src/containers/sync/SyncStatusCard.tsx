import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Fill, PaddedCard, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/records/recordSelectors';
import {
  selectLastSyncTime,
  selectSkippedCount,
  selectSyncStatus,
} from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { formatDateTime } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { STATUS_ICONS } from './statusIcons';
import { SyncErrorNotice } from './SyncErrorNotice';

export function SyncStatusCard(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncTime = useAppSelector(selectLastSyncTime);
  const pendingCount = useAppSelector(selectPendingCount);
  const invalidCount = useAppSelector((state) => selectSkippedCount(state, 'invalid'));
  const isOffline = status === 'offline';

  return (
    <PaddedCard>
      <Row $gap={12}>
        <IconTile name={STATUS_ICONS[status]} isDanger={status === 'failed'} />
        <Fill>
          <AppText variant="label">{translate(`sync.status.${status}`)}</AppText>
          <AppText variant="small" color="textSecondary">
            {lastSyncTime === null
              ? translate('sync.neverSynced')
              : translate('sync.lastSync', { time: formatDateTime(lastSyncTime) })}
          </AppText>
          {pendingCount > 0 && (
            <AppText variant="small" color="textSecondary">
              {translate('sync.pendingCount', { count: pendingCount })}
            </AppText>
          )}
        </Fill>
      </Row>
      {isOffline && <Notice tone="neutral" message={translate('sync.offlineHint')} />}
      {!isOffline && <SyncErrorNotice />}
      {invalidCount > 0 && (
        <Notice tone="info" message={translate('sync.invalidDocuments', { count: invalidCount })} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="sync"
        label={translate('sync.syncNow')}
        isBusy={status === 'syncing'}
        onPress={() => void dispatch(syncNow())}
      />
    </PaddedCard>
  );
}
