import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { findDuplicateMatches } from '../../domain/championship/duplicateMatches';
import { selectHistoryMatches } from '../records/matchSelectors';
import { selectAllChampionships, selectRoster } from '../records/recordSelectors';

// Memoized apart, so that an edit of the roster or of a championship reads only these again.
const selectFixtureMatches = createSelector([selectHistoryMatches], (matches) =>
  matches.filter(({ fixtureId }) => fixtureId !== null),
);

/** The repeated results of fixtures, which count nowhere. Keeps its identity while they stay the same. */
export const selectDuplicateMatches = createSelector(
  [selectFixtureMatches, selectAllChampionships, selectRoster],
  findDuplicateMatches,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** `selectHistoryMatches` without duplicates: the input of every count of matches or wins. */
export const selectDistinctMatches = createSelector(
  [selectHistoryMatches, selectDuplicateMatches],
  (matches, duplicateMatches) => {
    const duplicates = new Set(duplicateMatches);
    return duplicates.size === 0 ? matches : matches.filter((match) => !duplicates.has(match));
  },
);
