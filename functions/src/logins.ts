import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** An ID token stays valid for up to an hour after its login is disabled or deleted. */
export async function getLoginStatus(
  auth: Auth,
  uid: string,
): Promise<'enabled' | 'disabled' | 'deleted'> {
  try {
    return (await auth.getUser(uid)).disabled ? 'disabled' : 'enabled';
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')
      return 'deleted';
    throw error;
  }
}
