import { setLocale } from './currentLocale';
import { parseOptionalInteger } from './integers';
import { DEFAULT_LOCALE } from './locale';

afterEach(() => setLocale(DEFAULT_LOCALE));

test.each([
  ['1,000', 1_000],
  ['1 000', 1_000],
  ['1’000', 1_000],
  ['−25,400', -25_400],
  ['1,234,567', 1_234_567],
])('"%s" is read with its digit groups', (text, expected) => {
  expect(parseOptionalInteger(text, -2e6, 2e6)).toBe(expected);
});

test.each(['1,5', '1.50', '0.500', '1000,000', '1,000.000', ',000'])(
  '"%s" is not an integer',
  (text) => {
    expect(parseOptionalInteger(text, -2e6, 2e6)).toBeNaN();
  },
);

test.each([
  ['1,500', '.', 1_500],
  ['1.500', '.', NaN],
  ['1.500', ',', 1_500],
  ['1,500', ',', NaN],
])('"%s" with the decimal separator "%s" gives %d', (text, decimalSeparator, expected) => {
  setLocale({ ...DEFAULT_LOCALE, region: { ...DEFAULT_LOCALE.region, decimalSeparator } });
  expect(parseOptionalInteger(text, -2e6, 2e6)).toBe(expected);
});
