import * as z from 'zod';
import type { RecordSet, SyncedRecord } from '../domain/records/collections';
import { INITIAL_SYNC_CURSOR, syncCursorSchema, type SyncCursor } from '../domain/syncCursor';
import { readJsonValue, type StorageServices } from './jsonValues';
import {
  EMPTY_TABLES,
  getCollectionName,
  listTables,
  NAMED_TABLES,
  type RecordTables,
  type Table,
} from './recordTables';
import { mergeDuplicates, upsertEntries, type EntryBatch } from './upsertEntries';
import { ShardedTable, type UnreadableShard } from './shardedTable';
import { getStorageKey } from './storageKeys';

/** `shards` lists the shards that must exist, as `{table}/{index}`. */
const storedCursorSchema = syncCursorSchema.extend({ shards: z.array(z.string()).default([]) });

export interface LoadedTable {
  batch: EntryBatch;
  hasPendingEntry: boolean;
  /** A shard was missing or unreadable, so only a full pull restores what had been synced. */
  hasUnreadableShard: boolean;
  /** A shard is on the device without being loaded, and may hold changes that no server has. */
  hasUnloadedShard: boolean;
}

export interface StoredRecords {
  records: RecordSet;
  hasUnloadedShard: boolean;
}

function listRecords<T extends SyncedRecord>(...tables: Table<T>[]): T[] {
  return tables.flatMap((table) => Object.values(table).map(({ record }) => record));
}

interface StorageIndex {
  cursor: SyncCursor;
  /** The names of the history tables, newest first. */
  months: string[];
  /** An earlier start has quarantined a shard. */
  hasUnloadedShard: boolean;
}

/**
 * One account's records and sync cursor on the device. Calls must not overlap, and `write` must be
 * given tables that include everything loaded so far.
 */
export class AccountStorage {
  private readonly services: StorageServices;
  private readonly keyPrefix: string;
  private readonly cursorKey: string;
  private readonly shardPrefix: string;
  private readonly quarantinePrefix: string;
  private readonly shardedTables = new Map<string, ShardedTable>();
  private readonly writtenTables = new Map<string, Table>();
  private writtenCursor = INITIAL_SYNC_CURSOR;
  private writtenShardCount = 0;

  constructor(services: StorageServices, ownerId: string) {
    this.services = services;
    this.keyPrefix = getStorageKey('accounts', ownerId, '');
    this.cursorKey = `${this.keyPrefix}cursor`;
    this.shardPrefix = `${this.keyPrefix}shards/`;
    this.quarantinePrefix = `${this.keyPrefix}unreadable/`;
  }

  /** Finds the shards that are stored, and those that should be. */
  async open(): Promise<StorageIndex> {
    const keys = await this.listKeys(this.keyPrefix);
    const storedCursor = await readJsonValue(this.services, this.cursorKey, storedCursorSchema);
    const { shards, ...cursor } = storedCursor ?? { ...INITIAL_SYNC_CURSOR, shards: [] };
    this.writtenCursor = cursor;
    this.writtenShardCount = shards.length;

    const storedShards = keys
      .filter((key) => key.startsWith(this.shardPrefix))
      .map((key) => key.slice(this.shardPrefix.length));
    for (const shard of [...storedShards, ...shards]) {
      const [tableName = '', shardIndex] = shard.split('/');
      this.getShardedTable(tableName).registerShard(Number(shardIndex));
    }

    const namedTables: readonly string[] = NAMED_TABLES;
    const months = [...this.shardedTables.keys()].filter((name) => !namedTables.includes(name));
    const hasUnloadedShard = keys.some((key) => key.startsWith(this.quarantinePrefix));
    return { cursor, months: months.sort().reverse(), hasUnloadedShard };
  }

  async loadTable(tableName: string): Promise<LoadedTable> {
    const table = this.getShardedTable(tableName);
    const { entries, unreadableShards } = await table.load();
    this.writtenTables.delete(tableName);
    for (const shard of unreadableShards) await this.handleUnreadableShard(table, shard);
    return {
      batch: { [getCollectionName(tableName)]: entries },
      hasPendingEntry: entries.some(({ isPending }) => isPending),
      hasUnreadableShard: unreadableShards.length > 0,
      hasUnloadedShard: unreadableShards.some(({ reason }) => reason !== 'missing'),
    };
  }

  async readAllRecords(): Promise<StoredRecords> {
    const index = await this.open();
    let { hasUnloadedShard } = index;
    let tables = EMPTY_TABLES;
    for (const name of [...NAMED_TABLES, ...index.months]) {
      const loadedTable = await this.loadTable(name);
      tables = upsertEntries(tables, loadedTable.batch, mergeDuplicates);
      hasUnloadedShard ||= loadedTable.hasUnloadedShard;
    }
    const records = {
      players: listRecords(tables.players),
      teams: listRecords(tables.teams),
      games: listRecords(tables.games),
      championships: listRecords(tables.championships),
      matches: listRecords(tables.activeMatches, ...Object.values(tables.history)),
    };
    return { records, hasUnloadedShard };
  }

  /** Every prefix of these writes is a valid state: a moved record is copied before it is removed. */
  async write(tables: RecordTables, cursor: SyncCursor): Promise<void> {
    // Written first: a removed record would otherwise never be pulled again.
    if (cursor.needsFullPull && !this.writtenCursor.needsFullPull)
      await this.writeCursor({ ...this.writtenCursor, needsFullPull: true });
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
    await this.writeCursor(cursor);
  }

  async clear(): Promise<void> {
    const { storage } = this.services;
    // Removed first, so that an interrupted clear is repaired by a full pull.
    await storage.removeItem(this.cursorKey);
    for (const key of await this.listKeys(this.keyPrefix)) await storage.removeItem(key);
  }

  private async writeCursor(cursor: SyncCursor): Promise<void> {
    const shardKeys = [...this.shardedTables.values()].flatMap((table) => table.listShardKeys());
    if (cursor === this.writtenCursor && shardKeys.length === this.writtenShardCount) return;
    const shards = shardKeys.map((key) => key.slice(this.shardPrefix.length));
    await this.services.storage.setItem(this.cursorKey, JSON.stringify({ ...cursor, shards }));
    this.writtenCursor = cursor;
    this.writtenShardCount = shards.length;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.services.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private getShardedTable(name: string): ShardedTable {
    const table =
      this.shardedTables.get(name) ??
      new ShardedTable(this.services, `${this.shardPrefix}${name}/`, getCollectionName(name));
    this.shardedTables.set(name, table);
    return table;
  }

  /** Quarantines a corrupt shard. One that cannot be read or moved stays, and is never overwritten. */
  private async handleUnreadableShard(table: ShardedTable, shard: UnreadableShard): Promise<void> {
    const { storage, logger } = this.services;
    if (shard.reason === 'readFailed') return;
    try {
      if (shard.reason === 'corrupt') {
        const copyCount = (await this.listKeys(this.quarantinePrefix)).length;
        await storage.setItem(`${this.quarantinePrefix}${copyCount}`, shard.value);
        await storage.removeItem(shard.key);
      }
      table.unregisterShard(shard.key);
    } catch (error) {
      logger.error(`Could not quarantine storage key "${shard.key}"`, error);
    }
  }
}
