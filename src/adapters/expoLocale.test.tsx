import { getCalendars, getLocales } from 'expo-localization';
import { DEVICE_LOCALES } from '../../dev/memory/deviceLocales';
import { getDeviceLocale } from './expoLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

test.each([
  ['en-US', '.', ',', { uses24hourClock: false, firstWeekday: 1 }],
  ['es-ES', ',', '.', { uses24hourClock: true, firstWeekday: 2 }],
  ['en-GB', null, null, { uses24hourClock: null, firstWeekday: null }],
])('reads a phone that is set to %s', (tag, decimalSeparator, digitGroupingSeparator, calendar) => {
  const [languageCode, regionCode] = tag.split('-');
  getLocales.mockReturnValue([
    { languageCode, regionCode, decimalSeparator, digitGroupingSeparator },
  ]);
  getCalendars.mockReturnValue([calendar]);
  expect(getDeviceLocale()).toEqual(DEVICE_LOCALES[tag]);
});
