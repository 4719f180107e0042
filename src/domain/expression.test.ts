import { evaluateExpression } from './expression';

test.each([
  ['17', 17],
  ['-5', -5],
  ['12+11-7', 16],
  [' 40 - 15 + 2 ', 27],
  ['7.+9', 16],
  ['.5+2.25', 2.75],
])('evaluates %j as %d', (text, expected) => {
  expect(evaluateExpression(text)).toBe(expected);
});

test.each(['', '+', '5+', '5--3', '1 2', '1.2.3', '1e3', '0x10', 'Infinity', 'process.exit()'])(
  'returns null for %j',
  (text) => {
    expect(evaluateExpression(text)).toBeNull();
  },
);
