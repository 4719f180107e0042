// Weighs the evidence against a column of numbers being a player's scores.
import { MIN_PARTICIPANT_COUNT } from '../../limits';
import type { Column } from './columns';
import { isComputedColumn } from './computedColumns';
import { hasWord, splitWords } from './headerWords';
import { findNameIndex } from './winners';

const MIN_OUTLIER_ROW_COUNT = 3;
const MIN_RANGE_ROW_COUNT = 6;
const OUTLIER_FACTOR = 4;
// Comparing every column with every other blocks the screen in a wider sheet.
const MAX_COMPARED_COUNT = 60;

interface Evidence {
  /** The columns of stated winners and of the account's players. */
  confirmedColumns: readonly Column[];
  winner: Column | undefined;
}

/** True if the evidence speaks against `column` being a player beside `others`. */
type Objection = (column: Column, others: readonly Column[], evidence: Evidence) => boolean;

function listValues({ numbers }: Column): number[] {
  return numbers.filter(Number.isFinite);
}

function hasCommonWord({ playerName }: Column): boolean {
  return /^[a-z]+[A-Z]|[%$€£#=?([]/.test(playerName) || hasWord('common', splitWords(playerName));
}

/** The header is not written like the other players' headers. */
const hasUnusualHeader: Objection = (column, others) => {
  const words = splitWords(column.playerName);
  const hasScoreWord = ({ playerName, header }: Column): boolean => playerName !== header;
  const isLowerCase = ({ header }: Column): boolean => /^[a-z]/.test(header);
  return (
    words.length > 3 ||
    (hasWord('plural', words) && !others.every((other) => hasWord('plural', other.words))) ||
    (words.length > 1 && others.some(({ stem }) => stem !== column.stem && words.includes(stem))) ||
    (!hasScoreWord(column) && others.filter(hasScoreWord).length >= MIN_PARTICIPANT_COUNT) ||
    (isLowerCase(column) && !others.some(isLowerCase))
  );
};

/** The values never vary, or are nearly always far from everyone else's. */
const hasOutlyingValues: Objection = (column, others) => {
  const values = listValues(column);
  const outliers = column.numbers.filter((value, rowIndex) => {
    const sizes = others.map(({ numbers }) => Math.abs(numbers[rowIndex] ?? NaN)).filter(Boolean);
    return (
      sizes.length >= MIN_PARTICIPANT_COUNT &&
      (Math.abs(value) * OUTLIER_FACTOR < Math.min(...sizes) ||
        Math.abs(value) > Math.max(...sizes) * OUTLIER_FACTOR)
    );
  });
  return (
    values.length >= MIN_OUTLIER_ROW_COUNT &&
    (new Set(values).size === 1 || outliers.length >= values.length * 0.75)
  );
};

/** Every value is outside the others' range. Beside confirmed players, fewer rows show it. */
const hasSeparateRange: Objection = (column, others, { confirmedColumns }) => {
  const values = listValues(column);
  const otherValues = others.flatMap(listValues);
  const areOthersConfirmed = others.every((other) => confirmedColumns.includes(other));
  return (
    values.length >= (areOthersConfirmed ? MIN_OUTLIER_ROW_COUNT : MIN_RANGE_ROW_COUNT) &&
    (Math.max(...values) < Math.min(...otherValues) ||
      Math.min(...values) > Math.max(...otherValues))
  );
};

/** True if the stated winner always has the highest score of `players`, or always the lowest. */
function explainsWinners(players: readonly Column[], winner: Column): boolean {
  const names = players.map(({ playerName }) => playerName);
  return [1, -1].some((sign) =>
    winner.cells.every((cell, rowIndex) => {
      const scores = players.map(({ numbers }) => sign * (numbers[rowIndex] ?? NaN));
      const winningScore = scores[findNameIndex(cell, names)] ?? NaN;
      return !scores.some((score) => score > winningScore);
    }),
  );
}

/** The column has a match's best score without winning it, and the winners fit without it. */
const contradictsWinners: Objection = (column, others, { winner }) =>
  winner !== undefined &&
  explainsWinners(others, winner) &&
  !explainsWinners([column, ...others], winner);

/** The other players' columns are side by side, and this one is not next to them. */
const isApart: Objection = ({ index }, others) => {
  const indexes = others.map((other) => other.index);
  const [firstIndex, lastIndex] = [Math.min(...indexes), Math.max(...indexes)];
  return (
    lastIndex - firstIndex < indexes.length && (index < firstIndex - 1 || index > lastIndex + 1)
  );
};

const OBJECTIONS: Objection[] = [
  hasCommonWord,
  hasUnusualHeader,
  isComputedColumn,
  hasOutlyingValues,
  hasSeparateRange,
  contradictsWinners,
  isApart,
];

/** Returns the likely players, at least two, and the candidates that the user has to confirm. */
export function screenPlayers(
  candidates: Column[],
  evidence: Evidence,
): { players: Column[]; doubtfulColumns: Column[] } {
  const isConfirmed = (column: Column): boolean => evidence.confirmedColumns.includes(column);
  let players = candidates;
  const objections: Objection[] =
    candidates.length > MAX_COMPARED_COUNT ? [hasCommonWord] : OBJECTIONS;
  for (const hasObjection of objections) {
    // From the right, where formulas usually are: a sum also makes its terms look computed.
    for (const column of [...players].reverse()) {
      const others = players.filter((other) => other !== column);
      const canRemove = others.length >= MIN_PARTICIPANT_COUNT && !isConfirmed(column);
      if (canRemove && hasObjection(column, others, evidence)) players = others;
    }
  }

  const isDoubtful = (column: Column): boolean => {
    if (!players.includes(column)) return true;
    if (isConfirmed(column)) return false;
    // If a removed column is the difference of two others, one of those may be the formula.
    const others = candidates.filter((other) => other !== column);
    return (
      hasCommonWord(column) ||
      (players.length < candidates.length && isComputedColumn(column, others))
    );
  };
  return { players, doubtfulColumns: candidates.filter(isDoubtful) };
}
