import type { Store } from '@reduxjs/toolkit';
import { AccountStorage, type StoredRecords } from '../../storage/accountStorage';
import type { StorageServices } from '../../storage/jsonValues';
import { NAMED_TABLES } from '../../storage/recordTables';
import { yieldToEventLoop } from '../scheduling';
import { TaskQueue } from '../taskQueue';
import { accountClosed, cursorUpdated, tableLoaded, type RecordsState } from './recordsReducer';
import { selectRecentMatches } from './matchSelectors';
import {
  accountOpened,
  loadStatusChanged,
  writeStatusChanged,
  type StorageState,
  unloadedDataFound,
} from './storageSlice';

const WRITE_RETRY_DELAY_MS = 5_000;

type RecordStore = Pick<
  Store<{ records: RecordsState; storage: StorageState }>,
  'getState' | 'dispatch'
>;

/** Loads one account's records into the store and writes each change back, one task at a time. */
export class Persistence {
  private readonly services: StorageServices;
  private readonly getStore: () => RecordStore;
  private readonly queue = new TaskQueue();
  private accountStorage: AccountStorage | null = null;
  private queuedWrite: Promise<void> | null = null;
  private historyLoad: Promise<void> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(services: StorageServices, getStore: () => RecordStore) {
    this.services = services;
    this.getStore = getStore;
  }

  /** Resolves once the active matches and the latest month are loaded. The rest follows later. */
  open(ownerId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      const { dispatch, getState } = this.getStore();
      this.reset();
      dispatch(accountOpened(ownerId));

      const accountStorage = new AccountStorage(this.services, ownerId);
      const index = await accountStorage.open().catch((error: unknown) => {
        this.services.logger.error('Could not list the storage keys', error);
        return null;
      });
      if (!index) {
        dispatch(loadStatusChanged('failed'));
        return;
      }
      dispatch(cursorUpdated(index.cursor));
      if (index.hasUnloadedShard) dispatch(unloadedDataFound());
      for (const name of NAMED_TABLES) dispatch(tableLoaded(await accountStorage.loadTable(name)));

      let loadedMonthCount = 0;
      for (const month of index.months) {
        if (selectRecentMatches(getState()).length > 0) break;
        dispatch(tableLoaded(await accountStorage.loadTable(month)));
        loadedMonthCount++;
      }
      this.accountStorage = accountStorage;
      this.historyLoad = this.loadHistory(accountStorage, index.months.slice(loadedMonthCount));
      dispatch(loadStatusChanged('recent'));
    });
  }

  async waitUntilHistoryLoaded(): Promise<void> {
    await this.queue.waitUntilSettled();
    await this.historyLoad;
  }

  /** Resolves once the current state is stored. After a failure it rejects, and a retry follows. */
  flush(): Promise<void> {
    this.queuedWrite ??= this.queue.enqueue(async () => {
      this.queuedWrite = null;
      clearTimeout(this.retryTimer);
      const { tables, cursor } = this.getStore().getState().records;
      try {
        await this.accountStorage?.write(tables, cursor);
        this.reportWriteStatus(false);
      } catch (error) {
        this.reportWriteStatus(true);
        this.retryTimer = setTimeout(() => this.scheduleWrite(), WRITE_RETRY_DELAY_MS);
        throw error;
      }
    });
    return this.queuedWrite;
  }

  /** Like `flush`, but a failure is reported through `hasWriteFailed` alone. */
  scheduleWrite(): void {
    this.flush().catch((error: unknown) =>
      this.services.logger.error('A storage write failed', error),
    );
  }

  /** Empties the store and keeps the account's data on the device. */
  async close(): Promise<void> {
    await this.flush();
    await this.queue.enqueue(() => this.reset());
  }

  /** Removes the data of `ownerId` from the device, and from the store if it is there. */
  clear(ownerId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.getStore().getState().storage.ownerId === ownerId) this.reset();
      await new AccountStorage(this.services, ownerId).clear();
    });
  }

  /** Reads all records of an owner that is not open, and leaves the store as it is. */
  readRecords(ownerId: string): Promise<StoredRecords> {
    return this.queue.enqueue(() => new AccountStorage(this.services, ownerId).readAllRecords());
  }

  private async loadHistory(accountStorage: AccountStorage, months: string[]): Promise<void> {
    const { dispatch } = this.getStore();
    const isOpen = (): boolean => this.accountStorage === accountStorage;
    for (const month of months) {
      await yieldToEventLoop();
      if (!isOpen()) return;
      await this.queue.enqueue(async () => {
        if (isOpen()) dispatch(tableLoaded(await accountStorage.loadTable(month)));
      });
    }
    await this.queue.waitUntilSettled();
    if (isOpen()) dispatch(loadStatusChanged('complete'));
  }

  private reset(): void {
    clearTimeout(this.retryTimer);
    this.accountStorage = null;
    this.getStore().dispatch(accountClosed());
  }

  private reportWriteStatus(hasFailed: boolean): void {
    const { dispatch, getState } = this.getStore();
    if (getState().storage.hasWriteFailed !== hasFailed)
      dispatch(writeStatusChanged({ hasFailed }));
  }
}
