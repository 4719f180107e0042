import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ColorPicker } from '../components/ColorPicker';
import { useAnnouncement } from '../components/feedback';
import { FormTextField } from '../components/FormTextField';
import { Column, Fill, Row } from '../components/layout';
import type { Player, PlayerFields } from '../domain/records/player';
import { getLeastUsedColor } from '../domain/roster/colors';
import { createPlayerFormSchema } from '../domain/roster/formSchemas';
import { listKeptRecords, type Roster } from '../domain/roster/roster';
import { translate } from '../translations/translate';
import { ActionButtons } from './ActionButtons';
import { FormSheet } from './FormSheet';
import type { MenuItem } from './MenuSheet';
import { useSingleCall } from './useSingleCall';

interface PlayerFormSheetProps {
  roster: Roster;
  /** The player to edit; absent for a new one. */
  player?: Player;
  /** Buttons below the fields, such as Archive. */
  actions?: readonly MenuItem[];
  /** Offers to save and stay open for the next player. */
  canAddAnother?: boolean;
  onSave: (fields: PlayerFields) => void;
  /** Also called before an action, and before `onSave` unless another player follows. */
  onClose: () => void;
}

export function PlayerFormSheet({
  roster,
  player,
  actions,
  canAddAnother = false,
  onSave,
  onClose,
}: PlayerFormSheetProps): ReactElement {
  const usedColors = listKeptRecords(roster.playersById).flatMap(({ deleted, color }) =>
    deleted ? [] : [color],
  );
  const [confirmation, setConfirmation] = useState<string>();
  useAnnouncement(confirmation);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createPlayerFormSchema(roster, player)),
    defaultValues: {
      name: player?.name ?? '',
      color: player?.color ?? getLeastUsedColor(usedColors),
    },
  });
  const savePlayer = useSingleCall((fields: PlayerFields) => {
    onClose();
    onSave(fields);
  });
  const submitForm = (): void => void handleSubmit(savePlayer)();

  function saveAndResetForm(fields: PlayerFields): void {
    onSave(fields);
    setConfirmation(translate('roster.status.added', { name: fields.name }));
    reset({ name: '', color: getLeastUsedColor([...usedColors, fields.color]) });
  }

  return (
    <FormSheet
      title={translate(player ? 'roster.editPlayer' : 'roster.newPlayer')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          {canAddAnother && (
            <Fill>
              <Button
                variant="secondary"
                label={translate('roster.addAnother')}
                onPress={() => void handleSubmit(saveAndResetForm)()}
              />
            </Fill>
          )}
          <Fill>
            <Button label={translate('roster.savePlayer')} onPress={submitForm} />
          </Fill>
        </Row>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('roster.name')}
        hint={confirmation}
        autoFocus={!player}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Column $gap={6}>
        <AppText variant="label">{translate('roster.color')}</AppText>
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
      </Column>
      {actions && <ActionButtons actions={actions} onBeforeAction={onClose} />}
    </FormSheet>
  );
}
