import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Entry, Table } from './recordTables';
import { fillShard, parseShard, serializeShard, type ShardEntries } from './shardFormat';

export interface UnreadableShard {
  key: string;
  /** `null` if the read itself failed. */
  value: string | null;
}

/** One table in storage, split over numbered shards. Only loaded or new shards are ever written. */
export class ShardedTable {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly loadedShards = new Map<string, ShardEntries>();
  private unloadedKeys: string[] = [];
  private nextShardIndex = 0;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  registerShard(shardIndex: number): void {
    this.unloadedKeys.push(`${this.keyPrefix}${shardIndex}`);
    this.nextShardIndex = Math.max(this.nextShardIndex, shardIndex + 1);
  }

  async load(): Promise<{ entries: Entry[]; unreadableShards: UnreadableShard[] }> {
    const entries: Entry[] = [];
    const unreadableShards: UnreadableShard[] = [];
    for (const key of this.unloadedKeys) {
      const value = await this.storage.getItem(key).catch(() => null);
      const shard = value === null ? null : parseShard(value);
      if (shard) {
        this.loadedShards.set(key, shard);
        entries.push(...shard.values());
      } else {
        unreadableShards.push({ key, value });
      }
    }
    this.unloadedKeys = [];
    return { entries, unreadableShards };
  }

  /** Stores the current version of every entry of `table`, and removes nothing. */
  async writeChangedEntries(table: Table): Promise<void> {
    let unstoredEntries = this.filterUnstored(Object.values(table));
    const shards = [...this.loadedShards];

    for (const [index, [key, shard]] of shards.entries()) {
      const acceptsNewRecords = index === shards.length - 1;
      const candidates = unstoredEntries.filter(
        ({ record }) => acceptsNewRecords || shard.has(record.id),
      );
      if (candidates.length === 0) continue;
      await this.writeShard(key, fillShard(shard, candidates));
      unstoredEntries = this.filterUnstored(unstoredEntries);
    }
    while (unstoredEntries.length > 0) {
      await this.writeShard(
        `${this.keyPrefix}${this.nextShardIndex}`,
        fillShard(new Map(), unstoredEntries),
      );
      this.nextShardIndex++;
      unstoredEntries = this.filterUnstored(unstoredEntries);
    }
  }

  /** Removes the old copies of records that have moved to another shard or table. */
  async removeStaleEntries(table: Table): Promise<void> {
    for (const [key, shard] of [...this.loadedShards]) {
      const currentEntries = [...shard].filter(([id, entry]) => table[id] === entry);
      if (currentEntries.length < shard.size) await this.writeShard(key, new Map(currentEntries));
    }
  }

  private filterUnstored(entries: Entry[]): Entry[] {
    const shards = [...this.loadedShards.values()];
    return entries.filter((entry) => !shards.some((shard) => shard.get(entry.record.id) === entry));
  }

  private async writeShard(key: string, entries: ShardEntries): Promise<void> {
    if (entries.size === 0) {
      await this.storage.removeItem(key);
      this.loadedShards.delete(key);
    } else {
      await this.storage.setItem(key, serializeShard(entries));
      this.loadedShards.set(key, entries);
    }
  }
}
