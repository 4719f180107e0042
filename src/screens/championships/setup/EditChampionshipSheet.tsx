import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { championshipNameSchema } from '../../../domain/championship/setup';
import type { Championship } from '../../../domain/records/championship';
import { FormSheet } from '../../../modals/FormSheet';
import { updateChampionship } from '../../../store/championships/championshipThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate, translateFormError } from '../../../translations/translate';
import { ScoringFields } from './ScoringFields';

interface EditChampionshipSheetProps {
  championship: Championship;
  onClose: () => void;
}

/** The entrants and the format cannot change, because the fixtures are derived from them. */
export function EditChampionshipSheet({
  championship,
  onClose,
}: EditChampionshipSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useState(championship.name);
  const [scoring, setScoring] = useState(championship.scoring);
  const parsedName = championshipNameSchema.safeParse(name);

  function saveChanges(): void {
    if (!parsedName.success) return;
    onClose();
    dispatch(updateChampionship(championship.id, { name: parsedName.data, scoring }));
  }

  return (
    <FormSheet
      title={translate('championships.menu.edit')}
      isDirty={name !== championship.name || scoring !== championship.scoring}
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
        onChangeText={setName}
        error={translateFormError(parsedName.error?.issues[0])}
      />
      <ScoringFields fields={{ ...championship, scoring }} onChange={setScoring} />
    </FormSheet>
  );
}
