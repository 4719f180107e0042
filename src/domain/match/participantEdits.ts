import { getNextTimestamp, type EditContext } from '../records/base';
import type { Match, Participant } from '../records/match';
import { createParticipant, type Competitor } from './create';
import { editMatch } from './edits';
import { includeRemovedParticipants } from './recompute';

// Random, since two devices can each add a participant without seeing the other's.
const ADDED_KEY_LENGTH = 6;

export function getAddedKey(participantId: string): string {
  return participantId.slice(0, ADDED_KEY_LENGTH);
}

/** The new participant takes the last seat. */
export function addParticipant(
  match: Match,
  competitor: Competitor,
  { now, createId }: Pick<EditContext, 'now' | 'createId'>,
): Match {
  const id = createId();
  const lastJoinedAt = Math.max(...match.participants.map(({ joinedAt = 0 }) => joinedAt));
  const participant = {
    ...createParticipant(id, competitor, match.participants.length),
    key: getAddedKey(id),
    joinedAt: getNextTimestamp(lastJoinedAt, now),
  };
  return editMatch(match, { participants: [...match.participants, participant] }, now);
}

type ParticipantChanges = Partial<
  Pick<Participant, 'playerId' | 'teamId' | 'memberIds' | 'label' | 'leftAt' | 'isRemoved'>
>;

/** Also finds a removed participant. `undefined` in `changes` removes an optional field. */
export function editParticipant(
  storedMatch: Match,
  key: string,
  changes: ParticipantChanges,
  now: number,
): Match {
  const match = includeRemovedParticipants(storedMatch);
  const participants = match.participants.map((participant) =>
    participant.key === key ? { ...participant, ...changes } : participant,
  );
  const editedMatch = editMatch(match, { participants }, now);
  return editedMatch === match ? storedMatch : editedMatch;
}
