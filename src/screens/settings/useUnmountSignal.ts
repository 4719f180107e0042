import { useEffect, useRef } from 'react';

/** Returns a getter of a signal that is aborted when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal {
  const controller = useRef(new AbortController());
  useEffect(() => {
    const mountController = new AbortController();
    controller.current = mountController;
    return () => mountController.abort();
  }, []);
  return () => controller.current.signal;
}
