import { getNextTimestamp } from '../records/base';
import type { RecordSet } from '../records/collections';
import { compareRounds, getMatchResult, type Match } from '../records/match';

/** A record or a round. */
interface Versioned {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

/** Returns `current` itself if it already has the content of `backup`. */
type Restorer<T> = (backup: T, current: T, now: number) => T;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

function restoreFields<T extends Versioned>(backup: T, current: T, now: number): T {
  if (isDeepEqual({ ...backup, updatedAt: current.updatedAt }, current)) return current;
  return { ...backup, updatedAt: getNextTimestamp(current.updatedAt, now) };
}

function computeChanges<T extends Versioned>(
  backupItems: readonly T[],
  currentItems: readonly T[],
  now: number,
  restoreItem: Restorer<T> = restoreFields,
): T[] {
  const remainingById = new Map(currentItems.map((item) => [item.id, item]));
  const changes: T[] = [];
  for (const backup of backupItems) {
    const current = remainingById.get(backup.id);
    remainingById.delete(backup.id);
    const restored = current
      ? restoreItem(backup, current, now)
      : { ...backup, updatedAt: getNextTimestamp(backup.updatedAt, now) };
    if (restored !== current) changes.push(restored);
  }
  for (const current of remainingById.values()) {
    if (current.deleted) continue;
    changes.push(restoreFields({ ...current, deleted: true }, current, now));
  }
  return changes;
}

// Unchanged parts keep their timestamps, so that another device's unsynced edit of them still wins.
function restoreMatch(backup: Match, current: Match, now: number): Match {
  const currentResult = getMatchResult(current);
  const isResultEqual = isDeepEqual(
    { ...getMatchResult(backup), resultUpdatedAt: current.resultUpdatedAt },
    currentResult,
  );
  // A match's participants are fixed at its start, and their totals follow from the rounds.
  const { updatedAt } = restoreFields(
    { ...backup, ...currentResult, participants: current.participants, rounds: current.rounds },
    current,
    now,
  );
  const changedRounds = computeChanges(backup.rounds, current.rounds, now);
  if (isResultEqual && updatedAt === current.updatedAt && changedRounds.length === 0) {
    return current;
  }

  const roundsById = new Map(
    [...current.rounds, ...changedRounds].map((round) => [round.id, round]),
  );
  return {
    ...backup,
    updatedAt,
    resultUpdatedAt: isResultEqual
      ? current.resultUpdatedAt
      : getNextTimestamp(current.resultUpdatedAt, now),
    rounds: [...roundsById.values()].sort(compareRounds),
  };
}

/**
 * Returns the records to write so that `current` shows what `backup` holds. A record, result or
 * round that differs takes the backup's content, one that the backup lacks is soft-deleted, and
 * each of them gets a timestamp that outranks its current one.
 */
export function computeRestoreChanges(
  backup: RecordSet,
  current: RecordSet,
  now: number,
): RecordSet {
  return {
    players: computeChanges(backup.players, current.players, now),
    teams: computeChanges(backup.teams, current.teams, now),
    games: computeChanges(backup.games, current.games, now),
    championships: computeChanges(backup.championships, current.championships, now),
    matches: computeChanges(backup.matches, current.matches, now, restoreMatch),
  };
}
