import { applyEntryKey, evaluateEntry } from './keypadEntry';

function evaluateKeys(keys) {
  return evaluateEntry(keys.reduce(applyEntryKey, ''));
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
  ['negative zero is zero', ['0', 'sign'], 0],
])('%s', (_title, keys, expected) => {
  expect(evaluateKeys(keys)).toBe(expected);
});
