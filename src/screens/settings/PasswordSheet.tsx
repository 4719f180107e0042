import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { currentPasswordSchema, newPasswordSchema } from '../../domain/account';
import { FormSheet } from '../../modals/FormSheet';
import { getAuthErrorCode } from '../../services/auth';
import { translate, translateFormError } from '../../translations/translate';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { auth, logger } = useServices();
  const showToast = useShowToast();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const requestError = translateFormError(formState.errors.root);

  async function changePassword(fields: z.infer<typeof formSchema>): Promise<void> {
    try {
      await auth.reauthenticate(fields.currentPassword);
      await auth.updatePassword(fields.newPassword);
      // The change revokes every earlier sign-in, and the functions check the token's sign-in time.
      await auth
        .reauthenticate(fields.newPassword)
        .catch((error: unknown) => logger.error('reauthenticate failed', error));
      showToast({ message: translate('settings.password.changed') });
      onClose();
    } catch (error) {
      logger.error('The password change failed', error);
      const code = getAuthErrorCode(error);
      if (code === 'invalidCredentials') {
        setError('currentPassword', { message: 'settings.password.incorrect' });
      } else {
        const field = code === 'weakPassword' ? 'newPassword' : 'root';
        setError(field, { message: `auth.errors.${code}` });
      }
    }
  }
  const submitForm = (): void => void handleSubmit(changePassword)();

  return (
    <FormSheet
      title={translate('settings.password.change')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {!!requestError && <Notice tone="error" message={requestError} />}
          <Button
            label={translate('settings.password.save')}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={translate('settings.password.current')}
        isPassword
        autoFocus
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={translate('settings.password.new')}
        hint={translate('auth.passwordHint')}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
