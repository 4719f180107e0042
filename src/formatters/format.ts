import dayjs from 'dayjs';
import type { TimeRange } from '../domain/periods';
import { translate } from '../translations/translate';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Uses the typographic minus sign, which is as wide as a digit. `null` is shown as a dash. */
export function formatNumber(value: number | null): string {
  if (value === null) return '–';
  const magnitude = numberFormat.format(Math.abs(value));
  return value < 0 && magnitude !== '0' ? `−${magnitude}` : magnitude;
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = (['th', 'st', 'nd', 'rd'] as const)[isTeen ? 0 : value % 10] ?? 'th';
  return translate(`common.ordinal.${suffix}`, { value });
}

export function formatNameList(names: readonly string[]): string {
  const lastName = names.at(-1) ?? '';
  if (names.length <= 1) return lastName;
  return translate('common.nameList', { names: names.slice(0, -1).join(', '), lastName });
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDate(time: number): string {
  return dayjs(time).format('D MMM YYYY');
}

/** For example "Sat 3 Jan". */
export function formatWeekdayAndDate(time: number): string {
  return dayjs(time).format('ddd D MMM');
}

export function formatMonth(time: number): string {
  return dayjs(time).format('MMMM YYYY');
}

export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}

export function formatTimeRange({ start, end }: TimeRange): string {
  const lastDay = dayjs(end - 1);
  if (lastDay.isSame(start, 'day')) return formatDate(start);
  const firstDay = lastDay.isSame(start, 'year') ? dayjs(start).format('D MMM') : formatDate(start);
  return `${firstDay} – ${formatDate(end - 1)}`;
}

/** Returns the shortest unambiguous form: "Today", "Sat", "3 Jan" or "3 Jan 2025". */
export function formatRelativeDay(time: number, now: number): string {
  const day = dayjs(time);
  const dayCount = dayjs(now).startOf('day').diff(day.startOf('day'), 'day');
  if (dayCount === 0) return translate('common.today');
  if (dayCount === 1) return translate('common.yesterday');
  if (dayCount > 1 && dayCount < 7) return day.format('ddd');
  return day.isSame(now, 'year') ? day.format('D MMM') : formatDate(time);
}

export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return translate('common.duration.underMinute');
  if (hours < 1) return translate('common.duration.minutes', { minutes });
  if (hours < 24) return translate('common.duration.hours', { hours, minutes: minutes % 60 });
  return translate('common.duration.days', { count: Math.round(hours / 24) });
}
