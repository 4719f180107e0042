import type { Account, SignInFields, SignUpFields } from '../domain/account';

export type AuthErrorCode =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'sessionExpired'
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

/** Every request rejects with an `AuthError`. */
export interface AuthService {
  /** Calls `listener` once the stored login is known, then on each change. Returns an unsubscriber. */
  subscribe: (listener: (account: Account | null) => void) => () => void;
  signIn: (fields: SignInFields) => Promise<void>;
  signUp: (fields: SignUpFields) => Promise<void>;
  signOut: () => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  updateDisplayName: (displayName: string) => Promise<void>;
  reauthenticate: (password: string) => Promise<void>;
  updatePassword: (newPassword: string) => Promise<void>;
  /** Rejects with `sessionExpired` or `accountDisabled` if the login is no longer valid. */
  refreshToken: () => Promise<void>;
}
