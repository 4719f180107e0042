import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { resolveGameIds, type GameAliases } from '../../domain/games/gameMerges';
import { compareNewestFirst } from '../../domain/match/results';
import type { Match } from '../../domain/records/match';
import { findMatchEntry, type RecordTables, type Table } from '../../storage/recordTables';
import { selectGameAliases } from '../games/gameAliases';
import type { RecordsState } from './recordsReducer';

const RECENT_MATCH_COUNT = 10;

interface State {
  records: RecordsState;
}

// Memoized per table, so that a change sorts one month again and not the whole history.
// A match of a merged game is listed with the canonical `gameId`, so no reader has to follow merges.
const listMatches = weakMapMemoize((table: Table<Match>, aliases: GameAliases): Match[] => {
  const matches = Object.values(table)
    .map(({ record }) => record)
    .filter((match) => !match.deleted);
  return resolveGameIds(matches, aliases).sort(compareNewestFirst);
});

const selectMonthTables = createSelector(
  [(state: State): RecordTables['history'] => state.records.tables.history],
  (history) =>
    Object.entries(history)
      .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1))
      .map(([, table]) => table),
);

/** Newest first. */
export function selectActiveMatches(state: State): Match[] {
  return listMatches(state.records.tables.activeMatches, selectGameAliases(state));
}

/** Finished and abandoned matches, newest first. Unchanged while a match is being scored. */
export const selectHistoryMatches = createSelector(
  [selectMonthTables, selectGameAliases],
  (tables, aliases) => tables.flatMap((table) => listMatches(table, aliases)),
);

/** The latest finished matches, newest first. */
export const selectRecentMatches = createSelector(
  [selectMonthTables, selectGameAliases],
  (tables, aliases) => {
    const matches: Match[] = [];
    for (const table of tables) {
      if (matches.length >= RECENT_MATCH_COUNT) break;
      matches.push(...listMatches(table, aliases).filter((match) => match.status === 'finished'));
    }
    return matches.slice(0, RECENT_MATCH_COUNT);
  },
);

/** The match as stored, for edits. Also finds a deleted match. */
export function selectMatch(state: State, matchId: string): Match | undefined {
  return findMatchEntry(state.records.tables, matchId)?.record;
}

const listMatchesWithNotice = weakMapMemoize((table: Table<Match>, aliases: GameAliases): Match[] =>
  listMatches(table, aliases).filter(({ notice }) => notice !== undefined),
);

/** The matches that a merge brought back or gave another winner, until the user has seen it. */
export const selectMatchesWithNotice = createSelector(
  [
    (state: State): Table<Match> => state.records.tables.activeMatches,
    selectMonthTables,
    selectGameAliases,
  ],
  (activeMatches, tables, aliases) =>
    [activeMatches, ...tables].flatMap((table) => listMatchesWithNotice(table, aliases)),
);
