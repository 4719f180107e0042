import * as z from 'zod';

export const SCHEMA_VERSION = 2;

// History is stored by month, under names that sort correctly only with a four-digit year.
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** The timestamps of a record, a round or a participant. `parts.ts` reads and writes them. */
export const versionedSchema = z.object({
  /** By part name, for the parts that were edited. */
  editedAt: z.record(z.string(), timestampSchema).optional(),
  /** The timestamp of the other parts: the creation, or the last edit under format 1. 0 if absent. */
  baseUpdatedAt: timestampSchema.optional(),
});

export const baseRecordSchema = versionedSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** The latest edit of any part. */
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export type Versioned = z.infer<typeof versionedSchema>;
export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** The impure inputs of record creation, passed in so that the domain stays pure. */
export interface EditContext {
  ownerId: string;
  now: number;
  createId: () => string;
}

/** A device's clock can be outside the range of `timestampSchema`. */
export function clampTimestamp(time: number): number {
  return Math.min(MAX_TIMESTAMP, Math.max(0, time));
}

export function createBaseRecord({ ownerId, now, createId }: EditContext): BaseRecord {
  const updatedAt = clampTimestamp(now);
  return {
    id: createId(),
    ownerId,
    schemaVersion: SCHEMA_VERSION,
    updatedAt,
    ...(updatedAt > 0 && { baseUpdatedAt: updatedAt }),
    deleted: false,
  };
}

/** An edit must outrank the version that it replaces, even when the clock is behind. */
export function getNextTimestamp(previous: number, now: number): number {
  return clampTimestamp(Math.max(now, previous + 1));
}
