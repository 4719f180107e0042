import isEqual from 'fast-deep-equal';
import { includeRemovedParticipants, recomputeMatch } from './match/recompute';
import type { SyncedRecord } from './records/collections';
import { getCountedRounds, type Match } from './records/match';
import { getEntryPartName } from './records/partNames';
import { getPartTimestamp, mergeParts, stampParts, touchRecord } from './records/parts';
import { compareRounds, ENTRY_FIELDS, type Round } from './records/round';

/** As `now`, it makes a part's timestamp one more than its last, and so equal on every device. */
const DETERMINISTIC_TIME = 0;

function indexRounds({ rounds }: Match): Map<string, Round> {
  return new Map(rounds.map((round) => [round.id, round]));
}

/** Returns the version whose device deleted `merged` while the other one did not. */
function findDeletedVersion<T extends { deleted?: boolean }>(
  merged: T,
  local: T | undefined,
  remote: T | undefined,
): T | undefined {
  if (!merged.deleted || !local || !remote || local.deleted === remote.deleted) return undefined;
  return local.deleted ? local : remote;
}

/** True if `round` has an entry that `seenRound`, another version of it, lacks. */
function hasUnseenEntry(round: Round, seenRound: Round | undefined): boolean {
  const isUnseen = (partName: string): boolean =>
    !seenRound ||
    getPartTimestamp(round, partName) > getPartTimestamp(seenRound, partName) ||
    (round.baseUpdatedAt ?? 0) > (seenRound.baseUpdatedAt ?? 0);
  return ENTRY_FIELDS.some((field) =>
    Object.keys(round[field] ?? {}).some((key) => isUnseen(getEntryPartName(field, key))),
  );
}

function reviveRounds(merged: Match, local: Match, remote: Match): Round[] {
  const localRounds = indexRounds(local);
  const remoteRounds = indexRounds(remote);
  return merged.rounds.map((round) => {
    const seenRound = findDeletedVersion(
      round,
      localRounds.get(round.id),
      remoteRounds.get(round.id),
    );
    if (!seenRound || !hasUnseenEntry(round, seenRound)) return round;
    const { deleted, ...revivedRound } = round;
    return stampParts(revivedRound, ['deleted'], DETERMINISTIC_TIME);
  });
}

function hasSameResult(first: Match, second: Match): boolean {
  return getPartTimestamp(first, 'result') === getPartTimestamp(second, 'result');
}

function hasUnseenScoreOrResult(merged: Match, seenMatch: Match): boolean {
  const seenRounds = indexRounds(seenMatch);
  return (
    (merged.status === 'finished' && !hasSameResult(merged, seenMatch)) ||
    getCountedRounds(merged).some((round) => hasUnseenEntry(round, seenRounds.get(round.id)))
  );
}

/** True if no device that holds the merged result has shown its present winners. */
function hasNewWinners(merged: Match, versions: Match[]): boolean {
  return (
    merged.status === 'finished' &&
    !versions.some(
      (version) =>
        hasSameResult(merged, version) &&
        isEqual([...version.winnerParticipantIds].sort(), [...merged.winnerParticipantIds].sort()),
    )
  );
}

function addNotice(match: Match, notice: Match['notice']): Match {
  return touchRecord({ ...match, notice }, 'notice', DETERMINISTIC_TIME);
}

function mergeMatches(local: Match, remote: Match): Match {
  const mergedParts = mergeParts(
    includeRemovedParticipants(local),
    includeRemovedParticipants(remote),
  );
  const rounds = reviveRounds(mergedParts, local, remote).sort(compareRounds);
  const merged = recomputeMatch({ ...mergedParts, rounds });

  const seenMatch = findDeletedVersion(merged, local, remote);
  if (seenMatch && hasUnseenScoreOrResult(merged, seenMatch)) {
    const revivedMatch = stampParts({ ...merged, deleted: false }, ['deleted'], DETERMINISTIC_TIME);
    return addNotice(recomputeMatch(revivedMatch), 'revived');
  }
  return hasNewWinners(merged, [local, remote]) ? addNotice(merged, 'winnerChanged') : merged;
}

function isMatch(record: SyncedRecord): record is Match {
  return 'rounds' in record;
}

/**
 * For each part, the later edit wins, and `remote` wins a tie. A deleted match or round comes back
 * if the other version holds a score or a result that the deleting device had not seen.
 */
export function mergeRecords<T extends SyncedRecord>(local: T, remote: T): T {
  if (isMatch(local) && isMatch(remote)) return mergeMatches(local, remote) as T;
  return mergeParts(local, remote);
}
