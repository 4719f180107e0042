import type { BaseRecord } from '../records/base';
import type { RecordSet } from '../records/collections';
import type { Match } from '../records/match';
import { createRoster } from '../roster/roster';
import { computeUsage, countMatchUsage, type UsageById } from '../roster/usage';
import { getImportTimestamp } from './timestamps';

/** The records that an import stored, as it stored them. */
export type ImportReceipt = Omit<RecordSet, 'championships'>;

export const EMPTY_RECEIPT: ImportReceipt = { players: [], teams: [], games: [], matches: [] };

function removeRecord<T extends BaseRecord>(record: T, now: number): T {
  return { ...record, deleted: true, updatedAt: getImportTimestamp(record, now) };
}

function getVersionKey({ updatedAt, resultUpdatedAt, rounds }: Match): string {
  return [updatedAt, resultUpdatedAt, ...rounds.map((round) => round.updatedAt)].join();
}

/** Returns the deletion of an imported match, or `null` if it was edited or deleted since. */
export function removeImportedMatch(
  importedMatch: Match,
  storedMatch: Match | undefined,
  now: number,
): Match | null {
  if (!storedMatch || storedMatch.deleted) return null;
  const isEdited = getVersionKey(storedMatch) !== getVersionKey(importedMatch);
  return isEdited ? null : removeRecord(storedMatch, now);
}

/** Returns the deletions of the imported players, teams and games that are unedited and unused. */
export function removeUnusedRecords(
  receipt: ImportReceipt,
  { players, teams, games, championships, matches }: RecordSet,
  now: number,
): Omit<ImportReceipt, 'matches'> {
  const matchUsages = [countMatchUsage(matches.filter((match) => !match.deleted))];
  const mergeTargetIds = new Set([...players, ...teams].map(({ mergedIntoId }) => mergedIntoId));

  function removeUnused<T extends BaseRecord>(
    importedRecords: readonly T[],
    storedRecords: readonly T[],
    usageById: UsageById,
  ): T[] {
    const timestampsById = new Map(importedRecords.map(({ id, updatedAt }) => [id, updatedAt]));
    return storedRecords
      .filter(({ id, updatedAt }) => timestampsById.get(id) === updatedAt && !usageById.has(id))
      .filter(({ id, deleted }) => !deleted && !mergeTargetIds.has(id))
      .map((record) => removeRecord(record, now));
  }

  const usageById = computeUsage(createRoster(players, teams), matchUsages, championships);
  const removedTeams = removeUnused(receipt.teams, teams, usageById);
  // A removed team no longer holds its members. The later of two records with one id counts.
  const remainingRoster = createRoster(players, [...teams, ...removedTeams]);
  return {
    teams: removedTeams,
    games: removeUnused(receipt.games, games, usageById),
    players: removeUnused(
      receipt.players,
      players,
      computeUsage(remainingRoster, matchUsages, championships),
    ),
  };
}
