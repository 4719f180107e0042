import type { Match } from '../records/match';
import { replaceRecord } from '../records/parts';
import { compareRounds } from '../records/round';
import { includeRemovedParticipants, recomputeMatch } from './recompute';

function listMissingItems<T extends { id: string }>(items: T[], otherItems: T[]): T[] {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

/**
 * Gives `storedMatch` the content of `content`, as an edit of the parts that differ. Rounds and
 * participants that `content` lacks are marked as deleted, or a merge would bring them back.
 */
export function replaceMatch(storedMatch: Match, content: Match, now: number): Match {
  const current = includeRemovedParticipants(storedMatch);
  const next = includeRemovedParticipants(content);
  const deletedRounds = listMissingItems(current.rounds, next.rounds).map((round) => ({
    ...round,
    deleted: true,
  }));
  const removedParticipants = listMissingItems(current.participants, next.participants).map(
    (participant) => ({ ...participant, isRemoved: true }),
  );
  const replacedMatch = replaceRecord(
    current,
    {
      ...next,
      rounds: [...next.rounds, ...deletedRounds].sort(compareRounds),
      participants: [...next.participants, ...removedParticipants],
    },
    now,
  );
  return replacedMatch === current ? storedMatch : recomputeMatch(replacedMatch);
}
