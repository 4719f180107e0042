import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { useBackupCreation } from './useBackupCreation';

export function BackupSection(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { isCreating, errorMessage, startBackup, dismissError } = useBackupCreation();
  return (
    <Section title={translate('settings.sections.backups')}>
      {errorMessage !== null && (
        <Notice
          tone="error"
          message={errorMessage}
          action={{ label: translate('common.dismiss'), onPress: dismissError }}
        />
      )}
      <ListCard>
        <ListRow
          title={translate(isCreating ? 'settings.backups.creating' : 'settings.backups.create')}
          subtitle={translate('settings.backups.createDetail')}
          leading={<IconTile name="cloud-upload-outline" />}
          trailing={isCreating && <ActivityIndicator color={colors.accent} />}
          disabled={isCreating}
          onPress={startBackup}
        />
        <ListRow
          title={translate('settings.backups.restore')}
          subtitle={translate('settings.backups.restoreDetail')}
          leading={<IconTile name="backup-restore" />}
          trailing={<Icon name="chevron-right" />}
          disabled={isCreating}
          onPress={() => navigation.navigate('Backups')}
        />
      </ListCard>
    </Section>
  );
}
