import { mergeRecords } from '../domain/merge';
import type {
  CollectionName,
  RecordByCollection,
  SyncedRecord,
} from '../domain/records/collections';
import type { Match } from '../domain/records/match';
import {
  findInTables,
  listMatchTables,
  type Entry,
  type RecordTables,
  type Table,
} from './recordTables';

export type EntryBatch = { [Name in CollectionName]?: readonly Entry<RecordByCollection[Name]>[] };

/** Decides which entry is stored when `incoming` has the id of `existing`. */
export type ConflictResolver = <T extends SyncedRecord>(
  existing: Entry<T>,
  incoming: Entry<T>,
) => Entry<T>;

/** An interrupted move leaves two copies of a record in storage. */
export const mergeDuplicates: ConflictResolver = (existing, incoming) => {
  const record = mergeRecords(existing.record, incoming.record);
  if (existing.isPending || incoming.isPending) return { record, isPending: true };
  const revision = Math.max(existing.revision ?? 0, incoming.revision ?? 0);
  return { record, isPending: false, revision };
};

function getMatchTableName(match: Match): string {
  if (match.status === 'active' && !match.deleted) return 'activeMatches';
  const start = new Date(match.startedAt);
  const month = String(start.getUTCMonth() + 1).padStart(2, '0');
  return `${start.getUTCFullYear()}-${month}`;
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
