import {
  type CollectionName,
  type RecordByCollection,
  type SyncedRecord,
  COLLECTION_NAMES,
} from '../domain/records/collections';
import type { Match } from '../domain/records/match';

/** A record and its pending marker, which are always stored in the same value. */
export interface Entry<T extends SyncedRecord = SyncedRecord> {
  record: T;
  isPending: boolean;
  /** The commit that holds this version on the server. A pending entry has none. */
  revision?: number;
}

export interface RecordReference {
  collectionName: CollectionName;
  id: string;
}

export type Table<T extends SyncedRecord = SyncedRecord> = Readonly<Record<string, Entry<T>>>;

/** An account's records, grouped as they are in storage so that an edit copies one small table. */
export interface RecordTables {
  players: Table<RecordByCollection['players']>;
  teams: Table<RecordByCollection['teams']>;
  games: Table<RecordByCollection['games']>;
  championships: Table<RecordByCollection['championships']>;
  activeMatches: Table<Match>;
  /** All other matches, by the UTC month (`YYYY-MM`) of `startedAt`. */
  history: Readonly<Record<string, Table<Match>>>;
}

export const EMPTY_TABLES: RecordTables = {
  players: {},
  teams: {},
  games: {},
  championships: {},
  activeMatches: {},
  history: {},
};

export const NAMED_TABLES = [
  'players',
  'teams',
  'games',
  'championships',
  'activeMatches',
] as const;

/** Returns every table with its name, referenced records first. */
export function listTables(tables: RecordTables): [name: string, table: Table][] {
  return [
    ...NAMED_TABLES.map((name): [string, Table] => [name, tables[name]]),
    ...Object.entries(tables.history),
  ];
}

export function getCollectionName(tableName: string): CollectionName {
  return COLLECTION_NAMES.find((name) => name === tableName) ?? 'matches';
}

export function findMatchEntry(tables: RecordTables, matchId: string): Entry<Match> | undefined {
  return findInTables(listMatchTables(tables), matchId);
}

export function listMatchTables({ activeMatches, history }: RecordTables): Table<Match>[] {
  return [activeMatches, ...Object.values(history)];
}

export function findInTables(
  matchTables: Table<Match>[],
  matchId: string,
): Entry<Match> | undefined {
  for (const table of matchTables) {
    if (table[matchId]) return table[matchId];
  }
  return undefined;
}
