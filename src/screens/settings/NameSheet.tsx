import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useServices } from '../../containers/ServicesContext';
import { displayNameSchema } from '../../domain/account';
import { FormSheet } from '../../modals/FormSheet';
import { translate } from '../../translations/translate';
import { useAuthRequest } from '../auth/useAuthRequest';

const formSchema = z.object({ displayName: displayNameSchema });

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps): ReactElement {
  const { auth } = useServices();
  const { errorCode, runRequest } = useAuthRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const submitForm = (): void =>
    void handleSubmit((fields) =>
      runRequest(() => auth.updateDisplayName(fields.displayName).then(onClose)),
    )();

  return (
    <FormSheet
      title={translate('settings.name.edit')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={translate('settings.name.save')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={translate('auth.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {errorCode && <Notice tone="error" message={translate(`auth.errors.${errorCode}`)} />}
    </FormSheet>
  );
}
