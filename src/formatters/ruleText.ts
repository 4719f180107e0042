import type { GameRules } from '../domain/records/game';
import { getEndLimits, isLowestWins } from '../domain/scoring';
import { formatNumber } from './format';
import { translate } from '../translations/translate';

/** For example "Lowest score wins when someone reaches 100". */
export function describeRules(rules: GameRules): string {
  const { targetScore, roundLimit } = getEndLimits(rules);
  const endings = [
    targetScore !== null &&
      translate('rules.sentence.atTarget', { target: formatNumber(targetScore) }),
    roundLimit !== null && translate('rules.sentence.afterRounds', { count: roundLimit }),
    rules.lossThreshold !== null &&
      translate('rules.sentence.atLoss', { threshold: formatNumber(rules.lossThreshold) }),
  ].filter(Boolean);
  const ending =
    endings.join(translate('rules.sentence.separator')) || translate('rules.sentence.byHand');
  return translate(isLowestWins(rules) ? 'rules.sentence.lowest' : 'rules.sentence.highest', {
    ending,
  });
}

/** For example "First to 500". */
export function summarizeRules(rules: GameRules): string {
  const { targetScore, roundLimit } = getEndLimits(rules);
  const isLowest = isLowestWins(rules);
  if (targetScore !== null) {
    return translate(isLowest ? 'rules.summary.lowestAt' : 'rules.summary.firstTo', {
      target: formatNumber(targetScore),
    });
  }
  if (roundLimit !== null) {
    return translate(isLowest ? 'rules.summary.lowestAfter' : 'rules.summary.highestAfter', {
      count: roundLimit,
    });
  }
  return translate(isLowest ? 'rules.summary.lowest' : 'rules.summary.highest');
}
