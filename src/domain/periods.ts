import dayjs, { type Dayjs } from 'dayjs';

/** Milliseconds since the epoch; `start` is inclusive and `end` exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** A `null` range contains every time. */
export function isInRange(time: number, range: TimeRange | null): boolean {
  return range === null || (time >= range.start && time < range.end);
}

/** Returns the range that covers both days whole, in the device's time zone. */
export function createDayRange(firstDay: number, lastDay: number): TimeRange {
  return {
    start: dayjs(firstDay).startOf('day').valueOf(),
    end: dayjs(lastDay).add(1, 'day').startOf('day').valueOf(),
  };
}

/** Moves `time` to the calendar day of `day` and keeps its time of day. */
export function moveToDay(time: number, day: number): number {
  const source = dayjs(time);
  return dayjs(day)
    .hour(source.hour())
    .minute(source.minute())
    .second(source.second())
    .millisecond(source.millisecond())
    .valueOf();
}

export const PERIOD_PRESETS = [
  'allTime',
  'today',
  'thisMonth',
  'lastMonth',
  'last3Months',
  'thisYear',
  'lastYear',
] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function createCalendarRange(day: Dayjs, unit: 'day' | 'month' | 'year'): TimeRange {
  return { start: day.startOf(unit).valueOf(), end: day.add(1, unit).startOf(unit).valueOf() };
}

/** Returns whole days in the device's time zone, or `null` for `allTime`. */
function getPresetRange(preset: PeriodPreset, now: number): TimeRange | null {
  const today = dayjs(now);
  switch (preset) {
    case 'allTime':
      return null;
    case 'today':
      return createCalendarRange(today, 'day');
    case 'thisMonth':
      return createCalendarRange(today, 'month');
    case 'lastMonth':
      return createCalendarRange(today.subtract(1, 'month'), 'month');
    case 'last3Months':
      return createDayRange(today.subtract(3, 'month').add(1, 'day').valueOf(), now);
    case 'thisYear':
      return createCalendarRange(today, 'year');
    case 'lastYear':
      return createCalendarRange(today.subtract(1, 'year'), 'year');
  }
}

/** A preset follows the clock, and a custom range does not. */
export type Period = PeriodPreset | TimeRange;

export function getPeriodRange(period: Period, now: number): TimeRange | null {
  return typeof period === 'string' ? getPresetRange(period, now) : period;
}
