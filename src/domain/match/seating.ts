import { getCompetitorId, type Match } from '../records/match';
import { getProfile } from '../roster/profiles';
import type { Roster } from '../roster/roster';
import type { Competitor } from './create';

/** `id` is a player's or a team's. */
export function getCompetitor(roster: Roster, id: string): Competitor & { id: string } {
  const profile = getProfile(roster, id);
  return roster.teamsById.has(id)
    ? { id: profile.id, memberIds: profile.members.map((member) => member.id) }
    : { id: profile.id };
}

export function hasCommonPlayer(roster: Roster, firstId: string, secondId: string): boolean {
  const firstMemberIds = getProfile(roster, firstId).members.map(({ id }) => id);
  return getProfile(roster, secondId).members.some(({ id }) => firstMemberIds.includes(id));
}

/** Returns the ids of the participants of `match` that can sit down together again, in seat order. */
export function getRematchSeating(roster: Roster, match: Match): string[] {
  const seatedIds: string[] = [];
  for (const id of match.participants.map(getCompetitorId)) {
    const record = roster.playersById.get(id) ?? roster.teamsById.get(id);
    if (!record || record.deleted || record.archived) continue;
    if (!seatedIds.some((seatedId) => hasCommonPlayer(roster, seatedId, id)))
      seatedIds.push(record.id);
  }
  return seatedIds;
}
