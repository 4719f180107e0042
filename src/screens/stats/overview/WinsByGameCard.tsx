import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ChartSvg } from '../../../components/charts/ChartSvg';
import { useChartSize } from '../../../components/charts/useChartSize';
import { drawWinsChart } from '../../../components/charts/winsDrawing';
import { formatWinCount } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { StatsCard } from './StatsCard';
import { useCollapsedRows } from '../useCollapsedRows';

const Names = styled.View<{ $width: number }>`
  position: absolute;
  top: 0;
  left: 0;
  width: ${({ $width }) => $width}px;
`;

const Name = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  justify-content: center;
`;

export function WinsByGameCard({
  stats: { overview, getGameName },
}: {
  stats: Stats;
}): ReactElement {
  const title = translate('stats.winsByGame.title');
  const theme = useTheme();
  const { width, fontSize, onLayout } = useChartSize();
  const [games, showMoreButton] = useCollapsedRows(overview.games, title);
  // Holds a name of two lines.
  const rowHeight = 3 * fontSize;
  const drawing = drawWinsChart(games, { width, fontSize, rowHeight }, theme);
  const bars = games.map(
    ({ gameId, winCount }) => `${getGameName(gameId)}, ${formatWinCount(winCount)}`,
  );
  return (
    <StatsCard title={title}>
      <View accessible role="img" aria-label={`${title}: ${bars.join('; ')}`} onLayout={onLayout}>
        <ChartSvg drawing={drawing} />
        <Names $width={drawing.nameWidth}>
          {games.map(({ gameId }) => (
            <Name key={gameId} $height={rowHeight}>
              <AppText size={fontSize + 1} allowFontScaling={false} numberOfLines={2}>
                {getGameName(gameId)}
              </AppText>
            </Name>
          ))}
        </Names>
      </View>
      {showMoreButton}
    </StatsCard>
  );
}
