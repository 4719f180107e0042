import isEqual from 'fast-deep-equal';

/** Returns the fields that differ from `initialFields`, so that a stale form reverts no other. */
export function pickChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  const names = Object.keys({ ...initialFields, ...fields }) as (keyof Fields)[];
  const changes: Partial<Fields> = {};
  for (const name of names) {
    if (!isEqual(initialFields[name], fields[name])) changes[name] = fields[name];
  }
  return changes;
}
