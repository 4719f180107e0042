import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { useShowToast } from '../../components/Toast';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import {
  createGameForm,
  gameFormSchema,
  isOpenEnded,
  type GameForm,
} from '../../domain/games/gameForm';
import { GAME_TEMPLATES } from '../../domain/games/templates';
import { MAX_GAME_NAME_LENGTH } from '../../domain/limits';
import { createUniqueName, getNameKey } from '../../domain/names';
import { DEFAULT_RULES, type GameFields } from '../../domain/records/game';
import { ActionButtons } from '../../modals/ActionButtons';
import { useSingleCall } from '../../modals/useSingleCall';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { ensureGameRecord } from '../../store/records/recordThunks';
import { selectListedRecords, selectUsage } from '../../store/roster/rosterSelectors';
import { addGame, updateRecord } from '../../store/roster/rosterThunks';
import type { RootState } from '../../store/types';
import { translate } from '../../translations/translate';
import { AppScreen } from '../../containers/AppScreen';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { useStatusActions } from '../../containers/useStatusActions';
import { KindField } from './KindField';
import { MoreRulesFields } from './MoreRulesFields';
import { RoundFields } from './RoundFields';
import { WinRuleFields } from './WinRuleFields';

const NEW_GAME: GameFields = {
  ...DEFAULT_RULES,
  name: '',
  kind: 'custom',
  teamsAllowed: true,
  targetScore: 100,
};

function selectInitialFields(state: RootState, params: StackParams['GameEditor']): GameFields {
  // A listed game shadows the template that it was copied from.
  const games = [...selectListedRecords(state).games, ...GAME_TEMPLATES];
  const source = games.find(({ id }) => id === (params?.gameId ?? params?.duplicateOfId));
  if (!source) return NEW_GAME;
  if (params?.gameId) return source;
  const takenKeys = new Set(games.map(({ name }) => getNameKey(name)));
  return { ...source, name: createUniqueName(source.name, takenKeys, MAX_GAME_NAME_LENGTH) };
}

function hasMoreRules(game: GameFields): boolean {
  return (
    isOpenEnded(game.winRule) ||
    game.lossThreshold !== null ||
    game.requiresSingleWinner ||
    game.expectedRoundSums.length > 0
  );
}

export function GameEditorScreen({
  navigation,
  route,
}: StackScreenProps<'GameEditor'>): ReactElement {
  const gameId = route.params?.gameId;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const record = useAppSelector(selectListedRecords).games.find(({ id }) => id === gameId);
  const isInUse = useAppSelector((state) => !!record && !!selectUsage(state)?.has(record.id));
  const getStatusActions = useStatusActions('games');
  const [initialFields] = useState(() => selectInitialFields(store.getState(), route.params));
  const [showsMoreRules, setShowsMoreRules] = useState(hasMoreRules(initialFields));

  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: createGameForm(initialFields),
  });
  const { isDirty, isSubmitted } = formState;
  // A change can make another field valid or invalid, as turning on negatives does.
  const form = useWatch({ control, compute: (values: GameForm) => values });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [form, isSubmitted, trigger]);

  const closeEditor = (): void => navigation.popTo('Tabs');

  const saveGame = useSingleCall((fields: GameFields) => {
    if (gameId === undefined) {
      dispatch(addGame(fields));
    } else {
      dispatch(ensureGameRecord(gameId));
      // Saving without a change must not outrank an edit made on another device.
      if (isDirty) dispatch(updateRecord('games', gameId, fields));
    }
    confirmSaved(() =>
      showToast({ message: translate('games.editor.saved', { name: fields.name }) }),
    );
    closeEditor();
  });

  function revealErrors(errors: FieldErrors<GameForm>): void {
    if (errors.lossThreshold ?? errors.expectedRoundSums) setShowsMoreRules(true);
  }

  return (
    <AppScreen
      title={translate(gameId ? 'games.editor.editTitle' : 'games.new')}
      footer={
        <Button
          label={translate('games.editor.save')}
          onPress={() => void handleSubmit(saveGame, revealErrors)()}
        />
      }
    >
      <ScrollContent>
        {isInUse && <Notice tone="neutral" message={translate('games.editor.futureMatchesOnly')} />}
        <FormTextField
          control={control}
          name="name"
          label={translate('roster.name')}
          placeholder={translate('games.editor.namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <KindField control={control} />
        <WinRuleFields control={control} form={form} />
        <RoundFields control={control} />
        <MoreRulesFields
          control={control}
          isExpanded={showsMoreRules}
          onToggle={() => setShowsMoreRules(!showsMoreRules)}
        />
        {record && (
          <ActionButtons actions={getStatusActions(record)} onBeforeAction={closeEditor} />
        )}
      </ScrollContent>
      <DiscardGuard isDirty={isDirty} />
    </AppScreen>
  );
}
