import type { Period } from '../../domain/periods';
import type { MatchMode } from '../../domain/records/match';
import { resolveId, type Roster } from '../../domain/roster/roster';
import { scanMatches } from '../../domain/statistics/matchScan';
import { rankByWins } from '../../domain/statistics/rankings';
import type { TabParams } from '../../navigation/routes';
import type { StatisticsSource } from '../../store/stats/statsSelectors';

/** Everything that the user has chosen on the Stats tab. */
export interface StatsSelection {
  view: 'overview' | 'rankings';
  competitorId: string;
  /** The rankings of players or of teams. */
  mode: MatchMode;
  order: 'wins' | 'rating';
  gameId: string | null;
  championshipId: string | null;
  period: Period;
}

export type ChangeSelection = (changes: Partial<StatsSelection>) => void;

export const CLEARED_FILTERS = { gameId: null, championshipId: null, period: 'allTime' } as const;

export function hasFilter({ gameId, championshipId, period }: StatsSelection): boolean {
  return gameId !== null || championshipId !== null || period !== 'allTime';
}

/** The rankings follow the overview, so that a report ranks its subject among equals. */
export function chooseCompetitor(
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
  const scan = scanMatches(championshipMatches.length > 0 ? championshipMatches : matches, roster);
  const leader = rankByWins(scan, roster, 'individual')[0] ?? rankByWins(scan, roster, 'teams')[0];
  if (!leader) throw new Error('source.matches must not be empty');
  return leader.id;
}

export function createSelection(
  source: StatisticsSource,
  { competitorId, championshipId }: TabParams['Stats'] = {},
): StatsSelection {
  return {
    ...CLEARED_FILTERS,
    ...chooseCompetitor(
      source.roster,
      competitorId ?? findLeaderId(source, championshipId ?? null),
    ),
    championshipId: championshipId ?? null,
    view: championshipId !== undefined && competitorId === undefined ? 'rankings' : 'overview',
    order: 'wins',
  };
}

/** Follows a merge of the chosen competitor, and drops the filter of a deleted championship. */
export function resolveSelection(
  selection: StatsSelection,
  { roster, championships }: StatisticsSource,
): StatsSelection {
  return {
    ...selection,
    competitorId: resolveId(roster, selection.competitorId),
    championshipId: championships.find(({ id }) => id === selection.championshipId)?.id ?? null,
  };
}
