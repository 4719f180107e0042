import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { TappableChart } from '../../../components/charts/ChartSvg';
import {
  createScoreChart,
  drawScoreChart,
  drawScoreCursor,
} from '../../../components/charts/scoreDrawing';
import { useChartSize } from '../../../components/charts/useChartSize';
import { GameCoverTile } from '../../../components/covers/GameCover';
import { ColorDot, Column, Divider, Row, WrappingRow } from '../../../components/layout';
import { FilterChip } from '../../../containers/FilterChip';
import { findNearestPoint, type PlottedPoint } from '../../../domain/charts/lineChart';
import { listScoredGames } from '../../../domain/statistics/overview';
import { describeScores } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { SelectedScore } from './SelectedScore';
import { StatsCard } from './StatsCard';

const CHART_HEIGHT = 190;

const TitleRow = styled(WrappingRow)`
  justify-content: space-between;
`;

const Legend = styled(Row)`
  justify-content: flex-end;
`;

const LineSample = styled(ColorDot)`
  width: 14px;
  height: 3px;
`;

function ScorePlot({ gameId, stats }: { gameId: string; stats: Stats }): ReactElement {
  const { overview, getGameName } = stats;
  const theme = useTheme();
  const { width, fontSize, onLayout } = useChartSize();
  const [selectedMatchId, setSelectedMatchId] = useState<string>();
  const chart = useMemo(
    () => createScoreChart(overview, gameId, { width, fontSize, height: CHART_HEIGHT }),
    [overview, gameId, width, fontSize],
  );
  const drawing = useMemo(() => drawScoreChart(chart, theme), [chart, theme]);

  const { scores, points, layout, hasMarkers } = chart;
  // A filter can remove the selected match.
  const point =
    points[scores.findIndex(({ match }) => match.id === selectedMatchId)] ?? points.at(-1);
  const score = point && scores[point.index];
  const LegendSample = hasMarkers ? ColorDot : LineSample;

  function selectPoint(nextPoint: PlottedPoint | undefined): void {
    setSelectedMatchId(nextPoint && scores[nextPoint.index]?.match.id);
  }

  return (
    <Column $gap={4}>
      <View onLayout={onLayout}>
        <TappableChart
          drawing={point ? drawScoreCursor(drawing, layout, point, theme) : drawing}
          summary={describeScores(scores)}
          onTap={(position) => selectPoint(findNearestPoint(points, position))}
        />
      </View>
      <Legend $gap={6} aria-hidden>
        <LegendSample $color={theme.colors.accent} />
        <AppText variant="small" color="textSecondary">
          {translate(hasMarkers ? 'stats.scores.win' : 'stats.metrics.average')}
        </AppText>
      </Legend>
      <Divider />
      {point && score && (
        <SelectedScore
          result={score}
          gameName={getGameName(gameId)}
          hasPrevious={point.index > 0}
          hasNext={point.index < points.length - 1}
          onStep={(offset) => selectPoint(points[point.index + offset])}
        />
      )}
    </Column>
  );
}

/** Charts one game at a time, by default the game of the headline's average. */
export function ScoresCard({ stats }: { stats: Stats }): ReactElement {
  const { overview, source, getGameName } = stats;
  const [pickedGameId, setPickedGameId] = useState<string>();
  const gameIds = listScoredGames(overview).map(({ gameId }) => gameId);
  const gameId = gameIds.find((id) => id === pickedGameId) ?? gameIds[0];
  return (
    <StatsCard>
      <TitleRow>
        <AppText role="heading" variant="label">
          {translate('stats.scores.title')}
        </AppText>
        {gameId !== undefined && gameIds.length > 1 && (
          <FilterChip
            title={translate('stats.scores.game')}
            options={gameIds.map((id) => ({
              value: id,
              label: getGameName(id),
              leading: <GameCoverTile game={source.gamesById.get(id)} size={40} />,
            }))}
            value={gameId}
            onChange={setPickedGameId}
          />
        )}
      </TitleRow>
      {gameId === undefined ? (
        <AppText color="textSecondary">{translate('stats.scores.none')}</AppText>
      ) : (
        <ScorePlot gameId={gameId} stats={stats} />
      )}
    </StatsCard>
  );
}
