import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

const SCROLLING_DRAW_DISTANCE = 250;
// Each batch costs a layout pass, and the default of 2 rows takes up to 5 to fill a screen.
const FIRST_RENDER = { initialDrawBatchSize: 12 };
// New or filtered rows must come into view, so the list does not scroll to follow an old one.
const FIXED_POSITION = { disabled: true };

/** Renders the rows in view and, from the first scroll on, a margin of rows around them. */
export function VirtualList<Item>(
  props: Omit<FlashListProps<Item>, 'drawDistance' | 'onScroll'>,
): ReactElement {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
      overrideProps={FIRST_RENDER}
      maintainVisibleContentPosition={FIXED_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={() => setHasScrolled(true)}
      {...props}
    />
  );
}
