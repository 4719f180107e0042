import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/emulatorClients';
import { createMemoryNetwork } from '../../dev/memory/memoryNetwork';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { countRecords } from '../../src/domain/guest/guestRecords';
import { signIn, signOut, signUp } from '../../src/store/account/accountThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { decideGuestTransfer } from '../../src/store/guest/guestTransferThunks';
import { selectAllRecords } from '../../src/store/records/recordSelectors';
import { selectIsSessionOpen } from '../../src/store/session/sessionSelectors';
import { openGuestSession } from '../../src/store/session/sessionThunks';
import { startApp } from '../../src/store/startApp';
import { syncNow } from '../../src/store/sync/syncThunks';
import { signInToEmulators } from '../support/emulatorAccount';
import { createGuestStorage, listGuestKeys, waitUntil } from '../support/guestDevice';
import { createCredentials, registerAuthUser } from '../support/authUsers';
import { buildActiveMatch, listWrites, readServerRecords } from '../support/syncDevice';

const NO_RECORDS = { players: 0, teams: 0, games: 0, championships: 0, matches: 0 };
const GUEST_COUNTS = { ...NO_RECORDS, players: 2, games: 1, matches: 2 };
const ACCOUNT_COUNTS = { ...NO_RECORDS, players: 2, games: 1, matches: 1 };
const JOINED_COUNTS = { ...NO_RECORDS, players: 3, games: 1, matches: 3 };

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stopApp) => stopApp()));

function connectFirebase() {
  return createFirebaseServices(
    connectToEmulators({ appName: randomUUID(), persistence: inMemoryPersistence }),
  );
}

/** Starts the app without its screens. The same `firebase` and `storage` again are a restart. */
async function startDevice(storage, firebase = connectFirebase()) {
  const services = createOfflineServices({
    ...firebase,
    storage,
    network: createMemoryNetwork(true),
  });
  const { dispatch, getState } = createAppStore(services);
  const stopApp = dispatch(startApp());
  stopFunctions.push(stopApp);
  await waitUntil(() => selectIsSessionOpen(getState()));
  return {
    dispatch,
    getState,
    firebase,
    stopApp,
    waitForStatus: (status) => waitUntil(() => getState().guestTransfer.status === status),
    async countServerRecords() {
      await dispatch(syncNow());
      const { id } = getState().session.account;
      return countRecords(await readServerRecords(firebase.remoteDatabase, id));
    },
  };
}

/** An account with Ana, Ben and one match. */
async function registerAuthUserWithRecords() {
  const credentials = await registerAuthUser();
  const { remoteDatabase } = await signInToEmulators(credentials);
  const writes = listWrites(buildActiveMatch(credentials.ownerId).records);
  await remoteDatabase.commitRecords(credentials.ownerId, {
    baseRevision: 0,
    writerId: 'other',
    writes,
  });
  return credentials;
}

async function signInAsGuest(storage) {
  const device = await startDevice(storage);
  await device.dispatch(signIn(await registerAuthUserWithRecords()));
  await device.waitForStatus('undecided');
  return device;
}

/** After `remainingWriteCount` more writes, no write ever completes. */
function createKillableStorage(storage) {
  const killable = { ...storage, isKilled: false, remainingWriteCount: Infinity };
  for (const method of ['setItem', 'removeItem']) {
    killable[method] = (...parameters) => {
      killable.isKilled ||= killable.remainingWriteCount-- === 0;
      return killable.isKilled ? new Promise(() => {}) : storage[method](...parameters);
    };
  }
  return killable;
}

describe.each([
  {
    title: 'signing up',
    expectedCounts: GUEST_COUNTS,
    prepareDevice: (storage) => startDevice(storage),
    startMove: () => signUp(createCredentials()),
  },
  {
    title: 'accepting after a sign-in',
    expectedCounts: JOINED_COUNTS,
    prepareDevice: signInAsGuest,
    startMove: () => decideGuestTransfer('accepted'),
  },
])('$title', ({ expectedCounts, prepareDevice, startMove }) => {
  test('moves each record once, at whichever write the app is killed', async () => {
    const guestValues = (await createGuestStorage()).values;
    let writeCount = 0;
    for (let wasKilled = true; wasKilled; writeCount++) {
      const storage = createMemoryStorage(guestValues);
      const killable = createKillableStorage(storage);
      const device = await prepareDevice(killable);
      killable.remainingWriteCount = writeCount;
      void device.dispatch(startMove());
      const isMoved = ({ getState }) =>
        listGuestKeys(storage).length === 0 && getState().guestTransfer.status === 'none';
      await waitUntil(() => killable.isKilled || isMoved(device));
      wasKilled = killable.isKilled;
      killable.isKilled = true;
      device.stopApp();

      const restarted = await startDevice(storage, device.firebase);
      await waitUntil(async () => {
        // A kill before the consent was stored leads to the question.
        if (restarted.getState().guestTransfer.status === 'undecided')
          await restarted.dispatch(decideGuestTransfer('accepted'));
        return isMoved(restarted);
      });

      expect([writeCount, await restarted.countServerRecords()]).toEqual([
        writeCount,
        expectedCounts,
      ]);
      restarted.stopApp();
    }
    expect(writeCount).toBeGreaterThan(10);
  });
});

test('nothing reaches the account before the question is answered', async () => {
  const device = await signInAsGuest(await createGuestStorage());

  expect(await device.countServerRecords()).toEqual(ACCOUNT_COUNTS);
});

describe('declined records', () => {
  async function restartAfterDeclining() {
    const storage = await createGuestStorage();
    const device = await signInAsGuest(storage);
    await device.dispatch(decideGuestTransfer('declined'));
    device.stopApp();
    const restartedDevice = await startDevice(storage, device.firebase);
    await restartedDevice.waitForStatus('declined');
    return restartedDevice;
  }

  test('stay out of the account after a restart', async () => {
    const device = await restartAfterDeclining();

    expect(await device.countServerRecords()).toEqual(ACCOUNT_COUNTS);
  });

  test('are in the next guest session', async () => {
    const device = await restartAfterDeclining();
    await device.dispatch(syncNow());

    await device.dispatch(signOut());
    await device.dispatch(openGuestSession());

    expect(countRecords(selectAllRecords(device.getState()))).toEqual(GUEST_COUNTS);
  });
});

test('one account’s consent does not apply to the next account', async () => {
  const device = await signInAsGuest(await createGuestStorage());
  const getHead = jest.spyOn(device.firebase.remoteDatabase, 'getHead');
  await device.dispatch(syncNow());
  getHead.mockRejectedValue(new Error('The server is down'));
  await device.dispatch(decideGuestTransfer('accepted'));
  await device.dispatch(signOut());
  getHead.mockRestore();

  await device.dispatch(signIn(await registerAuthUserWithRecords()));

  await device.waitForStatus('undecided');
  expect(await device.countServerRecords()).toEqual(ACCOUNT_COUNTS);
});

test('an account that another sign-in replaces can still be removed from the device', async () => {
  const device = await signInAsGuest(await createGuestStorage());
  const { id } = device.getState().session.account;

  await device.dispatch(signIn(await registerAuthUser()));

  await waitUntil(() => device.getState().session.account.id !== id);
  expect(device.getState().session.expiredAccounts).toMatchObject([{ id }]);
});

test('a sign-up with an e-mail in use gives no consent for that account', async () => {
  const credentials = await registerAuthUserWithRecords();
  const device = await startDevice(await createGuestStorage());
  await expect(device.dispatch(signUp(credentials))).rejects.toMatchObject({ code: 'emailInUse' });

  await device.dispatch(signIn(credentials));

  await device.waitForStatus('undecided');
  expect(await device.countServerRecords()).toEqual(ACCOUNT_COUNTS);
});

test('a name that could not be saved at sign-up is saved after a restart', async () => {
  const [storage, credentials] = [await createGuestStorage(), createCredentials()];
  const device = await startDevice(storage);
  const updateDisplayName = jest.spyOn(device.firebase.auth, 'updateDisplayName');
  updateDisplayName.mockRejectedValue(new Error('Auth is down'));
  await device.dispatch(signUp(credentials));
  await device.dispatch(syncNow());
  device.stopApp();
  updateDisplayName.mockRestore();

  await (await startDevice(storage, device.firebase)).dispatch(syncNow());

  const { auth } = await signInToEmulators(credentials);
  expect(await new Promise(auth.subscribe)).toMatchObject({ displayName: 'Ana' });
});
