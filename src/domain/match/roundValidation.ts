import { MAX_ROUND_POINTS } from '../limits';
import type { GameRules } from '../records/game';
import { sumBy } from '../sumBy';

export type PointsError =
  | { kind: 'negative' }
  | { kind: 'belowMinimum'; limit: number }
  | { kind: 'aboveMaximum'; limit: number };

export type PointsLimits = Pick<GameRules, 'allowNegative' | 'roundMin' | 'roundMax'>;

export function validatePoints(rules: PointsLimits, points: number): PointsError | null {
  const minimum = rules.roundMin ?? -MAX_ROUND_POINTS;
  const maximum = rules.roundMax ?? MAX_ROUND_POINTS;
  if (points < 0 && !rules.allowNegative) return { kind: 'negative' };
  if (points < minimum) return { kind: 'belowMinimum', limit: minimum };
  if (points > maximum) return { kind: 'aboveMaximum', limit: maximum };
  return null;
}

/** Returns the round's sum if the game expects another one, otherwise `null`. */
export function findUnexpectedSum(
  expectedSums: readonly number[],
  points: readonly number[],
): number | null {
  const sum = sumBy(points, (value) => value);
  const isExpected = expectedSums.length === 0 || expectedSums.includes(sum);
  return isExpected ? null : sum;
}
