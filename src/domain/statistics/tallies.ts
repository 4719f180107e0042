export interface WinTally {
  playedCount: number;
  winCount: number;
}

export type IdentifiedTally = WinTally & { id: string };

/** Rounded to an integer; `null` without a match. */
export function getWinPercent({ playedCount, winCount }: WinTally): number | null {
  return playedCount === 0 ? null : Math.round((100 * winCount) / playedCount);
}

/** Orders by wins, then by the unrounded win rate, both descending. */
export function compareByWins(first: WinTally, second: WinTally): number {
  return (
    second.winCount - first.winCount ||
    second.winCount / second.playedCount - first.winCount / first.playedCount
  );
}

export function countResult(
  talliesById: Map<string, IdentifiedTally>,
  id: string,
  isWin: boolean,
): void {
  let tally = talliesById.get(id);
  if (!tally) {
    tally = { id, playedCount: 0, winCount: 0 };
    talliesById.set(id, tally);
  }
  tally.playedCount++;
  if (isWin) tally.winCount++;
}
