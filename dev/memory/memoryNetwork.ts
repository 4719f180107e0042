import type { NetworkService } from '../../src/services/network';

export interface MemoryNetwork extends NetworkService {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createMemoryNetwork(isInitiallyOnline: boolean): MemoryNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(value);
    },
    refresh: () => Promise.resolve(),
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
