import { useRef } from 'react';

/** Returns `callback`, limited to one call per mount, so that a double tap saves once. */
export function useSingleCall<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const hasBeenCalled = useRef(false);
  return (...args) => {
    if (hasBeenCalled.current) return;
    hasBeenCalled.current = true;
    callback(...args);
  };
}
