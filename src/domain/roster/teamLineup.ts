import { MAX_NAME_LENGTH } from '../limits';
import { collapseWhitespace, createUniqueName, getDuplicateKey } from '../names';
import type { Team } from '../records/team';
import { getProfile } from './profiles';
import { getLineupKey, listCanonicalRecords, type Roster } from './roster';
import { joinMemberNames } from './teamNames';

/** Prefers a team in use to an archived one with the same members. */
export function findTeamByMembers(roster: Roster, memberIds: readonly string[]): Team | undefined {
  const lineupKey = getLineupKey(roster, memberIds);
  const teams = listCanonicalRecords(roster.teamsById).filter(
    (team) => !team.deleted && getLineupKey(roster, team.memberIds) === lineupKey,
  );
  return teams.find((team) => !team.archived) ?? teams[0];
}

/**
 * Returns the next of the three ways to split two pairs, or `null` for any other line-up. The order
 * depends on the ids alone, so that three calls go through all three.
 */
export function getNextPairing(sides: readonly (readonly string[])[]): string[][] | null {
  if (sides.length !== 2 || sides.some((memberIds) => memberIds.length !== 2)) return null;
  const playerIds = sides.flat();
  const [lowestId = '', ...otherIds] = [...playerIds].sort();
  const lowestIdSide = sides.find((memberIds) => memberIds.includes(lowestId));
  const partnerIndex = otherIds.findIndex((id) => lowestIdSide?.includes(id));
  const pairIds = [lowestId, otherIds[(partnerIndex + 1) % otherIds.length]];
  return [
    playerIds.filter((id) => pairIds.includes(id)),
    playerIds.filter((id) => !pairIds.includes(id)),
  ];
}

/** Returns a name such as "Ana & Ben" that no team other than `editedTeamId` has. */
export function suggestTeamName(
  roster: Roster,
  memberIds: readonly string[],
  editedTeamId?: string,
): string {
  const takenKeys = listCanonicalRecords(roster.teamsById)
    .filter((team) => !team.deleted && team.id !== editedTeamId)
    .map((team) => getDuplicateKey(team.name));
  const name = joinMemberNames(memberIds.map((id) => getProfile(roster, id).name));
  return createUniqueName(collapseWhitespace(name), new Set(takenKeys), MAX_NAME_LENGTH);
}
