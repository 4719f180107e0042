import { openEmulatorStore } from '../../dev/emulatorStore';
import { createPlayer } from '../../src/domain/records/player';
import { deleteAccount, signOut } from '../../src/store/account/accountThunks';
import { createBackup } from '../../src/store/account/backupThunks';
import { selectAllPlayers, selectPendingCount } from '../../src/store/records/recordSelectors';
import { recordsEdited } from '../../src/store/records/recordsReducer';
import { createEditContext, flushStorage } from '../../src/store/records/recordThunks';
import { connectivityChanged } from '../../src/store/sync/syncSlice';
import { syncNow } from '../../src/store/sync/syncThunks';
import { getAdminClients, listDescendantPaths } from '../support/adminClients';
import { registerAuthUser } from '../support/authUsers';

const { firestore } = getAdminClients();

let credentials;
let device;

beforeEach(async () => {
  credentials = await registerAuthUser();
  device = await openEmulatorStore(credentials);
});
afterAll(() => firestore.terminate());

async function addPlayer({ store }, name) {
  const player = createPlayer({ name, color: '#1D4ED8' }, store.dispatch(createEditContext()));
  store.dispatch(recordsEdited({ players: [player] }));
  await store.dispatch(flushStorage());
}

function listRemotePaths() {
  return listDescendantPaths(firestore.collection('users').doc(credentials.ownerId));
}

test('createBackup includes changes that were still pending', async () => {
  await addPlayer(device, 'Ana');

  await device.store.dispatch(createBackup());

  expect(await device.services.accountFunctions.listBackups(credentials.ownerId)).toMatchObject([
    { recordCounts: { players: 1 } },
  ]);
});

describe('signOut', () => {
  test('clears the device', async () => {
    await addPlayer(device, 'Ana');

    await device.store.dispatch(signOut());

    expect(await device.services.storage.getAllKeys()).toEqual([]);
  });

  test('pushes pending changes first', async () => {
    await addPlayer(device, 'Ana');

    await device.store.dispatch(signOut());

    expect(await listRemotePaths()).toContainEqual(expect.stringContaining('/players/'));
  });

  test('keeps changes that it cannot push for the next sign-in', async () => {
    await addPlayer(device, 'Ana');
    device.store.dispatch(connectivityChanged({ isOnline: false }));

    await device.store.dispatch(signOut());

    const { store } = await openEmulatorStore(credentials, { storage: device.services.storage });
    expect(selectAllPlayers(store.getState())).toMatchObject([{ name: 'Ana' }]);
    expect(selectPendingCount(store.getState())).toBe(1);
  });
});

describe('deleteAccount', () => {
  test('clears the device, including pending changes', async () => {
    await addPlayer(device, 'Ana');

    await device.store.dispatch(deleteAccount());

    expect(await device.services.storage.getAllKeys()).toEqual([]);
    expect(device.store.getState().session.account).toBeNull();
  });

  test('keeps the data on the device when the function fails', async () => {
    await addPlayer(device, 'Ana');
    jest.spyOn(device.services.accountFunctions, 'deleteAccount').mockRejectedValue(new Error());

    await expect(device.store.dispatch(deleteAccount())).rejects.toThrow();

    expect(selectAllPlayers(device.store.getState())).toHaveLength(1);
  });

  test.each([
    ['has synced', true],
    ['has never synced', false],
  ])('a second device that %s uploads nothing afterwards', async (_title, hasSynced) => {
    const secondDevice = await openEmulatorStore(credentials);
    await addPlayer(secondDevice, 'Ana');
    if (hasSynced) await secondDevice.store.dispatch(syncNow());
    await addPlayer(secondDevice, 'Ben');

    await device.store.dispatch(deleteAccount());

    expect(await secondDevice.store.dispatch(syncNow())).toBe('signedOut');
    expect(await listRemotePaths()).toEqual([]);
  });
});
