import { createMemoryNetwork } from '../../../dev/memory/memoryNetwork';
import { saveRound } from '../../../dev/sample/roundThunks';
import { createGuestStorage } from '../../../tests/support/guestDevice';
import {
  createServer,
  delayNextResponse,
  openDevice,
  rejectRecords,
} from '../../../tests/support/syncDevice';
import { AuthError } from '../../services/auth';
import { RemoteError } from '../../services/remoteDatabase';
import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '../../sync/requests';
import { decideGuestTransfer } from '../guest/guestTransferThunks';
import { selectSyncStatus } from './syncSelectors';
import { startPolling, startSync } from './syncThunks';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** A device that syncs automatically. `syncTimes` holds when each sync began, from its start. */
async function startDevice(overrides = {}) {
  const server = createServer();
  const services = server.createServices(overrides);
  const { getHead } = services.remoteDatabase;
  const startTime = Date.now();
  const syncTimes = [];
  let isServerDown = false;
  services.remoteDatabase.getHead = (ownerId) => {
    syncTimes.push(Date.now() - startTime);
    return isServerDown ? Promise.reject(new RemoteError('server')) : getHead(ownerId);
  };

  const device = await openDevice(services);
  const stopSync = device.dispatch(startSync());
  await advanceTime();
  return {
    ...device,
    server,
    syncTimes,
    stopSync,
    setServerDown: (isDown) => (isServerDown = isDown),
    saveRound: () => device.dispatch(saveRound(server.match.id, [1, 2])),
    getStatus: () => selectSyncStatus(device.getState()),
  };
}

describe('triggers', () => {
  test('syncs at the start and then every 5 minutes', async () => {
    const device = await startDevice();

    await advanceTime(11 * MINUTE_MS);

    expect(device.syncTimes).toEqual([0, 5 * MINUTE_MS, 10 * MINUTE_MS]);
  });

  test('syncs once, 3 seconds after the first of several edits', async () => {
    const device = await startDevice();

    device.saveRound();
    await advanceTime(2 * SECOND_MS);
    device.saveRound();
    await advanceTime(MINUTE_MS);

    expect(device.syncTimes).toEqual([0, 3 * SECOND_MS]);
    expect(device.getPendingCount()).toBe(0);
  });

  test('syncs when the app returns to the foreground', async () => {
    const subscribeToForeground = jest.fn(() => () => {});
    const device = await startDevice({ subscribeToForeground });
    const [notifyForeground] = subscribeToForeground.mock.calls[0];

    await advanceTime(MINUTE_MS);
    notifyForeground();
    await advanceTime();

    expect(device.syncTimes).toEqual([0, MINUTE_MS]);
  });

  test('checks the Auth user when the app returns to the foreground', async () => {
    const subscribeToForeground = jest.fn(() => () => {});
    const device = await startDevice({ subscribeToForeground });
    device.services.auth.reloadAccount = () => Promise.reject(new AuthError('sessionExpired'));

    subscribeToForeground.mock.calls[0][0]();
    await advanceTime();

    expect(device.getState().session.account).toBeNull();
  });

  test('pushes an edit at once when the app leaves the foreground', async () => {
    const subscribeToBackground = jest.fn(() => () => {});
    const device = await startDevice({ subscribeToBackground });
    device.saveRound();

    subscribeToBackground.mock.calls[0][0]();
    await advanceTime();

    expect(device.getPendingCount()).toBe(0);
  });

  test('a manual sync finds a connection that the system did not report', async () => {
    const network = createMemoryNetwork(false);
    const device = await startDevice({ network });
    network.refresh = async () => network.setOnline(true);

    expect(await device.syncNow()).toBe('synced');
  });

  test('polls at its interval until it is stopped', async () => {
    const device = await startDevice();

    const stopPolling = device.dispatch(startPolling(15 * SECOND_MS));
    await advanceTime(40 * SECOND_MS);
    stopPolling();
    await advanceTime(MINUTE_MS);

    expect(device.syncTimes).toEqual([0, 15 * SECOND_MS, 30 * SECOND_MS]);
  });

  test('polling does not shorten a backoff', async () => {
    const device = await startDevice();
    device.setServerDown(true);

    device.dispatch(startPolling(15 * SECOND_MS));
    await advanceTime(2 * MINUTE_MS);

    expect(device.syncTimes).toEqual([0, 15 * SECOND_MS, 45 * SECOND_MS]);
  });

  test('an offline device first syncs on reconnect', async () => {
    const device = await startDevice({ network: createMemoryNetwork(false) });

    await advanceTime(20 * MINUTE_MS);
    device.services.network.setOnline(true);
    await advanceTime();

    expect(device.syncTimes).toEqual([20 * MINUTE_MS]);
  });

  test('calls during a sync share one further sync, which starts after it', async () => {
    const device = await startDevice();
    const headRead = delayNextResponse(device.services.remoteDatabase, 'getHead');
    void device.syncNow();
    await headRead.received;

    const outcomes = Promise.all([device.syncNow(), device.syncNow()]);
    await advanceTime(SECOND_MS);
    headRead.release();

    expect(await outcomes).toEqual(['synced', 'synced']);
    expect(device.syncTimes).toEqual([0, 0, SECOND_MS]);
  });

  test('stopping during a request leaves no timer', async () => {
    const device = await startDevice();
    const headRead = delayNextResponse(device.services.remoteDatabase, 'getHead');
    void device.syncNow();
    await headRead.received;
    device.saveRound();

    device.stopSync();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('failures', () => {
  async function startFailingDevice() {
    const device = await startDevice();
    device.setServerDown(true);
    await device.syncNow();
    device.syncTimes.length = 0;
    return device;
  }

  test('retries after 30 seconds, 2 minutes, then every 10 minutes', async () => {
    const { syncTimes } = await startFailingDevice();

    await advanceTime(25 * MINUTE_MS);

    const delays = syncTimes.map((time, index) => time - (syncTimes[index - 1] ?? 0));
    expect(delays).toEqual([30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS]);
  });

  test('a failure right after reconnecting is retried in 3 seconds, before the usual backoff', async () => {
    const { services, syncTimes } = await startFailingDevice();

    services.network.setOnline(false);
    services.network.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(syncTimes).toEqual([0, 3 * SECOND_MS, 33 * SECOND_MS]);
  });

  test('an edit does not shorten the backoff', async () => {
    const device = await startFailingDevice();

    device.saveRound();
    await advanceTime(MINUTE_MS);

    expect(device.syncTimes).toEqual([30 * SECOND_MS]);
  });

  test('a successful retry clears the error', async () => {
    const device = await startFailingDevice();
    expect(device.getStatus()).toBe('failed');

    device.setServerDown(false);
    await advanceTime(30 * SECOND_MS);

    expect(device.getStatus()).toBe('synced');
  });

  test('the backoff starts again at 30 seconds after a success', async () => {
    const device = await startFailingDevice();
    device.setServerDown(false);
    await device.syncNow();

    device.setServerDown(true);
    await device.syncNow();
    await advanceTime(MINUTE_MS);

    expect(device.syncTimes).toEqual([0, 0, 30 * SECOND_MS]);
  });

  describe.each([
    ['getHead', REQUEST_TIMEOUT_MS],
    ['commitRecords', TRANSFER_TIMEOUT_MS],
  ])('a %s request without a response', (methodName, timeoutMs) => {
    async function runUntilTimeout() {
      const device = await startDevice();
      delayNextResponse(device.services.remoteDatabase, methodName);
      device.saveRound();
      const outcome = device.syncNow();
      await advanceTime(timeoutMs);
      return { device, outcome: await outcome };
    }

    test('times out', async () => {
      const { device, outcome } = await runUntilTimeout();

      expect(outcome).toBe('failed');
      expect(device.getState().sync.lastError).toBe('timeout');
    });

    test('is retried', async () => {
      const { device } = await runUntilTimeout();

      await advanceTime(30 * SECOND_MS);

      expect(device.getStatus()).toBe('synced');
      expect((await device.server.readRecords()).matches[0].rounds).toHaveLength(2);
    });
  });

  test('losing the connection during a sync is not a failure', async () => {
    const device = await startDevice();
    device.services.remoteDatabase.getHead = async () => {
      device.services.network.setOnline(false);
      throw new RemoteError('unreachable');
    };

    expect(await device.syncNow()).toBe('offline');
    expect(device.getState().sync.lastError).toBeNull();
  });
});

describe('after the server has rejected a record', () => {
  async function startDeviceWithRejections(rejectedCount = 1, overrides = {}) {
    const device = await startDevice(overrides);
    const rejectCommit = rejectRecords(
      device.services.remoteDatabase,
      ({ name }) => name === 'Rejected',
    );
    const players = device.server.builder.addPlayers(...Array(rejectedCount).fill('Rejected'));
    device.editRecords({ players });
    await advanceTime(3 * SECOND_MS);
    rejectCommit.mockClear();
    device.syncTimes.length = 0;
    return { ...device, rejectCommit };
  }

  test('a new round is uploaded after the usual 3 seconds', async () => {
    const device = await startDeviceWithRejections();

    device.saveRound();
    await advanceTime(3 * SECOND_MS);

    expect((await device.server.readRecords()).matches[0].rounds).toHaveLength(2);
  });

  describe('polling', () => {
    let device;

    beforeEach(async () => {
      device = await startDeviceWithRejections();
      device.dispatch(startPolling(15 * SECOND_MS));
      await advanceTime(MINUTE_MS);
    });

    test('keeps its interval', () => {
      expect(device.syncTimes).toHaveLength(4);
    });

    test('keeps reporting the record', () => {
      expect(device.getState().sync.rejectedRecords).toHaveLength(1);
    });

    test('does not send the record', () => {
      expect(device.rejectCommit).not.toHaveBeenCalled();
    });
  });

  test('it is sent again after 5 minutes', async () => {
    const device = await startDeviceWithRejections();

    await advanceTime(5 * MINUTE_MS);

    expect(device.rejectCommit).toHaveBeenCalledTimes(1);
  });

  test('it is sent again when the user asks for a sync', async () => {
    const device = await startDeviceWithRejections();

    expect(await device.syncNow()).toBe('failed');
    expect(device.rejectCommit).toHaveBeenCalledTimes(1);
  });

  test("a guest's records still move to the account", async () => {
    const device = await startDeviceWithRejections(1, { storage: await createGuestStorage() });

    await device.dispatch(decideGuestTransfer('accepted'));
    await advanceTime(10 * SECOND_MS);

    expect((await device.server.readRecords()).matches).toHaveLength(3);
  });

  test('a server that rejects record after record gets a backoff', async () => {
    const device = await startDeviceWithRejections(20);

    device.dispatch(startPolling(5 * SECOND_MS));
    await advanceTime(29 * SECOND_MS);

    expect(device.syncTimes).toEqual([]);
  });
});
