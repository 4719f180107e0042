import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { signInSchema } from '../../domain/account';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { translate } from '../../translations/translate';
import { AuthLayout } from './AuthLayout';
import { getEmailFieldProps } from './emailField';
import { useAuthRequest } from './useAuthRequest';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { auth } = useServices();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const { errorCode, runRequest } = useAuthRequest();
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = (): void =>
    void handleSubmit((fields) => runRequest(() => auth.signIn(fields)))();

  return (
    <AuthLayout
      title={translate('auth.signIn')}
      alternative={{
        question: translate('auth.newHere'),
        label: translate('auth.signUp'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      {hasExpired && <Notice tone="warning" message={translate('auth.errors.sessionExpired')} />}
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
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorCode && <Notice tone="error" message={translate(`auth.errors.${errorCode}`)} />}
      <Button
        label={translate('auth.signIn')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="link"
        label={translate('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </AuthLayout>
  );
}
