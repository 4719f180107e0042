import { parseDate } from './dates';

test.each(['3/1/2026 7:05:00 p. m.', '3/1/2026, 7:05\u00a0p.\u00a0m.', '3 ene 2026, 7:05 p.m.'])(
  'the Spanish 12-hour time in "%s" is read',
  (text) => {
    expect(parseDate(text, 'dayFirst')?.time).toBe(new Date(2026, 0, 3, 19, 5).getTime());
  },
);
