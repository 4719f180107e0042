import { parseOptionalInteger } from '../integers';
import { MAX_ROUND_COUNT, MAX_TARGET_SCORE } from '../limits';
import type { GameRules } from '../records/game';
import { getEndLimits } from '../scoring';

export const LIMIT_MAXIMUMS = { targetScore: MAX_TARGET_SCORE, roundLimit: MAX_ROUND_COUNT };

export type LimitName = keyof typeof LIMIT_MAXIMUMS;
export type LimitTexts = Record<LimitName, string>;
export type LimitError = 'outOfRange' | 'targetRequired' | 'roundLimitRequired' | 'limitRequired';
export type LimitErrors = Partial<Record<LimitName, LimitError>>;

export function getLimitTexts(rules: GameRules): LimitTexts {
  const { targetScore, roundLimit } = getEndLimits(rules);
  return { targetScore: String(targetScore ?? ''), roundLimit: String(roundLimit ?? '') };
}

/** Reports the limit that `rules.winRule` needs in order to end a match, if it is not set. */
export function findMissingLimit({
  winRule,
  targetScore,
  roundLimit,
}: Pick<GameRules, 'winRule' | LimitName>): LimitErrors {
  if (winRule === 'highest_at_target' && targetScore === null)
    return { targetScore: 'targetRequired' };
  if (winRule === 'highest_after_rounds' && roundLimit === null)
    return { roundLimit: 'roundLimitRequired' };
  if (winRule === 'lowest_at_end' && targetScore === null && roundLimit === null)
    return { targetScore: 'limitRequired' };
  return {};
}

/** Applies typed limits to `baseRules`. The returned `rules` are valid only if `errors` is empty. */
export function overrideLimits(
  baseRules: GameRules,
  texts: LimitTexts,
): { rules: GameRules; errors: LimitErrors } {
  const rules = {
    ...baseRules,
    targetScore: parseOptionalInteger(texts.targetScore, 1, LIMIT_MAXIMUMS.targetScore),
    roundLimit: parseOptionalInteger(texts.roundLimit, 1, LIMIT_MAXIMUMS.roundLimit),
  };
  const errors = findMissingLimit(rules);
  if (Number.isNaN(rules.targetScore)) errors.targetScore = 'outOfRange';
  if (Number.isNaN(rules.roundLimit)) errors.roundLimit = 'outOfRange';
  return { rules, errors };
}
