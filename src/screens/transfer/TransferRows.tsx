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
import { syncWithTimeout } from '../../store/transfer/syncWithTimeout';
import { translate } from '../../translations/translate';

type ExportState = { step: 'idle' | 'syncing' } | { step: 'writing'; fraction: number };

function describeExportState(state: ExportState): string {
  if (state.step === 'writing')
    return translate('transfer.export.progress', { percent: Math.round(state.fraction * 100) });
  return translate(`transfer.export.${state.step === 'syncing' ? 'syncing' : 'subtitle'}`);
}

function ExportRow({ onSynced }: { onSynced: (isCurrent: boolean) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const [state, setState] = useState<ExportState>({ step: 'idle' });

  async function exportMatches(): Promise<void> {
    const onProgress = (fraction: number): void => setState({ step: 'writing', fraction });
    setState({ step: 'syncing' });
    try {
      onSynced(await dispatch(syncWithTimeout()));
      onProgress(0);
      const title = translate('transfer.export.fileName');
      const fileCount = await dispatch(shareHistory(title, { onProgress }));
      if (fileCount === 0) showToast({ message: translate('transfer.export.empty') });
      if (fileCount > 1) showToast({ message: translate('transfer.export.split', { fileCount }) });
    } catch (error) {
      logger.error('shareHistory failed', error);
      showToast({
        message: translate('transfer.export.failed'),
        action: { label: translate('common.tryAgain'), onPress: () => void exportMatches() },
      });
    }
    setState({ step: 'idle' });
  }

  return (
    <ListRow
      title={translate('transfer.export.title')}
      subtitle={describeExportState(state)}
      accessibilityLabel={translate('transfer.export.title')}
      leading={<IconTile name="tray-arrow-up" />}
      trailing={state.step !== 'idle' && <ActivityIndicator color={colors.accent} />}
      disabled={state.step !== 'idle'}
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
