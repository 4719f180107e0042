import { clampTimestamp } from '../records/base';
import { getPlayedRounds, type Match, type MatchResult } from '../records/match';
import { editRecord } from '../records/parts';
import { recomputeMatch } from './recompute';

/** Returns `match` itself if `changes` changes nothing. */
export function editMatch(match: Match, changes: Partial<Match>, now: number): Match {
  const editedMatch = editRecord(match, changes, now);
  return editedMatch === match ? match : recomputeMatch(editedMatch);
}

export const ACTIVE_RESULT = {
  status: 'active',
  durationMs: null,
  winnerParticipantIds: [],
  isWinnerManual: false,
  isForfeit: false,
} satisfies MatchResult;

function replaceResult(match: Match, result: Partial<MatchResult>, now: number): Match {
  const clearedResult = { ...ACTIVE_RESULT, reopenedAt: undefined, manualRanks: undefined };
  return editMatch(match, { ...clearedResult, ...result }, now);
}

/** The time since a match was reopened counts only if another round was played. */
function getDurationMs(match: Match, now: number): number {
  const { startedAt, durationMs, reopenedAt = Infinity } = match;
  if (durationMs === null) return clampTimestamp(now - startedAt);
  const hasResumed = getPlayedRounds(match).some(({ createdAt }) => createdAt > reopenedAt);
  return clampTimestamp(durationMs + (hasResumed ? Math.max(0, now - reopenedAt) : 0));
}

export interface FinishOptions {
  /** Winners chosen by hand. When absent, rank 1 of `ranks` wins, or else the leaders. */
  winnerSeats?: readonly number[];
  /** A finishing order chosen by hand, indexed by seat. */
  ranks?: readonly number[];
  isForfeit?: boolean;
  endedAt?: number;
}

/** Also corrects the result of a finished match, which keeps its duration. */
export function finishMatch(match: Match, options: FinishOptions, now: number): Match {
  const { ranks, isForfeit = false, endedAt = now } = options;
  const { participants } = match;
  const winnerSeats =
    options.winnerSeats ?? ranks?.flatMap((rank, seat) => (rank === 1 ? [seat] : []));
  const winners = participants.filter(({ seat }) => winnerSeats?.includes(seat));
  return replaceResult(
    match,
    {
      status: 'finished',
      durationMs: getDurationMs(match, endedAt),
      winnerParticipantIds: winners.map(({ id }) => id),
      isWinnerManual: winnerSeats !== undefined,
      isForfeit,
      manualRanks:
        ranks &&
        Object.fromEntries(participants.map(({ key, seat }) => [key, ranks[seat] ?? ranks.length])),
    },
    now,
  );
}

export function abandonMatch(match: Match, now: number): Match {
  return replaceResult(match, { status: 'abandoned', durationMs: getDurationMs(match, now) }, now);
}

export function reopenMatch(match: Match, now: number): Match {
  if (match.status === 'active') return match;
  return replaceResult(
    match,
    { durationMs: match.durationMs, reopenedAt: clampTimestamp(now) },
    now,
  );
}

/** `endedAt` moves with it, since the result stores the duration. */
export function changeMatchStart(match: Match, startedAt: number, now: number): Match {
  return editMatch(match, { startedAt: clampTimestamp(startedAt) }, now);
}
