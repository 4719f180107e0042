import { getJsonBytes } from '../domain/jsonBytes';
import type { Entry } from './recordTables';

const FORMAT_VERSION = 2;

/** Android cannot read a value of more than about 2 MB. */
export const MAX_SHARD_BYTES = 512_000;

/** A shard's entries by record id. */
export type ShardEntries = ReadonlyMap<string, Entry>;

export function serializeShard(entries: ShardEntries): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, entries: [...entries.values()] });
}

/** Throws for an unreadable value. Records are not validated: that is 15 times slower. */
export function parseShard(value: string): ShardEntries {
  const { formatVersion, entries } = JSON.parse(value) as {
    formatVersion: number;
    entries: Entry[];
  };
  if (!Number.isInteger(formatVersion) || formatVersion > FORMAT_VERSION)
    throw new Error(`formatVersion is ${formatVersion}; the maximum is ${FORMAT_VERSION}`);
  return new Map(entries.map((entry) => [entry.record.id, entry]));
}

const EMPTY_SHARD_BYTES = serializeShard(new Map()).length;

/** Includes the comma that separates the entry from the next one. */
function getEntryBytes(entry: Entry | undefined): number {
  return entry ? getJsonBytes(entry) + 1 : 0;
}

/** Returns `entries` with each of `candidates` that fits added or replaced. */
export function fillShard(entries: ShardEntries, candidates: Iterable<Entry>): ShardEntries {
  const filledEntries = new Map(entries);
  let shardBytes = EMPTY_SHARD_BYTES;
  for (const entry of entries.values()) shardBytes += getEntryBytes(entry);

  for (const candidate of candidates) {
    const addedBytes = getEntryBytes(candidate) - getEntryBytes(entries.get(candidate.record.id));
    if (shardBytes + addedBytes > MAX_SHARD_BYTES && filledEntries.size > 0) continue;
    filledEntries.set(candidate.record.id, candidate);
    shardBytes += addedBytes;
  }
  return filledEntries;
}
