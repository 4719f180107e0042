import * as z from 'zod';
import { MAX_EXPRESSION_LENGTH, MAX_RECORDED_TOTAL, MAX_ROUND_POINTS } from '../limits';
import { idSchema, timestampSchema, versionedSchema } from './base';

/** Short, because every score repeats it. */
export const participantKeySchema = z.string().regex(/^[a-z0-9]{1,8}$/);
/** A participant's key, a hyphen, and the player's index among its members. */
const memberKeySchema = z.string().regex(/^[a-z0-9]{1,8}-\d$/);
const inputSchema = z.int().min(-MAX_ROUND_POINTS).max(MAX_ROUND_POINTS);

const scoreSchema = z.object({
  points: z.int().min(-MAX_RECORDED_TOTAL).max(MAX_RECORDED_TOTAL),
  /** What was typed, if it was a calculation. */
  expression: z.string().max(MAX_EXPRESSION_LENGTH).optional(),
  /** The number that was entered, where the score sheet computes `points` from it. */
  value: inputSchema.optional(),
  isPhaseMade: z.boolean().optional(),
  isPass: z.boolean().optional(),
});

export const roundSchema = versionedSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  deleted: z.boolean().optional(),
  /** Marks points that count but were not played as a round. `total` is a totals-only result. */
  kind: z.enum(['total', 'start', 'bonus', 'closing']).optional(),
  /** By participant key. A participant can have no score. */
  scores: z.record(participantKeySchema, scoreSchema),
  // Apart from `scores`, so that partners' bids, and a bid and its tricks, merge separately.
  bids: z
    .record(memberKeySchema, z.object({ bid: inputSchema, isBlind: z.boolean().optional() }))
    .optional(),
  tricks: z
    .record(memberKeySchema, z.object({ tricks: inputSchema, bonus: inputSchema.optional() }))
    .optional(),
});

export type Round = z.infer<typeof roundSchema>;
export type Score = z.infer<typeof scoreSchema>;

/** The maps of a round that hold what users entered. */
export const ENTRY_FIELDS = ['scores', 'bids', 'tricks'] as const;

export function compareRounds(first: Round, second: Round): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
