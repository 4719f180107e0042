import type { AppThunk } from '../types';

/** Never throws: every start tries again. */
export function clearTemporaryFiles(): AppThunk {
  return (_dispatch, _getState, { services }) => {
    try {
      services.files.removeTemporaryFiles();
    } catch (error) {
      services.logger.error('Could not remove the temporary files', error);
    }
  };
}
