import type { LeagueTable } from '../domain/championship/league';
import type { StandingsRow } from '../domain/championship/standings';
import type { Championship, TieBreak } from '../domain/records/championship';
import type { Roster } from '../domain/roster/roster';
import { isLowestWins } from '../domain/scoring';
import { formatScore, getEntrantName, getSubjectCount, listEntrantNames } from './championshipText';
import { formatNumber, formatOrdinal, formatSignedNumber } from './format';
import { translate } from '../translations/translate';

export const LEAGUE_COLUMNS = [
  'playedCount',
  'winCount',
  'drawCount',
  'lossCount',
  'pointsFor',
  'pointsAgainst',
  'scoreDifference',
  'standingPoints',
] as const;
export const SERIES_COLUMNS = ['playedCount', 'winCount', 'standingPoints'] as const;

export type StandingsColumn = (typeof LEAGUE_COLUMNS)[number];
/** A row of a league or of a series. */
export type TableRow = Pick<StandingsRow, 'entrantId' | 'rank' | 'playedCount'> &
  Partial<Record<StandingsColumn, number>>;

export function formatCell(row: TableRow, column: StandingsColumn): string {
  const value = row[column] ?? 0;
  return column === 'scoreDifference' ? formatSignedNumber(value) : formatNumber(value);
}

export function describeSeriesPoints({ scoring }: Championship): string {
  return translate('championships.table.seriesPoints', { points: scoring.pointsByRank.join(', ') });
}

function describeHeadToHead(table: LeagueTable, row: StandingsRow, nextRow: StandingsRow): string {
  const tiedCount = table.rows.filter(
    ({ standingPoints }) => standingPoints === row.standingPoints,
  ).length;
  const [result, ...laterResults] = table.results.filter(
    ({ entrantIds }) =>
      entrantIds.includes(row.entrantId) && entrantIds.includes(nextRow.entrantId),
  );
  if (tiedCount > 2 || !result || laterResults.length > 0)
    return translate('championships.ties.head_to_head');

  const totals =
    result.entrantIds[0] === row.entrantId ? result.totals : [...result.totals].reverse();
  return totals[0] === totals[1]
    ? translate('championships.ties.wonMatch')
    : translate('championships.ties.wonMatchWith', { score: formatScore(totals) });
}

/** Returns one sentence for each tie on points, from the top of the table down. */
export function describeTies(
  championship: Championship,
  table: LeagueTable,
  roster: Roster,
): string[] {
  const direction = isLowestWins(championship.ruleSnapshot) ? 'lowest' : 'highest';

  function describeReason(tieBreak: TieBreak, row: StandingsRow, nextRow: StandingsRow): string {
    if (tieBreak === 'head_to_head') return describeHeadToHead(table, row, nextRow);
    const column = tieBreak === 'score_difference' ? 'scoreDifference' : 'pointsFor';
    return translate(`championships.ties.${direction}.${tieBreak}`, {
      value: formatCell(row, column),
      otherValue: formatCell(nextRow, column),
    });
  }

  const sentences: string[] = [];
  for (const [index, row] of table.rows.entries()) {
    const nextRow = table.rows[index + 1];
    const sharingIds = table.rows
      .filter(({ rank }) => rank === row.rank)
      .map(({ entrantId }) => entrantId);
    if (sharingIds.length > 1 && row.rank === index + 1 && row.playedCount > 0) {
      const names = listEntrantNames(roster, sharingIds);
      sentences.push(
        translate('championships.ties.shared', { names, rank: formatOrdinal(row.rank) }),
      );
    }
    // A tie with an entrant that has not played yet needs no explanation.
    if (row.decidingTieBreak && nextRow && row.playedCount > 0 && nextRow.playedCount > 0) {
      sentences.push(
        translate('championships.ties.ahead', {
          count: getSubjectCount(championship),
          name: getEntrantName(roster, row.entrantId),
          other: getEntrantName(roster, nextRow.entrantId),
          reason: describeReason(row.decidingTieBreak, row, nextRow),
        }),
      );
    }
  }
  return sentences;
}
