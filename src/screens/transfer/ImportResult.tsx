import type { ReactElement } from 'react';
import { useAnnouncement } from '../../components/feedback';
import { HeroCard } from '../../components/HeroCard';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import type { ImportOutcome } from '../../store/transfer/importThunks';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { ImportCounts } from './ImportCounts';
import { SkippedRowList } from './SkippedRowList';
import type { Preview } from './useImportFlow';

interface ImportResultProps {
  preview: Preview;
  outcome: ImportOutcome;
  hasUndoFailed: boolean;
}

export function ImportResult({ preview, outcome, hasUndoFailed }: ImportResultProps): ReactElement {
  const { importedRecords, isComplete } = outcome;
  const title = isComplete
    ? translate('transfer.result.title', { count: importedRecords.matches.length })
    : translate('transfer.result.stoppedTitle');
  useAnnouncement(title);
  return (
    <ScrollContent>
      <HeroCard
        icon={isComplete ? 'check-circle-outline' : 'alert-circle-outline'}
        title={title}
        subtitle={translate(`transfer.result.${isComplete ? 'subtitle' : 'stoppedSubtitle'}`, {
          importedCount: formatNumber(importedRecords.matches.length),
          totalCount: formatNumber(preview.plan.addedCount),
        })}
      />
      {hasUndoFailed && <Notice tone="error" message={translate('transfer.result.undoFailed')} />}
      <Card>
        <ImportCounts
          counts={(['players', 'teams', 'games'] as const).map((collection) => ({
            label: translate(`transfer.counts.new.${collection}`, {
              count: importedRecords[collection].length,
            }),
            count: importedRecords[collection].length,
          }))}
        />
      </Card>
      <SkippedRowList file={preview.file} />
    </ScrollContent>
  );
}
