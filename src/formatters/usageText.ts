import type { UsageById } from '../domain/roster/usage';
import { type WinTally } from '../domain/statistics/tallies';
import { formatNumber, formatRelativeDay, joinDetails } from './format';
import { translate } from '../translations/translate';

/** For example "1,204 matches". */
export function describeMatchCount(count: number): string {
  return translate('history.matchCount', { count, number: formatNumber(count) });
}

/** For example "12 matches · Last played: Sat". `usageById` is `null` while the history loads. */
export function describeUsage(usageById: UsageById | null, id: string, now: number): string {
  if (!usageById) return translate('roster.usage.loading');
  const usage = usageById.get(id);
  if (usage?.referencedBy !== 'match') return translate('roster.usage.none');
  if (usage.playedCount === 0) return translate('roster.usage.noneFinished');
  return joinDetails(
    describeMatchCount(usage.playedCount),
    translate('roster.usage.lastPlayed', { day: formatRelativeDay(usage.lastPlayedAt, now) }),
  );
}

/** For example "9 wins in 14". */
export function describeWinCount({ winCount, playedCount }: WinTally): string {
  return translate('players.page.winCount', {
    count: winCount,
    wins: formatNumber(winCount),
    played: formatNumber(playedCount),
  });
}

/** For example "64%". */
