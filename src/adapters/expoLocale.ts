import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { DEFAULT_LOCALE, isMonthFirstRegion, type DeviceLocale } from '../domain/locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const defaults = DEFAULT_LOCALE.region;
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: {
      decimalSeparator: decimalSeparator ?? defaults.decimalSeparator,
      groupingSeparator: digitGroupingSeparator ?? defaults.groupingSeparator,
      isMonthFirst: isMonthFirstRegion(regionCode ?? ''),
      uses24HourClock: uses24hourClock ?? defaults.uses24HourClock,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    },
  };
}
