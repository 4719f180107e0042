import type { Match } from '../records/match';
import { countMembers } from '../scoreSheets/bidsHands';
import { getPresentParticipants } from '../scoreSheets/shared';

export interface DealerPosition {
  seat: number;
  memberIndex: number;
}

function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/**
 * The deal passes seat by seat from `firstDealer`, and skips those who left. Teammates sit apart, so
 * a side's members take it in turn.
 */
export function getDealerPosition(match: Match, roundIndex: number): DealerPosition | undefined {
  const { participants, firstDealer, ruleSnapshot } = match;
  const presentParticipants = getPresentParticipants(match);
  const firstSeat = participants.find(({ key }) => key === firstDealer?.key)?.seat ?? 0;
  const turnIndex =
    presentParticipants.filter(({ seat }) => seat < firstSeat).length +
    (firstDealer?.memberIndex ?? 0) * presentParticipants.length +
    (roundIndex - (firstDealer?.roundIndex ?? 0));
  const dealer = presentParticipants[getModulo(turnIndex, presentParticipants.length)];
  if (!dealer) return undefined;
  const cycleIndex = Math.floor(turnIndex / presentParticipants.length);
  // Only a bids sheet distinguishes the players of an unnamed side.
  const memberCount =
    ruleSnapshot.scoreSheet.kind === 'bids'
      ? countMembers(dealer)
      : Math.max(1, dealer.memberIds.length);
  return { seat: dealer.seat, memberIndex: getModulo(cycleIndex, memberCount) };
}
