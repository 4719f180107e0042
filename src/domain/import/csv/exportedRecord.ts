// Puts the columns and the details of a Tallycup export together again, as records.
import type { MatchDetails } from '../../export/exportFormat';
import type { RecordByCollection } from '../../records/collections';
import { gameFieldsSchema, type GameFields } from '../../records/game';
import { type Match, getInitialKey } from '../../records/match';
import { parseRecord } from '../../records/migrations';
import { RowError } from '../importReport';
import { IMPORT_TIME } from '../importTime';
import type { ImportedParticipant } from '../types';

type Fields = Record<string, unknown>;

export interface ExportedSeat {
  participant: ImportedParticipant;
  /** By round index. */
  points: (number | null)[];
}

function parseExportedRecord<Name extends 'matches' | 'games'>(
  collectionName: Name,
  { schemaVersion }: MatchDetails,
  fields: Fields,
): RecordByCollection[Name] {
  const baseFields = { ownerId: 'export', schemaVersion, updatedAt: IMPORT_TIME, deleted: false };
  const result = parseRecord(collectionName, { ...fields, ...baseFields });
  if ('record' in result) return result.record;
  throw new RowError('invalidData');
}

export function createExportedGame(details: MatchDetails, name: string): GameFields {
  const { rules = details.rules, ...fields } = details.game;
  const game = { ...fields, ...rules, name, archived: false, mergedIntoId: null };
  return gameFieldsSchema.parse(parseExportedRecord('games', details, game));
}

function getParticipantKey({ participants }: MatchDetails, id: string, seat: number): string {
  const key = participants?.[id]?.key;
  return typeof key === 'string' ? key : getInitialKey(seat);
}

function createRounds(details: MatchDetails, seats: readonly ExportedSeat[]): Fields[] {
  return details.rounds.map(([id, createdAt, inputs], index) => {
    const pointsBySeat = seats.map(({ points }) => points[index] ?? null);
    if (details.schemaVersion === 1)
      return { id, createdAt, updatedAt: IMPORT_TIME, deleted: false, points: pointsBySeat };

    const scores = seats.flatMap(({ participant }, seat): [string, Fields][] => {
      const key = getParticipantKey(details, participant.id, seat);
      const points = pointsBySeat[seat] ?? null;
      return points === null ? [] : [[key, { ...inputs?.scores?.[key], points }]];
    });
    return { ...inputs, id, createdAt, scores: Object.fromEntries(scores) };
  });
}

/** The participants' references are left for the import plan, which knows the account's ids. */
export function createExportedMatch(
  details: MatchDetails,
  seats: readonly ExportedSeat[],
  columns: { id: string; status: string; notes: string },
): Match {
  const { startedAt, endedAt, isWinnerManual, isForfeit } = details;
  const participants = seats.map(({ participant }) => participant);
  const winners = participants.filter(({ isWinner }) => isWinner && columns.status === 'finished');
  return parseExportedRecord('matches', details, {
    mode: participants.some(({ team }) => team) ? 'teams' : 'individual',
    resultUpdatedAt: IMPORT_TIME,
    ...details.match,
    ...columns,
    ...{ startedAt, endedAt, isWinnerManual, isForfeit, championshipId: null, fixtureId: null },
    gameId: details.game.id,
    ruleSnapshot: details.rules,
    winnerParticipantIds: winners.map(({ id }) => id),
    participants: participants.map(({ id, total }, seat) => ({
      ...details.participants?.[id],
      key: getParticipantKey(details, id, seat),
      ...{ id, seat, finalTotal: total, playerId: null, teamId: null, memberIds: [] },
    })),
    rounds: createRounds(details, seats),
  });
}
