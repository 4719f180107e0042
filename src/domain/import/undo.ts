import { editMatch } from '../match/edits';
import type { BaseRecord } from '../records/base';
import type { RecordSet } from '../records/collections';
import type { Match } from '../records/match';
import { replaceRecord } from '../records/parts';
import { createRoster } from '../roster/roster';
import { computeUsage, countMatchUsage, type UsageById } from '../roster/usage';
import { IMPORT_TIME, demoteImportEdit } from './importEdits';

/** The records that an import stored, as it stored them. */
export interface ImportedRecords extends Omit<RecordSet, 'championships'> {
  /** The deleted matches that it restored, as they were before. */
  restoredMatches: Match[];
}

export const NO_IMPORTED_RECORDS: ImportedRecords = {
  players: [],
  teams: [],
  games: [],
  matches: [],
  restoredMatches: [],
};

/** Returns the deletion of an imported match, or `null` if it was edited or deleted since. */
export function removeImportedMatch(
  importedMatch: Match,
  storedMatch: Match | undefined,
  restoredMatch: Match | undefined,
): Match | null {
  if (storedMatch?.updatedAt !== importedMatch.updatedAt || storedMatch.deleted) return null;
  // A match that the import restored returns to being deleted by whoever deleted it.
  const deletedBy = restoredMatch ? restoredMatch.deletedBy : 'importUndo';
  return demoteImportEdit(
    storedMatch,
    editMatch(storedMatch, { deleted: true, deletedBy }, IMPORT_TIME),
  );
}

/** Returns the deletions of the imported players, teams and games that are unedited and unused. */
export function removeUnusedRecords(
  importedRecords: ImportedRecords,
  { players, teams, games, championships, matches }: RecordSet,
): Pick<RecordSet, 'players' | 'teams' | 'games'> {
  const matchUsages = [countMatchUsage(matches.filter((match) => !match.deleted))];
  const mergeTargetIds = new Set([...players, ...teams].map(({ mergedIntoId }) => mergedIntoId));

  function listDeletions<T extends BaseRecord>(
    addedRecords: readonly T[],
    storedRecords: readonly T[],
    usageById: UsageById,
  ): T[] {
    const timestampsById = new Map(addedRecords.map(({ id, updatedAt }) => [id, updatedAt]));
    return storedRecords
      .filter(({ id, updatedAt }) => timestampsById.get(id) === updatedAt && !usageById.has(id))
      .filter(({ id, deleted }) => !deleted && !mergeTargetIds.has(id))
      .map((record) =>
        demoteImportEdit(record, replaceRecord(record, { ...record, deleted: true }, IMPORT_TIME)),
      );
  }

  const usageById = computeUsage(createRoster(players, teams), matchUsages, championships);
  const removedTeams = listDeletions(importedRecords.teams, teams, usageById);
  // A removed team no longer holds its members. The later of two records with one id counts.
  const remainingRoster = createRoster(players, [...teams, ...removedTeams]);
  return {
    teams: removedTeams,
    games: listDeletions(importedRecords.games, games, usageById),
    players: listDeletions(
      importedRecords.players,
      players,
      computeUsage(remainingRoster, matchUsages, championships),
    ),
  };
}
