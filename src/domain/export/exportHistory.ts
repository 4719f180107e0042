import dayjs from 'dayjs';
import Papa from 'papaparse';
import { getGameAliases } from '../games/gameMerges';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MATCH_COUNT } from '../import/importError';
import { compareNewestFirst } from '../match/results';
import type { RecordSet } from '../records/collections';
import { type Game } from '../records/game';
import { type Match, getCountedRounds } from '../records/match';
import { getProfile, getMatchProfiles } from '../roster/profiles';
import { createRoster, type Roster, resolveId } from '../roster/roster';
import { forEachInSteps, type Task } from '../task';
import {
  EXPORT_COLUMNS,
  EXPORT_HEADERS,
  FORMULA_PATTERN,
  ROUND_SEPARATOR,
  splitDetails,
  type ExportColumn,
} from './exportFormat';
import { createMatchDetails } from './matchDetails';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

type ExportRow = Partial<Record<ExportColumn, string | number | null>>;

interface ExportOptions {
  delimiter?: ',' | ';';
  maxBytes?: number;
  maxMatchCount?: number;
}

/** Returns one row per player, or one for a side without players. Members repeat their side's score. */
function createRows(match: Match, game: Game | undefined, roster: Roster): ExportRow[] {
  const date = dayjs(match.startedAt).format('YYYY-MM-DD HH:mm');
  const rounds = getCountedRounds(match);
  const profiles = getMatchProfiles(roster, match);
  const rows = match.participants.flatMap((participant) => {
    const { key, playerId, teamId, memberIds, seat, finalTotal } = participant;
    const side = playerId === null ? profiles[seat] : undefined;
    const points = rounds.map((round) => round.scores[key]?.points ?? null);
    const players = (playerId === null ? memberIds : [playerId]).map((id) =>
      getProfile(roster, id),
    );
    return (players.length > 0 ? players : [undefined]).map((player): ExportRow => ({
      date,
      game: game?.name ?? '?',
      player: player?.name ?? null,
      team: side?.name ?? null,
      score: finalTotal,
      winner: match.winnerParticipantIds.includes(participant.id) ? 'yes' : 'no',
      status: match.status,
      rounds: points.length > 1 ? points.join(` ${ROUND_SEPARATOR} `) : finalTotal,
      seat: seat + 1,
      color: player?.color ?? null,
      matchId: match.id,
      participantId: participant.id,
      playerId: player?.id ?? null,
      teamId: teamId && resolveId(roster, teamId),
    }));
  });
  const [details, ...laterParts] = splitDetails(
    JSON.stringify(createMatchDetails(match, game, roster, rows.length)),
  );
  return [
    ...rows.map((row, index) => (index === 0 ? { ...row, notes: match.notes, details } : row)),
    ...laterParts.map((part) => ({ date, matchId: match.id, details: part })),
  ];
}

/**
 * Returns the text of a CSV file with every match, newest first. A history past the import limits
 * is split over several files, and an empty one gives none.
 */
export function* exportHistory(
  records: RecordSet,
  {
    delimiter = ',',
    maxBytes = MAX_IMPORT_BYTES,
    maxMatchCount = MAX_IMPORT_MATCH_COUNT,
  }: ExportOptions = {},
): Task<string[]> {
  const roster = createRoster(records.players, records.teams);
  const gamesById = new Map(records.games.map((game) => [game.id, game]));
  const gameAliases = getGameAliases(records.games);
  const matches = records.matches.filter((match) => !match.deleted).sort(compareNewestFirst);

  const formatRows = (rows: ExportRow[]): string =>
    Papa.unparse(rows, {
      columns: EXPORT_COLUMNS,
      header: false,
      delimiter,
      newline: LINE_ENDING,
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet that splits at another delimiter must not find a formula inside a cell.
      quotes: (value: unknown) => typeof value === 'string' && /[,;\t]/.test(value),
    }) + LINE_ENDING;
  const header = BYTE_ORDER_MARK + formatRows([EXPORT_HEADERS]);
  const textEncoder = new TextEncoder();
  const headerBytes = textEncoder.encode(header).length;

  const files: { matchTexts: string[]; sizeBytes: number }[] = [];
  yield* forEachInSteps(matches, (match) => {
    const game = gamesById.get(gameAliases[match.gameId] ?? match.gameId);
    const text = formatRows(createRows(match, game, roster));
    const sizeBytes = textEncoder.encode(text).length;
    const file = files.at(-1);
    if (file && file.matchTexts.length < maxMatchCount && file.sizeBytes + sizeBytes <= maxBytes) {
      file.matchTexts.push(text);
      file.sizeBytes += sizeBytes;
    } else {
      files.push({ matchTexts: [text], sizeBytes: headerBytes + sizeBytes });
    }
  });
  return files.map(({ matchTexts }) => header + matchTexts.join(''));
}
