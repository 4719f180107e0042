import type { Match } from '../../domain/records/match';
import type { Table } from '../../storage/recordTables';
import type { RootState } from '../types';

/**
 * Returns a selector of every match by id, for a job that looks up thousands. `selectMatch` searches
 * every month for each id; this indexes only the tables that changed since its last call.
 */
export function createMatchIndexSelector(): (state: RootState) => ReadonlyMap<string, Match> {
  const matchesById = new Map<string, Match>();
  const indexedTables = new WeakSet<Table<Match>>();
  return ({ records: { tables } }) => {
    for (const table of [tables.activeMatches, ...Object.values(tables.history)]) {
      if (indexedTables.has(table)) continue;
      indexedTables.add(table);
      for (const { record } of Object.values(table)) matchesById.set(record.id, record);
    }
    return matchesById;
  };
}
