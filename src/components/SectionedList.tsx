import { useMemo, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Column, Fill, Row } from './layout';
import { ListCardSegment } from './ListCard';
import { CONTENT_PADDING } from './ScrollContent';
import { SwipeableGroup } from './SwipeableRow';
import { VirtualList } from './VirtualList';

const HeaderArea = styled(Column)`
  padding-bottom: 12px;
`;

const HeadingRow = styled(Row)<{ $isFirst: boolean }>`
  padding: ${({ $isFirst }) => ($isFirst ? 4 : 20)}px 0 8px;
`;

interface Heading {
  /** Unique within the list. */
  title: string;
  detail?: string;
}

interface ListSection<Item> {
  /** Only the first section can go without one. */
  heading?: Heading;
  items: readonly Item[];
}

interface SectionedListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Empty sections are left out. */
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

function isHeading(entry: Heading | { id: string }): entry is Heading {
  return !('id' in entry);
}

/** A virtualized list that draws each section as a card. Only rows near the viewport are rendered. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  refreshControl,
}: SectionedListProps<Item>): ReactElement {
  const entries = useMemo(
    () =>
      sections.flatMap<Heading | Item>(({ heading, items }) =>
        heading && items.length > 0 ? [heading, ...items] : items,
      ),
    [sections],
  );

  function isRowAt(index: number): boolean {
    const entry = entries[index];
    return entry !== undefined && !isHeading(entry);
  }

  return (
    <SwipeableGroup>
      <VirtualList
        contentContainerStyle={CONTENT_PADDING}
        data={entries}
        keyExtractor={(entry) => (isHeading(entry) ? entry.title : entry.id)}
        getItemType={(entry) => (isHeading(entry) ? 'heading' : 'row')}
        refreshControl={refreshControl}
        ListHeaderComponent={header && <HeaderArea $gap={12}>{header}</HeaderArea>}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        renderItem={({ item: entry, index }) =>
          isHeading(entry) ? (
            <HeadingRow $isFirst={index === 0}>
              <Fill>
                <AppText role="heading" variant="heading">
                  {entry.title}
                </AppText>
              </Fill>
              <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {entry.detail}
              </AppText>
            </HeadingRow>
          ) : (
            <ListCardSegment $isFirst={!isRowAt(index - 1)} $isLast={!isRowAt(index + 1)}>
              {renderRow(entry)}
            </ListCardSegment>
          )
        }
      />
    </SwipeableGroup>
  );
}
