import * as z from 'zod';
import {
  MAX_EXPECTED_SUM_COUNT,
  MAX_GAME_NAME_LENGTH,
  MAX_ROUND_COUNT,
  MAX_PARTICIPANT_COUNT,
  MAX_TARGET_SCORE,
} from '../limits';
import { limitLength } from '../textLength';
import { baseRecordSchema, createBaseRecord, type EditContext, idSchema } from './base';
import { labelSchema } from './label';
import { roundPointsSchema, scoreSheetSchema } from './scoreSheet';

export const GAME_KINDS = ['card', 'board', 'dominoes', 'custom'] as const;
export const WIN_RULES = [
  'highest_at_target',
  'lowest_at_end',
  'highest_after_rounds',
  'highest_open_ended',
  'lowest_open_ended',
] as const;

export const matchModeSchema = z.enum(['individual', 'teams']);
const playerCountSchema = z.int().min(1).max(MAX_PARTICIPANT_COUNT);
const totalSchema = z.int().min(-MAX_TARGET_SCORE).max(MAX_TARGET_SCORE);

export const gameRulesSchema = z.object({
  winRule: z.enum(WIN_RULES),
  targetScore: z.int().min(1).max(MAX_TARGET_SCORE).nullable(),
  roundLimit: z.int().min(1).max(MAX_ROUND_COUNT).nullable(),
  allowNegative: z.boolean(),
  roundMin: roundPointsSchema.nullable(),
  roundMax: roundPointsSchema.nullable(),
  lossThreshold: totalSchema.nullable(),
  requiresSingleWinner: z.boolean(),
  expectedRoundSums: z.array(totalSchema).max(MAX_EXPECTED_SUM_COUNT),
  scoreSheet: scoreSheetSchema,
  tieBreakHint: labelSchema.optional(),
});

/** What a user describes. */
export const gameFieldsSchema = z.object({
  name: z.string().min(1).check(limitLength(MAX_GAME_NAME_LENGTH)),
  kind: z.enum(GAME_KINDS),
  /** Absent until the user chooses one. */
  cover: z.object({ artwork: idSchema, gradient: idSchema }).optional(),
  teamsAllowed: z.boolean(),
  defaultMode: matchModeSchema.optional(),
  /** A suggestion. */
  playerCount: z.object({ minimum: playerCountSchema, maximum: playerCountSchema }).optional(),
  ...gameRulesSchema.shape,
});

export const gameSchema = baseRecordSchema.extend({
  ...gameFieldsSchema.shape,
  archived: z.boolean(),
  mergedIntoId: idSchema.nullable(),
});

export type GameRules = z.infer<typeof gameRulesSchema>;
export type WinRule = GameRules['winRule'];
export type Game = z.infer<typeof gameSchema>;
export type GameKind = Game['kind'];
export type GameFields = z.infer<typeof gameFieldsSchema>;

export const DEFAULT_RULES: GameRules = {
  winRule: 'highest_at_target',
  targetScore: null,
  roundLimit: null,
  allowNegative: false,
  roundMin: null,
  roundMax: null,
  lossThreshold: null,
  requiresSingleWinner: false,
  expectedRoundSums: [],
  scoreSheet: { kind: 'rounds' },
};

/** Returns the rule fields alone, for a `ruleSnapshot`. */
export function copyRules(rules: GameRules): GameRules {
  return gameRulesSchema.parse(rules);
}

export function createGame(fields: GameFields, context: EditContext): Game {
  return {
    ...createBaseRecord(context),
    ...gameFieldsSchema.parse(fields),
    archived: false,
    mergedIntoId: null,
  };
}
