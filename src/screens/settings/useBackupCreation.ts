import { useState } from 'react';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { getAccountErrorCode } from '../../services/accountFunctions';
import { createBackup } from '../../store/account/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';

interface BackupCreation {
  isCreating: boolean;
  errorMessage: string | null;
  startBackup: () => void;
  dismissError: () => void;
}

export function useBackupCreation(onCreated?: () => void): BackupCreation {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const [isCreating, setIsCreating] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runBackup(): Promise<void> {
    setIsCreating(true);
    setErrorMessage(null);
    try {
      await dispatch(createBackup());
      showToast({ message: translate('settings.backups.created') });
      onCreated?.();
    } catch (error) {
      logger.error('createBackup failed', error);
      const code = getAccountErrorCode(error);
      setErrorMessage(
        translate(code === 'unknown' ? 'settings.backups.createFailed' : `settings.errors.${code}`),
      );
    }
    setIsCreating(false);
  }

  return {
    isCreating,
    errorMessage,
    startBackup: () => void runBackup(),
    dismissError: () => setErrorMessage(null),
  };
}
