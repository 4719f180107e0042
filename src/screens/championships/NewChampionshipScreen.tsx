import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ScrollContent } from '../../components/ScrollContent';
import { FieldError, TextField } from '../../components/TextField';
import { AppScreen } from '../../containers/AppScreen';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { GameField } from '../../containers/GameField';
import { useNow } from '../../containers/useNow';
import { createFormat, getFormatModule } from '../../domain/championship/formats';
import {
  adaptScoring,
  championshipNameSchema,
  DEFAULT_FORMAT_OPTIONS,
  type FormatOptions,
  type IntegerRange,
  type Seeding,
} from '../../domain/championship/setup';
import { getTemplate, type PlayableGame } from '../../domain/games/templates';
import { createUniqueName, getDuplicateKey } from '../../domain/names';
import {
  DEFAULT_SCORING,
  MAX_CHAMPIONSHIP_NAME_LENGTH,
  MIN_ENTRANT_COUNT,
  type Championship,
  type ChampionshipScoring,
} from '../../domain/records/championship';
import type { MatchMode } from '../../domain/records/match';
import { getGameName } from '../../formatters/gameText';
import { useSingleCall } from '../../modals/useSingleCall';
import type { StackScreenProps } from '../../navigation/routes';
import { selectChampionships } from '../../store/championships/championshipSelectors';
import { addChampionship } from '../../store/championships/championshipThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectIsHistoryLoaded, selectSelectableGames } from '../../store/records/recordSelectors';
import { translate, translateFormError } from '../../translations/translate';
import { FORMAT_VIEWS } from './formatViews';
import { EntrantFields } from './setup/EntrantFields';
import { FormatFields } from './setup/FormatFields';
import { ScoringFields } from './setup/ScoringFields';
import { SeedingField } from './setup/SeedingField';

interface SetupForm {
  name: string;
  game: PlayableGame;
  /** Applies only while the game allows teams. */
  preferredMode: MatchMode;
  entrantIdsByMode: Record<MatchMode, string[]>;
  seeding: Seeding;
  formatOptions: FormatOptions;
  scoring: ChampionshipScoring;
}

function createInitialForm(game: PlayableGame = getTemplate('card')): SetupForm {
  return {
    name: '',
    game,
    preferredMode: 'individual',
    entrantIdsByMode: { individual: [], teams: [] },
    seeding: 'listed',
    formatOptions: DEFAULT_FORMAT_OPTIONS,
    scoring: DEFAULT_SCORING,
  };
}

function suggestName(
  game: PlayableGame,
  now: number,
  championships: readonly Championship[],
): string {
  const name = translate('championships.form.suggestedName', {
    gameName: getGameName(game),
    year: dayjs(now).year(),
  });
  const usedKeys = new Set(championships.map((other) => getDuplicateKey(other.name)));
  return createUniqueName(name, usedKeys, MAX_CHAMPIONSHIP_NAME_LENGTH);
}

function getEntrantError(count: number, mode: MatchMode, range: IntegerRange): string | undefined {
  if (count > range.maximum) return translate('championships.form.tooMany', { ...range });
  if (count >= range.minimum) return undefined;
  const key = range.minimum > MIN_ENTRANT_COUNT ? 'tooFewForFormat' : 'tooFew';
  return translate(`championships.form.${key}.${mode}`, { ...range });
}

export function NewChampionshipScreen({
  navigation,
}: StackScreenProps<'NewChampionship'>): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const now = useNow();
  const championships = useAppSelector(selectChampionships);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const [initialForm] = useState(() =>
    createInitialForm(selectSelectableGames(store.getState())[0]),
  );
  const [form, setForm] = useState(initialForm);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const updateForm = (changes: Partial<SetupForm>): void =>
    setForm((current) => ({ ...current, ...changes }));

  const { game, entrantIdsByMode, scoring } = form;
  const mode = game.teamsAllowed ? form.preferredMode : 'individual';
  const entrantIds = entrantIdsByMode[mode];
  const allowsRotation = game.teamsAllowed && mode === 'individual';
  const formatOptions: FormatOptions =
    form.formatOptions.kind === 'rotation' && !allowsRotation
      ? { ...form.formatOptions, kind: DEFAULT_FORMAT_OPTIONS.kind }
      : form.formatOptions;
  const format = createFormat(formatOptions, entrantIds.length);
  const { entrantRange } = getFormatModule(format);
  const { isSeeded } = FORMAT_VIEWS[format.kind];
  const seeding = isSeeded ? form.seeding : 'listed';
  const fields = { gameId: game.id, ruleSnapshot: game, mode, entrantIds, format, scoring };

  const suggestedName = suggestName(game, now, championships);
  const parsedName = championshipNameSchema.safeParse(form.name.trim() || suggestedName);
  const nameError = translateFormError(parsedName.error?.issues[0]);
  const entrantError = getEntrantError(entrantIds.length, mode, entrantRange);

  const saveChampionship = useSingleCall((name: string) => {
    const { id } = dispatch(addChampionship({ ...fields, name }, seeding));
    navigation.replace('Championship', { championshipId: id });
  });

  function submitForm(): void {
    setHasTriedToSubmit(true);
    if (parsedName.success && !entrantError) saveChampionship(parsedName.data);
  }

  return (
    <AppScreen
      title={translate('championships.form.title')}
      footer={
        <>
          <FieldError message={hasTriedToSubmit ? (entrantError ?? nameError) : undefined} />
          <Button
            variant="action"
            icon="trophy-outline"
            label={translate('championships.form.create')}
            isBusy={seeding === 'rating' && !isHistoryLoaded}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <TextField
          label={translate('championships.form.name')}
          placeholder={suggestedName}
          autoCapitalize="words"
          returnKeyType="done"
          value={form.name}
          onChangeText={(name) => updateForm({ name })}
          error={nameError}
        />
        <ListCard>
          <GameField game={game} onChange={(pickedGame) => updateForm({ game: pickedGame })} />
        </ListCard>
        <EntrantFields
          mode={mode}
          allowsTeams={game.teamsAllowed}
          entrantIds={entrantIds}
          onChangeMode={(preferredMode) => updateForm({ preferredMode })}
          range={entrantRange}
          onChange={(ids, preferredMode) =>
            updateForm({
              preferredMode,
              entrantIdsByMode: { ...entrantIdsByMode, [preferredMode]: ids },
            })
          }
        />
        <FormatFields
          options={formatOptions}
          entrantIds={entrantIds}
          allowsRotation={allowsRotation}
          onChange={(options) =>
            updateForm({
              formatOptions: options,
              scoring: options.kind === format.kind ? scoring : adaptScoring(scoring, options.kind),
            })
          }
        />
        {isSeeded && (
          <SeedingField value={seeding} onChange={(value) => updateForm({ seeding: value })} />
        )}
        <ScoringFields fields={fields} onChange={(value) => updateForm({ scoring: value })} />
      </ScrollContent>
      <DiscardGuard isDirty={form !== initialForm} />
    </AppScreen>
  );
}
