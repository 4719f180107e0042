import type { Match } from '../records/match';
import { finishMatch } from './edits';
import { getFinishOptions, getRuleResult, type ResultChoice } from './resultChoice';
import { setRecordedTotal } from './startingTotals';

/** Holds only what the user changed. */
export interface ResultCorrection {
  /** By participant key, for a match without played rounds; `null` removes a total. */
  totals: ReadonlyMap<string, number | null>;
  choice?: ResultChoice;
}

/** Keeps the date and the duration. A match that was reopened meanwhile stays open. */
export function correctResult(
  storedMatch: Match,
  { totals, choice }: ResultCorrection,
  now: number,
): Match {
  if (storedMatch.status !== 'finished') return storedMatch;
  let match = storedMatch;
  for (const [key, total] of totals) match = setRecordedTotal(match, key, total, now);
  if (!choice) return match;
  const isForfeit = match.isForfeit && choice.kind === 'single' && totals.size === 0;
  return finishMatch(match, { ...getFinishOptions(choice, getRuleResult(match)), isForfeit }, now);
}
