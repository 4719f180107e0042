import { DEFAULT_LOCALE, type Locale } from '../domain/locale';

let currentLocale = DEFAULT_LOCALE;

/** The locale that `translate` and the formatters write in. */
export function getLocale(): Locale {
  return currentLocale;
}

/** Renders nothing again by itself: `refreshLocale` also tells the store. */
export function setLocale(locale: Locale): void {
  currentLocale = locale;
}
