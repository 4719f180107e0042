import { getPlayedRounds, type Match } from '../records/match';
import type { DataPoint } from './lineChart';

/** Returns one series per seat. A point's index is the round number, and index 0 is the start. */
export function computeRunningTotals(match: Match): DataPoint[][] {
  const rounds = getPlayedRounds(match);
  return match.participants.map(({ seat }) => {
    const series = [{ index: 0, value: 0 }];
    let total = 0;
    for (const { points } of rounds) {
      total += points[seat] ?? 0;
      series.push({ index: series.length, value: total });
    }
    return series;
  });
}
