import { rankRows } from '../ranks';
import { sumBy } from '../sumBy';
import type { Entrants } from './entrants';
import { isRoundFinished, isSoleWinner, listSideIds, type FixtureRound } from './fixtures';

export interface RotationRow {
  entrantId: string;
  rank: number;
  playedCount: number;
  winCount: number;
  /** Over the matches that have a score. `null` without any. */
  averagePoints: number | null;
  /** True after playing under half of the finished rounds. */
  hasTooFewMatches: boolean;
  isWithdrawn: boolean;
}

type Tally = Omit<RotationRow, 'rank'>;

interface SideResult {
  total: number | null;
  isWin: boolean;
}

function indexResults(rounds: readonly FixtureRound[]): Map<string, SideResult[]> {
  const resultsById = new Map<string, SideResult[]>();
  for (const fixture of rounds.flatMap(({ fixtures }) => fixtures)) {
    if (fixture.status !== 'finished') continue;
    for (const index of [0, 1] as const) {
      const result = { total: fixture.totals[index], isWin: isSoleWinner(fixture, index) };
      for (const id of listSideIds(fixture, index))
        resultsById.set(id, [...(resultsById.get(id) ?? []), result]);
    }
  }
  return resultsById;
}

function getWinRate({ winCount, playedCount }: Tally): number {
  return winCount / Math.max(1, playedCount);
}

/** Orders by average points per match, then by win rate. */
export function computeRotationRows(
  { allIds, withdrawnIds }: Entrants,
  rounds: readonly FixtureRound[],
  isLowestWins: boolean,
): RotationRow[] {
  const resultsById = indexResults(rounds);
  const finishedRoundCount = rounds.filter(isRoundFinished).length;
  const tallies = allIds.map((entrantId): Tally => {
    const results = resultsById.get(entrantId) ?? [];
    const totals = results.flatMap(({ total }) => total ?? []);
    return {
      entrantId,
      playedCount: results.length,
      winCount: results.filter(({ isWin }) => isWin).length,
      averagePoints: totals.length > 0 ? sumBy(totals, (total) => total) / totals.length : null,
      hasTooFewMatches: 2 * results.length < finishedRoundCount,
      isWithdrawn: withdrawnIds.includes(entrantId),
    };
  });

  const direction = isLowestWins ? -1 : 1;
  return rankRows(
    tallies,
    (first, second) =>
      Number(first.isWithdrawn) - Number(second.isWithdrawn) ||
      Number(first.hasTooFewMatches) - Number(second.hasTooFewMatches) ||
      Number(first.averagePoints === null) - Number(second.averagePoints === null) ||
      direction * ((second.averagePoints ?? 0) - (first.averagePoints ?? 0)) ||
      getWinRate(second) - getWinRate(first),
  );
}
