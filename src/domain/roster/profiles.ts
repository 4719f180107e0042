import type { Label } from '../records/label';
import type { Match, Participant } from '../records/match';
import type { Team } from '../records/team';
import { assignDistinctColors, PLAYER_COLORS } from './colors';
import { assignInitials, chooseInitials } from './initials';
import { getLineupKey, listCanonicalRecords, type Roster } from './roster';
import { joinMemberNames } from './teamNames';

export interface PlayerProfile {
  id: string;
  name: string;
  color: string;
  /** Two letters that no other player has, as far as the name allows. */
  initials: string;
  /** Shown instead of `initials`. */
  icon?: string;
}

/** How a player or team is displayed. A player is its own single member. */
export interface Profile extends PlayerProfile {
  members: PlayerProfile[];
}

// A match can arrive from another device before the records that it references.
const MISSING_PLAYER = { color: PLAYER_COLORS[7], initials: '?' };
const NO_INITIALS: ReadonlySet<string> = new Set();

const initialsByRoster = new WeakMap<Roster, Map<string, string>>();

/** Returns initials by player id. They are assigned once for each roster, on first use. */
function getRosterInitials(roster: Roster): ReadonlyMap<string, string> {
  const initialsById =
    initialsByRoster.get(roster) ?? assignInitials(listCanonicalRecords(roster.playersById));
  initialsByRoster.set(roster, initialsById);
  return initialsById;
}

function getPlayerProfile(roster: Roster, playerId: string): PlayerProfile {
  const player = roster.playersById.get(playerId);
  if (!player) return { id: playerId, name: roster.missingPlayerName, ...MISSING_PLAYER };
  const { id, name, color, icon } = player;
  return { id, name, color, icon, initials: getRosterInitials(roster).get(id) ?? '' };
}

/** A side takes its first member's color and initials. */
function createSideProfile(id: string, name: string, members: PlayerProfile[]): Profile {
  const { color, initials } = members[0] ?? MISSING_PLAYER;
  return { id, name, color, initials, members };
}

function getTeamProfile(roster: Roster, team: Team, lineupIds: readonly string[]): Profile {
  const members = lineupIds.map((id) => getPlayerProfile(roster, id));
  const isNamedAfterOtherPlayers =
    roster.suggestedNameTeamIds.has(team.id) &&
    getLineupKey(roster, lineupIds) !== getLineupKey(roster, team.memberIds);
  const name = isNamedAfterOtherPlayers
    ? joinMemberNames(members.map(({ name }) => name))
    : team.name;
  return createSideProfile(team.id, name, members);
}

/** `id` is a player's or a team's. `lineupIds` overrides a team's current members. */
export function getProfile(roster: Roster, id: string, lineupIds?: readonly string[]): Profile {
  const team = roster.teamsById.get(id);
  if (team) return getTeamProfile(roster, team, lineupIds?.length ? lineupIds : team.memberIds);
  const player = getPlayerProfile(roster, id);
  return { ...player, members: [player] };
}

/** The text of a label in a file, which must not depend on the language: "Us" for the key "us". */
function getUntranslatedText({ key, text }: Label): string {
  return text ?? key.charAt(0).toUpperCase() + key.slice(1);
}

function getParticipantProfile(
  roster: Roster,
  { id, playerId, teamId, memberIds, label }: Participant,
  getLabelText: (label: Label) => string,
): Profile {
  const competitorId = teamId ?? playerId;
  if (competitorId !== null) return getProfile(roster, competitorId, memberIds);
  const members = memberIds.map((memberId) => getPlayerProfile(roster, memberId));
  const name = label ? getLabelText(label) : joinMemberNames(members.map(({ name }) => name));
  if (members.length > 0) return createSideProfile(id, name, members);
  const side = { id, name, color: PLAYER_COLORS[0], initials: chooseInitials(name, NO_INITIALS) };
  return { ...side, members: [side] };
}

function replaceColor(profile: Profile, color: string): Profile {
  const isPlayer = profile.members.length === 1;
  const members = isPlayer
    ? profile.members.map((member) => ({ ...member, color }))
    : profile.members;
  return { ...profile, color, members };
}

/**
 * Returns one profile per seat, each in a color that no other seat has. `getLabelText` names the
 * unnamed sides; views use `getTranslatedProfiles`, which passes it.
 */
export function getMatchProfiles(
  roster: Roster,
  match: Pick<Match, 'participants'>,
  getLabelText: (label: Label) => string = getUntranslatedText,
): Profile[] {
  const profiles = match.participants.map((participant) =>
    getParticipantProfile(roster, participant, getLabelText),
  );
  const colors = assignDistinctColors(profiles.map(({ color }) => color));
  return profiles.map((profile, seat) => replaceColor(profile, colors[seat] ?? profile.color));
}
