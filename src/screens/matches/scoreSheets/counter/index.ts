import { roundsView } from '../rounds';
import type { ScoreSheetView } from '../types';

export const counterView: ScoreSheetView = roundsView;
