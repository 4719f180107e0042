import { getPlayedRounds, type Match } from '../records/match';
import type { PlayerProfile, Profile } from '../roster/profiles';
import { getEndLimits } from '../scoring';

/** Returns the seat's progress toward the target or the round limit, or `null` without either. */
export function getProgressFraction(match: Match, seat: number): number | null {
  const { targetScore, roundLimit } = getEndLimits(match.ruleSnapshot);
  if (targetScore !== null) return (match.participants[seat]?.finalTotal ?? 0) / targetScore;
  return roundLimit === null ? null : getPlayedRounds(match).length / roundLimit;
}

/** The deal passes seat by seat. Teammates sit apart, so a team's members take it in turn. */
export function getDealer(
  profiles: readonly Profile[],
  playedRoundCount: number,
): PlayerProfile | undefined {
  const members = profiles[playedRoundCount % profiles.length]?.members ?? [];
  return members[Math.floor(playedRoundCount / profiles.length) % members.length];
}
