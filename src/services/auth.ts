import type { Account, SignInFields } from '../domain/account';

export type AuthErrorCode =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'sessionExpired'
  | 'notSignedIn'
  | 'network'
  | 'unknown';

export class AuthError extends Error {
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode, options?: ErrorOptions) {
    super(`Authentication request failed with code "${code}"`, options);
    this.code = code;
  }
}

export function getAuthErrorCode(error: unknown): AuthErrorCode {
  return error instanceof AuthError ? error.code : 'unknown';
}

/** True only if Auth itself has rejected the user, as opposed to an outage or no stored user. */
export function isAuthRejection(error: unknown): boolean {
  return ['sessionExpired', 'accountDisabled'].includes(getAuthErrorCode(error));
}

/** Every request rejects with an `AuthError`. */
export interface AuthService {
  /** Calls `listener` once the stored user is known, then on each change. Returns an unsubscriber. */
  subscribe: (listener: (account: Account | null) => void) => () => void;
  signIn: (fields: SignInFields) => Promise<void>;
  /** Creates and signs in an account without a name. */
  signUp: (credentials: SignInFields) => Promise<Account>;
  signOut: () => Promise<void>;
  /** `languageTag` is the BCP 47 tag of the mail's language. */
  sendPasswordReset: (email: string, languageTag: string) => Promise<void>;
  updateDisplayName: (displayName: string) => Promise<void>;
  reauthenticate: (password: string) => Promise<void>;
  updatePassword: (newPassword: string) => Promise<void>;
  /** Rejects with `sessionExpired` or `accountDisabled` if the Auth user is no longer valid. */
  refreshToken: () => Promise<void>;
  /** Fetches the name that another device may have changed. Rejects as `refreshToken` does. */
  reloadAccount: () => Promise<void>;
}
