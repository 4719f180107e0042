import type { GameRules } from '../domain/records/game';
import { getEndLimits, isLowestWins } from '../domain/scoring';
import { translate } from '../translations/translate';
import { formatNumber } from './format';

function hasLastHand({ scoreSheet }: GameRules): boolean {
  return scoreSheet.kind === 'bids' && scoreSheet.hands.sequence !== 'fixed';
}

function getPhaseCount({ scoreSheet }: GameRules): number | undefined {
  return scoreSheet.kind === 'rounds' ? scoreSheet.phaseCount : undefined;
}

/** What a round limit counts on the sheet. */
function getRowUnit({ scoreSheet }: GameRules): 'hands' | 'rounds' {
  return scoreSheet.kind === 'bids' ? 'hands' : 'rounds';
}

function describeMainEnding(rules: GameRules): string {
  const { scoreSheet } = rules;
  const { targetScore, roundLimit } = getEndLimits(rules);
  const group = isLowestWins(rules) ? 'rules.lowest' : 'rules.highest';
  if (targetScore !== null) {
    const ending = scoreSheet.kind === 'turns' ? scoreSheet.ending : 'immediate';
    return translate(`${group}.${ending}`, { target: formatNumber(targetScore) });
  }
  if (roundLimit !== null) return translate(`${group}.${getRowUnit(rules)}`, { count: roundLimit });
  return translate(`${group}.${hasLastHand(rules) ? 'lastHand' : 'manual'}`);
}

/** For example "Lowest score wins when someone reaches 100". */
export function describeRules(rules: GameRules): string {
  const phaseCount = getPhaseCount(rules);
  if (phaseCount !== undefined) return translate('rules.phases', { number: phaseCount });
  if (rules.scoreSheet.kind === 'categories')
    return translate(isLowestWins(rules) ? 'rules.lowest.boxes' : 'rules.highest.boxes');

  const { targetScore, roundLimit } = getEndLimits(rules);
  let sentence = describeMainEnding(rules);
  if (targetScore !== null && roundLimit !== null)
    sentence = translate(`rules.or.${getRowUnit(rules)}`, { sentence, count: roundLimit });
  if (rules.lossThreshold !== null)
    sentence = translate('rules.or.loss', {
      sentence,
      threshold: formatNumber(rules.lossThreshold),
    });
  return sentence;
}

/** For example "First to 500". */
export function summarizeRules(rules: GameRules): string {
  const phaseCount = getPhaseCount(rules);
  if (phaseCount !== undefined) return translate('rules.summary.phases', { count: phaseCount });

  const { targetScore, roundLimit } = getEndLimits(rules);
  const group = isLowestWins(rules) ? 'rules.summary.lowest' : 'rules.summary.highest';
  if (rules.scoreSheet.kind === 'categories') return translate(`${group}.open`);
  if (targetScore !== null)
    return translate(`${group}.target`, { target: formatNumber(targetScore) });
  if (roundLimit !== null) return translate(`${group}.${getRowUnit(rules)}`, { count: roundLimit });
  return translate(`${group}.open`);
}
