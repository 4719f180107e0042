import { getPlayedRounds, type Match } from '../records/match';
import { getPresentParticipants, isGameRuleMet } from './shared';
import type { ScoreSheetModule } from './types';

type CounterSettings = Extract<Match['ruleSnapshot']['scoreSheet'], { kind: 'counter' }>;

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
  isEndRuleMet: (match) => isGameRuleMet(match, countCompletedRounds(match)),
};
