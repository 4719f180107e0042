import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SIGNED_NUMBER_KEYBOARD } from '../../../components/keyboards';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { parseOptionalInteger } from '../../../domain/integers';
import { MAX_RECORDED_TOTAL } from '../../../domain/limits';
import { getInitialTotal, getLastPlacedTotal } from '../../../domain/match/startingTotals';
import type { Match } from '../../../domain/records/match';
import { formatNumber } from '../../../formatters/format';
import { FormSheet } from '../../../modals/FormSheet';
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

  const minimum = match.ruleSnapshot.allowNegative ? -MAX_RECORDED_TOTAL : 0;
  const typedTotal = parseOptionalInteger(text, minimum, MAX_RECORDED_TOTAL) ?? NaN;
  const initialTotal = getInitialTotal(match.ruleSnapshot);
  const lastTotal = getLastPlacedTotal(match, participantKey) ?? initialTotal;
  const rangeError = translate('validation.wholeNumberRange', {
    minimum: formatNumber(minimum),
    maximum: formatNumber(MAX_RECORDED_TOTAL),
  });

  function submitTypedTotal(): void {
    setHasTriedToSave(true);
    if (!Number.isNaN(typedTotal)) selectTotal(typedTotal);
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
        {lastTotal !== initialTotal && renderOption(lastTotal, translate('matches.edit.startLast'))}
      </ListCard>
      <TextField
        label={translate('matches.edit.startTyped')}
        keyboardType={minimum < 0 ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
        returnKeyType="done"
        value={text}
        error={hasTriedToSave && Number.isNaN(typedTotal) ? rangeError : undefined}
        onChangeText={setText}
        onSubmitEditing={submitTypedTotal}
      />
    </FormSheet>
  );
}
