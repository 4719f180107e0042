import { getCountedRounds, type Match } from '../records/match';
import type { Round } from '../records/round';
import { sumBy } from '../sumBy';
import type { DataPoint } from './lineChart';

function isBaseline({ kind }: Round): boolean {
  return kind === 'start' || kind === 'total';
}

/** The rounds that get a point, bonus and closing rows included. A hand with bids alone gets none. */
export function listPlottedRounds(match: Match): Round[] {
  return getCountedRounds(match).filter(
    (round) => !isBaseline(round) && Object.keys(round.scores).length > 0,
  );
}

/** Returns one series per seat, from its starting score at index 0 to its final total. */
export function computeRunningTotals(match: Match): DataPoint[][] {
  const baselineRounds = getCountedRounds(match).filter(isBaseline);
  const rounds = listPlottedRounds(match);
  return match.participants.map(({ key }) => {
    let total = sumBy(baselineRounds, ({ scores }) => scores[key]?.points ?? 0);
    const series = [{ index: 0, value: total }];
    for (const { scores } of rounds) {
      total += scores[key]?.points ?? 0;
      series.push({ index: series.length, value: total });
    }
    return series;
  });
}
