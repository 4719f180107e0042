import type { Championship } from '../records/championship';
import { resolveId, type Roster } from '../roster/roster';
import { resolveEntrants } from './entrants';

export interface ChampionshipOverlap {
  championship: Championship;
  /** The added player. */
  playerId: string;
  /** The other entrant, for which that player already plays. */
  otherTeamId: string;
}

/**
 * Finds a player whom the line-up `memberIds` would add to the team `teamId`, and who plays for
 * another team of one of its championships. Pass only the championships that should block the edit.
 */
export function findChampionshipOverlap(
  championships: readonly Championship[],
  roster: Roster,
  teamId: string,
  memberIds: readonly string[],
): ChampionshipOverlap | null {
  const resolveIds = (ids: readonly string[] = []): string[] =>
    ids.map((id) => resolveId(roster, id));
  const listMemberIds = (id: string): string[] => resolveIds(roster.teamsById.get(id)?.memberIds);
  const editedTeamId = resolveId(roster, teamId);
  const addedIds = resolveIds(memberIds).filter((id) => !listMemberIds(teamId).includes(id));

  for (const championship of championships) {
    const entrantIds = resolveIds(resolveEntrants(championship, roster).activeIds);
    if (championship.deleted || !entrantIds.includes(editedTeamId)) continue;
    for (const otherTeamId of entrantIds) {
      const playerId = addedIds.find((id) => listMemberIds(otherTeamId).includes(id));
      if (playerId) return { championship, playerId, otherTeamId };
    }
  }
  return null;
}
