import { collapseWhitespace } from '../../names';
import type { Task } from '../../task';
import { isWrittenDate } from '../dates';
import { isBlankScore, parseScore } from '../scores';
import type { ColumnRole } from '../types';
import { getHeaderKey, getPlayerName, getStem, splitWords } from './headerWords';
import { getCell, getNameCell, type CsvTable } from './table';
import { isWinFlag } from './winners';

const MAX_SAMPLE_COUNT = 60;
const MAX_NUMBER_COUNT = 12;
// Low, because a player taken for text is dropped silently, while a bad cell's row is reported.
const MIN_SCORE_FRACTION = 0.25;

export const ORDINAL_PATTERN = /^\d{1,2}(st|nd|rd|th|\.?[ºª°])$/i;

/** The evidence about one column that has content. */
export interface Column {
  index: number;
  header: string;
  key: string;
  words: string[];
  /** What the columns of one seat share, as `getStem` returns it. */
  stem: string;
  /** The player's name, if the column holds a player's scores. */
  playerName: string;
  /** Its first cells that are not blank. */
  samples: string[];
  /** Its cells in the table's first rows, for comparing columns row by row. */
  cells: string[];
  /** The first of `cells` as numbers; `NaN` for a cell without one. */
  numbers: number[];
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
  /** True if the question is which one of `uncertainColumns` holds the scores. */
  isScoreUnknown?: boolean;
}

/** A spreadsheet's name for the column: A, B, … AA. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function sampleFilledCells({ rows }: CsvTable, index: number): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, index);
    if (cell !== '' && !isBlankScore(cell)) samples.push(collapseWhitespace(cell));
    if (samples.length === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

function isScore(cell: string): boolean {
  return ORDINAL_PATTERN.test(cell) || (parseScore(cell, '.') !== null && !isWrittenDate(cell));
}

/** True for the "x" that stands among scores for a player who was absent. */
export function isAbsenceMark(cell: string): boolean {
  return cell === 'x' || cell === 'X';
}

function hasScores(samples: readonly string[]): boolean {
  const cells = samples.filter((cell) => !isAbsenceMark(cell));
  return cells.length > 0 && cells.filter(isScore).length >= cells.length * MIN_SCORE_FRACTION;
}

export function* describeColumns(table: CsvTable): Task<Column[]> {
  const firstRows = table.rows.slice(0, MAX_SAMPLE_COUNT);
  const columns: Column[] = [];
  for (const [index, cell] of table.header.cells.entries()) {
    yield;
    const samples = sampleFilledCells(table, index);
    if (samples.length === 0) continue;
    const header = collapseWhitespace(cell);
    const words = splitWords(header);
    const cells = firstRows.map((row) => getNameCell(row, index));
    columns.push({
      index,
      header,
      key: getHeaderKey(header),
      words,
      stem: getStem(words),
      playerName: getPlayerName(header),
      samples,
      cells,
      numbers: cells.slice(0, MAX_NUMBER_COUNT).map((text) => parseScore(text, '.')?.value ?? NaN),
      isNumeric: hasScores(samples),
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

/** Returns `NaN` for a column without a number in that row. */
export function getRowValues(columns: readonly Column[], rowIndex: number): number[] {
  return columns.map(({ numbers }) => numbers[rowIndex] ?? NaN);
}
