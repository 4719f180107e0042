import { listRanks } from '../ranks';
import type { Match } from '../records/match';
import { computeRanks, getLeaderSeats } from '../scoring';
import { bidsModule } from './bids';
import { categoriesModule } from './categories';
import { counterModule } from './counter';
import { roundsModule } from './rounds';
import { getContendingTotals } from './shared';
import { turnsModule } from './turns';
import type { ScoreSheetKind, ScoreSheetModule } from './types';

const SCORE_SHEET_MODULES: Record<ScoreSheetKind, ScoreSheetModule> = {
  rounds: roundsModule,
  turns: turnsModule,
  counter: counterModule,
  bids: bidsModule,
  categories: categoriesModule,
};

export function getScoreSheetModule({ ruleSnapshot }: Match): ScoreSheetModule {
  return SCORE_SHEET_MODULES[ruleSnapshot.scoreSheet.kind];
}

/** Returns the seats that win by the rule if the match ends now. */
export function getMatchLeaderSeats(match: Match): number[] {
  const totals = getContendingTotals(match);
  const priorities = getScoreSheetModule(match).getRankPriorities?.(match);
  if (!priorities) return getLeaderSeats(match.ruleSnapshot, totals);
  const bestPriority = Math.max(...priorities.filter((_, seat) => totals[seat] !== null));
  return getLeaderSeats(
    match.ruleSnapshot,
    totals.map((total, seat) => (priorities[seat] === bestPriority ? total : null)),
  );
}

/** Like `computeRanks` for the totals of `match`, with its score sheet's priorities first. */
export function computeSheetRanks(match: Match, winnerSeats: readonly number[] = []): number[] {
  const totals = match.participants.map(({ finalTotal }) => finalTotal);
  const ranks = computeRanks(match.ruleSnapshot, totals, winnerSeats);
  const priorities = getScoreSheetModule(match).getRankPriorities?.(match);
  if (!priorities) return ranks;
  const entries = ranks.map((rank, seat) => ({
    rank,
    // The winners share rank 1, whatever their priorities.
    priority: winnerSeats.includes(seat) ? Number.MAX_SAFE_INTEGER : (priorities[seat] ?? 0),
  }));
  return listRanks(
    entries,
    (first, second) => second.priority - first.priority || first.rank - second.rank,
  );
}
