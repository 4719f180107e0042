// Turns the roles of the columns into the cells to read for a match and for each of its seats.
import { getNameKey } from '../../names';
import { listOccurrenceIndexes } from '../ids';
import { createNameKey } from '../nameRegistry';
import type { ColumnRole } from '../types';
import { getColumnLetters, listColumns, type Column, type Roles } from './columns';
import { getHeaderRank, getPlayerLabel } from './headerWords';
import { splitNames } from './winners';

/** The scores of two seats in one cell, such as 21-15. */
export const SCORE_PAIR_PATTERN = /^(\d+) ?[-–:x] ?(\d+)$/;

// No comma, which also separates a surname from a first name.
const PARTNERS_PATTERN = /[&/+]| (and|e|y) /;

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
  /** True if the cells of `player` list several names. */
  hasNameLists?: boolean;
  /** Set for partners who share a score column or a cell. */
  side?: string;
}

export interface Layout extends Partial<
  Record<'date' | 'time' | 'game' | 'match' | 'round' | 'winner' | 'notes', number>
> {
  seats: Seat[];
  /** In the sheet's order, if rounds have names instead of numbers. */
  roundNames: string[];
  isRowPerPlayer: boolean;
  /** True if the first seat's score column holds both scores. */
  hasScorePairs: boolean;
}

/** "Team 1 score" belongs to "Team 1", and to "Team 1 player 2". */
export function isColumnOfSeat({ stem }: Column, seat: Column): boolean {
  return stem === seat.stem || (stem !== '' && seat.stem.startsWith(`${stem} `));
}

/** Returns each seat's column: by header if that assigns them all, and otherwise by position. */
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
  const getIndexesBySeat = (role: ColumnRole): (number | undefined)[] =>
    distributeColumns(listColumns(roles, role), names);
  const scores = getIndexesBySeat('seatScore');
  const wins = getIndexesBySeat('seatWin');
  const ranks = getIndexesBySeat('rank');
  const teams = getIndexesBySeat('team');
  const hasResults = [scores, wins, ranks].some(([index]) => index !== undefined);
  return names.map(({ index, stem, words, samples }, seat) => {
    const score = scores[seat];
    const hasPartner = score !== undefined && scores.filter((other) => other === score).length > 1;
    const pairCount = samples.filter((cell) => PARTNERS_PATTERN.test(cell)).length;
    const hasPartnerLists = names.length > 1 && pairCount >= samples.length / 2;
    const hasPlayerLists =
      names.length === 1 && !hasResults && samples.some((cell) => splitNames(cell).length > 1);
    return {
      player: index,
      stem,
      score,
      win: wins[seat],
      rank: ranks[seat],
      team: teams[seat],
      hasNameLists: hasPartnerLists || hasPlayerLists,
      headerRank: getHeaderRank(words),
      side: hasPartner || hasPartnerLists ? String(score ?? index) : undefined,
    };
  });
}

/** Returns each column's player key. Columns with equal headers are different players. */
export function listPlayerKeys(columns: readonly Column[]): string[] {
  const labels = columns.map(({ header, index }) =>
    getPlayerLabel(header || getColumnLetters(index)),
  );
  const occurrences = listOccurrenceIndexes(labels.map(getNameKey));
  return labels.map((label, index) => createNameKey('player', label, occurrences[index]));
}

function createPlayerSeats(roles: Roles): Seat[] {
  const columns = listColumns(roles, 'playerScores');
  const keys = listPlayerKeys(columns);
  return columns.map(({ index, header, playerName, isFlag, isNumeric }, seat): Seat => {
    const player = { key: keys[seat] ?? '', name: playerName || header || getColumnLetters(index) };
    // Its cells can say "W" and "L" instead of scores.
    return isFlag && !isNumeric
      ? { player, stem: '', win: index }
      : { player, stem: '', score: index };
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
  const roundCells = listColumns(roles, 'round')[0]?.samples ?? [];
  return {
    roundNames: roundCells.some((cell) => /\d/.test(cell.normalize('NFKC')))
      ? []
      : [...new Set(roundCells)],
    date: findIndex('date'),
    time: findIndex('time'),
    game: findIndex('game'),
    match: findIndex('match'),
    round: findIndex('round'),
    winner: findIndex('winner'),
    notes: findIndex('notes'),
    seats: hasScorePairs ? seats.map((seat) => ({ ...seat, score: score.index })) : seats,
    isRowPerPlayer: seats.length === 1 && namedSeats.length === 1 && !namedSeats[0]?.hasNameLists,
    hasScorePairs,
  };
}
