import { useState } from 'react';
import { getAuthErrorCode, type AuthErrorCode } from '../../services/auth';

interface AuthRequest {
  errorCode: AuthErrorCode | null;
  /** Never rejects: a failure sets `errorCode`. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useAuthRequest(): AuthRequest {
  const [errorCode, setErrorCode] = useState<AuthErrorCode | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    setErrorCode(null);
    try {
      await request();
    } catch (error) {
      setErrorCode(getAuthErrorCode(error));
    }
  }

  return { errorCode, runRequest };
}
