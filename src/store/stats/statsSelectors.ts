import { createSelector } from '@reduxjs/toolkit';
import { unlinkStaleMatches } from '../../domain/championship/staleMatches';
import type { PlayableGame } from '../../domain/games/templates';
import type { Championship } from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import type { Roster } from '../../domain/roster/roster';
import { filterCountedMatches } from '../../domain/statistics/countedMatches';
import { selectChampionships } from '../championships/championshipSelectors';
import { selectDistinctMatches } from '../championships/duplicateSelectors';
import { selectGamesById, selectIsHistoryLoaded, selectRoster } from '../records/recordSelectors';
import type { RootState } from '../types';

/** Every stored input of the statistics. */
export interface StatisticsSource {
  /** The matches that count, newest first. */
  matches: Match[];
  roster: Roster;
  gamesById: ReadonlyMap<string, PlayableGame>;
  /** Newest first, without deleted ones. */
  championships: Championship[];
}

const selectCountedMatches = createSelector(
  [selectDistinctMatches, selectChampionships, selectRoster],
  (matches, championships, roster) =>
    filterCountedMatches(unlinkStaleMatches(matches, championships, roster)),
);

const selectLoadedSource = createSelector(
  [selectCountedMatches, selectRoster, selectGamesById, selectChampionships],
  (matches, roster, gamesById, championships): StatisticsSource => ({
    matches,
    roster,
    gamesById,
    championships,
  }),
);

/** `null` until the whole history is loaded. Unchanged while a match is being scored. */
export function selectStatisticsSource(state: RootState): StatisticsSource | null {
  return selectIsHistoryLoaded(state) ? selectLoadedSource(state) : null;
}
