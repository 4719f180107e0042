import { useState } from 'react';
import { useServices } from '../../containers/ServicesContext';
import { getAuthErrorCode, type AuthErrorCode } from '../../services/auth';

interface AuthRequest {
  errorCode: AuthErrorCode | null;
  /** Never rejects: a failure sets `errorCode`. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useAuthRequest(): AuthRequest {
  const { logger } = useServices();
  const [errorCode, setErrorCode] = useState<AuthErrorCode | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    setErrorCode(null);
    try {
      await request();
    } catch (error) {
      logger.error('The authentication request failed', error);
      setErrorCode(getAuthErrorCode(error));
    }
  }

  return { errorCode, runRequest };
}
