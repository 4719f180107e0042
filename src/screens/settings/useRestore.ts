import { useState } from 'react';
import { useServices } from '../../containers/ServicesContext';
import { getAccountErrorCode, type AccountErrorCode } from '../../services/accountFunctions';
import { restoreBackup, type RestoreStep } from '../../store/account/backupThunks';
import { useAppDispatch } from '../../store/hooks';

type RestoreState =
  | { status: 'confirming' }
  | { status: 'running'; step: RestoreStep }
  | { status: 'failed'; errorCode: AccountErrorCode }
  | { status: 'done'; isPulled: boolean };

/** Every attempt of one mount carries the same `requestId`. */
export function useRestore(
  backupId: string,
  onAttemptEnded: () => void,
): { state: RestoreState; startRestore: () => void } {
  const dispatch = useAppDispatch();
  const { createId, keepScreenAwake, logger } = useServices();
  const [requestId] = useState(() => createId());
  const [state, setState] = useState<RestoreState>({ status: 'confirming' });

  async function runRestore(): Promise<void> {
    // A locked phone suspends the app, which would drop the response.
    const releaseScreen = keepScreenAwake();
    try {
      const { isPulled } = await dispatch(
        restoreBackup({ backupId, requestId }, (step) => setState({ status: 'running', step })),
      );
      setState({ status: 'done', isPulled });
    } catch (error) {
      logger.error('restoreBackup failed', error);
      setState({ status: 'failed', errorCode: getAccountErrorCode(error) });
    }
    releaseScreen();
    onAttemptEnded();
  }

  return { state, startRestore: () => void runRestore() };
}
