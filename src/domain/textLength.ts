import * as z from 'zod';

/** Counts code points, as the security rules do, so that an emoji is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}

/** Used instead of zod's `max`, which counts UTF-16 code units. */
export function limitLength(
  maxLength: number,
  message = `Text must have at most ${maxLength} characters`,
): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => isWithinLength(text, maxLength), message);
}
