import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsGuest } from '../../store/session/sessionSelectors';
import { translate } from '../../translations/translate';
import { AuthLayout } from './AuthLayout';
import { ExpiredAccountNotice } from './ExpiredAccountNotice';
import { SignInForm } from './SignInForm';

/** Sign-in from inside the app: for a guest, and for an account whose sync needs it. */
export function SignInScreen(): ReactElement {
  const isGuest = useAppSelector(selectIsGuest);
  return (
    <AuthLayout
      title={translate('auth.signIn')}
      message={translate(isGuest ? 'auth.guestSignIn' : 'auth.accountMessage')}
    >
      <ExpiredAccountNotice />
      <SignInForm />
    </AuthLayout>
  );
}
