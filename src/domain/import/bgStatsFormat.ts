// The parts of a BG Stats export that an import reads.
import * as z from 'zod';
import { ImportError, MAX_JSON_LIST_LENGTH, MAX_JSON_VALUE_COUNT } from './importError';

const MAX_DURATION_MINUTES = 366 * 24 * 60;
// Bounds the cost of validating one play.
const MAX_SCORE_COUNT = 500;

// Single transforms, because unions and pipes take most of the reading time without a JIT.
const textSchema = z.transform((value: unknown, context) => {
  if (typeof value === 'string' || typeof value === 'number') return String(value).trim();
  if (value !== null && value !== undefined) context.issues.push({ code: 'custom', input: value });
  return '';
});
const orderSchema = z.transform((value: unknown) => (typeof value === 'number' ? value : 0));
const flagSchema = z.literal([true, false, 0, 1, null]).optional();
export const entitySchema = z.object({
  id: textSchema,
  uuid: textSchema,
  name: textSchema,
  highestWins: flagSchema,
});
const listSchema = z.custom<unknown[]>(Array.isArray);
export const playSchema = z.object({
  uuid: textSchema,
  gameRefId: textSchema,
  playDate: textSchema,
  durationMin: z.coerce.number().min(0).max(MAX_DURATION_MINUTES).catch(0),
  ignored: flagSchema,
  usesTeams: flagSchema,
  comments: textSchema,
  playerScores: listSchema
    .refine(({ length }) => length <= MAX_SCORE_COUNT)
    .pipe(
      z.array(
        z.object({
          playerRefId: textSchema,
          score: textSchema,
          winner: flagSchema,
          team: textSchema,
          anonymousName: textSchema,
          seatOrder: orderSchema,
        }),
      ),
    )
    .default([]),
});
const exportSchema = z.object({ players: listSchema, games: listSchema, plays: listSchema });

export type BgStatsEntity = z.infer<typeof entitySchema>;
export type Play = z.infer<typeof playSchema>;

/** `JSON.parse` needs up to 50 times the text's size, so the values are counted before it runs. */
function checkValueCount(text: string): void {
  let valueCount = 0;
  for (const character of '[{,') {
    for (
      let index = text.indexOf(character);
      index >= 0;
      index = text.indexOf(character, index + 1)
    )
      if (++valueCount > MAX_JSON_VALUE_COUNT) throw new ImportError('tooManyValues');
  }
}

export function parseExport(text: string): z.infer<typeof exportSchema> {
  checkValueCount(text);
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ImportError('invalidJson');
  }
  const { data } = exportSchema.safeParse(json);
  if (!data) throw new ImportError('notBgStats');
  if (Math.max(data.players.length, data.games.length) > MAX_JSON_LIST_LENGTH)
    throw new ImportError('tooManyValues');
  return data;
}
