// Guesses the roles in a sheet that has a column of scores under each player's name.
import { MIN_PARTICIPANT_COUNT } from '../../limits';
import { getNameKey } from '../../names';
import { assignRole, type Column, type RoleGuess, type Roles } from './columns';
import { isComputedColumn, readSeries } from './computedColumns';
import { getPlayerName, hasWord, isHeaderOf, splitWords } from './headerWords';
import { findNameIndex, listWinnerNames } from './winners';

const MIN_EVIDENCE_ROW_COUNT = 3;
const OUTLIER_FACTOR = 4;
const WIN_OR_LOSS_PATTERN = /^(w|l|won|lost|win|loss|tie|draw)$/i;

function getName({ header }: Column): string {
  return getPlayerName(header);
}

/** False for a header that names a quantity, a seat or nothing. */
export function canBePlayer(column: Column): boolean {
  const { key, words, stem, isNumeric } = column;
  const isSeatScore =
    hasWord('score', words) && /^(|\d+|[a-d]|home|away|opponent|winner|loser)$/.test(stem);
  const isReserved = (['date', 'day', 'time', 'match', 'game', 'result'] as const).some((kind) =>
    isHeaderOf(kind, key),
  );
  const isQuantity =
    hasWord('metric', words) ||
    hasWord('win', words) ||
    /^(|no|position|finish|player|team)$/.test(key);
  return isNumeric && !isSeatScore && !isReserved && !isQuantity;
}

/** True if most of the column's cells are names in the headers of `players`. */
export function namesPlayers(column: Column, players: readonly Column[]): boolean {
  const playerNames = players.map(getName);
  const names = column.samples.flatMap(listWinnerNames);
  const knownCount = names.filter((name) => findNameIndex(name, playerNames) >= 0).length;
  return !column.isNumeric && knownCount > names.length / 2;
}

/** True if the values never vary, or are nearly always far from everyone else's. */
function hasUnlikelyScores(column: Column, otherColumns: readonly Column[]): boolean {
  const otherSeries = otherColumns.map(readSeries);
  const rows = readSeries(column).flatMap((value, row) => {
    const others = otherSeries.map((series) => Math.abs(series[row] ?? NaN)).filter(Boolean);
    return Number.isNaN(value) ? [] : [{ value: Math.abs(value), others }];
  });
  const outliers = rows.filter(
    ({ value, others }) =>
      others.length >= MIN_PARTICIPANT_COUNT &&
      (value * OUTLIER_FACTOR < Math.min(...others) ||
        value > Math.max(...others) * OUTLIER_FACTOR),
  );
  const isConstant = rows.every(({ value }) => value === rows[0]?.value);
  return (
    rows.length >= MIN_EVIDENCE_ROW_COUNT && (isConstant || outliers.length >= rows.length * 0.75)
  );
}

/** True if the header is not written like a name, or not like the other players' headers. */
function hasUnlikelyHeader(column: Column, otherColumns: readonly Column[]): boolean {
  const name = getName(column);
  const words = splitWords(name);
  const hasScoreWord = (other: Column): boolean => getName(other) !== other.header;
  const isLowerCase = (other: Column): boolean => /^[a-z]/.test(other.header);
  const scoreColumnCount = otherColumns.filter(hasScoreWord).length;
  return (
    /^[a-z]+[A-Z]|[%$€£#=?([]/.test(name) ||
    words.length > 3 ||
    (hasWord('noun', words) && !otherColumns.every((other) => hasWord('noun', other.words))) ||
    (words.length > 1 &&
      otherColumns.some((other) => other.stem !== column.stem && words.includes(other.stem))) ||
    (!hasScoreWord(column) && scoreColumnCount >= MIN_PARTICIPANT_COUNT) ||
    (isLowerCase(column) && !otherColumns.some(isLowerCase))
  );
}

/** True if the other players' columns are side by side, and this one is not next to them. */
function isApart({ index }: Column, otherColumns: readonly Column[]): boolean {
  const indexes = otherColumns.map((other) => other.index);
  const [firstIndex, lastIndex] = [Math.min(...indexes), Math.max(...indexes)];
  return (
    lastIndex - firstIndex < indexes.length && (index < firstIndex - 1 || index > lastIndex + 1)
  );
}

/** True for "Tom Price" among other full names, although its last word names a quantity. */
function hasFullName({ header, words }: Column, players: readonly Column[]): boolean {
  const firstWords = words.slice(0, 1);
  return (
    /^[A-Z][a-z]+ [A-Z][a-z]+$/.test(header) &&
    !hasWord('metric', firstWords) &&
    players.every((player) => getName(player).includes(' ') && player.words[0] !== firstWords[0])
  );
}

/** Returns the candidates that the evidence speaks against. It leaves at least two. */
function listUnlikelyPlayers(candidates: Column[], confirmedColumns: Set<Column>): Column[] {
  let players = candidates;
  for (const isUnlikely of [hasUnlikelyHeader, isComputedColumn, hasUnlikelyScores, isApart]) {
    // From the right, where formulas usually are: a sum also makes its terms look computed.
    for (const column of [...players].reverse()) {
      const otherColumns = players.filter((other) => other !== column);
      const canRemove =
        otherColumns.length >= MIN_PARTICIPANT_COUNT && !confirmedColumns.has(column);
      if (canRemove && isUnlikely(column, otherColumns)) players = otherColumns;
    }
  }
  return candidates.filter((column) => !players.includes(column));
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
  const headerNames = numericColumns.map(getName);
  const winnerColumns = winnerNames.flatMap(
    (name) => numericColumns[findNameIndex(name, headerNames)] ?? [],
  );
  const candidates = numericColumns.filter(
    (column) => canBePlayer(column) || winnerColumns.includes(column),
  );
  // The winners are players, so columns that are named after none of them hold something else.
  if (winnerColumns.length === 0 && winnerNames.length >= MIN_PARTICIPANT_COUNT)
    return { roles, uncertainColumns: candidates };

  const knownKeys = new Set(knownNames.map(getNameKey));
  const knownColumns = candidates.filter((column) => knownKeys.has(getNameKey(getName(column))));
  const unlikelyColumns = listUnlikelyPlayers(
    candidates,
    new Set([...winnerColumns, ...knownColumns]),
  );
  const players = candidates.filter((column) => !unlikelyColumns.includes(column));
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
  // If a column is the difference of two others, one of those is also a sum, and may be the formula.
  const possibleFormulas =
    unlikelyColumns.length === 0
      ? []
      : players.filter((column) =>
          isComputedColumn(
            column,
            candidates.filter((other) => other !== column),
          ),
        );
  const uncertainColumns = [
    ...unlikelyColumns,
    ...possibleWinners,
    ...possiblePlayers,
    ...possibleFormulas,
  ];
  return { roles, uncertainColumns: players.length > 0 ? uncertainColumns : [] };
}
