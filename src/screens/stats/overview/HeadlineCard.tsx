import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { getSummaryMetrics } from '../../../domain/statistics/overview';
import { describeBestScore, SCORE_METRICS, listMetrics } from '../../../formatters/statsText';
import type { Stats } from '../useStats';
import { MetricRow } from './MetricRow';
import { StatsCard } from './StatsCard';

export function HeadlineCard({
  stats: { overview, selection, getGameName },
}: {
  stats: Stats;
}): ReactElement {
  const headline = getSummaryMetrics(overview);
  return (
    <StatsCard>
      <MetricRow metrics={listMetrics(SCORE_METRICS, headline)} />
      {selection.gameId === null && headline.best && (
        <AppText variant="small" color="textSecondary" align="center">
          {describeBestScore(headline.best, getGameName(headline.best.match.gameId))}
        </AppText>
      )}
    </StatsCard>
  );
}
