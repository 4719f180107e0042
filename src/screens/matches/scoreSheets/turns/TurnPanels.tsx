import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Fill, Row } from '../../../../components/layout';
import { useReducedMotion } from '../../../../components/motion';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Touchable } from '../../../../components/Touchable';
import { formatNumber, formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';
import { FittedTotal } from '../../scoring/FittedTotal';
import { divideLength, fitTotalFontSize, getTileWidth, PANEL_GAP } from '../../scoring/panelLayout';
import { PANEL_TEXT_PROPS, PanelRing, RankMark, ScoreTile } from '../../scoring/PanelMarks';
import {
  describeStanding,
  getPanelColor,
  getStandings,
  getTotalLength,
  type Standing,
} from '../../scoring/standings';

const PADDING = 6;
const MIN_PANEL_WIDTH = 64;
const MIN_TOTAL_FONT_SIZE = 15;
const MIN_WIDTH_FOR_DETAILS = 100;
const MIN_HEIGHT_FOR_TALL_PANELS = 760;
const SCROLL_VIEW_STYLE = { flexGrow: 0, flexShrink: 0 };
// The vertical padding leaves room for the ring.
const CONTENT_STYLE = { gap: PANEL_GAP, paddingHorizontal: 16, paddingVertical: 5 };

const Panel = styled(Touchable)<{ $color: string; $width: number }>`
  width: ${({ $width }) => $width}px;
  gap: 4px;
  padding: ${PADDING}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ $color }) => $color};
`;

/** When the panels overflow, the last visible one is cut in half to show that they scroll. */
function getPanelWidth(rowWidth: number, panelCount: number, totalLength: number): number {
  const minWidth = getTileWidth(MIN_TOTAL_FONT_SIZE, totalLength) + 2 * PADDING;
  const equalWidth = divideLength(rowWidth, panelCount);
  if (equalWidth >= Math.max(MIN_PANEL_WIDTH, minWidth)) return equalWidth;
  const fittingCount = Math.floor(rowWidth / Math.max(MIN_WIDTH_FOR_DETAILS, minWidth));
  return Math.max(minWidth, divideLength(rowWidth, fittingCount + 0.5));
}

interface TurnPanelsProps {
  view: MatchView;
  /** Without the gutters. */
  width: number;
  activeKey: string | undefined;
  onPressSeat: (seat: number) => void;
}

/** One line of panels above the keypad. It scrolls to the panel of `activeKey`. */
export function TurnPanels({ view, width, activeKey, onPressSeat }: TurnPanelsProps): ReactElement {
  const theme = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height >= MIN_HEIGHT_FOR_TALL_PANELS;
  const standings = getStandings(view);
  const totalLength = getTotalLength(standings);
  const panelWidth = getPanelWidth(width, standings.length, totalLength);
  const hasDetails = panelWidth >= MIN_WIDTH_FOR_DETAILS;
  const tileHeight = isTall ? 58 : 36;
  const fontSize = fitTotalFontSize(panelWidth - 2 * PADDING, tileHeight, totalLength);
  const nameWidth = panelWidth - 2 * PADDING - (hasDetails ? 26 : 14);
  const names = fitNames(view.profiles, nameWidth, 13 * Math.min(fontScale, 1.4));

  const scrollView = useRef<ScrollView>(null);
  const isAnimated = !useReducedMotion();
  const activeSeat = standings.findIndex(({ key }) => key === activeKey);
  const offset = Math.max(0, activeSeat * (panelWidth + PANEL_GAP) - (width - panelWidth) / 2);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset, animated: isAnimated });
  }, [isAnimated, offset]);

  function renderFooter({ key, hasLeft, lastPoints }: Standing): ReactElement {
    const textProps = { ...PANEL_TEXT_PROPS, variant: 'caption' } as const;
    if (hasLeft || key === activeKey)
      return (
        <AppText {...textProps} weight="bold">
          {translate(hasLeft ? 'matches.live.hasLeft' : 'matches.turns.toPlay')}
        </AppText>
      );
    return (
      <Row $gap={2}>
        <Fill>
          {hasDetails && <AppText {...textProps}>{translate('matches.turns.last')}</AppText>}
        </Fill>
        <AppText {...textProps} weight="bold" isNumeric>
          {lastPoints === null ? formatNumber(null) : formatSignedNumber(lastPoints)}
        </AppText>
      </Row>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={SCROLL_VIEW_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      {standings.map((standing, seat) => (
        <Panel
          key={standing.key}
          $color={getPanelColor(standing, theme)}
          $width={panelWidth}
          aria-label={describeStanding(
            standing,
            standing.key === activeKey ? translate('matches.turns.toPlay') : undefined,
          )}
          accessibilityHint={translate('matches.turns.panelHint')}
          onPress={() => onPressSeat(seat)}
        >
          {standing.key === activeKey && <PanelRing />}
          <Row $gap={2}>
            <Fill>
              <AppText {...PANEL_TEXT_PROPS} variant="small" weight="bold">
                {names[seat]}
              </AppText>
            </Fill>
            <RankMark rank={standing.rank} size={hasDetails ? 17 : 14} isBrief={!hasDetails} />
          </Row>
          <ScoreTile style={{ height: tileHeight }}>
            <FittedTotal total={standing.total} size={fontSize} />
          </ScoreTile>
          {isTall && standing.progress && (
            <ProgressBar
              fraction={standing.progress.fraction}
              color={theme.colors.onColor}
              trackColor={theme.colors.onColorBorder}
            />
          )}
          {isTall && renderFooter(standing)}
        </Panel>
      ))}
    </ScrollView>
  );
}
