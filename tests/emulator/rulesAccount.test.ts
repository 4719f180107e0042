import { assertFails } from '@firebase/rules-unit-testing';
import { MAX_WRITER_COUNT } from '../../src/domain/lastCommits';
import {
  accountPath,
  clients,
  connectClients,
  deleteAsServer,
  disconnectClients,
  OTHER_CLIENT_NAMES,
  ownerId,
  writeAsServer,
} from '../support/emulatorRules';

beforeAll(connectClients);
afterAll(disconnectClients);

describe('the account document', () => {
  const createCommit = (revision) => ({ revision, lastCommits: { phone: revision } });

  test('the owner can create it with its first commit', async () => {
    const account = clients.otherUser.doc('users/otherUser');
    await deleteAsServer(account.path);

    await expect(account.set(createCommit(1))).resolves.toBeUndefined();
  });

  test.each([
    ['a fractional revision', createCommit(1.5)],
    ['revision 0', createCommit(0)],
    ['a revision that is a string', createCommit('2')],
    ['lastCommits that is a list', { revision: 2, lastCommits: [2] }],
    ['no entry of lastCommits', { revision: 2 }],
    ['two entries of lastCommits', { revision: 2, lastCommits: { phone: 2, tablet: 2 } }],
    ['an entry that differs from the revision', { revision: 2, lastCommits: { phone: 3 } }],
  ])('the owner cannot commit with %s', async (_title, fields) => {
    await writeAsServer(accountPath, createCommit(1));

    await assertFails(clients.owner.doc(accountPath).set(fields, { merge: true }));
  });

  describe('with the maximum of writers', () => {
    const lastCommits = Object.fromEntries(
      Array.from({ length: MAX_WRITER_COUNT }, (_, index) => [`writer${index}`, index + 1]),
    );
    const { writer0, ...laterCommits } = lastCommits;
    const revision = MAX_WRITER_COUNT + 1;
    const commitBeside = (otherCommits) =>
      clients.owner
        .doc(accountPath)
        .set({ revision, lastCommits: { ...otherCommits, phone: revision } });

    beforeEach(() => writeAsServer(accountPath, { revision: MAX_WRITER_COUNT, lastCommits }));

    test('a new writer can evict an entry', async () => {
      await expect(commitBeside(laterCommits)).resolves.toBeUndefined();
    });

    test('a new writer cannot exceed the maximum', async () => {
      await assertFails(commitBeside(lastCommits));
    });

    test('a new writer cannot evict more entries than it must', async () => {
      await assertFails(commitBeside({ writer0 }));
    });
  });

  test('the owner cannot commit while the account is being deleted', async () => {
    await writeAsServer(accountPath, { isDeleting: true });

    await assertFails(clients.owner.doc(accountPath).set(createCommit(1), { merge: true }));
  });

  test('the owner can write its revision beside a field of the server', async () => {
    await writeAsServer(accountPath, { revision: 1, plan: 'free' });

    await clients.owner.doc(accountPath).set(createCommit(2), { merge: true });

    expect((await clients.owner.doc(accountPath).get()).data()).toEqual({
      ...createCommit(2),
      plan: 'free',
    });
  });

  describe.each(['role', 'plan', 'isDeleting'])('the server’s field %s', (field) => {
    beforeEach(() => writeAsServer(accountPath, { revision: 1, [field]: false }));

    test('cannot be set on a new account', async () => {
      const account = clients.otherUser.doc('users/otherUser');
      await deleteAsServer(account.path);

      await assertFails(account.set({ ...createCommit(1), [field]: true }));
    });

    test('cannot be added', async () => {
      await writeAsServer(accountPath, { revision: 1 });

      await assertFails(
        clients.owner.doc(accountPath).update({ ...createCommit(2), [field]: true }),
      );
    });

    test('cannot be changed', async () => {
      await assertFails(
        clients.owner.doc(accountPath).update({ ...createCommit(2), [field]: true }),
      );
    });

    test('cannot be removed', async () => {
      await assertFails(clients.owner.doc(accountPath).set(createCommit(2)));
    });
  });

  test('the owner cannot delete it', async () => {
    await assertFails(clients.owner.doc(accountPath).delete());
  });

  test('the owner cannot list the accounts', async () => {
    await assertFails(clients.owner.collection('users').get());
  });

  describe.each(OTHER_CLIENT_NAMES)('the %s', (clientName) => {
    test.each([
      ['get it', (client) => client.doc(accountPath).get()],
      ['list it', (client) => client.collection('users').get()],
      ['create one', (client) => client.doc('users/newUser').set(createCommit(1))],
      ['update it', (client) => client.doc(accountPath).set(createCommit(9), { merge: true })],
      ['delete it', (client) => client.doc(accountPath).delete()],
    ])('cannot %s', async (_title, sendRequest) => {
      await writeAsServer(accountPath, createCommit(1));

      await assertFails(sendRequest(clients[clientName]));
    });
  });
});

describe('backups', () => {
  const backupsPath = `${accountPath}/backups`;
  const backup = { id: 'first', ownerId, kind: 'manual' };

  beforeAll(() => writeAsServer(`${backupsPath}/first`, backup));

  test('the owner can read them', async () => {
    expect((await clients.owner.doc(`${backupsPath}/first`).get()).data()).toEqual(backup);
    expect((await clients.owner.collection(backupsPath).get()).size).toBe(1);
  });

  test.each(OTHER_CLIENT_NAMES)('the %s cannot read them', async (name) => {
    await assertFails(clients[name].doc(`${backupsPath}/first`).get());
    await assertFails(clients[name].collection(backupsPath).get());
  });

  test.each(['owner', ...OTHER_CLIENT_NAMES])('the %s cannot write them', async (name) => {
    await assertFails(clients[name].doc(`${backupsPath}/second`).set(backup));
    await assertFails(clients[name].doc(`${backupsPath}/first`).update({ kind: 'pre_restore' }));
    await assertFails(clients[name].doc(`${backupsPath}/first`).delete());
  });

  describe.each(['owner', ...OTHER_CLIENT_NAMES])('the %s', (name) => {
    const chunksPath = `${backupsPath}/first/chunks`;

    beforeAll(() => writeAsServer(`${chunksPath}/0`, { index: 0 }));

    test('cannot read their chunks', async () => {
      await assertFails(clients[name].doc(`${chunksPath}/0`).get());
      await assertFails(clients[name].collection(chunksPath).get());
    });

    test('cannot write their chunks', async () => {
      await assertFails(clients[name].doc(`${chunksPath}/1`).set({ data: '' }));
      await assertFails(clients[name].doc(`${chunksPath}/0`).update({ data: '' }));
      await assertFails(clients[name].doc(`${chunksPath}/0`).delete());
    });
  });
});

test.each([`${accountPath}/roles/admin`, 'plans/premium'])('%s is rejected', async (path) => {
  await assertFails(clients.owner.doc(path).get());
  await assertFails(clients.owner.doc(path).set({ ownerId }));
});
