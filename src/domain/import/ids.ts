import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

// Changing the namespace, or what is hashed, makes earlier imports look new.
const IMPORT_NAMESPACE = parseUuid('b3a1f0de-52c7-4e19-8f6b-0d94c27a61e5');
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const NAME_BASED_UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-5/;

// The library would encode a string itself, in a loop that is slow without a JIT.
const textEncoder = new TextEncoder();

/** Returns the UUID in lower case, or `null` for any other text. */
export function readUuid(text: string): string | null {
  const uuid = text.trim().toLowerCase();
  return UUID_PATTERN.test(uuid) ? uuid : null;
}

/** Returns the same id for the same `parts` on every device. */
export function deriveId(...parts: unknown[]): string {
  return createNameBasedUuid(textEncoder.encode(JSON.stringify(parts)), IMPORT_NAMESPACE);
}

/** True for a result of `deriveId`, and false for the random id of a record that a user created. */
export function isDerivedId(id: string): boolean {
  return NAME_BASED_UUID_PATTERN.test(id);
}

/** Derives an id that is unique within one match, without the cost of another hash. */
export function deriveChildId(
  matchId: string,
  kind: 'participant' | 'round',
  index: number,
): string {
  return (
    matchId.slice(0, -4) + (kind === 'round' ? 'b' : 'a') + index.toString(16).padStart(3, '0')
  );
}

/** Returns, for each key, how many equal keys precede it. */
export function listOccurrenceIndexes(keys: readonly (string | number)[]): number[] {
  const counts = new Map<string | number, number>();
  return keys.map((key) => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return count;
  });
}
