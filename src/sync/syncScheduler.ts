export type SyncOutcome = 'synced' | 'offline' | 'failed' | 'signedOut';
/** `partial`: only rejected records are left. Callers get `failed`, but no backoff delays the rest. */
export type RunOutcome = SyncOutcome | 'partial';

const EDIT_DELAY_MS = 3_000;
const SYNC_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAYS_MS = [30_000, 2 * 60_000];
// A phone can report a connection a moment before it carries requests.
const RECONNECT_RETRY_DELAYS_MS = [3_000, ...FIRST_RETRY_DELAYS_MS];
const MAX_RETRY_DELAY_MS = 10 * 60_000;

export interface SyncRequest {
  signal: AbortSignal;
  /** Also reads the connection's state, checks the Auth user and sends rejected records again. */
  isFullCheck: boolean;
}

/** Must not reject, and must end promptly once `signal` is aborted. */
type SyncRunner = (request: SyncRequest) => Promise<RunOutcome>;

/** Runs one sync at a time. Between `start` and `stop`, it also decides when the next one is due. */
export class SyncScheduler {
  private readonly runSync: SyncRunner;
  private abortController = new AbortController();
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<SyncOutcome> | null = null;
  private isFullCheckQueued = false;
  private isStarted = false;
  private isRunning = false;
  private failureCount = 0;
  private retryDelaysMs = FIRST_RETRY_DELAYS_MS;
  /** The periodic sync, or the retry after a failure. */
  private nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  private editTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(runSync: SyncRunner) {
    this.runSync = runSync;
  }

  /** A running sync may have missed the caller's changes, so callers share the one after it. */
  syncNow({ isFullCheck = false } = {}): Promise<SyncOutcome> {
    this.isFullCheckQueued ||= isFullCheck;
    this.queuedRun ??= this.lastRun.then(() => this.executeRun());
    this.lastRun = this.queuedRun;
    return this.queuedRun;
  }

  /** Earlier failures say nothing about the new connection, so the backoff starts again. */
  syncAfterReconnect(): void {
    this.failureCount = 0;
    this.retryDelaysMs = RECONNECT_RETRY_DELAYS_MS;
    void this.syncNow();
  }

  /** Later edits do not postpone the sync, and no edit shortens a backoff. */
  scheduleAfterEdit(): void {
    if (!this.isStarted || this.failureCount > 0) return;
    this.editTimer ??= setTimeout(() => void this.syncNow(), EDIT_DELAY_MS);
  }

  /** Syncs every `intervalMs`, except during a backoff. Returns a function that stops it. */
  startPolling(intervalMs: number): () => void {
    const timer = setInterval(() => {
      if (this.isStarted && this.failureCount === 0 && !this.isRunning) void this.syncNow();
    }, intervalMs);
    return () => clearInterval(timer);
  }

  start(): void {
    this.isStarted = true;
    this.reset();
  }

  stop(): void {
    this.isStarted = false;
    this.reset();
  }

  /** Aborts the running sync and ends any backoff. A started scheduler then syncs at once. */
  reset(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.failureCount = 0;
    this.clearTimers();
    if (this.isStarted) void this.syncNow();
  }

  private async executeRun(): Promise<SyncOutcome> {
    const { signal } = this.abortController;
    const isFullCheck = this.isFullCheckQueued;
    this.isFullCheckQueued = false;
    this.queuedRun = null;
    this.clearTimers();
    this.isRunning = true;
    const outcome = await this.runSync({ signal, isFullCheck });
    this.isRunning = false;
    if (!signal.aborted && this.isStarted) this.scheduleNextRun(outcome);
    return outcome === 'partial' ? 'failed' : outcome;
  }

  private scheduleNextRun(outcome: RunOutcome): void {
    let delayMs = SYNC_INTERVAL_MS;
    if (outcome === 'failed') {
      delayMs = this.retryDelaysMs[this.failureCount] ?? MAX_RETRY_DELAY_MS;
      this.failureCount++;
      this.clearTimers();
    } else {
      this.failureCount = 0;
    }
    if (outcome === 'synced') this.retryDelaysMs = FIRST_RETRY_DELAYS_MS;
    // Reconnecting and signing in start a sync themselves.
    if (outcome === 'offline' || outcome === 'signedOut') return;
    this.nextRunTimer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.nextRunTimer);
    clearTimeout(this.editTimer);
    this.editTimer = undefined;
  }
}
