import { getNameKey } from '../../names';
import { forEachInSteps, type Task } from '../../task';
import { isWrittenDate } from '../dates';
import { createOccurrenceCounter } from '../ids';
import { ImportError } from '../importError';
import { isBlankScore, parseScore } from '../scores';
import { getPlayerName, isPlausiblePlayerName } from './columnRoles';
import { getDateCell, getLayoutColumns, type Layout, type MatchCells } from './layout';
import { collapseSpaces, getCell, getNameCell, type CsvTable } from './table';
import { readWinnerNames } from './winners';

const MAX_SAMPLE_COUNT = 30;
// Low, because a player taken for text is dropped silently, while a bad cell's row is reported.
const MIN_SCORE_FRACTION = 0.25;

/** A spreadsheet's name for the column: A, B, … AA. */
function getColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function sampleFilledCells({ rows }: CsvTable, index: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, index);
    if (cell !== '' && !isBlankScore(cell)) cells.push(cell);
    if (cells.length === MAX_SAMPLE_COUNT) break;
  }
  return cells;
}

/** Lists the filled columns that have no other role. Those that hold scores are players. */
function* detectPlayerColumns(table: CsvTable): Task<Layout['playerColumns']> {
  const { date, game, winner } = table.header.columns;
  const columns: Layout['playerColumns'] = [];
  for (const [index, header] of table.header.cells.entries()) {
    yield 0;
    const cells = sampleFilledCells(table, index);
    if (cells.length === 0 || [date, game, winner].includes(index)) continue;
    const scoreCount = cells.filter((cell) => parseScore(cell, '.') && !isWrittenDate(cell)).length;
    const isPlayer =
      isPlausiblePlayerName(header) && scoreCount >= cells.length * MIN_SCORE_FRACTION;
    columns.push({ index, header: collapseSpaces(header) || getColumnLetters(index), isPlayer });
  }
  return columns;
}

/** Reads the layout with one row per match and one column per player. */
export function* readMatchRows(table: CsvTable, playerColumnIndexes?: number[]): Task<Layout> {
  const detectedColumns = yield* detectPlayerColumns(table);
  if (detectedColumns.filter(({ isPlayer }) => isPlayer).length < 2)
    throw new ImportError('noPlayerColumns');

  const playerColumns = detectedColumns.map((column) => ({
    ...column,
    isPlayer: playerColumnIndexes?.includes(column.index) ?? column.isPlayer,
  }));
  const countOccurrence = createOccurrenceCounter();
  const selectedColumns = playerColumns
    .filter(({ isPlayer }) => isPlayer)
    .map(({ index, header }) => ({
      index,
      name: getPlayerName(header),
      occurrence: countOccurrence(getNameKey(getPlayerName(header))),
    }));

  const columns = getLayoutColumns(table);
  const matches: MatchCells[] = [];
  yield* forEachInSteps(table.rows, (row) => {
    const players = selectedColumns
      .map(({ index, name, occurrence }) => ({
        name,
        occurrence,
        score: getCell(row, index),
        team: '',
      }))
      .filter(({ score }) => !isBlankScore(score));
    matches.push({
      rowNumber: row.rowNumber,
      rows: [row],
      hasConflictingRows: false,
      date: getDateCell(row, columns),
      game: getNameCell(row, columns.game),
      notes: getCell(row, columns.notes),
      players,
      readWinners: () =>
        readWinnerNames(
          getNameCell(row, columns.winner),
          players.map(({ name }) => name),
        ),
    });
  });
  return { matches, playerColumns };
}
