import { randomLcg } from 'd3-random';
import { v4 as createRandomUuid } from 'uuid';

export interface SeededRandom {
  /** Both bounds are inclusive. */
  getInteger: (minimum: number, maximum: number) => number;
  /** Throws if `items` is empty. */
  pickItem: <T>(items: readonly T[]) => T;
  pickItems: <T>(items: readonly T[], count: number) => T[];
  createId: () => string;
}

export function createSeededRandom(seed: number): SeededRandom {
  const getFraction = randomLcg(seed);
  const getInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    pickItems(items, count) {
      const remainingItems = [...items];
      return Array.from({ length: count }).flatMap(() =>
        remainingItems.splice(getInteger(0, remainingItems.length - 1), 1),
      );
    },
    createId: () =>
      createRandomUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
  };
}
