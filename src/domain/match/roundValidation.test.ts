import { DEFAULT_RULES } from '../records/game';
import { findUnexpectedSum, validatePoints } from './roundValidation';

test.each([
  ['a negative value when negatives are off', {}, -5, { kind: 'negative' }],
  ['a value above 9,999', {}, 10_000, { kind: 'aboveMaximum', limit: 9_999 }],
  [
    'a value below -9,999',
    { allowNegative: true },
    -10_000,
    { kind: 'belowMinimum', limit: -9_999 },
  ],
  ['0 below roundMin', { roundMin: 1 }, 0, { kind: 'belowMinimum', limit: 1 }],
  ['a value above roundMax', { roundMax: 26 }, 27, { kind: 'aboveMaximum', limit: 26 }],
])('rejects %s', (_title, rules, points, expectedError) => {
  expect(validatePoints({ ...DEFAULT_RULES, ...rules }, points)).toEqual(expectedError);
});

test('accepts a value on its limits', () => {
  expect(validatePoints({ ...DEFAULT_RULES, roundMin: 3, roundMax: 3 }, 3)).toBeNull();
});

test('accepts any of the expected sums', () => {
  expect(findUnexpectedSum([26, 78], [26, 26, 26, 0])).toBeNull();
});

test('reports an unexpected sum of 0', () => {
  expect(findUnexpectedSum([26], [0, 0])).toBe(0);
});
