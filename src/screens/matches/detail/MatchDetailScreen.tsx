import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RunningTotalsChart } from '../../../components/charts/RunningTotalsChart';
import { HeroCard } from '../../../components/HeroCard';
import { HeaderIconButton } from '../../../components/IconButton';
import { PaddedCard } from '../../../components/layout';
import { useServices } from '../../../containers/ServicesContext';
import { MatchNotice } from '../MatchNotice';
import { RoundTable } from '../scoring/RoundTable';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { useShowToast } from '../../../components/Toast';
import { changeMatchStart, reopenMatch } from '../../../domain/match/edits';
import { moveToDay } from '../../../domain/periods';
import { getPlayedRounds } from '../../../domain/records/match';
import { RankedParticipants } from '../../../list-items/RankedParticipants';
import { DateSheet } from '../../../modals/CalendarSheets';
import { MenuSheet } from '../../../modals/MenuSheet';
import { NotesSheet } from './NotesSheet';
import { useAppNavigation, type StackScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch, updateMatchFields } from '../../../store/matches/matchThunks';
import { formatDate, formatDuration, joinDetails } from '../../../formatters/format';
import {
  createShareText,
  describeWinners,
  describeWinningScore,
} from '../../../formatters/matchText';
import { summarizeRules } from '../../../formatters/ruleText';
import { translate } from '../../../translations/translate';
import { AppScreen } from '../../../containers/AppScreen';
import { useNow } from '../../../containers/useNow';
import { MatchLoader, type MatchView } from '../MatchLoader';

const VISIBLE_ROUND_COUNT = 12;

function MatchDetail({ view: { match, gameName, profiles } }: { view: MatchView }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { files, logger } = useServices();
  const now = useNow();
  const [sheet, setSheet] = useState<'menu' | 'notes' | 'date' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const roundCount = getPlayedRounds(match).length;
  const durationMs = (match.endedAt ?? match.startedAt) - match.startedAt;

  function reopenAndScore(): void {
    dispatch(updateMatch(match.id, (current, context) => reopenMatch(current, context.now)));
    navigation.replace('LiveMatch', { matchId: match.id });
  }

  function deleteWithUndo(): void {
    navigation.goBack();
    dispatch(updateMatchFields(match.id, { deleted: true }));
    showToast({
      message: translate('matches.detail.deleted'),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(updateMatchFields(match.id, { deleted: false })),
      },
    });
  }

  function changeDay(day: number): void {
    dispatch(
      updateMatch(match.id, (current, context) =>
        changeMatchStart(
          current,
          Math.min(moveToDay(current.startedAt, day), context.now),
          context.now,
        ),
      ),
    );
  }

  function shareResult(): void {
    files.shareText(createShareText(match, profiles, gameName)).catch((error: unknown) => {
      logger.error('shareText failed', error);
      showToast({ message: translate('matches.detail.shareFailed') });
    });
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
            onPress={shareResult}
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
        <HeroCard
          title={describeWinners(match, profiles)}
          subtitle={joinDetails(describeWinningScore(match), summarizeRules(match.ruleSnapshot))}
          icon={match.winnerParticipantIds.length > 0 ? 'trophy' : 'flag-checkered'}
        />
        <Section title={translate('matches.detail.finalTotals')}>
          <PaddedCard>
            <RankedParticipants match={match} profiles={profiles} />
          </PaddedCard>
        </Section>
        {roundCount > 1 && (
          <Section title={translate('matches.detail.runningTotals')}>
            <RunningTotalsChart match={match} profiles={profiles} />
          </Section>
        )}
        {roundCount > 0 && (
          <Section title={translate('matches.detail.rounds')}>
            <RoundTable match={match} profiles={profiles} minRowCount={VISIBLE_ROUND_COUNT} />
          </Section>
        )}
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
        <MenuSheet
          title={gameName}
          onClose={closeSheet}
          items={[
            {
              icon: 'lock-open-variant-outline',
              label: translate('matches.detail.reopen'),
              description: translate('matches.detail.reopenDescription'),
              onPress: reopenAndScore,
            },
            {
              icon: 'calendar-outline',
              label: translate('matches.detail.changeDate'),
              onPress: () => setSheet('date'),
            },
            {
              icon: 'trash-can-outline',
              label: translate('matches.detail.delete'),
              isDestructive: true,
              onPress: deleteWithUndo,
            },
          ]}
        />
      )}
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
