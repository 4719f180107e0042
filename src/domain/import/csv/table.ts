import Papa from 'papaparse';
import { MAX_PARTICIPANT_COUNT } from '../../limits';
import { collapseWhitespace } from '../../names';
import type { Task } from '../../task';
import {
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_IMPORT_MATCH_COUNT,
  MAX_ROW_LENGTH,
  type ImportErrorCode,
} from '../importError';
import { RowError } from '../importReport';
import { isNumberCell, type CsvHeader } from './header';

const MAX_ROW_COUNT = MAX_IMPORT_MATCH_COUNT * MAX_PARTICIPANT_COUNT;

export interface CsvRow {
  /** As a spreadsheet shows it: from 1, with title and empty rows counted. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvHeader;
  /** The rows below the header that are not empty and do not repeat it. */
  rows: CsvRow[];
  /** The number of cells in a well-formed row. */
  width: number;
}

export function getCell({ cells }: CsvRow, index: number | undefined): string {
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}

/** Replaces the line breaks and no-break spaces that a cell can hold and a typed name cannot. */
export function getNameCell(row: CsvRow, index: number | undefined): string {
  return collapseWhitespace(getCell(row, index));
}

/** An unquoted delimiter, as in 1,250, shifts every later cell into the wrong column. */
export function checkRowWidth({ cells }: CsvRow, { header, width }: CsvTable): void {
  const extraCells = cells.slice(header.cells.length);
  if (cells.length > width || extraCells.some((cell) => cell.trim() !== ''))
    throw new RowError('extraCells');
}

function getCellKey(cell = ''): string {
  return cell.trim().toLowerCase();
}

/** True for a row without numbers that repeats the date's header, or without dates the first one. */
function isHeaderRow(cells: readonly string[], header: CsvHeader): boolean {
  const index = header.dateIndex ?? header.cells.findIndex(Boolean);
  return (
    getCellKey(cells[index]) === getCellKey(header.cells[index]) &&
    !cells.some(isNumberCell) &&
    cells.filter((cell) => cell.trim() !== '').length > 1
  );
}

/** Read as one table, a second one beside or below the first gives its scores to other players. */
function checkSingleTable(header: CsvHeader, laterHeaderRows: readonly CsvRow[]): void {
  const keys = header.cells.map(getCellKey);
  const dateKey = header.dateIndex === undefined ? '' : keys[header.dateIndex];
  if (dateKey && keys.filter((key) => key === dateKey).length > 1)
    throw new ImportError('multipleTables', header.rowNumber);
  const otherHeaderRow = laterHeaderRows.find(({ cells }) =>
    keys.some((key, index) => getCellKey(cells[index]) !== key),
  );
  if (otherHeaderRow) throw new ImportError('multipleTables', otherHeaderRow.rowNumber);
}

function parseChunk(
  chunk: string,
  { delimiter, newline }: CsvHeader,
): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(chunk, { delimiter, newline, step: (result) => results.push(result) });
  return results;
}

/** Names the cause for a row that does not end within `MAX_ROW_LENGTH`. `text` starts with it. */
function getLongRowCause(text: string, header: CsvHeader): ImportErrorCode {
  const [firstRow] = parseChunk(text.slice(0, MAX_ROW_LENGTH), header);
  if ((firstRow?.data.length ?? 0) > MAX_COLUMN_COUNT) return 'tooManyColumns';
  if (firstRow?.errors.some(({ code }) => code === 'InvalidQuotes')) return 'invalidQuotes';
  const isQuoteOpen = firstRow?.errors.length !== 0 && !text.includes('"', MAX_ROW_LENGTH);
  return isQuoteOpen ? 'invalidQuotes' : 'rowTooLong';
}

/** A spreadsheet can save thousands of empty cells after each row. */
function dropEmptyColumns(cells: string[]): string[] {
  if (cells.length <= MAX_COLUMN_COUNT) return cells;
  if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) throw new ImportError('tooManyColumns');
  return cells.slice(0, MAX_COLUMN_COUNT);
}

export function* readTable(source: string, header: CsvHeader): Task<CsvTable> {
  const { delimiter } = header;
  // A quotation mark only opens a cell directly after the delimiter.
  const text = header.hasPaddedCells
    ? source.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : source;
  const rows: CsvRow[] = [];
  const laterHeaderRows: CsvRow[] = [];
  let rowNumber = 0;
  for (let offset = 0; offset < text.length;) {
    yield;
    const results = parseChunk(text.slice(offset, offset + MAX_ROW_LENGTH), header);
    const isLastChunk = offset + MAX_ROW_LENGTH >= text.length;
    // The chunk may end inside its last row, so the next chunk starts with that row.
    if (!isLastChunk) results.pop();
    const lastResult = results.at(-1);
    if (!lastResult)
      throw new ImportError(getLongRowCause(text.slice(offset), header), rowNumber + 1);
    offset = isLastChunk ? text.length : offset + lastResult.meta.cursor;

    for (const { data, errors } of results) {
      rowNumber++;
      const cells = dropEmptyColumns(data);
      if (errors.length > 0) {
        const isCutOff = errors[0]?.code === 'MissingQuotes' && !/[\r\n]$/.test(text);
        throw new ImportError(isCutOff ? 'truncated' : 'invalidQuotes', rowNumber);
      }
      if (rowNumber <= header.rowNumber || cells.every((cell) => cell.trim() === '')) continue;
      if (isHeaderRow(cells, header)) laterHeaderRows.push({ rowNumber, cells });
      else rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyMatches');
  }

  checkSingleTable(header, laterHeaderRows);

  // A file that is typed by hand may leave out the empty cells at the end of any row.
  const shortRow = rows.find(({ cells }) => cells.length < header.cells.length);
  if (shortRow?.rowNumber === rowNumber && !/[\r\n]$/.test(text))
    throw new ImportError('truncated', rowNumber);

  const minWidth = rows.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);
  // Every row may end in a delimiter that the header lacks. One row alone does not show that.
  const width = rows.length > 1 ? Math.max(header.cells.length, minWidth) : header.cells.length;
  return { header, rows, width };
}
