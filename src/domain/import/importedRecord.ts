import isEqual from 'fast-deep-equal';
import { createParticipant, getParticipantReferences } from '../match/create';
import { editMatch } from '../match/edits';
import { recomputeMatch } from '../match/recompute';
import { replaceMatch } from '../match/replaceMatch';
import { getMatchRanks } from '../match/results';
import { createScores } from '../match/roundEdits';
import { createBaseRecord } from '../records/base';
import { getInitialKey, type Match } from '../records/match';
import type { Round } from '../records/round';
import { rankSortKeys } from '../scoring';
import { deriveChildId } from './ids';
import type { ImportSettings, PlannedMatch } from './importPlan';
import { IMPORT_TIME, isDeletedByUser, demoteImportEdit } from './importEdits';
import type { ImportedMatch } from './types';

/** A file without rounds gives one round of kind `total`. */
function createRounds(
  match: Pick<Match, 'participants'>,
  { id, startedAt, participants }: ImportedMatch,
): Round[] {
  const roundCount = participants[0]?.roundPoints?.length ?? 0;
  const createRound = (index: number, pointsBySeat: (number | null)[]): Round => ({
    id: deriveChildId(id, 'round', index),
    createdAt: startedAt + index,
    scores: createScores(match, pointsBySeat),
  });
  if (roundCount > 0) {
    return Array.from({ length: roundCount }, (_, index) =>
      createRound(
        index,
        participants.map(({ roundPoints }) => roundPoints?.[index] ?? null),
      ),
    );
  }
  const totals = participants.map(({ total }) => total);
  return totals.some((total) => total !== null)
    ? [{ ...createRound(0, totals), kind: 'total' }]
    : [];
}

function createScoredMatch(plannedMatch: PlannedMatch, ownerId: string): Match {
  const { source, gameId, rules, competitors } = plannedMatch;
  const { id, startedAt, endedAt, status, notes } = source;
  const participants = competitors.map((competitor, seat) =>
    createParticipant(deriveChildId(id, 'participant', seat), competitor, seat),
  );
  return {
    ...createBaseRecord({ ownerId, now: IMPORT_TIME, createId: () => id }),
    winnerParticipantIds: [],
    isWinnerManual: false,
    isForfeit: false,
    gameId,
    ruleSnapshot: rules,
    mode: competitors.some(({ memberIds }) => memberIds) ? 'teams' : 'individual',
    startedAt,
    endedAt,
    durationMs: endedAt === null ? null : endedAt - startedAt,
    status,
    notes,
    championshipId: null,
    fixtureId: null,
    participants,
    rounds: createRounds({ participants }, source),
  };
}

/** Points an exported record at the account's game, players and teams. */
function remapReferences(
  record: Match,
  { gameId, competitors }: PlannedMatch,
  ownerId: string,
): Match {
  const participants = record.participants.map((participant) => ({
    ...participant,
    ...getParticipantReferences(competitors[participant.seat] ?? {}),
  }));
  return { ...record, ownerId, gameId, participants };
}

function applyStatedWinners(match: Match, { participants }: ImportedMatch): Match {
  const hasSameWinners = participants.every(
    ({ id, isWinner }) => isWinner === match.winnerParticipantIds.includes(id),
  );
  if (match.status !== 'finished' || hasSameWinners) return match;

  const { manualRanks, ...fields } = match;
  const winnerParticipantIds = participants.filter(({ isWinner }) => isWinner).map(({ id }) => id);
  return { ...fields, winnerParticipantIds, isWinnerManual: true };
}

/** Keeps a finishing order that agrees with the winners, if the scores do not already give it. */
function applyStatedRanks(match: Match, { participants }: ImportedMatch): Match {
  if (participants.every(({ rank }) => rank === undefined)) return match;
  const ranks = rankSortKeys(participants.map(({ rank = Infinity }) => rank));
  const agreesWithWinners = participants.every(
    ({ isWinner }, seat) => isWinner === (ranks[seat] === 1),
  );
  if (!agreesWithWinners || isEqual(ranks, getMatchRanks(match))) return match;
  const manualRanks = Object.fromEntries(ranks.map((rank, seat) => [getInitialKey(seat), rank]));
  return { ...match, manualRanks, isWinnerManual: true };
}

/** Returns the record of a match that the account has never had. None of its parts has a timestamp. */
export function createMatchRecord(plannedMatch: PlannedMatch, ownerId: string): Match {
  const { source } = plannedMatch;
  const match = source.record
    ? remapReferences(source.record, plannedMatch, ownerId)
    : createScoredMatch(plannedMatch, ownerId);
  return applyStatedRanks(applyStatedWinners(recomputeMatch(match), source), source);
}

/**
 * Returns the record to store, or `null` if `storedMatch` stays as it is. A match that the user
 * deleted, or that a restore removed, is restored as it was, with its edits.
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
