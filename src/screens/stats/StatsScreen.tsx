import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import type { TabParams, TabScreenProps } from '../../navigation/routes';
import { selectStatisticsSource, type StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { useReportExport } from '../../containers/useReportExport';
import { FirstSyncGate } from '../../containers/sync/FirstSyncGate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { getReportSubject, renderStatsReport } from '../../reports/stats/statsReport';
import { hasNamedParticipant } from './selection';
import { StatsContent } from './StatsContent';
import { useStats } from './useStats';

interface FilledStatsScreenProps {
  source: StatisticsSource;
  params: TabParams['Stats'];
}

function FilledStatsScreen({ source, params }: FilledStatsScreenProps): ReactElement {
  const [stats, changeSelection] = useStats(source, params);
  const { isExporting, exportReport } = useReportExport();
  return (
    <AppScreen
      title={translate('common.tabs.Stats')}
      subtitle={stats.championshipName}
      actions={
        <Button
          variant="header"
          icon="export-variant"
          label={translate('stats.report.export')}
          isBusy={isExporting}
          isDisabled={
            stats.selection.view === 'overview' ? !stats.hasOverview : stats.rankings.length === 0
          }
          onPress={() =>
            exportReport(getReportSubject(stats), (now) => renderStatsReport(stats, now))
          }
        />
      }
    >
      <FirstSyncGate>
        <StatsContent stats={stats} onChange={changeSelection} />
      </FirstSyncGate>
    </AppScreen>
  );
}

interface NoStatisticsProps {
  hasUnnamedMatches: boolean;
  onNewMatch: () => void;
}

function NoStatistics({ hasUnnamedMatches, onNewMatch }: NoStatisticsProps): ReactElement {
  return (
    <ScrollContent refreshControl={useSyncRefreshControl()}>
      <EmptyState
        icon="chart-line"
        title={translate('stats.emptyTitle')}
        message={translate(hasUnnamedMatches ? 'stats.unnamedMessage' : 'stats.emptyMessage')}
      >
        <Button
          variant="action"
          icon="plus"
          label={translate('stats.startMatch')}
          onPress={onNewMatch}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function StatsScreen({ navigation, route }: TabScreenProps<'Stats'>): ReactElement {
  const source = useFocusedSelector(selectStatisticsSource);
  if (source && hasNamedParticipant(source))
    return <FilledStatsScreen source={source} params={route.params} />;
  return (
    <AppScreen title={translate('common.tabs.Stats')}>
      <FirstSyncGate>
        {source ? (
          <NoStatistics
            hasUnnamedMatches={source.matches.length > 0}
            onNewMatch={() => navigation.navigate('NewMatch')}
          />
        ) : (
          <LoadingState message={translate('stats.loading')} />
        )}
      </FirstSyncGate>
    </AppScreen>
  );
}
