import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import styled from 'styled-components/native';
import { FormTextField } from '../../components/FormTextField';
import { SIGNED_NUMBER_KEYBOARD } from '../../components/keyboards';
import { SwitchRow } from '../../components/SwitchRow';
import type { TextFieldProps } from '../../components/TextField';
import type { GameForm } from '../../domain/games/gameForm';
import type { GameFields } from '../../domain/records/game';
import { translate } from '../../translations/translate';

export type GameFormControl = Control<GameForm, unknown, GameFields>;

/** Lays out the number fields of a card side by side. */
export const FieldRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
  padding: 12px 14px;
`;

const FieldSlot = styled.View`
  flex-grow: 1;
  flex-basis: 120px;
`;

interface NumberFieldProps extends Pick<TextFieldProps, 'hint' | 'keyboardType' | 'placeholder'> {
  control: GameFormControl;
  name: Exclude<FieldPathByValue<GameForm, string> & keyof GameForm, 'name' | 'kind' | 'winRule'>;
}

export function NumberField({ name, ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <FieldSlot>
      <FormTextField
        name={name}
        label={translate(`games.editor.fields.${name}`)}
        placeholder={translate('games.editor.noValue')}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        {...fieldProps}
      />
    </FieldSlot>
  );
}

interface SwitchFieldProps {
  control: GameFormControl;
  name: FieldPathByValue<GameForm, boolean> & keyof GameForm;
}

export function SwitchField({ control, name }: SwitchFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <SwitchRow
      title={translate(`games.editor.fields.${name}`)}
      subtitle={translate(`games.editor.hints.${name}`)}
      value={value}
      onChange={onChange}
    />
  );
}
