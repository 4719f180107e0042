import * as z from 'zod';
import { MAX_GAME_NAME_LENGTH } from '../limits';
import { baseRecordSchema, idSchema, timestampSchema } from './base';
import { gameRulesSchema } from './game';
import { matchModeSchema } from './match';

export const championshipSchema = baseRecordSchema.extend({
  name: z.string().min(1).max(MAX_GAME_NAME_LENGTH),
  gameId: idSchema,
  ruleSnapshot: gameRulesSchema,
  mode: matchModeSchema,
  createdAt: timestampSchema,
  /** Player or team ids, in seed order. */
  entrantIds: z.array(idSchema).min(3).max(32),
  format: z.object({}),
  scoring: z.object({}),
  decisions: z.object({}),
});

export type Championship = z.infer<typeof championshipSchema>;
