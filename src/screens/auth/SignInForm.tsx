import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Column, WrappingRow } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { signInSchema } from '../../domain/account';
import { useAppNavigation } from '../../navigation/routes';
import { signIn } from '../../store/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRenewableAccount } from '../../store/session/sessionSelectors';
import { translate } from '../../translations/translate';
import { getEmailFieldProps } from './emailField';
import { useAuthRequest } from './useAuthRequest';

const LinkRow = styled(WrappingRow)`
  justify-content: space-between;
`;

export function SignInForm(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const account = useAppSelector((state) => state.session.account);
  const renewableAccount = useAppSelector(selectRenewableAccount);
  const { errorCode, runRequest } = useAuthRequest();
  const { control, handleSubmit, getValues, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: renewableAccount?.email ?? '', password: '' },
  });
  const submitForm = (): void =>
    void handleSubmit((fields) =>
      runRequest(async () => {
        await dispatch(signIn(fields));
        // Any other sign-in replaces the navigator.
        if (account && navigation.isFocused()) navigation.goBack();
      }),
    )();

  return (
    <Column $gap={12}>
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
      <Column $gap={4}>
        <Button
          label={translate('auth.signIn')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
        <LinkRow>
          <Button
            variant="link"
            label={translate('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
          {!account && (
            <Button
              variant="link"
              label={translate('auth.signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
          )}
        </LinkRow>
      </Column>
    </Column>
  );
}
