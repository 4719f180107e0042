import { getNameKey } from '../../names';
import { RowError } from '../importReport';

const WIN_PATTERN =
  /^(y|yes|t|true|1([.,]0+)?|x|w|win|won|winner|sim|s[ií]|oui|ja|wahr|vrai|verdadeiro|verdadero|[✓✔✅*]|🏆)\uFE0F?\.?$/u;
const LOSS_PATTERN =
  /^(n|no|f|false|0([.,]0+)?|-|l|loss|lose|lost|loser|n[aã]o|non|nein|nee|falsch|faux|falso)\.?$/;
const TIE_PATTERN = /^(tie|tied|draw|empate)$/;
const NO_WINNER_PATTERN = /^(none|nobody|no one)$/;

/** Reads a cell that names the winners. Returns one flag per name, or `null` if the rule decides. */
export function readWinnerNames(cell: string, names: readonly string[]): boolean[] | null {
  const cellKey = getNameKey(cell);
  const nameKeys = names.map(getNameKey);
  if (nameKeys.includes(cellKey)) return nameKeys.map((key) => key === cellKey);
  if (cellKey === '' || cellKey === '-' || TIE_PATTERN.test(cellKey)) return null;
  if (NO_WINNER_PATTERN.test(cellKey)) return names.map(() => false);

  const winnerKeys = cellKey.split(/[,;&/+]| and /).map(getNameKey);
  if (!winnerKeys.every((key) => nameKeys.includes(key))) throw new RowError('invalidWinner', cell);
  return nameKeys.map((key) => winnerKeys.includes(key));
}

/** Reads a yes or no. Returns `null` for any other text. */
export function readWinnerFlag(cell: string): boolean | null {
  const key = getNameKey(cell);
  if (WIN_PATTERN.test(key)) return true;
  return key === '' || LOSS_PATTERN.test(key) ? false : null;
}

/** Reads one cell per player: all yes or no, or all the winners' names. */
export function readWinnerCells(
  cells: readonly string[],
  names: readonly string[],
): boolean[] | null {
  if (cells.every((cell) => cell === '')) return null;
  const flags = cells.map((cell) => TIE_PATTERN.test(getNameKey(cell)) || readWinnerFlag(cell));
  if (flags.every((flag) => flag !== null)) return flags;

  const nameLists = cells.filter((_, index) => flags[index] === null);
  const winnerLists = nameLists.map((cell) => readWinnerNames(cell, names));
  return names.map(
    (_, index) => flags[index] === true || winnerLists.some((winners) => winners?.[index]),
  );
}

export function readRankCells(cells: readonly string[]): boolean[] | null {
  const ranks = cells.map((cell) => parseInt(cell, 10));
  return ranks.includes(1) ? ranks.map((rank) => rank === 1) : null;
}
