/** Firestore rejects `undefined`, and an absent field must compare equal to a stored one. */
export function omitUndefined<T extends object>(fields: T): T {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;
}
