import type { ReactElement } from 'react';
import { Notice } from '../../../../components/Notice';
import { forbidsExactBidSum } from '../../../../domain/scoreSheets/bidsFormulas';
import type { Hand } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import type { HandPlayer } from '../../../../domain/scoreSheets/bidsPlayers';
import { sumBy } from '../../../../domain/sumBy';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { getPlayerName } from './bidText';

interface BidNoticeProps {
  view: MatchView;
  hand: Hand;
  /** In bidding order. */
  players: readonly HandPlayer[];
  onChangeBid: (player: HandPlayer) => void;
}

function describeBidSum(sum: number, size: number): string {
  if (sum === size) return translate('bids.notice.even');
  if (sum > size) return translate('bids.notice.over', { sum, count: size });
  if (sum === 0) return translate('bids.notice.nobody');
  return translate('bids.notice.under', { sum, size, count: size - sum });
}

/** How the bids of the hand in play compare with its tricks. Absent until the first bid. */
export function BidNotice({
  view,
  hand,
  players,
  onChangeBid,
}: BidNoticeProps): ReactElement | null {
  const bids = hand.round?.bids ?? {};
  const waitingPlayers = players.filter(({ memberKey }) => !bids[memberKey]);
  const lastPlayer = players.at(-1);
  if (!lastPlayer || waitingPlayers.length === players.length) return null;
  if (waitingPlayers[0]) {
    const name = getPlayerName(view.profiles, waitingPlayers[0]);
    return <Notice tone="info" message={translate('bids.notice.waiting', { name })} />;
  }

  const sum = sumBy(players, ({ memberKey }) => bids[memberKey]?.bid ?? 0);
  if (sum !== hand.size || !forbidsExactBidSum(getBidsSettings(view.match.ruleSnapshot).formula))
    return <Notice tone="info" message={describeBidSum(sum, hand.size)} />;
  return (
    <Notice
      tone="warning"
      message={translate('bids.notice.forbidden', {
        name: getPlayerName(view.profiles, lastPlayer),
      })}
      action={{ label: translate('bids.notice.change'), onPress: () => onChangeBid(lastPlayer) }}
    />
  );
}
