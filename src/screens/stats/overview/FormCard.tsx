import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Divider, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { computeForm } from '../../../domain/statistics/form';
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
  border: 1px solid ${({ theme, $isWin }) => theme.colors[$isWin ? 'successBorder' : 'border']};
  background-color: ${({ theme, $isWin }) => theme.colors[$isWin ? 'successFill' : 'surfaceMuted']};
`;

export function FormCard({ stats: { overview, getGameName } }: { stats: Stats }): ReactElement {
  const navigation = useAppNavigation();
  const form = computeForm(overview.results);
  return (
    <StatsCard title={translate('stats.form.title')} caption={translate('stats.form.lastResults')}>
      <Row $gap={6}>
        {form.lastResults.map((result) => {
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
              <AppText variant="heading" color={isWin ? 'successText' : 'textSecondary'}>
                {translate(`stats.outcomeInitials.${getOutcome(result)}`)}
              </AppText>
            </ResultTile>
          );
        })}
      </Row>
      <Divider />
      <MetricRow metrics={listMetrics(STREAK_METRICS, form)} />
    </StatsCard>
  );
}
