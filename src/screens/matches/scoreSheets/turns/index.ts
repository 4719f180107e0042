import type { ScoreSheetView } from '../types';
import { TurnsDetail } from './TurnsDetail';
import { TurnsLive } from './TurnsLive';

export const turnsView: ScoreSheetView = { Live: TurnsLive, Detail: TurnsDetail };
