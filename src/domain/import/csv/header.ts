import Papa from 'papaparse';
import { isWrittenDate } from '../dates';
import { ImportError } from '../importError';
import { findColumnIndexes, type ColumnIndexes } from './columnRoles';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SAMPLE_LENGTH = 32_000;
const MAX_SAMPLE_ROW_COUNT = 60;
const MAX_COLUMN_COUNT = 1_000;

export interface CsvHeader {
  delimiter: string;
  /** CRLF is read as LF, because trimming removes the CR. Mixed line endings then work too. */
  newline: '\n' | '\r';
  rowNumber: number;
  cells: string[];
  /** True for `Date, Ana, Ben`. */
  hasPaddedCells: boolean;
  columns: ColumnIndexes & { date: number };
}

type HeaderRow = Pick<CsvHeader, 'rowNumber' | 'columns'>;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

/** Takes the widest row that names a date column before the dates begin, which passes over titles. */
function findNamedHeaderRow(rows: readonly string[][]): HeaderRow | null {
  let headerRow: HeaderRow | null = null;
  let maxCellCount = 1;
  for (const [index, cells] of rows.entries()) {
    if (headerRow && isWrittenDate(cells[headerRow.columns.date] ?? '')) break;
    if (countFilledCells(cells) <= maxCellCount) continue;
    const { date, ...columns } = findColumnIndexes(cells);
    if (date === undefined || cells.some(isWrittenDate)) continue;
    headerRow = { rowNumber: index + 1, columns: { ...columns, date } };
    maxCellCount = countFilledCells(cells);
  }
  return headerRow;
}

/** For a date column with a blank or unknown header: takes the row of names above the first date. */
function findUnnamedHeaderRow(rows: readonly string[][]): HeaderRow | null {
  let previousIndex = -1;
  for (const [index, cells] of rows.entries()) {
    if (countFilledCells(cells) < 2) continue;
    const date = cells.findIndex(isWrittenDate);
    const previousCells = rows[previousIndex];
    if (date >= 0 && previousCells && !previousCells.some((cell) => /^[-+]?\d/.test(cell)))
      return {
        rowNumber: previousIndex + 1,
        columns: { ...findColumnIndexes(previousCells), date },
      };
    previousIndex = index;
  }
  return null;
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

  for (const findHeaderRow of [findNamedHeaderRow, findUnnamedHeaderRow]) {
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
  throw new ImportError('noHeader');
}
