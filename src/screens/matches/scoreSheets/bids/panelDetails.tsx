import { Column } from '../../../../components/layout';
import type { Match } from '../../../../domain/records/match';
import { countMembers, type HandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import type { HandPlayer } from '../../../../domain/scoreSheets/bidsPlayers';
import { getSubjectValues } from '../../../../formatters/profileText';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import type { PanelDetails } from '../../scoring/ScorePanel';
import { describeBid, getPlayerName } from './bidText';
import { BAG_ROW_HEIGHT, BagRow, DEALER_ICON, MEMBER_ROW_HEIGHT, MemberRow } from './PanelRows';

const ROW_GAP = 6;
/** Taken from the tiles of sides, whose tall panels would otherwise push the table out of view. */
const TABLE_RESERVE_HEIGHT = 56;
const MAX_LARGE_PANEL_COUNT = 4;

function hasBags({ ruleSnapshot }: Match): boolean {
  const { formula } = getBidsSettings(ruleSnapshot);
  return formula.kind === 'contract' && formula.bagPenalty > 0;
}

export function getPanelExtraHeight(match: Match): number {
  const memberCount = Math.max(...match.participants.map(countMembers));
  const membersHeight =
    memberCount > 1 ? memberCount * (MEMBER_ROW_HEIGHT + ROW_GAP) + TABLE_RESERVE_HEIGHT : 0;
  return membersHeight + (hasBags(match) ? BAG_ROW_HEIGHT + ROW_GAP : 0);
}

/** The bids of the hand in play, the dealer and the bags. A side has a row for each of its players. */
export function getPanelDetails(
  { match, profiles }: MatchView,
  { currentHand, bagCounts }: HandHistory,
  handPlayers: readonly HandPlayer[],
  seat: number,
): PanelDetails {
  const { formula } = getBidsSettings(match.ruleSnapshot);
  const participant = match.participants[seat];
  if (!participant) return {};
  const players = handPlayers
    .filter((player) => player.participant.seat === seat)
    .sort((first, second) => first.memberIndex - second.memberIndex)
    .map((player) => ({
      ...player,
      name: getPlayerName(profiles, player),
      bid: currentHand.round?.bids?.[player.memberKey],
    }));
  const isSide = countMembers(participant) > 1;
  const members = isSide ? players : [];
  const solePlayer = isSide ? undefined : players[0];
  const bagCount = hasBags(match) ? (bagCounts.get(participant.key) ?? 0) : null;
  const dealer = players.find(({ isDealer }) => isDealer);
  // A small panel has room for the mark or the bid, and the bid matters more.
  const hasMark =
    solePlayer?.isDealer && (!solePlayer.bid || profiles.length <= MAX_LARGE_PANEL_COUNT);

  const extraLabels = [
    bagCount !== null && translate('bids.bagCount', { count: bagCount }),
    ...members.map(
      ({ name, bid }) =>
        bid && translate('bids.playerBid', { name, bid: describeBid(formula, bid) }),
    ),
    dealer && translate('matches.live.playerDeals', getSubjectValues(dealer)),
  ];
  return {
    caption: solePlayer?.bid && describeBid(formula, solePlayer.bid),
    mark: hasMark ? { icon: DEALER_ICON, label: translate('matches.live.deals') } : undefined,
    extraLabel: extraLabels.filter(Boolean).join(', '),
    renderExtra: ({ panelWidth }) =>
      (bagCount !== null || members.length > 0) && (
        <Column $gap={ROW_GAP}>
          {bagCount !== null && <BagRow bagCount={bagCount} panelWidth={panelWidth} />}
          {members.map(({ memberKey, name, bid, isDealer }) => (
            <MemberRow
              key={memberKey}
              name={name}
              formula={formula}
              bid={bid}
              isDealer={isDealer}
              panelWidth={panelWidth}
            />
          ))}
        </Column>
      ),
  };
}
