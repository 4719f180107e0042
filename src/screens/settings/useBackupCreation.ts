import { useState } from 'react';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { useRejectedRecordNames } from '../../containers/sync/useRejectedRecordNames';
import { getAccountErrorCode, type AccountErrorCode } from '../../services/accountFunctions';
import { createBackup } from '../../store/account/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';

interface BackupCreation {
  isCreating: boolean;
  errorMessage: string | null;
  startBackup: () => void;
  dismissError: () => void;
}

function formatBackupError(code: AccountErrorCode, rejectedNames: string | null): string | null {
  if (code === 'unknown') return translate('settings.backups.createFailed');
  if (code !== 'rejectedRecords') return translate(`settings.errors.${code}`);
  // The records have been uploaded or discarded since.
  if (rejectedNames === null) return null;
  return translate('settings.backups.rejectedRecords', { names: rejectedNames });
}

export function useBackupCreation(onCreated?: () => void): BackupCreation {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const [isCreating, setIsCreating] = useState(false);
  const [errorCode, setErrorCode] = useState<AccountErrorCode | null>(null);
  const rejectedNames = useRejectedRecordNames();

  async function runBackup(): Promise<void> {
    setIsCreating(true);
    setErrorCode(null);
    try {
      await dispatch(createBackup());
      showToast({ message: translate('settings.backups.created') });
      onCreated?.();
    } catch (error) {
      logger.error('createBackup failed', error);
      setErrorCode(getAccountErrorCode(error));
    }
    setIsCreating(false);
  }

  return {
    isCreating,
    errorMessage: errorCode && formatBackupError(errorCode, rejectedNames),
    startBackup: () => void runBackup(),
    dismissError: () => setErrorCode(null),
  };
}
