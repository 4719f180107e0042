import type { Match } from '../records/match';
import { computeRanks } from '../scoring';

export function getFinalTotals(match: Match): (number | null)[] {
  return match.participants.map((participant) => participant.finalTotal);
}

export function getWinnerSeats(match: Match): number[] {
  return match.participants
    .filter(({ id }) => match.winnerParticipantIds.includes(id))
    .map(({ seat }) => seat);
}

/** Returns each seat's rank, with the recorded winners first. */
export function getMatchRanks(match: Match): number[] {
  return computeRanks(match.ruleSnapshot, getFinalTotals(match), getWinnerSeats(match));
}

export function compareNewestFirst(first: Match, second: Match): number {
  return second.startedAt - first.startedAt || (first.id < second.id ? -1 : 1);
}

export function toggleSeat(seats: readonly number[], seat: number): number[] {
  return seats.includes(seat) ? seats.filter((other) => other !== seat) : [...seats, seat];
}
