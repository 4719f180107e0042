import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordBatch,
} from '../../domain/records/collections';
import type { RecordWrite } from '../../services/remoteDatabase';
import { listTables, type Table, getCollectionName } from '../../storage/recordTables';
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
    applyPulled: (writes) => getStore().dispatch(recordsPulled(groupByCollection(writes))),
    markPushed: (writes) => getStore().dispatch(recordsPushed(groupByCollection(writes))),
    markAllPending: () => getStore().dispatch(recordsEdited(selectAllRecords(store.getState()))),
    reportFirstPullProgress: (fraction) => getStore().dispatch(firstPullProgressed(fraction)),
  };
}
