import { formatNumber } from '../../../../formatters/format';
import { getSubjectValues } from '../../../../formatters/profileText';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';

export function describeCounterTotal(
  { match, profiles }: MatchView,
  key: string,
  result: string,
): string {
  const { seat = 0, finalTotal = null } =
    match.participants.find((other) => other.key === key) ?? {};
  const subject = getSubjectValues(profiles[seat] ?? { name: '' });
  return translate('matches.counter.saved', {
    ...subject,
    total: formatNumber(finalTotal),
    result,
  });
}
