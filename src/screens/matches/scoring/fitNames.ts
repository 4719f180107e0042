import { shortenNames } from '../../../domain/shortNames';

// The mean advance of a semibold letter in Inter, in em.
const LETTER_WIDTH_EM = 0.6;
const MIN_NAME_LENGTH = 4;

/** Returns names that stay distinct on one line of `width`, at `fontSize`. */
export function fitNames(
  profiles: readonly { name: string }[],
  width: number,
  fontSize: number,
): string[] {
  const maxLength = Math.floor(width / (fontSize * LETTER_WIDTH_EM));
  return shortenNames(
    profiles.map(({ name }) => name),
    Math.max(MIN_NAME_LENGTH, maxLength),
  );
}
