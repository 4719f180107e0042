import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsAwaitingFirstPull } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { translate } from '../../translations/translate';
import { STATUS_ICONS } from './statusIcons';

const ProgressArea = styled(Column)`
  width: 220px;
  min-height: 36px;
`;

function FirstSyncProgress(): ReactElement {
  const { colors } = useTheme();
  const fraction = useAppSelector((state) => state.sync.firstPullFraction);
  const progressLabel = translate('sync.firstSync.progress');
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={translate('sync.firstSync.title')}
      message={translate('sync.firstSync.message')}
    >
      <ProgressArea>
        {fraction === null ? (
          <ActivityIndicator color={colors.accent} aria-label={progressLabel} />
        ) : (
          <>
            <ProgressBar
              fraction={fraction}
              trackColor={colors.border}
              accessibilityLabel={progressLabel}
            />
            <AppText variant="small" color="textSecondary" align="center">
              {translate('sync.firstSync.percent', { percent: Math.round(100 * fraction) })}
            </AppText>
          </>
        )}
      </ProgressArea>
    </EmptyState>
  );
}

function FirstSyncStatus({ onContinue }: { onContinue: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const error = useAppSelector(({ sync }) => (sync.isSyncing ? null : sync.lastError));
  if (error === null) return <FirstSyncProgress />;
  return (
    <EmptyState
      icon={STATUS_ICONS.failed}
      title={translate('sync.firstSync.failedTitle')}
      message={translate(`sync.errors.${error}`)}
    >
      <Column $gap={4}>
        <Button label={translate('common.tryAgain')} onPress={() => void dispatch(syncNow())} />
        <Button variant="link" label={translate('sync.firstSync.continue')} onPress={onContinue} />
      </Column>
    </EmptyState>
  );
}

/** Shows the first sync on a new device, where `children` would show a false empty state. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const isAwaitingFirstPull = useAppSelector(selectIsAwaitingFirstPull);
  // Once shown, `children` stay mounted: they may hold a form that is being filled in.
  const [isOpen, setIsOpen] = useState(!isAwaitingFirstPull);
  if (!isOpen && !isAwaitingFirstPull) setIsOpen(true);

  if (isOpen) return children;
  return (
    <ScrollContent>
      <FirstSyncStatus onContinue={() => setIsOpen(true)} />
    </ScrollContent>
  );
}
