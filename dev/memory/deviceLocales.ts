import { DEFAULT_LOCALE, type DeviceLocale } from '../../src/domain/locale';

const { region } = DEFAULT_LOCALE;
const decimalComma = { decimalSeparator: ',', groupingSeparator: '.' };

/** What a phone reports when it is set to each of these locales. */
export const DEVICE_LOCALES = {
  'en-GB': { languageCodes: ['en'], region },
  'en-US': {
    languageCodes: ['en'],
    region: { ...region, isMonthFirst: true, uses24HourClock: false, firstWeekday: 0 },
  },
  'es-ES': { languageCodes: ['es'], region: { ...region, ...decimalComma } },
  'pt-BR': { languageCodes: ['pt'], region: { ...region, ...decimalComma, firstWeekday: 0 } },
} satisfies Record<string, DeviceLocale>;
