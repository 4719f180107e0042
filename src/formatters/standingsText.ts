import type { LeagueTable } from '../domain/championship/league';
import type { RotationRow } from '../domain/championship/rotationStandings';
import type { StandingsRow } from '../domain/championship/standings';
import type { Championship, TieBreak } from '../domain/records/championship';
import type { Roster } from '../domain/roster/roster';
import { isLowestWins } from '../domain/scoring';
import { getLocale } from '../domain/currentLocale';
import { formatScore, getEntrantName, getSubjectCount, listEntrantNames } from './championshipText';
import { formatNumber, formatOrdinal, formatSignedNumber } from './format';
import { translate } from '../translations/translate';

type CountColumn = Exclude<
  keyof StandingsRow,
  'entrantId' | 'rank' | 'isWithdrawn' | 'decidingTieBreak'
>;
export type StandingsColumn = CountColumn | 'averagePoints';

/** A row of a league, a series or rotating partners. */
export type TableRow = Pick<StandingsRow, 'entrantId' | 'rank' | 'playedCount' | 'isWithdrawn'> &
  Partial<
    Pick<StandingsRow, CountColumn> & Pick<RotationRow, 'averagePoints' | 'hasTooFewMatches'>
  >;

const TIE_BREAK_COLUMNS = {
  score_difference: 'scoreDifference',
  points_scored: 'pointsFor',
  most_wins: 'winCount',
  buchholz: 'buchholz',
} as const;

export function formatCell(row: TableRow, column: StandingsColumn): string {
  const value = row[column] ?? null;
  if (value === null) return formatNumber(null);
  if (column === 'averagePoints') return formatAverage(value);
  return column === 'scoreDifference' ? formatSignedNumber(value) : formatNumber(value);
}

/** Always has one decimal, so that a column of averages lines up: "9.0" under "9.5". */
function formatAverage(value: number): string {
  const text = formatNumber(value);
  const { decimalSeparator } = getLocale().region;
  return text.at(-2) === decimalSeparator ? text : `${text}${decimalSeparator}0`;
}

export function describeTieBreak(
  { ruleSnapshot }: Pick<Championship, 'ruleSnapshot'>,
  tieBreak: TieBreak,
): string {
  const isDirected =
    tieBreak !== 'head_to_head' && tieBreak !== 'most_wins' && tieBreak !== 'buchholz';
  return isDirected && isLowestWins(ruleSnapshot)
    ? translate(`championships.scoring.lowest.${tieBreak}`)
    : translate(`championships.scoring.highest.${tieBreak}`);
}

function describeTie(
  championship: Championship,
  table: LeagueTable,
  [row, nextRow]: [StandingsRow, StandingsRow],
  tieBreak: TieBreak,
  roster: Roster,
): string {
  const values = {
    count: getSubjectCount(championship),
    name: getEntrantName(roster, row.entrantId),
    other: getEntrantName(roster, nextRow.entrantId),
  };
  if (tieBreak === 'tied_score_difference')
    return translate(`championships.ties.${tieBreak}`, values);
  if (tieBreak !== 'head_to_head') {
    const isDirected = tieBreak === 'score_difference' || tieBreak === 'points_scored';
    const key =
      isDirected && isLowestWins(championship.ruleSnapshot)
        ? (`lowest.${tieBreak}` as const)
        : tieBreak;
    const column = TIE_BREAK_COLUMNS[tieBreak];
    return translate(`championships.ties.${key}`, {
      ...values,
      value: formatCell(row, column),
      otherValue: formatCell(nextRow, column),
    });
  }

  const totals = findDecidingTotals(table, row, nextRow);
  if (!totals) return translate('championships.ties.head_to_head', values);
  return totals[0] === totals[1]
    ? translate('championships.ties.wonMatch', values)
    : translate('championships.ties.wonMatchWith', { ...values, score: formatScore(totals) });
}

/** The score of the one match that separates two tied entrants, from the side of `row`. */
function findDecidingTotals(
  table: LeagueTable,
  row: StandingsRow,
  nextRow: StandingsRow,
): readonly number[] | null {
  const tiedCount = table.rows.filter(
    ({ standingPoints }) => standingPoints === row.standingPoints,
  ).length;
  const [result, ...laterResults] = table.results.filter(
    ({ entrantIds }) =>
      entrantIds.includes(row.entrantId) && entrantIds.includes(nextRow.entrantId),
  );
  if (tiedCount > 2 || !result || laterResults.length > 0) return null;
  return result.entrantIds[0] === row.entrantId ? result.totals : [...result.totals].reverse();
}

/** Returns one sentence for each tie on points, from the top of the table down. */
export function describeTies(
  championship: Championship,
  table: LeagueTable,
  roster: Roster,
): string[] {
  // A tie with an entrant that has not played yet, or has withdrawn, needs no explanation.
  const isRanked = (row: StandingsRow): boolean => row.playedCount > 0 && !row.isWithdrawn;
  const sentences: string[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (!isRanked(row)) continue;
    const nextRow = table.rows[index + 1];
    const tiedIds = table.rows
      .filter(({ rank }) => rank === row.rank)
      .map(({ entrantId }) => entrantId);
    if (tiedIds.length > 1 && row.rank === index + 1) {
      const names = listEntrantNames(roster, tiedIds);
      sentences.push(
        translate('championships.ties.shared', { names, rank: formatOrdinal(row.rank) }),
      );
    }
    if (row.decidingTieBreak && nextRow && isRanked(nextRow))
      sentences.push(
        describeTie(championship, table, [row, nextRow], row.decidingTieBreak, roster),
      );
  }
  return sentences;
}
