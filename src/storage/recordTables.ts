import { mergeRecords } from '../domain/merge';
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

export type EntryBatch = { [Name in CollectionName]?: readonly Entry<RecordByCollection[Name]>[] };

/** Decides which entry is stored when `incoming` has the id of `existing`. */
export type ConflictResolver = <T extends SyncedRecord>(
  existing: Entry<T>,
  incoming: Entry<T>,
) => Entry<T>;

/** An interrupted move leaves two copies of a record in storage. */
export const mergeDuplicates: ConflictResolver = (existing, incoming) => ({
  record: mergeRecords(existing.record, incoming.record),
  isPending: existing.isPending || incoming.isPending,
});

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

function getMatchTableName(match: Match): string {
  if (match.status === 'active' && !match.deleted) return 'activeMatches';
  const start = new Date(match.startedAt);
  const month = start.getUTCMonth() + 1;
  return `${start.getUTCFullYear()}-${month < 10 ? '0' : ''}${month}`;
}

export function findMatchEntry(tables: RecordTables, matchId: string): Entry<Match> | undefined {
  return findInTables(listMatchTables(tables), matchId);
}

function listMatchTables({ activeMatches, history }: RecordTables): Table<Match>[] {
  return [activeMatches, ...Object.values(history)];
}

function findInTables(matchTables: Table<Match>[], matchId: string): Entry<Match> | undefined {
  for (const table of matchTables) {
    if (table[matchId]) return table[matchId];
  }
  return undefined;
}

function upsertIntoTable<T extends SyncedRecord>(
  table: Table<T>,
  entries: readonly Entry<T>[] | undefined,
  resolveConflict: ConflictResolver,
): Table<T> {
  if (!entries?.length) return table;
  const nextTable = { ...table };
  for (const entry of entries) {
    const existing = nextTable[entry.record.id];
    nextTable[entry.record.id] = existing ? resolveConflict(existing, entry) : entry;
  }
  return nextTable;
}

function upsertMatches(
  tables: RecordTables,
  entries: readonly Entry<Match>[],
  resolveConflict: ConflictResolver,
): Pick<RecordTables, 'activeMatches' | 'history'> {
  const changedTables = new Map<string, Map<string, Entry<Match>>>();
  const getChangedTable = (name: string): Map<string, Entry<Match>> => {
    const original = name === 'activeMatches' ? tables.activeMatches : tables.history[name];
    const table = changedTables.get(name) ?? new Map(Object.entries(original ?? {}));
    changedTables.set(name, table);
    return table;
  };

  const matchTables = listMatchTables(tables);
  const upsertedEntries = new Map<string, Entry<Match>>();
  for (const incoming of entries) {
    const { id } = incoming.record;
    const existing = upsertedEntries.get(id) ?? findInTables(matchTables, id);
    const entry = existing ? resolveConflict(existing, incoming) : incoming;
    if (existing) getChangedTable(getMatchTableName(existing.record)).delete(id);
    getChangedTable(getMatchTableName(entry.record)).set(id, entry);
    upsertedEntries.set(id, entry);
  }

  // `history` keeps its identity while a match is scored, so nothing derived from it is recomputed.
  let { activeMatches, history } = tables;
  for (const [name, table] of changedTables) {
    if (name === 'activeMatches') activeMatches = Object.fromEntries(table);
    else history = { ...history, [name]: Object.fromEntries(table) };
  }
  return { activeMatches, history };
}

export function upsertEntries(
  tables: RecordTables,
  batch: EntryBatch,
  resolveConflict: ConflictResolver,
): RecordTables {
  return {
    players: upsertIntoTable(tables.players, batch.players, resolveConflict),
    teams: upsertIntoTable(tables.teams, batch.teams, resolveConflict),
    games: upsertIntoTable(tables.games, batch.games, resolveConflict),
    championships: upsertIntoTable(tables.championships, batch.championships, resolveConflict),
    ...upsertMatches(tables, batch.matches ?? [], resolveConflict),
  };
}
