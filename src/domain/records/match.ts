import * as z from 'zod';
import { MAX_NOTES_LENGTH, MAX_TEAM_SIZE, MIN_PARTICIPANT_COUNT } from '../limits';
import { limitLength } from '../textLength';
import { baseRecordSchema, idSchema, timestampSchema, versionedSchema } from './base';
import { gameRulesSchema, matchModeSchema } from './game';
import { labelSchema } from './label';
import { participantKeySchema, roundSchema, type Round } from './round';

/** A player, a team, an ad hoc pair (`memberIds` alone) or an unnamed side (`label` alone). */
const participantSchema = versionedSchema.extend({
  id: idSchema,
  key: participantKeySchema,
  playerId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  /** The players who played this match for the side; empty for a player. */
  memberIds: z.array(idSchema).max(MAX_TEAM_SIZE),
  label: labelSchema.optional(),
  /** Absent for a participant who was there at the start. */
  joinedAt: timestampSchema.optional(),
  leftAt: timestampSchema.optional(),
  /** Takes effect only while the participant has no score, so that a removal hides none. */
  isRemoved: z.boolean().optional(),
  seat: z.int().min(0),
  finalTotal: z.int().nullable(),
});

/** The player from whom the deal passes on. */
const firstDealerSchema = z.object({
  key: participantKeySchema,
  memberIndex: z.int().min(0),
  /** The round that this player deals; 0 if absent. */
  roundIndex: z.int().min(0).optional(),
});

const matchResultSchema = z.object({
  status: z.enum(['active', 'finished', 'abandoned']),
  /** `null` until the match first ends. Reopening keeps it. */
  durationMs: timestampSchema.nullable(),
  reopenedAt: timestampSchema.optional(),
  winnerParticipantIds: z.array(idSchema),
  isWinnerManual: z.boolean(),
  isForfeit: z.boolean(),
  /** A finishing order chosen by hand, by participant key. */
  manualRanks: z.record(participantKeySchema, z.int().min(1)).optional(),
});

/** No list has a maximum length, because a merge can exceed any limit that applies at entry. */
export const matchSchema = baseRecordSchema
  .extend({
    /** Absent if the user deleted the match. */
    deletedBy: z.enum(['restore', 'importUndo']).optional(),
    /** What a merge did to the match, until the user dismisses it. */
    notice: z.enum(['revived', 'winnerChanged']).optional(),
    gameId: idSchema,
    ruleSnapshot: gameRulesSchema,
    mode: matchModeSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    notes: z.string().check(limitLength(MAX_NOTES_LENGTH)),
    championshipId: idSchema.nullable(),
    fixtureId: idSchema.nullable(),
    /** In seat order. */
    participants: z.array(participantSchema).min(MIN_PARTICIPANT_COUNT),
    removedParticipants: z.array(participantSchema).optional(),
    /** Participant keys, once the seats were reordered. Other participants follow as they joined. */
    seatOrder: z.array(participantKeySchema).optional(),
    firstDealer: firstDealerSchema.optional(),
    /** Ordered by `createdAt`, then `id`. Includes deleted rounds. */
    rounds: z.array(roundSchema),
    ...matchResultSchema.shape,
  })
  .refine(
    ({ participants }) => participants.every(({ seat }, index) => seat === index),
    'participants must be in seat order',
  );

export type Match = z.infer<typeof matchSchema>;
export type MatchMode = Match['mode'];
export type MatchResult = z.infer<typeof matchResultSchema>;
export type Participant = z.infer<typeof participantSchema>;

/** Returns the rounds whose points are in the totals. */
export function getCountedRounds(match: Pick<Match, 'rounds'>): Round[] {
  return match.rounds.filter((round) => !round.deleted);
}

/** Returns the rounds that were played. A round's number is its index here plus 1. */
export function getPlayedRounds(match: Pick<Match, 'rounds'>): Round[] {
  return match.rounds.filter((round) => !round.deleted && !round.kind);
}

/** Indexed by seat; `null` means no score. */
export function getRoundPoints(
  { participants }: Pick<Match, 'participants'>,
  round: Round,
): (number | null)[] {
  return participants.map(({ key }) => round.scores[key]?.points ?? null);
}

/** False for an ad hoc pair and an unnamed side, which have no statistics of their own. */
export function isCompetitor({ teamId, playerId }: Participant): boolean {
  return teamId !== null || playerId !== null;
}

/** Returns the id of the participant's team or player, or else its own. */
export function getCompetitorId({ teamId, playerId, id }: Participant): string {
  return teamId ?? playerId ?? id;
}

/** The key of a participant who has `seat` at the start: "a", "b" and so on. */
export function getInitialKey(seat: number): string {
  return (10 + seat).toString(36);
}
