import type { ReactElement } from 'react';
import { useShowToast } from '../../components/Toast';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import { PlayerFormSheet } from '../../modals/PlayerFormSheet';
import { TeamFormSheet } from '../../modals/TeamFormSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectResolvedRoster } from '../../store/roster/rosterSelectors';
import { addPlayer, addTeam, updateRecord } from '../../store/roster/rosterThunks';
import { translate } from '../../translations/translate';
import { useStatusActions } from '../../containers/useStatusActions';

interface CompetitorFormProps {
  collection: 'players' | 'teams';
  /** The player or team to edit; absent for a new one. */
  recordId?: string;
  onClose: () => void;
}

/** Connects the player form or the team form to the store. */
export function CompetitorForm({
  collection,
  recordId = '',
  onClose,
}: CompetitorFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const roster = useAppSelector(selectResolvedRoster);
  const getStatusActions = useStatusActions(collection);

  // In a long or searched list, the new row can be out of view.
  function confirmAddition({ name }: { name: string }): void {
    confirmSaved(() => showToast({ message: translate('roster.status.added', { name }) }));
  }

  if (collection === 'players') {
    const player = roster.playersById.get(recordId);
    return (
      <PlayerFormSheet
        roster={roster}
        player={player}
        canAddAnother={!player}
        actions={player && getStatusActions(player)}
        onSave={(fields) => {
          if (player) dispatch(updateRecord('players', player.id, fields));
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
      actions={team && getStatusActions(team)}
      onCreatePlayer={(fields) => dispatch(addPlayer(fields))}
      onSave={(fields) => {
        if (team) dispatch(updateRecord('teams', team.id, fields));
        else confirmAddition(dispatch(addTeam(fields)));
      }}
      onClose={onClose}
    />
  );
}
