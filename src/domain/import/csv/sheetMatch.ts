// Reads the cells of one match into its players' scores, ranks and wins.
import { groupByKey } from '../../groupByKey';
import { MAX_PARTICIPANT_COUNT, MAX_ROUND_COUNT, MAX_TEAM_SIZE } from '../../limits';
import { getNameKey } from '../../names';
import { isWrittenDate, type ParsedDate } from '../dates';
import { RowError, type ImportReport } from '../importReport';
import { limitNotes, type MatchDraft } from '../matchDraft';
import type { NameRegistry } from '../nameRegistry';
import { createParticipants, type PlayerResult } from '../participants';
import { isBlankScore, parseScore, roundScore, sumScores, type DecimalSeparator } from '../scores';
import type { ScoreMeaning } from '../types';
import { getStem, splitWords } from './headerWords';
import type { Layout } from './layout';
import type { Entry, MatchCells } from './matchCells';
import { checkRowWidth, getCell, getNameCell, type CsvTable } from './table';
import { readWinnerCells, readWinnerNames } from './winners';

// "A" or "Team 2" labels a side in one match and is no team's name.
const SIDE_LABEL_PATTERN = /^(team ?)?(.?|\d+)$/i;

export interface SheetContext {
  table: CsvTable;
  layout: Layout;
  report: ImportReport;
  playerNames: NameRegistry;
  readDate: (cells: MatchCells) => ParsedDate | null;
  decimalSeparator: DecimalSeparator;
  scoreMeaning: ScoreMeaning;
}

/** A match of a sheet before it has an id. */
export interface SheetMatch extends Pick<
  MatchDraft,
  'notes' | 'participants' | 'hasStatedWinners'
> {
  cells: MatchCells;
  date: ParsedDate;
  /** Each player's key and the number in the file, sorted. */
  resultKeys: string[];
}

function readScore(text: string, { decimalSeparator, report }: SheetContext): number | null {
  if (isBlankScore(text)) return null;
  const score = parseScore(text, decimalSeparator);
  // A spreadsheet turns 12-5 into a date, which must not be evaluated as a sum.
  if (!score || (score.isExpression && /\d{4}/.test(text) && isWrittenDate(text)))
    throw new RowError('invalidScore', text);
  if (score.isExpression)
    report.addRowAdjustment('scoreEvaluated', text, String(roundScore(score.value)));
  return score.value;
}

/** Returns a player's number in each of `rounds`. */
function readNumbers(entries: Entry[], rounds: number[], context: SheetContext): (number | null)[] {
  return rounds.map((round) => {
    const roundEntries = entries.filter((other) => other.round === round);
    const entry = roundEntries[0];
    if (roundEntries.length > 1) throw new RowError('repeatedPlayer', entry?.name);
    if (!entry) return null;
    if (context.scoreMeaning !== 'ranks') return readScore(entry.score, context);
    // `parseInt` also reads an ordinal such as "2nd".
    return parseInt(entry.score, 10) || null;
  });
}

function subtractEarlierTotals(totals: (number | null)[]): (number | null)[] {
  let earlierTotal = 0;
  return totals.map((total) => {
    const points = total === null ? null : total - earlierTotal;
    earlierTotal = total ?? earlierTotal;
    return points;
  });
}

/** Returns one flag per player, or `null` if the sheet states no winner. */
function readWinners({ rows }: MatchCells, players: Entry[], layout: Layout): boolean[] | null {
  if (layout.winner === undefined && players.every(({ win }) => win === '')) return null;
  const names = players.map(({ name }) => name);
  const flags = readWinnerCells(
    players.map(({ win }) => win),
    names,
  );
  if (flags || layout.isRowPerPlayer) return flags;

  const winnerCells = rows.map((row) => getNameCell(row, layout.winner)).filter(Boolean);
  const cell = winnerCells.at(-1) ?? '';
  if (layout.seats.length === 0 && cell === '') throw new RowError('missingWinner');
  // The cell can name a seat, such as "Black", instead of its player.
  const winningSeat = players.find(({ stem }) => stem !== '' && stem === getStem(splitWords(cell)));
  return readWinnerNames(names.includes(cell) ? cell : (winningSeat?.name ?? cell), names);
}

export function readSheetMatch(cells: MatchCells, context: SheetContext): SheetMatch {
  const { table, layout, report, playerNames, scoreMeaning } = context;
  if (cells.skipReason) throw new RowError(cells.skipReason);
  for (const row of cells.rows) checkRowWidth(row, table);
  const date = context.readDate(cells);
  if (!date) throw new RowError(cells.date ? 'invalidDate' : 'missingDate', cells.date);
  const entriesByPlayer = [...groupByKey(cells.entries, ({ playerKey }) => playerKey).values()];
  if (entriesByPlayer.length > MAX_PARTICIPANT_COUNT * MAX_TEAM_SIZE)
    throw new RowError('tooManyParticipants', String(entriesByPlayer.length));
  const rounds = [...new Set(cells.entries.map(({ round }) => round))].sort(
    (first, second) => first - second,
  );
  if (rounds.length > MAX_ROUND_COUNT) throw new RowError('tooManyRounds', String(rounds.length));

  // A player's last row has the result, if the sheet states one.
  const players = entriesByPlayer.flatMap((entries) => entries.slice(-1));
  const winners = readWinners(cells, players, layout);
  const resultKeys: string[] = [];
  const results = players.map(({ playerKey, name, rank: rankCell, team }, index): PlayerResult => {
    if (name === '') throw new RowError('missingPlayer');
    const numbers = readNumbers(entriesByPlayer[index] ?? [], rounds, context);
    const sum = sumScores(numbers);
    const isWinner = winners?.[index] ?? false;
    // Who else played is the user's answer, which must not change the match's id.
    if (layout.seats.length > 0 || isWinner) resultKeys.push(`${playerKey},${sum ?? ''}`);
    const points = scoreMeaning === 'runningTotals' ? subtractEarlierTotals(numbers) : numbers;
    const rank = scoreMeaning === 'ranks' ? sum : parseInt(rankCell, 10);
    return {
      player: playerNames.registerName(playerKey, name),
      score: scoreMeaning === 'ranks' ? null : sumScores(points),
      roundPoints: rounds.length > 1 ? points : undefined,
      rank: rank !== null && rank >= 1 ? rank : undefined,
      isWinner: winners ? isWinner : rank === 1,
      teamKey: team && getNameKey(team),
      teamName: SIDE_LABEL_PATTERN.test(team) ? undefined : team,
    };
  });
  const notes = new Set(cells.rows.map((row) => getCell(row, layout.notes)).filter(Boolean));
  return {
    cells,
    date,
    resultKeys: resultKeys.sort(),
    participants: createParticipants(results, report),
    notes: limitNotes([...notes].join('\n').replaceAll('\r\n', '\n'), report),
    hasStatedWinners: winners !== null || results.some(({ isWinner }) => isWinner),
  };
}
