import { evaluateExpression } from '../expression';
import { MAX_EXPRESSION_LENGTH } from '../limits';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type EntryKey = Digit | '+' | '-' | 'sign' | 'backspace';

// One digit more than a valid value has, so that an excessive value gets an error, not truncation.
const MAX_TERM_DIGIT_COUNT = 5;

function splitLastTerm(entry: string): { prefix: string; operator: string; digits: string } {
  const [lastTerm = '', operator = '', digits = ''] = /([+-]?)(\d*)$/.exec(entry) ?? [];
  return { prefix: entry.slice(0, entry.length - lastTerm.length), operator, digits };
}

/** Returns the entry text after a key press. The sign key negates the term being typed. */
export function applyEntryKey(entry: string, key: EntryKey): string {
  const { prefix, operator, digits } = splitLastTerm(entry);
  const plusOperator = prefix === '' ? '' : '+';

  if (key === 'backspace') return entry.slice(0, -1);
  if (key === 'sign') return prefix + (operator === '-' ? plusOperator : '-') + digits;
  if (entry.length >= MAX_EXPRESSION_LENGTH) return entry;
  if (key === '+') return digits === '' ? prefix + plusOperator : `${entry}+`;
  if (key === '-') return digits === '' ? `${prefix}-` : `${entry}-`;
  if (digits === '0') return prefix + operator + key;
  return digits.length < MAX_TERM_DIGIT_COUNT ? entry + key : entry;
}

/** A blank entry counts as 0, and a trailing operator is ignored. */
export function evaluateEntry(entry: string): number {
  return evaluateExpression(entry.replace(/[+-]$/, '')) ?? 0;
}

export function hasOperator(entry: string): boolean {
  return /\d[+-]/.test(entry);
}
