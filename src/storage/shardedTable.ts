import type { CollectionName } from '../domain/records/collections';
import { migrateRecord } from '../domain/records/migrations';
import type { StorageServices } from './jsonValues';
import type { Entry, Table } from './recordTables';
import { fillShard, parseShard, serializeShard, type ShardEntries } from './shardFormat';

const READ_ATTEMPT_COUNT = 3;

type ReadResult = { isRead: true; value: string | null } | { isRead: false };

export type UnreadableShard = { key: string } & (
  { reason: 'missing' | 'readFailed' } | { reason: 'corrupt'; value: string }
);

/** One table in storage, split over numbered shards. Only loaded or new shards are ever written. */
export class ShardedTable {
  private readonly services: StorageServices;
  private readonly keyPrefix: string;
  private readonly collectionName: CollectionName;
  /** Each shard as it is stored, so an entry that was migrated on load counts as changed. */
  private readonly loadedShards = new Map<string, ShardEntries>();
  private readonly unloadedKeys = new Set<string>();
  private nextShardIndex = 0;

  constructor(services: StorageServices, keyPrefix: string, collectionName: CollectionName) {
    this.services = services;
    this.keyPrefix = keyPrefix;
    this.collectionName = collectionName;
  }

  registerShard(shardIndex: number): void {
    this.unloadedKeys.add(`${this.keyPrefix}${shardIndex}`);
    this.nextShardIndex = Math.max(this.nextShardIndex, shardIndex + 1);
  }

  /** For a shard that is no longer in storage. */
  unregisterShard(key: string): void {
    this.unloadedKeys.delete(key);
  }

  listShardKeys(): string[] {
    return [...this.loadedShards.keys(), ...this.unloadedKeys];
  }

  async load(): Promise<{ entries: Entry[]; unreadableShards: UnreadableShard[] }> {
    const entries: Entry[] = [];
    const unreadableShards: UnreadableShard[] = [];
    for (const key of [...this.unloadedKeys]) {
      const result = await this.loadShard(key);
      if (Array.isArray(result)) entries.push(...result);
      else unreadableShards.push(result);
    }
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

  private async loadShard(key: string): Promise<Entry[] | UnreadableShard> {
    const result = await this.readValue(key);
    if (!result.isRead) return { key, reason: 'readFailed' };
    const { value } = result;
    if (value === null) return { key, reason: 'missing' };
    try {
      const shard = parseShard(value);
      const entries = Array.from(shard.values(), (entry) => {
        const record = migrateRecord(this.collectionName, entry.record);
        return record === entry.record ? entry : { ...entry, record };
      });
      this.loadedShards.set(key, shard);
      this.unloadedKeys.delete(key);
      return entries;
    } catch (error) {
      this.services.logger.error(`Could not parse storage key "${key}"`, error);
      return { key, reason: 'corrupt', value };
    }
  }

  private async readValue(key: string): Promise<ReadResult> {
    for (let attemptCount = 0; attemptCount < READ_ATTEMPT_COUNT; attemptCount++) {
      try {
        return { isRead: true, value: await this.services.storage.getItem(key) };
      } catch (error) {
        this.services.logger.error(`Could not read storage key "${key}"`, error);
      }
    }
    return { isRead: false };
  }

  private filterUnstored(entries: Entry[]): Entry[] {
    const shards = [...this.loadedShards.values()];
    return entries.filter((entry) => !shards.some((shard) => shard.get(entry.record.id) === entry));
  }

  /** An empty shard is kept, so that a missing one always means lost data. */
  private async writeShard(key: string, entries: ShardEntries): Promise<void> {
    await this.services.storage.setItem(key, serializeShard(entries));
    this.loadedShards.set(key, entries);
  }
}
