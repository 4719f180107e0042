import { applyLocale } from '../../tests/support/locales';
import { parseOptionalInteger } from '../domain/integers';
import { translate } from '../translations/translate';
import {
  formatDateTime,
  formatDuration,
  formatMonth,
  formatNameList,
  formatNumber,
  formatOrdinal,
  formatWeekdayAndDate,
} from './format';
import { getSubjectValues } from './profileText';

const EVENING = new Date(2026, 0, 3, 19, 5).getTime();

test.each([
  ['en-GB', 'en', '3 Jan 2026, 19:05', 'Sat 3 Jan', 'January 2026'],
  ['en-US', 'en', 'Jan 3, 2026, 7:05\u00a0PM', 'Sat, Jan 3', 'January 2026'],
  ['en-US', 'es', '3 ene 2026, 7:05\u00a0p.m.', 'sáb 3 ene', 'Enero de 2026'],
  ['pt-BR', 'pt', '3 jan 2026, 19:05', 'sáb 3 jan', 'Janeiro de 2026'],
])('dates on a phone set to %s, in %s', (tag, language, ...expected) => {
  applyLocale(tag, language);
  expect(
    [formatDateTime, formatWeekdayAndDate, formatMonth].map((format) => format(EVENING)),
  ).toEqual(expected);
});

test.each([
  [0, '12:30\u00a0AM'],
  [12, '12:30\u00a0PM'],
])('the 12-hour clock writes hour %i as %s', (hour, expected) => {
  applyLocale('en-US');
  expect(formatDateTime(new Date(2026, 0, 3, hour, 30).getTime())).toBe(`Jan 3, 2026, ${expected}`);
});

test.each([
  ['pt-BR', 'en', '−1.234.567,5'],
  ['en-US', 'pt', '−1,234,567.5'],
])('numbers follow the region %s, also in %s', (tag, language, expected) => {
  applyLocale(tag, language);
  expect(formatNumber(-1_234_567.5)).toBe(expected);
});

test.each(['en-US', 'pt-BR'])('a number can be typed as %s shows it', (tag) => {
  applyLocale(tag);
  expect(parseOptionalInteger(formatNumber(-12_000), -Infinity, Infinity)).toBe(-12_000);
});

test.each([
  ['es-ES', ['Ana', 'Ben', 'Carla'], 'Ana, Ben y Carla'],
  ['es-ES', ['Ana', 'Inés'], 'Ana e Inés'],
  ['es-ES', ['Ana', 'Hilario'], 'Ana e Hilario'],
  ['es-ES', ['Ana', 'Hierro'], 'Ana y Hierro'],
  ['pt-BR', ['Ana', 'Ben'], 'Ana e Ben'],
])('%s lists %p as %s', (tag, names, expected) => {
  applyLocale(tag);
  expect(formatNameList(names)).toBe(expected);
});

test.each([
  ['es-ES', ['1.º', '22.º']],
  ['pt-BR', ['1º', '22º']],
])('%s has its own ordinals', (tag, expected) => {
  applyLocale(tag);
  expect([1, 22].map(formatOrdinal)).toEqual(expected);
});

test.each([
  ['es-ES', ['1 día', '2 días']],
  ['pt-BR', ['1 dia', '2 dias']],
])('%s has its own plurals', (tag, expected) => {
  applyLocale(tag);
  expect([24, 48].map((hourCount) => formatDuration(hourCount * 3_600_000))).toEqual(expected);
});

test('a fixed number in a message follows the region', () => {
  applyLocale('pt-BR', 'en');
  expect(translate('games.validation.range.targetScore')).toBe(
    'Enter a whole number from 1 to 100.000.',
  );
});

test('a count in a message follows the region', () => {
  applyLocale('pt-BR', 'en');
  expect(translate('common.moreOptions', { count: 1_200 })).toBe('Search to find 1.200 more.');
});

test.each([
  ['en-GB', { name: 'Ana' }, 'Save · Ana is next'],
  ['en-GB', { name: 'Us' }, 'Save · Us are next'],
  ['es-ES', { name: 'Ana' }, 'Guardar · sigue Ana'],
  ['es-ES', { name: 'Ases', members: ['Ana', 'Ben'] }, 'Guardar · siguen Ases'],
])('in %s, the verb agrees with %p', (tag, subject, expected) => {
  applyLocale(tag);
  expect(translate('matches.turns.save', getSubjectValues(subject))).toBe(expected);
});
