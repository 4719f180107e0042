import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
}
