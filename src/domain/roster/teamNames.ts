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

/** `null` if a member has not arrived from another device yet. */
function listMemberNames(team: Team, playersById: ReadonlyMap<string, Player>): string[] | null {
  const names = team.memberIds.flatMap((id) => playersById.get(id)?.name ?? []);
  return names.length === team.memberIds.length ? names : null;
}

interface ResolvedTeams {
  teams: Team[];
  suggestedNameTeamIds: Set<string>;
}

/**
 * Finds the teams with a suggested name, by their flag or else by their name, and replaces each such
 * name that is out of date. Names are derived and not stored, so that two devices that each rename
 * one member agree after a sync.
 */
export function resolveTeamNames(
  teams: readonly Team[],
  playersById: ReadonlyMap<string, Player>,
): ResolvedTeams {
  const suggestedNameTeamIds = new Set<string>();
  const newNamesById = new Map<string, string>();
  const takenKeys = new Set<string>();
  for (const team of teams) {
    const memberNames = listMemberNames(team, playersById);
    const isCurrent = memberNames !== null && isNamedAfter(team.name, memberNames);
    if (team.hasSuggestedName ?? isCurrent) suggestedNameTeamIds.add(team.id);
    if (team.hasSuggestedName && memberNames && !isCurrent)
      newNamesById.set(team.id, joinMemberNames(memberNames));
    else if (!team.deleted && team.mergedIntoId === null) takenKeys.add(getNameKey(team.name));
  }
  return {
    suggestedNameTeamIds,
    teams: teams.map((team) => {
      const name = newNamesById.get(team.id);
      return name ? { ...team, name: createUniqueName(name, takenKeys, MAX_NAME_LENGTH) } : team;
    }),
  };
}
