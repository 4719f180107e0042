import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { connectToEmulators } from '../../dev/emulatorClients';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { backUpAccount } from '../../functions/src/backups';
import { deleteAccountAndLogin } from '../../functions/src/deletion';
import { getLoginStatus } from '../../functions/src/logins';
import { createFirebaseServices } from '../../src/adapters/firebaseServices';
import { getAdminClients, listDescendantPaths, pushRecords } from '../support/adminClients';
import { registerLogin } from '../support/logins';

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

  test('deleteAccount removes the documents, the backups and the login', async () => {
    const { account, deleteAccount } = await createUser();

    await deleteAccount();

    expect(await listDescendantPaths(account)).toEqual([]);
    expect(await getLoginStatus(auth, account.id)).toBe('deleted');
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

    await expect(deleteAccountAndLogin(account, auth, ONE_HOUR_MS)).rejects.toMatchObject({
      details: { reason: 'recentSignInRequired' },
    });

    expect(await listDescendantPaths(account)).toHaveLength(4);
  });

  test('disables the login before it removes the records', async () => {
    const { account } = await createUser();
    let loginStatus;
    jest.spyOn(firestore, 'recursiveDelete').mockImplementationOnce(async () => {
      loginStatus = await getLoginStatus(auth, account.id);
    });

    await deleteAccountAndLogin(account, auth, 0);

    expect(loginStatus).toBe('disabled');
  });

  test('enables the login again after a failure, so that the user can retry', async () => {
    const { account } = await createUser();
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Connection lost'));

    await expect(deleteAccountAndLogin(account, auth, 0)).rejects.toThrow('Connection lost');

    expect(await getLoginStatus(auth, account.id)).toBe('enabled');
  });

  test('completes a deletion that crashed with the login disabled', async () => {
    const { account } = await createUser();
    await auth.updateUser(account.id, { disabled: true });
    await account.delete();

    await deleteAccountAndLogin(account, auth, ONE_HOUR_MS);

    expect(await listDescendantPaths(account)).toEqual([]);
    expect(await getLoginStatus(auth, account.id)).toBe('deleted');
  });
});
