import { groupByKey } from './groupByKey';

/** Returns the form in which a name is stored. */
export function cleanName(name: string): string {
  return name.trim().normalize('NFC');
}

/** Like `cleanName`, with each run of whitespace as one space. */
export function collapseWhitespace(name: string): string {
  return cleanName(name).replace(/\s+/g, ' ');
}

/**
 * Ignores case and Unicode composition, but not accents. Imports derive record ids from it, so a
 * change would duplicate every file that is imported again.
 */
export function getNameKey(name: string): string {
  return cleanName(name).toLowerCase();
}

/** Names with equal keys are duplicates. Unlike `getNameKey`, it ignores repeated whitespace. */
export function getDuplicateKey(name: string): string {
  return getNameKey(collapseWhitespace(name));
}

/** Returns the first two items with duplicate names, as two offline devices can create them. */
export function findDuplicateNames<Item extends { name: string }>(
  items: readonly Item[],
  getName: (item: Item) => string = ({ name }) => name,
): [Item, Item] | null {
  const groups = groupByKey(items, (item) => getDuplicateKey(getName(item)));
  for (const [first, second] of groups.values()) if (first && second) return [first, second];
  return null;
}

/** Also ignores accents, so that "jose" finds "José". */
export function getSearchKey(text: string): string {
  return getDuplicateKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function matchesSearch(name: string, searchText: string): boolean {
  return searchText === '' || getSearchKey(name).includes(getSearchKey(searchText));
}

function compareTexts(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

// Hermes implements localeCompare through a native call per comparison, which is slow on Android.
export function sortByName<T extends { name: string }>(
  items: readonly T[],
  getName: (item: T) => string = ({ name }) => name,
): T[] {
  return items
    .map((item) => ({ item, key: getSearchKey(getName(item)) }))
    .sort((first, second) => compareTexts(first.key, second.key))
    .map(({ item }) => item);
}

/** Cuts `text` to `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  // A code point is at most two code units, so the slice bounds the work for a huge text.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/** Shortens `name` to `maxLength` and appends a number until its key is not in `takenKeys`. */
export function createUniqueName(
  name: string,
  takenKeys: ReadonlySet<string>,
  maxLength: number,
): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const candidate = truncateText(cleanName(name), maxLength - suffix.length) + suffix;
    if (!takenKeys.has(getNameKey(candidate))) return candidate;
  }
}

export function getInitial(name: string): string {
  return (Array.from(name)[0] ?? '').toUpperCase();
}
