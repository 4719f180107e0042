import { MAX_EXPECTED_SUM_COUNT } from '../limits';
import { findMissingLimit } from '../match/limitOverrides';
import type { GameRules } from '../records/game';

/** Returns each invalid field's error, as a key under `games.validation`. Invalid text is `NaN`. */
export function findRuleErrors(rules: GameRules): Partial<Record<keyof GameRules, string>> {
  const errors: Partial<Record<keyof GameRules, string>> = findMissingLimit(rules);
  const { targetScore, roundMin, roundMax, lossThreshold, expectedRoundSums, scoreSheet } = rules;
  const startingScore = scoreSheet.kind === 'counter' ? scoreSheet.startingScore : 0;

  if (roundMin !== null && roundMax !== null && roundMin > roundMax)
    errors.roundMin = 'minimumAboveMaximum';
  if (lossThreshold !== null && targetScore !== null && lossThreshold >= targetScore)
    errors.lossThreshold = 'lossAboveTarget';
  if (targetScore !== null && startingScore >= targetScore) errors.targetScore = 'targetBelowStart';
  if (expectedRoundSums.length > MAX_EXPECTED_SUM_COUNT) errors.expectedRoundSums = 'tooManySums';

  for (const name of ['targetScore', 'roundLimit'] as const) {
    if (Number.isNaN(rules[name])) errors[name] = `range.${name}`;
  }
  for (const name of ['roundMin', 'roundMax', 'lossThreshold', 'expectedRoundSums'] as const) {
    const values = [rules[name] ?? []].flat();
    if (values.some(Number.isNaN)) errors[name] = `range.${name}`;
    else if (!rules.allowNegative && values.some((value) => value < 0)) errors[name] = 'negative';
  }
  return errors;
}
