import type { TextFieldProps } from '../../components/TextField';
import { translate } from '../../translations/translate';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: translate('auth.email'),
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
