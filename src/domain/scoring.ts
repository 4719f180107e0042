import type { GameRules, WinRule } from './records/game';

type RoundPoints = readonly (readonly (number | null)[])[];

export interface MatchOutcome {
  totals: number[];
  /** Empty until a round has a score. */
  leaderSeats: number[];
  isEndRuleMet: boolean;
}

export function isLowestWins({ winRule }: { winRule: WinRule }): boolean {
  return winRule === 'lowest_at_end' || winRule === 'lowest_open_ended';
}

export function usesTargetScore(winRule: WinRule): boolean {
  return winRule === 'highest_at_target' || winRule === 'lowest_at_end';
}

export function usesRoundLimit(winRule: WinRule): boolean {
  return usesTargetScore(winRule) || winRule === 'highest_after_rounds';
}

/** Returns the limits that apply under `rules.winRule`; the others are `null`. */
export function getEndLimits(rules: GameRules): Pick<GameRules, 'targetScore' | 'roundLimit'> {
  return {
    targetScore: usesTargetScore(rules.winRule) ? rules.targetScore : null,
    roundLimit: usesRoundLimit(rules.winRule) ? rules.roundLimit : null,
  };
}

/** Returns each seat's total, or `null` for a seat without any score. */
function computeTotals(roundPoints: RoundPoints, participantCount: number): (number | null)[] {
  const totals = new Array<number | null>(participantCount).fill(null);
  for (const points of roundPoints) {
    for (let seat = 0; seat < participantCount; seat++) {
      const value = points[seat] ?? null;
      if (value !== null) totals[seat] = (totals[seat] ?? 0) + value;
    }
  }
  return totals;
}

export function getLeaderSeats(rules: GameRules, totals: readonly (number | null)[]): number[] {
  const scores = totals.filter((total) => total !== null);
  const bestTotal = isLowestWins(rules) ? Math.min(...scores) : Math.max(...scores);
  return totals.flatMap((total, seat) => (total === bestTotal ? [seat] : []));
}

/** `totals` holds `null` for a seat that takes no part in the decision. */
export function isEndRuleMetByTotals(
  rules: GameRules,
  totals: readonly (number | null)[],
  completedRoundCount: number,
): boolean {
  const scores = totals.filter((total) => total !== null);
  const leaderCount = getLeaderSeats(rules, totals).length;
  const { targetScore, roundLimit } = getEndLimits(rules);
  const isLimitReached =
    (targetScore !== null && Math.max(...scores) >= targetScore) ||
    (roundLimit !== null && completedRoundCount >= roundLimit) ||
    (rules.lossThreshold !== null && Math.min(...scores) <= rules.lossThreshold);
  return isLimitReached && (rules.requiresSingleWinner ? leaderCount === 1 : leaderCount > 0);
}

export function getMatchOutcome(
  rules: GameRules,
  roundPoints: RoundPoints,
  participantCount: number,
): MatchOutcome {
  const totals = computeTotals(roundPoints, participantCount);
  return {
    totals: totals.map((total) => total ?? 0),
    leaderSeats: getLeaderSeats(rules, totals),
    isEndRuleMet: isEndRuleMetByTotals(rules, totals, roundPoints.length),
  };
}

/** Returns each seat's rank. Winners come first, seats without a score last, and ties share a rank: 1, 1, 3. */
export function computeRanks(
  rules: GameRules,
  totals: readonly (number | null)[],
  winnerSeats: readonly number[] = [],
): number[] {
  const direction = isLowestWins(rules) ? 1 : -1;
  const sortKeys = totals.map((total, seat) => {
    if (winnerSeats.includes(seat)) return -Infinity;
    return total === null ? Infinity : total * direction;
  });
  return rankSortKeys(sortKeys);
}

/** The lowest key gets rank 1, and equal keys share a rank: 1, 1, 3. */
export function rankSortKeys(sortKeys: readonly number[]): number[] {
  return sortKeys.map((sortKey) => 1 + sortKeys.filter((other) => other < sortKey).length);
}
