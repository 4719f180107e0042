import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '../limits';
import { collapseWhitespace, getDuplicateKey } from '../names';
import { playerSchema, type Player, type PlayerFields } from '../records/player';
import type { Team, TeamFields } from '../records/team';
import { limitLength } from '../textLength';
import { listCanonicalRecords, type Roster } from './roster';

// The messages are translation keys.
function createNameSchema(
  kind: 'player' | 'team',
  recordsById: ReadonlyMap<string, Player | Team>,
  editedRecord: Player | Team | undefined,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, 'validation.nameRequired')
    .check(limitLength(MAX_NAME_LENGTH, 'roster.validation.nameTooLong'))
    .superRefine((name, context) => {
      // Two offline devices can create the same name, and both records must stay editable.
      if (editedRecord && getDuplicateKey(editedRecord.name) === getDuplicateKey(name)) return;
      const duplicate = listCanonicalRecords(recordsById).find(
        (record) => !record.deleted && getDuplicateKey(record.name) === getDuplicateKey(name),
      );
      if (!duplicate) return;
      const state = duplicate.archived ? 'Archived' : 'Taken';
      context.addIssue(`roster.validation.${kind}Name${state}`);
    });
}

export function createPlayerFormSchema(
  roster: Roster,
  player?: Player,
): z.ZodType<PlayerFields, PlayerFields> {
  return z.object({
    name: createNameSchema('player', roster.playersById, player),
    color: playerSchema.shape.color,
    // The form holds the empty string for no icon.
    icon: z
      .string()
      .optional()
      .overwrite((icon) => (icon === '' ? undefined : icon)),
  });
}

export function createTeamFormSchema(
  roster: Roster,
  team?: Team,
): z.ZodType<TeamFields, TeamFields> {
  return z.object({
    name: createNameSchema('team', roster.teamsById, team),
    memberIds: z
      .array(z.string())
      .min(MIN_TEAM_SIZE, 'roster.validation.teamSize')
      .max(MAX_TEAM_SIZE, 'roster.validation.teamSize'),
  });
}
