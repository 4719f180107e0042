import type { SyncCursor } from '../domain/syncCursor';
import type { Services } from '../services';
import type { RecordWrite } from '../services/remoteDatabase';

export interface PulledWrite extends RecordWrite {
  revision: number;
}

/** One account's records on the device. Every method throws once the sync has been aborted. */
export interface LocalReplica {
  getCursor: () => SyncCursor;
  /** The cursor is stored after every change that precedes this call. */
  setCursor: (cursor: SyncCursor) => void;
  /** Referenced records first. */
  listPending: () => RecordWrite[];
  /** The synced records whose version stems from a commit after `revision`. */
  listSyncedAfter: (revision: number) => RecordWrite[];
  /** Takes records of one collection. */
  applyPulled: (writes: readonly PulledWrite[]) => void;
  /** Takes entries of `listPending`. A record that was edited since then stays pending. */
  markPushed: (writes: readonly RecordWrite[], revision: number) => void;
  markPending: (writes: readonly RecordWrite[]) => void;
  markAllPending: () => void;
  /** Receives the fraction of the matches, from 0 to 1, that the first pull has fetched. */
  reportFirstPullProgress: (fraction: number) => void;
}

export interface SyncContext {
  ownerId: string;
  replica: LocalReplica;
  services: Pick<
    Services,
    'auth' | 'logger' | 'remoteDatabase' | 'appVersion' | 'getNow' | 'createId'
  >;
  /** Aborted when the account is closed or switched. */
  signal: AbortSignal;
  /** See `SyncRequest`. */
  isFullCheck: boolean;
  yieldToEventLoop: () => Promise<void>;
}

/** Validating this many matches takes about half a frame without a JIT compiler. */
const RECORDS_PER_TASK = 25;

/** Called before validating the record at `index`, so that a page or batch does not delay input. */
export async function yieldPeriodically(context: SyncContext, index: number): Promise<void> {
  if (index % RECORDS_PER_TASK === RECORDS_PER_TASK - 1) await context.yieldToEventLoop();
}
