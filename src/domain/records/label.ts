import * as z from 'zod';
import { MAX_GAME_NAME_LENGTH } from '../limits';
import { limitLength } from '../textLength';
import { idSchema } from './base';

/** `text` is what the user typed. Without it, `key` names a message in the app's language. */
export const labelSchema = z.object({
  key: idSchema,
  text: z.string().min(1).check(limitLength(MAX_GAME_NAME_LENGTH)).optional(),
});

export type Label = z.infer<typeof labelSchema>;
