import type { Period } from '../../domain/periods';
import type { MatchMode } from '../../domain/records/match';
import { getAliasIds, hasCompetitor } from '../../domain/roster/aliases';
import { resolveId, type Roster } from '../../domain/roster/roster';
import { scanMatches } from '../../domain/statistics/matchScan';
import { rankByWins, rankWithTeamMatches } from '../../domain/statistics/rankings';
import type { TabParams } from '../../navigation/routes';
import type { StatisticsSource } from '../../store/stats/statsSelectors';

/** Everything that the user has chosen on the Stats tab. */
export interface StatsSelection {
  view: 'overview' | 'rankings';
  competitorId: string;
  /** The rankings of players or of teams. */
  mode: MatchMode;
  order: 'wins' | 'rating';
  /** Counts a side's result for each of its members, in the rankings of players. */
  includesTeamMatches: boolean;
  gameId: string | null;
  championshipId: string | null;
  period: Period;
}

export type ChangeSelection = (changes: Partial<StatsSelection>) => void;

export const CLEARED_FILTERS = { gameId: null, championshipId: null, period: 'allTime' } as const;

export function hasFilter({ gameId, championshipId, period }: StatsSelection): boolean {
  return gameId !== null || championshipId !== null || period !== 'allTime';
}

/** The rankings open on the kind of competitor that the overview shows. */
export function getCompetitorSelection(
  roster: Roster,
  competitorId: string,
): Pick<StatsSelection, 'competitorId' | 'mode'> {
  return { competitorId, mode: roster.teamsById.has(competitorId) ? 'teams' : 'individual' };
}

/** Prefers the championship's leader, then the leading player, then the leading team. */
function findLeaderId(
  { matches, roster }: StatisticsSource,
  championshipId: string | null,
): string {
  const championshipMatches =
    championshipId === null
      ? []
      : matches.filter((match) => match.championshipId === championshipId);
  for (const candidates of [championshipMatches, matches]) {
    const scan = scanMatches(candidates, roster);
    const leader =
      rankByWins(scan, roster, 'individual')[0] ??
      rankByWins(scan, roster, 'teams')[0] ??
      rankWithTeamMatches(candidates, roster)[0];
    if (leader) return leader.id;
  }
  throw new Error('source.matches must have a named participant');
}

/** Unnamed sides have no statistics. */
export function hasNamedParticipant({ matches }: StatisticsSource): boolean {
  return matches.some(({ participants }) =>
    participants.some(({ playerId, memberIds }) => playerId !== null || memberIds.length > 0),
  );
}

/** A deleted record stays selectable only if another device has played a match with it. */
function isSelectable({ matches, roster }: StatisticsSource, id: string): boolean {
  if (!(roster.playersById.get(id) ?? roster.teamsById.get(id))?.deleted) return true;
  const aliasIds = getAliasIds(roster, id);
  return matches.some((match) => hasCompetitor(match, aliasIds));
}

export function createSelection(
  source: StatisticsSource,
  { competitorId, championshipId }: TabParams['Stats'] = {},
): StatsSelection {
  return {
    ...CLEARED_FILTERS,
    ...getCompetitorSelection(
      source.roster,
      competitorId ?? findLeaderId(source, championshipId ?? null),
    ),
    championshipId: championshipId ?? null,
    view: championshipId !== undefined && competitorId === undefined ? 'rankings' : 'overview',
    order: 'wins',
    includesTeamMatches: false,
  };
}

/** Applies merges and deletions to `selection`, and resets the options that its view ignores. */
export function resolveSelection(
  selection: StatsSelection,
  source: StatisticsSource,
): StatsSelection {
  const { roster, championships } = source;
  const championship = championships.find(({ id }) => id === selection.championshipId);
  const championshipId = championship?.id ?? null;
  // Rotating partners rank individuals, who play every match in a pair.
  const includesTeamMatches =
    selection.includesTeamMatches || championship?.format.kind === 'rotation';
  const selectedId = resolveId(roster, selection.competitorId);
  const competitorId = isSelectable(source, selectedId)
    ? selectedId
    : findLeaderId(source, championshipId);
  const isOverview = selection.view === 'overview';
  return {
    ...selection,
    competitorId,
    championshipId,
    ...(isOverview && getCompetitorSelection(roster, competitorId)),
    includesTeamMatches: includesTeamMatches && !isOverview && selection.mode === 'individual',
  };
}
