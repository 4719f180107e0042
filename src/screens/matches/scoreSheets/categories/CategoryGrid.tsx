import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Card, Column, Fill, Row } from '../../../../components/layout';
import { useLocale } from '../../../../components/LocaleContext';
import { useScrollOffset } from '../../../../components/motion';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { GridRowCells, GridRowLabel, MAX_GRID_FONT_SCALE } from './GridCells';
import { GridCorner, TotalPanels } from './GridHeader';
import { listGridRows } from './gridRows';

const ROW_HEIGHT = 45;
const BORDER_WIDTH = 1;
const LABEL_WIDTHS = { minimum: 100, preferred: 116, maximum: 200 };
const COLUMN_WIDTHS = { minimum: 46, scrolling: 62, preferred: 72 };

const Container = styled(Column)`
  flex-shrink: 1;
`;

const HeaderRow = styled(Row)`
  padding: 0 ${BORDER_WIDTH}px;
`;

const ClippedFill = styled(Fill)`
  overflow: hidden;
`;

const Table = styled(Card)`
  flex-shrink: 1;
`;

/** When the columns overflow, the last visible one is cut in half to show that the grid scrolls. */
function getGridWidths(
  width: number,
  columnCount: number,
  textScale: number,
): { labelWidth: number; columnWidth: number } {
  const getRemainingWidth = (columnWidth: number): number => width - columnCount * columnWidth;
  const labelWidth = Math.max(
    LABEL_WIDTHS.minimum * textScale,
    Math.min(LABEL_WIDTHS.preferred, getRemainingWidth(COLUMN_WIDTHS.minimum)),
    Math.min(LABEL_WIDTHS.maximum, getRemainingWidth(COLUMN_WIDTHS.preferred)),
  );
  const cellsWidth = width - labelWidth;
  const visibleCount =
    cellsWidth / columnCount >= COLUMN_WIDTHS.minimum * textScale
      ? columnCount
      : Math.max(1, Math.floor(cellsWidth / (COLUMN_WIDTHS.scrolling * textScale) - 0.5)) + 0.5;
  return { labelWidth, columnWidth: cellsWidth / visibleCount };
}

interface CategoryGridProps {
  view: MatchView;
  /** The rows scroll under the totals. Otherwise the grid is as tall as its rows. */
  isLive?: boolean;
  /** The seat whose turn it is. Its column is scrolled into view. */
  activeSeat?: number;
  onPressCell?: (rowKey: string, participantKey: string) => void;
}

/** A row for each category and a column for each participant. The row labels stay in view. */
export const CategoryGrid = memo(function CategoryGrid({
  view,
  isLive = false,
  activeSeat,
  onPressCell,
}: CategoryGridProps): ReactElement {
  // Subscribes this memoized component to language changes.
  useLocale();
  const { gutter } = useTheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * gutter);
  const cellScrollRef = useRef<ScrollView>(null);
  const { offsetX, onScroll } = useScrollOffset();
  const headerStyle = {
    transform: [{ translateX: offsetX.interpolate({ inputRange: [0, 1], outputRange: [0, -1] }) }],
  };

  const rows = listGridRows(view, activeSeat);
  const textScale = Math.max(1, Math.min(fontScale, MAX_GRID_FONT_SCALE));
  const rowHeight = Math.round(ROW_HEIGHT * textScale);
  const columnCount = view.profiles.length;
  const { labelWidth, columnWidth } = getGridWidths(
    width - 2 * BORDER_WIDTH,
    columnCount,
    textScale,
  );
  const contentWidth = columnWidth * columnCount;

  useEffect(() => {
    if (activeSeat !== undefined)
      cellScrollRef.current?.scrollTo({ x: Math.max(0, activeSeat - 1) * columnWidth });
  }, [activeSeat, columnWidth]);

  const body = (
    <Row $gap={0}>
      <View style={{ width: labelWidth }}>
        {rows.map((row, index) => (
          <GridRowLabel key={index} row={row} height={rowHeight} width={labelWidth / textScale} />
        ))}
      </View>
      <Fill>
        <Animated.ScrollView
          ref={cellScrollRef}
          horizontal
          bounces={false}
          onScroll={onScroll}
          scrollEventThrottle={16}
        >
          <View style={{ width: contentWidth }}>
            {rows.map((row, index) => (
              <GridRowCells key={index} row={row} height={rowHeight} onPressCell={onPressCell} />
            ))}
          </View>
        </Animated.ScrollView>
      </Fill>
    </Row>
  );
  return (
    <Container onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <HeaderRow $gap={0}>
        <GridCorner
          gameId={view.match.gameId}
          width={labelWidth}
          hint={isLive ? translate('categories.hint') : undefined}
        />
        <ClippedFill>
          <Animated.View style={[{ width: contentWidth }, headerStyle]}>
            <TotalPanels view={view} columnWidth={columnWidth} activeSeat={activeSeat} />
          </Animated.View>
        </ClippedFill>
      </HeaderRow>
      <Table>{isLive ? <ScrollView>{body}</ScrollView> : body}</Table>
    </Container>
  );
});
