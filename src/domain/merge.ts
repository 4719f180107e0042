import { recomputeMatch } from './match/edits';
import type { SyncedRecord } from './records/collections';
import { compareRounds, getMatchResult, type Match, type Round } from './records/match';

function pickLater<T extends { updatedAt: number }>(local: T, remote: T): T {
  return local.updatedAt > remote.updatedAt ? local : remote;
}

function mergeRounds(localRounds: readonly Round[], remoteRounds: readonly Round[]): Round[] {
  const roundsById = new Map(localRounds.map((round) => [round.id, round]));
  for (const remoteRound of remoteRounds) {
    const localRound = roundsById.get(remoteRound.id);
    roundsById.set(remoteRound.id, localRound ? pickLater(localRound, remoteRound) : remoteRound);
  }
  return [...roundsById.values()].sort(compareRounds);
}

function mergeMatches(local: Match, remote: Match): Match {
  return recomputeMatch({
    ...pickLater(local, remote),
    ...getMatchResult(local.resultUpdatedAt > remote.resultUpdatedAt ? local : remote),
    rounds: mergeRounds(local.rounds, remote.rounds),
  });
}

function isMatch(record: SyncedRecord): record is Match {
  return 'rounds' in record;
}

/**
 * The later timestamp wins, and `remote` wins a tie. A match's own fields, its result and each of
 * its rounds are decided separately.
 */
export function mergeRecords<T extends SyncedRecord>(local: T, remote: T): T {
  if (isMatch(local) && isMatch(remote)) return mergeMatches(local, remote) as T;
  return pickLater(local, remote);
}
