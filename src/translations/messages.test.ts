import { MESSAGES } from './translate';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapMessages(messages, convertText) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, convertText(text)]),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{[^}]*\}?/g))].sort();
}

describe.each(['es', 'pt'])('%s', (language) => {
  test('has the keys and plural forms of English', () => {
    const hasText = (text) => text.trim() !== '';
    expect(mapMessages(MESSAGES[language], hasText)).toEqual(mapMessages(MESSAGES.en, hasText));
  });

  test('has the placeholders of English in every message', () => {
    expect(mapMessages(MESSAGES[language], listPlaceholders)).toEqual(
      mapMessages(MESSAGES.en, listPlaceholders),
    );
  });
});

test.each(Object.keys(MESSAGES))('the restore field in %s shows the word to type', (language) => {
  const { field, word } = MESSAGES[language].settings.restore;
  expect(field).toContain(word.toUpperCase());
  expect(word).toBe(word.toUpperCase());
});
