import { renderChampionshipReport } from '../../reports/championshipReport';
import type { ChampionshipView } from '../../domain/championship/progress';
import { useReportExport } from '../../containers/useReportExport';

export function useChampionshipExport(view: ChampionshipView): {
  isExporting: boolean;
  exportPdf: () => void;
} {
  const { isExporting, exportReport } = useReportExport();
  const exportPdf = (): void =>
    exportReport(view.championship.name, (now) => renderChampionshipReport(view, now));
  return { isExporting, exportPdf };
}
