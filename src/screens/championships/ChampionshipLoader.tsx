import { useMemo, type ReactElement } from 'react';
import { LoadingState } from '../../components/EmptyState';
import { AppScreen } from '../../containers/AppScreen';
import { DeletedRecordState } from '../../containers/DeletedRecordState';
import type { ChampionshipView } from '../../domain/championship/progress';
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
        <DeletedRecordState
          title={translate('championships.missing.title')}
          message={translate('championships.missing.message')}
        />
      ) : (
        <LoadingState />
      )}
    </AppScreen>
  );
}
