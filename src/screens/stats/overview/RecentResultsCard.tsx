import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Divider, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { summarizeRecentResults } from '../../../domain/statistics/recentResults';
import { getOutcome } from '../../../domain/statistics/overview';
import { useAppNavigation } from '../../../navigation/routes';
import { formatDate } from '../../../formatters/format';
import { listMetrics, STREAK_METRICS } from '../../../formatters/statsText';
import { translate } from '../../../translations/translate';
import type { Stats } from '../useStats';
import { MetricRow } from './MetricRow';
import { StatsCard } from './StatsCard';

const ResultTile = styled(Touchable)<{ $isWin: boolean }>`
  flex: 1;
  max-width: 64px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isWin }) => theme.colors[$isWin ? 'winFill' : 'surfaceMuted']};
`;

export function RecentResultsCard({
  stats: { overview, getGameName },
}: {
  stats: Stats;
}): ReactElement {
  const navigation = useAppNavigation();
  const recentResults = summarizeRecentResults(overview.results);
  return (
    <StatsCard
      title={translate('stats.recentResults.title')}
      caption={translate('stats.recentResults.lastResults')}
    >
      <Row $gap={6}>
        {recentResults.lastResults.map((result) => {
          const { match, isWin } = result;
          return (
            <ResultTile
              key={match.id}
              $isWin={isWin}
              aria-label={[
                translate(`stats.outcomes.${getOutcome(result)}`),
                getGameName(match.gameId),
                formatDate(match.startedAt),
              ].join(', ')}
              onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
            >
              <AppText variant="heading" color={isWin ? 'onColor' : 'textSecondary'}>
                {translate(`stats.outcomeInitials.${getOutcome(result)}`)}
              </AppText>
            </ResultTile>
          );
        })}
      </Row>
      <Divider />
      <MetricRow metrics={listMetrics(STREAK_METRICS, recentResults)} />
    </StatsCard>
  );
}
