import type { Match } from '../../../domain/records/match';
import type { ScoreSheetKind } from '../../../domain/scoreSheets/types';
import { bidsView } from './bids';
import { categoriesView } from './categories';
import { counterView } from './counter';
import { roundsView } from './rounds';
import { turnsView } from './turns';
import type { ScoreSheetView } from './types';

const SCORE_SHEET_VIEWS: Record<ScoreSheetKind, ScoreSheetView> = {
  rounds: roundsView,
  turns: turnsView,
  counter: counterView,
  bids: bidsView,
  categories: categoriesView,
};

export function getScoreSheetView({ ruleSnapshot }: Match): ScoreSheetView {
  return SCORE_SHEET_VIEWS[ruleSnapshot.scoreSheet.kind];
}
