import { type EntryField } from '../../../../domain/match/keypadEntry';
import { type PlayerInputs } from '../../../../domain/scoreSheets/bidsDraft';

export type HandStep = 'bids' | 'tricks' | 'bonus';

/** Where the sheet opens. By default, at the first input that is missing. */
export interface HandTarget {
  handIndex: number;
  step?: HandStep;
  seat?: number;
  memberKey?: string;
}

export interface HandSelection {
  step: HandStep;
  memberKey: string | undefined;
  /** The bonus being typed. Absent until the first key, which replaces the stored bonus. */
  bonusField?: EntryField;
}

/** True if `step` needs this player's input. The bonus step needs it from each who made their bid. */
export function isPending({ bid, tricks, isSuggested }: PlayerInputs, step: HandStep): boolean {
  if (step === 'bonus') return bid === tricks;
  return step === 'bids' ? bid === undefined : tricks === undefined || isSuggested;
}

export function getFirstPendingSelection(players: PlayerInputs[], step: HandStep): HandSelection {
  const player = players.find((other) => isPending(other, step)) ?? players[0];
  return { step, memberKey: player?.memberKey };
}

export function getInitialSelection(players: PlayerInputs[], target: HandTarget): HandSelection {
  const isBidMissing = players.some(({ bid }) => bid === undefined);
  const step = target.step ?? (isBidMissing ? 'bids' : 'tricks');
  const seatPlayers = players.filter(
    ({ participant, memberKey }) =>
      participant.seat === target.seat || memberKey === target.memberKey,
  );
  return getFirstPendingSelection(seatPlayers.length > 0 ? seatPlayers : players, step);
}
