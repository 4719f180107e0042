import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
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

async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (error instanceof AuthError) throw error;
    const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
    throw new AuthError(code ?? 'unknown', { cause: error });
  }
}

function convertUser(user: User): Account {
  return { id: user.uid, email: user.email ?? '', displayName: user.displayName ?? '' };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  // onAuthStateChanged does not fire for a profile change, so listeners are also called directly.
  const listeners = new Set<(account: Account) => void>();

  function runUserRequest(request: (user: User) => Promise<unknown>): Promise<void> {
    return runRequest(async () => {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user) throw new AuthError('notSignedIn');
      const previousName = user.displayName;
      await request(user);
      if (user !== auth.currentUser || user.displayName === previousName) return;
      for (const listener of listeners) listener(convertUser(user));
    });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = onAuthStateChanged(auth, (user) => listener(user && convertUser(user)));
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    async signIn({ email, password }) {
      await runRequest(() => signInWithEmailAndPassword(auth, email, password));
    },
    async signUp({ email, password }) {
      const { user } = await runRequest(() =>
        createUserWithEmailAndPassword(auth, email, password),
      );
      return convertUser(user);
    },
    signOut: () => runRequest(() => signOut(auth)),
    sendPasswordReset(email, languageTag) {
      auth.languageCode = languageTag;
      return runRequest(() => sendPasswordResetEmail(auth, email));
    },
    updateDisplayName: (displayName) =>
      runUserRequest((user) => updateProfile(user, { displayName })),
    reauthenticate: (password) =>
      runUserRequest((user) =>
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        ),
      ),
    updatePassword: (newPassword) => runUserRequest((user) => updatePassword(user, newPassword)),
    refreshToken: () => runUserRequest((user) => user.getIdToken(true)),
    reloadAccount: () => runUserRequest(reload),
  };
}
