import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { setTimeZone } from '../../tests/support/timeZone';
import { createDayRange, getPeriodRange, moveToDay } from './periods';
import { filterCountedMatches, NO_FILTER } from './statistics/countedMatches';

// Every expected time has an explicit offset, so a test fails if the time zone was not applied.
function parseRange(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

function isCounted(startedAt, period, now) {
  const builder = new RecordBuilder();
  const match = builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: builder.addPlayers('Ana', 'Ben'),
    rounds: [[100, 0]],
    startedAt: Date.parse(startedAt),
  });
  const range = getPeriodRange(period, Date.parse(now));
  return filterCountedMatches([match], { ...NO_FILTER, range }).length === 1;
}

describe.each([
  ['America/Anchorage', '-09:00'],
  ['Asia/Tokyo', '+09:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['today', '2027-02-10', '2027-02-11'],
    ['thisMonth', '2027-02-01', '2027-03-01'],
    ['lastMonth', '2027-01-01', '2027-02-01'],
    ['last3Months', '2026-11-11', '2027-02-11'],
    ['thisYear', '2027-01-01', '2028-01-01'],
    ['lastYear', '2026-01-01', '2027-01-01'],
  ])('%s runs from local midnight of %s to that of %s', (preset, firstDay, endDay) => {
    const expected = parseRange(`${firstDay}T00:00${offset}`, `${endDay}T00:00${offset}`);
    for (const time of ['00:00', '23:59'])
      expect(getPeriodRange(preset, Date.parse(`2027-02-10T${time}${offset}`))).toEqual(expected);
  });

  test('the bounds of a period are exact to the millisecond', () => {
    const now = `2027-02-10T12:00${offset}`;
    const starts = [
      '2026-12-31T23:59:59.999',
      '2027-01-01T00:00:00.000',
      '2027-01-31T23:59:59.999',
      '2027-02-01T00:00:00.000',
    ];
    const results = starts.map((start) => isCounted(start + offset, 'lastMonth', now));
    expect(results).toEqual([false, true, true, false]);
  });
});

test('a match on 30 November at 23:30, UTC-8, counts in November', () => {
  setTimeZone('America/Los_Angeles');
  const startedAt = '2026-11-30T23:30-08:00';
  const now = '2026-12-15T12:00-08:00';
  expect(isCounted(startedAt, 'lastMonth', now)).toBe(true);
  expect(isCounted(startedAt, 'thisMonth', now)).toBe(false);
});

test.each([
  ['America/Los_Angeles', '2026-03-08T00:00-08:00', '2026-03-09T00:00-07:00'],
  ['America/Los_Angeles', '2026-11-01T00:00-07:00', '2026-11-02T00:00-08:00'],
  ['Europe/Berlin', '2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00'],
  ['Europe/Berlin', '2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00'],
  // The clocks skipped midnight, so this day started at 01:00.
  ['America/Sao_Paulo', '2018-11-04T01:00-02:00', '2018-11-05T00:00-02:00'],
])('the day of a daylight-saving change in %s runs from %s to %s', (timeZone, start, end) => {
  setTimeZone(timeZone);
  const expected = parseRange(start, end);
  expect(createDayRange(expected.start, expected.start)).toEqual(expected);
  expect(getPeriodRange('today', expected.end - 1)).toEqual(expected);
});

test('a month across a daylight-saving change starts and ends at local midnight', () => {
  setTimeZone('Europe/Berlin');
  expect(getPeriodRange('lastMonth', Date.parse('2026-04-15T12:00+02:00'))).toEqual(
    parseRange('2026-03-01T00:00+01:00', '2026-04-01T00:00+02:00'),
  );
});

test('last month is February on 31 March', () => {
  setTimeZone('UTC');
  expect(getPeriodRange('lastMonth', Date.parse('2026-03-31T12:00Z'))).toEqual(
    parseRange('2026-02-01T00:00Z', '2026-03-01T00:00Z'),
  );
});

test('moveToDay keeps the local time across a daylight-saving change', () => {
  setTimeZone('Europe/Berlin');
  expect(
    moveToDay(Date.parse('2026-03-30T20:15+02:00'), Date.parse('2026-03-28T09:00+01:00')),
  ).toBe(Date.parse('2026-03-28T20:15+01:00'));
});
