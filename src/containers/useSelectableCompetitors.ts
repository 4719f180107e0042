import type { MatchMode } from '../domain/records/match';
import type { Player } from '../domain/records/player';
import type { Team } from '../domain/records/team';
import { useAppSelector } from '../store/hooks';
import { selectSelectablePlayers, selectSelectableTeams } from '../store/records/recordSelectors';

export function useSelectableCompetitors(mode: MatchMode): readonly (Player | Team)[] {
  return useAppSelector((state) =>
    mode === 'teams' ? selectSelectableTeams(state) : selectSelectablePlayers(state),
  );
}
