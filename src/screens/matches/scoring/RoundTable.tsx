import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, type ScrollView, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { useScrollOffset } from '../../../components/motion';
import { VirtualList } from '../../../components/VirtualList';
import type { Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { Card } from '../../../components/layout';
import { translate } from '../../../translations/translate';
import { fitNames } from './fitNames';
import {
  MAX_TABLE_FONT_SCALE,
  NUMBER_COLUMN_WIDTH,
  RoundTableHeader,
  RoundTableRow,
  ROW_HEIGHT,
} from './RoundTableRow';
import { createTableRow, listNumberedRounds, type TableWording } from './tableRows';

const MIN_COLUMN_WIDTH = 56;
/** Columns that scroll anyway may as well leave room for the names. */
const MIN_SCROLLING_COLUMN_WIDTH = 68;
/** The colour dot and the padding. */
const HEADER_NAME_INSET = 18;
const DETAIL_ROW_COUNT = 12;
/** The screen's gutters and the card's border, as an estimate until the first layout. */
const HORIZONTAL_MARGIN = 34;
const BORDER_WIDTH = 2;

function getTableHeight(rowCount: number): number {
  return (rowCount + 1) * ROW_HEIGHT + BORDER_WIDTH;
}

/** When the columns overflow, the last visible one is cut in half to show that the table scrolls. */
function getContentWidth(
  viewportWidth: number,
  columnCount: number,
  minColumnWidth: number,
): number {
  const availableWidth = viewportWidth - NUMBER_COLUMN_WIDTH;
  if (columnCount * minColumnWidth <= availableWidth) return viewportWidth;
  const fittingCount = availableWidth / Math.max(minColumnWidth, MIN_SCROLLING_COLUMN_WIDTH);
  const visibleCount = Math.max(1, Math.floor(fittingCount - 0.5) + 0.5);
  return NUMBER_COLUMN_WIDTH + (columnCount * availableWidth) / visibleCount;
}

// Inside a ScrollView, Yoga ignores `flex-basis`, so the initial size is a `height`.
const Frame = styled(Card)<{ $minRowCount: number; $maxRowCount: number }>`
  flex-grow: 1;
  height: ${({ $minRowCount }) => getTableHeight($minRowCount)}px;
  max-height: ${({ $maxRowCount }) => getTableHeight($maxRowCount)}px;
`;

const Viewport = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

interface RoundTableProps extends TableWording {
  match: Match;
  profiles: readonly Profile[];
  /** The heading of the first column, "Round" by default. */
  title?: string;
  /** Needed where cells have a caption. */
  minColumnWidth?: number;
  /** The table takes free space beyond this many rows, and scrolls when it has more. */
  minRowCount?: number;
  /** The table scrolls sideways to this column. */
  focusedSeat?: number;
  /** Also called for a round with a `kind`. Keep its identity, or every row renders again. */
  onPressRound?: (roundId: string, seat: number) => void;
}

/** The counted rounds, newest first. The header and the first column stay in view while it scrolls. */
export function RoundTable({
  match,
  profiles,
  title = translate('matches.live.roundColumn'),
  minColumnWidth = MIN_COLUMN_WIDTH,
  minRowCount = DETAIL_ROW_COUNT,
  focusedSeat = 0,
  onPressRound,
  ...wording
}: RoundTableProps): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowWidth - HORIZONTAL_MARGIN);
  const [hasScrolled, setHasScrolled] = useState(false);
  const { offsetX, onScroll } = useScrollOffset(() => setHasScrolled(true));

  const rounds = listNumberedRounds(match);
  const names = profiles.map(({ name }) => name);
  const textScale = Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  const contentWidth = getContentWidth(viewportWidth, profiles.length, minColumnWidth * textScale);
  const isScrollable = contentWidth > viewportWidth;
  const columnWidth = (contentWidth - NUMBER_COLUMN_WIDTH) / profiles.length;
  const shortNames = fitNames(profiles, columnWidth - HEADER_NAME_INSET, 13 * textScale);

  const scrollView = useRef<ScrollView>(null);
  const focusedOffset = Math.max(0, (focusedSeat - 1) * columnWidth);
  useEffect(() => {
    if (isScrollable) scrollView.current?.scrollTo({ x: focusedOffset, animated: false });
    // The next scroll view, after a rotation, starts at 0 without reporting it.
    else offsetX.setValue(0);
  }, [focusedOffset, isScrollable, offsetX]);

  // Until the table scrolls, it renders the columns in view and one more.
  const columns = {
    width: columnWidth,
    count: hasScrolled
      ? profiles.length
      : Math.ceil((focusedOffset + viewportWidth - NUMBER_COLUMN_WIDTH) / columnWidth) + 1,
    scrollOffset: isScrollable ? offsetX : null,
  };

  const content = (
    <View style={isScrollable ? { width: contentWidth } : { flex: 1 }}>
      <RoundTableHeader
        title={title}
        headings={profiles.map(({ color }, seat) => ({
          color,
          name: shortNames[seat] ?? '',
        }))}
        columns={columns}
      />
      <VirtualList
        data={rounds}
        keyExtractor={({ round }) => round.id}
        nestedScrollEnabled
        renderItem={({ item }) => (
          <RoundTableRow
            row={createTableRow(match, names, item, wording, !!onPressRound)}
            columns={columns}
            onPress={onPressRound}
          />
        )}
      />
    </View>
  );

  return (
    <Frame
      testID="roundTable"
      $minRowCount={Math.min(minRowCount, rounds.length)}
      $maxRowCount={rounds.length}
    >
      <Viewport onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
        {isScrollable ? (
          <Animated.ScrollView
            ref={scrollView}
            horizontal
            bounces={false}
            onScroll={onScroll}
            scrollEventThrottle={16}
          >
            {content}
          </Animated.ScrollView>
        ) : (
          content
        )}
      </Viewport>
    </Frame>
  );
}
