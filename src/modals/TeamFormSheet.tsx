import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { Column } from '../components/layout';
import { Notice } from '../components/Notice';
import { FieldError } from '../components/TextField';
import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '../domain/limits';
import type { Player, PlayerFields } from '../domain/records/player';
import type { Team, TeamFields } from '../domain/records/team';
import { pickChangedFields } from '../domain/roster/formChanges';
import { createTeamFormSchema } from '../domain/roster/formSchemas';
import { resolveId, type Roster } from '../domain/roster/roster';
import { findTeamByMembers, suggestTeamName } from '../domain/roster/teamLineup';
import { translate, translateFormError } from '../translations/translate';
import { FormSheet } from './FormSheet';
import { MemberChips } from './MemberChips';
import type { MenuItem } from './MenuSheet';
import { PlayerFormSheet } from './PlayerFormSheet';
import { useSingleCall } from './useSingleCall';

interface TeamFormSheetProps {
  roster: Roster;
  /** The team to edit; absent for a new one. */
  team?: Team;
  /** Buttons below the fields, such as Archive. */
  actions?: readonly MenuItem[];
  onCreatePlayer: (fields: PlayerFields) => Player;
  /** Returns why the team cannot have `memberIds`, which prevents saving. */
  findMembersError?: (memberIds: string[]) => string | undefined;
  /** `changes` holds only the fields that the user changed. */
  onSave: (fields: TeamFields, changes: Partial<TeamFields>) => void;
  /** If given, picking the members of an existing team uses that team instead of saving another. */
  onReuse?: (team: Team) => void;
  /** Also called before `onSave`, `onReuse` and an action. */
  onClose: () => void;
}

export function TeamFormSheet({
  roster,
  team,
  actions,
  onCreatePlayer,
  findMembersError,
  onSave,
  onReuse,
  onClose,
}: TeamFormSheetProps): ReactElement {
  const [isAddingPlayer, setIsAddingPlayer] = useState(false);
  // A sync can change `team` while the form is open.
  const [initialFields] = useState(() => ({
    name: team?.name ?? '',
    memberIds: [...new Set(team?.memberIds.map((id) => resolveId(roster, id)))],
  }));
  const [hadSuggestedName] = useState(!!team && roster.suggestedNameTeamIds.has(team.id));
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(createTeamFormSchema(roster, team && { ...team, ...initialFields })),
    defaultValues: initialFields,
  });
  const {
    field: { value: memberIds, onChange: setMemberIds },
    fieldState,
  } = useController({ control, name: 'memberIds' });

  // The name field follows the members until the user types another name.
  const suggestedName =
    memberIds.length >= MIN_TEAM_SIZE ? suggestTeamName(roster, memberIds, team?.id) : '';
  const lastSuggestedName = useRef(hadSuggestedName ? initialFields.name : '');
  useEffect(() => {
    if (getValues('name') !== lastSuggestedName.current) return;
    lastSuggestedName.current = suggestedName;
    setValue('name', suggestedName, { shouldValidate: suggestedName !== '' });
  }, [suggestedName, getValues, setValue]);

  const existingTeam = findTeamByMembers(roster, memberIds);
  const reusedTeam = onReuse && existingTeam;

  const closeAndRun = useSingleCall((action: () => void) => {
    onClose();
    action();
  });
  const membersError = findMembersError?.(memberIds);

  function saveTeam(fields: TeamFields): void {
    if (membersError) return;
    const hasSuggestedName = fields.name === suggestedName;
    const { name, ...otherChanges } = pickChangedFields<TeamFields>(initialFields, fields);
    // A suggested name that changed with the members does not count as a rename.
    const isRenamed = name !== undefined && !(hasSuggestedName && hadSuggestedName);
    const changes = isRenamed ? { ...otherChanges, name, hasSuggestedName } : otherChanges;
    closeAndRun(() => onSave({ ...fields, hasSuggestedName }, changes));
  }
  const submitForm = (): void => void handleSubmit(saveTeam)();

  return (
    <>
      <FormSheet
        title={translate(team ? 'roster.editTeam' : 'roster.newTeam')}
        isDirty={formState.isDirty}
        actions={actions}
        onClose={onClose}
        footer={
          reusedTeam ? (
            <Button
              label={translate('roster.useTeam')}
              onPress={() => closeAndRun(() => onReuse(reusedTeam))}
            />
          ) : (
            <Button label={translate('roster.saveTeam')} onPress={submitForm} />
          )
        }
      >
        <Column>
          <AppText variant="label">
            {translate('roster.members', { count: memberIds.length })}
          </AppText>
          <MemberChips
            roster={roster}
            memberIds={memberIds}
            onChange={setMemberIds}
            onAddPlayer={() => setIsAddingPlayer(true)}
          />
          <FieldError message={membersError ?? translateFormError(fieldState.error)} />
        </Column>
        {existingTeam && existingTeam.id !== team?.id && (
          <Notice
            tone="info"
            message={translate('roster.sameMembers', { name: existingTeam.name })}
          />
        )}
        {!reusedTeam && (
          <FormTextField
            control={control}
            name="name"
            label={translate('roster.teamName')}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        )}
      </FormSheet>
      {isAddingPlayer && (
        <PlayerFormSheet
          roster={roster}
          canAddAnother={memberIds.length + 1 < MAX_TEAM_SIZE}
          onSave={(fields) => setMemberIds([...memberIds, onCreatePlayer(fields).id])}
          onClose={() => setIsAddingPlayer(false)}
        />
      )}
    </>
  );
}
