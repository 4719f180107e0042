import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { AppScreen } from '../../containers/AppScreen';
import type { ChampionshipView } from '../../domain/championship/progress';
import { useAppNavigation } from '../../navigation/routes';
import { selectChampionship } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsHistoryLoaded } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { useChampionshipViews } from './useChampionshipViews';

interface ChampionshipLoaderProps {
  championshipId: string;
  children: (view: ChampionshipView) => ReactElement;
}

/** Waits for the whole history, because a played fixture would look unplayed without its match. */
export function ChampionshipLoader({
  championshipId,
  children,
}: ChampionshipLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const championship = useAppSelector((state) => selectChampionship(state, championshipId));
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const championships = useMemo(
    () => (championship && !championship.deleted && isHistoryLoaded ? [championship] : []),
    [championship, isHistoryLoaded],
  );
  const [view] = useChampionshipViews(championships);

  if (view) return children(view);
  return (
    <AppScreen title={championship?.name ?? translate('championships.title')}>
      {isHistoryLoaded ? (
        <ScrollContent>
          <EmptyState
            icon="trash-can-outline"
            title={translate('championships.missing.title')}
            message={translate('championships.missing.message')}
          >
            <Button
              label={translate('championships.missing.back')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Matches' })}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
    </AppScreen>
  );
}
