// The state of the entry sheet: the stored inputs of a hand, under the changes that are not saved.
import { MAX_ROUND_POINTS } from '../limits';
import type { Round } from '../records/round';
import { sumBy } from '../sumBy';
import type { HandInputs } from './bidsEdits';
import type { Hand } from './bidsHands';
import type { HandPlayer } from './bidsPlayers';

export interface HandDraft {
  bids: NonNullable<Round['bids']>;
  tricks: Record<string, number>;
  bonuses: Record<string, number>;
}

export interface PlayerInputs extends HandPlayer {
  bid: number | undefined;
  isBlind: boolean;
  tricks: number | undefined;
  /** True if `tricks` is the rest of the hand, and not a value that was entered. */
  isSuggested: boolean;
  bonus: number;
}

export interface HandError {
  kind: 'missingBid' | 'missingTricks' | 'bidTooHigh' | 'tricksTooHigh' | 'bonusTooLarge';
  player: PlayerInputs;
}

/** Suggests the tricks that the sum decides: those of the last player, or 0 once none is left. */
export function listPlayerInputs(
  { round, size }: Hand,
  players: readonly HandPlayer[],
  draft: HandDraft,
): PlayerInputs[] {
  const inputs = players.map((player) => {
    const { memberKey } = player;
    const { bid, isBlind = false } = draft.bids[memberKey] ?? round?.bids?.[memberKey] ?? {};
    const storedTricks = round?.tricks?.[memberKey];
    const tricks = draft.tricks[memberKey] ?? storedTricks?.tricks;
    const bonus = draft.bonuses[memberKey] ?? storedTricks?.bonus ?? 0;
    return { ...player, bid, isBlind, tricks, isSuggested: false, bonus };
  });
  const remainingCount = Math.max(0, size - sumBy(inputs, ({ tricks = 0 }) => tricks));
  const missingCount = inputs.filter(({ tricks }) => tricks === undefined).length;
  if (missingCount > 1 && remainingCount > 0) return inputs;
  return inputs.map((player) =>
    player.tricks === undefined ? { ...player, tricks: remainingCount, isSuggested: true } : player,
  );
}

/** A stored value can exceed `handSize` after a player has joined, since the hand then shrinks. */
export function findHandError(inputs: readonly PlayerInputs[], handSize: number): HandError | null {
  for (const player of inputs) {
    if (player.bid === undefined) return { kind: 'missingBid', player };
    if (player.bid > handSize) return { kind: 'bidTooHigh', player };
  }
  for (const player of inputs) {
    if (player.tricks === undefined) return { kind: 'missingTricks', player };
    if (player.tricks > handSize) return { kind: 'tricksTooHigh', player };
    if (Math.abs(player.bonus) > MAX_ROUND_POINTS) return { kind: 'bonusTooLarge', player };
  }
  return null;
}

/** Leaves out what the user did not touch, which another device may have changed meanwhile. */
export function listChangedInputs(inputs: readonly PlayerInputs[], draft: HandDraft): HandInputs {
  const entries = inputs.flatMap(({ memberKey, tricks, isSuggested, bonus }) => {
    const isChanged = isSuggested || memberKey in draft.tricks || memberKey in draft.bonuses;
    if (!isChanged || tricks === undefined) return [];
    return [[memberKey, { tricks, ...(bonus !== 0 && { bonus }) }] as const];
  });
  return { bids: draft.bids, tricks: Object.fromEntries(entries) };
}
