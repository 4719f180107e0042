// In every ranking, items that compare equal share a rank and the next rank is skipped: 1, 1, 3.

export const PODIUM_RANK_COUNT = 3;

/** Negative if `first` ranks ahead of `second`, and 0 if they are tied. */
type Comparator<Item> = (first: Item, second: Item) => number;

/** Returns the rank of each item, in the order of `items`. For the few participants of a match. */
export function listRanks<Item>(items: readonly Item[], compare: Comparator<Item>): number[] {
  return items.map((item) => 1 + items.filter((other) => compare(other, item) < 0).length);
}

/** Sorts by `compare`, and adds each row's rank. Tied rows keep their order. */
export function rankRows<Row>(
  rows: readonly Row[],
  compare: Comparator<Row>,
): (Row & { rank: number })[] {
  const sortedRows = [...rows].sort(compare);
  let rank = 0;
  return sortedRows.map((row, index) => {
    const previousRow = sortedRows[index - 1];
    if (!previousRow || compare(previousRow, row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

/** Best first. Tied rows keep their order. */
export function sortByRank<Row extends { rank: number }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => first.rank - second.rank);
}
