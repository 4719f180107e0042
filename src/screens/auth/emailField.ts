import type { TextFieldProps } from '../../components/TextField';
import { translate } from '../../translations/translate';

export function getEmailFieldProps(): TextFieldProps {
  return {
    label: translate('auth.email'),
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}
