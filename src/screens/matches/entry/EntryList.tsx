import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import { Row } from '../../../components/layout';

// Keeps part of the previous row in view, where there is room.
const SCROLL_MARGIN = 28;

interface EntryListProps {
  keys: readonly string[];
  selectedKey: string;
  renderRow: (key: string, index: number) => ReactNode;
}

/** Keeps the selected row in view, also when a warning or an error takes some of the space. */
export function EntryList({ keys, selectedKey, renderRow }: EntryListProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [rowLayouts, setRowLayouts] = useState<Record<string, LayoutRectangle>>({});
  const rowHeights = keys.map((key) => rowLayouts[key]?.height ?? 0);
  const selectedIndex = keys.indexOf(selectedKey);
  const rowOffset = rowHeights.slice(0, selectedIndex).reduce((sum, height) => sum + height, 0);
  const remainingHeight = Math.max(0, viewportHeight - (rowHeights[selectedIndex] ?? 0));
  const scrollOffset = Math.max(0, rowOffset - Math.min(SCROLL_MARGIN, remainingHeight));

  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset, viewportHeight]);

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {keys.map((key, index) => (
        <Row
          key={key}
          $gap={6}
          onLayout={({ nativeEvent: { layout } }) =>
            setRowLayouts((layouts) => ({ ...layouts, [key]: layout }))
          }
        >
          {renderRow(key, index)}
        </Row>
      ))}
    </ScrollView>
  );
}
