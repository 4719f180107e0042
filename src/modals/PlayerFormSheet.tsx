import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ColorPicker } from '../components/ColorPicker';
import { useAnnouncement } from '../components/feedback';
import { FormTextField } from '../components/FormTextField';
import { Column, Fill, Row } from '../components/layout';
import { PlayerIconPicker } from '../components/PlayerIconPicker';
import type { Player, PlayerFields } from '../domain/records/player';
import { getLeastUsedColor } from '../domain/roster/colors';
import { pickChangedFields } from '../domain/roster/formChanges';
import { createPlayerFormSchema } from '../domain/roster/formSchemas';
import { previewInitials } from '../domain/roster/initials';
import { listCanonicalRecords, type Roster } from '../domain/roster/roster';
import { translate } from '../translations/translate';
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
  /** `changes` holds only the fields that the user changed. */
  onSave: (fields: PlayerFields, changes: Partial<PlayerFields>) => void;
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
  const players = listCanonicalRecords(roster.playersById).filter(({ deleted }) => !deleted);
  const usedColors = players.map(({ color }) => color);
  // A sync can change `player` while the form is open.
  const [initialFields] = useState<PlayerFields>(() => ({
    name: player?.name ?? '',
    color: player?.color ?? getLeastUsedColor(usedColors),
    icon: player?.icon,
  }));
  const [addedName, setAddedName] = useState<string>();
  const confirmation = addedName && translate('roster.status.added', { name: addedName });
  useAnnouncement(confirmation);

  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(
      createPlayerFormSchema(roster, player && { ...player, ...initialFields }),
    ),
    defaultValues: { ...initialFields, icon: initialFields.icon ?? '' },
  });
  const name = useWatch({ control, name: 'name' });
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });

  const savePlayer = useSingleCall((fields: PlayerFields) => {
    onClose();
    onSave(fields, pickChangedFields(initialFields, fields));
  });

  function submitForm(): void {
    // After "Add another", an empty name means that the last player has been entered.
    if (addedName && name.trim() === '') onClose();
    else void handleSubmit(savePlayer)();
  }

  function saveAndResetForm(fields: PlayerFields): void {
    onSave(fields, fields);
    setAddedName(fields.name);
    reset({ name: '', color: getLeastUsedColor([...usedColors, fields.color]), icon: '' });
  }

  return (
    <FormSheet
      title={translate(player ? 'roster.editPlayer' : 'roster.newPlayer')}
      isDirty={formState.isDirty}
      actions={actions}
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
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      </Column>
      <Column $gap={6}>
        <AppText variant="label">{translate('roster.avatar')}</AppText>
        <PlayerIconPicker
          value={iconField.value ?? ''}
          initials={
            name.trim() === ''
              ? translate('roster.sampleInitials')
              : previewInitials(name, player, players)
          }
          color={colorField.value}
          onChange={iconField.onChange}
        />
      </Column>
    </FormSheet>
  );
}
