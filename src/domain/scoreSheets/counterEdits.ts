import { appendRound, editRound, upsertRound } from '../match/roundEdits';
import { validatePoints } from '../match/roundValidation';
import { START_ROUND } from '../match/startingTotals';
import type { EditContext } from '../records/base';
import type { Match } from '../records/match';
import type { Score } from '../records/round';
import { getCounterSettings } from './counter';

type Context = Pick<EditContext, 'now' | 'createId'>;

const TAP_JOIN_INTERVAL_MS = 2_000;

/** A tap on this device, and the log entry that took it. */
export interface CounterTap {
  roundId: string;
  key: string;
  time: number;
}

/** Written with the first entry, so that a result recorded as totals never gains it. */
function addStartingScores(match: Match, now: number): Match {
  const { startingScore } = getCounterSettings(match);
  const scores = match.participants
    .filter(({ finalTotal }) => finalTotal === null)
    .map(({ key }) => [key, { points: startingScore }] as const);
  if (startingScore === 0 || scores.length === 0) return match;
  return upsertRound(match, START_ROUND, { scores: Object.fromEntries(scores) }, now);
}

export function addCounterEntry(match: Match, key: string, score: Score, context: Context): Match {
  const round = { id: context.createId(), scores: { [key]: score } };
  return appendRound(addStartingScores(match, context.now), round, context.now);
}

/**
 * Adds `points` to the entry of `lastTap` if that was just now and on the same panel, or else as a
 * new entry. A device joins only its own entries, so a merge keeps every device's taps.
 */
export function addCounterTap(
  match: Match,
  { key, points }: { key: string; points: number },
  lastTap: CounterTap | null,
  context: Context,
): { match: Match; tap: CounterTap } {
  const { now } = context;
  const isWithinInterval =
    lastTap?.key === key && Math.abs(now - lastTap.time) <= TAP_JOIN_INTERVAL_MS;
  const entry = isWithinInterval
    ? match.rounds.find(({ id }) => id === lastTap.roundId)
    : undefined;
  const joinedPoints = (entry?.scores[key]?.points ?? 0) + points;
  const limits = { ...match.ruleSnapshot, allowNegative: true, roundMin: null };

  if (entry && !entry.deleted && !validatePoints(limits, joinedPoints)) {
    const changes = { scores: { [key]: { points: joinedPoints } }, deleted: joinedPoints === 0 };
    const tap = { roundId: entry.id, key, time: now };
    return { match: editRound(match, entry.id, changes, now), tap };
  }
  const roundId = context.createId();
  return {
    match: addCounterEntry(match, key, { points }, { now, createId: () => roundId }),
    tap: { roundId, key, time: now },
  };
}
