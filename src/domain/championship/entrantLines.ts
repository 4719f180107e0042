import { MAX_NAME_LENGTH, MAX_TEAM_SIZE } from '../limits';
import { cleanName, collapseWhitespace, getDuplicateKey } from '../names';
import type { MatchMode } from '../records/match';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { listCanonicalRecords, resolveId, type Roster } from '../roster/roster';
import { findTeamByMembers } from '../roster/teamLineup';
import { isWithinLength } from '../textLength';

const LIST_MARKER_PATTERN = /^\s*(?:\d+[.)]|[-–•*])\s+/;

type LineError = 'nameTooLong' | 'needsPair' | 'needsPlayer' | 'teamTooLarge' | 'repeated';

/** `id` is absent for a player who is new. */
export interface LineMember {
  name: string;
  id?: string;
}

export interface EntrantLine {
  text: string;
  /** One for a player. */
  members: LineMember[];
  /** The known player or team. */
  id?: string;
  /** True if `id` is in the championship already, so that the line adds nothing. */
  isEntered: boolean;
  problem?: LineError;
}

/** Prefers a record in use to an archived one of the same name. */
function indexByName<T extends Player | Team>(recordsById: ReadonlyMap<string, T>): Map<string, T> {
  const records = listCanonicalRecords(recordsById)
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => Number(second.archived) - Number(first.archived));
  return new Map(records.map((record) => [getDuplicateKey(record.name), record]));
}

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => collapseWhitespace(line.replace(LIST_MARKER_PATTERN, '')))
    .filter(Boolean);
}

/** True if a line of `text` is a pair or a known team, and not the name of a player. */
export function hasTeamLine(text: string, roster: Roster): boolean {
  const playersByName = indexByName(roster.playersById);
  const teamsByName = indexByName(roster.teamsById);
  return splitLines(text)
    .map(getDuplicateKey)
    .some((key) => !playersByName.has(key) && (key.includes('&') || teamsByName.has(key)));
}

function findLineError(members: LineMember[], mode: MatchMode): LineError | undefined {
  if (mode === 'individual' && members.length !== 1) return 'needsPlayer';
  if (mode === 'teams' && members.length < 2) return 'needsPair';
  if (members.length > MAX_TEAM_SIZE) return 'teamTooLarge';
  const isTooLong = members.some(({ name }) => !isWithinLength(name, MAX_NAME_LENGTH));
  return isTooLong ? 'nameTooLong' : undefined;
}

/**
 * Reads one entrant per line: a name, or names joined by "&" for a team. `enteredIds` are the
 * entrants so far. No line may share a player with those of them in `playingIds`.
 */
export function parseEntrantLines(
  text: string,
  mode: MatchMode,
  roster: Roster,
  enteredIds: readonly string[],
  playingIds = enteredIds,
): EntrantLine[] {
  const playersByName = indexByName(roster.playersById);
  const teamsByName = indexByName(roster.teamsById);
  const enteredKeys = enteredIds.map((id) => resolveId(roster, id));
  const usedKeys = new Set(
    playingIds
      .flatMap((id) => roster.teamsById.get(id)?.memberIds ?? id)
      .map((id) => resolveId(roster, id)),
  );

  function parseLine(line: string): Pick<EntrantLine, 'members' | 'id'> {
    const key = getDuplicateKey(line);
    const namedTeam = mode === 'teams' ? teamsByName.get(key) : undefined;
    if (namedTeam) {
      const members = namedTeam.memberIds.flatMap((id) => roster.playersById.get(id) ?? []);
      return { members, id: namedTeam.id };
    }
    const names = playersByName.has(key) ? [line] : line.split('&').map(cleanName).filter(Boolean);
    const members = names.map(
      (name): LineMember => playersByName.get(getDuplicateKey(name)) ?? { name },
    );
    if (mode === 'individual')
      return { members, id: members.length === 1 ? members[0]?.id : undefined };
    const memberIds = members.flatMap(({ id }) => id ?? []);
    const isKnown = memberIds.length === members.length;
    return { members, id: isKnown ? findTeamByMembers(roster, memberIds)?.id : undefined };
  }

  return splitLines(text).map((line): EntrantLine => {
    const { members, id } = parseLine(line);
    if (id && enteredKeys.includes(id)) return { text: line, members, id, isEntered: true };
    const keys = members.map((member) => member.id ?? getDuplicateKey(member.name));
    const isRepeated = keys.some((key, index) => usedKeys.has(key) || keys.indexOf(key) < index);
    const problem = findLineError(members, mode) ?? (isRepeated ? 'repeated' : undefined);
    if (!problem) for (const key of keys) usedKeys.add(key);
    return { text: line, members, id, isEntered: false, problem };
  });
}
