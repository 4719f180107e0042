import * as z from 'zod';
import { clampTimestamp, timestampSchema, idSchema } from '../records/base';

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
  // The middle dot is not ASCII, so the file no longer decodes once it is saved in another encoding.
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

// A spreadsheet cuts a cell off at 32,767 characters.
const MAX_PART_LENGTH = 30_000;
const MAX_PART_COUNT = 50;
const PART_PATTERN = /^part (\d+) of (\d+):/;

/** Returns the cells for a match's details: one, or numbered parts if they are too long for one. */
export function splitDetails(text: string): string[] {
  if (text.length <= MAX_PART_LENGTH) return [text];
  const parts = text.match(RegExp(`[^]{1,${MAX_PART_LENGTH}}`, 'gu')) ?? [];
  return parts.map((part, index) => `part ${index + 1} of ${parts.length}:${part}`);
}

/** Takes the details cells of a match's rows in any order. Returns `null` if a part is missing. */
export function joinDetailParts(cells: readonly string[]): string | null {
  const firstCell = cells.find((cell) => cell.trim() !== '') ?? '';
  const partCount = Number(PART_PATTERN.exec(firstCell)?.[2]);
  if (Number.isNaN(partCount) || partCount > MAX_PART_COUNT) return firstCell;
  const parts = Array.from({ length: partCount }, (_, index) =>
    cells.find((cell) => cell.startsWith(`part ${index + 1} of `))?.replace(PART_PATTERN, ''),
  );
  return parts.includes(undefined) ? null : parts.join('');
}

const fieldsSchema = z.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && value !== null,
);

/** A round's `id`, `createdAt` and inputs. Other ids would double the rounds in a merge. */
const roundDetailsSchema = z.tuple([
  idSchema,
  timestampSchema,
  z.looseObject({ scores: z.record(z.string(), fieldsSchema).optional() }).optional(),
]);

// A history has hundreds of thousands of rounds, and without a JIT the schema takes seconds for them.
function isRoundDetails(value: unknown): boolean {
  const [id, createdAt, inputs] = Array.isArray(value) ? (value as unknown[]) : [];
  const isPlain =
    inputs === undefined &&
    typeof id === 'string' &&
    /^[\da-f][\da-f-]{35}$/.test(id) &&
    typeof createdAt === 'number' &&
    Number.isInteger(createdAt) &&
    clampTimestamp(createdAt) === createdAt;
  return isPlain || roundDetailsSchema.safeParse(value).success;
}

/**
 * The JSON in a match's first row: what a spreadsheet would reformat, or has no column for. Its
 * record fields are of `schemaVersion`, so they are validated only after their migration.
 */
export const matchDetailsSchema = z.object({
  schemaVersion: z.int().default(1),
  rowCount: z.int(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  isWinnerManual: z.boolean(),
  isForfeit: z.boolean(),
  rules: fieldsSchema,
  /** The game's other fields are beside `id`. `rules` is absent if equal to the match's. */
  game: z.looseObject({ id: z.guid(), rules: fieldsSchema.optional() }),
  archivedIds: z.array(z.string()),
  iconsByPlayerId: z.record(z.string(), idSchema).optional(),
  /** The match's remaining fields, and each participant's by id. Version 1 has neither. */
  match: fieldsSchema.optional(),
  participants: z.record(z.string(), fieldsSchema).optional(),
  rounds: z.custom<z.infer<typeof roundDetailsSchema>[]>(
    (value) => Array.isArray(value) && value.every(isRoundDetails),
  ),
});

export type MatchDetails = z.infer<typeof matchDetailsSchema>;
