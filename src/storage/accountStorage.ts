import { INITIAL_SYNC_CURSOR, syncCursorSchema, type SyncCursor } from '../domain/syncCursor';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, type StorageServices } from './jsonValues';
import {
  listTables,
  NAMED_TABLES,
  type EntryBatch,
  type RecordTables,
  type Table,
} from './recordTables';
import { ShardedTable, type UnreadableShard } from './shardedTable';
import { getStorageKey } from './shardFormat';

export interface LoadedTable {
  batch: EntryBatch;
  /** If true, the cursor has been removed so that the next pull restores what had been synced. */
  hasUnreadableShard: boolean;
}

/**
 * One account's records and sync cursor on the device. Calls must not overlap, and `write` must be
 * given tables that include everything loaded so far.
 */
export class AccountStorage {
  private readonly services: StorageServices;
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly cursorKey: string;
  private readonly shardedTables = new Map<string, ShardedTable>();
  private readonly writtenTables = new Map<string, Table>();
  private writtenCursor = INITIAL_SYNC_CURSOR;

  constructor(services: StorageServices, ownerId: string) {
    this.services = services;
    this.storage = services.storage;
    this.keyPrefix = getStorageKey('accounts', ownerId, '');
    this.cursorKey = `${this.keyPrefix}cursor`;
  }

  /** Finds the stored shards. `months` names the history tables, newest first. */
  async open(): Promise<{ cursor: SyncCursor; months: string[] }> {
    for (const key of await this.listKeys()) {
      const [kind, tableName, shardIndex] = key.slice(this.keyPrefix.length).split('/');
      if (kind === 'shards' && tableName)
        this.getShardedTable(tableName).registerShard(Number(shardIndex));
    }
    const cursor = await readJsonValue(this.services, this.cursorKey, syncCursorSchema);
    this.writtenCursor = cursor ?? INITIAL_SYNC_CURSOR;

    const namedTables: readonly string[] = NAMED_TABLES;
    const months = [...this.shardedTables.keys()].filter((name) => !namedTables.includes(name));
    return { cursor: this.writtenCursor, months: months.sort().reverse() };
  }

  async loadTable(tableName: string): Promise<LoadedTable> {
    const { entries, unreadableShards } = await this.getShardedTable(tableName).load();
    this.writtenTables.delete(tableName);
    // A shard that could not be moved stays unloaded, so it is still never overwritten.
    for (const shard of unreadableShards) await this.quarantineShard(shard).catch(() => undefined);

    const holdsMatches = tableName === 'activeMatches' || /^\d/.test(tableName);
    return {
      batch: { [holdsMatches ? 'matches' : tableName]: entries },
      hasUnreadableShard: unreadableShards.length > 0,
    };
  }

  /** Every prefix of these writes is a valid state: a moved record is copied before it is removed. */
  async write(tables: RecordTables, cursor: SyncCursor): Promise<void> {
    const changedTables = listTables(tables).filter(
      ([name, table]) => this.writtenTables.get(name) !== table,
    );
    for (const [name, table] of changedTables)
      await this.getShardedTable(name).writeChangedEntries(table);
    for (const [name, table] of changedTables) {
      await this.getShardedTable(name).removeStaleEntries(table);
      this.writtenTables.set(name, table);
    }
    // Written last: a cursor without its records would skip them on the next pull.
    if (cursor !== this.writtenCursor) {
      await this.storage.setItem(this.cursorKey, JSON.stringify(cursor));
      this.writtenCursor = cursor;
    }
  }

  async clear(): Promise<void> {
    // Removed first, so that an interrupted clear is repaired by a full pull.
    await this.storage.removeItem(this.cursorKey);
    for (const key of await this.listKeys()) await this.storage.removeItem(key);
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private getShardedTable(name: string): ShardedTable {
    const table =
      this.shardedTables.get(name) ??
      new ShardedTable(this.storage, `${this.keyPrefix}shards/${name}/`);
    this.shardedTables.set(name, table);
    return table;
  }

  private async quarantineShard({ key, value }: UnreadableShard): Promise<void> {
    await this.storage.removeItem(this.cursorKey);
    this.writtenCursor = INITIAL_SYNC_CURSOR;
    if (value === null) return;

    const copyPrefix = `${this.keyPrefix}unreadable/`;
    const copyCount = (await this.listKeys()).filter((other) =>
      other.startsWith(copyPrefix),
    ).length;
    await this.storage.setItem(`${copyPrefix}${copyCount}`, value);
    await this.storage.removeItem(key);
  }
}
