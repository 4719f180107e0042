import isEqual from 'fast-deep-equal';
import type { Match, Participant } from '../records/match';
import { editMatch } from './edits';
import { editParticipant } from './participantEdits';
import { includeRemovedParticipants } from './recompute';
import { listRoundEdits, undoRoundEdits } from './roundUndo';

// The fields of a group are reverted together, or not at all.
const MATCH_FIELD_GROUPS = [
  ['ruleSnapshot'],
  ['notes'],
  ['seatOrder'],
  ['firstDealer'],
  ['status', 'isWinnerManual', 'winnerParticipantIds', 'manualRanks', 'isForfeit'],
] as const;
const PARTICIPANT_FIELD_GROUPS = [
  ['playerId', 'teamId', 'memberIds', 'label'],
  ['leftAt'],
  ['isRemoved'],
] as const;

/** Returns the values from `before`, for each group that is still as `after` left it. */
function getRevertedFields<Node, Field extends keyof Node>(
  fieldGroups: readonly (readonly Field[])[],
  { before, after, current }: Record<'before' | 'after' | 'current', Node>,
): Partial<Pick<Node, Field>> {
  const fields = fieldGroups
    .filter((group) => group.every((field) => isEqual(current[field], after[field])))
    .flat();
  return Object.fromEntries(fields.map((field) => [field, before[field]])) as Pick<Node, Field>;
}

/** Also finds a removed participant. */
function findParticipant(match: Match, participantId: string): Participant | undefined {
  return includeRemovedParticipants(match).participants.find(({ id }) => id === participantId);
}

/** Reverts the edit from `before` to `after`, and keeps whatever has changed in `match` since. */
export function undoMatchEdit(match: Match, before: Match, after: Match, now: number): Match {
  const fields = getRevertedFields(MATCH_FIELD_GROUPS, { before, after, current: match });
  let revertedMatch = undoRoundEdits(
    editMatch(match, fields, now),
    listRoundEdits(before, after),
    now,
  );
  for (const edited of includeRemovedParticipants(after).participants) {
    const previous = findParticipant(before, edited.id);
    const current = findParticipant(match, edited.id) ?? edited;
    const changes = previous
      ? getRevertedFields(PARTICIPANT_FIELD_GROUPS, { before: previous, after: edited, current })
      : { isRemoved: true };
    revertedMatch = editParticipant(revertedMatch, edited.key, changes, now);
  }
  return revertedMatch;
}
