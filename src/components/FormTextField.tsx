import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { translateFormError } from '../translations/translate';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null>;
  /** Shown while the value is `null`, which stands for a translated text that has not been edited. */
  translatedValue?: string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  translatedValue,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? translatedValue}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFormError(fieldState.error)}
      {...fieldProps}
    />
  );
}
