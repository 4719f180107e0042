import { isDayAndMonth } from '../dates';
import { assignRole, type Column, type RoleGuess, type Roles } from './columns';
import { guessPlayerColumns } from './guessPlayers';
import { guessSeatColumns } from './guessSeats';
import { isHeaderOf } from './headerWords';

/** A "Game" column that holds 1, 2, 3 numbers the matches and names no game. */
export function isNumbering({ samples }: Column): boolean {
  return samples.every((cell) => /^(game ?|#)?\d+$/i.test(cell)) && new Set(samples).size > 1;
}

/** Finds the columns that describe a match as a whole. */
function guessMatchRoles(columns: Column[], dateIndex: number | undefined): Roles {
  const roles: Roles = new Map();
  const findColumn = (kind: 'time' | 'match' | 'round' | 'notes'): Column | undefined =>
    columns.find(({ key }) => isHeaderOf(kind, key));
  const gameColumns = columns.filter(({ key }) => isHeaderOf('game', key));
  const gameNumber = gameColumns.find(
    (column) =>
      isNumbering(column) ||
      column.header.includes('#') ||
      column.samples.every((cell) => /^\d\d?([.,]0+)?$/.test(cell)),
  );
  const time = findColumn('time');
  assignRole(
    roles,
    'game',
    gameColumns.find((column) => column !== gameNumber),
  );
  assignRole(roles, 'match', findColumn('match') ?? gameNumber);
  assignRole(roles, 'round', findColumn('round'));
  assignRole(roles, 'notes', findColumn('notes'));
  assignRole(roles, 'time', time?.samples.some((cell) => cell.includes(':')) ? time : undefined);
  const date = columns.find(({ index, samples }) =>
    dateIndex === undefined ? samples.every(isDayAndMonth) : index === dateIndex,
  );
  assignRole(roles, 'date', date);
  return roles;
}

/** `knownNames` are those of the account's players. */
export function guessRoles(
  columns: Column[],
  dateIndex: number | undefined,
  knownNames: readonly string[],
): RoleGuess {
  const matchRoles = guessMatchRoles(columns, dateIndex);
  const otherColumns = columns.filter((column) => !matchRoles.has(column));
  const guess =
    guessSeatColumns(otherColumns, matchRoles) ?? guessPlayerColumns(otherColumns, knownNames);
  return { ...guess, roles: new Map([...matchRoles, ...guess.roles]) };
}
