// Weighs the evidence for and against a numeric column being a player's scores.
import { MIN_PARTICIPANT_COUNT } from '../../limits';
import { getSearchKey } from '../../names';
import { getRowValues, type Column } from './columns';
import { isComputedColumn } from './computedColumns';
import { isGivenName } from './givenNames';
import { hasWord, splitWords } from './headerWords';
import { findNameIndex } from './winners';

const MIN_OUTLIER_ROW_COUNT = 3;
const MIN_OUTLIER_FRACTION = 0.75;
const OUTLIER_FACTOR = 4;
const MAX_NAME_WORD_COUNT = 3;
// Comparing every column with every other blocks the screen in a wider sheet.
const MAX_COMPARED_COUNT = 60;

interface Evidence {
  /** The columns of stated winners and of the account's players. */
  confirmedColumns: readonly Column[];
  winner: Column | undefined;
}

/** True if `column` is unlikely to be a player beside `others`. */
type ExclusionRule = (column: Column, others: readonly Column[], evidence: Evidence) => boolean;

/** True for "Ana", "Ana B." and "Player 1", and for "Ana Silva" among headers of several words. */
export function hasPersonName(column: Column, candidates: readonly Column[]): boolean {
  if (hasWord('seat', column.words) && /^\d+$/.test(column.stem)) return true;
  const [firstWord = ''] = getSearchKey(column.playerName).split(/[ .-]/);
  const isNameOrInitial = (word: string): boolean => isGivenName(word) || word.length === 1;
  return (
    isGivenName(firstWord) &&
    (column.words.every(isNameOrInitial) ||
      candidates.some((other) => other !== column && other.words.length > 1))
  );
}

/** True for a common noun, an identifier such as "playTime", or a header with a unit. */
function hasCommonWord({ playerName }: Column): boolean {
  return /^[a-z]+[A-Z]|[%$€£#=?([]/.test(playerName) || hasWord('common', splitWords(playerName));
}

/** The header is not written like the other players' headers. */
const hasUnusualHeader: ExclusionRule = (column, others) => {
  const words = splitWords(column.playerName);
  const hasScoreWord = ({ playerName, header }: Column): boolean => playerName !== header;
  const isLowerCase = ({ header }: Column): boolean => /^[a-z]/.test(header);
  const isPluralAmongSingulars =
    hasWord('plural', words) && !others.every((other) => hasWord('plural', other.words));
  const containsOtherName =
    words.length > 1 && others.some(({ stem }) => stem !== column.stem && words.includes(stem));
  const isScoreWordMissing =
    !hasScoreWord(column) && others.filter(hasScoreWord).length >= MIN_PARTICIPANT_COUNT;
  return (
    words.length > MAX_NAME_WORD_COUNT ||
    isPluralAmongSingulars ||
    containsOtherName ||
    isScoreWordMissing ||
    (isLowerCase(column) && !others.some(isLowerCase))
  );
};

function isOutlier(value: number, otherValues: number[]): boolean {
  const magnitudes = otherValues.map(Math.abs).filter((magnitude) => magnitude > 0);
  return (
    magnitudes.length >= MIN_PARTICIPANT_COUNT &&
    (Math.abs(value) * OUTLIER_FACTOR < Math.min(...magnitudes) ||
      Math.abs(value) > Math.max(...magnitudes) * OUTLIER_FACTOR)
  );
}

/** The values never vary, or are nearly always far from the other players' values. */
const hasOutlyingValues: ExclusionRule = (column, others) => {
  const values = column.numbers.filter(Number.isFinite);
  if (values.length < MIN_OUTLIER_ROW_COUNT) return false;
  const outliers = column.numbers.filter((value, rowIndex) =>
    isOutlier(value, getRowValues(others, rowIndex)),
  );
  return new Set(values).size === 1 || outliers.length >= values.length * MIN_OUTLIER_FRACTION;
};

/** True if the stated winner always has the highest score of `players`, or always the lowest. */
function isConsistentWithWinners(players: readonly Column[], winner: Column): boolean {
  const names = players.map(({ playerName }) => playerName);
  const rows = winner.cells.map((cell, rowIndex) => {
    const scores = getRowValues(players, rowIndex);
    return { scores, winningScore: scores[findNameIndex(cell, names)] ?? NaN };
  });
  return (
    !rows.some(({ scores, winningScore }) => scores.some((score) => score > winningScore)) ||
    !rows.some(({ scores, winningScore }) => scores.some((score) => score < winningScore))
  );
}

/** The column has a match's best score without winning it, and the winners fit without it. */
const hasWinnerConflict: ExclusionRule = (column, others, { winner }) =>
  winner !== undefined &&
  isConsistentWithWinners(others, winner) &&
  !isConsistentWithWinners([column, ...others], winner);

/** The other players' columns are contiguous, and this one is not adjacent to them. */
const isNonAdjacent: ExclusionRule = ({ index }, others) => {
  const indexes = others.map((other) => other.index);
  const [firstIndex, lastIndex] = [Math.min(...indexes), Math.max(...indexes)];
  const areOthersContiguous = lastIndex - firstIndex < indexes.length;
  return areOthersContiguous && (index < firstIndex - 1 || index > lastIndex + 1);
};

const EXCLUSION_RULES: ExclusionRule[] = [
  hasCommonWord,
  hasUnusualHeader,
  isComputedColumn,
  hasOutlyingValues,
  hasWinnerConflict,
  isNonAdjacent,
];

/** Removes the candidates that a rule excludes, as long as a match's minimum of players remains. */
function listLikelyPlayers(candidates: Column[], evidence: Evidence): Column[] {
  const rules: ExclusionRule[] =
    candidates.length > MAX_COMPARED_COUNT ? [hasCommonWord] : EXCLUSION_RULES;
  let players = candidates;
  for (const isExcluded of rules) {
    // From the right, where formulas usually are: a sum also makes its terms look computed.
    for (const column of [...players].reverse()) {
      const others = players.filter((other) => other !== column);
      const canRemove =
        others.length >= MIN_PARTICIPANT_COUNT && !evidence.confirmedColumns.includes(column);
      if (canRemove && isExcluded(column, others, evidence)) players = others;
    }
  }
  return players;
}

/**
 * Plausible values do not make a player. A candidate is certain only if it is confirmed, or if it
 * has a person's name and no rule excludes it.
 */
export function classifyCandidates(
  candidates: Column[],
  evidence: Evidence,
): { players: Column[]; uncertainColumns: Column[] } {
  const players = listLikelyPlayers(candidates, evidence);
  const isUncertain = (column: Column): boolean => {
    if (evidence.confirmedColumns.includes(column)) return false;
    if (!players.includes(column) || !hasPersonName(column, players)) return true;
    // If an excluded column is the difference of two others, one of those may be the formula.
    const others = candidates.filter((other) => other !== column);
    return (
      hasCommonWord(column) ||
      (players.length < candidates.length && isComputedColumn(column, others))
    );
  };
  return { players, uncertainColumns: candidates.filter(isUncertain) };
}
