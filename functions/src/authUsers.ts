import { FirebaseAuthError, type Auth, type DecodedIdToken } from 'firebase-admin/auth';

type AuthUserStatus = 'valid' | 'revoked' | 'disabled' | 'deleted';

/**
 * An ID token stays valid for up to an hour after its Auth user is disabled or deleted, or after a
 * password change has revoked every earlier sign-in.
 */
export async function getAuthUserStatus(
  auth: Auth,
  token: Pick<DecodedIdToken, 'uid' | 'auth_time'>,
): Promise<AuthUserStatus> {
  try {
    const { disabled, tokensValidAfterTime = 0 } = await auth.getUser(token.uid);
    if (disabled) return 'disabled';
    return token.auth_time * 1_000 < new Date(tokensValidAfterTime).getTime() ? 'revoked' : 'valid';
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')
      return 'deleted';
    throw error;
  }
}
