import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { computeProgress, type ChampionshipProgress } from '../../domain/championship/progress';
import type { Championship } from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import type { Table } from '../../storage/recordTables';
import { selectAllChampionships, selectRoster } from '../records/recordSelectors';
import type { RootState } from '../types';

// Memoized per table, so that a change scans one month again and not the whole history.
const listLinkedMatches = weakMapMemoize((table: Table<Match>): Match[] =>
  Object.values(table)
    .map(({ record }) => record)
    .filter(({ championshipId }) => championshipId !== null),
);

/** Newest first, without deleted ones. */
export const selectChampionships = createSelector([selectAllChampionships], (championships) =>
  championships
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => second.createdAt - first.createdAt),
);

/** Also finds a deleted championship. */
export function selectChampionship(
  state: RootState,
  championshipId: string,
): Championship | undefined {
  return state.records.tables.championships[championshipId]?.record;
}

/** Includes deleted and abandoned matches. */
export const selectMatchesByChampionshipId = createSelector(
  [
    (state: RootState) => state.records.tables.activeMatches,
    (state: RootState) => state.records.tables.history,
  ],
  (activeMatches, history): ReadonlyMap<string | null, Match[]> => {
    const matchesById = new Map<string | null, Match[]>();
    for (const table of [activeMatches, ...Object.values(history)]) {
      for (const match of listLinkedMatches(table)) {
        const matches = matchesById.get(match.championshipId) ?? [];
        matches.push(match);
        matchesById.set(match.championshipId, matches);
      }
    }
    return matchesById;
  },
);

/** Not memoized: for thunks, which read it once. */
export function selectProgress(state: RootState, championship: Championship): ChampionshipProgress {
  const matches = selectMatchesByChampionshipId(state).get(championship.id) ?? [];
  return computeProgress(championship, matches, selectRoster(state));
}
