import { MIN_PARTICIPANT_COUNT, MIN_TEAM_SIZE } from '../limits';
import type { Match, MatchMode, Participant } from '../records/match';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { getProfile } from '../roster/profiles';
import { resolveId, type Roster } from '../roster/roster';
import { findTeamByMembers } from '../roster/teamLineup';
import type { Competitor } from './create';

/** Label keys, which `getLabelText` translates. */
export const UNNAMED_SIDE_KEYS = ['us', 'them'];

/** `id` is a player's or a team's. */
export function getCompetitor(roster: Roster, id: string): Competitor & { id: string } {
  const profile = getProfile(roster, id);
  return roster.teamsById.has(id)
    ? { id: profile.id, memberIds: profile.members.map((member) => member.id) }
    : { id: profile.id };
}

export function getParticipantCompetitor(
  { playerId, teamId, memberIds, label }: Participant,
  mode: MatchMode,
): Competitor {
  return {
    id: teamId ?? playerId ?? undefined,
    memberIds: mode === 'teams' ? memberIds : undefined,
    label,
  };
}

/** Empty for an unnamed side. */
export function listPlayerIds({ id, memberIds }: Competitor): readonly string[] {
  return memberIds ?? (id === undefined ? [] : [id]);
}

export function isUnnamed(competitor: Competitor): boolean {
  return competitor.id === undefined && listPlayerIds(competitor).length === 0;
}

export function needsPartner({ id, memberIds = [] }: Competitor): boolean {
  return id === undefined && memberIds.length > 0 && memberIds.length < MIN_TEAM_SIZE;
}

export function hasPlayerOverlap(roster: Roster, first: Competitor, second: Competitor): boolean {
  const firstIds = listPlayerIds(first).map((id) => resolveId(roster, id));
  return listPlayerIds(second).some((id) => firstIds.includes(resolveId(roster, id)));
}

/** Like `hasPlayerOverlap`, for the ids of players or teams. */
export function hasCommonPlayer(roster: Roster, firstId: string, secondId: string): boolean {
  return hasPlayerOverlap(roster, getCompetitor(roster, firstId), getCompetitor(roster, secondId));
}

/** Gives an ad hoc pair the id of the team in use that has its members, if there is one. */
export function resolveTeam(roster: Roster, competitor: Competitor): Competitor {
  const { id, memberIds } = competitor;
  if (id !== undefined || !memberIds?.length) return competitor;
  const team = findTeamByMembers(roster, memberIds);
  return isInUse(team) ? { id: team?.id, memberIds } : competitor;
}

/** `competitor` takes the seat of the first unnamed side, or else a new one. */
export function seatCompetitor(
  seatedCompetitors: readonly Competitor[],
  competitor: Competitor,
): Competitor[] {
  const unnamedSide = seatedCompetitors.find(isUnnamed);
  if (!unnamedSide) return [...seatedCompetitors, competitor];
  return seatedCompetitors.map((other) => (other === unnamedSide ? competitor : other));
}

/** Among teams, the player joins the side that needs a partner, or else begins a side. */
export function seatPlayer(
  sides: readonly Competitor[],
  playerId: string,
  mode: MatchMode,
): Competitor[] {
  if (mode === 'individual') return seatCompetitor(sides, { id: playerId });
  const openSide = sides.find(needsPartner);
  if (!openSide) return seatCompetitor(sides, { memberIds: [playerId] });
  return sides.map((side) =>
    side === openSide ? { memberIds: [...listPlayerIds(side), playerId] } : side,
  );
}

/** Partners sit opposite each other, so the sides keep the order in which the players deal. */
export function pairPlayers(players: readonly Competitor[]): Competitor[] {
  const playerIds = players.flatMap(listPlayerIds);
  const sideCount = Math.ceil(playerIds.length / MIN_TEAM_SIZE);
  return Array.from({ length: sideCount }, (_, sideIndex) => ({
    memberIds: playerIds.filter((_id, index) => index % sideCount === sideIndex),
  }));
}

/** Seats "Us" and "Them" where a match still lacks a side. The first seat is "Us". */
export function addUnnamedSides(
  seatedCompetitors: readonly Competitor[],
  mode: MatchMode,
): Competitor[] {
  const unusedKeys = UNNAMED_SIDE_KEYS.filter(
    (key) => !seatedCompetitors.some(({ label }) => label?.key === key),
  );
  const missingCount = Math.max(0, MIN_PARTICIPANT_COUNT - seatedCompetitors.length);
  const sides = unusedKeys
    .slice(unusedKeys.length - missingCount)
    .map((key) => ({ label: { key }, memberIds: mode === 'teams' ? [] : undefined }));
  return [...seatedCompetitors, ...sides];
}

function isInUse(record: Player | Team | undefined): boolean {
  return record !== undefined && !record.deleted && !record.archived;
}

/** Returns the participants of `match` that are still available, in seat order. */
export function getRematchSeating(roster: Roster, match: Match): Competitor[] {
  const seatedCompetitors: Competitor[] = [];
  for (const participant of match.participants) {
    const { playerId, teamId } = participant;
    const id = teamId ?? playerId;
    const competitor =
      id === null ? getParticipantCompetitor(participant, match.mode) : getCompetitor(roster, id);
    const isAvailable =
      (teamId === null || isInUse(roster.teamsById.get(teamId))) &&
      listPlayerIds(competitor).every((memberId) => isInUse(roster.playersById.get(memberId)));
    if (
      isAvailable &&
      !seatedCompetitors.some((other) => hasPlayerOverlap(roster, other, competitor))
    )
      seatedCompetitors.push(competitor);
  }
  return seatedCompetitors;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
