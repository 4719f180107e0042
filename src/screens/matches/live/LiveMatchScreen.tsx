import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { playSuccessHaptic } from '../../../components/feedback';
import { HeaderIconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useShowToast } from '../../../components/Toast';
import { useServices } from '../../../containers/ServicesContext';
import { MAX_ROUND_COUNT } from '../../../domain/limits';
import { abandonMatch, finishMatch, reopenMatch } from '../../../domain/match/edits';
import { getDealer } from '../../../domain/match/progress';
import { isMatchFull } from '../../../domain/match/roundEdits';
import { getPlayedRounds, getRoundPoints } from '../../../domain/records/match';
import { getMatchOutcome } from '../../../domain/scoring';
import { MatchNotice } from '../MatchNotice';
import { FinishSheet } from './FinishSheet';
import { MenuSheet } from '../../../modals/MenuSheet';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch } from '../../../store/matches/matchThunks';
import { joinDetails } from '../../../formatters/format';
import { summarizeRules } from '../../../formatters/ruleText';
import { translate } from '../../../translations/translate';
import { AppScreen } from '../../../containers/AppScreen';
import { MatchLoader, type MatchView } from '../MatchLoader';
import { RoundEditor } from './RoundEditor';
import { Scoreboard } from './Scoreboard';
import { useLeaveWhenEnded } from './useLeaveWhenEnded';
import { useRoundActions } from './useRoundActions';

type OpenSheet =
  { kind: 'round'; roundId: string | null; seat: number } | { kind: 'menu' | 'finish' };

function LiveMatch({ view }: { view: MatchView }): ReactElement {
  const { match, gameName, profiles } = view;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const actions = useRoundActions(view);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [drafts, setDrafts] = useState(new Map<string | null, readonly string[] | undefined>());
  const [dismissedRounds, setDismissedRounds] = useState(match.rounds);
  useFocusEffect(useServices().keepScreenAwake);
  useLeaveWhenEnded(match, sheet?.kind === 'round');

  const rounds = getPlayedRounds(match);
  const canAddRound = rounds.length < MAX_ROUND_COUNT && !isMatchFull(match);
  const { isEndRuleMet } = getMatchOutcome(
    match.ruleSnapshot,
    rounds.map((round) => getRoundPoints(match, round)),
    profiles.length,
  );
  const isPromptDue = isEndRuleMet && !isEqual(match.rounds, dismissedRounds);
  const isFinishOpen = match.status === 'active' && (sheet ? sheet.kind === 'finish' : isPromptDue);
  const dealer = getDealer(profiles, rounds.length);

  const openNewRound = useCallback(
    (seat: number) => setSheet(canAddRound ? { kind: 'round', roundId: null, seat } : null),
    [canAddRound],
  );
  const openRound = useCallback(
    (roundId: string, seat: number) => setSheet({ kind: 'round', roundId, seat }),
    [],
  );

  function confirmFinish(winnerSeats?: number[]): void {
    playSuccessHaptic();
    dispatch(
      updateMatch(match.id, (current, { now }) => finishMatch(current, { winnerSeats }, now)),
    );
  }

  function abandonWithUndo(): void {
    dispatch(updateMatch(match.id, (current, { now }) => abandonMatch(current, now)));
    showToast({
      message: translate('matches.live.abandoned'),
      action: {
        label: translate('common.undo'),
        onPress: () =>
          dispatch(updateMatch(match.id, (current, { now }) => reopenMatch(current, now))),
      },
    });
  }

  return (
    <AppScreen
      isWide
      title={gameName}
      subtitle={joinDetails(
        summarizeRules(match.ruleSnapshot),
        dealer && translate('matches.live.playerDeals', { name: dealer.name }),
      )}
      actions={
        <>
          <HeaderIconButton
            icon="undo-variant"
            accessibilityLabel={translate('matches.live.undo')}
            isDisabled={!actions.undoChange}
            onPress={() => actions.undoChange?.()}
          />
          <HeaderIconButton
            icon="dots-horizontal"
            accessibilityLabel={translate('common.moreActions')}
            onPress={() => setSheet({ kind: 'menu' })}
          />
        </>
      }
      footer={
        <>
          {isEndRuleMet && (
            <Notice
              tone="info"
              icon="flag-checkered"
              message={translate('matches.live.endReached')}
              action={{
                label: translate('matches.live.finishNow'),
                onPress: () => setSheet({ kind: 'finish' }),
              }}
            />
          )}
          {canAddRound ? (
            <Button
              variant="action"
              icon="plus"
              label={translate('matches.live.addRound', { number: rounds.length + 1 })}
              onPress={() => openNewRound(0)}
            />
          ) : (
            <Notice tone="neutral" message={translate('matches.live.roundLimitReached')} />
          )}
        </>
      }
    >
      <MatchNotice match={match} />
      <Scoreboard view={view} onPressSeat={openNewRound} onPressRound={openRound} />
      {sheet?.kind === 'round' && (
        <RoundEditor
          view={view}
          roundId={sheet.roundId}
          seat={sheet.seat}
          draft={drafts.get(sheet.roundId)}
          actions={actions}
          onClose={(draft) => {
            setDrafts(new Map(drafts).set(sheet.roundId, draft));
            setSheet(null);
          }}
        />
      )}
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={gameName}
          onClose={() => setSheet(null)}
          items={[
            {
              icon: 'flag-checkered',
              label: translate('matches.live.finish'),
              onPress: () => setSheet({ kind: 'finish' }),
            },
            {
              icon: 'close-circle-outline',
              label: translate('matches.live.abandon'),
              description: translate('matches.live.abandonDescription'),
              isDestructive: true,
              onPress: abandonWithUndo,
            },
          ]}
        />
      )}
      {isFinishOpen && (
        <FinishSheet
          match={match}
          profiles={profiles}
          onFinish={confirmFinish}
          onClose={() => {
            setDismissedRounds(match.rounds);
            setSheet(null);
          }}
        />
      )}
    </AppScreen>
  );
}

export function LiveMatchScreen({ route }: StackScreenProps<'LiveMatch'>): ReactElement {
  return (
    <MatchLoader matchId={route.params.matchId}>{(view) => <LiveMatch view={view} />}</MatchLoader>
  );
}
