import { reload, type Auth } from 'firebase/auth';
import type { Logger } from '../services/logger';

// The REST endpoints that refresh an ID token and fetch its user.
const LOGIN_CHECK_URL_PATTERN = /\/v1\/(token|accounts:lookup)\?/;

/**
 * At start the SDK checks its stored user, and removes it after any HTTP error, an outage included.
 * It has no option for this, but keeps the user after a network error, so for that one check every
 * HTTP error becomes one. Call this in the same tick as `initializeAuth`.
 */
export async function keepLoginDuringOutage(auth: Auth, logger: Logger): Promise<void> {
  const sendRequest = globalThis.fetch;
  const check = { hasFailed: false };
  globalThis.fetch = async (url, options) => {
    const response = await sendRequest(url, options);
    if (response.ok || typeof url !== 'string' || !LOGIN_CHECK_URL_PATTERN.test(url))
      return response;
    check.hasFailed = true;
    throw new TypeError(`The login check answered with status ${response.status}`);
  };
  await auth.authStateReady();
  globalThis.fetch = sendRequest;

  // Unlike the first check, `reload` signs out only if Auth rejects the login.
  if (check.hasFailed && auth.currentUser)
    await reload(auth.currentUser).catch((error: unknown) =>
      logger.error('The login check failed', error),
    );
}
