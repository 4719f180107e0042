import dayjs from 'dayjs';
import { exportHistory } from '../../domain/export/exportHistory';
import { createFileName } from '../../domain/fileNames';
import type { Region } from '../../domain/locale';
import { selectAllRecords } from '../records/recordSelectors';
import { waitUntilHistoryLoaded } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { runInSlices, type TaskObserver } from './runInSlices';

/** Where the decimal separator is a comma, Excel splits a CSV file at semicolons. */
function getRegionalDelimiter({ decimalSeparator }: Region): ',' | ';' {
  return decimalSeparator === ',' ? ';' : ',';
}

/** Opens the share sheet for each file of the export. Resolves to the number of files. */
export function shareHistory(
  title: string,
  observer: TaskObserver = {},
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(waitUntilHistoryLoaded());
    const delimiter = getRegionalDelimiter(services.getDeviceLocale().region);
    const task = exportHistory(selectAllRecords(getState()), { delimiter });
    const texts = await runInSlices(task, observer);

    const day = dayjs(services.getNow()).format('YYYY-MM-DD');
    for (const [index, text] of texts.entries()) {
      const partNumber = texts.length > 1 ? String(index + 1) : '';
      const fileName = createFileName([title, day, partNumber], 'csv');
      await services.files.shareCsv({ text, fileName });
    }
    return texts.length;
  };
}
