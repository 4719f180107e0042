import type { GameRules } from '../records/game';
import type { BidsSettings } from '../records/scoreSheet';
import { getEndLimits } from '../scoring';

export interface PlayerCounts {
  /** In the first hand. It fixes the sequence, so that a later change moves no earlier hand. */
  initial: number;
  current: number;
}

export function getBidsSettings({ scoreSheet }: GameRules): BidsSettings {
  if (scoreSheet.kind !== 'bids')
    throw new Error(`Expected scoreSheet.kind "bids", received "${scoreSheet.kind}"`);
  return scoreSheet;
}

/** A sheet that deals from a deck needs a card for each player. Any other count is only suggested. */
export function getMaxPlayerCount({ scoreSheet }: GameRules): number {
  return scoreSheet.kind === 'bids' ? (scoreSheet.hands.deckSize ?? Infinity) : Infinity;
}

function getMaxHandSize(rules: GameRules, playerCount: number): number {
  const { maxHandSize, deckSize = Infinity } = getBidsSettings(rules).hands;
  return Math.max(1, Math.min(maxHandSize, Math.floor(deckSize / playerCount)));
}

/** The number of cards that each player holds, which is also the number of tricks. */
export function getHandSize(rules: GameRules, handIndex: number, counts: PlayerCounts): number {
  const maxSize = getMaxHandSize(rules, counts.current);
  switch (getBidsSettings(rules).hands.sequence) {
    case 'fixed':
      return maxSize;
    case 'rising':
      return Math.min(maxSize, handIndex + 1);
    case 'downAndUp': {
      const stepCount = getMaxHandSize(rules, counts.initial) - 1;
      const cycleIndex = handIndex % Math.max(1, 2 * stepCount);
      return Math.min(maxSize, 1 + Math.abs(stepCount - cycleIndex));
    }
  }
}

/** The round limit, or else the length of the sequence. `null` if only points end the match. */
export function getHandCount(rules: GameRules, counts: PlayerCounts): number | null {
  const { targetScore, roundLimit } = getEndLimits(rules);
  const { sequence } = getBidsSettings(rules).hands;
  if (roundLimit !== null || targetScore !== null || sequence === 'fixed') return roundLimit;
  return sequence === 'rising'
    ? getMaxHandSize(rules, Math.max(counts.initial, counts.current))
    : 2 * getMaxHandSize(rules, counts.initial) - 1;
}
