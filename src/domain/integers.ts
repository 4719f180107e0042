import { getLocale } from './currentLocale';

// A comma, a point, an apostrophe or a space before every group of three digits, by region.
const GROUPED_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}([,.'’\s])\d{3}(?:\1\d{3})*$/;

/**
 * Parses typed text, such as `1000` or `1,000`. Blank gives `null`; anything but an integer within
 * the range gives `NaN`, as does the region's decimal separator.
 */
export function parseOptionalInteger(
  text: string,
  minimum: number,
  maximum: number,
): number | null {
  const signedText = text.trim().replace(/^[−–]/, '-');
  if (signedText === '') return null;
  if (signedText.includes(getLocale().region.decimalSeparator)) return NaN;
  const digits = GROUPED_INTEGER_PATTERN.test(signedText)
    ? signedText.replace(/[,.'’\s]/g, '')
    : signedText;
  // Adding 0 turns -0 into 0.
  const value = /^[+-]?\d+$/.test(digits) ? Number(digits) + 0 : NaN;
  return value >= minimum && value <= maximum ? value : NaN;
}

/** Unlike `-value`, never returns -0, which would not compare equal to a stored 0. */
export function negateInteger(value: number): number {
  return value === 0 ? 0 : -value;
}
