import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { useSyncRefreshControl } from '../../../containers/sync/useSyncRefreshControl';
import type { Bracket, BracketColumn } from '../../../domain/championship/bracket';
import { describeStage } from '../../../formatters/championshipText';
import { translate } from '../../../translations/translate';
import { FixtureCard } from '../fixtures/FixtureCard';
import type { PanelProps } from '../panelProps';
import { BracketCard, MAX_BRACKET_FONT_SCALE } from './BracketCard';

const CARD_HEIGHT = 76;
const CARD_GAP = 10;
const MIN_CARD_WIDTH = 150;
const CONNECTOR_WIDTH = 20;

// The negative margin lets the next round show in the gutter, as a cue to scroll.
const FULL_WIDTH_STYLE = { marginHorizontal: -16, flexGrow: 0 };
const FULL_WIDTH_CONTENT_STYLE = { paddingHorizontal: 16 };

const IncomingConnector = styled.View`
  width: ${CONNECTOR_WIDTH / 2}px;
  height: 50%;
  border: 1px solid ${({ theme }) => theme.colors.borderStrong};
  border-left-width: 0;
  border-top-right-radius: 6px;
  border-bottom-right-radius: 6px;
`;

const OutgoingConnector = styled.View`
  width: ${CONNECTOR_WIDTH / 2}px;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.borderStrong};
`;

function HorizontalScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={FULL_WIDTH_STYLE}
      contentContainerStyle={FULL_WIDTH_CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}

function hasUnplayedFixture({ nodes }: BracketColumn): boolean {
  return nodes.some((node) => node.kind === 'fixture' && node.fixture.status !== 'finished');
}

/** The first column with an unplayed fixture, or an earlier one if the rest would not fill the screen. */
function getDefaultColumnIndex(columns: readonly BracketColumn[], visibleCount: number): number {
  const maxIndex = columns.length - visibleCount;
  const unplayedIndex = columns.findIndex(hasUnplayedFixture);
  return unplayedIndex === -1 ? maxIndex : Math.min(unplayedIndex, maxIndex);
}

/** Sizes the cards so that a whole number of columns fills the screen. */
function useBracketLayout(columnCount: number): {
  visibleCount: number;
  cardSize: { width: number; height: number };
} {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { maxContentWidth, gutter } = useTheme();
  const scale = Math.min(Math.max(1, fontScale), MAX_BRACKET_FONT_SCALE);
  const trackWidth = Math.min(width - left - right, maxContentWidth) - 2 * gutter + CONNECTOR_WIDTH;
  const fittingCount = Math.floor(trackWidth / (MIN_CARD_WIDTH * scale + CONNECTOR_WIDTH));
  const visibleCount = Math.min(columnCount, Math.max(1, fittingCount));
  // Where only one column fits, it stays narrow, so that part of the next one shows.
  const cardWidth =
    fittingCount < 2 && columnCount > 1
      ? MIN_CARD_WIDTH * scale
      : trackWidth / visibleCount - CONNECTOR_WIDTH;
  return { visibleCount, cardSize: { width: cardWidth, height: CARD_HEIGHT * scale } };
}

/** Draws the tree from the chosen round on, so that a late round of a large bracket stays compact. */
export function BracketPanel({
  view,
  header,
  actions,
  bracket: { columns, thirdPlaceFixture, seedIds },
}: PanelProps & { bracket: Bracket }): ReactElement {
  const { visibleCount, cardSize } = useBracketLayout(columns.length);
  const refreshControl = useSyncRefreshControl();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const firstIndex = chosenIndex ?? getDefaultColumnIndex(columns, visibleCount);
  const isAbbreviated = columns.length - visibleCount > 1;

  return (
    <ScrollContent refreshControl={refreshControl}>
      {header}
      {seedIds.includes(null) && (
        <Notice tone="neutral" message={translate('championships.bracket.beforeGroups')} />
      )}
      {columns.length > visibleCount && (
        <HorizontalScroll>
          <Row role="radiogroup" $gap={6}>
            {columns.map(({ stage }, index) => (
              <Chip
                key={index}
                role="radio"
                aria-checked={index === firstIndex}
                isHighlighted={index === firstIndex}
                label={describeStage(stage, isAbbreviated)}
                accessibilityLabel={describeStage(stage)}
                onPress={() => setChosenIndex(index)}
              />
            ))}
          </Row>
        </HorizontalScroll>
      )}
      <HorizontalScroll key={firstIndex}>
        {columns.slice(firstIndex).map(({ stage, nodes }, depth) => (
          <View key={depth}>
            <AppText
              role="heading"
              variant="small"
              weight="semibold"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BRACKET_FONT_SCALE}
              style={{ paddingLeft: depth > 0 ? CONNECTOR_WIDTH + 2 : 2 }}
            >
              {describeStage(stage)}
            </AppText>
            {nodes.map((node, index) => (
              <Row
                key={index}
                $gap={0}
                style={{ height: (cardSize.height + CARD_GAP) * 2 ** depth }}
              >
                {depth > 0 && <IncomingConnector />}
                {depth > 0 && <OutgoingConnector />}
                <View style={cardSize}>
                  <BracketCard view={view} node={node} onPress={actions.openFixture} />
                </View>
              </Row>
            ))}
          </View>
        ))}
      </HorizontalScroll>
      {thirdPlaceFixture && (
        <Section title={describeStage(thirdPlaceFixture.stage)}>
          <FixtureCard fixture={thirdPlaceFixture} roster={view.roster} actions={actions} />
        </Section>
      )}
    </ScrollContent>
  );
}
