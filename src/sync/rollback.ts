import { INITIAL_SYNC_CURSOR, type SyncCursor } from '../domain/syncCursor';
import type { AccountHead } from '../services/remoteDatabase';
import { verifyAuthUser } from './accountCheck';
import type { SyncContext } from './syncContext';

/**
 * True if the server no longer has a commit that `cursor` has seen, even under a later revision, or if
 * it has evicted the entries of `lastCommits` that would tell.
 */
export function hasLostCommits(cursor: SyncCursor, head: AccountHead): boolean {
  const { lastPulledRevision, lastCommits } = cursor;
  // Entries are evicted oldest first, so one that the cursor covers vouches for all older ones.
  const oldestRevision = Math.min(...Object.values(head.lastCommits));
  const isEvicted = (revision = 0): boolean =>
    revision < oldestRevision && oldestRevision <= lastPulledRevision;
  // Each writer's last commit is the one that the cursor has seen, or one made after the cursor.
  const isConsistent = (writerId: string): boolean => {
    const revision = head.lastCommits[writerId];
    if (revision === undefined) return isEvicted(lastCommits[writerId]);
    return revision === lastCommits[writerId] || revision > lastPulledRevision;
  };
  return (
    head.revision < lastPulledRevision ||
    !Object.keys({ ...lastCommits, ...head.lastCommits }).every(isConsistent)
  );
}

/** Makes the next pull merge every document, and the next push upload what the server has lost. */
export async function resetAfterRollback(context: SyncContext): Promise<void> {
  const { replica } = context;
  // A deleted account has lost its commits too, and must receive nothing.
  await verifyAuthUser(context);
  replica.markAllPending();
  // This also drops `writerId`, whose stale entry lets the other devices notice the loss too.
  replica.setCursor({ ...INITIAL_SYNC_CURSOR, lastPulledAt: replica.getCursor().lastPulledAt });
}
