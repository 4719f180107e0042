import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { currentPasswordSchema } from '../../domain/account';
import { Sheet } from '../../modals/Sheet';
import { getAccountErrorCode } from '../../services/accountFunctions';
import { AuthError } from '../../services/auth';
import { deleteAccount } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate, translateFormError } from '../../translations/translate';
import { useUnmountSignal } from './useUnmountSignal';

const formSchema = z.object({ password: currentPasswordSchema });

interface DeleteAccountSheetProps {
  email: string;
  onClose: () => void;
}

export function DeleteAccountSheet({ email, onClose }: DeleteAccountSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { auth, logger } = useServices();
  const getUnmountSignal = useUnmountSignal();
  // A retry skips the password: a failed attempt may have deleted the Auth user already.
  const [isVerified, setIsVerified] = useState(false);
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const { isSubmitting } = formState;
  const requestError = translateFormError(formState.errors.root);

  function showError(error: unknown): void {
    if (error instanceof AuthError && error.code === 'invalidCredentials') {
      setError('password', { message: 'settings.password.incorrect' });
    } else if (error instanceof AuthError) {
      setError('root', { message: `auth.errors.${error.code}` });
    } else if (getAccountErrorCode(error) === 'unknown') {
      setError('root', { message: 'settings.deletion.failed' });
    } else {
      setIsVerified(false);
      setValue('password', '');
      setError('password', { message: 'settings.deletion.passwordAgain' });
    }
  }

  async function confirmDeletion({ password }: z.infer<typeof formSchema>): Promise<void> {
    try {
      if (!isVerified) await auth.reauthenticate(password);
      if (getUnmountSignal().aborted) return;
      setIsVerified(true);
      await dispatch(deleteAccount());
    } catch (error) {
      logger.error('deleteAccount failed', error);
      showError(error);
    }
  }

  return (
    <Sheet
      title={translate('settings.deletion.title')}
      // Once the function is called, it completes without the sheet.
      titleAction={
        isSubmitting ? (
          <Button variant="link" label={translate('common.close')} onPress={onClose} />
        ) : undefined
      }
      onClose={onClose}
      footer={
        <>
          {!!requestError && <Notice tone="error" message={requestError} />}
          <Button
            variant="danger"
            label={translate('settings.deletion.confirm')}
            isBusy={isSubmitting}
            onPress={() => void handleSubmit(confirmDeletion)()}
          />
        </>
      }
    >
      <Notice tone="warning" message={translate('settings.deletion.warning', { email })} />
      <AppText color="textSecondary">{translate('settings.deletion.exportHint')}</AppText>
      <FormTextField
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={translate('settings.deletion.passwordHint')}
        isPassword
        readOnly={isVerified}
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Sheet>
  );
}
