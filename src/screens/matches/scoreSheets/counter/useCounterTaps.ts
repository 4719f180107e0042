import { useRef } from 'react';
import { addCounterTap, type CounterTap } from '../../../../domain/scoreSheets/counterEdits';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { describeCounterTotal } from './counterText';

/** Returns the handler of a step button, which merges consecutive taps into one entry. */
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
