/** Returns `items` from `startIndex` to the end, followed by those before it. */
export function rotateItems<Item>(items: readonly Item[], startIndex: number): Item[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}
