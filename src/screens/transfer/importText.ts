import {
  ImportError,
  MAX_IMPORT_MATCH_COUNT,
  MAX_IMPORT_MEGABYTES,
  MAX_COLUMN_COUNT,
  MAX_JSON_LIST_LENGTH,
  MAX_JSON_VALUE_COUNT,
  MAX_ROW_LENGTH,
} from '../../domain/import/importError';
import type { Adjustment, RowLocation, SkippedRow } from '../../domain/import/importReport';
import type { ImportedMatch, SheetColumn } from '../../domain/import/types';
import {
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_RECORDED_TOTAL,
  MAX_ROUND_COUNT,
} from '../../domain/limits';
import { truncateText } from '../../domain/names';
import { formatDate, formatNumber, formatOrdinal, joinDetails } from '../../formatters/format';
import { getGameName } from '../../formatters/gameText';
import { translate } from '../../translations/translate';

interface RowText {
  title: string;
  subtitle?: string;
}

const MAX_HEADER_LENGTH = 40;
const MAX_SAMPLE_LENGTH = 24;

const LIMITS = {
  maxMegabytes: MAX_IMPORT_MEGABYTES,
  maxMatchCount: MAX_IMPORT_MATCH_COUNT,
  maxColumnCount: MAX_COLUMN_COUNT,
  maxRowLength: MAX_ROW_LENGTH,
  maxValueCount: MAX_JSON_VALUE_COUNT,
  maxListLength: MAX_JSON_LIST_LENGTH,
  maxParticipantCount: MAX_PARTICIPANT_COUNT,
  maxRoundCount: MAX_ROUND_COUNT,
  maxTotal: MAX_RECORDED_TOTAL,
  maxNotesLength: MAX_NOTES_LENGTH,
};

function formatLimits(): Record<string, string> {
  return Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [name, formatNumber(limit)]),
  );
}

export function describeLimits(): string {
  return translate('transfer.start.limits', formatLimits());
}

export function describeError(error: unknown): { title: string; message: string } {
  const { code, value = '' } =
    error instanceof ImportError ? error : ({ code: 'unreadable', value: '' } as const);
  return {
    title: translate(`transfer.errors.${code}.title`),
    message: translate(`transfer.errors.${code}.message`, { ...formatLimits(), value }),
  };
}

function describeLocation({ rowNumber, label }: RowLocation): string {
  if (label === undefined) return translate('transfer.preview.row', { rowNumber });
  return label || translate('transfer.preview.play', { rowNumber });
}

export function describeSkippedRow(row: SkippedRow): RowText {
  return {
    title: describeLocation(row),
    subtitle: translate(`transfer.skipReasons.${row.reason}`, {
      ...formatLimits(),
      value: row.value,
    }),
  };
}

export function describeAdjustment({ kind, location, original, result }: Adjustment): RowText {
  return {
    title: location ? describeLocation(location) : result || translate('transfer.preview.allRows'),
    subtitle: translate(`transfer.adjustments.${kind}`, { ...formatLimits(), original, result }),
  };
}

export function shortenHeader({ header }: SheetColumn): string {
  return truncateText(header, MAX_HEADER_LENGTH);
}

export function describeSamples({ samples }: SheetColumn): string {
  const shortenSample = (sample: string): string =>
    sample.length > MAX_SAMPLE_LENGTH ? `${truncateText(sample, MAX_SAMPLE_LENGTH)}…` : sample;
  return joinDetails(...samples.map(shortenSample));
}

/** For example "Hearts · 8 Oct 2026" and "Ana 36 (won), Ben 109". */
export function describeImportedMatch(match: ImportedMatch, isDateKnown: boolean): RowText {
  const results = match.participants.map(({ playerNames, total, rank, isWinner }) => {
    const rankText = rank === undefined ? '' : formatOrdinal(rank);
    const outcome = total === null ? rankText : formatNumber(total);
    const result = [playerNames.join(' & '), outcome].filter(Boolean).join(' ');
    return isWinner ? translate('transfer.preview.winner', { result }) : result;
  });
  const roundCount = match.participants[0]?.roundPoints?.length;
  return {
    title:
      joinDetails(
        match.game && getGameName(match.game),
        isDateKnown && formatDate(match.startedAt),
        roundCount !== undefined && translate('transfer.preview.rounds', { count: roundCount }),
        match.status === 'abandoned' && translate('transfer.preview.abandoned'),
      ) || translate('transfer.preview.match'),
    subtitle: results.join(', '),
  };
}
