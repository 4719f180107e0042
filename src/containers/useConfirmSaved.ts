import { useAppDispatch } from '../store/hooks';
import { flushStorage } from '../store/records/recordThunks';
import { useServices } from './ServicesContext';

/**
 * Returns a function that calls `confirm` once every pending edit is written to device storage, so
 * that no "saved" message precedes its write. After a failed write, the storage banner shows.
 */
export function useConfirmSaved(): (confirm: () => void) => void {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  return (confirm) => {
    dispatch(flushStorage()).then(confirm, (error: unknown) =>
      logger.error('flushStorage failed, so the edit was not confirmed', error),
    );
  };
}
