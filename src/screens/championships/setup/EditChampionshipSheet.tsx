import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { TextField } from '../../../components/TextField';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { championshipNameSchema, getRoundCountRange } from '../../../domain/championship/setup';
import { FormSheet } from '../../../modals/FormSheet';
import {
  updateSettings,
  type ChampionshipSettings,
} from '../../../store/championships/championshipThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate, translateFormError } from '../../../translations/translate';
import { ScoringFields } from './ScoringFields';
import { StepperRow } from './StepperRow';

interface EditChampionshipSheetProps {
  view: ChampionshipView;
  onClose: () => void;
}

/** Of the format, only the number of rounds can change, because the fixtures are derived from it. */
export function EditChampionshipSheet({
  view: { championship, progress },
  onClose,
}: EditChampionshipSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  // Holds only what the user changed, so that saving keeps another device's edits.
  const [changes, setChanges] = useState<ChampionshipSettings>({});
  const addChanges = (newChanges: ChampionshipSettings): void =>
    setChanges({ ...changes, ...newChanges });
  const { name, scoring, format } = { ...championship, ...changes };
  const parsedName = championshipNameSchema.safeParse(name);

  function saveChanges(): void {
    if (!parsedName.success) return;
    onClose();
    dispatch(
      updateSettings(championship.id, {
        ...changes,
        ...(changes.name && { name: parsedName.data }),
      }),
    );
  }

  return (
    <FormSheet
      title={translate('championships.menu.edit')}
      isDirty={Object.keys(changes).length > 0}
      onClose={onClose}
      footer={
        <Button
          label={translate('common.save')}
          isDisabled={!parsedName.success}
          onPress={saveChanges}
        />
      }
    >
      <TextField
        label={translate('championships.form.name')}
        autoCapitalize="words"
        value={name}
        onChangeText={(text) => addChanges({ name: text })}
        error={translateFormError(parsedName.error?.issues[0])}
      />
      {'roundCount' in format && (
        <ListCard>
          <StepperRow
            label={translate('championships.form.roundCount')}
            value={format.roundCount}
            range={{
              ...getRoundCountRange(progress.entrants.activeIds.length),
              minimum: Math.max(1, progress.rounds.length),
            }}
            onChange={(roundCount) => addChanges({ format: { ...format, roundCount } })}
          />
        </ListCard>
      )}
      <ScoringFields
        fields={{ ...championship, entrantIds: progress.entrants.allIds, scoring }}
        onChange={(value) => addChanges({ scoring: value })}
      />
    </FormSheet>
  );
}
