import { roundsModule } from './rounds';
import type { ScoreSheetModule } from './types';

export const categoriesModule: ScoreSheetModule = roundsModule;
