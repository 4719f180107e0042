import * as z from 'zod';
import { parseOptionalInteger } from '../integers';
import {
  MAX_PARTICIPANT_COUNT,
  MAX_ROUND_COUNT,
  MAX_ROUND_POINTS,
  MAX_TARGET_SCORE,
  MIN_PARTICIPANT_COUNT,
} from '../limits';
import { collapseWhitespace, getDuplicateKey } from '../names';
import { omitUndefined } from '../omitUndefined';
import { gameFieldsSchema, type GameFields, type GameKind, type WinRule } from '../records/game';
import { getMaxPlayerCount } from '../scoreSheets/bidsHandSizes';
import { isLowestWins, usesRoundLimit, usesTargetScore } from '../scoring';
import { parseIntegerList } from './integerLists';
import { findRuleErrors } from './ruleErrors';
import {
  createSheetForm,
  findSheetErrors,
  formatInteger,
  parseLabel,
  parseSheetForm,
  type LabelForm,
  type SheetForm,
} from './sheetForm';

export const FIXED_END_RULES = [
  'highest_at_target',
  'lowest_at_end',
  'highest_after_rounds',
] as const;

type NumberName = 'targetScore' | 'roundLimit' | 'roundMin' | 'roundMax' | 'lossThreshold';

/** A game's fields with each number as typed text. */
export interface GameForm extends Record<NumberName, string> {
  name: string;
  kind: GameKind;
  cover: NonNullable<GameFields['cover']> | null;
  /** Kept while `isOpenEnded` is on, when it only says whether the lowest total wins. */
  winRule: (typeof FIXED_END_RULES)[number];
  isOpenEnded: boolean;
  allowNegative: boolean;
  requiresSingleWinner: boolean;
  expectedRoundSums: string;
  teamsAllowed: boolean;
  startsInTeams: boolean;
  minPlayerCount: string;
  maxPlayerCount: string;
  tieBreakHint: LabelForm;
  sheet: SheetForm;
}

export function createGameForm(game: GameFields): GameForm {
  const { name, kind, teamsAllowed, allowNegative, requiresSingleWinner } = game;
  const hint = game.tieBreakHint ?? { key: 'hint', text: '' };
  return {
    name,
    kind,
    cover: game.cover ?? null,
    winRule:
      FIXED_END_RULES.find((rule) => rule === game.winRule) ??
      (isLowestWins(game) ? 'lowest_at_end' : 'highest_at_target'),
    isOpenEnded: !usesRoundLimit(game.winRule),
    targetScore: formatInteger(game.targetScore),
    roundLimit: formatInteger(game.roundLimit),
    roundMin: formatInteger(game.roundMin),
    roundMax: formatInteger(game.roundMax),
    lossThreshold: formatInteger(game.lossThreshold),
    allowNegative,
    requiresSingleWinner,
    expectedRoundSums: game.expectedRoundSums.join(', '),
    teamsAllowed,
    startsInTeams: game.defaultMode === 'teams',
    minPlayerCount: formatInteger(game.playerCount?.minimum),
    maxPlayerCount: formatInteger(game.playerCount?.maximum),
    tieBreakHint: { key: hint.key, text: hint.text ?? null },
    sheet: createSheetForm(game.scoreSheet),
  };
}

/** True if the last cell, hand or phase ends a match, so that a target would not apply. */
export function isEndedBySheet({ kind, hands, phaseCount }: SheetForm): boolean {
  return (
    kind === 'categories' ||
    (kind === 'bids' && hands.sequence !== 'fixed') ||
    (kind === 'rounds' && phaseCount.trim() !== '')
  );
}

/** True if the target, the losing score and the tie rule apply. */
export function hasLimits({ isOpenEnded, sheet }: GameForm): boolean {
  return !isOpenEnded && !isEndedBySheet(sheet);
}

/** True if users enter the points themselves, which the per-round limits then check. */
export function acceptsPoints({ kind }: SheetForm): boolean {
  return kind !== 'bids' && kind !== 'categories';
}

/** The rule that is saved. A sequence of hands can still be ended early by a round limit. */
function getWinRule({ winRule, isOpenEnded, sheet, roundLimit }: GameForm): WinRule {
  const isLowest = isLowestWins({ winRule });
  const openEndedRule = isLowest ? 'lowest_open_ended' : 'highest_open_ended';
  if (!isEndedBySheet(sheet)) return isOpenEnded ? openEndedRule : winRule;
  if (sheet.kind !== 'bids' || roundLimit.trim() === '') return openEndedRule;
  return isLowest ? 'lowest_at_end' : 'highest_after_rounds';
}

function parseSignedInteger(text: string, maxMagnitude: number): number | null {
  return parseOptionalInteger(text, -maxMagnitude, maxMagnitude);
}

function parsePlayerCount(form: GameForm): GameFields['playerCount'] {
  const parseCount = (text: string): number | null =>
    parseOptionalInteger(text, MIN_PARTICIPANT_COUNT, MAX_PARTICIPANT_COUNT);
  const minimum = parseCount(form.minPlayerCount);
  const maximum = parseCount(form.maxPlayerCount);
  if (minimum === null && maximum === null) return undefined;
  return { minimum: minimum ?? MIN_PARTICIPANT_COUNT, maximum: maximum ?? MAX_PARTICIPANT_COUNT };
}

/** Invalid text gives `NaN`. A field that the winning rule or the sheet does not use gets its default. */
export function parseGameForm(form: GameForm): GameFields {
  const { kind, sheet, teamsAllowed, allowNegative } = form;
  const winRule = getWinRule(form);
  const tieBreakHint = parseLabel(form.tieBreakHint);
  const sums = sheet.kind === 'rounds' ? parseIntegerList(form.expectedRoundSums) : [];
  return omitUndefined<GameFields>({
    name: collapseWhitespace(form.name),
    kind,
    cover: form.cover ?? undefined,
    winRule,
    targetScore:
      hasLimits(form) && usesTargetScore(winRule)
        ? parseOptionalInteger(form.targetScore, 1, MAX_TARGET_SCORE)
        : null,
    roundLimit: usesRoundLimit(winRule)
      ? parseOptionalInteger(form.roundLimit, 1, MAX_ROUND_COUNT)
      : null,
    allowNegative,
    roundMin: acceptsPoints(sheet) ? parseSignedInteger(form.roundMin, MAX_ROUND_POINTS) : null,
    roundMax: acceptsPoints(sheet) ? parseSignedInteger(form.roundMax, MAX_ROUND_POINTS) : null,
    lossThreshold: hasLimits(form)
      ? parseSignedInteger(form.lossThreshold, MAX_TARGET_SCORE)
      : null,
    requiresSingleWinner: hasLimits(form) && form.requiresSingleWinner,
    expectedRoundSums: sums.map((sum) => (Math.abs(sum) <= MAX_TARGET_SCORE ? sum : NaN)),
    teamsAllowed,
    defaultMode: teamsAllowed && form.startsInTeams ? 'teams' : undefined,
    playerCount: parsePlayerCount(form),
    tieBreakHint: tieBreakHint.text === '' ? undefined : tieBreakHint,
    scoreSheet: parseSheetForm(sheet),
  });
}

export interface TakenName {
  name: string;
  archived?: boolean;
}

function findNameError(name: string, takenNames: readonly TakenName[]): string | undefined {
  if (name === '') return 'nameRequired';
  if (!gameFieldsSchema.shape.name.safeParse(name).success) return 'nameTooLong';
  const duplicate = takenNames.find(
    (other) => getDuplicateKey(other.name) === getDuplicateKey(name),
  );
  if (!duplicate) return undefined;
  return duplicate.archived ? 'nameArchived' : 'nameTaken';
}

/** Returns the error of each invalid field by its path, as a key under `games.validation`. */
export function findFormErrors(
  form: GameForm,
  takenNames: readonly TakenName[] = [],
): Record<string, string> {
  const game = parseGameForm(form);
  const { minimum = 0, maximum = 0 } = game.playerCount ?? {};
  const errors: Record<string, string> = { ...findRuleErrors(game) };
  const nameError = findNameError(game.name, takenNames);

  if (nameError) errors.name = nameError;
  if (minimum > maximum) errors.minPlayerCount = 'minimumAboveMaximum';
  if (Number.isNaN(minimum)) errors.minPlayerCount = 'range.playerCount';
  if (Number.isNaN(maximum)) errors.maxPlayerCount = 'range.playerCount';
  if (!gameFieldsSchema.shape.tieBreakHint.safeParse(game.tieBreakHint).success)
    errors['tieBreakHint.text'] = 'nameTooLong';
  if (getMaxPlayerCount(game) < Math.max(MIN_PARTICIPANT_COUNT, minimum))
    errors['sheet.hands.deckSize'] = 'deckTooSmall';
  for (const [path, error] of Object.entries(findSheetErrors(game.scoreSheet)))
    errors[`sheet.${path}`] = error;
  return errors;
}

/** The messages are translation keys. */
export function createGameFormSchema(
  takenNames: readonly TakenName[],
): z.ZodType<GameFields, GameForm> {
  return z
    .custom<GameForm>()
    .superRefine((form, context) => {
      for (const [path, error] of Object.entries(findFormErrors(form, takenNames)))
        context.addIssue({
          code: 'custom',
          path: path.split('.'),
          message: `games.validation.${error}`,
        });
    })
    .transform(parseGameForm);
}
