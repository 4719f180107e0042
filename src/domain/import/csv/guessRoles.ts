import { getDuplicateKey } from '../../names';
import { isDayAndMonth } from '../dates';
import { indexGamesByName } from '../knownGames';
import type { ImportOptions } from '../types';
import { assignRole, type Column, type RoleGuess, type Roles } from './columns';
import { guessPlayerColumns } from './guessPlayers';
import { guessSeatColumns } from './guessSeats';
import { isHeaderOf } from './headerWords';

/** A "Game" column that holds 1, 2, 3 numbers the matches. A constant such as 500 names a game. */
function hasMatchNumbers({ header, samples }: Column): boolean {
  const cells = samples.map((cell) => cell.normalize('NFKC'));
  const hasVaryingNumbers =
    cells.every((cell) => /^(game ?|#)?\d+$/i.test(cell)) && new Set(cells).size > 1;
  const hasSmallNumbers = cells.every((cell) => /^\d\d?([.,]0+)?$/.test(cell));
  return header.includes('#') || hasVaryingNumbers || hasSmallNumbers;
}

/** True if at least half of the column's cells name a game that the app knows. */
function hasGameNames({ samples }: Column, { knownGames }: ImportOptions): boolean {
  const gamesByName = indexGamesByName(knownGames);
  return (
    samples.filter((cell) => gamesByName.has(getDuplicateKey(cell))).length >= samples.length / 2
  );
}

/** Finds the columns that describe a match as a whole. */
function guessMatchRoles(
  columns: Column[],
  dateIndex: number | undefined,
  options: ImportOptions,
): Roles {
  const roles: Roles = new Map();
  const findColumn = (
    kind: 'time' | 'match' | 'round' | 'category' | 'notes',
  ): Column | undefined => columns.find(({ key }) => isHeaderOf(kind, key));
  const gameColumns = columns.filter(({ key }) => isHeaderOf('game', key));
  const gameNumber = gameColumns.find(hasMatchNumbers);
  const time = findColumn('time');
  assignRole(
    roles,
    'game',
    gameColumns.find((column) => column !== gameNumber) ??
      columns.find((column) => !column.isNumeric && hasGameNames(column, options)),
  );
  assignRole(roles, 'match', findColumn('match') ?? gameNumber);
  assignRole(roles, 'notes', findColumn('notes'));
  assignRole(roles, 'time', time?.samples.some((cell) => cell.includes(':')) ? time : undefined);
  const date = columns.find(({ index, samples }) =>
    dateIndex === undefined ? samples.every(isDayAndMonth) : index === dateIndex,
  );
  assignRole(roles, 'date', date);
  // A score pad has a row for each category. Beside dates, the word can classify games instead.
  assignRole(roles, 'round', findColumn('round') ?? (date ? undefined : findColumn('category')));
  return roles;
}

export function guessRoles(
  columns: Column[],
  dateIndex: number | undefined,
  options: ImportOptions,
): RoleGuess {
  const matchRoles = guessMatchRoles(columns, dateIndex, options);
  const otherColumns = columns.filter((column) => !matchRoles.has(column));
  const guess =
    guessSeatColumns(otherColumns, matchRoles) ??
    guessPlayerColumns(otherColumns, options.knownPlayerNames);
  return { ...guess, roles: new Map([...matchRoles, ...guess.roles]) };
}
