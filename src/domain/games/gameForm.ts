import * as z from 'zod';
import { parseOptionalInteger } from '../integers';
import {
  MAX_EXPECTED_SUM_COUNT,
  MAX_GAME_NAME_LENGTH,
  MAX_ROUND_COUNT,
  MAX_ROUND_POINTS,
  MAX_TARGET_SCORE,
} from '../limits';
import { findMissingLimit } from '../match/limitOverrides';
import { cleanName } from '../names';
import { gameSchema, type GameFields, type GameRules, type WinRule } from '../records/game';
import { usesRoundLimit, usesTargetScore } from '../scoring';
import { limitLength } from '../textLength';

const textFormSchema = z.object({
  ...gameSchema.pick({
    kind: true,
    winRule: true,
    teamsAllowed: true,
    allowNegative: true,
    requiresSingleWinner: true,
    scoreSheet: true,
  }).shape,
  name: z
    .string()
    .overwrite(cleanName)
    .min(1, 'validation.nameRequired')
    .check(limitLength(MAX_GAME_NAME_LENGTH, 'games.validation.nameTooLong')),
  targetScore: z.string(),
  roundLimit: z.string(),
  roundMin: z.string(),
  roundMax: z.string(),
  lossThreshold: z.string(),
  expectedRoundSums: z.string(),
});

/** A game's fields with each number as typed text. */
export type GameForm = z.input<typeof textFormSchema>;

export function isOpenEnded(winRule: WinRule): boolean {
  return !usesRoundLimit(winRule);
}

export function createGameForm(game: GameFields): GameForm {
  const { name, kind, winRule, teamsAllowed, allowNegative, requiresSingleWinner } = game;
  return {
    name,
    kind,
    winRule,
    teamsAllowed,
    allowNegative,
    requiresSingleWinner,
    scoreSheet: game.scoreSheet,
    targetScore: String(game.targetScore ?? ''),
    roundLimit: String(game.roundLimit ?? ''),
    roundMin: String(game.roundMin ?? ''),
    roundMax: String(game.roundMax ?? ''),
    lossThreshold: String(game.lossThreshold ?? ''),
    expectedRoundSums: game.expectedRoundSums.join(', '),
  };
}

function parseSignedInteger(text: string, maxMagnitude: number): number | null {
  return parseOptionalInteger(text, -maxMagnitude, maxMagnitude);
}

/** Invalid text gives `NaN`. A field that `form.winRule` does not use gets its default. */
function parseGameForm(form: GameForm): GameFields {
  const hasEndRule = !isOpenEnded(form.winRule);
  const sums = form.expectedRoundSums
    .split(/[\s,]+/)
    .flatMap((text) => parseSignedInteger(text, MAX_TARGET_SCORE) ?? []);
  return {
    ...form,
    targetScore: usesTargetScore(form.winRule)
      ? parseOptionalInteger(form.targetScore, 1, MAX_TARGET_SCORE)
      : null,
    roundLimit: hasEndRule ? parseOptionalInteger(form.roundLimit, 1, MAX_ROUND_COUNT) : null,
    roundMin: parseSignedInteger(form.roundMin, MAX_ROUND_POINTS),
    roundMax: parseSignedInteger(form.roundMax, MAX_ROUND_POINTS),
    lossThreshold: hasEndRule ? parseSignedInteger(form.lossThreshold, MAX_TARGET_SCORE) : null,
    requiresSingleWinner: hasEndRule && form.requiresSingleWinner,
    expectedRoundSums: [...new Set(sums)],
  };
}

/** Returns each invalid field's error, as a key under `games.validation`. */
function findRuleErrors(rules: GameRules): Partial<Record<keyof GameRules, string>> {
  const errors: Partial<Record<keyof GameRules, string>> = findMissingLimit(rules);
  const { targetScore, roundMin, roundMax, lossThreshold, expectedRoundSums } = rules;

  if (roundMin !== null && roundMax !== null && roundMin > roundMax)
    errors.roundMin = 'minimumAboveMaximum';
  if (lossThreshold !== null && targetScore !== null && lossThreshold >= targetScore)
    errors.lossThreshold = 'lossAboveTarget';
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

/** Returns the rules for the preview sentence, or `null` while a field that ends a match is invalid. */
export function getPreviewRules(form: GameForm): GameRules | null {
  const rules = parseGameForm(form);
  const errors = findRuleErrors(rules);
  return (errors.targetScore ?? errors.roundLimit ?? errors.lossThreshold) ? null : rules;
}

// The messages are translation keys.
export const gameFormSchema = textFormSchema
  .superRefine((form, context) => {
    for (const [name, error] of Object.entries(findRuleErrors(parseGameForm(form))))
      context.addIssue({ code: 'custom', path: [name], message: `games.validation.${error}` });
  })
  .transform(parseGameForm);
