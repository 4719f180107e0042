import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadSessionRecords } from '../../store/session/sessionThunks';
import { translate } from '../../translations/translate';

/** Shown between sign-in and the first records from the device's storage. */
export function OpeningScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => state.storage.loadStatus === 'failed');
  return (
    <>
      <Header title={translate('common.appName')} />
      {hasFailed ? (
        <EmptyState
          icon="database-alert-outline"
          title={translate('common.storage.loadFailedTitle')}
          message={translate('common.storage.loadFailedMessage')}
        >
          <Button
            label={translate('common.tryAgain')}
            onPress={() => void dispatch(loadSessionRecords())}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </>
  );
}
