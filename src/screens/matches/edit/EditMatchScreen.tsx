import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { HeaderIconButton } from '../../../components/IconButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { FieldError, TextField } from '../../../components/TextField';
import { AppScreen } from '../../../containers/AppScreen';
import { DiscardGuard } from '../../../containers/DiscardGuard';
import { usesRoundLimit } from '../../../domain/scoring';
import { formatDate, joinDetails } from '../../../formatters/format';
import { countNamedRounds } from '../../../formatters/matchText';
import { useSingleCall } from '../../../modals/useSingleCall';
import { useAppNavigation, type StackScreenProps } from '../../../navigation/routes';
import { translate } from '../../../translations/translate';
import { MatchLoader, type MatchView } from '../MatchLoader';
import { LimitFields } from '../new/LimitFields';
import { useMatchEdit } from '../useMatchEdit';
import { LineupSection } from './LineupSection';
import { useMatchDraft } from './useMatchDraft';

function EditMatch({ view: { match, gameName } }: { view: MatchView }): ReactElement {
  const navigation = useAppNavigation();
  const saveEdit = useMatchEdit(match.id);
  const draft = useMatchDraft(match);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const isActive = match.status === 'active';
  const { winRule } = match.ruleSnapshot;
  const roundCount = countNamedRounds(match);
  const isErrorVisible = status === 'rejected' && !draft.isValid;

  // Navigates after the render that disables `DiscardGuard`, which would block `goBack`.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  const saveDraft = useSingleCall(() => {
    saveEdit(draft.applyDraft, translate('matches.edit.saved'));
    setStatus('saved');
  });

  return (
    <AppScreen
      title={translate('matches.edit.title')}
      subtitle={joinDetails(
        gameName,
        !isActive && formatDate(match.startedAt),
        isActive && roundCount > 0 && translate('matches.edit.afterRound', { number: roundCount }),
      )}
      actions={
        <HeaderIconButton
          icon="undo-variant"
          accessibilityLabel={translate('matches.edit.undo')}
          isDisabled={!draft.undoEdit}
          onPress={() => draft.undoEdit?.()}
        />
      }
      footer={
        <>
          <FieldError message={isErrorVisible ? translate('matches.edit.invalid') : undefined} />
          <Button
            label={translate('matches.edit.save')}
            onPress={() => (draft.isValid ? saveDraft() : setStatus('rejected'))}
          />
        </>
      }
    >
      <ScrollContent>
        <LineupSection match={draft.preview} onEdit={draft.addEdit} />
        <Section title={translate('matches.edit.thisMatch')}>
          {isActive && usesRoundLimit(winRule) && (
            <LimitFields
              winRule={winRule}
              texts={draft.limitTexts}
              errors={draft.limitErrors}
              onChange={draft.changeLimits}
            />
          )}
          <TextField
            label={translate('matches.detail.notes')}
            multiline
            value={draft.notes}
            error={draft.areNotesTooLong ? translate('matches.detail.notesTooLong') : undefined}
            onChangeText={draft.changeNotes}
          />
        </Section>
      </ScrollContent>
      <DiscardGuard isDirty={draft.isDirty && status !== 'saved'} />
    </AppScreen>
  );
}

export function EditMatchScreen({ route }: StackScreenProps<'EditMatch'>): ReactElement {
  return (
    <MatchLoader matchId={route.params.matchId}>{(view) => <EditMatch view={view} />}</MatchLoader>
  );
}
