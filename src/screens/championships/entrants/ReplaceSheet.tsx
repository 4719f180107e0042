import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/Toast';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getEntrantName } from '../../../formatters/championshipText';
import { Sheet } from '../../../modals/Sheet';
import { replaceInChampionship, restoreEntrants } from '../../../store/championships/entrantThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';

interface ReplaceSheetProps {
  view: ChampionshipView;
  entrantId: string;
  replacementId: string;
  onClose: () => void;
}

export function ReplaceSheet({
  view: { championship, roster },
  entrantId,
  replacementId,
  onClose,
}: ReplaceSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const names = {
    name: getEntrantName(roster, entrantId),
    replacement: getEntrantName(roster, replacementId),
  };

  function confirmReplacement(): void {
    onClose();
    dispatch(replaceInChampionship(championship.id, entrantId, replacementId));
    showToast({
      message: translate('championships.replace.done', names),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(restoreEntrants(championship, [entrantId])),
      },
    });
  }

  return (
    <Sheet
      title={translate('championships.replace.title', names)}
      onClose={onClose}
      footer={
        <Button
          label={translate('championships.replace.confirm', names)}
          onPress={confirmReplacement}
        />
      }
    >
      <AppText color="textSecondary">{translate('championships.replace.message', names)}</AppText>
    </Sheet>
  );
}
