// A longer common prefix is not worth the space: "Grandpa" and "Grandma" read alike at a glance.
const MAX_DISTINGUISHING_LENGTH = 4;
const MIN_TAIL_LENGTH = 3;

/** For "Mary Ann Lee": "Mary Ann Lee", "Ann Lee" and "Lee". */
function listWordSuffixes(name: string): string[] {
  const words = name.split(' ');
  return words.map((_, index) => words.slice(index).join(' '));
}

function countCommonCharacters(first: string[], second: string[]): number {
  const index = first.findIndex((character, offset) => character !== second[offset]);
  return index === -1 ? first.length : index;
}

function shortenName(name: string, otherNames: string[], maxLength: number): string {
  const characters = Array.from(name);
  if (characters.length <= maxLength) return name;

  const getPrefix = (text: string): string =>
    Array.from(text)
      .slice(0, Math.min(MAX_DISTINGUISHING_LENGTH, maxLength - 1))
      .join('');
  const otherPrefixes = new Set(otherNames.flatMap(listWordSuffixes).map(getPrefix));
  const suffix = listWordSuffixes(name).find(
    (candidate) =>
      candidate !== '' && !candidate.startsWith('&') && !otherPrefixes.has(getPrefix(candidate)),
  );
  if (suffix) return suffix;

  const commonCount = Math.max(
    ...otherNames.map((otherName) => countCommonCharacters(characters, Array.from(otherName))),
  );
  if (commonCount < maxLength - 2) return name;
  const tailIndex = Math.min(commonCount - 1, characters.length - MIN_TAIL_LENGTH);
  return `${characters[0] ?? ''}…${characters.slice(tailIndex).join('')}`;
}

/**
 * Returns each name from the part that distinguishes it from the others, so that an ellipsis after
 * `maxLength` characters leaves no two equal.
 */
export function shortenNames(names: readonly string[], maxLength: number): string[] {
  return names.map((name, index) =>
    shortenName(
      name,
      names.filter((_, otherIndex) => otherIndex !== index),
      maxLength,
    ),
  );
}
