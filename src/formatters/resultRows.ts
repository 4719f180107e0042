import { listRankedParticipants } from '../domain/match/results';
import type { Match } from '../domain/records/match';
import type { Profile } from '../domain/roster/profiles';
import { translate } from '../translations/translate';
import { formatNumber, formatOrdinal, joinDetails } from './format';
import { describeMembers } from './profileText';

export interface ResultRow {
  key: string;
  profile: Profile;
  /** Empty for a match without scores or a result, in which everyone would be first. */
  rankText: string;
  isWinner: boolean;
  /** Empty if the match has no scores at all. */
  totalText: string;
  /** Who played for the side, and whether it left early. */
  details: string;
  accessibilityLabel: string;
}

/** Returns one row per participant, best first. */
export function listResultRows(match: Match, profiles: readonly Profile[]): ResultRow[] {
  const hasScores = match.participants.some(({ finalTotal }) => finalTotal !== null);
  const isRanked = hasScores || match.status === 'finished';
  return listRankedParticipants(match).flatMap(({ id, key, seat, rank, finalTotal, leftAt }) => {
    const profile = profiles[seat];
    if (!profile) return [];
    const details = joinDetails(
      describeMembers(profile),
      leftAt !== undefined && translate('matches.result.left'),
    );
    const totalLabel =
      finalTotal === null ? translate('matches.result.noScore') : formatNumber(finalTotal);
    return {
      key,
      profile,
      rankText: isRanked ? formatNumber(rank) : '',
      isWinner: match.winnerParticipantIds.includes(id),
      totalText: hasScores ? formatNumber(finalTotal) : '',
      details,
      accessibilityLabel: [isRanked && formatOrdinal(rank), profile.name, totalLabel, details]
        .filter(Boolean)
        .join(', '),
    };
  });
}
