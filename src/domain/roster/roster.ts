import { findCanonicalId } from '../mergeChain';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { resolveTeamNames } from './teamNames';

/**
 * Every player and team by id, deleted ones included. The id of a merged record maps to its
 * canonical record, so one lookup follows any chain of merges.
 */
export interface Roster {
  playersById: ReadonlyMap<string, Player>;
  teamsById: ReadonlyMap<string, Team>;
  /** The teams whose name follows their members, also without `hasSuggestedName`. */
  suggestedNameTeamIds: ReadonlySet<string>;
  /** The name of a player whose record has not synced yet. */
  missingPlayerName: string;
}

function indexCanonicalRecords<T extends Player | Team>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const getNextId = (id: string): string | undefined =>
    recordsById.get(recordsById.get(id)?.mergedIntoId ?? '')?.id;
  return new Map(
    records.map((record) => [
      record.id,
      recordsById.get(findCanonicalId(record.id, getNextId)) ?? record,
    ]),
  );
}

/** A team with a suggested name gets the name that its members' current names give. */
export function createRoster(
  players: readonly Player[],
  teams: readonly Team[],
  missingPlayerName = 'Unknown',
): Roster {
  const playersById = indexCanonicalRecords(players);
  const { teams: namedTeams, suggestedNameTeamIds } = resolveTeamNames(teams, playersById);
  return {
    playersById,
    teamsById: indexCanonicalRecords(namedTeams),
    suggestedNameTeamIds,
    missingPlayerName,
  };
}

/** Returns each canonical record once, without those that were merged into another. */
export function listCanonicalRecords<T extends Player | Team>(
  recordsById: ReadonlyMap<string, T>,
): T[] {
  return [...new Set(recordsById.values())];
}

/** Returns the id that a player's or team's matches count for. */
export function resolveId(roster: Roster, id: string): string {
  return (roster.playersById.get(id) ?? roster.teamsById.get(id))?.id ?? id;
}

/** Equal for line-ups with the same members, in any order and after merges. */
export function getLineupKey(roster: Roster, memberIds: readonly string[]): string {
  return memberIds
    .map((id) => resolveId(roster, id))
    .sort()
    .join();
}
