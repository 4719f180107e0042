import * as z from 'zod';
import { baseRecordSchema, idSchema, timestampSchema } from '../records/base';

export const backupSummarySchema = baseRecordSchema.extend({
  createdAt: timestampSchema,
  sizeBytes: z.int(),
  kind: z.enum(['manual', 'pre_restore']),
});

export const restoreRequestSchema = z.object({ backupId: idSchema, requestId: idSchema });

export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type RestoreRequest = z.infer<typeof restoreRequestSchema>;
