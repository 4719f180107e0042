import type { BaseRecord } from '../records/base';
import type { Match } from '../records/match';

/**
 * The time of every edit by an import or its undo. An import cannot know what another device has
 * done to the same records, so it does not use the clock, and loses to any edit by the user.
 */
export const IMPORT_TIME = 0;

/**
 * Moves the timestamps that an import or its undo gave `edited` into `baseUpdatedAt`. It then outranks
 * `previous`, but not a record of the same id that a user created, such as the original of an export.
 */
export function demoteImportEdit<T extends BaseRecord>(previous: T, edited: T): T {
  const { editedAt = {}, ...fields } = edited;
  const userTimestamps = Object.entries(editedAt).filter(([name]) => previous.editedAt?.[name]);
  return {
    ...fields,
    ...(userTimestamps.length > 0 && { editedAt: Object.fromEntries(userTimestamps) }),
    baseUpdatedAt: (previous.baseUpdatedAt ?? 0) + 1,
  } as T;
}

/** False for a match that an undo or a restore removed, which an import adds without asking. */
export function isDeletedByUser({ deleted, deletedBy }: Match): boolean {
  return deleted && deletedBy === undefined;
}
