const textEncoder = new TextEncoder();
const byteCounts = new WeakMap<object, number>();

/** Returns the size of `value` as UTF-8 JSON. It is cached, so `value` must be immutable. */
export function getJsonBytes(value: object): number {
  const byteCount = byteCounts.get(value) ?? textEncoder.encode(JSON.stringify(value)).length;
  byteCounts.set(value, byteCount);
  return byteCount;
}
