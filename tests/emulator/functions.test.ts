import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { connectToEmulators } from '../../dev/emulatorClients';
import { openEmulatorStore } from '../../dev/emulatorStore';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { backUpAccount } from '../../functions/src/backups';
import { deleteAccountAndAuthUser } from '../../functions/src/deletion';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { deleteAccount } from '../../src/store/account/accountThunks';
import { recordsEdited } from '../../src/store/records/recordsReducer';
import { syncNow } from '../../src/store/sync/syncThunks';
import { getAdminClients, listDescendantPaths, pushRecords } from '../support/adminClients';
import { registerAuthUser } from '../support/authUsers';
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
  const credentials = await registerAuthUser();
  const account = firestore.collection('users').doc(credentials.ownerId);
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  builder.addPlayer('Ana');
  await pushRecords(account, builder.records);
  const backupId = await backUpAccount(account, Date.now());

  const clients = connectClients();
  const services = createFirebaseServices(clients);
  await services.auth.signIn(credentials);
  return { account, backupId, functions: clients.functions, ...services.accountFunctions };
}

describe('callable functions', () => {
  test.each(['createBackup', 'restoreBackup', 'deleteAccount'])(
    '%s rejects a signed-out caller',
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
  ])('%s rejects the input %j', async (name, input) => {
    const { functions } = await createUser();

    await expect(httpsCallable(functions, name)(input)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  test("restoreBackup rejects another user's backup id", async () => {
    const [owner, otherUser] = [await createUser(), await createUser()];

    await expect(
      otherUser.restoreBackup({ backupId: owner.backupId, requestId: 'request' }),
    ).rejects.toMatchObject({ code: 'backupNotFound' });
  });

  test('createBackup rejects the unexpired token of a deleted account', async () => {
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

  test('deleteAccount removes the documents, the backups and the Auth user', async () => {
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

describe('deleteAccountAndAuthUser', () => {
  test('deletes nothing without a recent sign-in', async () => {
    const { account } = await createUser();

    const deletion = deleteAccountAndAuthUser(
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
    ['the Auth user', () => jest.spyOn(auth, 'deleteUser')],
  ])('killed before it removes %s', (_title, spyOnStep) => {
    async function interruptDeletion() {
      const credentials = await registerAuthUser();
      const { store } = await openEmulatorStore(credentials);
      store.dispatch(recordsEdited(buildActiveMatch(credentials.ownerId).records));
      await store.dispatch(syncNow());
      const account = firestore.collection('users').doc(credentials.ownerId);
      // A killed process runs no error handler, so the step never settles.
      await new Promise((resolve) => {
        spyOnStep().mockImplementationOnce(() => new Promise(() => resolve()));
        deleteAccountAndAuthUser(account, auth, Date.now() / 1_000, Date.now());
      });
      return { credentials, store, account };
    }

    test('a sync reports the unfinished deletion', async () => {
      const { store } = await interruptDeletion();

      await store.dispatch(syncNow());

      expect(store.getState().sync.lastError).toBe('deletionPending');
    });

    test('the user can sign in and complete it', async () => {
      const { credentials, store, account } = await interruptDeletion();
      await store.dispatch(syncNow());

      await (await openEmulatorStore(credentials)).store.dispatch(deleteAccount());

      expect(await listDescendantPaths(account)).toEqual([]);
      await expect(auth.getUser(account.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    });

    test('a backup is rejected', async () => {
      const { account } = await interruptDeletion();

      await expect(backUpAccount(account, Date.now())).rejects.toMatchObject({
        details: { reason: 'deletionPending' },
      });
    });
  });
});
