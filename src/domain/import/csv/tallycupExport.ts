import {
  EXPORT_COLUMNS,
  EXPORT_HEADERS,
  joinDetailParts,
  matchDetailsSchema,
  ROUND_SEPARATOR,
  unescapeFormula,
  type ExportColumn,
  type MatchDetails,
} from '../../export/exportFormat';
import { groupByKey } from '../../groupByKey';
import {
  MAX_GAME_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RECORDED_TOTAL,
  MIN_PARTICIPANT_COUNT,
} from '../../limits';
import { playerSchema } from '../../records/player';
import { forEachInSteps, type Task } from '../../task';
import { readUuid } from '../ids';
import { checkMatchCount, ImportError } from '../importError';
import { ImportReport, RowError } from '../importReport';
import { limitNotes } from '../matchDraft';
import { NameRegistry } from '../nameRegistry';
import { isValidTeamSize } from '../participants';
import { parseScore, sumScores } from '../scores';
import {
  NO_QUESTIONS,
  type ImportedMatch,
  type ImportedPlayer,
  type ImportedTeam,
  type ImportFile,
} from '../types';
import { getHeaderKey } from './headerWords';
import {
  createExportedGame,
  createExportedMatch,
  type ExportedGame,
  type ExportedSeat,
} from './exportedRecord';
import type { CsvHeader } from './header';
import { checkRowWidth, type CsvRow, type CsvTable } from './table';
import { readWinnerFlag } from './winners';

interface ExportContext {
  table: CsvTable;
  report: ImportReport;
  playerNames: NameRegistry;
  gameNames: NameRegistry;
  /** Every match repeats its players and its game, which are read once. */
  playersById: Map<string, ImportedPlayer>;
  gameCache: Map<string, ExportedGame>;
  /** Returns the cell untrimmed, as notes are stored. */
  getText: (row: CsvRow, column: ExportColumn) => string;
}

/** Also true if columns were removed, so that a damaged export is not read as another layout. */
export function isTallycupExport({ cells }: CsvHeader): boolean {
  const keys = cells.map(getHeaderKey);
  const hasHeader = (header: string): boolean => keys.includes(getHeaderKey(header));
  return (
    keys.some((key) => key.startsWith('tallycup ')) ||
    [EXPORT_HEADERS.participantId, EXPORT_HEADERS.rounds, EXPORT_HEADERS.seat].every(hasHeader)
  );
}

function createTextGetter({ cells }: CsvHeader): ExportContext['getText'] {
  const keys = cells.map(getHeaderKey);
  const indexes = new Map<ExportColumn, number>();
  for (const column of EXPORT_COLUMNS) {
    const index = keys.indexOf(getHeaderKey(EXPORT_HEADERS[column]));
    if (index < 0) throw new ImportError('missingExportColumn', EXPORT_HEADERS[column]);
    indexes.set(column, index);
  }
  return (row, column) => unescapeFormula(row.cells[indexes.get(column) ?? -1] ?? '');
}

function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new RowError('invalidData');
  return value;
}

function parseDetails(text: string): MatchDetails {
  try {
    return matchDetailsSchema.parse(JSON.parse(text));
  } catch {
    throw new RowError('invalidData');
  }
}

function readPlayer(row: CsvRow, details: MatchDetails, context: ExportContext): ImportedPlayer {
  const { getText, playerNames, playersById } = context;
  const knownPlayer = playersById.get(getText(row, 'playerId'));
  if (knownPlayer) return knownPlayer;
  const id = requireValue(readUuid(getText(row, 'playerId')));
  const name = getText(row, 'player').trim();
  if (name === '') throw new RowError('missingPlayer');
  const player = {
    ...playerNames.registerName(id, name, id),
    color: playerSchema.shape.color.safeParse(getText(row, 'color').trim()).data,
    icon: details.iconsByPlayerId?.[id],
    archived: details.archivedIds.includes(id),
  };
  playersById.set(id, player);
  return player;
}

function readGame(row: CsvRow, details: MatchDetails, context: ExportContext): ExportedGame {
  const { getText, gameNames, gameCache } = context;
  const gameName = getText(row, 'game').trim();
  if (gameName === '') throw new RowError('missingGame');
  const { name } = gameNames.registerName(details.game.id, gameName, details.game.id);
  const cacheKey = JSON.stringify([details.schemaVersion, details.game, details.rules]);
  const game = gameCache.get(cacheKey) ?? createExportedGame(details, name);
  gameCache.set(cacheKey, game);
  return game;
}

function isValidPoints(points: number | null): boolean {
  return points === null || (Number.isInteger(points) && Math.abs(points) <= MAX_RECORDED_TOTAL);
}

function readPoints(row: CsvRow, roundCount: number, context: ExportContext): (number | null)[] {
  const text = context.getText(row, 'rounds');
  // Adding 0 turns -0 into 0.
  const points = text
    .split(ROUND_SEPARATOR)
    .map((cell) => (cell.trim() === '' ? null : Number(cell) + 0));
  if (roundCount === 0 && text.trim() === '') return [];
  if (points.length !== roundCount || !points.every(isValidPoints))
    throw new RowError('invalidScore', text);
  return points;
}

/** A spreadsheet can save the total in the number format of any region. */
function isTextOfTotal(text: string, total: number | null): boolean {
  return (['.', ','] as const).some(
    (separator) => (parseScore(text, separator)?.value ?? null) === total,
  );
}

function readTeam(
  row: CsvRow,
  details: MatchDetails,
  { getText }: ExportContext,
): ImportedTeam | null {
  const id = readUuid(getText(row, 'teamId'));
  if (id === null) return null;
  const name = getText(row, 'team').trim() || undefined;
  return { id, name, archived: details.archivedIds.includes(id) };
}

function readParticipant(
  rows: CsvRow[],
  details: MatchDetails,
  context: ExportContext,
): ExportedSeat {
  const { getText } = context;
  const row = requireValue(rows[0]);
  const points = readPoints(row, details.rounds.length, context);
  const total = sumScores(points);
  const scoreText = getText(row, 'score').trim();
  if (!isTextOfTotal(scoreText, total)) throw new RowError('totalMismatch', scoreText);

  const isWinner = readWinnerFlag(getText(row, 'winner'));
  if (isWinner === null) throw new RowError('invalidWinner', getText(row, 'winner'));
  const team = readTeam(row, details, context);
  const isSide = team !== null || rows.length > 1;
  if (isSide && !isValidTeamSize(rows.length)) throw new RowError('invalidData');

  const id = requireValue(readUuid(getText(row, 'participantId')));
  const isUnnamed = !isSide && details.participants?.[id]?.label !== undefined;
  const players = isUnnamed ? [] : rows.map((memberRow) => readPlayer(memberRow, details, context));
  const playerNames = players.map(({ name }) => name);
  return { participant: { id, players, playerNames, team, total, isWinner }, points };
}

function readMatch(allRows: CsvRow[], context: ExportContext): ImportedMatch {
  const { table, report, getText } = context;
  for (const row of allRows) checkRowWidth(row, table);
  // The other rows only continue the details. Sorting in a spreadsheet can move any of them.
  const rows = allRows.filter((row) => getText(row, 'participantId').trim() !== '');
  const mainRow = rows.find((row) => getText(row, 'details').trim() !== '');
  const detailsText = joinDetailParts(allRows.map((row) => getText(row, 'details')));
  if (!mainRow || detailsText === null) throw new RowError('missingRows');
  const details = parseDetails(detailsText);
  if (rows.length !== details.rowCount)
    throw new RowError(rows.length < details.rowCount ? 'missingRows' : 'repeatedId');

  const getSeat = (row: CsvRow): number => Number(getText(row, 'seat'));
  const rowsBySeat = groupByKey(
    [...rows].sort((first, second) => getSeat(first) - getSeat(second)),
    (row) => getText(row, 'participantId').trim().toLowerCase(),
  );
  if (rowsBySeat.size < MIN_PARTICIPANT_COUNT) throw new RowError('tooFewParticipants');
  const seats = [...rowsBySeat.values()].map((seatRows) =>
    readParticipant(seatRows, details, context),
  );
  const participants = seats.map(({ participant }) => participant);
  const individualCount = participants.filter(({ players }) => players.length === 1).length;
  if (individualCount > 0 && individualCount < participants.length)
    throw new RowError('invalidData');

  const { fields, rules } = readGame(mainRow, details, context);
  const record = createExportedMatch(details, rules, seats, {
    id: requireValue(readUuid(getText(mainRow, 'matchId'))),
    status: getText(mainRow, 'status').trim().toLowerCase(),
    notes: limitNotes(getText(mainRow, 'notes'), report),
  });
  const { id, gameId, startedAt, endedAt, status, notes } = record;
  const archived = details.archivedIds.includes(gameId);
  const game = { ...fields, id: gameId, archived };
  return { id, game, rules, startedAt, endedAt, status, notes, participants, record };
}

export function* readTallycupExport(table: CsvTable): Task<ImportFile> {
  const report = new ImportReport();
  const context: ExportContext = {
    table,
    report,
    playerNames: new NameRegistry(MAX_NAME_LENGTH, report),
    gameNames: new NameRegistry(MAX_GAME_NAME_LENGTH, report),
    playersById: new Map(),
    gameCache: new Map(),
    getText: createTextGetter(table.header),
  };

  const names = new Set<string>();
  const groupsByMatchId = new Map<string, { rowNumber: number; rows: CsvRow[] }>();
  yield* forEachInSteps(table.rows, (row) => {
    const matchId = context.getText(row, 'matchId').trim().toLowerCase();
    const group = groupsByMatchId.get(matchId) ?? { rowNumber: row.rowNumber, rows: [] };
    group.rows.push(row);
    groupsByMatchId.set(matchId, group);
    names.add(context.getText(row, 'player'));
  });
  for (const name of names) context.playerNames.reserveName(name);
  checkMatchCount(groupsByMatchId.size);

  const groups = [...groupsByMatchId.values()];
  const matches = yield* report.readRows(groups, ({ rows }) => readMatch(rows, context));
  return {
    format: 'tallycup',
    matches,
    columns: [],
    questions: NO_QUESTIONS,
    ...report.getEntries(),
  };
}
