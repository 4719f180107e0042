import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { GameCoverTile } from '../../../components/covers/GameCover';
import { Icon } from '../../../components/Icon';
import { Column, Fill, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { isLowestWins } from '../../../domain/scoring';
import { listMetrics, SCORE_METRICS } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import { useCollapsedRows } from '../useCollapsedRows';
import type { Stats } from '../useStats';
import { StatsCard } from './StatsCard';

/** In a narrower window, the tally metrics take one line and the score metrics the next. */
const MIN_WIDTH_FOR_ONE_LINE = 360;

const GameRow = styled(Touchable)`
  gap: 6px;
  padding: 10px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;

// The text sets a cell's minimum width, so a long value wraps to the next line and is never cut off.
const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  lineCell: { flexGrow: 1, minWidth: 48, paddingRight: 4 },
  gridCell: { minWidth: '33%', paddingRight: 4 },
});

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_LINE;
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
              <View style={styles.metrics}>
                {metrics.map(({ label, value }) => (
                  <View key={label} style={isNarrow ? styles.gridCell : styles.lineCell}>
                    <AppText variant="label" isNumeric>
                      {value}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                      {label}
                    </AppText>
                  </View>
                ))}
              </View>
            </GameRow>
          );
        })}
      </Rows>
      {showMoreButton}
    </StatsCard>
  );
}
