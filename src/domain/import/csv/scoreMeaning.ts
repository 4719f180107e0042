import { groupByKey } from '../../groupByKey';
import { rankSortKeys } from '../../scoring';
import type { ImportQuestions, ScoreMeaning } from '../types';
import { ORDINAL_PATTERN } from './columns';
import type { MatchCells } from './matchCells';

const MAX_SAMPLE_COUNT = 100;
const MIN_RUNNING_ROUND_COUNT = 3;
const MIN_RANK_COUNT = 6;

/** True for 2, 1, 3 and for 1, 1, 3. */
function isFinishingOrder({ entries }: MatchCells): boolean {
  const values = entries.map(({ score }) => Number(score));
  return rankSortKeys(values).every((rank, index) => rank === values[index]);
}

function hasNonDecreasingScores({ entries }: MatchCells): boolean {
  const entriesByPlayer = groupByKey(entries, ({ playerKey }) => playerKey);
  return [...entriesByPlayer.values()].every((rounds) =>
    rounds.every(({ score }, index) => Number(score) >= Number(rounds[index - 1]?.score ?? 0)),
  );
}

function countRounds({ entries }: MatchCells): number {
  return new Set(entries.map(({ round }) => round)).size;
}

/** Asks if every match's numbers also fit a finishing order, or totals that run from round to round. */
export function createScoreMeaningQuestion(
  matches: readonly MatchCells[],
  answer: ScoreMeaning | undefined,
): ImportQuestions['scoreMeaning'] {
  const sample = matches
    .filter(({ skipReason, entries }) => !skipReason && entries.length > 0)
    .slice(0, MAX_SAMPLE_COUNT);
  const scores = sample.flatMap(({ entries }) => entries.map(({ score }) => score));
  if (scores.some((score) => ORDINAL_PATTERN.test(score)))
    return { alternative: 'ranks', answer: answer ?? 'ranks' };
  if (scores.includes('')) return null;
  if (
    sample.some((match) => countRounds(match) >= MIN_RUNNING_ROUND_COUNT) &&
    sample.every(hasNonDecreasingScores)
  )
    return { alternative: 'runningTotals', answer: answer ?? null };
  // Without a 3, the values could as well be the scores of a best of three.
  if (scores.length >= MIN_RANK_COUNT && scores.includes('3') && sample.every(isFinishingOrder))
    return { alternative: 'ranks', answer: answer ?? null };
  return null;
}
