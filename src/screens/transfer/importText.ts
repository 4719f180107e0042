import {
  ImportError,
  MAX_IMPORT_MATCH_COUNT,
  MAX_IMPORT_MEGABYTES,
} from '../../domain/import/importError';
import type { Adjustment, RowLocation, SkippedRow } from '../../domain/import/importReport';
import type { ImportedMatch } from '../../domain/import/types';
import { MAX_NOTES_LENGTH, MAX_PARTICIPANT_COUNT, MAX_RECORDED_TOTAL } from '../../domain/limits';
import { formatDate, formatNumber, joinDetails } from '../../formatters/format';
import { translate, type TranslationKey } from '../../translations/translate';

interface RowText {
  title: string;
  subtitle?: string;
}

const LIMIT_TEXTS = {
  maxMegabytes: MAX_IMPORT_MEGABYTES,
  maxMatchCount: formatNumber(MAX_IMPORT_MATCH_COUNT),
  maxParticipantCount: MAX_PARTICIPANT_COUNT,
  maxTotal: formatNumber(MAX_RECORDED_TOTAL),
  maxNotesLength: formatNumber(MAX_NOTES_LENGTH),
};

/** `count` selects the plural form, and `formattedCount` has thousands separators. */
export function translateCount(key: TranslationKey, count: number): string {
  return translate(key, { count, formattedCount: formatNumber(count) });
}

export function describeLimits(): string {
  return translate('transfer.start.limits', LIMIT_TEXTS);
}

export function describeError(error: unknown): { title: string; message: string } {
  const { code, value = '' } =
    error instanceof ImportError ? error : ({ code: 'unreadable', value: '' } as const);
  return {
    title: translate(`transfer.errors.${code}.title`),
    message: translate(`transfer.errors.${code}.message`, { ...LIMIT_TEXTS, value }),
  };
}

function describeLocation({ rowNumber, label }: RowLocation): string {
  if (label === undefined) return translate('transfer.preview.row', { rowNumber });
  return label || translate('transfer.preview.play', { rowNumber });
}

export function describeSkippedRow(row: SkippedRow): RowText {
  return {
    title: describeLocation(row),
    subtitle: translate(`transfer.skipReasons.${row.reason}`, { ...LIMIT_TEXTS, value: row.value }),
  };
}

export function describeAdjustment({ kind, location, original, result }: Adjustment): RowText {
  return {
    title: location ? describeLocation(location) : result || translate('transfer.preview.allRows'),
    subtitle: translate(`transfer.adjustments.${kind}`, { ...LIMIT_TEXTS, original, result }),
  };
}

/** For example "Hearts · 8 Oct 2026" and "Ana 36 (won), Ben 109". */
export function describeImportedMatch(match: ImportedMatch): RowText {
  const results = match.participants.map(({ playerNames, total, isWinner }) => {
    const result = [playerNames.join(' & '), total === null ? [] : formatNumber(total)].flat();
    return isWinner
      ? translate('transfer.preview.winner', { result: result.join(' ') })
      : result.join(' ');
  });
  return {
    title: joinDetails(
      match.game?.name,
      formatDate(match.startedAt),
      match.status === 'abandoned' && translate('matches.result.abandoned'),
    ),
    subtitle: results.join(', '),
  };
}
