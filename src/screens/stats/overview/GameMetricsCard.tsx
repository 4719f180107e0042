import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { GameCoverTile } from '../../../components/covers/GameCover';
import { Icon } from '../../../components/Icon';
import { Column, Fill, Row, WrappingRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { isLowestWins } from '../../../domain/scoring';
import { SCORE_METRICS, listMetrics } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { StatsCard } from './StatsCard';
import { useCollapsedRows } from '../useCollapsedRows';

const MIN_CELL_WIDTH = 44;

const GameRow = styled(Touchable)`
  gap: 6px;
  padding: 10px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;

// Equal columns where the metrics fit. With long metrics or large text, the cells wrap.
const Cell = styled.View<{ $minWidth: number }>`
  flex-grow: 1;
  min-width: ${({ $minWidth }) => $minWidth}px;
`;

const Rows = styled(Column)`
  margin-bottom: -10px;
`;

interface GameMetricsCardProps {
  stats: Stats;
  onSelectGame: (gameId: string) => void;
}

export function GameMetricsCard({
  stats: { overview, source, getGameName },
  onSelectGame,
}: GameMetricsCardProps): ReactElement {
  const title = translate('stats.byGame.title');
  const { fontScale } = useWindowDimensions();
  const [games, showMoreButton] = useCollapsedRows(overview.games, title);
  return (
    <StatsCard title={title}>
      <Rows $gap={0}>
        {games.map((game) => {
          const name = getGameName(game.gameId);
          const metrics = listMetrics(SCORE_METRICS, game);
          const metricTexts = metrics.map(({ label, value }) => `${label} ${value}`);
          return (
            <GameRow
              key={game.gameId}
              aria-label={[name, ...metricTexts].join(', ')}
              onPress={() => onSelectGame(game.gameId)}
            >
              <Row>
                <GameCoverTile game={source.gamesById.get(game.gameId)} size={30} />
                <Fill>
                  <AppText variant="label" numberOfLines={2}>
                    {name}
                  </AppText>
                </Fill>
                {game.best && isLowestWins(game.best.match.ruleSnapshot) && (
                  <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                    {translate('stats.byGame.lowestWins')}
                  </AppText>
                )}
                <Icon name="chevron-right" size={18} />
              </Row>
              <WrappingRow $gap={4}>
                {metrics.map(({ label, value }) => (
                  <Cell key={label} $minWidth={MIN_CELL_WIDTH * fontScale}>
                    <AppText variant="label" isNumeric>
                      {value}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                      {label}
                    </AppText>
                  </Cell>
                ))}
              </WrappingRow>
            </GameRow>
          );
        })}
      </Rows>
      {showMoreButton}
    </StatsCard>
  );
}
