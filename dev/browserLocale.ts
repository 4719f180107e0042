import { getDeviceLocale } from '../src/adapters/expoLocale';
import type { DeviceLocale } from '../src/domain/locale';

/** In a browser, expo-localization reports neither the clock nor the first weekday. */
export function getBrowserLocale(): DeviceLocale {
  const { languageCodes, region } = getDeviceLocale();
  const locale = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  // Not every browser has getWeekInfo.
  const firstWeekday = ((locale as Partial<Intl.Locale>).getWeekInfo?.().firstDay ?? 1) % 7;
  return { languageCodes, region: { ...region, uses24HourClock: !hour12, firstWeekday } };
}
