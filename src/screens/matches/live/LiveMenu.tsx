import type { ReactElement } from 'react';
import { useShowToast } from '../../../components/Toast';
import { abandonMatch, editMatch, reopenMatch } from '../../../domain/match/edits';
import { hasEntries } from '../../../domain/match/roundEdits';
import { getCountedRounds, type Match } from '../../../domain/records/match';
import { MenuSheet, type MenuItem } from '../../../modals/MenuSheet';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch } from '../../../store/matches/matchThunks';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

type MatchEdit = (match: Match, now: number) => Match;

interface LiveMenuProps {
  view: MatchView;
  onFinish: () => void;
  onClose: () => void;
}

export function LiveMenu({
  view: { match, gameName },
  onFinish,
  onClose,
}: LiveMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const matchId = match.id;

  function editWithUndo(message: string, edit: MatchEdit, undoEdit: MatchEdit): void {
    const applyEdit = (matchEdit: MatchEdit): Match =>
      dispatch(updateMatch(matchId, (current, { now }) => matchEdit(current, now)));
    applyEdit(edit);
    showToast({
      message,
      action: { label: translate('common.undo'), onPress: () => applyEdit(undoEdit) },
    });
  }

  const abandonItem: MenuItem = {
    icon: 'close-circle-outline',
    label: translate('matches.live.abandon'),
    description: translate('matches.live.abandonDescription'),
    isDestructive: true,
    onPress: () => editWithUndo(translate('matches.live.abandoned'), abandonMatch, reopenMatch),
  };
  const cancelItem: MenuItem = {
    icon: 'trash-can-outline',
    label: translate('matches.live.cancel'),
    description: translate(
      match.fixtureId ? 'matches.live.cancelFixtureDescription' : 'matches.live.cancelDescription',
    ),
    isDestructive: true,
    onPress: () => {
      navigation.goBack();
      editWithUndo(
        translate('matches.live.cancelled'),
        (current, now) => editMatch(current, { deleted: true }, now),
        (current, now) => editMatch(current, { deleted: false }, now),
      );
    },
  };

  return (
    <MenuSheet
      title={gameName}
      onClose={onClose}
      items={[
        { icon: 'flag-checkered', label: translate('matches.live.finish'), onPress: onFinish },
        {
          icon: 'pencil-outline',
          label: translate('matches.live.editMatch'),
          onPress: () => navigation.navigate('EditMatch', { matchId }),
        },
        {
          icon: 'television',
          label: translate('matches.live.bigScreen'),
          onPress: () => navigation.navigate('BigScreen', { matchId }),
        },
        abandonItem,
        ...(getCountedRounds(match).some(hasEntries) ? [] : [cancelItem]),
      ]}
    />
  );
}
