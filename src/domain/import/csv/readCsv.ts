// The pipeline for a spreadsheet: a table, a role for each column, scores, matches.
import { MAX_NAME_LENGTH } from '../../limits';
import { forEachInSteps, type Task } from '../../task';
import { checkMatchCount, ImportError } from '../importError';
import { ImportReport } from '../importReport';
import { NameRegistry } from '../nameRegistry';
import { detectDecimalSeparator } from '../scores';
import type { ImportFile, ImportOptions, ImportQuestions, SheetColumn } from '../types';
import {
  describeColumns,
  getColumnLetters,
  type Column,
  type RoleGuess,
  type Roles,
} from './columns';
import { readSheetMatch, type SheetContext } from './sheetMatch';
import { assignGames } from './assignGames';
import { guessRoles } from './guessRoles';
import { findHeader } from './header';
import { createLayout, type Layout } from './layout';
import {
  createPlayersQuestion,
  createEntriesFromAnswer,
  readEntries,
  type MatchCells,
} from './matchCells';
import { readMatchDates } from './matchDates';
import { identifyMatches } from './matchIds';
import { groupRows } from './rowGroups';
import { createScoreMeaningQuestion } from './scoreMeaning';
import { readTable, type CsvTable } from './table';
import { isTallycupExport, readTallycupExport } from './tallycupExport';
import { readAsVersion1 } from './version1';

const SHOWN_SAMPLE_COUNT = 3;

interface ResolvedRoles {
  roles: Roles;
  sheetColumns: SheetColumn[];
  question: ImportQuestions['columns'];
}

/** The user's choices override `guess`. */
function resolveRoles(columns: Column[], guess: RoleGuess, options: ImportOptions): ResolvedRoles {
  const { roleByColumnIndex = {} } = options;
  const roles: Roles = new Map(
    columns.map((column) => [
      column,
      roleByColumnIndex[column.index] ?? guess.roles.get(column) ?? 'ignored',
    ]),
  );
  const sheetColumns = [...roles].map(([{ index, header, samples }, role]) => ({
    index,
    header: header || getColumnLetters(index),
    samples: [...new Set(samples)].slice(0, SHOWN_SAMPLE_COUNT),
    role,
  }));
  const indexes = guess.uncertainColumns.map(({ index }) => index);
  if (indexes.length === 0) return { roles, sheetColumns, question: null };
  const kind = guess.isScoreUnknown ? 'score' : 'roles';
  const answer = indexes.every((index) => index in roleByColumnIndex) ? true : null;
  return { roles, sheetColumns, question: { kind, indexes, answer } };
}

function* collectCells(
  table: CsvTable,
  layout: Layout,
  options: ImportOptions,
): Task<{ matchCells: MatchCells[]; playersQuestion: ImportQuestions['players'] }> {
  const groups = yield* groupRows(table.rows, layout);
  checkMatchCount(groups.length);
  const playersQuestion = createPlayersQuestion(groups, layout, options.playerNames);
  const matchCells: MatchCells[] = [];
  yield* forEachInSteps(groups, (group) => {
    const entries = playersQuestion
      ? createEntriesFromAnswer(group, layout, playersQuestion)
      : readEntries(group, layout);
    matchCells.push({ ...group, entries });
  });
  return { matchCells, playersQuestion };
}

function* readSheet(table: CsvTable, options: ImportOptions): Task<ImportFile> {
  const columns = yield* describeColumns(table);
  const guess = guessRoles(columns, table.header.dateIndex, options);
  const hasPlayers = [...guess.roles.values()].some((role) =>
    ['playerScores', 'seatName', 'winner'].includes(role),
  );
  if (!hasPlayers) throw new ImportError('noPlayerColumns');
  const { roles, sheetColumns, question } = resolveRoles(columns, guess, options);
  const layout = createLayout(roles);
  const { matchCells, playersQuestion } = yield* collectCells(table, layout, options);

  const report = new ImportReport();
  if (layout.isRowPerPlayer && layout.match === undefined) report.addFileAdjustment('rowsGrouped');
  const playerNames = new NameRegistry(MAX_NAME_LENGTH, report);
  const entries = matchCells.flatMap((cells) => cells.entries);
  for (const name of new Set(entries.map((entry) => entry.name))) playerNames.reserveName(name);
  const dates = yield* readMatchDates(matchCells, layout.date !== undefined, options);
  const separator = detectDecimalSeparator(
    new Set(entries.map(({ score }) => score)),
    options.decimalSeparator,
  );
  const scoreMeaning = createScoreMeaningQuestion(matchCells, options.scoreMeaning);
  const context: SheetContext = {
    table,
    layout,
    report,
    playerNames,
    readDate: dates.readDate,
    decimalSeparator: separator.decimalSeparator,
    scoreMeaning: scoreMeaning?.answer ?? 'points',
  };

  const sheetMatches = yield* report.readRows(matchCells, (cells) =>
    readSheetMatch(cells, context),
  );
  const formerMatches = yield* readAsVersion1(sheetMatches, columns, context);
  const drafts = yield* identifyMatches(sheetMatches, formerMatches);
  const { matches, questions } = yield* assignGames(drafts, options, report);
  return {
    format: 'spreadsheet',
    matches,
    ...report.getEntries(),
    columns: sheetColumns,
    questions: {
      ...questions,
      ...dates.questions,
      columns: question,
      players: playersQuestion,
      decimalSeparator: separator.question,
      scoreMeaning,
      corrections: null,
    },
  };
}

export function* readCsv(text: string, options: ImportOptions): Task<ImportFile> {
  const table = yield* readTable(text, findHeader(text));
  if (table.rows.length === 0) throw new ImportError('noMatches');
  return yield* isTallycupExport(table.header)
    ? readTallycupExport(table)
    : readSheet(table, options);
}
