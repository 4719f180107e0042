import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { useShowToast } from '../../../components/Toast';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getEntrantName } from '../../../formatters/championshipText';
import { describeWithdrawal } from '../../../formatters/entrantText';
import { Sheet } from '../../../modals/Sheet';
import {
  replaceInChampionship,
  restoreEntrants,
  withdrawFromChampionship,
} from '../../../store/championships/entrantThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';

const Consequence = styled(Row)`
  padding: 12px 14px;
`;

interface EntrantChangeProps {
  view: ChampionshipView;
  entrantId: string;
  onClose: () => void;
}

export function WithdrawSheet({ view, entrantId, onClose }: EntrantChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const name = getEntrantName(view.roster, entrantId);

  function confirmWithdrawal(): void {
    onClose();
    dispatch(withdrawFromChampionship(view.championship.id, entrantId));
  }

  return (
    <Sheet
      title={translate('championships.withdraw.title', { name })}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={translate('championships.withdraw.confirm', { name })}
          onPress={confirmWithdrawal}
        />
      }
    >
      <ListCard>
        {describeWithdrawal(view, entrantId).map((sentence) => (
          <Consequence key={sentence} $gap={10}>
            <Icon name="arrow-right" size={18} color="textMuted" />
            <AppText>{sentence}</AppText>
          </Consequence>
        ))}
      </ListCard>
    </Sheet>
  );
}

export function ReplaceSheet({
  view: { championship, roster },
  entrantId,
  replacementId,
  onClose,
}: EntrantChangeProps & { replacementId: string }): ReactElement {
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
