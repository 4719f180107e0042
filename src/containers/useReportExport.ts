import dayjs from 'dayjs';
import { useState } from 'react';
import { useShowToast } from '../components/Toast';
import { createFileName } from '../domain/fileNames';
import { yieldToEventLoop } from '../store/scheduling';
import { translate } from '../translations/translate';
import { useServices } from './ServicesContext';

interface ReportExport {
  isExporting: boolean;
  /** `subject` goes into the file name. `renderHtml` receives the current time. */
  exportReport: (subject: string, renderHtml: (now: number) => string) => void;
}

/** Prints a report to PDF and opens the share sheet. A failure shows a toast with a retry. */
export function useReportExport(): ReportExport {
  const { files, getNow, logger } = useServices();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  const exportReport: ReportExport['exportReport'] = (subject, renderHtml) => {
    const now = getNow();
    const fileName = createFileName(
      [translate('stats.report.fileName'), subject, dayjs(now).format('YYYY-MM-DD')],
      'pdf',
    );
    setIsExporting(true);
    // Yields first, so that the busy state is drawn before a long history is rendered.
    yieldToEventLoop()
      .then(() => files.sharePdf({ html: renderHtml(now), fileName }))
      .catch((error: unknown) => {
        logger.error('sharePdf failed', error);
        showToast({
          message: translate('stats.report.failed'),
          action: {
            label: translate('common.tryAgain'),
            onPress: () => exportReport(subject, renderHtml),
          },
        });
      })
      .finally(() => setIsExporting(false));
  };

  return { isExporting, exportReport };
}
