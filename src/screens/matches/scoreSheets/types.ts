import type { ComponentType } from 'react';
import type { MatchView } from '../MatchLoader';

export interface ScoreSheetLiveProps {
  view: MatchView;
}

export interface ScoreSheetDetailProps {
  view: MatchView;
  /** A tap on a score corrects it in place. The match keeps its status, date and duration. */
  isEditable: boolean;
}

export interface ScoreSheetView {
  /** The whole Live Match screen: a `LiveFrame` around the sheet's own content. */
  Live: ComponentType<ScoreSheetLiveProps>;
  /** The sheet's table, inside the scrolling content of Match Detail. */
  Detail: ComponentType<ScoreSheetDetailProps>;
}
