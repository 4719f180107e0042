import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldError } from '../../../components/TextField';
import { MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT } from '../../../domain/limits';
import type { RecordedResult } from '../../../domain/match/create';
import { getLimitTexts, overrideLimits } from '../../../domain/match/limitOverrides';
import { getCompetitor } from '../../../domain/match/seating';
import { getProfile } from '../../../domain/roster/profiles';
import { getNextPairing } from '../../../domain/roster/teamLineup';
import { usesRoundLimit } from '../../../domain/scoring';
import { useSingleCall } from '../../../modals/useSingleCall';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addMatch } from '../../../store/matches/matchThunks';
import { selectRoster } from '../../../store/records/recordSelectors';
import { ensureTeam } from '../../../store/roster/rosterThunks';
import { translate } from '../../../translations/translate';
import { AppScreen } from '../../../containers/AppScreen';
import { CompetitorPicker } from '../../../containers/CompetitorPicker';
import { GameField } from '../../../containers/GameField';
import { listModeOptions } from '../../../containers/modeOptions';
import { LimitFields } from './LimitFields';
import { PastResultSheet } from './PastResultSheet';
import { useMatchSetup } from './useMatchSetup';

export function NewMatchScreen({ navigation, route }: StackScreenProps<'NewMatch'>): ReactElement {
  const dispatch = useAppDispatch();
  const roster = useAppSelector(selectRoster);
  const [{ game, limitTexts, preferredMode, seatedIds }, updateForm] = useMatchSetup(route.params);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [isRecording, setIsRecording] = useState(false);

  const mode = game.teamsAllowed ? preferredMode : 'individual';
  const selectedIds = seatedIds[mode];
  const { rules, errors } = overrideLimits(game, limitTexts);
  const hasValidLimits = Object.keys(errors).length === 0;
  const hasEnoughParticipants = selectedIds.length >= MIN_PARTICIPANT_COUNT;
  const profiles = selectedIds.map((id) => getProfile(roster, id));
  const nextPairing = getNextPairing(profiles.map(({ members }) => members.map(({ id }) => id)));

  function setSelectedIds(ids: string[]): void {
    updateForm({ seatedIds: { ...seatedIds, [mode]: ids } });
  }

  const saveMatch = useSingleCall((result?: RecordedResult) => {
    const competitors = selectedIds.map((id) => getCompetitor(roster, id));
    const match = dispatch(addMatch({ gameId: game.id, rules, competitors }, result));
    navigation.replace(result ? 'MatchDetail' : 'LiveMatch', { matchId: match.id });
  });

  function runIfValid(action: () => void): void {
    setHasTriedToSubmit(true);
    if (hasValidLimits && hasEnoughParticipants) action();
  }

  return (
    <AppScreen
      title={translate('matches.new.title')}
      footer={
        <>
          <FieldError
            message={
              hasTriedToSubmit && !hasEnoughParticipants
                ? translate(`matches.new.tooFew.${mode}`)
                : undefined
            }
          />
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
        <ListCard>
          <GameField
            game={game}
            rules={hasValidLimits ? rules : game}
            onChange={(pickedGame) =>
              updateForm({ game: pickedGame, limitTexts: getLimitTexts(pickedGame) })
            }
          />
          {usesRoundLimit(game.winRule) && (
            <LimitFields
              winRule={game.winRule}
              texts={limitTexts}
              errors={errors}
              onChange={(texts) => updateForm({ limitTexts: texts })}
            />
          )}
        </ListCard>
        <Section
          title={translate('matches.new.seats')}
          action={
            nextPairing
              ? {
                  label: translate('matches.new.swapPartners'),
                  onPress: () =>
                    setSelectedIds(nextPairing.map((memberIds) => dispatch(ensureTeam(memberIds)))),
                }
              : undefined
          }
        >
          {game.teamsAllowed && (
            <SegmentedControl
              options={listModeOptions()}
              value={mode}
              onChange={(value) => updateForm({ preferredMode: value })}
            />
          )}
          {!hasEnoughParticipants && (
            <AppText variant="small" color="textSecondary">
              {translate(`matches.new.seatHint.${mode}`)}
            </AppText>
          )}
          <CompetitorPicker
            mode={mode}
            selectedIds={selectedIds}
            maxCount={MAX_PARTICIPANT_COUNT}
            onChange={setSelectedIds}
          />
        </Section>
        <Button
          variant="link"
          icon="history"
          label={translate('matches.new.recordResult')}
          onPress={() => runIfValid(() => setIsRecording(true))}
        />
      </ScrollContent>
      {isRecording && (
        <PastResultSheet
          rules={rules}
          profiles={profiles}
          onSave={saveMatch}
          onClose={() => setIsRecording(false)}
        />
      )}
    </AppScreen>
  );
}
