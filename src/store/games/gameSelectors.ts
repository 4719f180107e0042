import { createSelector } from '@reduxjs/toolkit';
import {
  computeGameActivity,
  tallyGames,
  type GameActivity,
} from '../../domain/games/gameActivity';
import { filterCountedMatches } from '../../domain/statistics/countedMatches';
import { selectDistinctMatches } from '../championships/duplicateSelectors';
import { selectIsHistoryLoaded, selectRoster } from '../records/recordSelectors';
import type { RootState } from '../types';

const selectGameTallies = createSelector([selectDistinctMatches], (matches) =>
  tallyGames(filterCountedMatches(matches)),
);
const selectLoadedActivity = createSelector([selectGameTallies, selectRoster], computeGameActivity);

/** By game id. `null` until the whole history has loaded. */
export function selectGameActivity(state: RootState): ReadonlyMap<string, GameActivity> | null {
  return selectIsHistoryLoaded(state) ? selectLoadedActivity(state) : null;
}
