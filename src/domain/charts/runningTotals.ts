import { getPlayedRounds, type Match, getCountedRounds } from '../records/match';
import type { DataPoint } from './lineChart';

/** Returns one series per seat. A point's index is the round number, and index 0 is the start. */
export function computeRunningTotals(match: Match): DataPoint[][] {
  const rounds = getPlayedRounds(match);
  const startRounds = getCountedRounds(match).filter(({ kind }) => kind === 'start');
  return match.participants.map(({ key }) => {
    let total = startRounds.reduce((sum, { scores }) => sum + (scores[key]?.points ?? 0), 0);
    const series = [{ index: 0, value: total }];
    for (const { scores } of rounds) {
      total += scores[key]?.points ?? 0;
      series.push({ index: series.length, value: total });
    }
    return series;
  });
}
