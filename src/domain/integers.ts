/** Parses typed text. Blank gives `null`; anything but an integer within the range gives `NaN`. */
export function parseOptionalInteger(
  text: string,
  minimum: number,
  maximum: number,
): number | null {
  const digits = text.trim().replace(/^[−–]/, '-');
  if (digits === '') return null;
  // Adding 0 turns -0 into 0.
  const value = /^[+-]?\d+$/.test(digits) ? Number(digits) + 0 : NaN;
  return value >= minimum && value <= maximum ? value : NaN;
}
