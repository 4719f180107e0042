import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { shareHistory } from '../../store/transfer/exportThunks';
import { syncFirst } from '../../store/transfer/syncFirst';
import { translate } from '../../translations/translate';

function ExportRow({ onSynced }: { onSynced: (isCurrent: boolean) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const [progress, setProgress] = useState<'syncing' | number | null>(null);

  async function exportMatches(): Promise<void> {
    setProgress('syncing');
    try {
      onSynced(await dispatch(syncFirst()));
      setProgress(0);
      const title = translate('transfer.export.fileName');
      const fileCount = await dispatch(shareHistory(title, { onProgress: setProgress }));
      if (fileCount === 0) showToast({ message: translate('transfer.export.empty') });
      if (fileCount > 1) showToast({ message: translate('transfer.export.split', { fileCount }) });
    } catch (error) {
      logger.error('shareHistory failed', error);
      showToast({
        message: translate('transfer.export.failed'),
        action: { label: translate('common.tryAgain'), onPress: () => void exportMatches() },
      });
    }
    setProgress(null);
  }

  return (
    <ListRow
      title={translate('transfer.export.title')}
      subtitle={
        typeof progress === 'number'
          ? translate('transfer.export.progress', { percent: Math.round(progress * 100) })
          : translate(`transfer.export.${progress ?? 'subtitle'}`)
      }
      accessibilityLabel={translate('transfer.export.title')}
      leading={<IconTile name="tray-arrow-up" />}
      trailing={progress !== null && <ActivityIndicator color={colors.accent} />}
      disabled={progress !== null}
      onPress={() => void exportMatches()}
    />
  );
}

export function TransferRows(): ReactElement {
  const navigation = useAppNavigation();
  const [isDeviceCurrent, setIsDeviceCurrent] = useState(true);
  return (
    <Column>
      <ListCard>
        <ListRow
          title={translate('transfer.import.title')}
          subtitle={translate('transfer.import.subtitle')}
          accessibilityLabel={translate('transfer.import.title')}
          leading={<IconTile name="tray-arrow-down" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow onSynced={setIsDeviceCurrent} />
      </ListCard>
      {!isDeviceCurrent && (
        <Notice tone="warning" message={translate('transfer.export.notSynced')} />
      )}
    </Column>
  );
}
