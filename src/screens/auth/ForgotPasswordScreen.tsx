import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { signInSchema } from '../../domain/account';
import type { StackScreenProps } from '../../navigation/routes';
import { getAuthErrorCode } from '../../services/auth';
import { getLanguageTag, translate } from '../../translations/translate';
import { AuthLayout } from './AuthLayout';
import { getEmailFieldProps } from './emailField';

const formSchema = signInSchema.pick({ email: true });

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { auth, logger } = useServices();
  const [outcome, setOutcome] = useState<'sent' | 'offline' | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });

  async function sendLink({ email }: { email: string }): Promise<void> {
    setOutcome(null);
    try {
      await auth.sendPasswordReset(email, getLanguageTag());
      setOutcome('sent');
    } catch (error) {
      logger.error('sendPasswordReset failed', error);
      // Every response of the server gets the same message, so that none reveals who has an account.
      setOutcome(getAuthErrorCode(error) === 'network' ? 'offline' : 'sent');
    }
  }
  const submitForm = (): void => void handleSubmit(sendLink)();

  return (
    <AuthLayout
      title={translate('auth.resetTitle')}
      message={translate('auth.resetMessage')}
      alternative={{
        question: translate('auth.rememberPassword'),
        label: translate('auth.signIn'),
        onPress: () => navigation.goBack(),
      }}
    >
      <FormTextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {outcome === 'sent' && <Notice tone="success" message={translate('auth.linkSent')} />}
      {outcome === 'offline' && <Notice tone="error" message={translate('auth.errors.network')} />}
      <Button
        label={translate('auth.sendLink')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
