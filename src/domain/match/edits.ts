import { getNextTimestamp, editRecord, type EditContext } from '../records/base';
import { getPlayedRounds, type Match, type MatchResult, type Round } from '../records/match';
import { computeTotals, getLeaderSeats } from '../scoring';

/** Recomputes `finalTotal`, and the winners of a finished match unless they were chosen by hand. */
export function recomputeMatch(match: Match): Match {
  const roundPoints = getPlayedRounds(match).map((round) => round.points);
  const totals = computeTotals(roundPoints, match.participants.length);
  const participants = match.participants.map((participant) => ({
    ...participant,
    finalTotal: totals[participant.seat] ?? null,
  }));
  if (match.status !== 'finished' || match.isWinnerManual) return { ...match, participants };

  const winnerParticipantIds = getParticipantIds(match, getLeaderSeats(match.ruleSnapshot, totals));
  return { ...match, participants, winnerParticipantIds };
}

function getParticipantIds(match: Match, seats: readonly number[]): string[] {
  return match.participants.filter(({ seat }) => seats.includes(seat)).map(({ id }) => id);
}

export function addRound(
  match: Match,
  points: Round['points'],
  { now, createId }: Pick<EditContext, 'now' | 'createId'>,
): Match {
  const createdAt = getNextTimestamp(match.rounds.at(-1)?.createdAt ?? 0, now);
  const round = { id: createId(), createdAt, updatedAt: createdAt, deleted: false, points };
  return recomputeMatch({ ...match, rounds: [...match.rounds, round] });
}

export type RoundChanges = Partial<Pick<Round, 'points' | 'deleted'>>;

export function editRound(
  match: Match,
  roundId: string,
  changes: RoundChanges,
  now: number,
): Match {
  const rounds = match.rounds.map((round) =>
    round.id === roundId
      ? { ...round, ...changes, updatedAt: getNextTimestamp(round.updatedAt, now) }
      : round,
  );
  return recomputeMatch({ ...match, rounds });
}

export const ACTIVE_RESULT: Omit<MatchResult, 'resultUpdatedAt'> = {
  status: 'active',
  endedAt: null,
  winnerParticipantIds: [],
  isWinnerManual: false,
  isForfeit: false,
};

function replaceResult(match: Match, result: Partial<MatchResult>, now: number): Match {
  const resultUpdatedAt = getNextTimestamp(match.resultUpdatedAt, now);
  return recomputeMatch({ ...match, ...ACTIVE_RESULT, ...result, resultUpdatedAt });
}

export interface FinishOptions {
  /** Winners chosen by hand. When absent, the leaders win. */
  winnerSeats?: readonly number[];
  isForfeit?: boolean;
  endedAt?: number;
}

export function finishMatch(match: Match, options: FinishOptions, now: number): Match {
  const { winnerSeats, isForfeit = false, endedAt = now } = options;
  return replaceResult(
    match,
    {
      status: 'finished',
      endedAt: Math.max(endedAt, match.startedAt),
      winnerParticipantIds: getParticipantIds(match, winnerSeats ?? []),
      isWinnerManual: winnerSeats !== undefined,
      isForfeit,
    },
    now,
  );
}

export function abandonMatch(match: Match, now: number): Match {
  return replaceResult(
    match,
    { status: 'abandoned', endedAt: Math.max(now, match.startedAt) },
    now,
  );
}

export function reopenMatch(match: Match, now: number): Match {
  return replaceResult(match, ACTIVE_RESULT, now);
}

/** Moves `endedAt` with `startedAt`, so that the duration stays the same. */
export function changeMatchStart(match: Match, startedAt: number, now: number): Match {
  const movedMatch = editRecord(match, { startedAt }, now);
  if (match.endedAt === null) return movedMatch;
  return {
    ...movedMatch,
    endedAt: startedAt + Math.max(0, match.endedAt - match.startedAt),
    resultUpdatedAt: getNextTimestamp(match.resultUpdatedAt, now),
  };
}
