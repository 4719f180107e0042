import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { GameCoverTile } from '../../../../components/covers/GameCover';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/layout';
import { useIsShortWindow } from '../../../../components/useIsShortWindow';
import { useAppSelector } from '../../../../store/hooks';
import { selectGamesById } from '../../../../store/records/recordSelectors';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';
import { FittedTotal } from '../../scoring/FittedTotal';
import { fitTotalFontSize } from '../../scoring/panelLayout';
import { ScoreTile } from '../../scoring/PanelMarks';
import {
  describeStanding,
  getPanelColor,
  getStandings,
  getTotalLength,
} from '../../scoring/standings';

const PANEL_MARGIN = 2;
const PANEL_PADDING = 4;
const NAME_FONT_SIZE = 13;
/** A small tile needs less padding than `fitTotalFontSize` leaves. */
const TILE_PADDING_REDUCTION = 8;
const CROWN_SIZE = 13;
const MAX_COVER_SIZE = 52;
const HINT_WIDTH = 60;
const CORNER_GAP = 6;
const MIN_WIDTH_FOR_CROWN_BESIDE_NAME = 58;

const Corner = styled(Row)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
`;

const Hint = styled(AppText)`
  max-width: ${HINT_WIDTH}px;
`;

const Panel = styled.View<{ $color: string; $width: number }>`
  width: ${({ $width }) => $width - 2 * PANEL_MARGIN}px;
  margin: 0 ${PANEL_MARGIN}px;
  gap: 3px;
  padding: ${PANEL_PADDING}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ $color }) => $color};
`;

const NameRow = styled(Row)`
  justify-content: center;
`;

interface GridCornerProps {
  gameId: string;
  width: number;
  hint: string | undefined;
}

export function GridCorner({ gameId, width, hint }: GridCornerProps): ReactElement {
  const game = useAppSelector((state) => selectGamesById(state).get(gameId));
  const coverSize = Math.min(MAX_COVER_SIZE, width - (hint ? HINT_WIDTH + CORNER_GAP : 0));
  return (
    <Corner $width={width} $gap={CORNER_GAP}>
      <GameCoverTile game={game} size={coverSize} />
      {!!hint && (
        <Hint variant="caption" color="textSecondary" allowFontScaling={false} numberOfLines={3}>
          {hint}
        </Hint>
      )}
    </Corner>
  );
}

interface TotalPanelsProps {
  view: MatchView;
  columnWidth: number;
  activeSeat: number | undefined;
}

/** One small score panel above each column. */
export function TotalPanels({ view, columnWidth, activeSeat }: TotalPanelsProps): ReactElement {
  const theme = useTheme();
  const tileHeight = useIsShortWindow() ? 28 : 36;
  const standings = getStandings(view);
  const tileWidth = columnWidth - 2 * (PANEL_MARGIN + PANEL_PADDING);
  const fontSize = fitTotalFontSize(
    tileWidth + TILE_PADDING_REDUCTION,
    tileHeight,
    getTotalLength(standings),
  );
  const hasCrown = columnWidth >= MIN_WIDTH_FOR_CROWN_BESIDE_NAME;
  const names = fitNames(view.profiles, tileWidth - (hasCrown ? CROWN_SIZE : 0), NAME_FONT_SIZE);

  return (
    <Row $gap={0}>
      {standings.map((standing, seat) => (
        <Panel
          key={standing.key}
          $color={getPanelColor(standing, theme)}
          $width={columnWidth}
          accessible
          aria-label={describeStanding(
            standing,
            seat === activeSeat ? translate('categories.playsNext') : undefined,
          )}
        >
          <NameRow $gap={2}>
            <AppText
              variant={hasCrown ? 'small' : 'caption'}
              weight="semibold"
              color="onColor"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {names[seat]}
            </AppText>
            {hasCrown && standing.rank === 1 && (
              <Icon name="crown" size={CROWN_SIZE} color="trophy" />
            )}
          </NameRow>
          <ScoreTile style={{ height: tileHeight }}>
            <FittedTotal total={standing.total} size={fontSize} />
          </ScoreTile>
        </Panel>
      ))}
    </Row>
  );
}
