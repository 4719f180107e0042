import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import type { ChampionshipView } from '../../domain/championship/progress';
import { useAppNavigation } from '../../navigation/routes';
import { selectChampionships } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsHistoryLoaded } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';
import { ChampionshipCard } from './ChampionshipCard';
import { useChampionshipViews } from './useChampionshipViews';

function LoadedList(): ReactElement {
  const navigation = useAppNavigation();
  const views = useChampionshipViews(useAppSelector(selectChampionships));
  const refreshControl = useSyncRefreshControl();

  function renderSection(title: string, sectionViews: ChampionshipView[]): ReactElement | null {
    if (sectionViews.length === 0) return null;
    return (
      <Section title={title}>
        {sectionViews.map((view) => {
          const championshipId = view.championship.id;
          return (
            <ChampionshipCard
              key={championshipId}
              view={view}
              onPress={() => navigation.navigate('Championship', { championshipId })}
            />
          );
        })}
      </Section>
    );
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      {views.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title={translate('championships.list.emptyTitle')}
          message={translate('championships.list.emptyMessage')}
        />
      )}
      {renderSection(
        translate('championships.list.underWay'),
        views.filter(({ progress }) => progress.podium.length === 0),
      )}
      {renderSection(
        translate('championships.list.finished'),
        views.filter(({ progress }) => progress.podium.length > 0),
      )}
    </ScrollContent>
  );
}

export function ChampionshipList(): ReactElement {
  return useAppSelector(selectIsHistoryLoaded) ? <LoadedList /> : <LoadingState />;
}
