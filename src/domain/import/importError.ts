export const MAX_IMPORT_MEGABYTES = 30;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
export const MAX_IMPORT_MATCH_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 1_000;
export const MAX_ROW_LENGTH = 100_000;
export const MAX_JSON_VALUE_COUNT = 2_500_000;
export const MAX_JSON_LIST_LENGTH = 100_000;

const MESSAGES = {
  tooLarge: `The file exceeds the limit of ${MAX_IMPORT_MEGABYTES} MB`,
  tooManyMatches: `The file exceeds the limit of ${MAX_IMPORT_MATCH_COUNT} matches`,
  tooManyColumns: `The CSV exceeds the limit of ${MAX_COLUMN_COUNT} columns`,
  rowTooLong: `A CSV row exceeds the limit of ${MAX_ROW_LENGTH} characters`,
  tooManyValues: `The JSON exceeds the limit of ${MAX_JSON_VALUE_COUNT} values, or of ${MAX_JSON_LIST_LENGTH} players or games`,
  empty: 'The file is empty',
  noMatches: 'The file contains no matches',
  notUtf8: 'The file is not UTF-8 text; save it as CSV UTF-8',
  workbook: 'The file is a workbook or a ZIP archive; save it as CSV UTF-8',
  invalidJson: 'The file is truncated or is not valid JSON',
  notBgStats: 'The JSON lacks the players, games or plays array of a BG Stats export',
  noHeader: 'The file has no CSV header row',
  noPlayerColumns: 'The CSV names no player in a header or in a column',
  multipleTables: 'The CSV has the header of a second table',
  missingExportColumn: 'The CSV is a Tallycup export that lacks a column',
  truncated: 'The CSV is truncated in its last row',
  invalidQuotes: 'The CSV has an unbalanced quotation mark',
} as const;

export type ImportErrorCode = keyof typeof MESSAGES;

/** The whole file is unreadable. `value` is the row number or the header that `code` concerns. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;
  readonly value: string | number | undefined;

  constructor(code: ImportErrorCode, value?: string | number) {
    super(value === undefined ? MESSAGES[code] : `${MESSAGES[code]}: ${value}`);
    this.code = code;
    this.value = value;
  }
}

export function checkFileExtension(fileName: string): void {
  if (/\.(xls[xmb]?|ods|numbers|zip)$/i.test(fileName)) throw new ImportError('workbook');
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
}

export function checkMatchCount(matchCount: number): void {
  if (matchCount === 0) throw new ImportError('noMatches');
  if (matchCount > MAX_IMPORT_MATCH_COUNT) throw new ImportError('tooManyMatches');
}
