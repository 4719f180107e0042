/** Receives every error that is not passed on to a caller. */
export interface Logger {
  error: (message: string, error?: unknown) => void;
}
