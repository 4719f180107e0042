import type { Round } from '../../../domain/records/round';
import type { MatchView } from '../MatchLoader';
import type { EntrySheetRow } from './EntrySheet';

/** Lists those who have not left, and anyone else with a score in `round`. */
export function listEntryRows(
  { match, profiles }: MatchView,
  round: Round | undefined,
  startingScore = 0,
): EntrySheetRow[] {
  return match.participants.flatMap(({ key, seat, leftAt, finalTotal }) => {
    const profile = profiles[seat];
    const score = round?.scores[key];
    if (!profile || (leftAt !== undefined && !score)) return [];
    const countedPoints = round?.deleted ? 0 : (score?.points ?? 0);
    return { key, profile, baseTotal: (finalTotal ?? startingScore) - countedPoints };
  });
}
