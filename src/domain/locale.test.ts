import { DEFAULT_LOCALE, resolveLocale } from './locale';

test.each([
  ['system', ['pt', 'en'], 'pt'],
  ['system', ['ca', 'es', 'en'], 'es'],
  ['system', ['ja'], 'en'],
  ['es', ['pt'], 'es'],
])('the preference %s on a phone in %p gives %s', (preference, languageCodes, language) => {
  const { region } = DEFAULT_LOCALE;
  expect(resolveLocale(preference, { languageCodes, region })).toEqual({ language, region });
});
