import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { signUpSchema } from '../../domain/account';
import type { StackScreenProps } from '../../navigation/routes';
import { signUp } from '../../store/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsGuest } from '../../store/session/sessionSelectors';
import { translate } from '../../translations/translate';
import { AuthLayout } from './AuthLayout';
import { getEmailFieldProps } from './emailField';
import { useAuthRequest } from './useAuthRequest';

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const isGuest = useAppSelector(selectIsGuest);
  const { errorCode, runRequest } = useAuthRequest();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = (): void =>
    void handleSubmit((fields) => runRequest(() => dispatch(signUp(fields))))();

  return (
    <AuthLayout
      title={translate('auth.signUp')}
      message={translate(isGuest ? 'auth.guestSignUp' : 'auth.accountMessage')}
      hasPrivacyLink
      alternative={{
        question: translate('auth.haveAccount'),
        label: translate('auth.signIn'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={translate('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={translate('auth.passwordHint')}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorCode && <Notice tone="error" message={translate(`auth.errors.${errorCode}`)} />}
      <Button
        label={translate('auth.createAccount')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
