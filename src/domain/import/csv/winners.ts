import { getNameKey } from '../../names';
import { RowError } from '../importReport';

const WIN_PATTERN =
  /^(y|yes|t|true|1([.,]0+)?|x|w|win|won|winner|sim|s[ií]|oui|ja|wahr|vrai|verdadeiro|verdadero|[✓✔✅*]|🏆)\uFE0F?\.?$/u;
const LOSS_PATTERN =
  /^(n|no|f|false|0([.,]0+)?|-|l|loss|lose|lost|loser|n[aã]o|non|nein|nee|falsch|faux|falso)\.?$/;
const TIE_PATTERN = /^(tie|tied|draw|empate)$/;
const NO_WINNER_PATTERN = /^(none|nobody|no one|nadie|ningu[eé]m)$/;

/** Splits "Ana, Ben & Carla", also with the Portuguese or Spanish word for "and". */
export function splitNames(cell: string): string[] {
  return cell
    .split(/[,;&/+]| (?:and|And|AND|e|y) /)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** A tie names nobody. */
export function listWinnerNames(cell: string): string[] {
  const key = getNameKey(cell);
  return key === '-' || TIE_PATTERN.test(key) || NO_WINNER_PATTERN.test(key)
    ? []
    : splitNames(cell);
}

/** Finds `name`, or else the only one that begins with it, as with an initial. Returns -1 if none. */
export function findNameIndex(name: string, names: readonly string[]): number {
  const key = getNameKey(name);
  const keys = names.map(getNameKey);
  if (keys.includes(key)) return keys.indexOf(key);
  const isAbbreviated = (other: string): boolean =>
    other.startsWith(key.length === 1 ? key : `${key} `);
  return keys.filter(isAbbreviated).length === 1 ? keys.findIndex(isAbbreviated) : -1;
}

/** Reads a cell that names the winners. Returns one flag per name, or `null` if the rule decides. */
export function readWinnerNames(cell: string, names: readonly string[]): boolean[] | null {
  const cellKey = getNameKey(cell);
  const nameKeys = names.map(getNameKey);
  if (nameKeys.includes(cellKey)) return nameKeys.map((key) => key === cellKey);
  if (NO_WINNER_PATTERN.test(cellKey)) return names.map(() => false);

  const indexes = listWinnerNames(cell).map((name) => findNameIndex(name, names));
  if (indexes.includes(-1)) throw new RowError('invalidWinner', cell);
  return indexes.length > 0 ? names.map((_, index) => indexes.includes(index)) : null;
}

export function isWinFlag(cell: string): boolean {
  return TIE_PATTERN.test(getNameKey(cell)) || readWinnerFlag(cell) !== null;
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
  // A tie counts as a shared win.
  const flags = cells.map((cell) => TIE_PATTERN.test(getNameKey(cell)) || readWinnerFlag(cell));
  if (flags.every((flag) => flag !== null)) return flags;

  const nameLists = cells.filter((_, index) => flags[index] === null);
  const winnerLists = nameLists.map((cell) => readWinnerNames(cell, names));
  return names.map(
    (_, index) => flags[index] === true || winnerLists.some((winners) => winners?.[index]),
  );
}
