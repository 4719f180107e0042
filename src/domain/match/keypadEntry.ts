import { MAX_EXPRESSION_LENGTH } from '../limits';
import type { Score } from '../records/round';
import { sumBy } from '../sumBy';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type EntryKey = Digit | '+' | '-' | '*' | 'sign' | 'backspace';

// One digit more than a round's points have, so that an excessive value gets an error, not truncation.
const MAX_DIGIT_COUNT = 5;

/** A term is a number or a product, with its sign. */
function splitLastTerm(entry: string): { prefix: string; sign: string; product: string } {
  const [lastTerm = '', sign = '', product = ''] = /([+-]?)([\d*]*)$/.exec(entry) ?? [];
  return { prefix: entry.slice(0, entry.length - lastTerm.length), sign, product };
}

function appendOperator(entry: string, operator: '+' | '-' | '*'): string {
  const operand = entry.replace(/[+*-]$/, '');
  if (operand !== '') return operand + operator;
  return operator === '-' ? '-' : '';
}

/** Returns the entry text after a key press. The sign key negates the term being typed. */
export function applyEntryKey(
  entry: string,
  key: EntryKey,
  maxDigitCount = MAX_DIGIT_COUNT,
): string {
  if (key === 'backspace') return entry.slice(0, -1);
  if (key === 'sign') {
    const { prefix, sign, product } = splitLastTerm(entry);
    const plusSign = prefix === '' ? '' : '+';
    return prefix + (sign === '-' ? plusSign : '-') + product;
  }
  // The sign key can still add a character.
  if (entry.length >= MAX_EXPRESSION_LENGTH - 1) return entry;
  if (key === '+' || key === '-' || key === '*') return appendOperator(entry, key);

  const [digits = ''] = /\d*$/.exec(entry) ?? [];
  if (digits === '0') return entry.slice(0, -1) + key;
  return digits.length < maxDigitCount ? entry + key : entry;
}

/** Multiplies before it adds. A blank entry counts as 0, and a trailing operator is ignored. */
export function evaluateEntry(entry: string): number {
  const terms: string[] = entry.match(/-?\d+(?:\*\d+)*/g) ?? [];
  return sumBy(terms, (term) =>
    term.split('*').reduce((product, factor) => product * Number(factor), 1),
  );
}

export function hasOperator(entry: string): boolean {
  return /\d[+*-]/.test(entry);
}

/** Keeps a calculation, so that reopening the score shows it. */
export function createEntryScore(entry: string): Score {
  const expression = entry.replace(/[+*-]$/, '');
  return { points: evaluateEntry(entry), ...(hasOperator(expression) && { expression }) };
}

/** Returns what was typed for `score`. */
export function getScoreEntry(score: Score | undefined): string {
  if (!score) return '';
  return score.expression ?? String(score.value ?? score.points);
}

export interface EntryField {
  text: string;
  /** As in a text field, the next digit replaces what is selected. */
  selection: 'all' | 'digits' | 'none';
}

/** Like `applyEntryKey`. The sign key negates a selected value, and leaves its digits selected. */
export function applyFieldKey(
  { text, selection }: EntryField,
  key: EntryKey,
  maxDigitCount?: number,
): EntryField {
  const hasSelection = selection !== 'none' && /\d$/.test(text);
  if (hasSelection && key === 'sign') {
    const value = hasOperator(text) ? String(evaluateEntry(text)) : text;
    return { text: applyEntryKey(value, key), selection: 'digits' };
  }
  const retainedSign = selection === 'digits' && text.startsWith('-') ? '-' : '';
  const retainedText = hasSelection && /^\d$/.test(key) ? retainedSign : text;
  return { text: applyEntryKey(retainedText, key, maxDigitCount), selection: 'none' };
}
