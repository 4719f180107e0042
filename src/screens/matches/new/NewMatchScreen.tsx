import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { SwitchRow } from '../../../components/SwitchRow';
import { FieldError } from '../../../components/TextField';
import { AppScreen } from '../../../containers/AppScreen';
import { GameField } from '../../../containers/GameField';
import { useNow } from '../../../containers/useNow';
import { MIN_PARTICIPANT_COUNT } from '../../../domain/limits';
import {
  getParticipantReferences,
  type Competitor,
  type RecordedResult,
} from '../../../domain/match/create';
import { getEveningTally } from '../../../domain/match/eveningTally';
import { overrideLimits } from '../../../domain/match/limitOverrides';
import { getPlainRules } from '../../../domain/match/plainSheet';
import {
  isUnnamed,
  listPlayerIds,
  needsPartner,
  resolveTeam,
  seatPlayer,
} from '../../../domain/match/seating';
import { getMaxPlayerCount } from '../../../domain/scoreSheets/bidsHandSizes';
import { describeEveningTally, getCompetitorProfiles } from '../../../formatters/matchText';
import { RecordResultSheet } from '../../../modals/RecordResultSheet';
import { useSingleCall } from '../../../modals/useSingleCall';
import type { StackScreenProps } from '../../../navigation/routes';
import { selectRematchSeries } from '../../../store/championships/championshipSelectors';
import { selectDistinctMatches } from '../../../store/championships/duplicateSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addMatch } from '../../../store/matches/matchThunks';
import { selectMatch } from '../../../store/records/matchSelectors';
import { selectRoster } from '../../../store/records/recordSelectors';
import { ensureTeam } from '../../../store/roster/rosterThunks';
import { translate } from '../../../translations/translate';
import { MatchLimits } from './MatchLimits';
import { ScoringSection } from './ScoringSection';
import { SeatingSection } from './SeatingSection';
import { useMatchSetup } from './useMatchSetup';
import { usePlayerName } from './usePlayerName';

function isComplete(seated: readonly Competitor[]): boolean {
  return seated.length >= MIN_PARTICIPANT_COUNT && !seated.some(needsPartner);
}

export function NewMatchScreen({ navigation, route }: StackScreenProps<'NewMatch'>): ReactElement {
  const { rematchOfId, gameId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const now = useNow();
  const roster = useAppSelector(selectRoster);
  const historyMatches = useAppSelector(selectDistinctMatches);
  const rematchOf = useAppSelector((state) =>
    rematchOfId ? selectMatch(state, rematchOfId) : undefined,
  );
  const { form, mode, updateForm, changeGame, changeMode, changeSeating } = useMatchSetup(
    rematchOf,
    gameId,
  );
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const [joinsSeries, setJoinsSeries] = useState(true);

  const { game } = form;
  // A bids sheet treats an unnamed side as two partners, so it allows one only between teams.
  const allowsUnnamed = mode === 'teams' || form.isPlainSheet || game.scoreSheet.kind !== 'bids';
  const seated = form.seating[mode]
    .filter((side) => allowsUnnamed || !isUnnamed(side))
    .map((side) => resolveTeam(roster, side));
  const profiles = getCompetitorProfiles(roster, seated);
  const nameInput = usePlayerName(seated.flatMap(listPlayerIds));
  const series = useAppSelector(
    (state) =>
      rematchOf && selectRematchSeries(state, rematchOf, { gameId: game.id, competitors: seated }),
  );
  const joinedSeries = joinsSeries ? series : undefined;
  const limitOverride = overrideLimits(
    form.isPlainSheet ? getPlainRules(game) : game,
    form.limitTexts,
  );
  const rules = joinedSeries?.ruleSnapshot ?? limitOverride.rules;
  const hasValidRules = !!joinedSeries || Object.keys(limitOverride.errors).length === 0;
  const tally = getEveningTally(
    {
      gameId: game.id,
      participants: seated.map((side) => ({
        ...getParticipantReferences(side),
        label: side.label,
      })),
    },
    historyMatches,
    roster,
    now,
  );

  const saveMatch = useSingleCall((sides: readonly Competitor[], result?: RecordedResult) => {
    // A pair becomes a team only now, so that swapping partners creates no unused teams.
    const competitors = sides.map((side) =>
      side.id === undefined && !isUnnamed(side)
        ? { ...side, id: dispatch(ensureTeam([...listPlayerIds(side)])) }
        : side,
    );
    const setup = { gameId: game.id, rules, competitors, championshipId: joinedSeries?.id };
    const match = dispatch(addMatch(setup, result));
    navigation.replace(result ? 'MatchDetail' : 'LiveMatch', { matchId: match.id });
  });

  const maxPlayerCount = getMaxPlayerCount(rules);
  const hasTooManyPlayers = (sides: readonly Competitor[]): boolean =>
    sides.flatMap(listPlayerIds).length > maxPlayerCount;

  /** First seats a name that is still in the field, so that it is not lost. */
  function runIfValid(action: (sides: readonly Competitor[]) => void): void {
    let sides = seated;
    const hasTypedName = nameInput.text.trim() !== '';
    if (hasTypedName) {
      const playerId = nameInput.submitName();
      if (playerId === null) return;
      sides = seatPlayer(seated, playerId, mode);
      changeSeating(sides);
    }
    setHasTriedToSubmit(true);
    // The added player can take the match out of the series, which the user must see first.
    if (hasTypedName && joinedSeries) return;
    if (hasValidRules && isComplete(sides) && !hasTooManyPlayers(sides)) action(sides);
  }

  function describeSeatingError(): string | undefined {
    if (hasTooManyPlayers(seated))
      return translate('bids.notice.deckTooSmall', { limit: maxPlayerCount });
    if (!hasTriedToSubmit || isComplete(seated)) return undefined;
    const name = profiles[seated.findIndex(needsPartner)]?.name;
    return name
      ? translate('matches.new.partnerRequired', { name })
      : translate(`matches.new.tooFew.${mode}`);
  }

  return (
    <AppScreen
      title={translate('matches.new.title')}
      subtitle={tally ? describeEveningTally(tally, profiles) : undefined}
      footer={
        <>
          <FieldError message={describeSeatingError()} />
          <Button
            variant="action"
            icon="play"
            label={translate('matches.new.start')}
            onPress={() => runIfValid(saveMatch)}
          />
        </>
      }
    >
      <ScrollContent>
        <Card>
          <GameField game={game} rules={hasValidRules ? rules : game} onChange={changeGame} />
          {series && (
            <>
              <Divider />
              <SwitchRow
                title={translate('matches.new.joinSeries', { name: series.name })}
                subtitle={translate('matches.new.joinSeriesHint')}
                value={joinsSeries}
                onChange={setJoinsSeries}
              />
            </>
          )}
          {!joinedSeries && (
            <MatchLimits
              form={form}
              errors={limitOverride.errors}
              rematchOf={rematchOf}
              onChange={updateForm}
            />
          )}
        </Card>
        <SeatingSection
          game={game}
          mode={mode}
          seated={seated}
          profiles={profiles}
          allowsUnnamed={allowsUnnamed}
          nameInput={nameInput}
          onChangeMode={changeMode}
          onChange={changeSeating}
        />
        <Button
          variant="link"
          icon="history"
          label={translate('matches.new.recordResult')}
          onPress={() => runIfValid(() => setIsRecording(true))}
        />
        {!joinedSeries && <ScoringSection form={form} onChange={updateForm} />}
      </ScrollContent>
      {isRecording && (
        <RecordResultSheet
          now={now}
          rules={rules}
          profiles={profiles}
          onSave={(result) => saveMatch(seated, result)}
          onClose={() => setIsRecording(false)}
        />
      )}
    </AppScreen>
  );
}
