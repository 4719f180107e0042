import * as z from 'zod';
import { baseRecordSchema, idSchema, timestampSchema } from '../records/base';
import { COLLECTION_NAMES } from '../records/collections';

export const MAX_BACKUP_COUNT = 10;
/** The server's limit for one call. The client waits slightly longer. */
export const FUNCTION_TIMEOUT_SECONDS = 300;

export const backupSummarySchema = baseRecordSchema.extend({
  schemaVersion: z.int(),
  createdAt: timestampSchema,
  /** Of the gzipped payload. */
  sizeBytes: z.int(),
  kind: z.enum(['manual', 'pre_restore']),
  /** Excludes deleted records. */
  recordCounts: z.record(z.enum(COLLECTION_NAMES), z.int()),
});

/** A retry of a restore carries the `requestId` of the first attempt. */
export const restoreRequestSchema = z.object({ backupId: idSchema, requestId: idSchema });

/** The `details` of an error that a function raises on purpose. */
export const functionErrorSchema = z.object({
  reason: z.enum([
    'sessionExpired',
    'recentSignInRequired',
    'backupNotFound',
    'backupUnreadable',
    'newerSchemaVersion',
    'deletionPending',
  ]),
});

export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type RestoreRequest = z.infer<typeof restoreRequestSchema>;
export type FunctionErrorReason = z.infer<typeof functionErrorSchema>['reason'];
