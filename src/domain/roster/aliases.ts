import { getCompetitorId, type Match } from '../records/match';
import { resolveId, type Roster } from './roster';

/** Returns every id that counts for the same player or team as `id`, after merges. */
export function getAliasIds(roster: Roster, id: string): ReadonlySet<string> {
  const canonicalId = resolveId(roster, id);
  const aliasIds = [...roster.playersById, ...roster.teamsById]
    .filter(([, canonicalRecord]) => canonicalRecord.id === canonicalId)
    .map(([aliasId]) => aliasId);
  return new Set([id, ...aliasIds]);
}

/** True if one of `aliasIds` is a participant of `match`, or a member of one. */
export function hasCompetitor(match: Match, aliasIds: ReadonlySet<string>): boolean {
  return match.participants.some(
    (participant) =>
      aliasIds.has(getCompetitorId(participant)) ||
      participant.memberIds.some((id) => aliasIds.has(id)),
  );
}
