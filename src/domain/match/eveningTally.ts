import dayjs, { type Dayjs } from 'dayjs';
import type { Match, Participant } from '../records/match';
import { getLineupKey, resolveId, type Roster } from '../roster/roster';
import { hasCountedResult } from '../statistics/countedMatches';

// An evening runs past midnight, so its day changes in the early morning.
const DAY_START_HOUR = 5;
const EVENING_START_HOUR = 17;

export interface EveningTally {
  /** Indexed by seat. */
  winCounts: number[];
  isDaytime: boolean;
}

type Side = Pick<Participant, 'playerId' | 'memberIds' | 'label'>;

/** Equal for the same people, with or without a team record, and after merges. */
function getSideKey(roster: Roster, { playerId, memberIds, label }: Side): string {
  if (playerId !== null) return resolveId(roster, playerId);
  return memberIds.length > 0 ? getLineupKey(roster, memberIds) : (label?.key ?? '');
}

function getDayStart(now: number): Dayjs {
  return dayjs(now).subtract(DAY_START_HOUR, 'hour').startOf('day').hour(DAY_START_HOUR);
}

export function isFromThisEvening({ startedAt }: Match, now: number): boolean {
  return !getDayStart(now).isAfter(startedAt);
}

/**
 * Counts this evening's wins among the same sides at the same game, or returns `null` if there are
 * none. `historyMatches` is newest first and without duplicates.
 */
export function getEveningTally(
  { gameId, participants }: { gameId: string; participants: readonly Side[] },
  historyMatches: readonly Match[],
  roster: Roster,
  now: number,
): EveningTally | null {
  const dayStart = getDayStart(now);
  const getKey = (side: Side): string => getSideKey(roster, side);
  const sideKeys = participants.map(getKey);
  const winnerKeys: string[] = [];
  for (const match of historyMatches) {
    if (dayStart.isAfter(match.startedAt)) break;
    const hasSameSides =
      match.participants.length === sideKeys.length &&
      match.participants.every((participant) => sideKeys.includes(getKey(participant)));
    if (match.gameId !== gameId || !hasSameSides || !hasCountedResult(match)) continue;
    const winners = match.participants.filter(({ id }) => match.winnerParticipantIds.includes(id));
    if (winners.length < sideKeys.length) winnerKeys.push(...winners.map(getKey));
  }
  if (winnerKeys.length === 0) return null;
  return {
    winCounts: sideKeys.map((key) => winnerKeys.filter((winnerKey) => winnerKey === key).length),
    isDaytime: dayStart.hour(EVENING_START_HOUR).isAfter(now),
  };
}
