import { formatDuration, formatNumber, formatOrdinal, formatRelativeDay } from './format';

test.each([
  [-1250, '−1,250'],
  [-0.01, '0'],
  [null, '–'],
])('formatNumber(%p) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [12, '12th'],
  [21, '21st'],
  [32, '32nd'],
])('formatOrdinal(%i) is %s', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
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
