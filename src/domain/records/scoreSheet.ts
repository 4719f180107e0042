import * as z from 'zod';
import { MAX_ROUND_COUNT, MAX_ROUND_POINTS } from '../limits';
import { labelSchema } from './label';

const MAX_STEP_COUNT = 6;
export const MAX_CATEGORY_ROW_COUNT = 30;
const MAX_ROW_VALUE_COUNT = 40;
const MAX_HAND_SIZE = 30;
const MAX_PHASE_COUNT = 30;

export const roundPointsSchema = z.int().min(-MAX_ROUND_POINTS).max(MAX_ROUND_POINTS);
const amountSchema = z.int().min(0).max(MAX_ROUND_POINTS);
const handSizeSchema = z.int().min(1).max(MAX_HAND_SIZE);

const roundsSheetSchema = z.object({
  kind: z.literal('rounds'),
  /** By round index. */
  roundLabels: z.array(labelSchema).max(MAX_ROUND_COUNT).optional(),
  phaseCount: z.int().min(1).max(MAX_PHASE_COUNT).optional(),
  /** The points of a whole round, which one participant can instead give to all the others. */
  moonPoints: amountSchema.optional(),
});

const turnsSheetSchema = z.object({
  kind: z.literal('turns'),
  /** What happens once a participant reaches the target. */
  ending: z.enum(['immediate', 'completeRound', 'lastTurnEach']),
  openingMinimum: amountSchema.optional(),
  hasClosingAdjustment: z.boolean(),
});

const counterSheetSchema = z.object({
  kind: z.literal('counter'),
  steps: z.array(amountSchema.min(1)).min(1).max(MAX_STEP_COUNT),
  startingScore: roundPointsSchema,
});

const bidsSheetSchema = z.object({
  kind: z.literal('bids'),
  formula: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('exactOrPenalty') }),
    z.object({ kind: z.literal('tricksAndBonus') }),
    z.object({ kind: z.literal('exactWithZeroBid') }),
    z.object({ kind: z.literal('contract'), nilValue: amountSchema, bagPenalty: amountSchema }),
  ]),
  /** A hand never holds more than `maxHandSize` cards, or than `deckSize` divided by the players. */
  hands: z.object({
    sequence: z.enum(['fixed', 'rising', 'downAndUp']),
    maxHandSize: handSizeSchema,
    deckSize: amountSchema.min(1).optional(),
  }),
});

const categoryRowSchema = labelSchema.extend({
  operation: z.enum(['add', 'subtract']),
  /** The only legal values. Absent if any value is legal. */
  values: z.array(roundPointsSchema).max(MAX_ROW_VALUE_COUNT).optional(),
  allowsNegative: z.boolean().optional(),
  isOptional: z.boolean().optional(),
  /** The row takes a count, each worth `points` while the row `requiredRowKey` is above 0. */
  perItem: z.object({ points: amountSchema, requiredRowKey: z.string().optional() }).optional(),
});

const categoriesSheetSchema = z.object({
  kind: z.literal('categories'),
  rows: z.array(categoryRowSchema).min(1).max(MAX_CATEGORY_ROW_COUNT),
  /** Adds `points` once the first `rowCount` rows reach `threshold`. */
  bonus: z
    .object({ rowCount: z.int().min(1), threshold: amountSchema, points: amountSchema })
    .optional(),
});

export const scoreSheetSchema = z.discriminatedUnion('kind', [
  roundsSheetSchema,
  turnsSheetSchema,
  counterSheetSchema,
  bidsSheetSchema,
  categoriesSheetSchema,
]);

export type RoundsSettings = z.infer<typeof roundsSheetSchema>;
export type TurnsSettings = z.infer<typeof turnsSheetSchema>;
export type CounterSettings = z.infer<typeof counterSheetSchema>;
export type BidsSettings = z.infer<typeof bidsSheetSchema>;
export type BidFormula = BidsSettings['formula'];
export type CategoriesSettings = z.infer<typeof categoriesSheetSchema>;
