import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { MAX_ROUND_COUNT } from '../../../../domain/limits';
import { isMatchFull } from '../../../../domain/match/roundEdits';
import { getPlayedRounds, type Match } from '../../../../domain/records/match';
import { getRoundsSettings, listPhaseRoundIndexes } from '../../../../domain/scoreSheets/rounds';
import { joinDetails } from '../../../../formatters/format';
import { summarizeRules } from '../../../../formatters/ruleText';
import { translate } from '../../../../translations/translate';
import { useOpenRound } from '../../entry/useOpenRound';
import { useRoundDrafts } from '../../entry/useRoundDrafts';
import { LiveFrame } from '../../live/LiveFrame';
import { Scoreboard } from '../../live/Scoreboard';
import { useScoreActions } from '../../live/useScoreActions';
import { getDealerMark } from '../../scoring/dealerMark';
import type { ScoreSheetLiveProps } from '../types';
import { RoundEditor } from './RoundEditor';
import { RoundsTable } from './RoundsTable';
import { getRoundLabel } from './roundText';

function describePhase(match: Match, seat: number): string | undefined {
  const { phaseCount } = getRoundsSettings(match);
  const participant = match.participants[seat];
  if (phaseCount === undefined || !participant) return undefined;
  const madeCount = listPhaseRoundIndexes(match, participant.key).length;
  return madeCount >= phaseCount
    ? translate('matches.live.phasesDone')
    : translate('matches.entry.phase', { number: madeCount + 1 });
}

export function RoundsLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match } = view;
  const actions = useScoreActions(view);
  const drafts = useRoundDrafts(match);
  const { target, openRound, closeRound } = useOpenRound();
  const roundCount = getPlayedRounds(match).length;
  const dealer = getDealerMark(view, roundCount);

  function openNewRound(seat: number): void {
    if (roundCount < MAX_ROUND_COUNT && !isMatchFull(match)) openRound(null, seat);
  }

  return (
    <LiveFrame
      view={view}
      actions={actions}
      subtitle={joinDetails(
        getRoundLabel(match, roundCount + 1) ?? summarizeRules(match.ruleSnapshot),
        dealer?.sentence,
      )}
      isEntering={target !== null}
      footer={
        roundCount < MAX_ROUND_COUNT ? (
          <Button
            variant="action"
            icon="plus"
            label={translate('matches.live.addRound', { number: roundCount + 1 })}
            onPress={() => openNewRound(0)}
          />
        ) : (
          <Notice tone="neutral" message={translate('matches.live.roundLimitReached')} />
        )
      }
    >
      <Scoreboard
        view={view}
        getPanelDetails={(seat) => ({
          mark: seat === dealer?.seat ? dealer.mark : undefined,
          caption: describePhase(match, seat),
        })}
        onPressSeat={openNewRound}
        emptyMessage={translate('matches.live.emptyTable')}
        renderTable={(minRowCount) => (
          <RoundsTable view={view} minRowCount={minRowCount} onPressRound={openRound} />
        )}
      />
      {target && (
        <RoundEditor
          view={view}
          target={target}
          actions={actions}
          drafts={drafts}
          onClose={closeRound}
        />
      )}
    </LiveFrame>
  );
}
