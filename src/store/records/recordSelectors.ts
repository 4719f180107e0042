import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { GAME_TEMPLATES, type PlayableGame } from '../../domain/games/templates';
import { sortByName } from '../../domain/names';
import type { Championship } from '../../domain/records/championship';
import type { RecordSet, SyncedRecord } from '../../domain/records/collections';
import type { Game } from '../../domain/records/game';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { createRoster, listKeptRecords } from '../../domain/roster/roster';
import { listTables, type Table } from '../../storage/recordTables';
import type { RootState } from '../types';
import { selectActiveMatches, selectHistoryMatches } from './matchSelectors';

const listRecords = weakMapMemoize(<T extends SyncedRecord>(table: Table<T>): T[] =>
  Object.values(table).map(({ record }) => record),
);

const countPending = weakMapMemoize(
  (table: Table): number => Object.values(table).filter(({ isPending }) => isPending).length,
);

// The `selectAll…` selectors include deleted, archived and merged records.
export const selectAllPlayers = (state: RootState): Player[] =>
  listRecords(state.records.tables.players);
export const selectAllTeams = (state: RootState): Team[] => listRecords(state.records.tables.teams);
export const selectAllGames = (state: RootState): Game[] => listRecords(state.records.tables.games);
export const selectAllChampionships = (state: RootState): Championship[] =>
  listRecords(state.records.tables.championships);

export function selectAllRecords(state: RootState): RecordSet {
  const { activeMatches, history } = state.records.tables;
  return {
    players: selectAllPlayers(state),
    teams: selectAllTeams(state),
    games: selectAllGames(state),
    championships: selectAllChampionships(state),
    matches: [activeMatches, ...Object.values(history)].flatMap((table) => listRecords(table)),
  };
}

export function selectPendingCount(state: RootState): number {
  return listTables(state.records.tables).reduce(
    (count, [, table]) => count + countPending(table),
    0,
  );
}

/** Statistics, sync and usage checks are only correct once this is true. */
export function selectIsHistoryLoaded(state: RootState): boolean {
  return state.storage.loadStatus === 'complete';
}

export const selectRoster = createSelector([selectAllPlayers, selectAllTeams], createRoster);

function isSelectable(record: Player | Team | Game): boolean {
  return !record.deleted && !record.archived;
}

export const selectSelectablePlayers = createSelector([selectRoster], (roster) =>
  sortByName(listKeptRecords(roster.playersById).filter(isSelectable)),
);

export const selectSelectableTeams = createSelector([selectRoster], (roster) =>
  sortByName(listKeptRecords(roster.teamsById).filter(isSelectable)),
);

/** Every game record by id, and the templates that have no copy. */
export const selectGamesById = createSelector(
  [selectAllGames],
  (games): ReadonlyMap<string, PlayableGame> =>
    new Map([...GAME_TEMPLATES, ...games].map((game) => [game.id, game])),
);

/** Recently played games first, then the account's other games, then unused templates. */
export const selectSelectableGames = createSelector(
  [selectAllGames, selectActiveMatches, selectHistoryMatches],
  (games, activeMatches, historyMatches): PlayableGame[] => {
    const lastStartByGameId = new Map<string, number>();
    for (const { gameId, startedAt } of [...activeMatches, ...historyMatches]) {
      lastStartByGameId.set(gameId, Math.max(startedAt, lastStartByGameId.get(gameId) ?? 0));
    }
    const getLastStart = (game: Game): number => lastStartByGameId.get(game.id) ?? 0;
    // A deleted copy that has matches counts as archived, so its template is not offered.
    const copiedIds = new Set(
      games
        .filter((game) => !game.deleted || lastStartByGameId.has(game.id))
        .map((game) => game.id),
    );
    return [
      ...sortByName(games.filter(isSelectable)).sort(
        (first, second) => getLastStart(second) - getLastStart(first),
      ),
      ...GAME_TEMPLATES.filter((template) => !copiedIds.has(template.id)),
    ];
  },
);
