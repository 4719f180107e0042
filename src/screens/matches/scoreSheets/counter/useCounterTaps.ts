import { useRef } from 'react';
import { addCounterTap, type CounterTap } from '../../../../domain/scoreSheets/counterEdits';
import { formatNumber } from '../../../../formatters/format';
import { getSubjectValues } from '../../../../formatters/profileText';
import { translate } from '../../../../translations/translate';
import type { ScoreActions } from '../../live/useScoreActions';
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

/** Returns the handler of a step button, which joins quick taps into one entry. */
export function useCounterTaps(
  view: MatchView,
  actions: ScoreActions,
): (key: string, points: number) => void {
  const lastTap = useRef<CounterTap>(null);
  return (key, points) => {
    actions.saveScores(
      (current, context) => {
        const { match, tap } = addCounterTap(current, { key, points }, lastTap.current, context);
        lastTap.current = tap;
        return match;
      },
      (result, match) => describeCounterTotal({ ...view, match }, key, result),
    );
  };
}
