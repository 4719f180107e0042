import { MAX_NAME_LENGTH } from '../limits';
import { createUniqueName, getNameKey, truncateText } from '../names';
import type { Player } from '../records/player';
import type { Team } from '../records/team';

const SEPARATOR = ' & ';
const NUMBER_SUFFIX = / \d+$/;

/** Returns "Ana & Ben". Uses first names if the full names exceed `MAX_NAME_LENGTH`. */
export function joinMemberNames(memberNames: readonly string[]): string {
  const fullName = memberNames.join(SEPARATOR);
  if (fullName.length <= MAX_NAME_LENGTH) return fullName;
  return memberNames.map((name) => name.split(' ')[0]).join(SEPARATOR);
}

function sortMemberNames(teamName: string): string {
  return teamName.split(SEPARATOR).sort().join(SEPARATOR);
}

/** Accepts the members in any order, and the number or truncation of `createUniqueName`. */
function isNamedAfter(teamName: string, memberNames: readonly string[]): boolean {
  const joinedName = joinMemberNames(memberNames);
  return [teamName, teamName.replace(NUMBER_SUFFIX, '')].some(
    (name) =>
      sortMemberNames(name) === sortMemberNames(joinedName) ||
      name === truncateText(joinedName, MAX_NAME_LENGTH - (teamName.length - name.length)),
  );
}

/**
 * Sets `hasSuggestedName` where a team without the flag is named after its members, and replaces
 * each suggested name that is out of date. Names are derived and not stored, so that two devices
 * that each rename one member agree after a sync.
 */
export function resolveTeamNames(
  teams: readonly Team[],
  playersById: ReadonlyMap<string, Player>,
): Team[] {
  const takenKeys = new Set(
    teams
      .filter(({ deleted, mergedIntoId }) => !deleted && mergedIntoId === null)
      .map(({ name }) => getNameKey(name)),
  );
  return teams.map((team) => {
    const memberNames = team.memberIds.flatMap((id) => playersById.get(id)?.name ?? []);
    // A team can arrive from another device before its members.
    if (team.hasSuggestedName === false || memberNames.length < team.memberIds.length) return team;
    if (isNamedAfter(team.name, memberNames))
      return team.hasSuggestedName ? team : { ...team, hasSuggestedName: true };
    if (!team.hasSuggestedName) return team;
    takenKeys.delete(getNameKey(team.name));
    const name = createUniqueName(joinMemberNames(memberNames), takenKeys, MAX_NAME_LENGTH);
    return { ...team, name };
  });
}
