// Turns the roles of the columns into the cells to read for a match and for each of its seats.
import { createOccurrenceCounter } from '../ids';
import { createNameKey } from '../nameRegistry';
import type { ColumnRole } from '../types';
import { getColumnLetters, listColumns, type Column, type Roles } from './columns';
import { getHeaderRank, getPlayerLabel, getPlayerName } from './headerWords';

/** The scores of two seats in one cell, such as 21-15. */
export const SCORE_PAIR_PATTERN = /^(\d+) ?[-–:x] ?(\d+)$/;

export const NAME_SEPARATOR_PATTERN = / ?[,;/&] ?| and /;

/** The numbers are column indexes. */
export interface Seat {
  /** The player whom a header names, or else the column of names. */
  player: { key: string; name: string } | number;
  /** What a Winner cell can call the seat, such as "red". */
  stem: string;
  score?: number;
  win?: number;
  rank?: number;
  team?: number;
  /** The rank that the header gives, as "2nd" does. */
  headerRank?: number;
  /** Set for partners who share a score column. */
  side?: string;
}

export interface Layout extends Partial<
  Record<'date' | 'time' | 'game' | 'match' | 'round' | 'winner' | 'notes', number>
> {
  seats: Seat[];
  isRowPerPlayer: boolean;
  /** True if the first seat's score column holds both scores. */
  hasScorePairs: boolean;
  /** True if the one column of names lists all the players of a match in each cell. */
  hasNameLists: boolean;
}

/** "Team 1 score" belongs to "Team 1", and to "Team 1 player 2". */
export function isColumnOfSeat({ stem }: Column, seat: Column): boolean {
  return stem === seat.stem || (stem !== '' && seat.stem.startsWith(`${stem} `));
}

/** Returns each seat's column: by header if that places them all, and otherwise by position. */
function distributeColumns(columns: Column[], seats: Column[]): (number | undefined)[] {
  const byHeader = seats.map((seat) => columns.find((column) => isColumnOfSeat(column, seat)));
  const hasDistinctSeats = new Set(seats.map(({ stem }) => stem)).size === seats.length;
  if (hasDistinctSeats && columns.every((column) => byHeader.includes(column)))
    return byHeader.map((column) => column?.index);
  if (columns.length === seats.length || seats.length === 1)
    return columns.map(({ index }) => index);
  return seats.map((seat, seatIndex) => {
    const endIndex = seats[seatIndex + 1]?.index ?? Infinity;
    return columns.find(({ index }) => index > seat.index && index < endIndex)?.index;
  });
}

function createNamedSeats(roles: Roles): Seat[] {
  const names = listColumns(roles, 'seatName');
  const distribute = (role: ColumnRole): (number | undefined)[] =>
    distributeColumns(listColumns(roles, role), names);
  const scores = distribute('seatScore');
  const wins = distribute('seatWin');
  const ranks = distribute('rank');
  const teams = distribute('team');
  return names.map(({ index, stem, words }, seat) => {
    const score = scores[seat];
    const hasPartner = score !== undefined && scores.indexOf(score) !== scores.lastIndexOf(score);
    return {
      ...{ player: index, stem, score, win: wins[seat], rank: ranks[seat], team: teams[seat] },
      headerRank: getHeaderRank(words),
      side: hasPartner ? String(score) : undefined,
    };
  });
}

function createPlayerSeats(roles: Roles): Seat[] {
  const countOccurrence = createOccurrenceCounter();
  return listColumns(roles, 'playerScores').map((column) => {
    const header = column.header || getColumnLetters(column.index);
    const label = getPlayerLabel(header);
    const key = createNameKey('player', label, countOccurrence(createNameKey('player', label)));
    return {
      player: { key, name: getPlayerName(header) || header },
      stem: '',
      // Its cells can say "W" and "L" instead.
      [column.isFlag && !column.isNumeric ? 'win' : 'score']: column.index,
    };
  });
}

export function createLayout(roles: Roles): Layout {
  const findIndex = (role: ColumnRole): number | undefined => listColumns(roles, role)[0]?.index;
  const namedSeats = createNamedSeats(roles);
  const seats = [...createPlayerSeats(roles), ...namedSeats];
  const [score, ...otherScores] = listColumns(roles, 'seatScore');
  const hasScorePairs =
    seats.length === 2 &&
    otherScores.length === 0 &&
    score?.samples.some((cell) => SCORE_PAIR_PATTERN.test(cell)) === true;
  const hasOneNameColumn = seats.length === 1 && namedSeats.length === 1;
  const hasNameLists =
    hasOneNameColumn &&
    !(['seatScore', 'seatWin', 'rank'] as const).some((role) => findIndex(role) !== undefined) &&
    listColumns(roles, 'seatName').some(({ samples }) =>
      samples.some((cell) => NAME_SEPARATOR_PATTERN.test(cell)),
    );
  return {
    date: findIndex('date'),
    time: findIndex('time'),
    game: findIndex('game'),
    match: findIndex('match'),
    round: findIndex('round'),
    winner: findIndex('winner'),
    notes: findIndex('notes'),
    seats: hasScorePairs ? seats.map((seat) => ({ ...seat, score: score.index })) : seats,
    isRowPerPlayer: hasOneNameColumn && !hasNameLists,
    hasNameLists,
    hasScorePairs,
  };
}
