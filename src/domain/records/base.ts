import * as z from 'zod';

export const SCHEMA_VERSION = 1;

// History is stored by month, under names that sort correctly only with a four-digit year.
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const baseRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  schemaVersion: z.literal(SCHEMA_VERSION),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** The impure inputs of record creation, passed in so that the domain stays pure. */
export interface EditContext {
  ownerId: string;
  now: number;
  createId: () => string;
}

export function createBaseRecord({ ownerId, now, createId }: EditContext): BaseRecord {
  return { id: createId(), ownerId, schemaVersion: SCHEMA_VERSION, updatedAt: now, deleted: false };
}

/** An edit must outrank the version that it replaces, even when the clock is behind. */
export function getNextTimestamp(previous: number, now: number): number {
  return Math.max(now, previous + 1);
}

export function editRecord<T extends BaseRecord>(
  record: T,
  changes: NoInfer<Partial<T>>,
  now: number,
): T {
  return { ...record, ...changes, updatedAt: getNextTimestamp(record.updatedAt, now) };
}
