import { evaluateExpression } from '../expression';
import type { ReadingQuestion } from './readingQuestion';

const MAX_SCORE_LENGTH = 500;
const INTEGER_PATTERN = /^-?\d+$/;
const EXPONENT_PATTERN = /^-?\d([.,]\d+)?e[+-]?\d+$/i;
const NO_SCORE_PATTERN = /^(|[-–—]+|n\/?a|dnp|absent)$/i;
const NUMBER_PATTERNS = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}((,\d{3})+|([ '’]\d{3})+))(\.\d*)?$/,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}((\.\d{3})+|([ '’]\d{3})+))(,\d*)?$/,
};

export type DecimalSeparator = keyof typeof NUMBER_PATTERNS;

interface Score {
  value: number;
  isExpression: boolean;
}

/** Rewrites the ways in which spreadsheets format a number: −8, (8), 8-, 8 pts, =8. */
function normalizeScore(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/^['=]|(pts?|points?)\.?$/gi, '')
    .trim()
    .replace(/^\((\d[\d.,' ]*)\)$|^(\d[\d.,' ]*)-$/, '-$1$2');
}

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (!NUMBER_PATTERNS[decimalSeparator].test(text)) return null;
  const [integerPart = '', fractionPart = ''] = text.split(decimalSeparator);
  return Number(`${integerPart.replace(/[.,'’ ]/g, '')}.${fractionPart}`);
}

export function isBlankScore(text: string): boolean {
  return text === '' || NO_SCORE_PATTERN.test(text);
}

/** `decimalSeparator` only decides text that is valid with either one, such as `1,250`. */
export function parseScore(text: string, decimalSeparator: DecimalSeparator): Score | null {
  if (INTEGER_PATTERN.test(text)) return { value: Number(text), isExpression: false };
  if (text.length > MAX_SCORE_LENGTH) return null;

  const score = normalizeScore(text);
  if (EXPONENT_PATTERN.test(score))
    return { value: Number(score.replace(',', '.')), isExpression: false };
  const number =
    parseNumber(score, decimalSeparator) ??
    parseNumber(score, decimalSeparator === '.' ? ',' : '.');
  if (number !== null) return { value: number, isExpression: false };
  const value = evaluateExpression(score);
  return value === null ? null : { value, isExpression: true };
}

/** Returns `null` if there is no score to add. */
export function sumScores(scores: readonly (number | null | undefined)[]): number | null {
  let sum: number | null = null;
  for (const score of scores) if (typeof score === 'number') sum = (sum ?? 0) + score;
  return sum;
}

/** Rounds halves away from zero. Adding 0 turns -0 into 0. */
export function roundScore(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

/** Finds the decimal separator of a file's scores, or the question that decides it. */
export function detectDecimalSeparator(
  texts: Iterable<string>,
  answer: DecimalSeparator | undefined,
): { decimalSeparator: DecimalSeparator; question: ReadingQuestion<DecimalSeparator> | null } {
  const detectedSeparators = new Set<DecimalSeparator>();
  let question: ReadingQuestion<DecimalSeparator> | null = null;
  for (const text of texts) {
    if (!/[.,]/.test(text) || text.length > MAX_SCORE_LENGTH) continue;
    const choices = (['.', ','] as const).flatMap((separator) => {
      const value = parseNumber(normalizeScore(text), separator);
      return value === null ? [] : [{ answer: separator, value }];
    });
    // The reading as thousands comes first: scores are nearly always whole.
    choices.sort((first, second) => Math.abs(second.value) - Math.abs(first.value));
    if (choices.length > 1) question ??= { example: text, choices, answer: answer ?? null };
    else if (choices[0]) detectedSeparators.add(choices[0].answer);
  }
  const [detectedSeparator = '.'] = detectedSeparators;
  if (detectedSeparators.size === 1) return { decimalSeparator: detectedSeparator, question: null };
  return { decimalSeparator: answer ?? question?.choices[0]?.answer ?? '.', question };
}
