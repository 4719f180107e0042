// The layout of the keys has a version of its own, so that a shard is upgraded in one write.
const KEY_PREFIX = 'tallycup/v1';

export function getStorageKey(...segments: string[]): string {
  return [KEY_PREFIX, ...segments].join('/');
}
