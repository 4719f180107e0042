import { MAX_NAME_LENGTH, MAX_PARTICIPANT_COUNT, MAX_TEAM_SIZE } from '../../limits';
import { getNameKey } from '../../names';
import { forEachInSteps, scaleProgress, type Task } from '../../task';
import { detectDateOrder, isWrittenDate, parseDate, type DateOrder } from '../dates';
import { createOccurrenceCounter, deriveId } from '../ids';
import {
  checkEncoding,
  checkMatchCount,
  ImportError,
  MAX_IMPORT_MATCH_COUNT,
} from '../importError';
import { ImportReport, RowError } from '../importReport';
import { createParticipants, limitNotes, type PlayerResult } from '../matchDraft';
import { createNameKey, NameRegistry } from '../nameRegistry';
import {
  detectDecimalSeparator,
  isBlankScore,
  parseScore,
  roundScore,
  type DecimalSeparator,
} from '../scores';
import type { ImportFile, ImportOptions } from '../types';
import { assignGames, type CsvDraft } from './games';
import { findHeader } from './header';
import type { MatchCells } from './layout';
import { readMatchRows } from './matchRows';
import { hasParticipantColumns, hasParticipantRows, readParticipantRows } from './participantRows';
import { checkRowWidth, readTable, type CsvTable } from './table';
import { isTallycupExport, readTallycupExport } from './tallycupExport';

const MAX_PARTICIPANT_ROW_COUNT = MAX_IMPORT_MATCH_COUNT * MAX_PARTICIPANT_COUNT;

interface DraftContext {
  table: CsvTable;
  report: ImportReport;
  playerNames: NameRegistry;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  countOccurrence: (key: string) => number;
}

function readScore(text: string, { decimalSeparator, report }: DraftContext): number | null {
  if (isBlankScore(text)) return null;
  const score = parseScore(text, decimalSeparator);
  // A spreadsheet turns 12-5 into a date, which must not be evaluated as a sum.
  if (!score || (score.isExpression && /\d{4}/.test(text) && isWrittenDate(text)))
    throw new RowError('invalidScore', text);
  if (score.isExpression)
    report.addRowAdjustment('scoreEvaluated', text, String(roundScore(score.value)));
  return score.value;
}

function readDraft(cells: MatchCells, context: DraftContext): CsvDraft {
  const { table, report, playerNames, countOccurrence } = context;
  for (const row of cells.rows) checkRowWidth(row, table);
  if (cells.hasConflictingRows) throw new RowError('conflictingRows');
  const date = parseDate(cells.date, context.dateOrder);
  if (!date) throw new RowError(cells.date ? 'invalidDate' : 'missingDate', cells.date);
  if (cells.players.length > MAX_PARTICIPANT_COUNT * MAX_TEAM_SIZE)
    throw new RowError('tooManyParticipants', String(cells.players.length));

  const scoresByPlayerKey = new Map<string, number | null>();
  const winners = cells.readWinners();
  const results = cells.players.map((player, index): PlayerResult => {
    const key = createNameKey('player', player.name, player.occurrence);
    if (player.name === '') throw new RowError('missingPlayer');
    if (scoresByPlayerKey.has(key)) throw new RowError('repeatedPlayer', player.name);
    const score = readScore(player.score, context);
    scoresByPlayerKey.set(key, score);
    return {
      player: playerNames.registerName(key, player.name),
      score,
      isWinner: winners?.[index] ?? false,
      teamKey: getNameKey(player.team),
      // "A" or "2" labels a side in one match and is no team's name.
      teamName: /^(team ?)?(.?|\d+)$/i.test(player.team) ? undefined : player.team,
    };
  });
  const participants = createParticipants(results, report);

  // Notes, winners and the order of columns are left out: editing them does not make a new match.
  const scores = [...scoresByPlayerKey].map((entry) => entry.join()).sort();
  const content = [date.dayKey, date.timeKey, getNameKey(cells.game), ...scores].join('\n');
  // Matches of the same time are a millisecond apart, which keeps them in the file's order.
  const startedAt = date.time + countOccurrence(String(date.time));
  return {
    gameName: cells.game,
    draft: {
      id: deriveId(content, countOccurrence(content)),
      startedAt,
      endedAt: startedAt,
      status: 'finished',
      notes: limitNotes(cells.notes.replaceAll('\r\n', '\n'), report),
      participants,
      statesWinners: winners !== null,
    },
  };
}

/** Lists the different texts of the file, which decide how its dates and numbers are read. */
function* collectTexts(
  matches: readonly MatchCells[],
): Task<Record<'dates' | 'scores' | 'names', Set<string>>> {
  const texts = { dates: new Set<string>(), scores: new Set<string>(), names: new Set<string>() };
  yield* forEachInSteps(matches, ({ date, players }) => {
    texts.dates.add(date);
    for (const { name, score } of players) {
      texts.names.add(name);
      texts.scores.add(score);
    }
  });
  return texts;
}

export function* readCsv(text: string, options: ImportOptions): Task<ImportFile> {
  const header = findHeader(text);
  if (isTallycupExport(header)) {
    const table = yield* scaleProgress(readTable(text, header, MAX_PARTICIPANT_ROW_COUNT), 0, 0.2);
    return yield* scaleProgress(readTallycupExport(table), 0.2, 1);
  }
  checkEncoding(text);

  const maxRowCount = hasParticipantColumns(header)
    ? MAX_PARTICIPANT_ROW_COUNT
    : MAX_IMPORT_MATCH_COUNT;
  const table = yield* scaleProgress(readTable(text, header, maxRowCount), 0, 0.1);
  if (table.rows.length === 0) throw new ImportError('noMatches');

  const format = hasParticipantRows(table) ? 'participantRows' : 'matchRows';
  const report = new ImportReport();
  const { round, match } = header.columns;
  // Participant rows with a match number need no adjustment: they are skipped as `repeatedPlayer`.
  if (round !== undefined && (format === 'matchRows' || match === undefined))
    report.addFileAdjustment('roundsNotSummed');
  const readLayout =
    format === 'matchRows'
      ? readMatchRows(table, options.playerColumnIndexes)
      : readParticipantRows(table, report);
  const { matches: matchCells, playerColumns } = yield* scaleProgress(readLayout, 0.1, 0.25);
  checkMatchCount(matchCells.length);

  const texts = yield* scaleProgress(collectTexts(matchCells), 0.25, 0.3);
  const dates = yield* scaleProgress(
    detectDateOrder([...texts.dates], options.dateOrder),
    0.3,
    0.4,
  );
  const numbers = detectDecimalSeparator(texts.scores, options.decimalSeparator);
  const context: DraftContext = {
    table,
    report,
    playerNames: new NameRegistry(MAX_NAME_LENGTH, report),
    dateOrder: dates.dateOrder,
    decimalSeparator: numbers.decimalSeparator,
    countOccurrence: createOccurrenceCounter(),
  };
  for (const name of texts.names) context.playerNames.reserveName(name);

  const readDrafts = report.readRows(matchCells, (cells) => readDraft(cells, context));
  const drafts = yield* scaleProgress(readDrafts, 0.4, 0.9);
  const { matches, questions } = yield* scaleProgress(assignGames(drafts, options, report), 0.9, 1);
  return {
    format,
    matches,
    skippedRows: report.skippedRows,
    adjustments: report.adjustments,
    questions: {
      ...questions,
      dateOrder: dates.question,
      decimalSeparator: numbers.question,
      playerColumns,
    },
  };
}
