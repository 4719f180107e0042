import type { Match, Participant } from '../records/match';
import { resolveId, type Roster } from '../roster/roster';
import { chooseParticipant } from './countedMatches';

/** Maps each player's id, after merges, to the participant that they were or played for. */
export function indexPlayers(match: Match, roster: Roster): Map<string, Participant> {
  const participantsById = new Map<string, Participant>();
  for (const participant of match.participants) {
    for (const storedId of participant.playerId ? [participant.playerId] : participant.memberIds) {
      const id = resolveId(roster, storedId);
      participantsById.set(id, chooseParticipant(match, participantsById.get(id), participant));
    }
  }
  return participantsById;
}
