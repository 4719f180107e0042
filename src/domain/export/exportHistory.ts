import dayjs from 'dayjs';
import Papa from 'papaparse';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MATCH_COUNT } from '../import/importError';
import { compareNewestFirst } from '../match/results';
import type { RecordSet } from '../records/collections';
import { copyRules, type Game } from '../records/game';
import { getPlayedRounds, type Match } from '../records/match';
import { getProfile } from '../roster/profiles';
import { createRoster, type Roster } from '../roster/roster';
import { forEachInSteps, type Task } from '../task';
import {
  EXPORT_COLUMNS,
  EXPORT_HEADERS,
  FORMULA_PATTERN,
  ROUND_SEPARATOR,
  type ExportColumn,
  type MatchDetails,
} from './exportFormat';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

type ExportRow = Record<ExportColumn, string | number | null>;

interface ExportOptions {
  delimiter?: ',' | ';';
  maxBytes?: number;
  maxMatchCount?: number;
}

function createDetails(match: Match, game: Game | undefined, roster: Roster): MatchDetails {
  const { startedAt, endedAt, isWinnerManual, isForfeit, ruleSnapshot } = match;
  const playerIds = match.participants.flatMap(({ playerId, memberIds }) => playerId ?? memberIds);
  const referencedRecords = [
    game,
    ...playerIds.map((id) => roster.playersById.get(id)),
    ...match.participants.map(({ teamId }) => roster.teamsById.get(teamId ?? '')),
  ];
  const gameRules = copyRules(game ?? ruleSnapshot);
  return {
    rowCount: playerIds.length,
    startedAt,
    endedAt,
    isWinnerManual,
    isForfeit,
    rules: ruleSnapshot,
    game: {
      id: match.gameId,
      kind: game?.kind ?? 'custom',
      teamsAllowed: game?.teamsAllowed ?? true,
      rules: JSON.stringify(gameRules) === JSON.stringify(ruleSnapshot) ? undefined : gameRules,
    },
    archivedIds: referencedRecords.flatMap((record) =>
      record && (record.archived || record.deleted) ? [record.id] : [],
    ),
    rounds: getPlayedRounds(match).map(({ id, createdAt }) => [id, createdAt]),
  };
}

/** Returns one row per player. The members of a team repeat its score. */
function createRows(match: Match, game: Game | undefined, roster: Roster): ExportRow[] {
  const date = dayjs(match.startedAt).format('YYYY-MM-DD HH:mm');
  const rounds = getPlayedRounds(match);
  const rows = match.participants.flatMap((participant) => {
    const { playerId, teamId, memberIds, seat, finalTotal } = participant;
    const team = teamId === null ? null : getProfile(roster, teamId);
    const points = rounds.map((round) => round.points[seat] ?? null);
    return (playerId === null ? memberIds : [playerId]).map((id): ExportRow => {
      const player = getProfile(roster, id);
      return {
        date,
        game: game?.name ?? '?',
        player: player.name,
        team: team?.name ?? null,
        score: finalTotal,
        winner: match.winnerParticipantIds.includes(participant.id) ? 'yes' : 'no',
        status: match.status,
        rounds: points.length > 1 ? points.join(` ${ROUND_SEPARATOR} `) : finalTotal,
        notes: null,
        seat: seat + 1,
        color: player.color,
        matchId: match.id,
        participantId: participant.id,
        playerId: player.id,
        teamId: team?.id ?? null,
        details: null,
      };
    });
  });
  const details = JSON.stringify(createDetails(match, game, roster));
  return rows.map((row, index) => (index === 0 ? { ...row, notes: match.notes, details } : row));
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
    const text = formatRows(createRows(match, gamesById.get(match.gameId), roster));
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
