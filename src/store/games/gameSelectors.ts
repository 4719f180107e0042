import { createSelector } from '@reduxjs/toolkit';
import { computeGameActivity, type GameActivity } from '../../domain/games/gameActivity';
import { filterCountedMatches } from '../../domain/statistics/countedMatches';
import { selectHistoryMatches } from '../records/matchSelectors';
import { selectIsHistoryLoaded, selectRoster } from '../records/recordSelectors';
import type { RootState } from '../types';

const selectLoadedActivity = createSelector(
  [selectHistoryMatches, selectRoster],
  (matches, roster) => computeGameActivity(filterCountedMatches(matches), roster),
);

/** By game id. `null` until the whole history has loaded. */
export function selectGameActivity(state: RootState): ReadonlyMap<string, GameActivity> | null {
  return selectIsHistoryLoaded(state) ? selectLoadedActivity(state) : null;
}
