import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { connectToEmulators } from '../../dev/emulatorClients';
import { openEmulatorStore } from '../../dev/emulatorStore';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { backUpAccount } from '../../functions/src/backups';
import { deleteAccountAndLogin } from '../../functions/src/deletion';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { deleteAccount } from '../../src/store/account/accountThunks';
import { recordsEdited } from '../../src/store/records/recordsReducer';
import { syncNow } from '../../src/store/sync/syncThunks';
import { getAdminClients, listDescendantPaths, pushRecords } from '../support/adminClients';
import { registerLogin } from '../support/logins';
import { buildActiveMatch } from '../support/syncDevice';

const ONE_HOUR_MS = 3_600_000;
const { auth, firestore } = getAdminClients();

afterEach(() => jest.restoreAllMocks());
afterAll(() => firestore.terminate());

function connectClients() {
  return connectToEmulators({ appName: randomUUID(), persistence: inMemoryPersistence });
}

/** Creates a signed-in user whose account holds one player and one backup. */
async function createUser() {
  const login = await registerLogin();
  const account = firestore.collection('users').doc(login.ownerId);
  const builder = new RecordBuilder({ ownerId: login.ownerId });
  builder.addPlayer('Ana');
  await pushRecords(account, builder.records);
  const backupId = await backUpAccount(account, Date.now());

  const clients = connectClients();
  const services = createFirebaseServices(clients);
  await services.auth.signIn(login);
  return { account, backupId, functions: clients.functions, ...services.accountFunctions };
}

describe('callable functions', () => {
  test.each(['createBackup', 'restoreBackup', 'deleteAccount'])(
    '%s refuses a signed-out caller',
    async (name) => {
      const callFunction = httpsCallable(connectClients().functions, name);

      await expect(callFunction()).rejects.toMatchObject({ code: 'functions/unauthenticated' });
    },
  );

  test.each([
    ['restoreBackup', null],
    ['restoreBackup', { backupId: 'backup' }],
    ['restoreBackup', { backupId: 7, requestId: 'request' }],
    ['restoreBackup', { backupId: 'backup/chunks/0', requestId: 'request' }],
    ['createBackup', { ownerId: 'other' }],
    ['deleteAccount', { ownerId: 'other' }],
  ])('%s refuses the input %j', async (name, input) => {
    const { functions } = await createUser();

    await expect(httpsCallable(functions, name)(input)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  test("restoreBackup refuses another user's backup id", async () => {
    const [owner, stranger] = [await createUser(), await createUser()];

    await expect(
      stranger.restoreBackup({ backupId: owner.backupId, requestId: 'request' }),
    ).rejects.toMatchObject({ code: 'backupNotFound' });
  });

  test('createBackup refuses the unexpired token of a deleted account', async () => {
    const user = await createUser();
    await user.deleteAccount();

    await expect(user.createBackup()).rejects.toMatchObject({ code: 'sessionExpired' });
  });

  test.each(['createBackup', 'restoreBackup', 'deleteAccount'])(
    '%s rejects a token that a password change has revoked',
    async (name) => {
      const user = await createUser();
      // Revocation has a resolution of one second.
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      await auth.updateUser(user.account.id, { password: 'new-password' });

      const call = user[name]({ backupId: user.backupId, requestId: 'request' });

      await expect(call).rejects.toMatchObject({ code: 'sessionExpired' });
    },
  );

  test('deleteAccount removes the documents, the backups and the login', async () => {
    const { account, deleteAccount } = await createUser();

    await deleteAccount();

    expect(await listDescendantPaths(account)).toEqual([]);
    await expect(auth.getUser(account.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("deleteAccount keeps another user's documents", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];

    await user.deleteAccount();

    expect(await listDescendantPaths(otherUser.account)).toHaveLength(4);
  });

  test('deleteAccount succeeds again after a lost response', async () => {
    const { deleteAccount } = await createUser();
    await deleteAccount();

    await expect(deleteAccount()).resolves.toBeUndefined();
  });
});

describe('deleteAccountAndLogin', () => {
  test('deletes nothing without a recent sign-in', async () => {
    const { account } = await createUser();

    const deletion = deleteAccountAndLogin(
      account,
      auth,
      Date.now() / 1_000,
      Date.now() + ONE_HOUR_MS,
    );

    await expect(deletion).rejects.toMatchObject({
      details: { reason: 'recentSignInRequired' },
    });

    expect(await listDescendantPaths(account)).toHaveLength(4);
  });

  describe.each([
    ['the records', () => jest.spyOn(firestore, 'recursiveDelete')],
    ['the login', () => jest.spyOn(auth, 'deleteUser')],
  ])('killed before it removes %s', (_title, spyOnStep) => {
    async function interruptDeletion() {
      const login = await registerLogin();
      const { store } = await openEmulatorStore(login);
      store.dispatch(recordsEdited(buildActiveMatch(login.ownerId).records));
      await store.dispatch(syncNow());
      const account = firestore.collection('users').doc(login.ownerId);
      // A killed process runs no error handler, so the step never settles.
      await new Promise((resolve) => {
        spyOnStep().mockImplementationOnce(() => new Promise(() => resolve()));
        deleteAccountAndLogin(account, auth, Date.now() / 1_000, Date.now());
      });
      return { login, store, account };
    }

    test('a sync reports the unfinished deletion', async () => {
      const { store } = await interruptDeletion();

      await store.dispatch(syncNow());

      expect(store.getState().sync.lastError).toBe('deletionPending');
    });

    test('the user can sign in and complete it', async () => {
      const { login, store, account } = await interruptDeletion();
      await store.dispatch(syncNow());

      await (await openEmulatorStore(login)).store.dispatch(deleteAccount());

      expect(await listDescendantPaths(account)).toEqual([]);
      await expect(auth.getUser(account.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    });

    test('a backup is refused', async () => {
      const { account } = await interruptDeletion();

      await expect(backUpAccount(account, Date.now())).rejects.toMatchObject({
        details: { reason: 'deletionPending' },
      });
    });
  });
});
