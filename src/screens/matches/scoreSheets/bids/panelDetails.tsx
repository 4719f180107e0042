import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Column, Fill, Row } from '../../../../components/layout';
import type { Match } from '../../../../domain/records/match';
import { BAG_LIMIT } from '../../../../domain/scoreSheets/bidsFormulas';
import { countMembers, type HandHistory } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import type { HandPlayer } from '../../../../domain/scoreSheets/bidsPlayers';
import { formatNumber } from '../../../../formatters/format';
import { getSubjectValues } from '../../../../formatters/profileText';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { MarkPill, PANEL_TEXT_PROPS } from '../../scoring/PanelMarks';
import type { PanelDetails } from '../../scoring/ScorePanel';
import { describeBid, formatBid, getPlayerName } from './bidText';

const DEALER_ICON = 'cards-playing-outline';
const BAG_ROW_HEIGHT = 18;
const MEMBER_ROW_HEIGHT = 32;
const ROW_GAP = 6;
/** Taken from the tiles of sides, whose tall panels would otherwise push the table out of view. */
const TABLE_RESERVE_HEIGHT = 56;
const MIN_WIDTH_FOR_DEALER_LABEL = 160;
const MAX_LARGE_PANEL_COUNT = 4;
const MIN_WIDTH_FOR_BAG_DOTS = 130;

const MemberRow = styled(Row)`
  min-height: ${MEMBER_ROW_HEIGHT}px;
  padding: 0 8px;
`;

// Darkens the panel's color, whichever it is.
const Shade = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-radius: 8px;
  opacity: 0.4;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const MemberName = styled(Row)`
  flex: 1;
  min-width: 0;
`;

const BagDot = styled.View<{ $isFilled: boolean }>`
  flex: 1;
  max-width: 7px;
  aspect-ratio: 1;
  border-radius: 4px;
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'onColor' : 'onColorBorder']};
`;

function BagRow({ bagCount, hasDots }: { bagCount: number; hasDots: boolean }): ReactElement {
  return (
    <Row $gap={6}>
      {hasDots && (
        <Fill>
          <Row $gap={2}>
            {Array.from({ length: BAG_LIMIT }, (_, index) => (
              <BagDot key={index} $isFilled={index < bagCount} />
            ))}
          </Row>
        </Fill>
      )}
      <AppText {...PANEL_TEXT_PROPS} variant="small" weight="semibold">
        {translate('bids.bagCount', { count: bagCount })}
      </AppText>
    </Row>
  );
}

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
  const [members, [player]] = isSide ? [players, []] : [[], players];
  const bagCount = hasBags(match) ? (bagCounts.get(participant.key) ?? 0) : null;
  const dealer = players.find(({ isDealer }) => isDealer);
  // A small panel has room for the mark or the bid, and the bid matters more.
  const hasMark = player?.isDealer && (!player.bid || profiles.length <= MAX_LARGE_PANEL_COUNT);
  const dealerLabel = translate('matches.live.deals');

  const extraLabels = [
    bagCount !== null && translate('bids.bagCount', { count: bagCount }),
    ...members.map(
      ({ name, bid }) =>
        bid && translate('bids.playerBid', { name, bid: describeBid(formula, bid) }),
    ),
    dealer && translate('matches.live.playerDeals', getSubjectValues(dealer)),
  ];
  return {
    caption: player?.bid && describeBid(formula, player.bid),
    mark: hasMark ? { icon: DEALER_ICON, label: dealerLabel } : undefined,
    extraLabel: extraLabels.filter(Boolean).join(', '),
    renderExtra: ({ panelWidth }) =>
      (bagCount !== null || members.length > 0) && (
        <Column $gap={ROW_GAP}>
          {bagCount !== null && (
            <BagRow bagCount={bagCount} hasDots={panelWidth >= MIN_WIDTH_FOR_BAG_DOTS} />
          )}
          {members.map(({ memberKey, name, bid, isDealer }) => (
            <MemberRow key={memberKey} $gap={4}>
              <Shade />
              <MemberName $gap={4}>
                <AppText {...PANEL_TEXT_PROPS}>{name}</AppText>
                {isDealer && (
                  <MarkPill
                    icon={DEALER_ICON}
                    label={
                      panelWidth >= MIN_WIDTH_FOR_DEALER_LABEL && !bid?.isBlind
                        ? dealerLabel
                        : undefined
                    }
                  />
                )}
              </MemberName>
              <AppText
                {...PANEL_TEXT_PROPS}
                variant={bid?.isBlind ? 'small' : 'heading'}
                weight="bold"
                isNumeric
              >
                {bid ? formatBid(formula, bid) : formatNumber(null)}
              </AppText>
            </MemberRow>
          ))}
        </Column>
      ),
  };
}
