import { indexCompetitors, type CompetitorIndex } from '../../domain/statistics/competitorIndex';
import { runTask, type Task } from '../../domain/task';
import { selectGameActivity } from '../games/gameSelectors';
import { selectSelectableGames } from '../records/recordSelectors';
import { selectUsage } from '../roster/rosterSelectors';
import type { RootState } from '../types';
import { selectStatisticsSource, type StatisticsSource } from './statsSelectors';

const indexesBySource = new WeakMap<StatisticsSource, CompetitorIndex>();

function* loadCompetitorIndex(source: StatisticsSource): Task<CompetitorIndex> {
  const index =
    indexesBySource.get(source) ?? (yield* indexCompetitors(source.matches, source.roster));
  indexesBySource.set(source, index);
  return index;
}

/** Computes the index at once if `precomputeHistory` has not finished for `source`. */
export function getCompetitorIndex(source: StatisticsSource): CompetitorIndex {
  return runTask(loadCompetitorIndex(source));
}

/** Fills the caches of the selectors that read the whole history, so that no screen waits for them. */
export function* precomputeHistory(state: RootState): Task<void> {
  for (const selectResult of [selectSelectableGames, selectUsage, selectGameActivity]) {
    selectResult(state);
    yield;
  }
  const source = selectStatisticsSource(state);
  yield;
  if (source) yield* loadCompetitorIndex(source);
}
