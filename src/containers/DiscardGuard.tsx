import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from '../modals/DiscardSheet';

/**
 * Asks before the user goes back from a screen with unsaved input. After saving, leave with
 * `replace` or `popTo`, which it does not block.
 */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
