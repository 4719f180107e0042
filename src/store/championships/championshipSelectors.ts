import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { computeProgress, type ChampionshipProgress } from '../../domain/championship/progress';
import { canJoinSeries } from '../../domain/championship/series';
import { groupByKey } from '../../domain/groupByKey';
import type { MatchSetup } from '../../domain/match/create';
import type { Championship } from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import type { Table } from '../../storage/recordTables';
import { selectGameAliases } from '../games/gameAliases';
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

export function requireChampionship(state: RootState, championshipId: string): Championship {
  const championship = selectChampionship(state, championshipId);
  if (!championship) throw new Error(`No championship has championshipId "${championshipId}"`);
  return championship;
}

/** Includes deleted and abandoned matches. */
export const selectMatchesByChampionshipId = createSelector(
  [
    (state: RootState) => state.records.tables.activeMatches,
    (state: RootState) => state.records.tables.history,
  ],
  (activeMatches, history): ReadonlyMap<string | null, Match[]> => {
    const tables = [activeMatches, ...Object.values(history)];
    const matches = tables.flatMap((table) => listLinkedMatches(table));
    return groupByKey(matches, ({ championshipId }) => championshipId);
  },
);

/** Not memoized: for thunks, which read it once. */
export function selectProgress(state: RootState, championship: Championship): ChampionshipProgress {
  const matches = selectMatchesByChampionshipId(state).get(championship.id) ?? [];
  return computeProgress(championship, matches, selectRoster(state));
}

/** `undefined` for an ordinary match, and once the championship is deleted. */
export function selectMatchChampionship(
  state: RootState,
  { championshipId }: Pick<Match, 'championshipId'>,
): Championship | undefined {
  const championship = championshipId ? selectChampionship(state, championshipId) : undefined;
  return championship?.deleted ? undefined : championship;
}

/**
 * Returns the series that a rematch of `match` joins: give its `id` to `addMatch` as
 * `setup.championshipId`. `setup` holds the rematch's game and competitors as they are now.
 * `undefined` if `match` is in no running series, or `setup` does not fit that series.
 */
export function selectRematchSeries(
  state: RootState,
  match: Match,
  setup: Pick<MatchSetup, 'gameId' | 'competitors'>,
): Championship | undefined {
  const championship = selectMatchChampionship(state, match);
  if (!championship) return undefined;
  const aliases = selectGameAliases(state);
  const resolveGameId = (gameId: string): string => aliases[gameId] ?? gameId;
  const canJoin = canJoinSeries(
    { ...championship, gameId: resolveGameId(championship.gameId) },
    { ...setup, gameId: resolveGameId(setup.gameId) },
    selectRoster(state),
  );
  return canJoin ? championship : undefined;
}
