import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '../limits';
import { limitLength } from '../textLength';
import { baseRecordSchema, createBaseRecord, idSchema, type EditContext } from './base';

export const teamSchema = baseRecordSchema.extend({
  name: z.string().min(1).check(limitLength(MAX_NAME_LENGTH)),
  /** True if the displayed name follows the members' names. Absent in format 1 and in imports. */
  hasSuggestedName: z.boolean().optional(),
  memberIds: z.array(idSchema).min(MIN_TEAM_SIZE).max(MAX_TEAM_SIZE),
  archived: z.boolean(),
  mergedIntoId: idSchema.nullable(),
});

export type Team = z.infer<typeof teamSchema>;
export type TeamFields = Pick<Team, 'name' | 'hasSuggestedName' | 'memberIds'>;

export function createTeam(
  { name, hasSuggestedName, memberIds }: TeamFields,
  context: EditContext,
): Team {
  return {
    ...createBaseRecord(context),
    name,
    ...(hasSuggestedName !== undefined && { hasSuggestedName }),
    memberIds,
    archived: false,
    mergedIntoId: null,
  };
}
