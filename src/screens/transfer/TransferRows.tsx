import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { shareHistory } from '../../store/transfer/exportThunks';
import { translate } from '../../translations/translate';

function ExportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const [fraction, setFraction] = useState<number | null>(null);

  async function exportMatches(): Promise<void> {
    setFraction(0);
    try {
      const title = translate('transfer.export.fileName');
      const fileCount = await dispatch(shareHistory(title, { onProgress: setFraction }));
      if (fileCount === 0) showToast({ message: translate('transfer.export.empty') });
      if (fileCount > 1) showToast({ message: translate('transfer.export.split', { fileCount }) });
    } catch (error) {
      logger.error('shareHistory failed', error);
      showToast({
        message: translate('transfer.export.failed'),
        action: { label: translate('common.tryAgain'), onPress: () => void exportMatches() },
      });
    }
    setFraction(null);
  }

  return (
    <ListRow
      title={translate('transfer.export.title')}
      subtitle={
        fraction === null
          ? translate('transfer.export.subtitle')
          : translate('transfer.export.progress', { percent: Math.round(fraction * 100) })
      }
      accessibilityLabel={translate('transfer.export.title')}
      leading={<IconTile name="tray-arrow-up" />}
      trailing={fraction !== null && <ActivityIndicator color={colors.accent} />}
      disabled={fraction !== null}
      onPress={() => void exportMatches()}
    />
  );
}

export function TransferRows(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title={translate('transfer.import.title')}
        subtitle={translate('transfer.import.subtitle')}
        accessibilityLabel={translate('transfer.import.title')}
        leading={<IconTile name="tray-arrow-down" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Import')}
      />
      <ExportRow />
    </ListCard>
  );
}
