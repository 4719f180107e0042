import { formatDuration, formatNumber, formatOrdinal, formatRelativeDay } from './format';

test.each([
  [-1250, '−1,250'],
  [-0.01, '0'],
  [null, '–'],
])('formatNumber(%p) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('formatOrdinal handles the teens', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 32].map(formatOrdinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '21st',
    '32nd',
  ]);
});

test.each([
  [new Date(2026, 5, 10, 0, 5), 'Today'],
  [new Date(2026, 5, 9, 23, 55), 'Yesterday'],
  [new Date(2026, 5, 6), 'Sat'],
  [new Date(2026, 5, 3), '3 Jun'],
  [new Date(2025, 5, 3), '3 Jun 2025'],
])('formatRelativeDay(%p) is %s', (date, expected) => {
  expect(formatRelativeDay(date.getTime(), new Date(2026, 5, 10, 8).getTime())).toBe(expected);
});

test.each([
  [0.5, 'Under a minute'],
  [45, '45 min'],
  [80, '1 h 20 min'],
  [1500, '1 day'],
])('formatDuration of %p minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
