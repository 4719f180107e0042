import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Account } from '../domain/account';
import { AuthError, type AuthErrorCode, type AuthService } from '../services/auth';

const ERROR_CODES: Partial<Record<string, AuthErrorCode>> = {
  'auth/invalid-credential': 'invalidCredentials',
  // Projects without e-mail enumeration protection answer with these two instead.
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
};

async function runRequest(request: () => Promise<unknown>): Promise<void> {
  try {
    await request();
  } catch (error) {
    if (error instanceof AuthError) throw error;
    const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
    throw new AuthError(code ?? 'unknown', { cause: error });
  }
}

function convertUser(user: User | null): Account | null {
  return user && { id: user.uid, email: user.email ?? '', displayName: user.displayName ?? '' };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  // onAuthStateChanged does not fire for a profile change, so listeners are also called directly.
  const listeners = new Set<(account: Account | null) => void>();

  function getCurrentUser(): User {
    if (!auth.currentUser) throw new AuthError('sessionExpired');
    return auth.currentUser;
  }

  async function updateDisplayName(displayName: string): Promise<void> {
    await updateProfile(getCurrentUser(), { displayName });
    for (const listener of listeners) listener(convertUser(auth.currentUser));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = onAuthStateChanged(auth, (user) => listener(convertUser(user)));
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    signIn: ({ email, password }) =>
      runRequest(() => signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ displayName, email, password }) =>
      runRequest(async () => {
        await createUserWithEmailAndPassword(auth, email, password);
        await updateDisplayName(displayName);
      }),
    signOut: () => runRequest(() => signOut(auth)),
    sendPasswordReset: (email) => runRequest(() => sendPasswordResetEmail(auth, email)),
    updateDisplayName: (displayName) => runRequest(() => updateDisplayName(displayName)),
    reauthenticate: (password) =>
      runRequest(() => {
        const user = getCurrentUser();
        return reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        );
      }),
    updatePassword: (newPassword) =>
      runRequest(() => updatePassword(getCurrentUser(), newPassword)),
    refreshToken: () =>
      runRequest(async () => {
        await auth.authStateReady();
        await getCurrentUser().getIdToken(true);
      }),
  };
}
