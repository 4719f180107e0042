import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { saveRound } from '../../../dev/sample/roundThunks';
import {
  createServer,
  delayNextResponse,
  findRecord,
  rejectRecords,
  sortRecords,
} from '../../../tests/support/syncDevice';
import { createBackup, restoreBackup } from '../account/backupThunks';
import { flushStorage } from '../records/recordThunks';
import { updateRecord } from '../roster/rosterThunks';
import { selectSyncStatus } from './syncSelectors';
import { discardRejectedRecords } from './syncThunks';

describe('a record that the server rejects', () => {
  async function openDeviceWithRejections(rejectedCount, acceptedCount) {
    const server = createServer();
    const device = await server.openSyncedDevice();
    rejectRecords(device.services.remoteDatabase, ({ name }) => name === 'Rejected');
    const names = [...Array(rejectedCount).fill('Rejected'), ...Array(acceptedCount).fill('Eva')];
    const players = names.map((name) => server.builder.addPlayer(name));
    device.editRecords({ players });
    return { device, players };
  }

  test('is the only one that is reported', async () => {
    const { device, players } = await openDeviceWithRejections(1, 300);

    await device.syncNow();

    expect(device.getState().sync.rejectedRecords).toEqual([
      { collectionName: 'players', id: players[0].id },
    ]);
  });

  test('does not block the others', async () => {
    const { device } = await openDeviceWithRejections(1, 300);

    await device.syncNow();

    expect(device.getPendingCount()).toBe(1);
  });

  test('does not block the others in the next sync, however many are rejected', async () => {
    const { device } = await openDeviceWithRejections(15, 5);

    await device.syncNow();
    await device.syncNow();

    expect(device.getPendingCount()).toBe(15);
  });
});

describe('a device with a rejected edit of a match', () => {
  let server;
  let device;

  beforeEach(async () => {
    server = createServer();
    const accountFunctions = {
      createBackup: jest.fn(async () => {}),
      restoreBackup: jest.fn(async () => {}),
    };
    device = await server.openSyncedDevice({ accountFunctions });
    rejectRecords(device.services.remoteDatabase, (record) => 'rounds' in record);
    device.dispatch(saveRound(server.match.id, [1, 2]));
    await device.syncNow();
  });

  describe.each([
    ['createBackup', () => createBackup()],
    ['restoreBackup', () => restoreBackup({ backupId: 'backup', requestId: 'request' }, () => {})],
  ])('%s', (functionName, createThunk) => {
    test('rejects instead of leaving the edit out of a backup', async () => {
      await expect(device.dispatch(createThunk())).rejects.toMatchObject({
        code: 'rejectedRecords',
      });
      expect(device.services.accountFunctions[functionName]).not.toHaveBeenCalled();
    });

    test('succeeds once the edit is discarded', async () => {
      device.dispatch(discardRejectedRecords());

      await device.dispatch(createThunk());

      expect(device.services.accountFunctions[functionName]).toHaveBeenCalledTimes(1);
    });
  });

  describe('discarding', () => {
    test('restores the server’s version', async () => {
      device.dispatch(discardRejectedRecords());
      await device.syncNow();

      expect(device.getRecords()).toEqual(sortRecords(server.records));
      expect(selectSyncStatus(device.getState())).toBe('synced');
    });

    test('restores the server’s version while a sync is running', async () => {
      const otherDevice = await server.openSyncedDevice();
      otherDevice.dispatch(updateRecord('players', server.ana.id, { name: 'Anna' }));
      await otherDevice.syncNow();
      const pageRead = delayNextResponse(device.services.remoteDatabase, 'listChanges');
      void device.syncNow();
      await pageRead.received;

      device.dispatch(discardRejectedRecords());
      pageRead.release();
      await device.syncNow();

      expect(device.getRecords().matches).toEqual([server.match]);
    });

    test('removes a match that the server never had', async () => {
      const { builder, game, ana, ben, match } = server;
      device.editRecords({ matches: [builder.addMatch({ game, competitors: [ana, ben] })] });
      await device.syncNow();

      device.dispatch(discardRejectedRecords());
      await device.syncNow();

      expect(device.getRecords().matches).toEqual([match]);
    });

    test('keeps the pending edits of other records', async () => {
      device.dispatch(updateRecord('players', server.ana.id, { name: 'Anna' }));

      device.dispatch(discardRejectedRecords());
      await device.syncNow();

      expect(findRecord(device, 'players', server.ana).name).toBe('Anna');
    });

    test('leaves the match on a device that is killed after any write', async () => {
      await device.dispatch(flushStorage());
      const { storage } = device.services;
      const { setItem } = storage;
      const snapshots = [];
      storage.setItem = async (key, value) => {
        await setItem(key, value);
        snapshots.push(createMemoryStorage(storage.values));
      };

      device.dispatch(discardRejectedRecords());
      await device.dispatch(flushStorage());

      expect(snapshots).not.toEqual([]);
      for (const snapshot of snapshots) {
        const restartedDevice = await server.openSyncedDevice({ storage: snapshot });
        expect(restartedDevice.getRecords().matches).toMatchObject([{ id: server.match.id }]);
      }
    });
  });
});
