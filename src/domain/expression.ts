const TERM_PATTERN = /[+-]?(?:\d+(?:\.\d*)?|\.\d+)/g;

/** Evaluates a sum such as `12+11-7` or `6.+8`. Returns `null` for any other text. */
export function evaluateExpression(text: string): number | null {
  const expression = text
    .trim()
    .split(/([+-])/)
    .map((part) => part.trim())
    .join('');
  const terms = expression.match(TERM_PATTERN);
  if (terms?.join('') !== expression) return null;
  if (!terms.slice(1).every((term) => /^[+-]/.test(term))) return null;
  return terms.reduce((sum, term) => sum + Number(term), 0);
}
