import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { playSuccessHaptic } from '../../../components/feedback';
import { HeaderIconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { AppScreen } from '../../../containers/AppScreen';
import { ChampionshipLink } from '../../../containers/ChampionshipLink';
import { useServices } from '../../../containers/ServicesContext';
import { useFrequentSync } from '../../../containers/sync/useFrequentSync';
import { finishMatch, type FinishOptions } from '../../../domain/match/edits';
import { isMatchFull } from '../../../domain/match/roundEdits';
import { getScoreSheetModule } from '../../../domain/scoreSheets';
import { useAppDispatch } from '../../../store/hooks';
import { updateMatch } from '../../../store/matches/matchThunks';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';
import { MatchNotice } from '../MatchNotice';
import { FinishSheet } from './FinishSheet';
import { LiveMenu } from './LiveMenu';
import { useLeaveWhenEnded } from './useLeaveWhenEnded';
import type { ScoreActions } from './useScoreActions';

const SYNC_INTERVAL_MS = 15_000;

const LinkArea = styled.View`
  padding: 8px ${({ theme }) => theme.gutter}px 0;
`;

const HeaderLink = styled.View`
  max-width: 220px;
`;

interface LiveFrameProps {
  view: MatchView;
  actions: ScoreActions;
  subtitle: string;
  /** The main action. A notice replaces it once the match is full. */
  footer?: ReactNode;
  /** True while an entry sheet is open: the Finish prompt waits, and the screen stays. */
  isEntering: boolean;
  /** A step that the score sheet needs before the match ends. It replaces the Finish prompt. */
  onBeforeFinish?: () => void;
  /** The content, which fills the screen, and the score sheet's own bottom sheets. */
  children: ReactNode;
}

/** What Live Match has for every score sheet: header, undo, menu, notices and the Finish prompt. */
export function LiveFrame({
  view,
  actions,
  subtitle,
  footer,
  isEntering,
  onBeforeFinish,
  children,
}: LiveFrameProps): ReactElement {
  const { match, gameName, profiles } = view;
  const dispatch = useAppDispatch();
  // A bottom sheet would also cover a screen above this one, such as the big screen.
  const isFocused = useIsFocused();
  const isShort = useIsShortWindow();
  const [sheet, setSheet] = useState<'menu' | 'finish' | null>(null);
  const [dismissedRounds, setDismissedRounds] = useState(match.rounds);
  useFocusEffect(useServices().keepScreenAwake);
  useFrequentSync(SYNC_INTERVAL_MS);
  useLeaveWhenEnded(match, isEntering);

  const isEndRuleMet = getScoreSheetModule(match).isEndRuleMet(match);
  const isPromptDue =
    isEndRuleMet && !isEntering && !onBeforeFinish && !isEqual(match.rounds, dismissedRounds);
  const isFinishOpen =
    isFocused && match.status === 'active' && (sheet ? sheet === 'finish' : isPromptDue);
  const requestFinish = onBeforeFinish ?? (() => setSheet('finish'));

  function confirmFinish(options: FinishOptions): void {
    playSuccessHaptic();
    dispatch(updateMatch(match.id, (current, { now }) => finishMatch(current, options, now)));
  }

  const mainAction = isMatchFull(match) ? (
    <Notice tone="neutral" message={translate('matches.live.full')} />
  ) : (
    footer
  );
  return (
    <AppScreen
      isWide
      title={gameName}
      subtitle={subtitle}
      actions={
        <>
          {isShort && (
            <HeaderLink>
              <ChampionshipLink match={match} />
            </HeaderLink>
          )}
          <HeaderIconButton
            icon="undo-variant"
            accessibilityLabel={translate('matches.live.undo')}
            isDisabled={!actions.undoChange}
            onPress={() => actions.undoChange?.()}
          />
          <HeaderIconButton
            icon="dots-horizontal"
            accessibilityLabel={translate('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        </>
      }
      footer={
        (isEndRuleMet || !!mainAction) && (
          <>
            {isEndRuleMet && (
              <Notice
                tone="info"
                icon="flag-checkered"
                message={translate('matches.live.endReached')}
                action={{ label: translate('matches.live.finishNow'), onPress: requestFinish }}
              />
            )}
            {mainAction}
          </>
        )
      }
    >
      <MatchNotice match={match} />
      {match.championshipId !== null && !isShort && (
        <LinkArea>
          <ChampionshipLink match={match} />
        </LinkArea>
      )}
      {children}
      {sheet === 'menu' && (
        <LiveMenu view={view} onFinish={requestFinish} onClose={() => setSheet(null)} />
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
