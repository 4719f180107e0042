import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import type { Round } from '../records/round';
import { createEntryScore, getScoreEntry } from './keypadEntry';

const entrySchema = z.object({ text: z.string(), isPhaseMade: z.boolean() });
const entriesSchema = z.record(z.string(), entrySchema);

/** By round id. `savedEntries` is what the round held when `edits` were typed. */
export const roundDraftsSchema = z.record(
  z.string(),
  z.object({ edits: entriesSchema, savedEntries: entriesSchema }),
);

export type Entry = z.infer<typeof entrySchema>;
/** By participant key. */
export type Entries = z.infer<typeof entriesSchema>;
export type RoundDrafts = z.infer<typeof roundDraftsSchema>;
export type RoundDraft = RoundDrafts[string];

export const BLANK_ENTRY: Entry = { text: '', isPhaseMade: false };

function mapValues<From, To>(
  values: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, convert(value)]));
}

export function getSavedEntries(round: Round | undefined): Entries {
  return mapValues(round?.scores ?? {}, (score) => ({
    text: getScoreEntry(score),
    isPhaseMade: score.isPhaseMade ?? false,
  }));
}

/** Drops each edit of a score that has changed since, by an undo or on another device. */
export function getCurrentEdits(draft: RoundDraft | undefined, savedEntries: Entries): Entries {
  const edits = Object.entries(draft?.edits ?? {});
  return Object.fromEntries(
    edits.filter(([key]) => isEqual(draft?.savedEntries[key], savedEntries[key])),
  );
}

export function createEntryScores(entries: Entries): Round['scores'] {
  return mapValues(entries, ({ text, isPhaseMade }) => ({
    ...createEntryScore(text),
    ...(isPhaseMade && { isPhaseMade }),
  }));
}
