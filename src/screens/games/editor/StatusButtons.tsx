import { useState, type ReactElement } from 'react';
import { useStatusActions } from '../../../containers/useStatusActions';
import type { Game } from '../../../domain/records/game';
import { getGameName } from '../../../formatters/gameText';
import { ActionButtons } from '../../../modals/ActionButtons';
import { DiscardSheet } from '../../../modals/DiscardSheet';
import type { MenuItem } from '../../../modals/MenuSheet';
import { useSingleCall } from '../../../modals/useSingleCall';

interface StatusButtonsProps {
  game: Game;
  isDirty: boolean;
  onLeave: () => void;
}

/** Archive and Delete. Both leave the editor, so they ask before they discard an edit. */
export function StatusButtons({ game, isDirty, onLeave }: StatusButtonsProps): ReactElement {
  const getStatusActions = useStatusActions('games');
  const [pendingAction, setPendingAction] = useState<MenuItem | null>(null);

  const runAction = useSingleCall((action: MenuItem) => {
    setPendingAction(null);
    onLeave();
    action.onPress();
  });
  const actions = getStatusActions({ ...game, name: getGameName(game) }).map((action) => ({
    ...action,
    onPress: () => (isDirty ? setPendingAction(action) : runAction(action)),
  }));

  return (
    <>
      <ActionButtons actions={actions} />
      {pendingAction && (
        <DiscardSheet
          onConfirm={() => runAction(pendingAction)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
