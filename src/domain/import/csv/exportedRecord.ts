// Rebuilds the records from the columns and the details of a Tallycup export.
import type { MatchDetails } from '../../export/exportFormat';
import {
  copyRules,
  DEFAULT_RULES,
  gameFieldsSchema,
  type GameFields,
  type GameRules,
} from '../../records/game';
import { type Match, getInitialKey, matchSchema } from '../../records/match';
import { migrateRecord, parseRecord } from '../../records/migrations';
import { roundSchema } from '../../records/round';
import { RowError } from '../importReport';
import { IMPORT_TIME } from '../importEdits';
import type { ImportedParticipant } from '../types';

type Fields = Record<string, unknown>;

export interface ExportedSeat {
  participant: ImportedParticipant;
  /** By round index. */
  points: (number | null)[];
}

/** The game as it is now, and the rules that the match was played with. */
export interface ExportedGame {
  fields: GameFields;
  rules: GameRules;
}

function createBaseFields({ schemaVersion }: MatchDetails): Fields {
  return { ownerId: 'export', schemaVersion, updatedAt: IMPORT_TIME, deleted: false };
}

export function createExportedGame(details: MatchDetails, name: string): ExportedGame {
  const { rules: gameRules = details.rules, ...fields } = details.game;
  const parseGame = (rules: Fields): GameFields => {
    const game = { ...fields, ...rules, name, archived: false, mergedIntoId: null };
    const result = parseRecord('games', { ...game, ...createBaseFields(details) });
    if ('record' in result) return gameFieldsSchema.parse(result.record);
    throw new RowError('invalidData');
  };
  return { fields: parseGame(gameRules), rules: copyRules(parseGame(details.rules)) };
}

function getParticipantKey({ participants }: MatchDetails, id: string, seat: number): string {
  const key = participants?.[id]?.key;
  return typeof key === 'string' ? key : getInitialKey(seat);
}

function createRounds(details: MatchDetails, seats: readonly ExportedSeat[]): Fields[] {
  const keys = seats.map(({ participant }, seat) =>
    getParticipantKey(details, participant.id, seat),
  );
  return details.rounds.map(([id, createdAt, inputs], index) => {
    if (details.schemaVersion === 1) {
      const points = seats.map((seat) => seat.points[index] ?? null);
      return { id, createdAt, updatedAt: IMPORT_TIME, deleted: false, points };
    }
    const scores: Fields = {};
    keys.forEach((key, seat) => {
      const points = seats[seat]?.points[index] ?? null;
      if (points !== null) scores[key] = inputs ? { ...inputs.scores?.[key], points } : { points };
    });
    return inputs ? { ...inputs, id, createdAt, scores } : { id, createdAt, scores };
  });
}

/** Leaves out what is validated already: the rules, and the rounds that are only points. */
function validateMatch(match: Match, details: MatchDetails, ruleSnapshot: GameRules): Match {
  const { data } = matchSchema.safeParse({ ...match, ruleSnapshot: DEFAULT_RULES, rounds: [] });
  if (!data) throw new RowError('invalidData');
  const rounds = match.rounds.map((round, index) => {
    const hasInputs = round.kind !== undefined || details.rounds[index]?.[2] !== undefined;
    const validRound = hasInputs ? roundSchema.safeParse(round).data : round;
    if (!validRound) throw new RowError('invalidData');
    return validRound;
  });
  return { ...data, ruleSnapshot, rounds };
}

/** The participants' references are left for the import plan, which knows the account's ids. */
export function createExportedMatch(
  details: MatchDetails,
  rules: GameRules,
  seats: readonly ExportedSeat[],
  columns: { id: string; status: string; notes: string },
): Match {
  const { startedAt, endedAt, isWinnerManual, isForfeit } = details;
  const participants = seats.map(({ participant }) => participant);
  const winners = participants.filter(({ isWinner }) => isWinner && columns.status === 'finished');
  const match = migrateRecord('matches', {
    mode: participants.some(({ team }) => team) ? 'teams' : 'individual',
    resultUpdatedAt: IMPORT_TIME,
    ...details.match,
    ...columns,
    startedAt,
    endedAt,
    isWinnerManual,
    isForfeit,
    championshipId: null,
    fixtureId: null,
    gameId: details.game.id,
    ruleSnapshot: details.rules,
    winnerParticipantIds: winners.map(({ id }) => id),
    participants: participants.map(({ id, total }, seat) => ({
      ...details.participants?.[id],
      key: getParticipantKey(details, id, seat),
      id,
      seat,
      finalTotal: total,
      playerId: null,
      teamId: null,
      memberIds: [],
    })),
    rounds: createRounds(details, seats),
    ...createBaseFields(details),
  });
  return validateMatch(match, details, rules);
}
