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
