import type { Match } from '../records/match';
import { countMembers } from '../scoreSheets/bidsHands';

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
export function getDealerPosition(
  { participants, firstDealer, ruleSnapshot }: Match,
  roundIndex: number,
): DealerPosition | undefined {
  const remaining = participants.filter(({ leftAt }) => leftAt === undefined);
  const firstSeat = participants.find(({ key }) => key === firstDealer?.key)?.seat ?? 0;
  const turnIndex =
    remaining.filter(({ seat }) => seat < firstSeat).length +
    (firstDealer?.memberIndex ?? 0) * remaining.length +
    (roundIndex - (firstDealer?.roundIndex ?? 0));
  const dealer = remaining[getModulo(turnIndex, remaining.length)];
  if (!dealer) return undefined;
  const lapIndex = Math.floor(turnIndex / remaining.length);
  // Only a bids sheet tells the players of an unnamed side apart.
  const memberCount =
    ruleSnapshot.scoreSheet.kind === 'bids' ? countMembers(dealer) : dealer.memberIds.length || 1;
  return { seat: dealer.seat, memberIndex: getModulo(lapIndex, memberCount) };
}
