import isEqual from 'fast-deep-equal';
import { replaceMatch } from '../match/replaceMatch';
import { omitUndefined } from '../omitUndefined';
import type { BaseRecord } from '../records/base';
import type { RecordSet } from '../records/collections';
import type { Match } from '../records/match';
import { replaceRecord } from '../records/parts';
import type { Round } from '../records/round';

interface Restorer<T> {
  /** Returns `current` itself if it already has `content`. */
  replaceContent: (current: T, content: T, now: number) => T;
  markDeleted: (record: T) => T;
}

function createRecordRestorer<T extends BaseRecord>(): Restorer<T> {
  return { replaceContent: replaceRecord, markDeleted: (record) => ({ ...record, deleted: true }) };
}

/**
 * Makes `restored` outrank `current` by `baseUpdatedAt` alone, which loses to any edit. A new timestamp
 * could also outrank a score that a device has saved but not pushed, which is in no backup.
 */
function demoteRoundEdit(current: Round | undefined, restored: Round): Round {
  if (!current || isEqual(current.editedAt, restored.editedAt)) return restored;
  const { editedAt, baseUpdatedAt = 0 } = current;
  return omitUndefined({ ...restored, editedAt, baseUpdatedAt: baseUpdatedAt + 1 });
}

function restoreMatch(current: Match, content: Match, now: number): Match {
  const restored = replaceMatch(current, content, now);
  if (restored === current) return current;
  const currentRounds = new Map(current.rounds.map((round) => [round.id, round]));
  const rounds = restored.rounds.map((round) =>
    demoteRoundEdit(currentRounds.get(round.id), round),
  );
  return { ...restored, rounds };
}

const MATCH_RESTORER: Restorer<Match> = {
  replaceContent: restoreMatch,
  markDeleted: (match) => ({ ...match, deleted: true, deletedBy: 'restore' }),
};

function computeChanges<T extends BaseRecord>(
  backupRecords: readonly T[],
  currentRecords: readonly T[],
  now: number,
  { replaceContent, markDeleted }: Restorer<T>,
): T[] {
  const remainingById = new Map(currentRecords.map((record) => [record.id, record]));
  const changes: T[] = [];
  for (const backup of backupRecords) {
    const current = remainingById.get(backup.id);
    remainingById.delete(backup.id);
    const restored = current ? replaceContent(current, backup, now) : backup;
    if (restored !== current) changes.push(restored);
  }
  for (const current of remainingById.values()) {
    if (!current.deleted) changes.push(replaceContent(current, markDeleted(current), now));
  }
  return changes;
}

/**
 * Returns the records to write so that `current` shows what `backup` holds. Only the parts that
 * differ get a new timestamp, so another device's unsynced edit of any other part still holds.
 */
export function computeRestoreChanges(
  backup: RecordSet,
  current: RecordSet,
  now: number,
): RecordSet {
  return {
    players: computeChanges(backup.players, current.players, now, createRecordRestorer()),
    teams: computeChanges(backup.teams, current.teams, now, createRecordRestorer()),
    games: computeChanges(backup.games, current.games, now, createRecordRestorer()),
    championships: computeChanges(
      backup.championships,
      current.championships,
      now,
      createRecordRestorer(),
    ),
    matches: computeChanges(backup.matches, current.matches, now, MATCH_RESTORER),
  };
}
