import { upsertRound } from '../match/roundEdits';
import type { Match } from '../records/match';
import { getCategoryProgress } from './categories';
import {
  getCategoriesSettings,
  getRowId,
  listCategoryValues,
  validateCategoryValue,
  type CategoryRow,
} from './categoriesRows';
import { getPresentParticipants } from './shared';

export interface CategoryCell {
  row: CategoryRow;
  /** The participant's key. */
  key: string;
}

export interface CategoryInput {
  value: number;
  /** What was typed, if it was a calculation. */
  expression?: string;
}

/** `null` empties the cell. */
export function saveCategoryInput(
  match: Match,
  { row, key }: CategoryCell,
  input: CategoryInput | null,
  now: number,
): Match {
  const round = { id: getRowId(row) };
  if (!input) return upsertRound(match, round, { scores: { [key]: undefined } }, now);

  const { value, expression } = input;
  if (validateCategoryValue(row, value))
    throw new RangeError(`value ${value} is invalid for the row with key "${row.key}"`);
  // `recomputeMatch` derives the points of a row that does not simply add its value.
  const isDerived = row.operation === 'subtract' || row.perItem !== undefined;
  const score = { points: value, ...(isDerived && { value }), ...(expression && { expression }) };
  return upsertRound(match, round, { scores: { [key]: score } }, now);
}

/** True if each turn fills one cell. Other sheets are added up at the end, row by row. */
export function isPlayedInTurns(match: Match): boolean {
  return getCategoriesSettings(match.ruleSnapshot).rows.every(({ values }) => values?.length);
}

/** Returns the first participant with the fewest filled cells, or `null` if the sheet is full. */
export function findNextTurn(match: Match): { key: string; turnIndex: number } | null {
  const { requiredCount, columns } = getCategoryProgress(match);
  const turnIndex = Math.min(...columns.map(({ filledCount }) => filledCount));
  const column = columns.find(({ filledCount }) => filledCount === turnIndex);
  return column && turnIndex < requiredCount ? { key: column.key, turnIndex } : null;
}

/** Reads row by row from `current`, and starts again at the top. It skips optional rows. */
export function findNextEmptyCell(match: Match, current?: CategoryCell): CategoryCell | null {
  const columns = getPresentParticipants(match).map(({ key }) => ({
    key,
    values: listCategoryValues(match, key),
  }));
  const cells = getCategoriesSettings(match.ruleSnapshot).rows.flatMap((row, rowIndex) =>
    columns.map(({ key, values }) => ({ row, key, isEmpty: values[rowIndex] === null })),
  );
  const index = cells.findIndex(
    ({ row, key }) => row.key === current?.row.key && key === current.key,
  );
  const cell = [...cells.slice(index + 1), ...cells.slice(0, Math.max(0, index))].find(
    ({ row, isEmpty }) => isEmpty && !row.isOptional,
  );
  return cell ? { row: cell.row, key: cell.key } : null;
}
