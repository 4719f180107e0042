import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { RemoteError } from '../../src/services/remoteDatabase';
import { flushStorage, waitUntilHistoryLoaded } from '../../src/store/records/recordThunks';
import { openDevice, createOnlineServices } from './syncDevice';

/** A device whose sync pauses before each request and each response, and which can crash. */
export class SimulatedDevice {
  /** Requests that timed out on the device, and that may still reach the server. */
  delayedRequests = [];
  storedValues = new Map();
  /** Resumes the paused sync with a fault. `null` while no sync runs. */
  resumeSync = null;
  isAboutToCommit = false;

  constructor({ remoteDatabase, ownerId, getNow, createId }) {
    Object.assign(this, { remoteDatabase, ownerId, getNow, createId });
  }

  async start() {
    const storage = createMemoryStorage(this.storedValues);
    const lifetime = { remainingWriteCount: Infinity, writeDelay: null };
    const limitWrites =
      (write) =>
      async (...parameters) => {
        await lifetime.writeDelay;
        if (lifetime.remainingWriteCount-- > 0) await write(...parameters);
      };
    const database = this.remoteDatabase;
    const services = createOnlineServices(
      Object.fromEntries(
        Object.keys(database).map((name) => [
          name,
          (...parameters) => this.sendRequest(name, () => database[name](...parameters)),
        ]),
      ),
      {
        getNow: this.getNow,
        createId: this.createId,
        storage: {
          ...storage,
          setItem: limitWrites(storage.setItem),
          removeItem: limitWrites(storage.removeItem),
        },
      },
    );
    this.lifetime = lifetime;
    this.storedValues = storage.values;
    this.app = await openDevice(services, this.ownerId);
  }

  /** Starts a sync, or lets the paused one take one step. Resolves once it pauses or ends. */
  async advanceSync(fault = 'none') {
    const resumeSync = this.resumeSync;
    this.resumeSync = null;
    await new Promise((resolve) => {
      this.notifyIdle = resolve;
      if (resumeSync) resumeSync(fault);
      else this.syncResult = this.app.syncNow().finally(() => this.notifyIdle());
    });
    if (!this.lifetime.writeDelay) await this.app.dispatch(flushStorage());
  }

  /** Runs the paused sync, or a new one, to its end without a fault. */
  async completeSync() {
    do await this.advanceSync();
    while (this.resumeSync);
    return this.syncResult;
  }

  /** Runs the sync until it is about to send a commit, or ends. */
  async advanceToCommit() {
    while (!this.isAboutToCommit) {
      await this.advanceSync();
      if (!this.resumeSync) return;
    }
  }

  /** Syncs for up to `stepCount` steps while storage lags, stores `writeCount` values, and restarts. */
  async crash(stepCount, writeCount) {
    // A new sync waits for outstanding loads and writes, so none may be left when storage lags.
    await this.app.dispatch(waitUntilHistoryLoaded());
    await this.app.dispatch(flushStorage());
    let releaseWrites;
    this.lifetime.writeDelay = new Promise((resolve) => (releaseWrites = resolve));
    for (let step = 0; step < stepCount; step++) {
      await this.advanceSync();
      if (!this.resumeSync) break;
    }
    this.lifetime.remainingWriteCount = writeCount;
    releaseWrites();
    await this.app.dispatch(flushStorage());
    await this.stop();
    await this.start();
  }

  async stop() {
    this.lifetime.remainingWriteCount = 0;
    if (this.resumeSync) await this.advanceSync('drop');
  }

  pauseSync() {
    return new Promise((resolve) => {
      this.resumeSync = resolve;
      this.notifyIdle();
    });
  }

  async sendRequest(methodName, request) {
    this.isAboutToCommit = methodName === 'commitRecords';
    const requestFault = await this.pauseSync();
    this.isAboutToCommit = false;
    if (requestFault === 'delay') this.delayedRequests.push(request);
    if (requestFault !== 'none') throw new RemoteError('timeout');
    const response = await request();
    if ((await this.pauseSync()) !== 'none') throw new RemoteError('timeout');
    return response;
  }
}
