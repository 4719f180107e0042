import type { ReactElement } from 'react';
import { useShowToast } from '../../../components/Toast';
import { reopenMatch } from '../../../domain/match/edits';
import { MenuSheet, type MenuItem } from '../../../modals/MenuSheet';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch, updateMatchFields } from '../../../store/matches/matchThunks';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

interface DetailMenuProps {
  view: MatchView;
  onChangeResult: () => void;
  onChangeDate: () => void;
  onClose: () => void;
}

export function DetailMenu({
  view: { match, gameName },
  onChangeResult,
  onChangeDate,
  onClose,
}: DetailMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function reopenAndScore(): void {
    // The Undo of an earlier toast would apply to a result that no longer exists.
    showToast(null);
    dispatch(updateMatch(match.id, (current, context) => reopenMatch(current, context.now)));
    navigation.replace('LiveMatch', { matchId: match.id });
  }

  function deleteWithUndo(): void {
    navigation.goBack();
    dispatch(updateMatchFields(match.id, { deleted: true }));
    showToast({
      message: translate('matches.detail.deleted'),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(updateMatchFields(match.id, { deleted: false })),
      },
    });
  }

  const resultItem: MenuItem = {
    icon: 'trophy-outline',
    label: translate('matches.detail.changeResult'),
    description: translate('matches.detail.changeResultDescription'),
    onPress: onChangeResult,
  };
  return (
    <MenuSheet
      title={gameName}
      onClose={onClose}
      items={[
        ...(match.status === 'finished' ? [resultItem] : []),
        {
          icon: 'account-edit-outline',
          label: translate('matches.edit.title'),
          description: translate('matches.detail.editDescription'),
          onPress: () => navigation.navigate('EditMatch', { matchId: match.id }),
        },
        {
          icon: 'calendar-outline',
          label: translate('matches.detail.changeDate'),
          onPress: onChangeDate,
        },
        {
          icon: 'lock-open-variant-outline',
          label: translate('matches.detail.reopen'),
          description: translate('matches.detail.reopenDescription'),
          onPress: reopenAndScore,
        },
        {
          icon: 'trash-can-outline',
          label: translate('matches.detail.delete'),
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
}
