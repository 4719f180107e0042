import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RunningTotalsChart } from '../../../components/charts/RunningTotalsChart';
import { HeaderIconButton } from '../../../components/IconButton';
import { PaddedCard } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { AppScreen } from '../../../containers/AppScreen';
import { ChampionshipLink } from '../../../containers/ChampionshipLink';
import { useNow } from '../../../containers/useNow';
import { changeMatchStart } from '../../../domain/match/edits';
import { getParticipantCompetitor, isUnnamed } from '../../../domain/match/seating';
import { moveToDay } from '../../../domain/periods';
import { getPlayedRounds } from '../../../domain/records/match';
import { formatDate, formatDuration, joinDetails } from '../../../formatters/format';
import { DateSheet } from '../../../modals/CalendarSheets';
import { useAppNavigation, type StackScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateMatch, updateMatchFields } from '../../../store/matches/matchThunks';
import { selectGamesById } from '../../../store/records/recordSelectors';
import { getLanguageTag, translate } from '../../../translations/translate';
import { MatchLoader, type MatchView } from '../MatchLoader';
import { MatchNotice } from '../MatchNotice';
import { CorrectResultSheet } from './CorrectResultSheet';
import { DetailMenu } from './DetailMenu';
import { NotesSheet } from './NotesSheet';
import { ResultCard } from './ResultCard';
import { ScoresSection } from './ScoresSection';
import { useTallyText } from './useTallyText';

function MatchDetail({ view }: { view: MatchView }): ReactElement {
  const { match, gameName, profiles } = view;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const game = useAppSelector((state) => selectGamesById(state).get(match.gameId));
  const tallyText = useTallyText(view, now);
  const [sheet, setSheet] = useState<'menu' | 'notes' | 'date' | 'result' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const playedRounds = getPlayedRounds(match);
  const scoredRoundCount = playedRounds.filter(
    ({ scores }) => Object.keys(scores).length > 0,
  ).length;
  const hasChart = scoredRoundCount > 1 && match.ruleSnapshot.scoreSheet.kind !== 'categories';
  const hasUnnamedSide = match.participants.some((participant) =>
    isUnnamed(getParticipantCompetitor(participant, match.mode)),
  );
  const durationMs = match.durationMs ?? 0;

  function changeDay(day: number): void {
    dispatch(
      updateMatch(match.id, (current, context) => {
        const startedAt = Math.min(moveToDay(current.startedAt, day), context.now);
        return changeMatchStart(current, startedAt, context.now);
      }),
    );
  }

  return (
    <AppScreen
      title={gameName}
      subtitle={joinDetails(
        formatDate(match.startedAt),
        durationMs > 0 && formatDuration(durationMs),
      )}
      actions={
        <>
          <HeaderIconButton
            icon="export-variant"
            accessibilityLabel={translate('matches.detail.share')}
            onPress={() => navigation.navigate('Share', { kind: 'match', matchId: match.id })}
          />
          <HeaderIconButton
            icon="dots-horizontal"
            accessibilityLabel={translate('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        </>
      }
      footer={
        <Button
          variant="action"
          icon="replay"
          label={translate('matches.detail.rematch')}
          onPress={() => navigation.replace('NewMatch', { rematchOfId: match.id })}
        />
      }
    >
      <MatchNotice match={match} />
      <ScrollContent>
        <ChampionshipLink match={match} />
        <ResultCard game={game} match={match} profiles={profiles} tallyText={tallyText} />
        {hasUnnamedSide && (
          <Notice
            tone="info"
            icon="account-question-outline"
            message={translate('matches.detail.unnamedSides')}
            action={{
              label: translate('matches.detail.nameSides'),
              onPress: () => navigation.navigate('EditMatch', { matchId: match.id }),
            }}
          />
        )}
        {hasChart && (
          <Section title={translate('matches.detail.runningTotals')}>
            {/* The chart's memoized layout holds its axis labels. */}
            <RunningTotalsChart key={getLanguageTag()} match={match} profiles={profiles} />
          </Section>
        )}
        {playedRounds.length > 0 && <ScoresSection view={view} />}
        <Section
          title={translate('matches.detail.notes')}
          action={{
            label: translate(match.notes ? 'matches.detail.editNotes' : 'matches.detail.addNotes'),
            onPress: () => setSheet('notes'),
          }}
        >
          {!!match.notes && (
            <PaddedCard>
              <AppText selectable>{match.notes}</AppText>
            </PaddedCard>
          )}
        </Section>
      </ScrollContent>
      {sheet === 'menu' && (
        <DetailMenu
          view={view}
          onChangeResult={() => setSheet('result')}
          onChangeDate={() => setSheet('date')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'result' && <CorrectResultSheet view={view} onClose={closeSheet} />}
      {sheet === 'notes' && (
        <NotesSheet
          notes={match.notes}
          onSave={(notes) => dispatch(updateMatchFields(match.id, { notes }))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'date' && (
        <DateSheet value={match.startedAt} now={now} onSelect={changeDay} onClose={closeSheet} />
      )}
    </AppScreen>
  );
}

export function MatchDetailScreen({ route }: StackScreenProps<'MatchDetail'>): ReactElement {
  return (
    <MatchLoader matchId={route.params.matchId}>
      {(view) => <MatchDetail view={view} />}
    </MatchLoader>
  );
}
