import { listAllEntrantIds } from '../championship/entrants';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import { getAliasIds, hasCompetitor } from './aliases';
import { getLineupKey, listCanonicalRecords, type Roster } from './roster';

export type MergeConflict =
  | { kind: 'differentMembers' }
  | { kind: 'sharedTeam'; team: Team }
  | { kind: 'sharedMatch'; match: Match }
  | { kind: 'sharedChampionship'; championship: Championship };

interface MergeContext {
  roster: Roster;
  /** Without deleted matches. */
  matches: readonly Match[];
  championships: readonly Championship[];
}

/** Returns the reason why two players, or two teams, cannot be the same one. */
export function findMergeConflict(
  pair: readonly (Player | Team)[],
  { roster, matches, championships }: MergeContext,
): MergeConflict | null {
  const lineupKeys = pair.flatMap((record) =>
    'memberIds' in record ? [getLineupKey(roster, record.memberIds)] : [],
  );
  if (new Set(lineupKeys).size > 1) return { kind: 'differentMembers' };

  const aliasSets = pair.map(({ id }) => getAliasIds(roster, id));
  const includesBoth = (ids: readonly string[]): boolean =>
    aliasSets.every((aliasIds) => ids.some((id) => aliasIds.has(id)));

  const team = listCanonicalRecords(roster.teamsById).find(
    ({ deleted, memberIds }) => !deleted && includesBoth(memberIds),
  );
  if (team) return { kind: 'sharedTeam', team };

  const match = matches.find((candidate) =>
    aliasSets.every((aliasIds) => hasCompetitor(candidate, aliasIds)),
  );
  if (match) return { kind: 'sharedMatch', match };

  const championship = championships.find(
    (candidate) =>
      !candidate.deleted &&
      includesBoth(
        listAllEntrantIds(candidate).flatMap((id) => [
          id,
          ...(roster.teamsById.get(id)?.memberIds ?? []),
        ]),
      ),
  );
  return championship ? { kind: 'sharedChampionship', championship } : null;
}
