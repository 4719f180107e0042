import type { ImportQuestions } from '../types';
import type { ColumnIndexes } from './columnRoles';
import { getCell, type CsvRow, type CsvTable } from './table';

/** One player's cells. `occurrence` tells apart two columns with the same name. */
export interface PlayerCells {
  name: string;
  occurrence: number;
  score: string;
  team: string;
}

/** The cells of one match, which are still text. */
export interface MatchCells {
  rowNumber: number;
  rows: CsvRow[];
  /** True if the rows share a match number, but not the date or the game. */
  hasConflictingRows: boolean;
  date: string;
  game: string;
  notes: string;
  players: PlayerCells[];
  /** Returns one flag per player, or `null` if the file states no winner. May throw a `RowError`. */
  readWinners: () => boolean[] | null;
}

export interface Layout {
  matches: MatchCells[];
  playerColumns: ImportQuestions['playerColumns'];
}

/** Joins the date with the time of day, if that has a column of its own. */
export function getDateCell(row: CsvRow, columns: ColumnIndexes): string {
  const date = getCell(row, columns.date);
  const time = getCell(row, columns.time);
  const addsTime = date !== '' && !date.includes(':') && /^([01]?\d|2[0-3]):\d\d/.test(time);
  return addsTime ? `${date} ${time}` : date;
}

/** A "Game" column that holds 1, 2, 3 numbers the matches and names no game. */
export function getLayoutColumns({ header: { columns }, rows }: CsvTable): ColumnIndexes {
  const { game, ...otherColumns } = columns;
  const cells = rows.map((row) => getCell(row, game)).filter(Boolean);
  const isNumbering =
    cells.every((cell) => /^(game ?|#)?\d+$/i.test(cell)) && new Set(cells).size > 1;
  return isNumbering ? { match: game, ...otherColumns } : columns;
}
