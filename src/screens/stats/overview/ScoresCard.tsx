import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { TappableChart } from '../../../components/charts/ChartSvg';
import { LegendItem } from '../../../components/charts/LegendItem';
import {
  createScoreChart,
  drawScoreChart,
  drawScoreCursor,
  getSeriesColor,
  type ScoreChart,
} from '../../../components/charts/scoreDrawing';
import { useChartSize } from '../../../components/charts/useChartSize';
import { Column, ColorDot, Divider, Row } from '../../../components/layout';
import { findNearestPoint, type PlottedPoint } from '../../../domain/charts/lineChart';
import { describeScores, shortenGameName } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { SelectedScore } from './SelectedScore';
import { StatsCard } from './StatsCard';

const CHART_HEIGHT = 190;
const LEGEND_STYLE = { marginHorizontal: -8 };

const LineSample = styled(ColorDot)`
  width: 14px;
  height: 3px;
`;

function ScorePlot({ chart, stats }: { chart: ScoreChart; stats: Stats }): ReactElement {
  const theme = useTheme();
  const { scores, gameIds, layout } = chart;
  const [selectedMatchId, setSelectedMatchId] = useState<string>();
  const [pressedGameId, setPressedGameId] = useState<string | null>(null);
  // A filter can remove the pressed game or the selected match.
  const highlightedGameId = gameIds.find((id) => id === pressedGameId) ?? null;
  const points = useMemo(
    () =>
      layout.series
        .filter((_, index) => highlightedGameId === null || gameIds[index] === highlightedGameId)
        .flat()
        .sort((first, second) => first.index - second.index),
    [layout, gameIds, highlightedGameId],
  );
  const drawing = useMemo(
    () => drawScoreChart(chart, theme, highlightedGameId),
    [chart, theme, highlightedGameId],
  );

  const selectedPoint =
    points.find(({ index }) => scores[index]?.match.id === selectedMatchId) ?? points.at(-1);
  const selectedScore = selectedPoint && scores[selectedPoint.index];
  const selectedOrder = selectedPoint ? points.indexOf(selectedPoint) : 0;

  function selectPoint(point: PlottedPoint | undefined): void {
    if (point) setSelectedMatchId(scores[point.index]?.match.id);
  }

  return (
    <Column $gap={4}>
      <TappableChart
        drawing={selectedPoint ? drawScoreCursor(drawing, layout, selectedPoint, theme) : drawing}
        summary={describeScores(scores)}
        onTap={(position) => selectPoint(findNearestPoint(points, position))}
      />
      {gameIds.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={LEGEND_STYLE}>
          {gameIds.map((gameId, index) => (
            <LegendItem
              key={gameId}
              name={shortenGameName(stats.getGameName(gameId))}
              color={getSeriesColor(index, theme)}
              isHighlighted={gameId === highlightedGameId}
              onPress={() => setPressedGameId(gameId === highlightedGameId ? null : gameId)}
            />
          ))}
        </ScrollView>
      )}
      <Divider />
      {selectedScore && (
        <SelectedScore
          result={selectedScore}
          gameName={stats.getGameName(selectedScore.match.gameId)}
          hasPrevious={selectedOrder > 0}
          hasNext={selectedOrder < points.length - 1}
          onStep={(offset) => selectPoint(points[selectedOrder + offset])}
        />
      )}
    </Column>
  );
}

export function ScoresCard({ stats }: { stats: Stats }): ReactElement {
  const { overview } = stats;
  const theme = useTheme();
  const { width, fontSize, onLayout } = useChartSize();
  const chart = useMemo(
    () => createScoreChart(overview, { width, fontSize, height: CHART_HEIGHT }),
    [overview, width, fontSize],
  );
  const markerColor =
    chart?.gameIds.length === 1 ? getSeriesColor(0, theme) : theme.colors.textSecondary;
  return (
    <StatsCard
      title={translate('stats.scores.title')}
      trailing={
        chart && (
          <Row $gap={6} aria-hidden>
            {chart.hasMarkers ? (
              <ColorDot $color={markerColor} />
            ) : (
              <LineSample $color={markerColor} />
            )}
            <AppText variant="small" color="textSecondary">
              {translate(chart.hasMarkers ? 'stats.scores.win' : 'stats.metrics.average')}
            </AppText>
          </Row>
        )
      }
    >
      <View onLayout={onLayout}>
        {chart ? (
          <ScorePlot chart={chart} stats={stats} />
        ) : (
          <AppText color="textSecondary">{translate('stats.scores.none')}</AppText>
        )}
      </View>
    </StatsCard>
  );
}
