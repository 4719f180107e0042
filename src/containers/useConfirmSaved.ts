import { useAppDispatch } from '../store/hooks';
import { flushStorage } from '../store/records/recordThunks';
import { useServices } from './ServicesContext';

/**
 * Returns a function that calls `confirm` once every edit so far is on the device, so that nothing
 * says "saved" before it is. After a failed write, the storage banner shows instead.
 */
export function useConfirmSaved(): (confirm: () => void) => void {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  return (confirm) => {
    dispatch(flushStorage()).then(confirm, (error: unknown) =>
      logger.error('An edit was not confirmed, because its write failed', error),
    );
  };
}
