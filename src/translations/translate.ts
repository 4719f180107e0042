import { I18n } from 'i18n-js';
import { en } from './en';

type Message = string | { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

// The default replaces one placeholder after another, also inside the values that it has inserted.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

/** A numeric `count` in `values` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Form schemas use translation keys as their error messages. */
export function translateFormError(error: { message?: string } | undefined): string | undefined {
  return error?.message === undefined ? undefined : i18n.t(error.message);
}
