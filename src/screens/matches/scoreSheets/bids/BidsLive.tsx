import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { MAX_ROUND_COUNT } from '../../../../domain/limits';
import { isMatchFull } from '../../../../domain/match/roundEdits';
import { bidsModule } from '../../../../domain/scoreSheets/bids';
import { getHandHistory } from '../../../../domain/scoreSheets/bidsHands';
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

export function BidsLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match } = view;
  const actions = useScoreActions(view);
  const history = useMemo(() => getHandHistory(match), [match]);
  const editor = useHandEditor(view, history, actions);

  const { currentHand, handCount } = history;
  const isPlayedOut =
    currentHand.index >= (handCount ?? Infinity) && bidsModule.isEndRuleMet(match);
  const isAtLimit = currentHand.index >= MAX_ROUND_COUNT;
  const players = isPlayedOut || isAtLimit ? [] : listHandPlayers(match, currentHand);
  const isBidding = players.some(({ memberKey }) => !currentHand.round?.bids?.[memberKey]);

  function openCurrentHand(seat?: number): void {
    if (players.length > 0 && !isMatchFull(match))
      editor.openHand({ handIndex: currentHand.index, seat });
  }

  const footer = isAtLimit ? (
    <Notice
      tone="neutral"
      message={translate('bids.notice.handLimit', { limit: formatNumber(MAX_ROUND_COUNT) })}
    />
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
