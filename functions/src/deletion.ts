import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getLoginStatus } from './logins';
import { createRefusal } from './refusals';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

/**
 * Every step is idempotent, and the user can sign in for as long as any record is left, so a
 * repeated call completes an interrupted one.
 */
export async function deleteAccountAndLogin(
  account: DocumentReference,
  auth: Auth,
  signInTimeSeconds: number,
  now: number,
): Promise<void> {
  const status = await getLoginStatus(auth, { uid: account.id, auth_time: signInTimeSeconds });
  if (status === 'revoked' || status === 'disabled')
    throw createRefusal('sessionExpired', `Login "${account.id}" is ${status}`);
  const hasLogin = status === 'valid';
  const signInAgeMs = now - signInTimeSeconds * 1_000;
  if (hasLogin && signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal(
      'recentSignInRequired',
      `The last sign-in was ${signInAgeMs} ms ago; the maximum is ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }

  // The rules refuse every commit from here on, so no device uploads its records again.
  await account.set({ isDeleting: true });
  for (const collection of await account.listCollections())
    await account.firestore.recursiveDelete(collection);
  if (hasLogin) await auth.deleteUser(account.id);
  await account.delete();
}
