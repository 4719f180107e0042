import type { CompetitorResult } from './overview';

const LAST_RESULT_COUNT = 5;

export interface RecentResults {
  currentStreak: number;
  longestStreak: number;
  /** Oldest first. */
  lastResults: CompetitorResult[];
}

/** `results` must be ordered oldest first. A shared win continues a streak. */
export function summarizeRecentResults(results: readonly CompetitorResult[]): RecentResults {
  let currentStreak = 0;
  let longestStreak = 0;
  for (const { isWin } of results) {
    currentStreak = isWin ? currentStreak + 1 : 0;
    longestStreak = Math.max(longestStreak, currentStreak);
  }
  return { currentStreak, longestStreak, lastResults: results.slice(-LAST_RESULT_COUNT) };
}
