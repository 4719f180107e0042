import type { Match } from '../records/match';
import { computeSheetRanks } from '../scoreSheets';

export function getFinalTotals(match: Match): (number | null)[] {
  return match.participants.map((participant) => participant.finalTotal);
}

export function getWinnerSeats(match: Match): number[] {
  return match.participants
    .filter(({ id }) => match.winnerParticipantIds.includes(id))
    .map(({ seat }) => seat);
}

/** Returns each seat's rank: the order chosen by hand, or winners first and those who left last. */
export function getMatchRanks(match: Match): number[] {
  const { participants, manualRanks } = match;
  if (manualRanks) return participants.map(({ key }) => manualRanks[key] ?? participants.length);

  const ranks = computeSheetRanks(match, getWinnerSeats(match));
  if (participants.every(({ leftAt }) => leftAt === undefined)) return ranks;
  const sortKeys = participants.map(({ id, seat, leftAt }) => {
    const isRankedLast = leftAt !== undefined && !match.winnerParticipantIds.includes(id);
    return (ranks[seat] ?? 0) + (isRankedLast ? participants.length : 0);
  });
  return sortKeys.map((key) => 1 + sortKeys.filter((otherKey) => otherKey < key).length);
}

export function compareNewestFirst(first: Match, second: Match): number {
  return second.startedAt - first.startedAt || (first.id < second.id ? -1 : 1);
}
