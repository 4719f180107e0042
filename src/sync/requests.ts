import { RemoteError } from '../services/remoteDatabase';

export const REQUEST_TIMEOUT_MS = 20_000;
/** For requests that carry records, which can be megabytes on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 60_000;

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync was aborted');
}

/**
 * Rejects after `timeoutMs`, or as soon as `signal` is aborted. The SDK cannot cancel a request, so
 * it may still take effect on the server.
 */
export async function sendRequest<Response>(
  request: () => Promise<Response>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Response> {
  throwIfAborted(signal);
  let removeListeners = (): void => undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    const timer = setTimeout(() => reject(new RemoteError('timeout')), timeoutMs);
    const handleAbort = (): void => reject(new Error('The request was aborted'));
    signal.addEventListener('abort', handleAbort);
    removeListeners = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
    };
  });
  try {
    return await Promise.race([request(), interruption]);
  } finally {
    removeListeners();
  }
}
