import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { FieldError, TextField } from '../../../components/TextField';
import {
  hasTeamLine,
  parseEntrantLines,
  type EntrantLine,
} from '../../../domain/championship/entrantLines';
import { MAX_STORED_ENTRANT_COUNT } from '../../../domain/records/championship';
import type { MatchMode } from '../../../domain/records/match';
import { formatNameList, joinDetails } from '../../../formatters/format';
import { FormSheet } from '../../../modals/FormSheet';
import { useSingleCall } from '../../../modals/useSingleCall';
import { ensureEntrants } from '../../../store/championships/entrantThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectResolvedRoster } from '../../../store/roster/rosterSelectors';
import { translate } from '../../../translations/translate';

function listNewNames({ members }: EntrantLine): string[] {
  return members.filter(({ id }) => id === undefined).map(({ name }) => name);
}

function LinePreview({ line }: { line: EntrantLine }): ReactElement {
  const { text, id, members, isEntered, problem } = line;
  if (problem) {
    return (
      <ListRow
        title={text}
        titleColor="errorText"
        subtitle={translate(`championships.names.problems.${problem}`)}
        trailing={<Icon name="alert-circle-outline" color="errorText" />}
      />
    );
  }
  const newNames = members.length > 1 ? listNewNames(line) : [];
  const values = { count: newNames.length, names: formatNameList(newNames) };
  const knownKey = isEntered ? 'entered' : 'known';
  return (
    <ListRow
      title={text}
      subtitle={
        newNames.length > 0 ? translate('championships.names.newPlayers', values) : undefined
      }
      trailing={
        <Badge
          tone={id === undefined ? 'success' : 'neutral'}
          label={translate(`championships.names.${id === undefined ? 'new' : knownKey}`)}
        />
      }
    />
  );
}

interface NameListSheetProps {
  mode: MatchMode;
  /** Lets a list of pairs switch from players to teams. */
  canSwitchToTeams?: boolean;
  enteredIds: readonly string[];
  /** The subset of `enteredIds` whose players cannot be in another team. Defaults to all. */
  playingIds?: readonly string[];
  /** The maximum number of entrants to add. */
  maxCount: number;
  onAdd: (entrantIds: string[], mode: MatchMode) => void;
  /** Also called before `onAdd`. */
  onClose: () => void;
}

/** Takes one entrant per line, previews which are new, and creates those. */
export function NameListSheet({
  mode: initialMode,
  canSwitchToTeams = false,
  enteredIds,
  playingIds,
  maxCount,
  onAdd,
  onClose,
}: NameListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const roster = useAppSelector(selectResolvedRoster);
  const [text, setText] = useState('');
  const [hasTriedToAdd, setHasTriedToAdd] = useState(false);
  const mode = canSwitchToTeams && hasTeamLine(text, roster) ? 'teams' : initialMode;
  const lines = parseEntrantLines(text, mode, roster, enteredIds, playingIds);
  const invalidLines = lines.filter(({ problem }) => problem);
  const validLines = lines.filter(({ problem }) => !problem);
  const addedLines = validLines.filter(({ isEntered }) => !isEntered);
  const newCountsText = joinDetails(
    mode === 'teams' &&
      translate('championships.names.newTeamCount', {
        count: addedLines.filter(({ id }) => id === undefined).length,
      }),
    translate('championships.names.newPlayerCount', {
      count: addedLines.flatMap(listNewNames).length,
    }),
  );

  function findError(): string | undefined {
    if (invalidLines.length > 0) return translate('championships.names.fixLines');
    if (addedLines.length === 0) return translate('championships.names.empty');
    if (addedLines.length <= maxCount) return undefined;
    return translate('championships.names.tooMany', { count: maxCount });
  }

  const addEntrants = useSingleCall(() => {
    onClose();
    onAdd(dispatch(ensureEntrants(addedLines)), mode);
  });

  function submitLines(): void {
    setHasTriedToAdd(true);
    if (!findError()) addEntrants();
  }

  return (
    <FormSheet
      title={translate('championships.names.open')}
      isDirty={lines.length > 0}
      onClose={onClose}
      footer={
        <>
          <FieldError message={hasTriedToAdd ? findError() : undefined} />
          <Button
            label={
              addedLines.length > 0
                ? translate(`championships.names.add.${mode}`, { count: addedLines.length })
                : translate('championships.names.addNone')
            }
            onPress={submitLines}
          />
        </>
      }
    >
      <TextField
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={translate('championships.names.label')}
        placeholder={translate(`championships.names.placeholder.${mode}`)}
        hint={
          mode === 'teams' || canSwitchToTeams ? translate('championships.names.hint') : undefined
        }
        value={text}
        onChangeText={setText}
      />
      {lines.length > 0 && (
        <>
          <AppText role="heading" variant="label">
            {newCountsText}
          </AppText>
          <ListCard>
            {[...invalidLines, ...validLines]
              .slice(0, MAX_STORED_ENTRANT_COUNT)
              .map((line, index) => (
                <LinePreview key={index} line={line} />
              ))}
          </ListCard>
        </>
      )}
    </FormSheet>
  );
}
