import { createContext, use } from 'react';
import { DEFAULT_LOCALE, type Locale } from '../domain/locale';

export const LocaleContext = createContext(DEFAULT_LOCALE);

/**
 * Renders the caller again when the language or the region changes. Every screen does so through
 * `withLocale`, so only a `memo` component that writes text needs this.
 */
export function useLocale(): Locale {
  return use(LocaleContext);
}
