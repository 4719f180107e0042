import * as z from 'zod';
import {
  MAX_EXPECTED_SUM_COUNT,
  MAX_GAME_NAME_LENGTH,
  MAX_ROUND_COUNT,
  MAX_ROUND_POINTS,
  MAX_TARGET_SCORE,
} from '../limits';
import { limitLength } from '../textLength';
import { baseRecordSchema, createBaseRecord, type EditContext } from './base';

export const GAME_KINDS = ['card', 'board', 'dominoes', 'custom'] as const;
export const WIN_RULES = [
  'highest_at_target',
  'lowest_at_end',
  'highest_after_rounds',
  'highest_open_ended',
  'lowest_open_ended',
] as const;

export const pointsSchema = z.int().min(-MAX_ROUND_POINTS).max(MAX_ROUND_POINTS);
const totalSchema = z.int().min(-MAX_TARGET_SCORE).max(MAX_TARGET_SCORE);

export const gameRulesSchema = z.object({
  winRule: z.enum(WIN_RULES),
  targetScore: z.int().min(1).max(MAX_TARGET_SCORE).nullable(),
  roundLimit: z.int().min(1).max(MAX_ROUND_COUNT).nullable(),
  allowNegative: z.boolean(),
  roundMin: pointsSchema.nullable(),
  roundMax: pointsSchema.nullable(),
  lossThreshold: totalSchema.nullable(),
  requiresSingleWinner: z.boolean(),
  expectedRoundSums: z.array(totalSchema).max(MAX_EXPECTED_SUM_COUNT),
});

export const gameSchema = baseRecordSchema.extend({
  name: z.string().min(1).check(limitLength(MAX_GAME_NAME_LENGTH)),
  kind: z.enum(GAME_KINDS),
  archived: z.boolean(),
  teamsAllowed: z.boolean(),
  ...gameRulesSchema.shape,
});

export type GameRules = z.infer<typeof gameRulesSchema>;
export type WinRule = GameRules['winRule'];
export type Game = z.infer<typeof gameSchema>;
export type GameKind = Game['kind'];
export type GameFields = GameRules & Pick<Game, 'name' | 'kind' | 'teamsAllowed'>;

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
};

/** Returns the rule fields alone, for a `ruleSnapshot`. */
export function copyRules(rules: GameRules): GameRules {
  return gameRulesSchema.parse(rules);
}

export function createGame(fields: GameFields, context: EditContext): Game {
  const { name, kind, teamsAllowed } = fields;
  return {
    ...createBaseRecord(context),
    name,
    kind,
    teamsAllowed,
    archived: false,
    ...copyRules(fields),
  };
}
