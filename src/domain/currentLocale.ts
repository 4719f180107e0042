import { DEFAULT_LOCALE, type Locale } from './locale';

let currentLocale = DEFAULT_LOCALE;

/** The locale of all displayed text and typed numbers. Like the time zone, it is process-wide. */
export function getLocale(): Locale {
  return currentLocale;
}

/** Renders nothing again by itself: `refreshLocale` also tells the store. */
export function setLocale(locale: Locale): void {
  currentLocale = locale;
}
