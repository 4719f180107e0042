import type { Entry } from './recordTables';

const FORMAT_VERSION = 1;

/** Android cannot read a value of more than about 2 MB. */
export const MAX_SHARD_BYTES = 512_000;

/** A shard's entries by record id. */
export type ShardEntries = ReadonlyMap<string, Entry>;

export function getStorageKey(...segments: string[]): string {
  return ['tallycup', `v${FORMAT_VERSION}`, ...segments].join('/');
}

export function serializeShard(entries: ShardEntries): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, entries: [...entries.values()] });
}

/** Returns `null` for an unreadable value. Records are not validated: that is 15 times slower. */
export function parseShard(value: string): ShardEntries | null {
  try {
    const shard = JSON.parse(value) as { formatVersion: unknown; entries: Entry[] };
    if (shard.formatVersion !== FORMAT_VERSION) return null;
    return new Map(shard.entries.map((entry) => [entry.record.id, entry]));
  } catch {
    return null;
  }
}

const textEncoder = new TextEncoder();
const byteCounts = new WeakMap<Entry, number>();
const EMPTY_SHARD_BYTES = serializeShard(new Map()).length;

/** Includes the comma that separates the entry from the next one. */
function getEntryBytes(entry: Entry | undefined): number {
  if (!entry) return 0;
  const byteCount = byteCounts.get(entry) ?? textEncoder.encode(JSON.stringify(entry)).length + 1;
  byteCounts.set(entry, byteCount);
  return byteCount;
}

/** Returns `entries` with each of `candidates` that fits added or replaced. */
export function fillShard(entries: ShardEntries, candidates: Iterable<Entry>): ShardEntries {
  const filledEntries = new Map(entries);
  let shardBytes = EMPTY_SHARD_BYTES;
  for (const entry of entries.values()) shardBytes += getEntryBytes(entry);

  for (const candidate of candidates) {
    const growth = getEntryBytes(candidate) - getEntryBytes(entries.get(candidate.record.id));
    if (shardBytes + growth > MAX_SHARD_BYTES && filledEntries.size > 0) continue;
    filledEntries.set(candidate.record.id, candidate);
    shardBytes += growth;
  }
  return filledEntries;
}
