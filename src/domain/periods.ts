import dayjs from 'dayjs';

/** Milliseconds since the epoch; `start` is inclusive and `end` exclusive. */
export interface TimeRange {
  start: number;
  end: number;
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
