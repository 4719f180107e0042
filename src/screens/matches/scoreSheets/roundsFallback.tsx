import type { Match } from '../../../domain/records/match';
import { roundsView } from './rounds';
import type { ScoreSheetView } from './types';

/** Returns a view that renders `roundsView` for a match that lacks the inputs of `sheetView`. */
export function addRoundsFallback(
  sheetView: ScoreSheetView,
  hasOnlyPoints: (match: Match) => boolean,
): ScoreSheetView {
  return {
    Live({ view }) {
      const { Live } = hasOnlyPoints(view.match) ? roundsView : sheetView;
      return <Live view={view} />;
    },
    Detail({ view, isEditable }) {
      const { Detail } = hasOnlyPoints(view.match) ? roundsView : sheetView;
      return <Detail view={view} isEditable={isEditable} />;
    },
  };
}
