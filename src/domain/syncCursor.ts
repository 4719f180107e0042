import * as z from 'zod';

export const syncCursorSchema = z.object({
  lastPulledRevision: z.int(),
  /** For display only. `null` until the first sync on this device. */
  lastPulledAt: z.number().nullable(),
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const INITIAL_SYNC_CURSOR: SyncCursor = { lastPulledRevision: 0, lastPulledAt: null };
