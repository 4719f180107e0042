export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const MAX_DATE_LENGTH = 120;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Substitutes for a missing year until the user gives it. A leap year, so that 29 February is valid. */
export const PROVISIONAL_YEAR = 2000;

const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

// English, Portuguese, Spanish, French, German, Italian and Dutch, without accents.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|abr|avr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^(sep|set)/,
  /^(oct|out|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const TIME_PATTERN =
  /(?:t|,? (?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?(?: \(.*\))?$/;
const NUMERIC_DATE_PATTERN = /^(?:[a-z]+\.?,? )?(\d{1,4}) ?([-/. ]) ?(\d{1,2}) ?\2 ?(\d{1,4})\.?$/;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  time: number;
  /** The calendar day and the time of day as written, which no time zone changes. */
  dayKey: string;
  timeKey: string;
}

type CalendarDay = [year: number, month: number, day: number];

function parseYear(digits: string): number {
  if (digits.length !== 2) return Number(digits);
  return Number(digits) + (Number(digits) < MIN_YEAR % 100 ? 2000 : 1900);
}

/** Returns the month from 1. */
function parseMonthName(word: string): number | null {
  const index = MONTH_PATTERNS.findIndex((pattern) => pattern.test(word));
  return index < 0 ? null : index + 1;
}

function parseCalendarDay(text: string, order: DateOrder): CalendarDay | null {
  const [, first, , second, third] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (first && second && third) {
    if (first.length === 4 || order === 'yearFirst')
      return [parseYear(first), Number(second), Number(third)];
    return order === 'dayFirst'
      ? [parseYear(third), Number(second), Number(first)]
      : [parseYear(third), Number(first), Number(second)];
  }
  if (/^\d{8}$/.test(text))
    return [Number(text.slice(0, 4)), Number(text.slice(4, 6)), Number(text.slice(6))];
  // A spreadsheet's count of days, which it saves when a date cell has lost its format.
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const date = new Date(SERIAL_EPOCH + parseInt(text, 10) * DAY_MS);
    return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  }

  const [firstNumber, secondNumber, ...otherNumbers] = text.match(/\d+/g) ?? [];
  // The last one, because a weekday such as "mardi" can precede the month.
  const month = (text.match(/[a-z]{3,}/g) ?? [])
    .flatMap((word) => parseMonthName(word) ?? [])
    .at(-1);
  if (!month || !firstNumber || !secondNumber || otherNumbers.length > 0) return null;
  return firstNumber.length === 4
    ? [Number(firstNumber), month, Number(secondNumber)]
    : [parseYear(secondNumber), month, Number(firstNumber)];
}

/** Reads "4-Jan", "January 4th" and "4/1". */
function parseDayOfYear(text: string, order: DateOrder, year: number): CalendarDay | null {
  const [, first, second] = /^(\d\d?)[-/.](\d\d?)\.?$/.exec(text) ?? [];
  if (!first) return /^\D*\d\d?\D*$/.test(text) ? parseCalendarDay(`${text} ${year}`, order) : null;
  return order === 'yearFirst' ? null : parseCalendarDay(`${first}/${second}/${year}`, order);
}

function isValidDay([year, month, day]: CalendarDay): boolean {
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isYearValid = year >= MIN_YEAR && year <= MAX_YEAR;
  return isYearValid && month >= 1 && month <= 12 && day >= 1 && day <= dayCount;
}

function parseOffsetMinutes(zone: string): number {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Reads a date in the device's time zone, unless it names an offset. `order` applies to dates
 * such as 01/02/2026. A date without a time becomes noon, which stays on its day abroad.
 * A date without a year is unreadable unless `defaultYear` is given.
 */
export function parseDate(cell: string, order: DateOrder, defaultYear?: number): ParsedDate | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = cell
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
  const [timeText = '', hours = '0', minutes = '0', seconds = '0', meridiem, zone] =
    TIME_PATTERN.exec(text) ?? [];
  const dayText = text.slice(0, text.length - timeText.length);
  const writtenDay = parseCalendarDay(dayText, order);
  const calendarDay =
    writtenDay ?? (defaultYear ? parseDayOfYear(dayText, order, defaultYear) : null);
  if (!calendarDay || !isValidDay(calendarDay)) return null;

  const [year, month, day] = calendarDay;
  const afternoonHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hours) % 12) + afternoonHours : Number(hours);
  const [minute, second] = [Number(minutes), Number(seconds)];
  if (hour > 23 || minute > 59 || second > 59) return null;

  const dayKey = (writtenDay ?? [month, day]).join('-');
  // Spreadsheets write a date without a time as midnight.
  if (hour + minute + second === 0)
    return { time: new Date(year, month - 1, day, 12).getTime(), dayKey, timeKey: '' };
  const time = zone
    ? Date.UTC(year, month - 1, day, hour, minute, second) - parseOffsetMinutes(zone) * MINUTE_MS
    : new Date(year, month - 1, day, hour, minute, second).getTime();
  // Without seconds, which a spreadsheet drops when it saves the file again.
  return { time: Math.max(0, time), dayKey, timeKey: `${hour}:${minute}` };
}

/** False for a bare number, which could as well be a score. */
export function isWrittenDate(text: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(text) && DATE_ORDERS.some((order) => parseDate(text, order));
}

export function isYearMissing(text: string): boolean {
  return (
    !/\d{4}/.test(text) &&
    DATE_ORDERS.every((order) => !parseDate(text, order)) &&
    DATE_ORDERS.some((order) => parseDate(text, order, PROVISIONAL_YEAR))
  );
}

/** True for "4-Jan", which is a date whatever its header says. "4-1" and "Set 1" may not be. */
export function isDayAndMonth(text: string): boolean {
  return /^\d\d?[- ][a-z]/i.test(text) && isYearMissing(text);
}
