import type { ScoreSheetView } from '../types';
import { RoundsDetail } from './RoundsDetail';
import { RoundsLive } from './RoundsLive';

export const roundsView: ScoreSheetView = { Live: RoundsLive, Detail: RoundsDetail };
