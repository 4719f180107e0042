import { applyEntryKey, applyFieldKey, createEntryScore, evaluateEntry } from './keypadEntry';

function evaluateKeys(keys) {
  return evaluateEntry(keys.reduce((entry, key) => applyEntryKey(entry, key), ''));
}

test.each([
  ['a blank entry counts as 0', [], 0],
  ['digits form a number', ['3', '5'], 35],
  ['a sum is added up', ['1', '2', '+', '1', '1', '+', '7'], 30],
  ['the sign key works before the digits', ['sign', '5'], -5],
  ['the sign key works after the digits', ['5', 'sign'], -5],
  ['the minus key starts a negative number', ['-', '5'], -5],
  ['the sign key toggles back', ['5', 'sign', 'sign'], 5],
  ['the sign key negates only the last term', ['9', '+', '2', 'sign'], 7],
  ['a second operator replaces the first', ['9', '+', '-', '2'], 7],
  ['a trailing operator is ignored', ['9', '+'], 9],
  ['backspace removes the last key', ['1', '2', 'backspace'], 1],
  ['a product comes before a sum', ['2', '+', '3', '*', '4', '-', '1'], 13],
  ['the sign key negates a whole product', ['9', '+', '2', '*', '3', 'sign'], 3],
  ['a trailing times key is ignored', ['9', '*'], 9],
  ['the times key needs a number before it', ['*', '4'], 4],
  ['negative zero is zero', ['0', 'sign'], 0],
])('%s', (_title, keys, expected) => {
  expect(evaluateKeys(keys)).toBe(expected);
});

test.each([
  ['a digit replaces it', '30', ['5'], '5'],
  ['a digit replaces its sign too', '-30', ['5'], '5'],
  ['the sign key negates it', '30', ['sign'], '-30'],
  ['the sign key and a digit replace it with a negative', '30', ['sign', '5'], '-5'],
  ['the sign key negates the result of a calculation', '12+18', ['sign'], '-30'],
  ['an operator continues it', '30', ['+', '5'], '30+5'],
])('with a saved value selected, %s', (_title, text, keys, expected) => {
  const field = keys.reduce((current, key) => applyFieldKey(current, key), {
    text,
    selection: 'all',
  });

  expect(field.text).toBe(expected);
});

test('the score of a calculation keeps its expression', () => {
  expect(createEntryScore('12*3+')).toEqual({ points: 36, expression: '12*3' });
});

test('the score of a single number has no expression', () => {
  expect(createEntryScore('-12+')).toEqual({ points: -12 });
});
