import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { limitLength } from '../textLength';
import {
  baseRecordSchema,
  createBaseRecord,
  idSchema,
  timestampSchema,
  type EditContext,
  clampTimestamp,
} from './base';

export const playerSchema = baseRecordSchema.extend({
  name: z.string().min(1).check(limitLength(MAX_NAME_LENGTH)),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  icon: idSchema.optional(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  mergedIntoId: idSchema.nullable(),
});

export type Player = z.infer<typeof playerSchema>;
export type PlayerFields = Pick<Player, 'name' | 'color' | 'icon'>;

export function createPlayer({ name, color, icon }: PlayerFields, context: EditContext): Player {
  return {
    ...createBaseRecord(context),
    name,
    color,
    ...(icon && { icon }),
    archived: false,
    createdAt: clampTimestamp(context.now),
    mergedIntoId: null,
  };
}
