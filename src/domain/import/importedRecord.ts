import { createMatch, getParticipantReferences } from '../match/create';
import { editMatch } from '../match/edits';
import { recomputeMatch } from '../match/recompute';
import { replaceMatch } from '../match/replaceMatch';
import { createScores } from '../match/roundEdits';
import type { Match } from '../records/match';
import { deriveChildId } from './ids';
import type { ImportSettings, PlannedMatch } from './importPlan';
import { IMPORT_TIME, isDeletedByUser, demoteImportEdit } from './importTime';

function createTotalsMatch(plannedMatch: PlannedMatch, ownerId: string): Match {
  const { source, gameId, rules, competitors } = plannedMatch;
  const { id, startedAt, endedAt, status, notes, participants } = source;
  const ids = [id, ...participants.map((participant) => participant.id)];
  const match = createMatch(
    { gameId, rules, competitors, startedAt },
    { ownerId, now: IMPORT_TIME, createId: () => ids.shift() ?? '' },
  );
  const totals = participants.map(({ total }) => total);
  const scores = createScores(match, totals);
  const roundId = deriveChildId(id, 'round', 0);
  const hasScore = totals.some((total) => total !== null);
  return {
    ...match,
    notes,
    status,
    durationMs: endedAt === null ? null : endedAt - startedAt,
    rounds: hasScore ? [{ id: roundId, createdAt: startedAt, kind: 'total', scores }] : [],
  };
}

/** Points an exported record at the account's game, players and teams. */
function adoptRecord(record: Match, { gameId, competitors }: PlannedMatch, ownerId: string): Match {
  const participants = record.participants.map((participant) => ({
    ...participant,
    ...getParticipantReferences(competitors[participant.seat] ?? {}),
  }));
  return { ...record, ownerId, gameId, participants };
}

/** Returns the record of a match that the account has never had. None of its parts has a timestamp. */
export function createMatchRecord(plannedMatch: PlannedMatch, ownerId: string): Match {
  const { record, participants } = plannedMatch.source;
  const match = recomputeMatch(
    record ? adoptRecord(record, plannedMatch, ownerId) : createTotalsMatch(plannedMatch, ownerId),
  );
  const hasStatedWinners = participants.every(
    ({ id, isWinner }) => isWinner === match.winnerParticipantIds.includes(id),
  );
  if (match.status !== 'finished' || hasStatedWinners) return match;

  const { manualRanks, ...fields } = match;
  const winnerParticipantIds = participants.filter(({ isWinner }) => isWinner).map(({ id }) => id);
  return { ...fields, winnerParticipantIds, isWinnerManual: true };
}

/**
 * Returns the record to store, or `null` if `storedMatch` stays as it is. A match that the user
 * deleted, or that a restore removed, comes back as it was, with its edits.
 */
export function createImportedRecord(
  plannedMatch: PlannedMatch,
  storedMatch: Match | undefined,
  { restoresDeleted, context }: ImportSettings,
): Match | null {
  if (!storedMatch) return createMatchRecord(plannedMatch, context.ownerId);
  if (!storedMatch.deleted || (isDeletedByUser(storedMatch) && !restoresDeleted)) return null;
  if (storedMatch.deletedBy !== 'importUndo')
    return editMatch(storedMatch, { deleted: false }, context.now);
  const content = createMatchRecord(plannedMatch, context.ownerId);
  return demoteImportEdit(storedMatch, replaceMatch(storedMatch, content, IMPORT_TIME));
}
