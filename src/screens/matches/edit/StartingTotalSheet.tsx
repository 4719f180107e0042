import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { getInitialTotal, getLastRankedTotal } from '../../../domain/match/startingTotals';
import type { Match } from '../../../domain/records/match';
import { formatNumber } from '../../../formatters/format';
import { FormSheet } from '../../../modals/FormSheet';
import { getTotalInput } from '../../../modals/totalInput';
import { useSingleCall } from '../../../modals/useSingleCall';
import { translate } from '../../../translations/translate';

interface StartingTotalSheetProps {
  match: Match;
  name: string;
  /** Absent for a participant who is about to join. */
  participantKey?: string;
  onSelect: (startingTotal: number) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function StartingTotalSheet({
  match,
  name,
  participantKey,
  onSelect,
  onClose,
}: StartingTotalSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const selectTotal = useSingleCall((total: number) => {
    onClose();
    onSelect(total);
  });

  const { keyboardType, parseTotal, rangeError } = getTotalInput(match.ruleSnapshot);
  const typedTotal = parseTotal(text);
  const isValid = typedTotal !== null && !Number.isNaN(typedTotal);
  const initialTotal = getInitialTotal(match.ruleSnapshot);
  const lastRankedTotal = getLastRankedTotal(match, participantKey) ?? initialTotal;

  function submitTypedTotal(): void {
    setHasTriedToSave(true);
    if (isValid) selectTotal(typedTotal);
  }

  function renderOption(total: number, description: string): ReactElement {
    return (
      <ListRow
        title={formatNumber(total)}
        subtitle={description}
        trailing={<Icon name="chevron-right" />}
        onPress={() => selectTotal(total)}
      />
    );
  }

  return (
    <FormSheet
      title={translate('matches.edit.startTitle', { name })}
      isDirty={text !== ''}
      onClose={onClose}
      footer={
        text !== '' && (
          <Button label={translate('matches.edit.startSave')} onPress={submitTypedTotal} />
        )
      }
    >
      <ListCard>
        {renderOption(initialTotal, translate('matches.edit.startInitial'))}
        {lastRankedTotal !== initialTotal &&
          renderOption(lastRankedTotal, translate('matches.edit.startLast'))}
      </ListCard>
      <TextField
        label={translate('matches.edit.startTyped')}
        keyboardType={keyboardType}
        returnKeyType="done"
        value={text}
        error={hasTriedToSave && !isValid ? rangeError : undefined}
        onChangeText={setText}
        onSubmitEditing={submitTypedTotal}
      />
    </FormSheet>
  );
}
