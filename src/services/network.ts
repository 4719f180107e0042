export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. Returns an unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
