import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordBatch,
} from '../../domain/records/collections';
import type { RecordWrite } from '../../services/remoteDatabase';
import {
  getCollectionName,
  listTables,
  type RecordTables,
  type Table,
} from '../../storage/recordTables';
import { throwIfAborted } from '../../sync/requests';
import type { LocalReplica } from '../../sync/syncContext';
import { selectAllRecords } from '../records/recordSelectors';
import {
  cursorUpdated,
  recordsEdited,
  recordsPulled,
  recordsPushed,
} from '../records/recordsReducer';
import type { AppStore } from '../types';
import { firstPullProgressed } from './syncSlice';

type StoreAccess = Pick<AppStore, 'dispatch' | 'getState'>;

// Memoized per table, so that pushing one round does not scan the history.
const listPendingWrites = weakMapMemoize(
  (table: Table, collectionName: CollectionName): RecordWrite[] =>
    Object.values(table)
      .filter(({ isPending }) => isPending)
      .map(({ record }) => ({ collectionName, record })),
);

// Memoized per table, so that an idle sync does not scan the history.
const getLatestRevision = weakMapMemoize((table: Table): number =>
  Object.values(table).reduce((latest, { revision = 0 }) => Math.max(latest, revision), 0),
);

function listSyncedAfter(tables: RecordTables, afterRevision: number): RecordWrite[] {
  return listTables(tables)
    .filter(([, table]) => getLatestRevision(table) > afterRevision)
    .flatMap(([tableName, table]) =>
      Object.values(table)
        .filter(({ revision = 0 }) => revision > afterRevision)
        .map(({ record }) => ({ collectionName: getCollectionName(tableName), record })),
    );
}

function groupByCollection(writes: readonly RecordWrite[]): RecordBatch {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      writes.filter(({ collectionName }) => collectionName === name).map(({ record }) => record),
    ]),
  );
}

export function createStoreReplica(store: StoreAccess, signal: AbortSignal): LocalReplica {
  // After an abort, the store may hold another account's records.
  function getStore(): StoreAccess {
    throwIfAborted(signal);
    return store;
  }

  return {
    getCursor: () => getStore().getState().records.cursor,
    setCursor: (cursor) => getStore().dispatch(cursorUpdated(cursor)),
    listPending: () =>
      listTables(getStore().getState().records.tables).flatMap(([tableName, table]) =>
        listPendingWrites(table, getCollectionName(tableName)),
      ),
    listSyncedAfter: (revision) => listSyncedAfter(getStore().getState().records.tables, revision),
    applyPulled(writes) {
      const revisionsById = new Map(writes.map(({ record, revision }) => [record.id, revision]));
      getStore().dispatch(recordsPulled({ ...groupByCollection(writes), revisionsById }));
    },
    markPushed: (writes, revision) =>
      getStore().dispatch(recordsPushed({ ...groupByCollection(writes), revision })),
    markPending: (writes) => getStore().dispatch(recordsEdited(groupByCollection(writes))),
    markAllPending: () => getStore().dispatch(recordsEdited(selectAllRecords(store.getState()))),
    reportFirstPullProgress: (fraction) => getStore().dispatch(firstPullProgressed(fraction)),
  };
}
