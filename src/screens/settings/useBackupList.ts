import { useEffect, useState } from 'react';
import { useServices } from '../../containers/ServicesContext';
import type { BackupSummary } from '../../domain/backup/schemas';
import { listBackups } from '../../store/account/backupThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export type BackupList = BackupSummary[] | 'loading' | 'offline' | 'failed';

/** Loads the list on mount and on reconnect. A loaded list stays visible during a reload. */
export function useBackupList(): { backupList: BackupList; reloadBackups: () => void } {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [backupList, setBackupList] = useState<BackupList>('loading');
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    dispatch(listBackups(controller.signal)).then(setBackupList, (error: unknown) => {
      if (controller.signal.aborted) return;
      logger.error('listBackups failed', error);
      setBackupList('failed');
    });
    return () => controller.abort();
  }, [dispatch, isOnline, logger, reloadCount]);

  function reloadBackups(): void {
    setBackupList((list) => (list === 'failed' ? 'loading' : list));
    setReloadCount((count) => count + 1);
  }

  return { backupList: isOnline ? backupList : 'offline', reloadBackups };
}
