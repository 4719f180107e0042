import { useMemo } from 'react';
import { useFocusedSelector } from '../../containers/useFocusedSelector';
import { type ChampionshipView } from '../../domain/championship/progress';
import type { Championship } from '../../domain/records/championship';
import { selectMatchesByChampionshipId } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectGamesById, selectRoster } from '../../store/records/recordSelectors';
import { createChampionshipView } from './championshipView';

/** Changes to matches take effect on focus, so a round saved in Live Match recomputes nothing. */
export function useChampionshipViews(championships: readonly Championship[]): ChampionshipView[] {
  const roster = useAppSelector(selectRoster);
  const gamesById = useAppSelector(selectGamesById);
  const matchesById = useFocusedSelector(selectMatchesByChampionshipId);
  return useMemo(
    () =>
      championships.map((championship) => {
        const matches = matchesById.get(championship.id) ?? [];
        return createChampionshipView(championship, matches, roster, gamesById);
      }),
    [championships, gamesById, matchesById, roster],
  );
}
