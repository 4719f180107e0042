import type { Task } from '../../task';
import { isWrittenDate } from '../dates';
import { isBlankScore, parseScore } from '../scores';
import type { ColumnRole } from '../types';
import { getHeaderKey, getStem, splitWords } from './headerWords';
import { collapseSpaces, getCell, getNameCell, type CsvTable } from './table';
import { isWinFlag } from './winners';

const MAX_SAMPLE_COUNT = 60;
// Low, because a player taken for text is dropped silently, while a bad cell's row is reported.
const MIN_SCORE_FRACTION = 0.25;

export const ORDINAL_PATTERN = /^\d{1,2}(st|nd|rd|th|\.?[ºª°])$/i;

/** The evidence about one column that has content. */
export interface Column {
  index: number;
  header: string;
  key: string;
  words: string[];
  stem: string;
  /** Its first cells that are not blank. */
  samples: string[];
  /** Its cells in the table's first rows, for comparing columns row by row. */
  cells: string[];
  isNumeric: boolean;
  /** True if every sample is a yes or a no. */
  isFlag: boolean;
}

/** A column without an entry is ignored. */
export type Roles = Map<Column, ColumnRole>;

export interface RoleGuess {
  roles: Roles;
  /** The columns whose role the user has to confirm. */
  uncertainColumns: Column[];
  /** True if the doubt is which one of them holds the scores. */
  isScoreUnknown?: boolean;
}

/** A spreadsheet's name for the column: A, B, … AA. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function sampleFilledCells({ rows }: CsvTable, index: number): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, index);
    if (cell !== '' && !isBlankScore(cell)) samples.push(collapseSpaces(cell));
    if (samples.length === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

function isScore(cell: string): boolean {
  return ORDINAL_PATTERN.test(cell) || (parseScore(cell, '.') !== null && !isWrittenDate(cell));
}

export function* describeColumns(table: CsvTable): Task<Column[]> {
  const firstRows = table.rows.slice(0, MAX_SAMPLE_COUNT);
  const columns: Column[] = [];
  for (const [index, cell] of table.header.cells.entries()) {
    yield index / table.header.cells.length;
    const samples = sampleFilledCells(table, index);
    if (samples.length === 0) continue;
    const header = collapseSpaces(cell);
    const words = splitWords(header);
    columns.push({
      index,
      header,
      key: getHeaderKey(header),
      words,
      stem: getStem(words),
      samples,
      cells: firstRows.map((row) => getNameCell(row, index)),
      isNumeric: samples.filter(isScore).length >= samples.length * MIN_SCORE_FRACTION,
      isFlag: samples.every(isWinFlag),
    });
  }
  return columns;
}

/** In the order of the sheet. */
export function listColumns(roles: Roles, role: ColumnRole): Column[] {
  return [...roles.keys()]
    .filter((column) => roles.get(column) === role)
    .sort((first, second) => first.index - second.index);
}

export function assignRole(
  roles: Roles,
  role: ColumnRole,
  ...columns: (Column | undefined)[]
): void {
  for (const column of columns) if (column) roles.set(column, role);
}
