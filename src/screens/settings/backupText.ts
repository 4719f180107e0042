import type { BackupSummary } from '../../domain/backup/schemas';
import type { CollectionName } from '../../domain/records/collections';
import { formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';

const DISPLAY_ORDER: CollectionName[] = ['matches', 'players', 'teams', 'games', 'championships'];

export function formatBackupSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1_000);
  return kilobytes < 1_000
    ? translate('settings.backups.kilobytes', { size: kilobytes })
    : translate('settings.backups.megabytes', { size: formatNumber(kilobytes / 1_000) });
}

export function formatRecordCounts(recordCounts: BackupSummary['recordCounts']): string {
  const parts = DISPLAY_ORDER.filter((name) => recordCounts[name] > 0).map((name) =>
    translate(`settings.backups.counts.${name}`, { count: recordCounts[name] }),
  );
  // The no-break space keeps a wrapped line from starting with the separator.
  return parts.join('\u00a0· ') || translate('settings.backups.noRecords');
}
