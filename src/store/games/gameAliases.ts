import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { getGameAliases } from '../../domain/games/gameMerges';
import type { RecordsState } from '../records/recordsReducer';

/** Keeps its identity until a merge changes, so that editing a game does not list the history again. */
export const selectGameAliases = createSelector(
  [(state: { records: RecordsState }) => state.records.tables.games],
  (table) => getGameAliases(Object.values(table).map(({ record }) => record)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);
