// Decides which rows form a match: one row, the rows of its players, or the rows of its rounds.
import { getNameKey } from '../../names';
import { sumBy } from '../../sumBy';
import { forEachInSteps, type Task } from '../../task';
import { parseScore } from '../scores';
import { isSummaryLabel } from './headerWords';
import type { Layout } from './layout';
import { getCell, getNameCell, type CsvRow } from './table';

/** What identifies the match that a row belongs to. */
interface MatchIdentity {
  matchNumber: string;
  day: string;
  /** `day` with the time, if that has a column of its own. */
  date: string;
  game: string;
}

export interface RowGroup extends MatchIdentity {
  rowNumber: number;
  rows: CsvRow[];
  skipReason?: 'conflictingRows' | 'summaryRow';
}

/** A first round without a match number has that of the round below it. */
function readMatchNumber(
  rows: readonly CsvRow[],
  row: CsvRow,
  index: number,
  layout: Layout,
): string {
  const cell = getCell(row, layout.match);
  const [previousRow, nextRow] = [rows[index - 1], rows[index + 1]];
  if (cell !== '' || layout.isRowPerPlayer || !nextRow) return cell;
  const round = getRoundNumber(row, layout);
  const followsRound = !!previousRow && round > getRoundNumber(previousRow, layout);
  const precedesRound = getRoundNumber(nextRow, layout) > round;
  return !followsRound && precedesRound ? getCell(nextRow, layout.match) : '';
}

/** A cell that is written once, as a merged cell is, holds for the rows below it. */
function readIdentity(
  row: CsvRow,
  numberCell: string,
  layout: Layout,
  previous?: MatchIdentity,
): MatchIdentity {
  const matchNumber = numberCell.normalize('NFKC').toLowerCase();
  const dayCell = getCell(row, layout.date);
  const time = getCell(row, layout.time);
  const game = getNameCell(row, layout.game);
  const day = dayCell || (previous?.day ?? '');
  const addsTime = day !== '' && !day.includes(':') && /^([01]?\d|2[0-3]):\d\d/.test(time);
  const date = addsTime ? `${day} ${time}` : day;
  const continuesMatch =
    previous &&
    (layout.isRowPerPlayer || layout.round !== undefined) &&
    (matchNumber === '' || matchNumber === previous.matchNumber) &&
    (date === previous.date || (dayCell === '' && !addsTime)) &&
    (game === '' || game === previous.game);
  if (continuesMatch) return previous;
  return { matchNumber, day, date, game: game || (dayCell === '' ? (previous?.game ?? '') : '') };
}

/** True for a row that says "Total", or that holds the sums of `earlierRows` without saying so. */
function isSummaryRow(row: CsvRow, layout: Layout, earlierRows: readonly CsvRow[]): boolean {
  const { seats, date, game, match, round } = layout;
  const player = seats[0]?.player;
  const nameIndex = typeof player === 'number' ? player : undefined;
  const labelIndexes = [0, date, game, match, round, nameIndex];
  if (labelIndexes.some((index) => isSummaryLabel(getCell(row, index)))) return true;

  if (earlierRows.length < 2 || layout.isRowPerPlayer || seats.length === 0) return false;
  const getScore = (source: CsvRow, index?: number): number =>
    parseScore(getCell(source, index), '.')?.value ?? 0;
  return (
    getCell(row, round ?? date) === '' &&
    seats.some(({ score }) => getScore(row, score) !== 0) &&
    seats.every(
      ({ score }) => getScore(row, score) === sumBy(earlierRows, (other) => getScore(other, score)),
    )
  );
}

/** Returns `NaN` for a row without a round number. */
export function getRoundNumber(row: CsvRow, { round, roundNames }: Layout): number {
  if (round === undefined) return NaN;
  const cell = getNameCell(row, round);
  if (roundNames.length === 0) return Number(/\d+/.exec(cell.normalize('NFKC'))?.[0]);
  return roundNames.includes(cell) ? roundNames.indexOf(cell) + 1 : NaN;
}

function createGroup(
  row: CsvRow,
  identity: MatchIdentity,
  skipReason?: RowGroup['skipReason'],
): RowGroup {
  const { matchNumber, day, date, game } = identity;
  return { matchNumber, day, date, game, rowNumber: row.rowNumber, rows: [row], skipReason };
}

function* groupSingleRows(rows: readonly CsvRow[], layout: Layout): Task<RowGroup[]> {
  const groups: RowGroup[] = [];
  let previous: MatchIdentity | undefined;
  yield* forEachInSteps(rows, (row, index) => {
    // Only the last row is compared with the sums of the others.
    const earlierRows = index === rows.length - 1 ? rows.slice(0, -1) : [];
    const isSummary = isSummaryRow(row, layout, earlierRows);
    const identity = readIdentity(row, getCell(row, layout.match), layout, previous);
    groups.push(createGroup(row, identity, isSummary ? 'summaryRow' : undefined));
    if (!isSummary) previous = identity;
  });
  return groups;
}

function getLineupKey(row: CsvRow, { seats }: Layout): string {
  const names = seats.map(({ player }) =>
    typeof player === 'number' ? getNameCell(row, player) : '',
  );
  return getNameKey(names.join('\n'));
}

/** True if a typo in one row's date, game or match number has split one match into both groups. */
function isSplitMatch(first: RowGroup, second: RowGroup, layout: Layout): boolean {
  if (first.skipReason === 'summaryRow' || second.skipReason === 'summaryRow') return false;
  if (first.rows.length > 1 && second.rows.length > 1) return false;
  const hasSameNumber = first.matchNumber !== '' && first.matchNumber === second.matchNumber;
  const hasOneInvalidNumber =
    first.date === second.date &&
    first.game === second.game &&
    /\d/.test(first.matchNumber) !== /\d/.test(second.matchNumber);
  if (!hasSameNumber && !hasOneInvalidNumber) return false;
  const playerKeys = [...first.rows, ...second.rows].map((row) => getLineupKey(row, layout));
  // A footer has no player, and is no part of the match above it.
  if (!hasSameNumber && playerKeys.includes('')) return false;
  return new Set(playerKeys).size === playerKeys.length;
}

/** Skips a split match as a whole, because its other rows alone would give a wrong result. */
function joinConflictingGroups(groups: readonly RowGroup[], layout: Layout): RowGroup[] {
  const joinedGroups: RowGroup[] = [];
  for (const group of groups) {
    const previous = joinedGroups.at(-1);
    if (previous && isSplitMatch(previous, group, layout)) previous.skipReason = 'conflictingRows';
    else joinedGroups.push(group);
  }
  return joinedGroups;
}

/**
 * Rows with the same number, date and game form a match wherever they are; numbers may restart each
 * day. Without numbers, only adjacent rows do, until a player repeats without a later round.
 */
export function* groupRows(rows: readonly CsvRow[], layout: Layout): Task<RowGroup[]> {
  if (!layout.isRowPerPlayer && layout.round === undefined)
    return yield* groupSingleRows(rows, layout);

  const groups: RowGroup[] = [];
  const groupsByKey = new Map<string, RowGroup>();
  const lastRoundByLineup = new Map<string, number>();
  let previous: RowGroup | undefined;
  yield* forEachInSteps(rows, (row, index) => {
    const identity = readIdentity(row, readMatchNumber(rows, row, index, layout), layout, previous);
    if (isSummaryRow(row, layout, previous?.rows ?? [])) {
      // Below a match's rounds, a total is expected and not worth a report.
      if (layout.round === undefined) groups.push(createGroup(row, identity, 'summaryRow'));
      return;
    }
    const { matchNumber, date, game } = identity;
    const lineupKey = getLineupKey(row, layout);
    const matchLineupKey = layout.isRowPerPlayer ? '' : lineupKey;
    const key = [matchNumber, date, getNameKey(game), matchLineupKey].join('\0');
    const round = getRoundNumber(row, layout);
    const lastRound = lastRoundByLineup.get(lineupKey);
    const group = groupsByKey.get(key);
    const continuesGroup = group === previous && (lastRound === undefined || round > lastRound);
    if (group && (matchNumber !== '' || continuesGroup)) {
      group.rows.push(row);
      previous = group;
    } else {
      previous = createGroup(row, identity);
      groups.push(previous);
      groupsByKey.set(key, previous);
      lastRoundByLineup.clear();
    }
    lastRoundByLineup.set(lineupKey, round);
  });
  return layout.isRowPerPlayer ? joinConflictingGroups(groups, layout) : groups;
}
