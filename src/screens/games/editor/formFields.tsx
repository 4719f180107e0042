import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { FormTextField, type FormTextFieldProps } from '../../../components/FormTextField';
import { SIGNED_NUMBER_KEYBOARD } from '../../../components/keyboards';
import { ListRow } from '../../../components/ListRow';
import { RadioMark } from '../../../components/RadioMark';
import { SwitchRow } from '../../../components/SwitchRow';
import type { GameForm } from '../../../domain/games/gameForm';
import type { GameFields } from '../../../domain/records/game';
import type { en } from '../../../translations/en';
import { translate } from '../../../translations/translate';

type EditorMessages = typeof en.games.editor;

export type GameFormControl = Control<GameForm, unknown, GameFields>;

/** `form` holds the current values of `control`. */
export interface FormSectionProps {
  control: GameFormControl;
  form: GameForm;
}

/** Lays out the text fields of a card side by side. */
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

const GroupTitle = styled.View`
  padding: 12px 14px 0;
`;

type ControlledFieldProps = FormTextFieldProps<GameForm, GameFields>;

export function ControlledField(props: ControlledFieldProps): ReactElement {
  return <FormTextField returnKeyType="done" {...props} />;
}

interface SettingFieldProps extends Omit<ControlledFieldProps, 'label' | 'hint'> {
  label: keyof EditorMessages['fields'];
  hint?: keyof EditorMessages['hints'];
}

/** One field of a `FieldRow`, for a number unless `keyboardType` says otherwise. */
export function SettingField({ label, hint, ...fieldProps }: SettingFieldProps): ReactElement {
  return (
    <FieldSlot>
      <ControlledField
        label={translate(`games.editor.fields.${label}`)}
        hint={hint && translate(`games.editor.hints.${hint}`)}
        placeholder={translate('games.editor.noValue')}
        keyboardType="number-pad"
        autoCorrect={false}
        selectTextOnFocus
        {...fieldProps}
      />
    </FieldSlot>
  );
}

/** For negative numbers and for lists, which need a minus sign and commas. */
export function SignedField(props: SettingFieldProps): ReactElement {
  return <SettingField keyboardType={SIGNED_NUMBER_KEYBOARD} {...props} />;
}

interface SwitchFieldProps {
  control: GameFormControl;
  name: FieldPathByValue<GameForm, boolean>;
  label: keyof EditorMessages['fields'] & keyof EditorMessages['hints'];
}

export function SwitchField({ control, name, label }: SwitchFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <SwitchRow
      title={translate(`games.editor.fields.${label}`)}
      subtitle={translate(`games.editor.hints.${label}`)}
      value={value}
      onChange={onChange}
    />
  );
}

interface RadioFieldProps {
  control: GameFormControl;
  name: FieldPathByValue<GameForm, string>;
  title?: string;
  options: { value: string; label: string; hint?: string }[];
}

export function RadioField({ control, name, title, options }: RadioFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <>
      {title !== undefined && (
        <GroupTitle>
          <AppText variant="small" weight="semibold" color="textSecondary">
            {title}
          </AppText>
        </GroupTitle>
      )}
      {options.map(({ value, label, hint }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === field.value}
          accessibilityLabel={label}
          title={label}
          subtitle={hint}
          leading={<RadioMark isChecked={value === field.value} />}
          onPress={() => field.onChange(value)}
        />
      ))}
    </>
  );
}
