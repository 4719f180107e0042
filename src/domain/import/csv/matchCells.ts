// Collects the cells of each player of a match, whichever rows and columns they are in.
import { groupByKey } from '../../groupByKey';
import { MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT } from '../../limits';
import { getDuplicateKey } from '../../names';
import { createNameKey } from '../nameRegistry';
import { isBlankScore } from '../scores';
import type { ImportQuestions } from '../types';
import { isAbsenceMark } from './columns';
import { SCORE_PAIR_PATTERN, type Layout, type Seat } from './layout';
import { getRoundNumber, type RowGroup } from './rowGroups';
import { getCell, getNameCell, type CsvRow } from './table';
import { listWinnerNames, splitNames } from './winners';

const MAX_CHOICE_COUNT = 40;

/** One player's cells in one row. They are still text. */
export interface Entry {
  playerKey: string;
  name: string;
  stem: string;
  /** 0 in a sheet without rounds. */
  round: number;
  score: string;
  win: string;
  rank: string;
  team: string;
}

export interface MatchCells extends RowGroup {
  entries: Entry[];
}

function readScoreCell(row: CsvRow, seat: Seat, layout: Layout): string {
  const cell = getCell(row, seat.score);
  if (isAbsenceMark(cell)) return '';
  if (!layout.hasScorePairs) return cell;
  return SCORE_PAIR_PATTERN.exec(cell)?.[layout.seats.indexOf(seat) + 1] ?? cell;
}

function readEntry(row: CsvRow, seat: Seat, layout: Layout): Entry | null {
  const { player, stem, headerRank, side } = seat;
  const hasNameCell = typeof player === 'number';
  const score = readScoreCell(row, seat, layout);
  const win = getCell(row, seat.win ?? (layout.isRowPerPlayer ? layout.winner : undefined));
  const name = hasNameCell ? getNameCell(row, player) : player.name;
  const isEmptySeat = isBlankScore(score) && isBlankScore(hasNameCell ? name : win);
  if (isEmptySeat && !layout.isRowPerPlayer) return null;
  return {
    playerKey: hasNameCell ? createNameKey('player', name) : player.key,
    name,
    stem,
    round: getRoundNumber(row, layout) || 0,
    score,
    win,
    rank: getCell(row, seat.rank) || String(headerRank ?? ''),
    team: side ?? (seat.team === undefined ? '' : getNameCell(row, seat.team)),
  };
}

function createScorelessEntry(name: string): Entry {
  const playerKey = createNameKey('player', name);
  return { playerKey, name, stem: '', round: 0, score: '', win: '', rank: '', team: '' };
}

function readSeatEntries(row: CsvRow, seat: Seat, layout: Layout): Entry[] {
  const entry = readEntry(row, seat, layout);
  if (!entry) return [];
  if (!seat.hasNameLists) return [entry];
  return splitNames(entry.name).map((name) => ({
    ...entry,
    name,
    playerKey: createNameKey('player', name),
  }));
}

export function readEntries({ rows }: RowGroup, layout: Layout): Entry[] {
  return rows.flatMap((row) => layout.seats.flatMap((seat) => readSeatEntries(row, seat, layout)));
}

/** Keeps the first spelling of each name. */
export function listDistinctNames(names: readonly string[]): string[] {
  return [...groupByKey(names, getDuplicateKey).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

function listStatedWinners({ rows }: RowGroup, { winner }: Layout): string[] {
  return rows.flatMap((row) => listWinnerNames(getNameCell(row, winner)));
}

/** A sheet that only names winners does not say whom they beat. */
export function createPlayersQuestion(
  groups: readonly RowGroup[],
  layout: Layout,
  answer: string[] | undefined,
): ImportQuestions['players'] {
  if (layout.seats.length > 0 || layout.winner === undefined) return null;
  const names = listDistinctNames(groups.flatMap((group) => listStatedWinners(group, layout)));
  return {
    choices: names.slice(0, MAX_CHOICE_COUNT),
    answer: answer && answer.length >= MIN_PARTICIPANT_COUNT ? answer : null,
  };
}

/** Returns an entry for each player of the answer, and for each stated winner of `group`. */
export function createEntriesFromAnswer(
  group: RowGroup,
  layout: Layout,
  { choices, answer }: NonNullable<ImportQuestions['players']>,
): Entry[] {
  const names = answer ?? choices.slice(0, MAX_PARTICIPANT_COUNT);
  return listDistinctNames([...names, ...listStatedWinners(group, layout)]).map(
    createScorelessEntry,
  );
}
