import type { CollectionName, SyncedRecord } from '../domain/records/collections';
import type { RecordReference, RecordTables, Table } from './recordTables';

/** Tables that hold none of `references` keep their identity, and so are not written again. */
export function removePendingEntries(
  tables: RecordTables,
  references: readonly RecordReference[],
): RecordTables {
  function filterTable<T extends SyncedRecord>(table: Table<T>, name: CollectionName): Table<T> {
    const removedIds = references
      .filter(({ collectionName, id }) => collectionName === name && table[id]?.isPending)
      .map(({ id }) => id);
    if (removedIds.length === 0) return table;
    return Object.fromEntries(Object.entries(table).filter(([id]) => !removedIds.includes(id)));
  }

  return {
    players: filterTable(tables.players, 'players'),
    teams: filterTable(tables.teams, 'teams'),
    games: filterTable(tables.games, 'games'),
    championships: filterTable(tables.championships, 'championships'),
    activeMatches: filterTable(tables.activeMatches, 'matches'),
    history: Object.fromEntries(
      Object.entries(tables.history).map(([month, table]) => [
        month,
        filterTable(table, 'matches'),
      ]),
    ),
  };
}
