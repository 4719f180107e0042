import { getCountedRounds, type Match } from '../../../../domain/records/match';
import { hasUnnamedRounds } from '../../../../domain/scoreSheets/categories';
import { addRoundsFallback } from '../roundsFallback';
import { CategoriesDetail } from './CategoriesDetail';
import { CategoriesLive } from './CategoriesLive';

/** True for a match that was imported or recorded without its categories. */
function hasOnlyPoints(match: Match): boolean {
  return hasUnnamedRounds(match) || getCountedRounds(match).some(({ kind }) => kind === 'total');
}

export const categoriesView = addRoundsFallback(
  { Live: CategoriesLive, Detail: CategoriesDetail },
  hasOnlyPoints,
);
