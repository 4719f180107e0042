import { listRanks, sortByRank } from '../ranks';
import type { Match, Participant } from '../records/match';
import { computeSheetRanks } from '../scoreSheets';
import { rankSortKeys } from '../scoring';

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
  const { participants, removedParticipants, manualRanks } = match;
  if (manualRanks) {
    const storedRanks = participants.map(({ key }) => manualRanks[key] ?? participants.length);
    // A removed participant leaves a gap in the stored ranks.
    return removedParticipants ? rankSortKeys(storedRanks) : storedRanks;
  }

  const ranks = computeSheetRanks(match, getWinnerSeats(match));
  if (participants.every(({ leftAt }) => leftAt === undefined)) return ranks;
  const entries = participants.map(({ id, seat, leftAt }) => ({
    isRankedLast: leftAt !== undefined && !match.winnerParticipantIds.includes(id),
    rank: ranks[seat] ?? 0,
  }));
  return listRanks(
    entries,
    (first, second) =>
      Number(first.isRankedLast) - Number(second.isRankedLast) || first.rank - second.rank,
  );
}

/** Best first. Participants of equal rank keep their seat order. */
export function listRankedParticipants(match: Match): (Participant & { rank: number })[] {
  const ranks = getMatchRanks(match);
  return sortByRank(
    match.participants.map((participant) => ({
      ...participant,
      rank: ranks[participant.seat] ?? 0,
    })),
  );
}

export function compareNewestFirst(first: Match, second: Match): number {
  return second.startedAt - first.startedAt || (first.id < second.id ? -1 : 1);
}
