import dayjs from 'dayjs';
import { isInRange, type TimeRange } from './periods';
import type { Match } from './records/match';
import { getAliasIds, hasCompetitor } from './roster/aliases';
import type { Roster } from './roster/roster';

/** A match must satisfy every id that is set. */
export interface HistoryIdFilter {
  gameId?: string;
  /** Also selects the matches that the player played in a team. */
  playerId?: string;
  teamId?: string;
  championshipId?: string;
}

interface HistoryMonth {
  /** The start of the month in the device's time zone. */
  start: number;
  matches: Match[];
}

/** Filters and groups in one pass. `matches` must be sorted newest first. */
export function listHistoryMonths(
  matches: readonly Match[],
  roster: Roster,
  { gameId, playerId, teamId, championshipId }: HistoryIdFilter,
  range: TimeRange | null,
): HistoryMonth[] {
  const aliasSets = [playerId, teamId].flatMap((id) => (id ? [getAliasIds(roster, id)] : []));
  const isSelected = (match: Match): boolean =>
    (!gameId || match.gameId === gameId) &&
    (!championshipId || match.championshipId === championshipId) &&
    isInRange(match.startedAt, range) &&
    aliasSets.every((aliasIds) => hasCompetitor(match, aliasIds));

  const months: HistoryMonth[] = [];
  for (const match of matches) {
    if (!isSelected(match)) continue;
    const month = months.at(-1);
    if (month && match.startedAt >= month.start) month.matches.push(match);
    else
      months.push({ start: dayjs(match.startedAt).startOf('month').valueOf(), matches: [match] });
  }
  return months;
}
