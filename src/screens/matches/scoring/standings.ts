import { getInitialTotal } from '../../../domain/match/startingTotals';
import type { Match } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { computeSheetRanks, getScoreSheetModule } from '../../../domain/scoreSheets';
import { getEndLimits } from '../../../domain/scoring';
import { formatNumber, formatOrdinal } from '../../../formatters/format';
import type { AppTheme } from '../../../theme/themes';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';

/** What any panel shows of one participant. */
export interface Standing {
  key: string;
  profile: Profile;
  total: number;
  /** `null` before the first score, and for a participant who left. */
  rank: number | null;
  lastPoints: number | null;
  hasLeft: boolean;
  /** Toward the target or the round limit; `null` without either. */
  progress: { fraction: number; label: string } | null;
}

function getProgress(match: Match, total: number, roundCount: number): Standing['progress'] {
  const { targetScore, roundLimit } = getEndLimits(match.ruleSnapshot);
  if (targetScore !== null) {
    const label =
      total >= targetScore
        ? translate('matches.live.targetReached')
        : translate('matches.live.toGo', {
            count: targetScore - total,
            points: formatNumber(targetScore - total),
          });
    return { fraction: total / targetScore, label };
  }
  if (roundLimit === null) return null;
  const label =
    roundCount > roundLimit
      ? translate('matches.live.extraRounds', { count: roundCount - roundLimit })
      : translate('matches.live.roundsPlayed', { played: roundCount, limit: roundLimit });
  return { fraction: roundCount / roundLimit, label };
}

function findLastPoints({ rounds }: Match, key: string): number | null {
  const round = rounds.findLast(({ deleted, kind, scores }) => !deleted && !kind && scores[key]);
  return round?.scores[key]?.points ?? null;
}

export function getStandings({ match, profiles }: MatchView): Standing[] {
  const startingScore = getInitialTotal(match.ruleSnapshot);
  const roundCount =
    match.ruleSnapshot.roundLimit === null
      ? 0
      : getScoreSheetModule(match).countCompletedRounds(match);
  const hasScores = match.participants.some(({ finalTotal }) => finalTotal !== null);
  const present = match.participants
    .filter(({ leftAt }) => leftAt === undefined)
    .map((participant) => ({
      ...participant,
      finalTotal: participant.finalTotal ?? startingScore,
    }));
  const ranks = computeSheetRanks({ ...match, participants: present });

  return match.participants.flatMap(({ key, seat, finalTotal, leftAt }) => {
    const profile = profiles[seat];
    const total = finalTotal ?? startingScore;
    const rank = ranks[present.findIndex((participant) => participant.key === key)];
    if (!profile) return [];
    return {
      key,
      profile,
      total,
      rank: hasScores ? (rank ?? null) : null,
      lastPoints: finalTotal === null ? null : findLastPoints(match, key),
      hasLeft: leftAt !== undefined,
      progress: getProgress(match, total, roundCount),
    };
  });
}

/** For screen readers: "Ana, total 25, leading", followed by `details`. */
export function describeStanding(
  { profile, total, rank, hasLeft }: Standing,
  ...details: (string | undefined)[]
): string {
  const rankText = rank === 1 ? translate('matches.live.leading') : rank && formatOrdinal(rank);
  return [
    translate('matches.live.panelLabel', { name: profile.name, total: formatNumber(total) }),
    hasLeft ? translate('matches.live.hasLeft') : rankText,
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The panel of a participant who left is grey, and dark enough for white text in both themes. */
export function getPanelColor(
  { hasLeft, profile }: Standing,
  { isDark, colors }: AppTheme,
): string {
  if (!hasLeft) return profile.color;
  return isDark ? colors.surfaceMuted : colors.textMuted;
}

/** The character count of the longest total. */
export function getTotalLength(standings: readonly Standing[]): number {
  return Math.max(...standings.map(({ total }) => formatNumber(total).length));
}
