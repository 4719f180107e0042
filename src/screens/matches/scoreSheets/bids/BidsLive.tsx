import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { MAX_ROUND_COUNT } from '../../../../domain/limits';
import { isMatchFull } from '../../../../domain/match/roundEdits';
import type { Match } from '../../../../domain/records/match';
import { bidsModule } from '../../../../domain/scoreSheets/bids';
import { getHandHistory, type Hand } from '../../../../domain/scoreSheets/bidsHands';
import { getMaxPlayerCount } from '../../../../domain/scoreSheets/bidsHandSizes';
import { listHandPlayers } from '../../../../domain/scoreSheets/bidsPlayers';
import { formatNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { LiveFrame } from '../../live/LiveFrame';
import { Scoreboard } from '../../live/Scoreboard';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetLiveProps } from '../types';
import { BidNotice } from './BidNotice';
import { describeHandProgress } from './bidText';
import { HandTable, listTableRounds } from './HandTable';
import { getPanelDetails, getPanelExtraHeight } from './panelDetails';
import { useHandEditor } from './useHandEditor';

/** Returns why `hand` cannot be played, or `null` if it can. */
function describeExceededLimit(match: Match, hand: Hand): string | null {
  if (hand.index >= MAX_ROUND_COUNT)
    return translate('bids.notice.handLimit', { limit: formatNumber(MAX_ROUND_COUNT) });
  const limit = getMaxPlayerCount(match.ruleSnapshot);
  return listHandPlayers(match, hand).length > limit
    ? translate('bids.notice.deckTooSmall', { limit })
    : null;
}

export function BidsLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match } = view;
  const actions = useScoreActions(view);
  const history = useMemo(() => getHandHistory(match), [match]);
  const editor = useHandEditor(view, history, actions);

  const { currentHand, handCount } = history;
  const areAllHandsPlayed =
    handCount !== null && currentHand.index >= handCount && bidsModule.isEndRuleMet(match);
  const limitMessage = areAllHandsPlayed ? null : describeExceededLimit(match, currentHand);
  const players = areAllHandsPlayed || limitMessage ? [] : listHandPlayers(match, currentHand);
  const isBidding = players.some(({ memberKey }) => !currentHand.round?.bids?.[memberKey]);

  function openCurrentHand(seat?: number): void {
    if (players.length > 0 && !isMatchFull(match))
      editor.openHand({ handIndex: currentHand.index, seat });
  }

  const footer = limitMessage ? (
    <Notice tone="neutral" message={limitMessage} />
  ) : (
    players.length > 0 && (
      <Button
        variant="action"
        icon={isBidding ? 'hand-back-right-outline' : 'cards-playing-outline'}
        label={translate(isBidding ? 'bids.enterBids' : 'bids.enterTricks')}
        onPress={() => openCurrentHand()}
      />
    )
  );
  return (
    <LiveFrame
      view={view}
      actions={actions}
      subtitle={describeHandProgress(match, history)}
      footer={footer}
      isEntering={!!editor.sheet}
    >
      <Scoreboard
        view={view}
        getPanelDetails={(seat) => getPanelDetails(view, history, players, seat)}
        extraHeight={getPanelExtraHeight(match)}
        onPressSeat={openCurrentHand}
        notice={
          <BidNotice
            view={view}
            hand={currentHand}
            players={players}
            onChangeBid={({ memberKey }) =>
              editor.openHand({ handIndex: currentHand.index, step: 'bids', memberKey })
            }
          />
        }
        emptyMessage={translate('bids.emptyTable')}
        renderTable={(minRowCount) =>
          listTableRounds(match, history).length > 0 && (
            <HandTable
              view={view}
              history={history}
              minRowCount={minRowCount}
              onPressRound={editor.openRound}
            />
          )
        }
      />
      {editor.sheet}
    </LiveFrame>
  );
}
