import type { ScoreSheetView } from '../types';
import { CounterDetail } from './CounterDetail';
import { CounterLive } from './CounterLive';

export const counterView: ScoreSheetView = { Live: CounterLive, Detail: CounterDetail };
