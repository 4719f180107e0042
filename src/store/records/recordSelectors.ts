import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { resolveGameIds } from '../../domain/games/gameMerges';
import { GAME_TEMPLATES, type ListedGame, type PlayableGame } from '../../domain/games/templates';
import { sortByName } from '../../domain/names';
import type { Championship } from '../../domain/records/championship';
import type { RecordSet, SyncedRecord } from '../../domain/records/collections';
import type { Game } from '../../domain/records/game';
import type { Match } from '../../domain/records/match';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { createRoster, listCanonicalRecords } from '../../domain/roster/roster';
import { getGameName } from '../../formatters/gameText';
import { listTables, type Table } from '../../storage/recordTables';
import { translate } from '../../translations/translate';
import { selectGameAliases } from '../games/gameAliases';
import { selectLocale } from '../preferences/preferencesSlice';
import type { RootState } from '../types';
import { selectActiveMatches, selectHistoryMatches } from './matchSelectors';

const listRecords = weakMapMemoize(<T extends SyncedRecord>(table: Table<T>): T[] =>
  Object.values(table).map(({ record }) => record),
);

const countPending = weakMapMemoize(
  (table: Table): number => Object.values(table).filter(({ isPending }) => isPending).length,
);

// The `selectAll…` selectors include deleted and archived records, and merged players and teams.
export const selectAllPlayers = (state: RootState): Player[] =>
  listRecords(state.records.tables.players);
export const selectAllTeams = (state: RootState): Team[] => listRecords(state.records.tables.teams);

const selectStoredGames = (state: RootState): Game[] => listRecords(state.records.tables.games);
const selectStoredChampionships = (state: RootState): Championship[] =>
  listRecords(state.records.tables.championships);

/** Without the games that were merged into another. */
export const selectAllGames = createSelector(
  [selectStoredGames, selectGameAliases],
  (games, aliases) => games.filter(({ id }) => aliases[id] === undefined),
);

/** Each with the canonical `gameId`. */
export const selectAllChampionships = createSelector(
  [selectStoredChampionships, selectGameAliases],
  (championships, aliases) => [...resolveGameIds(championships, aliases)],
);

/** Every record as stored. */
export function selectAllRecords(state: RootState): RecordSet {
  const { activeMatches, history } = state.records.tables;
  return {
    players: selectAllPlayers(state),
    teams: selectAllTeams(state),
    games: selectStoredGames(state),
    championships: selectStoredChampionships(state),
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

/** A new object for each locale, so that text that is memoized on the roster is written again. */
export const selectRoster = createSelector(
  [selectAllPlayers, selectAllTeams, selectLocale],
  (players, teams) => createRoster(players, teams, translate('common.unknownPlayer')),
);

function isSelectable(record: Player | Team | Game): boolean {
  return !record.deleted && !record.archived;
}

export const selectSelectablePlayers = createSelector([selectRoster], (roster) =>
  sortByName(listCanonicalRecords(roster.playersById).filter(isSelectable)),
);

export const selectSelectableTeams = createSelector([selectRoster], (roster) =>
  sortByName(listCanonicalRecords(roster.teamsById).filter(isSelectable)),
);

/**
 * The game to display for any stored `gameId`: a record, or a template that has no copy. A merged
 * game's id maps to the canonical game, and a template's name is translated.
 */
export const selectGamesById = createSelector(
  [selectAllGames, selectGameAliases, selectLocale],
  (games, aliases): ReadonlyMap<string, PlayableGame> => {
    const gamesById = new Map<string, PlayableGame>(
      [...GAME_TEMPLATES, ...games].map((game) => [game.id, { ...game, name: getGameName(game) }]),
    );
    for (const [id, canonicalId] of Object.entries(aliases)) {
      const game = gamesById.get(canonicalId);
      if (game) gamesById.set(id, game);
    }
    return gamesById;
  },
);

/** `matches` is sorted newest first. */
const indexLastStarts = weakMapMemoize((matches: readonly Match[]): Map<string, number> => {
  const lastStartByGameId = new Map<string, number>();
  for (const { gameId, startedAt } of matches)
    if (!lastStartByGameId.has(gameId)) lastStartByGameId.set(gameId, startedAt);
  return lastStartByGameId;
});

/** Recently played games first, then the account's other games, then unused templates. */
export const selectSelectableGames = createSelector(
  [selectAllGames, selectGameAliases, selectActiveMatches, selectHistoryMatches, selectLocale],
  (games, aliases, activeMatches, historyMatches): ListedGame[] => {
    const lastStarts = [indexLastStarts(activeMatches), indexLastStarts(historyMatches)];
    const getLastStart = ({ id }: Game): number =>
      Math.max(...lastStarts.map((lastStartByGameId) => lastStartByGameId.get(id) ?? -1));
    // A deleted copy that has matches counts as archived, so its template is not offered.
    const copiedIds = new Set([
      ...games.filter((game) => !game.deleted || getLastStart(game) >= 0).map(({ id }) => id),
      ...Object.keys(aliases),
    ]);
    return [
      ...sortByName(games.filter(isSelectable), getGameName).sort(
        (first, second) => getLastStart(second) - getLastStart(first),
      ),
      ...GAME_TEMPLATES.filter((template) => !copiedIds.has(template.id)),
    ];
  },
);
