import { getQualification } from '../domain/championship/groups';
import type { LeagueTable } from '../domain/championship/league';
import type { ChampionshipView } from '../domain/championship/progress';
import { isLowestWins } from '../domain/scoring';
import { translate } from '../translations/translate';
import { describeGroup, getEntrantName } from './championshipText';
import { formatNumber, joinDetails } from './format';
import { describeTies, type StandingsColumn, type TableRow } from './standingsText';

const RESULT_COLUMNS = ['playedCount', 'winCount', 'drawCount', 'lossCount'] as const;
const SCORE_COLUMNS = ['pointsFor', 'pointsAgainst', 'scoreDifference'] as const;

export interface SectionRow extends TableRow {
  /** A dash until there is a result to rank by. */
  rankText: string;
  isHighlighted: boolean;
  /** Such as "Advanced" or "Withdrawn". */
  statusText: string;
}

/** One table, as the screen, the big screen and the PDF show it. */
export interface StandingsSection {
  /** Empty unless the table is a group. */
  title: string;
  /** The last one decides the ranks. */
  columns: readonly StandingsColumn[];
  /** The columns for a narrow screen. */
  compactColumns: readonly StandingsColumn[];
  rows: SectionRow[];
  notes: string[];
}

/** The leaders are highlighted, unless `qualifyingIds` says who is. */
function createRows(
  { progress, roster }: ChampionshipView,
  rows: readonly TableRow[],
  qualifyingIds?: readonly string[],
): SectionRow[] {
  const hasResults = rows.some(({ playedCount }) => playedCount > 0);
  return rows.map((row) => {
    const { entrantId, rank, playedCount, isWithdrawn, hasTooFewMatches } = row;
    const slot = progress.entrants.slots.find(({ holderId }) => holderId === entrantId);
    const hasAdvanced = progress.bracket?.seedIds.includes(entrantId) ?? false;
    const isLeading = qualifyingIds?.includes(entrantId) ?? rank === 1;
    return {
      ...row,
      rankText: formatNumber(hasResults && !isWithdrawn ? rank : null),
      isHighlighted: hasAdvanced || (isLeading && playedCount > 0),
      statusText: joinDetails(
        hasAdvanced && translate('championships.table.advanced'),
        isWithdrawn && translate('championships.entrants.withdrawn'),
        !isWithdrawn && hasTooFewMatches && translate('championships.table.tooFewMatches'),
        slot?.replacedId &&
          translate('championships.entrants.replaced', {
            name: getEntrantName(roster, slot.replacedId),
          }),
      ),
    };
  });
}

function listQualifyingIds(
  { championship }: ChampionshipView,
  table: LeagueTable,
): string[] | undefined {
  const { format, decisions } = championship;
  if (format.kind !== 'groups_knockout') return undefined;
  // Once the bracket is drawn, only those in it are marked.
  return decisions.qualifierIds
    ? []
    : getQualification(table, format.qualifiersPerGroup).qualifiedIds;
}

function createLeagueSection(view: ChampionshipView, table: LeagueTable): StandingsSection {
  const { championship, progress, roster } = view;
  const hasBuchholz = championship.scoring.tieBreaks.includes('buchholz');
  const buchholzColumns = hasBuchholz ? (['buchholz'] as const) : [];
  return {
    title: progress.bracket
      ? describeGroup(table.groupIndex) || translate('championships.onlyGroup')
      : '',
    columns: [...RESULT_COLUMNS, ...SCORE_COLUMNS, ...buchholzColumns, 'standingPoints'],
    compactColumns: ['playedCount', hasBuchholz ? 'buchholz' : 'scoreDifference', 'standingPoints'],
    rows: createRows(view, table.rows, listQualifyingIds(view, table)),
    notes: [
      ...(hasBuchholz ? [translate('championships.table.buchholzNote')] : []),
      ...describeTies(championship, table, roster),
    ],
  };
}

/** Empty for a knockout. */
export function listStandingsSections(view: ChampionshipView): StandingsSection[] {
  const { championship, progress } = view;
  const { league, series, rotationRows } = progress;

  function createSection(
    rows: readonly TableRow[],
    column: StandingsColumn,
    note: string,
  ): StandingsSection {
    const columns = ['playedCount', 'winCount', column] as const;
    return {
      title: '',
      columns,
      compactColumns: columns,
      rows: createRows(view, rows),
      notes: [note],
    };
  }

  if (series) {
    const points = championship.scoring.pointsByRank.map(formatNumber).join(', ');
    const note = translate('championships.table.seriesPoints', { points });
    return [createSection(series.rows, 'standingPoints', note)];
  }
  if (rotationRows) {
    const direction = isLowestWins(championship.ruleSnapshot) ? 'lowest' : 'highest';
    const note = translate(`championships.table.rotationNote.${direction}`);
    return [createSection(rotationRows, 'averagePoints', note)];
  }
  return league?.tables.map((table) => createLeagueSection(view, table)) ?? [];
}
