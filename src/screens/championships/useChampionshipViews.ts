import { useMemo } from 'react';
import { computeProgress, type ChampionshipView } from '../../domain/championship/progress';
import type { Championship } from '../../domain/records/championship';
import { selectMatchesByChampionshipId } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectGamesById, selectRoster } from '../../store/records/recordSelectors';
import { translate } from '../../translations/translate';
import { useFocusedSelector } from '../../containers/useFocusedSelector';

/** Changes to matches take effect on focus, so a round saved in Live Match recomputes nothing. */
export function useChampionshipViews(championships: readonly Championship[]): ChampionshipView[] {
  const roster = useAppSelector(selectRoster);
  const gamesById = useAppSelector(selectGamesById);
  const matchesById = useFocusedSelector(selectMatchesByChampionshipId);
  return useMemo(
    () =>
      championships.map((championship) => ({
        championship,
        roster,
        progress: computeProgress(championship, matchesById.get(championship.id) ?? [], roster),
        game: gamesById.get(championship.gameId),
        gameName: gamesById.get(championship.gameId)?.name ?? translate('matches.unknownGame'),
      })),
    [championships, gamesById, matchesById, roster],
  );
}
