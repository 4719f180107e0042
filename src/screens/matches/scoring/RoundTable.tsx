import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getPlayedRounds, type Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { Card } from '../../../components/layout';
import {
  MAX_TABLE_FONT_SCALE,
  NUMBER_COLUMN_WIDTH,
  RoundTableHeader,
  RoundTableRow,
  ROW_HEIGHT,
} from './RoundTableRow';

const MIN_COLUMN_WIDTHS = { shortValues: 56, longValues: 70 };
const MIN_VISIBLE_ROW_COUNT = 3;
const BORDER_WIDTH = 2;
// New rounds are inserted at the top and must come into view, which the default prevents.
const VISIBLE_CONTENT_POSITION = { disabled: true };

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
  const fittingCount = Math.max(1, availableWidth / minColumnWidth);
  const visibleCount =
    fittingCount >= columnCount ? columnCount : Math.max(1, Math.floor(fittingCount - 0.5) + 0.5);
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

interface RoundTableProps {
  match: Match;
  profiles: readonly Profile[];
  /** The table takes free space beyond this many rows, and scrolls when it has more. */
  minRowCount?: number;
  onPressRound?: (roundId: string, seat: number) => void;
}

/** The rounds, newest first. The header and the round numbers stay in view while it scrolls. */
export const RoundTable = memo(function RoundTable({
  match,
  profiles,
  minRowCount = MIN_VISIBLE_ROW_COUNT,
  onPressRound,
}: RoundTableProps): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const rounds = getPlayedRounds(match).reverse();
  // A string, so that a row does not render again when only the totals change.
  const seatKeys = match.participants.map(({ key }) => key).join();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  const hasLongValues = rounds.some(({ scores }) =>
    Object.values(scores).some(({ points }) => Math.abs(points) >= 1_000),
  );
  const minColumnWidth =
    MIN_COLUMN_WIDTHS[hasLongValues ? 'longValues' : 'shortValues'] *
    Math.min(fontScale, MAX_TABLE_FONT_SCALE);

  return (
    <Frame
      testID="roundTable"
      $minRowCount={Math.min(minRowCount, rounds.length)}
      $maxRowCount={rounds.length}
    >
      <Viewport onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          onScroll={handleScroll}
          scrollEventThrottle={16}
        >
          <View style={{ width: getContentWidth(viewportWidth, profiles.length, minColumnWidth) }}>
            <RoundTableHeader profiles={profiles} pinnedStyle={pinnedStyle} />
            <FlashList
              data={rounds}
              keyExtractor={({ id }) => id}
              nestedScrollEnabled
              maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
              renderItem={({ item, index }) => (
                <RoundTableRow
                  round={item}
                  seatKeys={seatKeys}
                  number={rounds.length - index}
                  rules={match.ruleSnapshot}
                  profiles={profiles}
                  pinnedStyle={pinnedStyle}
                  onPress={onPressRound}
                />
              )}
            />
          </View>
        </Animated.ScrollView>
      </Viewport>
    </Frame>
  );
});
