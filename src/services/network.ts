export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. Returns an unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
  /** Reads the state again, and passes it to the listeners before it resolves. */
  refresh: () => Promise<void>;
}
