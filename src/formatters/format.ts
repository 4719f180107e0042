import dayjs from 'dayjs';
import type { TimeRange } from '../domain/periods';
import { DATE_FORMATS, type DatePatterns } from '../translations/dateFormats';
import { getLocale } from '../domain/currentLocale';
import { translate } from '../translations/translate';

// Registers the names without making any of them Day.js' global locale.
for (const [name, { names }] of Object.entries(DATE_FORMATS))
  dayjs.locale(name, { name, ...names }, true);

// A locale tag would miss the separators that the user chose in the phone's settings.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'] as const;

/** Replaces the `,` and `.` in `text` by the region's separators. */
function localizeSeparators(text: string): string {
  const { decimalSeparator, groupingSeparator } = getLocale().region;
  return text.replace(/[,.]/g, (mark) => (mark === '.' ? decimalSeparator : groupingSeparator));
}

function formatMagnitude(magnitude: number): string {
  // Most scores need no separator, and Hermes makes a native call for each use of Intl.
  if (magnitude < 1_000 && Number.isInteger(magnitude)) return String(magnitude);
  return localizeSeparators(numberFormat.format(magnitude));
}

/** Uses the typographic minus sign, which is as wide as a digit. `null` is shown as a dash. */
export function formatNumber(value: number | null): string {
  if (value === null) return '–';
  const magnitude = formatMagnitude(Math.abs(value));
  return value < 0 && magnitude !== '0' ? `−${magnitude}` : magnitude;
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th');
  return translate(`common.ordinal.${suffix}`, { value });
}

export function formatNameList(names: readonly string[]): string {
  const lastName = names.at(-1) ?? '';
  if (names.length <= 1) return lastName;
  // Spanish writes "e" for "y" before the sound of an i: "Ana e Inés", but "Ana y Hierro".
  const key = /^h?[ií](?![aeoáéó])/i.test(lastName) ? 'nameListBeforeI' : 'nameList';
  return translate(`common.${key}`, { names: names.slice(0, -1).join(', '), lastName });
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function getDatePatterns(): DatePatterns {
  const { language, region } = getLocale();
  const { dayFirst, monthFirst = dayFirst } = DATE_FORMATS[language];
  return region.isMonthFirst ? monthFirst : dayFirst;
}

/** `pattern` is a Day.js format string, whose names are written in the app's language. */
function formatPattern(time: number, pattern: string): string {
  return dayjs(time).locale(getLocale().language).format(pattern);
}

export function formatDayAndMonth(time: number): string {
  return formatPattern(time, getDatePatterns().dayAndMonth);
}

export function formatShortMonth(time: number): string {
  return formatPattern(time, 'MMM YYYY');
}

/** The heading of a calendar's column. */
export function formatWeekdayInitials(time: number): string {
  return formatPattern(time, 'dd');
}

function formatTimeOfDay(time: number): string {
  const { language, region } = getLocale();
  const day = dayjs(time);
  if (region.uses24HourClock) return day.format('HH:mm');
  const [beforeNoon, afterNoon] = DATE_FORMATS[language].dayPeriods;
  return `${day.format('h:mm')}\u00a0${day.hour() < 12 ? beforeNoon : afterNoon}`;
}

export function formatDate(time: number): string {
  return formatPattern(time, getDatePatterns().date);
}

/** For example "Sat 3 Jan". */
export function formatWeekdayAndDate(time: number): string {
  return formatPattern(time, getDatePatterns().weekdayAndDate);
}

export function formatMonth(time: number): string {
  return formatPattern(time, DATE_FORMATS[getLocale().language].month);
}

export function formatDateTime(time: number): string {
  return `${formatDate(time)}, ${formatTimeOfDay(time)}`;
}

export function formatTimeRange({ start, end }: TimeRange): string {
  const lastDay = dayjs(end - 1);
  if (lastDay.isSame(start, 'day')) return formatDate(start);
  const firstDay = lastDay.isSame(start, 'year') ? formatDayAndMonth(start) : formatDate(start);
  return `${firstDay} – ${formatDate(end - 1)}`;
}

/** Returns the shortest unambiguous form: "Today", "Sat", "3 Jan" or "3 Jan 2025". */
export function formatRelativeDay(time: number, now: number): string {
  const day = dayjs(time);
  const dayCount = dayjs(now).startOf('day').diff(day.startOf('day'), 'day');
  if (dayCount === 0) return translate('common.today');
  if (dayCount === 1) return translate('common.yesterday');
  if (dayCount > 1 && dayCount < 7) return formatPattern(time, 'ddd');
  return day.isSame(now, 'year') ? formatDayAndMonth(time) : formatDate(time);
}

export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return translate('common.duration.underMinute');
  if (hours < 1) return translate('common.duration.minutes', { minutes });
  if (hours < 24) return translate('common.duration.hours', { hours, minutes: minutes % 60 });
  return translate('common.duration.days', { count: Math.round(hours / 24) });
}
