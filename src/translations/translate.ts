import { weakMapMemoize } from '@reduxjs/toolkit';
import { I18n } from 'i18n-js';
import { LANGUAGE_TAGS, type Language, type Locale } from '../domain/locale';
import { en } from './en';
import { es } from './es';
import { getLocale } from '../domain/currentLocale';
import { pt } from './pt';

type Message = string | { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

type MessageValues = Record<string, string | number>;

export type TranslationKey = KeyPaths<typeof en>;

/** Each in its own language, so that a user finds theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português (Brasil)',
};

export const MESSAGES: Record<Language, typeof en> = { en, es, pt };

// The default plural rule, `one` for exactly 1, holds for all three. Brazilians say "0 pontos".
const i18n = new I18n(MESSAGES);

function groupDigits(integerText: string): string {
  return integerText.replace(/\B(?=(\d{3})+$)/g, getLocale().region.groupingSeparator);
}

/** `%{count}` and a fixed number such as `%{10000}` take the region's grouping separator. */
function fillPlaceholder(name: string, values: Partial<MessageValues>): string {
  if (/^\d+$/.test(name)) return groupDigits(name);
  const text = String(values[name] ?? `%{${name}}`);
  return name === 'count' ? groupDigits(text) : text;
}

function fillPlaceholders(message: string, values: Partial<MessageValues>): string {
  return message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    fillPlaceholder(name, values),
  );
}

// The default replaces one placeholder after another, also inside the values that it has inserted.
i18n.interpolate = (_i18n, message, values) => fillPlaceholders(message, values);

// A screen asks for dozens of messages, and each lookup in `i18n` resolves its locales anew.
const getMessage = weakMapMemoize((key: TranslationKey, { language }: Locale): string =>
  i18n.t(key, { locale: language }),
);

/** A numeric `count` in `values` selects the plural form. */
export function translate(key: TranslationKey, values: MessageValues = {}): string {
  const locale = getLocale();
  return 'count' in values
    ? i18n.t(key, { ...values, locale: locale.language })
    : fillPlaceholders(getMessage(key, locale), values);
}

/** Form schemas use translation keys as their error messages. */
export function translateFormError(error: { message?: string } | undefined): string | undefined {
  return error?.message === undefined ? undefined : translate(error.message as TranslationKey);
}

export function getLanguageTag(): string {
  return LANGUAGE_TAGS[getLocale().language];
}
