// Guesses the roles in a sheet that has a column of scores under each player's name.
import { MIN_PARTICIPANT_COUNT } from '../../limits';
import { getDuplicateKey } from '../../names';
import { assignRole, type Column, type RoleGuess, type Roles } from './columns';
import { hasWord, isHeaderOf } from './headerWords';
import { screenPlayers } from './screenPlayers';
import { findNameIndex, listWinnerNames } from './winners';

const WIN_OR_LOSS_PATTERN = /^(w|l|won|lost|win|loss|tie|draw)$/i;

/** False for a header that names a quantity, a seat or nothing. */
export function canBePlayer(column: Column): boolean {
  const { key, words, stem, isNumeric } = column;
  const isSeatScore =
    hasWord('score', words) && /^(|\d+|[a-d]|home|away|opponent|winner|loser)$/.test(stem);
  const isReserved = (['date', 'day', 'time', 'match', 'game', 'result'] as const).some((kind) =>
    isHeaderOf(kind, key),
  );
  const isQuantity = hasWord('metric', words) || /^(|no|player|team)$/.test(key);
  return isNumeric && !isSeatScore && !isReserved && !isQuantity;
}

/** True if most of the column's cells are names in the headers of `players`. */
export function namesPlayers(column: Column, players: readonly Column[]): boolean {
  if (column.isNumeric) return false;
  const playerNames = players.map(({ playerName }) => playerName);
  const names = column.samples.flatMap(listWinnerNames);
  const knownCount = names.filter((name) => findNameIndex(name, playerNames) >= 0).length;
  return knownCount > names.length / 2;
}

/** True for "Tom Price" among other full names, although its last word names a quantity. */
function hasFullName({ header, words }: Column, players: readonly Column[]): boolean {
  const firstWords = words.slice(0, 1);
  return (
    /^[A-Z][a-z]+ [A-Z][a-z]+$/.test(header) &&
    !hasWord('metric', firstWords) &&
    players.every((player) => player.playerName.includes(' ') && player.words[0] !== firstWords[0])
  );
}

export function isWinnerHeader({ key, words }: Column): boolean {
  return hasWord('win', words) || isHeaderOf('result', key);
}

export function guessPlayerColumns(columns: Column[], knownNames: readonly string[]): RoleGuess {
  const roles: Roles = new Map();
  const numericColumns = columns.filter(({ isNumeric }) => isNumeric);
  const winOrLossColumns = columns.filter(({ samples }) =>
    samples.every((cell) => WIN_OR_LOSS_PATTERN.test(cell)),
  );
  if (winOrLossColumns.length >= MIN_PARTICIPANT_COUNT && !columns.some(canBePlayer)) {
    assignRole(roles, 'playerScores', ...winOrLossColumns);
    return { roles, uncertainColumns: [] };
  }

  const textColumns = columns.filter(({ isNumeric, isFlag }) => !isNumeric && !isFlag);
  const nameColumns = columns.filter((column) => namesPlayers(column, numericColumns));
  const winner =
    nameColumns.find(isWinnerHeader) ?? textColumns.find(({ words }) => hasWord('win', words));
  assignRole(roles, 'winner', winner);

  const winnerNames = [...new Set(winner?.samples.flatMap(listWinnerNames))];
  const headerNames = numericColumns.map(({ playerName }) => playerName);
  const winnerColumns = winnerNames.flatMap(
    (name) => numericColumns[findNameIndex(name, headerNames)] ?? [],
  );
  // The winners are players, so columns that are named after none of them hold something else.
  if (winnerColumns.length === 0 && winnerNames.length >= MIN_PARTICIPANT_COUNT)
    return { roles, uncertainColumns: numericColumns.filter(canBePlayer) };

  const knownKeys = new Set(knownNames.map(getDuplicateKey));
  const confirmedColumns = numericColumns.filter(
    (column) => winnerColumns.includes(column) || knownKeys.has(getDuplicateKey(column.playerName)),
  );
  const candidates = numericColumns.filter(
    (column) => canBePlayer(column) || confirmedColumns.includes(column),
  );
  const { players, doubtfulColumns } = screenPlayers(candidates, { confirmedColumns, winner });
  assignRole(roles, 'playerScores', ...players);
  // "Blue points" beside "Blue player" is a seat, even though no second seat has names.
  const hasSeatNames = textColumns.some(
    ({ words, stem }) => hasWord('seat', words) && players.some((player) => player.stem === stem),
  );
  if (players.length === 1 || hasSeatNames) return { roles, uncertainColumns: numericColumns };

  const possibleWinners = winner ? [] : nameColumns.filter(({ words }) => !hasWord('duty', words));
  const possiblePlayers = numericColumns.filter(
    (column) => !candidates.includes(column) && hasFullName(column, players),
  );
  const uncertainColumns = [...doubtfulColumns, ...possibleWinners, ...possiblePlayers];
  return { roles, uncertainColumns: players.length > 0 ? uncertainColumns : [] };
}
