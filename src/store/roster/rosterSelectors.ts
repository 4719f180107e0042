import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { sortByName } from '../../domain/names';
import { getRosterAliases } from '../../domain/roster/aliases';
import { createRoster, listCanonicalRecords } from '../../domain/roster/roster';
import {
  computeUsage,
  countMatchUsage,
  resolveDeletion,
  type ArchivableRecord,
  type UsageById,
} from '../../domain/roster/usage';
import { getGameName } from '../../formatters/gameText';
import { translate } from '../../translations/translate';
import { selectDuplicateMatches } from '../championships/duplicateSelectors';
import { selectGameAliases } from '../games/gameAliases';
import { selectLocale } from '../preferences/preferencesSlice';
import { selectActiveMatches, selectHistoryMatches } from '../records/matchSelectors';
import {
  selectAllChampionships,
  selectAllGames,
  selectAllPlayers,
  selectAllTeams,
  selectIsHistoryLoaded,
  selectRoster,
} from '../records/recordSelectors';
import type { RootState } from '../types';

// Keeps its identity until a merge changes.
const selectRosterAliases = createSelector([selectRoster], getRosterAliases, {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
});

// Memoized apart, so that neither a saved round nor a renamed player reads the history again.
const selectHistoryUsage = createSelector(
  [selectHistoryMatches, selectDuplicateMatches, selectRosterAliases],
  countMatchUsage,
);

const selectLoadedUsage = createSelector(
  [selectRoster, selectHistoryUsage, selectActiveMatches, selectAllChampionships],
  (roster, historyUsage, activeMatches, championships) =>
    computeUsage(roster, [historyUsage, countMatchUsage(activeMatches)], championships),
);

/** `null` until the whole history has loaded. */
export function selectUsage(state: RootState): UsageById | null {
  return selectIsHistoryLoaded(state) ? selectLoadedUsage(state) : null;
}

function resolveDeletions<T extends ArchivableRecord>(
  records: T[],
  usageById: UsageById | null,
): T[] {
  return usageById ? records.map((record) => resolveDeletion(record, usageById)) : records;
}

/** The roster in which a deleted record that is still in use appears as archived. */
export const selectResolvedRoster = createSelector(
  [selectAllPlayers, selectAllTeams, selectUsage, selectLocale],
  (players, teams, usageById) =>
    createRoster(
      resolveDeletions(players, usageById),
      resolveDeletions(teams, usageById),
      translate('common.unknownPlayer'),
    ),
);

function sortUndeleted<T extends ArchivableRecord>(
  records: T[],
  getName?: (record: T) => string,
): T[] {
  return sortByName(
    records.filter((record) => !record.deleted),
    getName,
  );
}

/** The records of the lists and the archive, by name: all but deleted and merged ones. */
export const selectListedRecords = createSelector(
  [selectResolvedRoster, selectAllGames, selectGameAliases, selectUsage],
  (roster, games, gameAliases, usageById) => ({
    players: sortUndeleted(listCanonicalRecords(roster.playersById)),
    teams: sortUndeleted(listCanonicalRecords(roster.teamsById)),
    games: sortUndeleted(resolveDeletions(games, usageById), getGameName).filter(
      ({ id }) => (gameAliases[id] ?? id) === id,
    ),
  }),
);
