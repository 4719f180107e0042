import { useEffect, useState } from 'react';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { getAccountErrorCode, type AccountErrorCode } from '../../services/accountFunctions';
import { restoreBackup, type RestoreStep } from '../../store/account/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { useUnmountSignal } from './useUnmountSignal';

type RestoreState =
  | { status: 'confirming' }
  | { status: 'running'; step: RestoreStep }
  | { status: 'failed'; errorCode: AccountErrorCode }
  | { status: 'done'; isPulled: boolean };

/** Every attempt of one mount carries the same `requestId`. After unmounting, a toast gives the result. */
export function useRestore(
  backupId: string,
  onAttemptEnded: () => void,
): { state: RestoreState; startRestore: () => void } {
  const dispatch = useAppDispatch();
  const { createId, keepScreenAwake, logger } = useServices();
  const [requestId] = useState(() => createId());
  const [state, setState] = useState<RestoreState>({ status: 'confirming' });
  const showToast = useShowToast();
  const getUnmountSignal = useUnmountSignal();
  const isRunning = state.status === 'running';

  // A locked phone suspends the app, which would drop the response.
  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);

  async function runRestore(): Promise<void> {
    const signal = getUnmountSignal();
    const startedSteps = new Set<RestoreStep>();
    function showStep(step: RestoreStep): void {
      startedSteps.add(step);
      setState({ status: 'running', step });
    }

    try {
      const { isPulled } = await dispatch(restoreBackup({ backupId, requestId }, showStep, signal));
      setState({ status: 'done', isPulled });
      if (signal.aborted) showToast({ message: translate('settings.restore.doneToast') });
    } catch (error) {
      logger.error('restoreBackup failed', error);
      setState({ status: 'failed', errorCode: getAccountErrorCode(error) });
      if (signal.aborted && startedSteps.has('restoring'))
        showToast({ message: translate('settings.restore.unfinished') });
    }
    onAttemptEnded();
  }

  return { state, startRestore: () => void runRestore() };
}
