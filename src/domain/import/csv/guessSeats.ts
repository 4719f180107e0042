// Guesses the roles in a sheet whose cells, not its headers, name the players.
import { getNameKey } from '../../names';
import { assignRole, listColumns, type Column, type RoleGuess, type Roles } from './columns';
import { canBePlayer, isWinnerHeader, hasPlayerNames } from './guessPlayers';
import { getHeaderRank, hasWord, isHeaderOf } from './headerWords';
import { isColumnOfSeat, SCORE_PAIR_PATTERN } from './layout';

const SEAT_NUMBER_PATTERN = /^(\d+|[a-d]|one|two|three|four)( \d+)?$/;

function isScoreColumn({ isNumeric, words }: Column): boolean {
  return isNumeric && hasWord('score', words);
}

function countEqualRows(first: Column, second: Column): number {
  return first.cells.filter((cell, row) => cell !== '' && cell === second.cells[row]).length;
}

function hasSharedNames(first: Column, second: Column): boolean {
  const keys = new Set(second.samples.map(getNameKey));
  const sharedCount = first.samples.filter((cell) => keys.has(getNameKey(cell))).length;
  return (
    first !== second &&
    sharedCount >= first.samples.length / 2 &&
    countEqualRows(first, second) === 0
  );
}

/** True if `column` mostly repeats the cell above, as the rows of one match repeat its date. */
function hasRepeatedCells({ cells }: Column): boolean {
  const startCount = cells.filter((cell, row) => cell !== '' && cell !== cells[row - 1]).length;
  return startCount <= cells.length / 2;
}

/** True for "Player", "Opponent", "Team A" and "2nd". */
function hasSeatHeader({ key, words, stem }: Column): boolean {
  const isNumberedSeat =
    SEAT_NUMBER_PATTERN.test(stem) && (hasWord('seat', words) || hasWord('team', words));
  const isRankedSeat = getHeaderRank(words) !== undefined && !hasWord('win', words);
  return isHeaderOf('player', key) || isHeaderOf('opponent', key) || isNumberedSeat || isRankedSeat;
}

/** "Player 1 team" describes the seat "Player 1", and "Winner" beside it repeats its names. */
function isPartOfSeat(column: Column, seat: Column): boolean {
  const isTeamOfSeat = seat.stem === column.stem && hasWord('team', column.words);
  const hasRepeatedNames =
    getHeaderRank(column.words) !== undefined && countEqualRows(column, seat) > 0;
  return hasWord('seat', seat.words) && (isTeamOfSeat || hasRepeatedNames);
}

/** Finds the columns of names in a sheet that has several in a row. */
function findSeats(columns: Column[], nameColumns: Column[]): Column[] {
  const scoreColumns = columns.filter(isScoreColumn);
  const bareScoreColumns = scoreColumns.filter(({ stem }) => stem === '');
  const hasScoreColumn = ({ stem, index }: Column): boolean =>
    (stem !== '' && scoreColumns.some((score) => score.stem === stem)) ||
    (bareScoreColumns.length > 1 && bareScoreColumns.some((score) => score.index === index + 1));
  const candidates = nameColumns.filter(
    (column) => hasSeatHeader(column) || hasScoreColumn(column),
  );
  const hasLosers = candidates.some(({ words }) => getHeaderRank(words) === 2);
  const seats = nameColumns.filter(
    (column) => candidates.includes(column) || (hasLosers && hasWord('win', column.words)),
  );
  return seats.filter(
    (column) => !seats.some((other) => other !== column && isPartOfSeat(column, other)),
  );
}

function guessRowPerMatch(columns: Column[], seats: Column[]): RoleGuess {
  const roles: Roles = new Map();
  assignRole(roles, 'seatName', ...seats);
  const others = columns.filter((column) => !seats.includes(column));
  const findForSeats = (candidates: Column[]): Column[] => [
    ...new Set(
      seats.flatMap((seat) => candidates.find((column) => isColumnOfSeat(column, seat)) ?? []),
    ),
  ];
  const flagColumns = others.filter((column) => column.isFlag && isWinnerHeader(column));
  assignRole(roles, 'seatWin', ...findForSeats(flagColumns));
  for (const role of ['rank', 'team'] as const)
    assignRole(roles, role, ...findForSeats(others.filter(({ words }) => hasWord(role, words))));
  assignRole(
    roles,
    'winner',
    others.find((column) => isWinnerHeader(column) && !column.isNumeric && !column.isFlag),
  );

  const scoreColumns = others.filter(isScoreColumn);
  const seatScores =
    scoreColumns.length === seats.length ? scoreColumns : findForSeats(scoreColumns);
  const pairColumn = others.find(
    ({ samples, key }) =>
      (isHeaderOf('score', key) || isHeaderOf('result', key)) &&
      samples.some((cell) => SCORE_PAIR_PATTERN.test(cell)),
  );
  if (seatScores.length > 1) assignRole(roles, 'seatScore', ...seatScores);
  else if (seats.length === 2) assignRole(roles, 'seatScore', pairColumn);
  if (listColumns(roles, 'seatScore').length > 0) return { roles, uncertainColumns: [] };

  const candidates = others.filter(
    (column) =>
      !roles.has(column) &&
      (isScoreColumn(column) || (canBePlayer(column) && !hasWord('seat', column.words))),
  );
  if (candidates.length === seats.length) assignRole(roles, 'seatScore', ...candidates);
  return { roles, uncertainColumns: candidates };
}

function guessRowPerPlayer(columns: Column[], seat: Column): RoleGuess {
  const roles: Roles = new Map([[seat, 'seatName']]);
  const findByHeader = (kind: 'score' | 'total' | 'result'): Column | undefined =>
    columns.find(({ key }) => isHeaderOf(kind, key));
  const findByWord = (kind: 'rank' | 'team'): Column | undefined =>
    columns.find(({ words, stem }) => stem === '' && hasWord(kind, words));
  const result = findByHeader('result');
  const winner =
    columns.find(
      ({ words, isFlag, isNumeric }) => hasWord('win', words) && (isFlag || !isNumeric),
    ) ?? (result?.isNumeric ? undefined : result);
  const score =
    findByHeader('score') ?? findByHeader('total') ?? (result?.isNumeric ? result : undefined);
  assignRole(roles, 'rank', findByWord('rank'));
  assignRole(roles, 'team', findByWord('team'));
  assignRole(roles, winner?.isFlag ? 'seatWin' : 'winner', winner);
  assignRole(roles, 'seatScore', score);
  const candidates = columns.filter(
    (column) => column.isNumeric && column.key !== '' && !roles.has(column),
  );
  return { roles, uncertainColumns: score ? [] : candidates, isScoreUnknown: true };
}

/** `columns` are those without a role in `matchRoles`. Returns `null` if no cells name players. */
export function guessSeatColumns(columns: Column[], matchRoles: Roles): RoleGuess | null {
  const playerColumns = columns.filter(canBePlayer);
  // "Dealer" and a leaderboard repeat the names that are in the headers.
  const nameColumns = columns.filter(
    (column) => !column.isNumeric && !column.isFlag && !hasPlayerNames(column, playerColumns),
  );
  const findFilled = (kind: 'player' | 'name'): Column | undefined =>
    nameColumns.find(
      ({ key, cells }) => isHeaderOf(kind, key) && cells.filter(Boolean).length > cells.length / 2,
    );
  const [match] = listColumns(matchRoles, 'match');
  const [date] = listColumns(matchRoles, 'date');
  const seat = findFilled('player') ?? findFilled('name');
  const seats = findSeats(columns, nameColumns);
  // Beside a row for each player, "Opponent" or "Colour" and "Colour score" are no second seat.
  const hasRowsOfPlayers =
    seat !== undefined &&
    seats.every((other) => other === seat || !hasWord('seat', other.words)) &&
    (match ? hasRepeatedCells(match) : !seats.some(({ key }) => isHeaderOf('opponent', key)));
  if (seats.length > 1 && !hasRowsOfPlayers) return guessRowPerMatch(columns, seats);

  const groupingColumn = match ?? date;
  const hasMultiRowMatches = !!groupingColumn && hasRepeatedCells(groupingColumn);
  const hasScoreHeader = columns.some(({ key }) => isHeaderOf('score', key));
  if (
    seat &&
    (playerColumns.length < 2 || hasScoreHeader || (hasMultiRowMatches && !hasRepeatedCells(seat)))
  )
    return guessRowPerPlayer(columns, seat);

  const unlabelledSeats = nameColumns.filter((column) =>
    nameColumns.some((other) => hasSharedNames(column, other)),
  );
  if (unlabelledSeats.length < 2) return null;
  const guess = guessRowPerMatch(columns, unlabelledSeats);
  return { ...guess, uncertainColumns: [...unlabelledSeats, ...guess.uncertainColumns] };
}
