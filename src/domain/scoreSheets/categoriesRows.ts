// A row is a round whose id holds the row's key, so that two devices fill the same one.
import { negateInteger } from '../integers';
import { MAX_RECORDED_TOTAL, MAX_ROUND_POINTS } from '../limits';
import type { GameRules } from '../records/game';
import type { Match } from '../records/match';
import type { Score } from '../records/round';
import type { CategoriesSettings } from '../records/scoreSheet';
import { sumBy } from '../sumBy';

export type CategoryRow = CategoriesSettings['rows'][number];
/** What one participant entered, in row order. `null` is an empty cell. */
export type CategoryValues = readonly (number | null)[];

export interface BonusState {
  /** 0 until the threshold is reached. */
  points: number;
  missingPoints: number;
  /** True if every row that counts toward the bonus is filled. */
  isFinal: boolean;
}

export type CategoryError =
  { kind: 'notAllowed' | 'negative' } | { kind: 'tooLarge'; limit: number };

export function getCategoriesSettings({ scoreSheet }: GameRules): CategoriesSettings {
  if (scoreSheet.kind !== 'categories')
    throw new Error(`Expected scoreSheet.kind "categories", received "${scoreSheet.kind}"`);
  return scoreSheet;
}

export function getRowId({ key }: CategoryRow): string {
  return `row-${key}`;
}

export function findRowScore(match: Match, row: CategoryRow, key: string): Score | undefined {
  const rowId = getRowId(row);
  return match.rounds.find(({ id, deleted }) => id === rowId && !deleted)?.scores[key];
}

export function listCategoryValues(match: Match, key: string): CategoryValues {
  return getCategoriesSettings(match.ruleSnapshot).rows.map((row) => {
    const score = findRowScore(match, row, key);
    return score ? (score.value ?? score.points) : null;
  });
}

/** False if `row` counts items, and the row that it requires is not above 0. */
export function isRowUnlocked(
  { rows }: CategoriesSettings,
  { perItem }: CategoryRow,
  values: CategoryValues,
): boolean {
  const requiredIndex = rows.findIndex(({ key }) => key === perItem?.requiredRowKey);
  return requiredIndex === -1 || (values[requiredIndex] ?? 0) > 0;
}

export function computeRowPoints(
  settings: CategoriesSettings,
  values: CategoryValues,
): (number | null)[] {
  return settings.rows.map((row, index) => {
    const value = values[index] ?? null;
    if (value === null) return null;
    const points = isRowUnlocked(settings, row, values) ? value * (row.perItem?.points ?? 1) : 0;
    return row.operation === 'subtract' ? negateInteger(points) : points;
  });
}

/** `null` for a sheet without a bonus. */
export function computeBonus(
  settings: CategoriesSettings,
  values: CategoryValues,
): BonusState | null {
  const { bonus } = settings;
  if (!bonus) return null;
  const rowPoints = computeRowPoints(settings, values).slice(0, bonus.rowCount);
  const missingPoints = Math.max(0, bonus.threshold - sumBy(rowPoints, (points) => points ?? 0));
  const isEarned = missingPoints === 0 && rowPoints.some((points) => points !== null);
  return { points: isEarned ? bonus.points : 0, missingPoints, isFinal: !rowPoints.includes(null) };
}

export function validateCategoryValue(row: CategoryRow, value: number): CategoryError | null {
  const isListed = row.values?.includes(value);
  if (row.values?.length && !isListed) return { kind: 'notAllowed' };
  if (value < 0 && !row.allowsNegative && !isListed) return { kind: 'negative' };
  const maxItemCount = Math.floor(MAX_RECORDED_TOTAL / (row.perItem?.points ?? 1));
  const limit = Math.min(MAX_ROUND_POINTS, maxItemCount);
  return Math.abs(value) > limit ? { kind: 'tooLarge', limit } : null;
}

/** Returns the face if the row's values are those of 0 to 5 dice that show it. */
export function findDieFace({ values = [], perItem }: CategoryRow): number | null {
  const face = values[1] ?? 0;
  const isDiceRow = values.length === 6 && values.every((value, count) => value === count * face);
  return isDiceRow && !perItem && face >= 1 && face <= 6 ? face : null;
}
