import { getCompetitorId, type Match, isCompetitor, type Participant } from '../records/match';
import { assignDistinctColors, PLAYER_COLORS } from './colors';
import type { Roster } from './roster';

export interface PlayerProfile {
  id: string;
  name: string;
  color: string;
}

/** How a player or team is displayed. A player is its own single member. */
export interface Profile extends PlayerProfile {
  members: PlayerProfile[];
}

// A match can arrive from another device before the records that it references.
const MISSING_RECORD = { name: 'Unknown', color: PLAYER_COLORS[7] };

function getPlayerProfile(roster: Roster, playerId: string): PlayerProfile {
  const { id, name, color } = roster.playersById.get(playerId) ?? {
    id: playerId,
    ...MISSING_RECORD,
  };
  return { id, name, color };
}

/** `id` is a player's or a team's. `lineupIds` overrides a team's current members. */
export function getProfile(roster: Roster, id: string, lineupIds?: readonly string[]): Profile {
  const team = roster.teamsById.get(id);
  if (!team) {
    const player = getPlayerProfile(roster, id);
    return { ...player, members: [player] };
  }
  const members = (lineupIds ?? team.memberIds).map((memberId) =>
    getPlayerProfile(roster, memberId),
  );
  return { id: team.id, name: team.name, color: (members[0] ?? MISSING_RECORD).color, members };
}

function getParticipantProfile(roster: Roster, participant: Participant): Profile {
  const { id, memberIds, label } = participant;
  if (isCompetitor(participant)) return getProfile(roster, getCompetitorId(participant), memberIds);
  const members = memberIds.map((memberId) => getPlayerProfile(roster, memberId));
  const name = label ? (label.text ?? label.key) : members.map((member) => member.name).join(' & ');
  const color = members[0]?.color ?? PLAYER_COLORS[0];
  return { id, name, color, members: members.length > 0 ? members : [{ id, name, color }] };
}

function replaceColor(profile: Profile, color: string): Profile {
  const isPlayer = profile.members.length === 1;
  const members = isPlayer
    ? profile.members.map((member) => ({ ...member, color }))
    : profile.members;
  return { ...profile, color, members };
}

/** Returns one profile per seat, each in a color that no other seat has. */
export function getMatchProfiles(roster: Roster, match: Pick<Match, 'participants'>): Profile[] {
  const profiles = match.participants.map((participant) =>
    getParticipantProfile(roster, participant),
  );
  const colors = assignDistinctColors(profiles.map(({ color }) => color));
  return profiles.map((profile, seat) => replaceColor(profile, colors[seat] ?? profile.color));
}
