import { getCountedRounds, getPlayedRounds, type Match } from '../records/match';
import type { Round } from '../records/round';
import type { CounterSettings } from '../records/scoreSheet';
import { getPresentParticipants, isGameRuleMet } from './shared';
import type { ScoreSheetModule } from './types';

export function getCounterSettings({ ruleSnapshot: { scoreSheet } }: Match): CounterSettings {
  if (scoreSheet.kind !== 'counter')
    throw new Error(`Expected scoreSheet.kind "counter", received "${scoreSheet.kind}"`);
  return scoreSheet;
}

/** Each entry is a round with one score. A row is complete once everyone has that many entries. */
function countCompletedRounds(match: Match): number {
  const entries = getPlayedRounds(match);
  const entryCounts = getPresentParticipants(match).map(
    ({ key }) => entries.filter(({ scores }) => scores[key]).length,
  );
  return Math.min(entries.length, ...entryCounts);
}

export const counterModule: ScoreSheetModule = {
  countCompletedRounds,
  // Counting reads the whole log, on every tap, so it is skipped where no limit needs it.
  isEndRuleMet: (match) =>
    isGameRuleMet(match, match.ruleSnapshot.roundLimit === null ? 0 : countCompletedRounds(match)),
};

export interface LogEntry {
  round: Round;
  seat: number;
  points: number;
  /** The participant's total after this entry. */
  total: number;
}

/** Returns one entry per score, newest first. */
export function listLogEntries(match: Match): LogEntry[] {
  const totals = match.participants.map(() => 0);
  const entries: LogEntry[] = [];
  for (const round of getCountedRounds(match)) {
    for (const { key, seat } of match.participants) {
      const points = round.scores[key]?.points;
      if (points === undefined) continue;
      const total = (totals[seat] ?? 0) + points;
      totals[seat] = total;
      entries.push({ round, seat, points, total });
    }
  }
  return entries.reverse();
}
