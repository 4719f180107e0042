import type { IconName } from '../../components/Icon';
import type { SyncStatus } from '../../store/sync/syncSelectors';

export const STATUS_ICONS: Record<SyncStatus, IconName> = {
  guest: 'cellphone',
  needsSignIn: 'account-alert-outline',
  offline: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  failed: 'cloud-alert-outline',
  needsUpdate: 'cellphone-arrow-down',
  pending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
};
