export const LANGUAGES = ['en', 'es', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | 'system';

/** The BCP 47 tag of each translation. */
export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-BR' };

/** How the phone writes numbers and dates, whichever language the app is in. */
export interface Region {
  decimalSeparator: string;
  groupingSeparator: string;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DeviceLocale {
  /** ISO 639 codes, the most preferred first. */
  languageCodes: string[];
  region: Region;
}

export interface Locale {
  language: Language;
  region: Region;
}

/** Applies until the phone's settings have been read. */
export const DEFAULT_LOCALE: Locale = {
  language: 'en',
  region: {
    decimalSeparator: '.',
    groupingSeparator: ',',
    isMonthFirst: false,
    uses24HourClock: true,
    firstWeekday: 1,
  },
};

// The ISO 3166 codes of the regions that write the month before the day.
const MONTH_FIRST_REGIONS = 'US AS GU MP PR VI CA PH FM MH PW CN JP KR TW MN HU LT'.split(' ');

export function isMonthFirstRegion(regionCode: string): boolean {
  return MONTH_FIRST_REGIONS.includes(regionCode);
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `system` gives the first of the phone's languages that the app supports, or else English. */
export function resolveLocale(preference: LanguagePreference, device: DeviceLocale): Locale {
  const language = preference === 'system' ? device.languageCodes.find(isLanguage) : preference;
  return { language: language ?? 'en', region: device.region };
}
