import { getNameKey } from '../../names';
import { forEachInSteps, scaleProgress, type Task } from '../../task';
import { ImportError } from '../importError';
import type { ImportReport } from '../importReport';
import {
  hasSecondPlayerColumn,
  isPlausiblePlayerName,
  isSummaryLabel,
  type ColumnIndexes,
} from './columnRoles';
import type { CsvHeader } from './header';
import { getDateCell, getLayoutColumns, type Layout, type MatchCells } from './layout';
import { getCell, getNameCell, type CsvRow, type CsvTable } from './table';
import { readRankCells, readWinnerCells } from './winners';

/** What identifies the match that a row belongs to. */
interface MatchIdentity {
  label: string;
  date: string;
  game: string;
}

interface RowGroup extends MatchIdentity {
  rows: CsvRow[];
  playerKeys: Set<string>;
  hasConflictingRows: boolean;
}

/** A match's number, date and game may be written in its first row only, as merged cells are. */
function readIdentity(row: CsvRow, columns: ColumnIndexes, previous?: RowGroup): MatchIdentity {
  const label = getCell(row, columns.match).normalize('NFKC').toLowerCase();
  const date = getDateCell(row, columns);
  const game = getNameCell(row, columns.game);
  const player = getNameCell(row, columns.player);
  const continuesMatch =
    previous &&
    (label === '' || label === previous.label) &&
    (date === '' || date === previous.date) &&
    (game === '' || game === previous.game);
  const repeatsLabel = label === previous?.label && label !== '';
  return continuesMatch && (repeatsLabel || (player !== '' && !isSummaryLabel(player)))
    ? previous
    : { label, date, game };
}

/**
 * Rows with the same number, date and game form a match wherever they are; numbers may restart each
 * day. Without numbers, only adjacent rows do, and a repeated player starts the next match.
 */
function* groupRows(rows: readonly CsvRow[], columns: ColumnIndexes): Task<RowGroup[]> {
  const groups: RowGroup[] = [];
  const groupsByKey = new Map<string, RowGroup>();
  let previous: RowGroup | undefined;
  yield* forEachInSteps(rows, (row) => {
    const { label, date, game } = readIdentity(row, columns, previous);
    const key = JSON.stringify([label, date, getNameKey(game)]);
    const playerKey = getNameKey(getNameCell(row, columns.player));

    let group = groupsByKey.get(key);
    if (!group || (label === '' && (group !== previous || group.playerKeys.has(playerKey)))) {
      group = { label, date, game, rows: [], playerKeys: new Set(), hasConflictingRows: false };
      groups.push(group);
      groupsByKey.set(key, group);
    }
    group.rows.push(row);
    group.playerKeys.add(playerKey);
    previous = group;
  });
  return groups;
}

/** A typo in one row's date or game splits its match, whose other rows must not be read alone. */
function joinConflictingGroups(groups: readonly RowGroup[]): RowGroup[] {
  const joinedGroups: RowGroup[] = [];
  for (const group of groups) {
    const previous = joinedGroups.at(-1);
    const isSplitMatch =
      group.label !== '' &&
      previous?.label === group.label &&
      (previous.rows.length === 1 || group.rows.length === 1) &&
      ![...group.playerKeys].some((key) => previous.playerKeys.has(key));
    if (isSplitMatch) previous.hasConflictingRows = true;
    else joinedGroups.push(group);
  }
  return joinedGroups;
}

function createMatchCells(group: RowGroup, columns: ColumnIndexes): MatchCells {
  const { date, game, rows, hasConflictingRows } = group;
  const getCells = (index: number | undefined): string[] => rows.map((row) => getCell(row, index));
  return {
    rowNumber: rows[0]?.rowNumber ?? 0,
    rows,
    hasConflictingRows,
    date,
    game,
    notes: [...new Set(getCells(columns.notes))].filter(Boolean).join('\n'),
    players: rows.map((row) => ({
      name: getNameCell(row, columns.player),
      occurrence: 0,
      score: getCell(row, columns.score),
      team: getNameCell(row, columns.team),
    })),
    readWinners: () =>
      readWinnerCells(getCells(columns.winner), getCells(columns.player)) ??
      readRankCells(getCells(columns.rank)),
  };
}

/** A sheet with a column per player can also have "Name", "Winner" and "Total" columns. */
export function hasParticipantColumns({ columns, cells }: CsvHeader): boolean {
  const { player, score, total, winner, rank, result } = columns;
  if (player === undefined) return false;
  if (score !== undefined) return true;
  const hasResult = (total ?? result ?? winner ?? rank) !== undefined;
  return hasResult && cells.filter(isPlausiblePlayerName).length < 2;
}

/** False if the Player column belongs to a short leaderboard beside the matches. */
export function hasParticipantRows({ header, rows }: CsvTable): boolean {
  if (!hasParticipantColumns(header)) return false;
  const namedRows = rows.filter((row) => getCell(row, header.columns.player) !== '');
  return namedRows.length > rows.length / 2;
}

/** "Total" can be the score. "Result" can be the score, or the winner beside a score. */
function assignSecondaryRoles(table: CsvTable): ColumnIndexes {
  const columns = getLayoutColumns(table);
  const score = columns.score ?? columns.total;
  const hasNumericResults = table.rows.some((row) => /\d/.test(getCell(row, columns.result)));
  return hasNumericResults
    ? { ...columns, score: score ?? columns.result }
    : { ...columns, score, winner: columns.winner ?? columns.result };
}

/** Reads the layout with one row per player of a match. */
export function* readParticipantRows(table: CsvTable, report: ImportReport): Task<Layout> {
  const columns = assignSecondaryRoles(table);
  if (columns.match === undefined) {
    // Each row is then a whole match, and grouping would pair up players who never met.
    if (hasSecondPlayerColumn(table.header.cells)) throw new ImportError('noPlayerColumns');
    report.addFileAdjustment('rowsGrouped');
  }
  const groups = yield* scaleProgress(groupRows(table.rows, columns), 0, 0.6);
  const matches: MatchCells[] = [];
  const readGroups = forEachInSteps(joinConflictingGroups(groups), (group) => {
    matches.push(createMatchCells(group, columns));
  });
  yield* scaleProgress(readGroups, 0.6, 1);
  return { matches, playerColumns: [] };
}
