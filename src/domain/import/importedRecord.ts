import { createMatch, splitTotalsIntoRounds } from '../match/create';
import { recomputeMatch } from '../match/edits';
import { editRecord } from '../records/base';
import { compareRounds, type Match, type Round } from '../records/match';
import { getLeaderSeats } from '../scoring';
import { deriveChildId } from './ids';
import type { ImportSettings, PlannedMatch } from './importPlan';
import { getImportTimestamp, isDeletedByUser } from './timestamps';
import type { ImportedMatch } from './types';

function createRounds({ id, startedAt, participants, rounds }: ImportedMatch): Round[] {
  const sourceRounds =
    rounds ??
    splitTotalsIntoRounds(participants.map(({ total }) => total)).map((points, index) => ({
      id: deriveChildId(id, 'round', index),
      createdAt: startedAt + index,
      points,
    }));
  return sourceRounds.map((round) => ({ ...round, updatedAt: 0, deleted: false }));
}

/** Returns the record of a match that the account has never had. Its update timestamps are 0. */
export function createMatchRecord(plannedMatch: PlannedMatch, ownerId: string): Match {
  const { source, gameId, rules, competitors } = plannedMatch;
  const { startedAt, endedAt, status, notes, isForfeit, participants } = source;
  const ids = [source.id, ...participants.map(({ id }) => id)];
  const emptyMatch = createMatch(
    { gameId, rules, competitors, startedAt },
    { ownerId, now: 0, createId: () => ids.shift() ?? '' },
  );

  const isFinished = status === 'finished';
  const leaderSeats = getLeaderSeats(
    rules,
    participants.map(({ total }) => total),
  );
  const followsRule = participants.every(
    ({ isWinner }, seat) => isWinner === leaderSeats.includes(seat),
  );
  return recomputeMatch({
    ...emptyMatch,
    notes,
    rounds: createRounds(source).sort(compareRounds),
    status,
    endedAt,
    winnerParticipantIds: participants.flatMap(({ id, isWinner }) =>
      isFinished && isWinner ? [id] : [],
    ),
    isWinnerManual: isFinished && (source.isWinnerManual || !followsRule),
    isForfeit,
  });
}

/** Gives each part of `match` a timestamp that outranks the copy which Undo removed. */
function replaceUndoneMatch(undoneMatch: Match, match: Match, now: number): Match {
  const roundsById = new Map(match.rounds.map((round) => [round.id, round]));
  for (const oldRound of undoneMatch.rounds) {
    const points = match.participants.map(() => null);
    const round = roundsById.get(oldRound.id) ?? { ...oldRound, deleted: true, points };
    roundsById.set(round.id, { ...round, updatedAt: oldRound.updatedAt + 1 });
  }
  return {
    ...match,
    updatedAt: getImportTimestamp(undoneMatch, now),
    resultUpdatedAt: undoneMatch.resultUpdatedAt + 1,
    rounds: [...roundsById.values()].sort(compareRounds),
  };
}

/**
 * Returns the record to store, or `null` if `storedMatch` stays as it is. A match that the user
 * deleted comes back as it was, with its edits, and not as the file has it.
 */
export function createImportedRecord(
  plannedMatch: PlannedMatch,
  storedMatch: Match | undefined,
  { restoresDeleted, context }: ImportSettings,
): Match | null {
  if (!storedMatch) return createMatchRecord(plannedMatch, context.ownerId);
  if (!storedMatch.deleted) return null;
  if (isDeletedByUser(storedMatch))
    return restoresDeleted ? editRecord(storedMatch, { deleted: false }, context.now) : null;
  return replaceUndoneMatch(
    storedMatch,
    createMatchRecord(plannedMatch, context.ownerId),
    context.now,
  );
}
