import Papa from 'papaparse';
import { isWrittenDate } from '../dates';
import { ImportError, MAX_COLUMN_COUNT } from '../importError';
import { getHeaderKey, isHeaderOf } from './headerWords';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SAMPLE_LENGTH = 32_000;
const MAX_SAMPLE_ROW_COUNT = 60;

export interface CsvHeader {
  delimiter: string;
  /** CRLF is read as LF, because trimming removes the CR. Mixed line endings then work too. */
  newline: '\n' | '\r';
  rowNumber: number;
  cells: string[];
  /** True for `Date, Ana, Ben`. */
  hasPaddedCells: boolean;
  dateIndex: number | undefined;
}

type HeaderRow = Pick<CsvHeader, 'rowNumber' | 'dateIndex'>;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

export function isNumberCell(cell: string): boolean {
  return /^\s*[-+]?\d[\d\s.,:/-]*$/.test(cell);
}

/** Beside "Date", a "Day" column holds the weekday. */
function findDateIndex(cells: readonly string[]): number {
  const keys = cells.map(getHeaderKey);
  const index = keys.findIndex((key) => isHeaderOf('date', key));
  return index >= 0 ? index : keys.findIndex((key) => isHeaderOf('day', key));
}

/** Takes the widest row that names a date column before the dates begin, which passes over titles. */
function findNamedHeaderRow(rows: readonly string[][]): HeaderRow | null {
  let headerRow: { rowNumber: number; dateIndex: number } | null = null;
  let maxCellCount = 1;
  for (const [index, cells] of rows.entries()) {
    if (headerRow && isWrittenDate(cells[headerRow.dateIndex] ?? '')) break;
    if (countFilledCells(cells) <= maxCellCount) continue;
    const dateIndex = findDateIndex(cells);
    if (dateIndex < 0 || cells.some(isWrittenDate)) continue;
    headerRow = { rowNumber: index + 1, dateIndex };
    maxCellCount = countFilledCells(cells);
  }
  return headerRow;
}

/** For a date column with a blank or unknown header: takes the row of names above the first date. */
function findUnnamedHeaderRow(rows: readonly string[][]): HeaderRow | null {
  let previousIndex = -1;
  for (const [index, cells] of rows.entries()) {
    if (countFilledCells(cells) < 2) continue;
    const dateIndex = cells.findIndex(isWrittenDate);
    if (dateIndex >= 0 && rows[previousIndex]?.some(isNumberCell) === false)
      return { rowNumber: previousIndex + 1, dateIndex };
    previousIndex = index;
  }
  return null;
}

/** For a sheet without dates: takes the first of the widest rows that have no number. */
function findUndatedHeaderRow(rows: readonly string[][]): HeaderRow | null {
  const widths = rows.map((cells) => (cells.some(isNumberCell) ? 0 : countFilledCells(cells)));
  const width = Math.max(2, ...widths);
  const index = widths.indexOf(width);
  const hasData = rows.slice(index + 1).some((cells) => countFilledCells(cells) > 1);
  return index >= 0 && hasData ? { rowNumber: index + 1, dateIndex: undefined } : null;
}

/** Papa Parse guesses the delimiter from the first rows, which a title misleads; this uses the header. */
export function findHeader(text: string): CsvHeader {
  const sample = text.slice(0, MAX_SAMPLE_LENGTH);
  const newline = /^[^\n]*\r[^\n]/.test(sample) ? '\r' : '\n';
  const samples = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: MAX_SAMPLE_ROW_COUNT,
    });
    const rows = data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()));
    return { delimiter, rawRows: data, rows };
  });

  for (const findHeaderRow of [findNamedHeaderRow, findUnnamedHeaderRow, findUndatedHeaderRow]) {
    const headers = samples.flatMap(({ delimiter, rawRows, rows }): CsvHeader[] => {
      const headerRow = findHeaderRow(rows);
      if (!headerRow) return [];
      const cells = rows[headerRow.rowNumber - 1] ?? [];
      const hasPaddedCells = rawRows[headerRow.rowNumber - 1]?.[1]?.startsWith(' ') ?? false;
      return [{ ...headerRow, delimiter, newline, cells, hasPaddedCells }];
    });
    const [header] = headers.sort(
      (first, second) => countFilledCells(second.cells) - countFilledCells(first.cells),
    );
    if (header) return header;
  }
  const hasTooManyColumns = samples.some(
    ({ rawRows }) => (rawRows[0]?.length ?? 0) > MAX_COLUMN_COUNT,
  );
  throw new ImportError(hasTooManyColumns ? 'tooManyColumns' : 'noHeader');
}
