import { useShowToast } from '../../components/Toast';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import { undoMatchEdit } from '../../domain/match/matchUndo';
import type { Match } from '../../domain/records/match';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { updateMatch } from '../../store/matches/matchThunks';
import { selectMatch } from '../../store/records/matchSelectors';
import { translate } from '../../translations/translate';

type SaveEdit = (edit: (match: Match, now: number) => Match, message: string) => void;

/** Returns a function that edits the current version of the match, and offers Undo in a toast. */
export function useMatchEdit(matchId: string): SaveEdit {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  return (edit, message) => {
    const before = selectMatch(store.getState(), matchId);
    const after = dispatch(updateMatch(matchId, (match, { now }) => edit(match, now)));
    if (!before || before === after) return;
    const undoEdit = updateMatch(matchId, (match, { now }) =>
      undoMatchEdit(match, before, after, now),
    );
    const action = { label: translate('common.undo'), onPress: () => dispatch(undoEdit) };
    confirmSaved(() => showToast({ message, action }));
  };
}
