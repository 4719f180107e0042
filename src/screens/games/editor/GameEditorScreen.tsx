import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch, type FieldErrors, type Resolver } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { useShowToast } from '../../../components/Toast';
import { AppScreen } from '../../../containers/AppScreen';
import { DiscardGuard } from '../../../containers/DiscardGuard';
import { useServices } from '../../../containers/ServicesContext';
import { useConfirmSaved } from '../../../containers/useConfirmSaved';
import { findTemplateRules } from '../../../domain/games/gameChanges';
import {
  createGameForm,
  createGameFormSchema,
  isEndedBySheet,
  parseGameForm,
  type GameForm,
} from '../../../domain/games/gameForm';
import { getDuplicateKey } from '../../../domain/names';
import type { GameFields } from '../../../domain/records/game';
import { useSingleCall } from '../../../modals/useSingleCall';
import type { StackScreenProps } from '../../../navigation/routes';
import { addGame, saveGameEdit } from '../../../store/games/gameThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { selectListedRecords, selectUsage } from '../../../store/roster/rosterSelectors';
import { translate } from '../../../translations/translate';
import { selectInitialForm, selectTakenNames } from './editorSelectors';
import { FormSections } from './FormSections';
import { StatusButtons } from './StatusButtons';

// Choosing a sheet shows or hides fields above it, which must not move it out of view.
const FIRST_VISIBLE_SECTION = { minIndexForVisible: 0 };

/** True if a setting under "More rules" changes how the game is scored or ended. */
function hasMoreRules({ sheet, ...form }: GameForm): boolean {
  const texts = [form.lossThreshold, form.expectedRoundSums, sheet.moonPoints, sheet.phaseCount];
  return (
    (form.isOpenEnded && !isEndedBySheet(sheet)) ||
    form.requiresSingleWinner ||
    sheet.storedRoundLabels.length > 0 ||
    texts.some((text) => text !== '')
  );
}

function hasMoreRulesError({ sheet, ...errors }: FieldErrors<GameForm>): boolean {
  return [
    ...[errors.lossThreshold, errors.expectedRoundSums, errors.tieBreakHint],
    ...[errors.minPlayerCount, errors.maxPlayerCount],
    ...[sheet?.moonPoints, sheet?.phaseCount, sheet?.roundLabels],
  ].some(Boolean);
}

export function GameEditorScreen({
  navigation,
  route: { params },
}: StackScreenProps<'GameEditor'>): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();

  const isNew = params?.gameId === undefined;
  const [gameId] = useState(() => params?.gameId ?? params?.newGame?.id ?? createId());
  const [initialForm] = useState(() => selectInitialForm(store.getState(), params));
  const [showsMoreRules, setShowsMoreRules] = useState(hasMoreRules(initialForm));
  const record = useAppSelector(selectListedRecords).games.find(({ id }) => id === params?.gameId);
  const isInUse = useAppSelector((state) => !!selectUsage(state)?.has(gameId));

  const validateForm: Resolver<GameForm, unknown, GameFields> = (...args) => {
    // A game keeps its own name, even if a sync has brought another game of that name.
    const ownKey = isNew ? null : getDuplicateKey(initialForm.name);
    const takenNames = selectTakenNames(store.getState(), gameId).filter(
      ({ name }) => getDuplicateKey(name) !== ownKey,
    );
    return zodResolver(createGameFormSchema(takenNames))(...args);
  };
  const { control, handleSubmit, trigger, reset, formState } = useForm({
    resolver: validateForm,
    defaultValues: initialForm,
  });
  const { isDirty, isSubmitted } = formState;
  // A change can make another field valid or invalid, as turning on negatives does.
  const form = useWatch({ control, compute: (values: GameForm) => values });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [form, isSubmitted, trigger]);

  // A field that was collapsed on Save can take the focus only once it is shown.
  useEffect(() => {
    if (isSubmitted && showsMoreRules) void trigger(undefined, { shouldFocus: true });
  }, [isSubmitted, showsMoreRules, trigger]);

  // The screen closes a render later, once the guard has let go.
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const saveGame = useSingleCall((fields: GameFields) => {
    dispatch(
      isNew ? addGame(gameId, fields) : saveGameEdit(gameId, parseGameForm(initialForm), fields),
    );
    confirmSaved(() =>
      showToast({ message: translate('games.editor.saved', { name: fields.name }) }),
    );
    setIsClosing(true);
  });

  function revealErrors(errors: FieldErrors<GameForm>): void {
    if (hasMoreRulesError(errors)) setShowsMoreRules(true);
  }

  const game = { ...parseGameForm(form), id: gameId };
  // Offered for a stored copy, not as soon as an edit of the ready-made rules begins.
  const templateRules = record && findTemplateRules(record) && findTemplateRules(game);

  return (
    <AppScreen
      title={translate(isNew ? 'games.new' : 'games.editor.editTitle')}
      footer={
        <Button
          label={translate('games.editor.save')}
          onPress={() => void handleSubmit(saveGame, revealErrors)()}
        />
      }
    >
      <ScrollContent maintainVisibleContentPosition={FIRST_VISIBLE_SECTION}>
        {isInUse && <Notice tone="neutral" message={translate('games.editor.futureMatchesOnly')} />}
        <FormSections
          control={control}
          form={form}
          gameId={gameId}
          showsMoreRules={showsMoreRules}
          onShowMoreRules={setShowsMoreRules}
        />
        {templateRules && (
          <Button
            variant="secondary"
            icon="restore"
            label={translate('games.reset.action')}
            isCompact
            onPress={() =>
              reset(createGameForm({ ...parseGameForm(form), ...templateRules }), {
                keepDefaultValues: true,
              })
            }
          />
        )}
        {record && (
          <StatusButtons game={record} isDirty={isDirty} onLeave={() => setIsClosing(true)} />
        )}
      </ScrollContent>
      <DiscardGuard isDirty={isDirty && !isClosing} />
    </AppScreen>
  );
}
