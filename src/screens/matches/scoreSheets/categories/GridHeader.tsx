import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { GameCoverTile } from '../../../../components/covers/GameCover';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/layout';
import { useIsShortWindow } from '../../../../components/useIsShortWindow';
import { formatNumber } from '../../../../formatters/format';
import { useAppSelector } from '../../../../store/hooks';
import { selectGamesById } from '../../../../store/records/recordSelectors';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';
import { FittedTotal } from '../../scoring/FittedTotal';
import { describeStanding, getPanelColor, getStandings } from '../../scoring/standings';

const PANEL_MARGIN = 2;
const PANEL_PADDING = 4;
const NAME_FONT_SIZE = 13;
const CROWN_SIZE = 13;
// The advance of a bold tabular digit in Inter, in em.
const DIGIT_WIDTH_EM = 0.68;
const MIN_WIDTH_FOR_COVER_AND_HINT = 130;
const MIN_WIDTH_FOR_CROWN_BESIDE_NAME = 64;

const Corner = styled(Row)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  padding-right: 4px;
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

const Tile = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.scoreTile};
`;

interface GridCornerProps {
  gameId: string;
  width: number;
  hint: string | undefined;
}

export function GridCorner({ gameId, width, hint }: GridCornerProps): ReactElement {
  const game = useAppSelector((state) => selectGamesById(state).get(gameId));
  const coverSize = useIsShortWindow() ? 44 : 52;
  return (
    <Corner $width={width}>
      {(!hint || width >= MIN_WIDTH_FOR_COVER_AND_HINT) && (
        <GameCoverTile game={game} size={coverSize} />
      )}
      {!!hint && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          {hint}
        </AppText>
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
  const totalLength = Math.max(2, ...standings.map(({ total }) => formatNumber(total).length));
  const fontSize = Math.floor(
    Math.min(tileHeight * 0.7, tileWidth / (totalLength * DIGIT_WIDTH_EM)),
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
          <Tile $height={tileHeight}>
            <FittedTotal total={standing.total} size={fontSize} />
          </Tile>
        </Panel>
      ))}
    </Row>
  );
}
