import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { mergeRecords } from '../../domain/merge';
import type { RecordBatch, SyncedRecord } from '../../domain/records/collections';
import { INITIAL_SYNC_CURSOR, type SyncCursor } from '../../domain/syncCursor';
import type { LoadedTable } from '../../storage/accountStorage';
import {
  EMPTY_TABLES,
  type Entry,
  type RecordReference,
  type RecordTables,
} from '../../storage/recordTables';
import { removePendingEntries } from '../../storage/removePendingEntries';
import {
  mergeDuplicates,
  upsertEntries,
  type ConflictResolver,
  type EntryBatch,
} from '../../storage/upsertEntries';

export interface RecordsState {
  tables: RecordTables;
  cursor: SyncCursor;
}

type PulledBatch = RecordBatch & { revisionsById?: ReadonlyMap<string, number> };

const INITIAL_STATE: RecordsState = { tables: EMPTY_TABLES, cursor: INITIAL_SYNC_CURSOR };

/** Local edits. The records replace their stored versions and become pending. */
export const recordsEdited = createAction<RecordBatch>('records/edited');
/** Remote versions. Each is merged, and is pending afterwards if the server lacks any part. */
export const recordsPulled = createAction<PulledBatch>('records/pulled');
/** The very record objects that were sent. A record edited since then stays pending. */
export const recordsPushed = createAction<RecordBatch & { revision: number }>('records/pushed');
/** Removes these pending records. The next pull fetches the server's versions, if it has any. */
export const recordsDiscarded = createAction<readonly RecordReference[]>('records/discarded');
export const cursorUpdated = createAction<SyncCursor>('records/cursorUpdated');
export const tableLoaded = createAction<LoadedTable>('records/tableLoaded');
export const accountClosed = createAction('records/accountClosed');

const resolveEdit: ConflictResolver = (_existing, incoming) => incoming;

// A synced record is merged too, because the server may have lost a commit that this device has.
const resolvePull: ConflictResolver = (existing, incoming) => {
  const record = mergeRecords(existing.record, incoming.record);
  if (!isEqual(record, incoming.record)) return { record, isPending: true };
  return isEqual(existing, incoming) ? existing : incoming;
};

const resolvePush: ConflictResolver = (existing, incoming) =>
  existing.record === incoming.record ? incoming : existing;

function createEntryBatch(
  batch: RecordBatch,
  getSyncFields: (recordId: string) => Omit<Entry, 'record'>,
): EntryBatch {
  const createEntries = <T extends SyncedRecord>(records: readonly T[] = []): Entry<T>[] =>
    records.map((record) => ({ record, ...getSyncFields(record.id) }));
  return {
    players: createEntries(batch.players),
    teams: createEntries(batch.teams),
    games: createEntries(batch.games),
    championships: createEntries(batch.championships),
    matches: createEntries(batch.matches),
  };
}

function applyLoadedTable(state: RecordsState, loadedTable: LoadedTable): RecordsState {
  let { cursor } = state;
  if (loadedTable.hasUnreadableShard) cursor = { ...cursor, needsFullPull: true };
  // The app may have been killed while it committed these entries; see `commitBatch`.
  if (loadedTable.hasPendingEntry && cursor.writerId !== null)
    cursor = { ...cursor, writerId: null };
  return { tables: upsertEntries(state.tables, loadedTable.batch, mergeDuplicates), cursor };
}

// Not a slice: Immer would traverse and freeze every record that is loaded or pulled.
export function recordsReducer(
  state: RecordsState = INITIAL_STATE,
  action: UnknownAction,
): RecordsState {
  const upsertBatch = (batch: EntryBatch, resolveConflict: ConflictResolver): RecordsState => ({
    ...state,
    tables: upsertEntries(state.tables, batch, resolveConflict),
  });

  if (recordsEdited.match(action)) {
    const entries = createEntryBatch(action.payload, () => ({ isPending: true }));
    return upsertBatch(entries, resolveEdit);
  }
  if (recordsPulled.match(action)) {
    const { revisionsById, ...batch } = action.payload;
    const entries = createEntryBatch(batch, (id) => ({
      isPending: false,
      revision: revisionsById?.get(id),
    }));
    return upsertBatch(entries, resolvePull);
  }
  if (recordsPushed.match(action)) {
    const { revision, ...batch } = action.payload;
    const entries = createEntryBatch(batch, () => ({ isPending: false, revision }));
    return upsertBatch(entries, resolvePush);
  }
  if (recordsDiscarded.match(action)) {
    const tables = removePendingEntries(state.tables, action.payload);
    return { tables, cursor: { ...state.cursor, needsFullPull: true } };
  }
  if (cursorUpdated.match(action)) return { ...state, cursor: action.payload };
  if (tableLoaded.match(action)) return applyLoadedTable(state, action.payload);
  return accountClosed.match(action) ? INITIAL_STATE : state;
}
