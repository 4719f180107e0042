import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getLoginStatus } from './logins';
import { createRefusal } from './refusals';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

async function deleteDocuments(account: DocumentReference): Promise<void> {
  // Deleted first: other devices then find a revision below their cursor, and push nothing.
  await account.delete();
  await account.firestore.recursiveDelete(account);
}

/** Every step is idempotent, so a repeated call completes an interrupted one. */
export async function deleteAccountAndLogin(
  account: DocumentReference,
  auth: Auth,
  signInAgeMs: number,
): Promise<void> {
  const loginStatus = await getLoginStatus(auth, account.id);
  if (loginStatus === 'deleted') return deleteDocuments(account);

  // A disabled login cannot sign in again, so a retry after a crash is exempt.
  if (loginStatus === 'enabled' && signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal(
      'recentSignInRequired',
      `The last sign-in was ${signInAgeMs} ms ago; the maximum is ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }

  await auth.updateUser(account.id, { disabled: true });
  try {
    await deleteDocuments(account);
    await auth.deleteUser(account.id);
  } catch (error) {
    // Lets the user sign in and try again. A login that was disabled before stays disabled.
    if (loginStatus === 'enabled') await auth.updateUser(account.id, { disabled: false });
    throw error;
  }
}
