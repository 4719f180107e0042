import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getEntrantName } from '../../../formatters/championshipText';
import { describeWithdrawal } from '../../../formatters/entrantText';
import { Sheet } from '../../../modals/Sheet';
import { withdrawFromChampionship } from '../../../store/championships/entrantThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';

const SentenceRow = styled(Row)`
  padding: 12px 14px;
`;

interface WithdrawSheetProps {
  view: ChampionshipView;
  entrantId: string;
  onClose: () => void;
}

export function WithdrawSheet({ view, entrantId, onClose }: WithdrawSheetProps): ReactElement {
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
          <SentenceRow key={sentence} $gap={10}>
            <Icon name="arrow-right" size={18} color="textMuted" />
            <AppText>{sentence}</AppText>
          </SentenceRow>
        ))}
      </ListCard>
    </Sheet>
  );
}
