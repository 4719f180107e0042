import { roundsView } from '../rounds';
import type { ScoreSheetView } from '../types';

export const turnsView: ScoreSheetView = roundsView;
