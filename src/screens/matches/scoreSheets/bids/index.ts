import { roundsView } from '../rounds';
import type { ScoreSheetView } from '../types';

export const bidsView: ScoreSheetView = roundsView;
