import { getNextTimestamp, type BaseRecord } from '../records/base';

// An import cannot know what another device has done to the same records. So it does not use the
// clock: a new record has `updatedAt: 0`, and an undo or a repeated import adds 1. Every edit and
// deletion by the user has a clock time, and outranks all of these in a sync merge.
const MAX_IMPORT_TIMESTAMP = 1_000_000;

function isEditedByUser(record: BaseRecord): boolean {
  return record.updatedAt > MAX_IMPORT_TIMESTAMP;
}

/** False for a record that Undo removed, which the next import creates again without asking. */
export function isDeletedByUser(record: BaseRecord): boolean {
  return record.deleted && isEditedByUser(record);
}

/** Returns the `updatedAt` with which an import or its undo replaces `previous`. */
export function getImportTimestamp(previous: BaseRecord | undefined, now: number): number {
  if (!previous) return 0;
  return getNextTimestamp(previous.updatedAt, isEditedByUser(previous) ? now : 0);
}
