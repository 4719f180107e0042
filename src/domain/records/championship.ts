import * as z from 'zod';
import { MAX_GAME_NAME_LENGTH, MAX_PARTICIPANT_COUNT } from '../limits';
import { limitLength } from '../textLength';
import {
  baseRecordSchema,
  createBaseRecord,
  idSchema,
  timestampSchema,
  type EditContext,
  clampTimestamp,
} from './base';
import { copyRules, gameRulesSchema, matchModeSchema } from './game';

export const MIN_ENTRANT_COUNT = 3;
export const MAX_ENTRANT_COUNT = 32;
/** The limit of any format. Forms apply a format's own limit. */
export const MAX_STORED_ENTRANT_COUNT = 64;
export const MAX_CHAMPIONSHIP_NAME_LENGTH = MAX_GAME_NAME_LENGTH;
export const MAX_GROUP_COUNT = 8;
export const MAX_QUALIFIERS_PER_GROUP = 4;
export const MAX_STANDING_POINTS = 99;
export const MAX_DRAWN_ROUND_COUNT = 12;

export const TIE_BREAKS = [
  'head_to_head',
  'score_difference',
  'points_scored',
  'most_wins',
  'tied_score_difference',
  'buchholz',
] as const;

const roundCountSchema = z.int().min(1).max(MAX_DRAWN_ROUND_COUNT);

const formatSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('round_robin'), isDouble: z.boolean() }),
  z.object({ kind: z.literal('knockout'), hasThirdPlaceMatch: z.boolean() }),
  z.object({
    kind: z.literal('groups_knockout'),
    groupCount: z.int().min(1).max(MAX_GROUP_COUNT),
    qualifiersPerGroup: z.int().min(1).max(MAX_QUALIFIERS_PER_GROUP),
    hasThirdPlaceMatch: z.boolean(),
  }),
  z.object({ kind: z.literal('series') }),
  z.object({ kind: z.literal('swiss'), roundCount: roundCountSchema }),
  z.object({ kind: z.literal('rotation'), roundCount: roundCountSchema }),
]);

const standingPointsSchema = z.int().min(0).max(MAX_STANDING_POINTS);

const scoringSchema = z.object({
  pointsForWin: standingPointsSchema,
  pointsForDraw: standingPointsSchema,
  tieBreaks: z.array(z.enum(TIE_BREAKS)).max(TIE_BREAKS.length),
  /** For a series, from rank 1. A rank past the end is worth 0. */
  pointsByRank: z.array(standingPointsSchema).max(MAX_PARTICIPANT_COUNT),
});

const decisionsSchema = z.object({
  /** The bracket's slot ids in seed order, once the organiser has confirmed the group results. */
  qualifierIds: z.array(idSchema).min(2).max(MAX_ENTRANT_COUNT).nullable(),
  /** The qualifying group ranks that the organiser last accepted, to detect a later change. */
  reviewedRanks: z.array(z.object({ entrantId: idSchema, rank: z.int() })).max(MAX_ENTRANT_COUNT),
  /** The scoring that gave `reviewedRanks`, if the scoring was edited since. */
  reviewedScoring: scoringSchema.nullish(),
  /** A series has no last fixture, so the organiser ends it. */
  isSeriesEnded: z.boolean(),
});

const entrantChangeSchema = z.object({
  /** Only for an entrant that `entrantIds` lacks. */
  joinedAt: timestampSchema.optional(),
  withdrawnAt: timestampSchema.optional(),
  replacedById: idSchema.optional(),
});

// Firestore stores no array directly inside an array.
const pairingSchema = z.object({
  tables: z.array(z.object({ firstIds: z.array(idSchema), secondIds: z.array(idSchema) })),
  byeIds: z.array(idSchema),
});

/** Holds settings and decisions only. Results live in the matches, which merge separately. */
export const championshipSchema = baseRecordSchema
  .extend({
    name: z.string().min(1).check(limitLength(MAX_CHAMPIONSHIP_NAME_LENGTH)),
    gameId: idSchema,
    ruleSnapshot: gameRulesSchema,
    mode: matchModeSchema,
    createdAt: timestampSchema,
    /** The players or teams of the draw, in seed order. Later changes are in `entrantChanges`. */
    entrantIds: z.array(idSchema).min(MIN_ENTRANT_COUNT).max(MAX_STORED_ENTRANT_COUNT),
    format: formatSchema,
    scoring: scoringSchema,
    decisions: decisionsSchema,
    /** By entrant id. */
    entrantChanges: z.record(idSchema, entrantChangeSchema),
    /** By round number, for the formats that draw one round at a time. They hold slot ids. */
    pairings: z.record(z.string().regex(/^\d+$/), pairingSchema),
  })
  .refine(
    ({ entrantIds }) => new Set(entrantIds).size === entrantIds.length,
    'entrantIds must be unique',
  )
  .refine(({ format, entrantIds }) => {
    if (format.kind !== 'groups_knockout') return true;
    const qualifierCount = format.groupCount * format.qualifiersPerGroup;
    return qualifierCount >= 2 && qualifierCount <= entrantIds.length;
  }, 'groupCount * qualifiersPerGroup must be from 2 to entrantIds.length');

export type Championship = z.infer<typeof championshipSchema>;
export type ChampionshipFormat = Championship['format'];
export type ChampionshipScoring = Championship['scoring'];
export type Pairing = z.infer<typeof pairingSchema>;
export type TieBreak = (typeof TIE_BREAKS)[number];
export type ChampionshipFields = Pick<
  Championship,
  'name' | 'gameId' | 'ruleSnapshot' | 'mode' | 'entrantIds' | 'format' | 'scoring'
>;

export const DEFAULT_SCORING: ChampionshipScoring = {
  pointsForWin: 2,
  pointsForDraw: 1,
  tieBreaks: ['head_to_head', 'score_difference', 'points_scored'],
  pointsByRank: [10, 7, 5, 3, 2, 1],
};

export function createChampionship(fields: ChampionshipFields, context: EditContext): Championship {
  return {
    ...createBaseRecord(context),
    ...fields,
    ruleSnapshot: copyRules(fields.ruleSnapshot),
    createdAt: clampTimestamp(context.now),
    decisions: { qualifierIds: null, reviewedRanks: [], isSeriesEnded: false },
    entrantChanges: {},
    pairings: {},
  };
}
