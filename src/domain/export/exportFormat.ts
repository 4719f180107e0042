import * as z from 'zod';
import { timestampSchema } from '../records/base';
import { gameRulesSchema, gameSchema } from '../records/game';

/** The headers of an export, in column order. Changing one makes older exports unreadable. */
export const EXPORT_HEADERS = {
  date: 'Date',
  game: 'Game',
  player: 'Player',
  team: 'Team',
  score: 'Score',
  winner: 'Winner',
  status: 'Status',
  rounds: 'Rounds',
  notes: 'Notes',
  seat: 'Seat',
  color: 'Colour',
  matchId: 'Match ID',
  participantId: 'Participant ID',
  playerId: 'Player ID',
  teamId: 'Team ID',
  // The middle dot is not ASCII, so this header is only intact in a file that is still UTF-8.
  details: 'Tallycup · details',
} as const;

export type ExportColumn = keyof typeof EXPORT_HEADERS;

export const EXPORT_COLUMNS = Object.keys(EXPORT_HEADERS) as ExportColumn[];

/** Neither a comma nor a space, which a spreadsheet would read as part of one number. */
export const ROUND_SEPARATOR = '|';

/** Text that gets a leading apostrophe. Existing ones are included, so the escape is reversible. */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** The JSON in a match's first row: what a spreadsheet would reformat, or has no column for. */
export const matchDetailsSchema = z.object({
  rowCount: z.int(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  isWinnerManual: z.boolean(),
  isForfeit: z.boolean(),
  rules: gameRulesSchema,
  game: gameSchema.pick({ kind: true, teamsAllowed: true }).extend({
    id: z.guid(),
    /** Absent if equal to the match's rules. */
    rules: gameRulesSchema.optional(),
  }),
  archivedIds: z.array(z.string()),
  /** Each round's `id` and `createdAt`. Other ids would double the rounds in a sync merge. */
  rounds: z.array(z.tuple([z.guid(), timestampSchema])),
});

export type MatchDetails = z.infer<typeof matchDetailsSchema>;
