import { useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { translate } from '../../translations/translate';

const PAGE_DURATION_MS = 8_000;

interface Page<Item> {
  items: Item[];
  listIndex: number;
  /** For example "1 to 8 of 14". Empty if the whole list fits. */
  rangeText: string;
}

interface Pages<Item> {
  page: Page<Item> | undefined;
  /** The height of the view that has `onLayout`. */
  height: number;
  /** How many rows fit in that view. */
  rowCount: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Splits each of `lists` into pages of the rows that fit, and shows them in turn. */
export function usePages<Item>(
  lists: readonly (readonly Item[])[],
  minRowHeight: number,
): Pages<Item> {
  const windowHeight = useWindowDimensions().height;
  // Low until the first layout, since a row that is rendered and then dropped is wasted.
  const [height, setHeight] = useState(windowHeight / 3);
  const [turnCount, setTurnCount] = useState(0);
  const rowCount = Math.max(1, Math.floor(height / minRowHeight));
  const pages = lists.flatMap((list, listIndex) =>
    Array.from({ length: Math.ceil(list.length / rowCount) }, (_, pageIndex): Page<Item> => {
      const start = pageIndex * rowCount;
      const items = list.slice(start, start + rowCount);
      const range = { first: start + 1, last: start + items.length, total: list.length };
      const rangeText = list.length > rowCount ? translate('championships.board.range', range) : '';
      return { items, listIndex, rangeText };
    }),
  );

  const hasSeveralPages = pages.length > 1;
  useEffect(() => {
    if (!hasSeveralPages) return;
    const timer = setInterval(() => setTurnCount((count) => count + 1), PAGE_DURATION_MS);
    return () => clearInterval(timer);
  }, [hasSeveralPages]);

  return {
    page: pages[turnCount % pages.length],
    height,
    rowCount,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
}
