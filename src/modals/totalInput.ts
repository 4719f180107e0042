import type { KeyboardTypeOptions } from 'react-native';
import { SIGNED_NUMBER_KEYBOARD } from '../components/keyboards';
import { parseOptionalInteger } from '../domain/integers';
import { MAX_RECORDED_TOTAL } from '../domain/limits';
import type { GameRules } from '../domain/records/game';
import { formatNumber } from '../formatters/format';
import { translate } from '../translations/translate';

interface TotalInput {
  keyboardType: KeyboardTypeOptions;
  /** Returns `null` for blank text, and `NaN` for text that is not an integer in range. */
  parseTotal: (text: string) => number | null;
  rangeError: string;
}

/** The keyboard, parser and error message of a text field that takes a participant's total. */
export function getTotalInput({ allowNegative }: GameRules): TotalInput {
  const minimum = allowNegative ? -MAX_RECORDED_TOTAL : 0;
  return {
    keyboardType: allowNegative ? SIGNED_NUMBER_KEYBOARD : 'number-pad',
    parseTotal: (text) => parseOptionalInteger(text, minimum, MAX_RECORDED_TOTAL),
    rangeError: translate('validation.wholeNumberRange', {
      minimum: formatNumber(minimum),
      maximum: formatNumber(MAX_RECORDED_TOTAL),
    }),
  };
}
