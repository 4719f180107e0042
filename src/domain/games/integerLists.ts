import { parseOptionalInteger } from '../integers';

const MAX_RANGE_LENGTH = 100;
const MIN_FORMATTED_RANGE_LENGTH = 5;

/** From `first` to `last`, both included. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Blank text gives `undefined`, and anything but an integer gives `NaN`. */
export function parseInteger(text: string): number | undefined {
  return parseOptionalInteger(text, -Infinity, Infinity) ?? undefined;
}

function parseListItem(text: string): number[] {
  if (text === '') return [];
  // The rest of a mistyped thousand, as in "1, 000".
  if (/^0\d/.test(text)) return [NaN];
  const range = /^(\d+)[-–](\d+)$/.exec(text);
  if (!range) return [parseInteger(text) ?? NaN];
  const first = Number(range[1]);
  const last = Number(range[2]);
  return first <= last && last - first < MAX_RANGE_LENGTH ? listIntegers(first, last) : [NaN];
}

/**
 * Parses integers and ranges, such as "0, 5-30", into distinct values. A comma that groups
 * thousands separates nothing. An invalid item gives `NaN`.
 */
export function parseIntegerList(text: string): number[] {
  const items = text
    .split(/,?[\s;]+|,$/)
    .flatMap((word) => (Number.isNaN(parseInteger(word)) ? word.split(',') : [word]));
  return [...new Set(items.flatMap(parseListItem))];
}

/** The inverse of `parseIntegerList`. */
export function formatIntegerList(values: readonly number[]): string {
  const runs: number[][] = [];
  for (const value of values) {
    const run = runs.at(-1);
    if (value > 0 && run?.at(-1) === value - 1) run.push(value);
    else runs.push([value]);
  }
  return runs
    .map((run) =>
      run.length < MIN_FORMATTED_RANGE_LENGTH ? run.join(', ') : `${run[0]}-${run.at(-1)}`,
    )
    .join(', ');
}
