import type { ReactElement } from 'react';
import { useShowToast } from '../../components/Toast';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import { findChampionshipOverlap } from '../../domain/championship/overlap';
import { getProfile } from '../../domain/roster/profiles';
import type { MenuItem } from '../../modals/MenuSheet';
import { PlayerFormSheet } from '../../modals/PlayerFormSheet';
import { TeamFormSheet } from '../../modals/TeamFormSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAllChampionships } from '../../store/records/recordSelectors';
import { selectResolvedRoster } from '../../store/roster/rosterSelectors';
import { addPlayer, addTeam, updateCompetitor } from '../../store/roster/rosterThunks';
import { translate } from '../../translations/translate';

interface CompetitorFormProps {
  collection: 'players' | 'teams';
  /** The player or team to edit; absent for a new one. */
  recordId?: string;
  /** Buttons below the fields, such as Archive. */
  actions?: readonly MenuItem[];
  onClose: () => void;
}

/** Connects the player form or the team form to the store. */
export function CompetitorForm({
  collection,
  recordId = '',
  actions,
  onClose,
}: CompetitorFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const roster = useAppSelector(selectResolvedRoster);
  const championships = useAppSelector(selectAllChampionships);

  // In a long or searched list, the new row can be out of view.
  function confirmAddition({ name }: { name: string }): void {
    confirmSaved(() => showToast({ message: translate('roster.status.added', { name }) }));
  }

  function describeOverlap(memberIds: string[]): string | undefined {
    const overlap = findChampionshipOverlap(championships, roster, recordId, memberIds);
    if (!overlap) return undefined;
    return translate('roster.validation.championshipOverlap', {
      player: getProfile(roster, overlap.playerId).name,
      team: getProfile(roster, overlap.otherTeamId).name,
      championship: overlap.championship.name,
    });
  }

  if (collection === 'players') {
    const player = roster.playersById.get(recordId);
    return (
      <PlayerFormSheet
        roster={roster}
        player={player}
        canAddAnother={!player}
        actions={actions}
        onSave={(fields, changes) => {
          if (player) dispatch(updateCompetitor('players', player.id, changes));
          else confirmAddition(dispatch(addPlayer(fields)));
        }}
        onClose={onClose}
      />
    );
  }

  const team = roster.teamsById.get(recordId);
  return (
    <TeamFormSheet
      roster={roster}
      team={team}
      actions={actions}
      findMembersError={describeOverlap}
      onCreatePlayer={(fields) => dispatch(addPlayer(fields))}
      onSave={(fields, changes) => {
        if (team) dispatch(updateCompetitor('teams', team.id, changes));
        else confirmAddition(dispatch(addTeam(fields)));
      }}
      onClose={onClose}
    />
  );
}
