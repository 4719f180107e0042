// Version 1 took any column of numbers for a player, and each row for a match. Its reading is
// repeated here only to recognise what it imported, so the patterns must not change.
import isEqual from 'fast-deep-equal';
import { forEachInSteps, type Task } from '../../task';
import { parseScore } from '../scores';
import type { Column } from './columns';
import type { SheetContext, SheetMatch } from './sheetMatch';
import { listPlayerKeys } from './layout';
import { getCell, getNameCell } from './table';

const GAME_PATTERN =
  /^(board ?|card ?)?(game|jogo|juego|jeu|spiel|gioco|spel)( ?(name|title|played))?$/;
const SCORE_PATTERN =
  /^((final|total|player) ?)?(scores?|points|pts|pontos|puntos|punkte|punti|punten)$/;
const NON_PLAYER_PATTERNS = [
  GAME_PATTERN,
  SCORE_PATTERN,
  /^(|id|no|nr|number|index|row|year|month|week|season|table|sum|average|avg|mean|diff|difference|margin|duration|length|minutes|mins|amount|balance|debit|credit|price|cost|quantity|rating|wins|losses|games|spread|stake|pot|(rounds?|hands?|scores?|points)( ?\d+)?|(total|duration|number of) .*|.* (total|count|id|wins?|rank|place|cumulative))$/,
  /^((player|team|p) ?[\da-d]|home|away|opponent|winn(er|ing)|los(er|ing))(['’]s)? (score|points|pts)$/,
  /^(match|play|session|partida|partie|partita|game|round|hand|rodada|ronda|manche|runde|ronde)( ?(id|no|nr|number))?$/,
  /^(day|time|players?|winners?|won|win|rank|place|placing|position|platz|team|side|notes?|totals?|result|outcome)$/,
];

function hasMatchNumbers({ samples }: Column): boolean {
  return samples.every((cell) => /^(game ?|#)?\d+$/i.test(cell)) && new Set(samples).size > 1;
}

/** Returns each match with the game and results that version 1 read, or none if they are the same. */
export function* readAsVersion1(
  matches: readonly SheetMatch[],
  columns: readonly Column[],
  { layout, decimalSeparator }: SheetContext,
): Task<SheetMatch[]> {
  const gameColumn = columns.find(({ key }) => GAME_PATTERN.test(key));
  const gameIndex = gameColumn && !hasMatchNumbers(gameColumn) ? gameColumn.index : undefined;
  const players = columns.filter(
    ({ index, key, isNumeric }) =>
      isNumeric &&
      index !== layout.date &&
      !NON_PLAYER_PATTERNS.some((pattern) => pattern.test(key)),
  );
  const hasPlayerRows = layout.isRowPerPlayer && columns.some(({ key }) => SCORE_PATTERN.test(key));
  const hasPlayerColumns = players.length > 1 && !hasPlayerRows;
  const hasSamePlayers = isEqual(
    players.map(({ index }) => index),
    layout.seats.map(({ player, score }) => (typeof player === 'number' ? undefined : score)),
  );
  const hasSameResults = !hasPlayerColumns || (hasSamePlayers && layout.round === undefined);
  if (hasSameResults && gameIndex === layout.game) return [];

  const playerKeys = listPlayerKeys(players);
  const formerMatches: SheetMatch[] = [];
  yield* forEachInSteps(matches, (match) => {
    const [row = { rowNumber: 0, cells: [] }] = match.cells.rows;
    const resultKeys = players.flatMap(({ index }, seat) => {
      const score = parseScore(getCell(row, index), decimalSeparator);
      return score ? `${playerKeys[seat]},${score.value}` : [];
    });
    const game = gameIndex === layout.game ? match.cells.game : getNameCell(row, gameIndex);
    formerMatches.push({
      ...match,
      cells: { ...match.cells, game },
      resultKeys: hasSameResults ? match.resultKeys : resultKeys.sort(),
    });
  });
  return formerMatches;
}
