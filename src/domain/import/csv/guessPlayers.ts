// Guesses the roles in a sheet that has a column of scores under each player's name.
import { MIN_PARTICIPANT_COUNT } from '../../limits';
import { getDuplicateKey } from '../../names';
import { assignRole, type Column, type RoleGuess, type Roles } from './columns';
import { isGivenName } from './givenNames';
import { hasWord, isHeaderOf } from './headerWords';
import { classifyCandidates, hasPersonName } from './playerEvidence';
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
export function hasPlayerNames(column: Column, players: readonly Column[]): boolean {
  if (column.isNumeric) return false;
  const playerNames = players.map(({ playerName }) => playerName);
  const names = column.samples.flatMap(listWinnerNames);
  const knownCount = names.filter((name) => findNameIndex(name, playerNames) >= 0).length;
  return knownCount > names.length / 2;
}

/** True for "Tom Price", although its last word names a quantity, but not for a player's "Tom Total". */
function hasFullName({ header, words }: Column, players: readonly Column[]): boolean {
  const [firstWord = ''] = words;
  const areOthersFullNames = players.every(({ playerName }) => playerName.includes(' '));
  return (
    /^\S+ [A-Z][a-z]+$/.test(header) &&
    (isGivenName(firstWord) || (areOthersFullNames && !hasWord('metric', [firstWord]))) &&
    players.every((player) => player.words[0] !== firstWord)
  );
}

export function isWinnerHeader({ key, words }: Column): boolean {
  return hasWord('win', words) || isHeaderOf('result', key);
}

function hasWinsAndLosses({ samples }: Column): boolean {
  return samples.every((cell) => WIN_OR_LOSS_PATTERN.test(cell));
}

export function guessPlayerColumns(columns: Column[], knownNames: readonly string[]): RoleGuess {
  const roles: Roles = new Map();
  const knownKeys = new Set(knownNames.map(getDuplicateKey));
  const isKnownPlayer = ({ playerName }: Column): boolean =>
    knownKeys.has(getDuplicateKey(playerName));

  const winOrLossColumns = columns.filter(hasWinsAndLosses);
  if (winOrLossColumns.length >= MIN_PARTICIPANT_COUNT && !columns.some(canBePlayer)) {
    assignRole(roles, 'playerScores', ...winOrLossColumns);
    const uncertainColumns = winOrLossColumns.filter(
      (column) => !isKnownPlayer(column) && !hasPersonName(column, winOrLossColumns),
    );
    return { roles, uncertainColumns };
  }

  const numericColumns = columns.filter(({ isNumeric }) => isNumeric);
  const textColumns = columns.filter(({ isNumeric, isFlag }) => !isNumeric && !isFlag);
  const nameColumns = columns.filter((column) => hasPlayerNames(column, numericColumns));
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

  const confirmedColumns = numericColumns.filter(
    (column) => winnerColumns.includes(column) || isKnownPlayer(column),
  );
  const candidates = numericColumns.filter(
    (column) => canBePlayer(column) || confirmedColumns.includes(column),
  );
  const { players, uncertainColumns } = classifyCandidates(candidates, {
    confirmedColumns,
    winner,
  });
  if (players.length === 0) return { roles, uncertainColumns: [] };
  assignRole(roles, 'playerScores', ...players);
  // "Blue points" beside "Blue player" is a seat, even though no second seat has names.
  const hasSeatNames = textColumns.some(
    ({ words, stem }) => hasWord('seat', words) && players.some((player) => player.stem === stem),
  );
  if (players.length === 1 || hasSeatNames) return { roles, uncertainColumns: numericColumns };

  const possibleWinners = winner
    ? []
    : nameColumns.filter(({ words }) => !hasWord('otherRole', words));
  const possiblePlayers = numericColumns.filter(
    (column) => !candidates.includes(column) && hasFullName(column, players),
  );
  return { roles, uncertainColumns: [...uncertainColumns, ...possibleWinners, ...possiblePlayers] };
}
