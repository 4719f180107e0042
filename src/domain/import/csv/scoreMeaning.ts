import { rankSortKeys } from '../../scoring';
import { groupItems } from '../matchDraft';
import type { ImportQuestions, ScoreMeaning } from '../types';
import { ORDINAL_PATTERN } from './columns';
import type { MatchCells } from './matchCells';

const MIN_EVIDENCE_COUNT = 3;

/** True for 2, 1, 3 and for 1, 1, 3. */
function isFinishingOrder({ entries }: MatchCells): boolean {
  const values = entries.map(({ score }) => Number(score));
  return rankSortKeys(values).every((rank, index) => rank === values[index]);
}

function neverDecreases({ entries }: MatchCells): boolean {
  return groupItems(entries, ({ playerKey }) => playerKey).every((rounds) =>
    rounds.every(({ score }, index) => Number(score) >= Number(rounds[index - 1]?.score ?? 0)),
  );
}

function countRounds({ entries }: MatchCells): number {
  return new Set(entries.map(({ round }) => round)).size;
}

/** Asks if every match's numbers also fit a finishing order, or totals that run from round to round. */
export function askScoreMeaning(
  matches: readonly MatchCells[],
  answer: ScoreMeaning | undefined,
): ImportQuestions['scoreMeaning'] {
  const sample = matches.filter(({ fault, entries }) => !fault && entries.length > 0).slice(0, 100);
  const scores = sample.flatMap(({ entries }) => entries.map(({ score }) => score));
  if (scores.some((score) => ORDINAL_PATTERN.test(score)))
    return { alternative: 'ranks', answer: answer ?? 'ranks' };
  if (scores.includes('')) return null;
  if (
    sample.some((match) => countRounds(match) >= MIN_EVIDENCE_COUNT) &&
    sample.every(neverDecreases)
  )
    return { alternative: 'runningTotals', answer: answer ?? null };
  if (
    scores.length >= 2 * MIN_EVIDENCE_COUNT &&
    scores.includes('3') &&
    sample.every(isFinishingOrder)
  )
    return { alternative: 'ranks', answer: answer ?? null };
  return null;
}
