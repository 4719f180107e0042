import { getCountedRounds, type Match } from '../../../../domain/records/match';
import { hasUnnamedRounds } from '../../../../domain/scoreSheets/categories';
import { roundsView } from '../rounds';
import type { ScoreSheetView } from '../types';
import { CategoriesDetail } from './CategoriesDetail';
import { CategoriesLive } from './CategoriesLive';

/** True for a match that was imported or recorded without its categories. */
function hasOnlyPoints(match: Match): boolean {
  return hasUnnamedRounds(match) || getCountedRounds(match).some(({ kind }) => kind === 'total');
}

export const categoriesView: ScoreSheetView = {
  Live: (props) =>
    hasOnlyPoints(props.view.match) ? (
      <roundsView.Live {...props} />
    ) : (
      <CategoriesLive {...props} />
    ),
  Detail: (props) =>
    hasOnlyPoints(props.view.match) ? (
      <roundsView.Detail {...props} />
    ) : (
      <CategoriesDetail {...props} />
    ),
};
