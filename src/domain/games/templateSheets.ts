// Builders for the score sheets of templates. Each label's key names a message under `templates.labels`.
import type { GameRules } from '../records/game';
import type { CategoryRow } from '../scoreSheets/categoriesRows';
import { listIntegers } from './integerLists';

export type ScoreSheet = GameRules['scoreSheet'];
export type SheetOfKind<Kind extends ScoreSheet['kind']> = Extract<ScoreSheet, { kind: Kind }>;

export function createCounterSheet(steps: number[], startingScore = 0): ScoreSheet {
  return { kind: 'counter', steps, startingScore };
}

export function createLabelledSheet(keys: string[]): ScoreSheet {
  return { kind: 'rounds', roundLabels: keys.map((key) => ({ key })) };
}

/** A row is its key, or its key with the options that differ from "add any value". */
export function createCategorySheet(
  ...rows: (string | (Partial<CategoryRow> & { key: string }))[]
): SheetOfKind<'categories'> {
  return {
    kind: 'categories',
    rows: rows.map((row) => ({
      operation: 'add',
      ...(typeof row === 'string' ? { key: row } : row),
    })),
  };
}

const DICE_SUMS = listIntegers(5, 30);

export const YAHTZEE_SHEET: ScoreSheet = {
  ...createCategorySheet(
    ...['ones', 'twos', 'threes', 'fours', 'fives', 'sixes'].map((key, index) => ({
      key,
      values: listIntegers(0, 5).map((diceCount) => diceCount * (index + 1)),
    })),
    { key: 'threeOfAKind', values: [0, ...DICE_SUMS] },
    { key: 'fourOfAKind', values: [0, ...DICE_SUMS] },
    { key: 'fullHouse', values: [0, 25] },
    { key: 'smallStraight', values: [0, 30] },
    { key: 'largeStraight', values: [0, 40] },
    { key: 'yahtzee', values: [0, 50] },
    { key: 'chance', values: DICE_SUMS },
    {
      key: 'extraYahtzees',
      // The 12 other turns can each be one.
      values: listIntegers(0, 12),
      isOptional: true,
      perItem: { points: 100, requiredRowKey: 'yahtzee' },
    },
  ),
  bonus: { rowCount: 6, threshold: 63, points: 35 },
};
