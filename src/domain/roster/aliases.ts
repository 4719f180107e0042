import { getCompetitorId, type Match } from '../records/match';
import { resolveId, type Roster } from './roster';

/** The id of each merged player and team, mapped to its canonical id. */
export type RosterAliases = Readonly<Record<string, string>>;

export function getRosterAliases({ playersById, teamsById }: Roster): RosterAliases {
  return Object.fromEntries(
    [...playersById, ...teamsById]
      .filter(([id, canonicalRecord]) => id !== canonicalRecord.id)
      .map(([id, canonicalRecord]) => [id, canonicalRecord.id]),
  );
}

/** Returns every id that counts for the same player or team as `id`, after merges. */
export function getAliasIds(roster: Roster, id: string): ReadonlySet<string> {
  const canonicalId = resolveId(roster, id);
  const aliasIds = Object.keys(getRosterAliases(roster)).filter(
    (aliasId) => resolveId(roster, aliasId) === canonicalId,
  );
  return new Set([canonicalId, ...aliasIds]);
}

/** True if one of `aliasIds` is a participant of `match`, or a member of one. */
export function hasCompetitor(match: Match, aliasIds: ReadonlySet<string>): boolean {
  return match.participants.some(
    (participant) =>
      aliasIds.has(getCompetitorId(participant)) ||
      participant.memberIds.some((id) => aliasIds.has(id)),
  );
}
