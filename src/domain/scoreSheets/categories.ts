import { getNextTimestamp } from '../records/base';
import type { GameRules } from '../records/game';
import { getPlayedRounds, type Match } from '../records/match';
import type { Round } from '../records/round';
import { sumBy } from '../sumBy';
import {
  computeBonus,
  computeRowPoints,
  getCategoriesSettings,
  getRowId,
  listCategoryValues,
  type CategoryValues,
} from './categoriesRows';
import { roundsModule } from './rounds';
import { getPresentParticipants, replaceScores } from './shared';
import type { ScoreSheetModule } from './types';

const BONUS_ROUND_ID = 'bonus';

/** `values` is in row order, with `null` for an empty cell. */
export function computeCategoryTotal(rules: GameRules, values: CategoryValues): number {
  const settings = getCategoriesSettings(rules);
  const rowPoints = computeRowPoints(settings, values);
  return sumBy(rowPoints, (points) => points ?? 0) + (computeBonus(settings, values)?.points ?? 0);
}

/** True if the match has a round that is no row of its sheet, such as an imported one. */
export function hasUnnamedRounds(match: Match): boolean {
  const rowIds = getCategoriesSettings(match.ruleSnapshot).rows.map(getRowId);
  return getPlayedRounds(match).some(({ id }) => !rowIds.includes(id));
}

/** The bonus round follows from the rows alone, so no edit or merge can leave it out. */
function deriveBonusRound(rounds: Round[], scores: Round['scores']): Round[] {
  const isEarned = Object.keys(scores).length > 0;
  if (rounds.some(({ id }) => id === BONUS_ROUND_ID))
    return rounds.map((round) => {
      if (round.id !== BONUS_ROUND_ID) return round;
      const { deleted, ...revivedRound } = round;
      return replaceScores(deleted && isEarned ? revivedRound : round, scores);
    });
  if (!isEarned) return rounds;
  const createdAt = getNextTimestamp(rounds.at(-1)?.createdAt ?? 0, 0);
  return [...rounds, { id: BONUS_ROUND_ID, createdAt, kind: 'bonus', scores }];
}

function deriveRounds(match: Match): Round[] {
  const settings = getCategoriesSettings(match.ruleSnapshot);
  const rowIds = settings.rows.map(getRowId);
  const columns = match.participants.map(({ key }) => {
    const values = listCategoryValues(match, key);
    const bonusPoints = computeBonus(settings, values)?.points;
    return { key, rowPoints: computeRowPoints(settings, values), bonusPoints };
  });

  const rounds = match.rounds.map((round) => {
    const rowIndex = rowIds.indexOf(round.id);
    if (rowIndex === -1 || round.deleted) return round;
    const scores = { ...round.scores };
    for (const { key, rowPoints } of columns) {
      const score = scores[key];
      if (score) scores[key] = { ...score, points: rowPoints[rowIndex] ?? 0 };
    }
    return replaceScores(round, scores);
  });
  const bonusScores = columns.flatMap(({ key, bonusPoints }) =>
    bonusPoints ? [[key, { points: bonusPoints }] as const] : [],
  );
  return deriveBonusRound(rounds, Object.fromEntries(bonusScores));
}

export interface CategoryProgress {
  /** The number of rows that are not optional. */
  requiredCount: number;
  /** How many of them each participant who has not left has filled, in seat order. */
  columns: { key: string; filledCount: number }[];
}

export function getCategoryProgress(match: Match): CategoryProgress {
  const { rows } = getCategoriesSettings(match.ruleSnapshot);
  const columns = getPresentParticipants(match).map(({ key }) => {
    const values = listCategoryValues(match, key);
    const filledRows = rows.filter((row, index) => !row.isOptional && values[index] !== null);
    return { key, filledCount: filledRows.length };
  });
  return { requiredCount: rows.filter(({ isOptional }) => !isOptional).length, columns };
}

function countCompletedRounds(match: Match): number {
  if (hasUnnamedRounds(match)) return roundsModule.countCompletedRounds(match);
  const { requiredCount, columns } = getCategoryProgress(match);
  return Math.min(requiredCount, ...columns.map(({ filledCount }) => filledCount));
}

function isEndRuleMet(match: Match): boolean {
  if (hasUnnamedRounds(match)) return roundsModule.isEndRuleMet(match);
  const { requiredCount, columns } = getCategoryProgress(match);
  return requiredCount > 0 && columns.every(({ filledCount }) => filledCount === requiredCount);
}

export const categoriesModule: ScoreSheetModule = {
  deriveRounds,
  countCompletedRounds,
  isEndRuleMet,
};
