import * as z from 'zod';
import {
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_TEAM_SIZE,
  MIN_PARTICIPANT_COUNT,
} from '../limits';
import { limitLength } from '../textLength';
import { baseRecordSchema, idSchema, timestampSchema } from './base';
import { gameRulesSchema, pointsSchema } from './game';

export const matchModeSchema = z.enum(['individual', 'teams']);

const participantSchema = z.object({
  id: idSchema,
  playerId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  /** The team's members at the start of the match; empty for a player. */
  memberIds: z.array(idSchema).max(MAX_TEAM_SIZE),
  seat: z.int().min(0),
  finalTotal: z.int().nullable(),
});

const roundSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** Indexed by seat. `null` means "no score" in a typed-in or imported result. */
  points: z.array(pointsSchema.nullable()),
});

const matchResultSchema = z.object({
  status: z.enum(['active', 'finished', 'abandoned']),
  endedAt: timestampSchema.nullable(),
  winnerParticipantIds: z.array(idSchema).max(MAX_PARTICIPANT_COUNT),
  isWinnerManual: z.boolean(),
  isForfeit: z.boolean(),
  resultUpdatedAt: timestampSchema,
});

export const matchSchema = baseRecordSchema
  .extend({
    gameId: idSchema,
    ruleSnapshot: gameRulesSchema,
    mode: matchModeSchema,
    startedAt: timestampSchema,
    notes: z.string().check(limitLength(MAX_NOTES_LENGTH)),
    championshipId: idSchema.nullable(),
    fixtureId: idSchema.nullable(),
    participants: z.array(participantSchema).min(MIN_PARTICIPANT_COUNT).max(MAX_PARTICIPANT_COUNT),
    /** Ordered by `createdAt`, then `id`. Includes deleted rounds. */
    rounds: z.array(roundSchema),
    ...matchResultSchema.shape,
  })
  .refine(
    ({ participants, mode }) =>
      participants.every(
        ({ seat, playerId, teamId }, index) =>
          seat === index && (mode === 'teams' ? teamId : playerId) !== null,
      ),
    'participants must be in seat order and reference a player or team according to mode',
  )
  .refine(
    ({ participants, rounds }) =>
      rounds.every(({ points }) => points.length === participants.length),
    'points.length of every round must equal participants.length',
  );

export type Match = z.infer<typeof matchSchema>;
export type MatchMode = Match['mode'];
export type MatchResult = z.infer<typeof matchResultSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Round = z.infer<typeof roundSchema>;

export function getMatchResult(match: Match): MatchResult {
  const { status, endedAt, winnerParticipantIds, isWinnerManual, isForfeit, resultUpdatedAt } =
    match;
  return { status, endedAt, winnerParticipantIds, isWinnerManual, isForfeit, resultUpdatedAt };
}

/** Returns the rounds that count. A round's number is its index here plus 1. */
export function getPlayedRounds(match: Pick<Match, 'rounds'>): Round[] {
  return match.rounds.filter((round) => !round.deleted);
}

/** Returns the id of the participant's team, or of its player in an individual match. */
export function getCompetitorId({ teamId, playerId, id }: Participant): string {
  return teamId ?? playerId ?? id;
}

export function compareRounds(first: Round, second: Round): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
