import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useRejectedRecordNames } from '../../containers/sync/useRejectedRecordNames';
import type { BackupSummary } from '../../domain/backup/schemas';
import { Sheet, type SheetProps } from '../../modals/Sheet';
import type { AccountErrorCode } from '../../services/accountFunctions';
import { formatDateTime } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { BackupRow } from './BackupRow';
import { RestoreProgress } from './RestoreProgress';
import { useRestore } from './useRestore';

const RETRYABLE_CODES: AccountErrorCode[] = ['offline', 'syncFailed', 'rejectedRecords', 'unknown'];

interface RestoreSheetProps {
  backup: BackupSummary;
  onAttemptEnded: () => void;
  onClose: () => void;
}

function formatRestoreError(code: AccountErrorCode, rejectedNames: string | null): string {
  if (code === 'unknown') return translate('settings.restore.unfinished');
  if (code !== 'rejectedRecords') return translate(`settings.errors.${code}`);
  return rejectedNames === null
    ? translate('settings.errors.syncFailed')
    : translate('settings.restore.rejectedRecords', { names: rejectedNames });
}

export function RestoreSheet({ backup, onAttemptEnded, onClose }: RestoreSheetProps): ReactElement {
  const { state, startRestore } = useRestore(backup.id, onAttemptEnded);
  const rejectedNames = useRejectedRecordNames();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === translate('settings.restore.word');
  const closeButton = <Button variant="link" label={translate('common.close')} onPress={onClose} />;

  function renderSheet(
    props: Pick<SheetProps, 'title'> & Partial<SheetProps>,
    content: ReactNode,
  ): ReactElement {
    return (
      <Sheet onClose={onClose} {...props}>
        <Card>
          <BackupRow backup={backup} />
        </Card>
        {content}
      </Sheet>
    );
  }

  switch (state.status) {
    case 'confirming':
      return renderSheet(
        {
          title: translate('settings.restore.title'),
          footer: (
            <Button
              variant="danger"
              label={translate('settings.restore.confirm')}
              isDisabled={!isConfirmed}
              onPress={startRestore}
            />
          ),
        },
        <>
          <AppText color="textSecondary">{translate('settings.restore.warning')}</AppText>
          <TextField
            label={translate('settings.restore.field')}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
        </>,
      );
    case 'running':
      return renderSheet(
        {
          title: translate('settings.restore.runningTitle'),
          // Only the first step can be cancelled.
          titleAction: state.step === 'pushing' ? undefined : closeButton,
        },
        <RestoreProgress currentStep={state.step} />,
      );
    case 'failed':
      return renderSheet(
        {
          title: translate('settings.restore.failedTitle'),
          titleAction: closeButton,
          footer: RETRYABLE_CODES.includes(state.errorCode) && (
            <Button label={translate('common.tryAgain')} onPress={startRestore} />
          ),
        },
        <Notice tone="error" message={formatRestoreError(state.errorCode, rejectedNames)} />,
      );
    case 'done':
      return renderSheet(
        {
          title: translate('settings.restore.doneTitle'),
          titleAction: null,
          footer: <Button label={translate('common.done')} onPress={onClose} />,
        },
        <Notice
          tone={state.isPulled ? 'success' : 'warning'}
          message={translate(
            state.isPulled ? 'settings.restore.done' : 'settings.restore.doneNotPulled',
            { date: formatDateTime(backup.createdAt) },
          )}
        />,
      );
  }
}
