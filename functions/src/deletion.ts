import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getAuthUserStatus } from './authUsers';
import { createFunctionError } from './functionErrors';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

/**
 * Every step is idempotent, and the user can sign in for as long as any record is left, so a
 * repeated call completes an interrupted one.
 */
export async function deleteAccountAndAuthUser(
  account: DocumentReference,
  auth: Auth,
  signInTimeSeconds: number,
  now: number,
): Promise<void> {
  const status = await getAuthUserStatus(auth, { uid: account.id, auth_time: signInTimeSeconds });
  if (status === 'revoked' || status === 'disabled')
    throw createFunctionError('sessionExpired', `Auth user "${account.id}" is ${status}`);
  const hasAuthUser = status === 'valid';
  const signInAgeMs = now - signInTimeSeconds * 1_000;
  if (hasAuthUser && signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createFunctionError(
      'recentSignInRequired',
      `The last sign-in was ${signInAgeMs} ms ago; the maximum is ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }

  // The rules reject every commit from here on, so no device uploads its records again.
  await account.set({ isDeleting: true });
  for (const collection of await account.listCollections())
    await account.firestore.recursiveDelete(collection);
  if (hasAuthUser) await auth.deleteUser(account.id);
  await account.delete();
}
