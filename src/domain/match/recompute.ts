import { MIN_PARTICIPANT_COUNT } from '../limits';
import { clampTimestamp } from '../records/base';
import { getCountedRounds, type Match, type Participant } from '../records/match';
import { ENTRY_FIELDS, type Round } from '../records/round';
import { getMatchLeaderSeats, getScoreSheetModule } from '../scoreSheets';

/** Returns `match` with its removed participants among the others, as merging and restoring need. */
export function includeRemovedParticipants({ removedParticipants = [], ...match }: Match): Match {
  return { ...match, participants: [...match.participants, ...removedParticipants] };
}

export function hasParticipantEntry(round: Round, key: string): boolean {
  return ENTRY_FIELDS.some((field) =>
    Object.keys(round[field] ?? {}).some((entryKey) => entryKey.split('-')[0] === key),
  );
}

/** One device can remove a participant for whom another has entered a score or a win. */
function listRemovedParticipants(match: Match, rounds: readonly Round[]): Participant[] {
  const removedParticipants = match.participants.filter(
    (participant) =>
      participant.isRemoved &&
      !(match.isWinnerManual && match.winnerParticipantIds.includes(participant.id)) &&
      !rounds.some((round) => hasParticipantEntry(round, participant.key)),
  );
  const remainingCount = match.participants.length - removedParticipants.length;
  return remainingCount < MIN_PARTICIPANT_COUNT ? [] : removedParticipants;
}

function sortBySeat({ participants, seatOrder = [] }: Match): Participant[] {
  const getOrderIndex = ({ key }: Participant): number =>
    seatOrder.includes(key) ? seatOrder.indexOf(key) : seatOrder.length;
  return [...participants].sort(
    (first, second) =>
      getOrderIndex(first) - getOrderIndex(second) ||
      (first.joinedAt ?? 0) - (second.joinedAt ?? 0) ||
      (first.key < second.key ? -1 : 1),
  );
}

/** By participant key. A participant without a score has no total. */
function computeTotals(rounds: readonly Round[]): Partial<Record<string, number>> {
  const totals: Partial<Record<string, number>> = {};
  for (const { deleted, scores } of rounds) {
    if (deleted) continue;
    for (const key in scores) totals[key] = (totals[key] ?? 0) + (scores[key]?.points ?? 0);
  }
  return totals;
}

function recomputeSeats(storedMatch: Match): Match {
  const match = includeRemovedParticipants(storedMatch);
  const rounds = getCountedRounds(match);
  const sortedParticipants = sortBySeat(match);
  const removed = listRemovedParticipants({ ...match, participants: sortedParticipants }, rounds);
  const participants = sortedParticipants
    .filter((participant) => !removed.includes(participant))
    .map((participant, seat) => ({ ...participant, seat }));
  const removedParticipants = removed.map((other) => ({ ...other, seat: 0, finalTotal: null }));
  return { ...match, participants, ...(removed.length > 0 && { removedParticipants }) };
}

function recomputeTotals(match: Match): Match {
  const rounds = getScoreSheetModule(match).deriveRounds?.(match) ?? match.rounds;
  const totals = computeTotals(rounds);
  const participants = match.participants.map((participant) => ({
    ...participant,
    finalTotal: totals[participant.key] ?? null,
  }));
  return { ...match, rounds, participants };
}

function computeWinnerIds(match: Match): string[] {
  const leaderSeats = getMatchLeaderSeats(match);
  return match.participants.filter(({ seat }) => leaderSeats.includes(seat)).map(({ id }) => id);
}

/** Derives seats, points, totals, `endedAt` and the winners. Every edit and merge ends with it. */
export function recomputeMatch({ deletedBy, ...storedMatch }: Match): Match {
  const match = recomputeTotals(recomputeSeats(storedMatch));
  const { status, startedAt, durationMs, isWinnerManual, deleted } = match;
  return {
    ...match,
    endedAt: status === 'active' ? null : clampTimestamp(startedAt + (durationMs ?? 0)),
    ...(status === 'finished' &&
      !isWinnerManual && { winnerParticipantIds: computeWinnerIds(match) }),
    ...(deleted && deletedBy && { deletedBy }),
  };
}
