import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { MAX_BACKUP_COUNT, type BackupSummary } from '../../domain/backup/schemas';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { BackupRow } from './BackupRow';
import { RestoreSheet } from './RestoreSheet';
import { useBackupCreation } from './useBackupCreation';
import { useBackupList, type BackupList } from './useBackupList';

interface BackupListContentProps {
  backupList: BackupList;
  onReload: () => void;
  onSelect: (backup: BackupSummary) => void;
}

function BackupListContent({
  backupList,
  onReload,
  onSelect,
}: BackupListContentProps): ReactElement {
  if (backupList === 'loading') return <LoadingState />;
  if (backupList === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate('settings.backups.offlineTitle')}
        message={translate('settings.backups.offlineMessage')}
      />
    );
  }
  if (backupList === 'failed') {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={translate('settings.backups.loadFailedTitle')}
        message={translate('settings.backups.loadFailedMessage')}
      >
        <Button variant="secondary" label={translate('common.tryAgain')} onPress={onReload} />
      </EmptyState>
    );
  }
  if (backupList.length === 0) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={translate('settings.backups.emptyTitle')}
        message={translate('settings.backups.emptyMessage')}
      />
    );
  }
  return (
    <Section title={translate('settings.backups.pick')}>
      <ListCard>
        {backupList.map((backup) => (
          <BackupRow key={backup.id} backup={backup} onPress={() => onSelect(backup)} />
        ))}
      </ListCard>
    </Section>
  );
}

export function BackupsScreen(): ReactElement {
  const { backupList, reloadBackups } = useBackupList();
  const { isCreating, errorMessage, startBackup } = useBackupCreation(reloadBackups);
  const [selectedBackup, setSelectedBackup] = useState<BackupSummary | null>(null);
  return (
    <AppScreen
      title={translate('settings.backups.title')}
      subtitle={translate('settings.backups.subtitle', { count: MAX_BACKUP_COUNT })}
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button
            icon="cloud-upload-outline"
            label={translate(isCreating ? 'settings.backups.creating' : 'settings.backups.create')}
            isBusy={isCreating}
            isDisabled={backupList === 'offline'}
            onPress={startBackup}
          />
        </>
      }
    >
      <ScrollContent>
        <BackupListContent
          backupList={backupList}
          onReload={reloadBackups}
          onSelect={setSelectedBackup}
        />
      </ScrollContent>
      {selectedBackup && (
        <RestoreSheet
          backup={selectedBackup}
          onAttemptEnded={reloadBackups}
          onClose={() => setSelectedBackup(null)}
        />
      )}
    </AppScreen>
  );
}
