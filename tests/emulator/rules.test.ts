import { assertFails } from '@firebase/rules-unit-testing';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '../../src/domain/records/collections';
import {
  accountPath,
  clients,
  connectClients,
  createFullDocument,
  disconnectClients,
  FULL_RULES,
  getRecordPath,
  OTHER_CLIENT_NAMES,
  RECORDS,
  writeRecord,
} from '../support/emulatorRules';

const ALL_FIELDS = new Set(
  COLLECTION_NAMES.flatMap((name) => Object.keys(RECORD_SCHEMAS[name].shape)),
);

beforeAll(connectClients);
afterAll(disconnectClients);

function createInvalidValue(value) {
  return typeof value === 'boolean' ? 'yes' : true;
}

function omitField(fields, omittedField) {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => field !== omittedField));
}

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const record = RECORDS[collectionName];
  const schema = RECORD_SCHEMAS[collectionName];
  const fullDocument = createFullDocument(collectionName);
  const recordPath = getRecordPath(collectionName);
  const collectionPath = `${accountPath}/${collectionName}`;
  const createRecord = (client, changes) =>
    client.doc(`${collectionPath}/new`).set({ ...record, id: 'new', revision: 1, ...changes });

  beforeAll(() => writeRecord(collectionName));

  describe('the owner', () => {
    test('can read a record that it has updated', async () => {
      await writeRecord(collectionName, { deleted: true, revision: 2 });

      const snapshot = await clients.owner.doc(recordPath).get();
      expect(snapshot.data()).toEqual({ ...record, deleted: true, revision: 2 });
    });

    test('can list the records', async () => {
      expect((await clients.owner.collection(collectionPath).get()).size).toBe(1);
    });

    test('can write every field of the schema', async () => {
      const fullRecord = schema.parse(fullDocument);

      expect(Object.keys(fullRecord).sort()).toEqual(Object.keys(schema.shape).sort());
      await expect(writeRecord(collectionName, fullRecord)).resolves.toBeUndefined();
    });

    test.each([
      ['a forged ownerId', { ownerId: 'otherUser' }],
      ['an id that differs from the path', { id: 'other' }],
      ['a role field', { role: 'admin' }],
      ['a plan field', { plan: 'premium' }],
      ['schemaVersion 1', { schemaVersion: 1 }],
      ['schemaVersion 3', { schemaVersion: 3 }],
      ['a fractional revision', { revision: 1.5 }],
      ['revision 0', { revision: 0 }],
    ])('cannot write a record with %s', async (_title, changes) => {
      await assertFails(createRecord(clients.owner, changes));
      await assertFails(writeRecord(collectionName, changes));
    });

    test.each(Object.entries(fullDocument))(
      'cannot write %s with a wrong type',
      async (field, value) => {
        await assertFails(writeRecord(collectionName, { [field]: createInvalidValue(value) }));
      },
    );

    test.each([
      'revision',
      ...Object.keys(schema.shape).filter(
        (field) => !schema.safeParse(omitField(fullDocument, field)).success,
      ),
    ])('cannot omit %s', async (field) => {
      await assertFails(clients.owner.doc(recordPath).set(omitField(fullDocument, field)));
    });

    test.each([...ALL_FIELDS].filter((field) => !(field in schema.shape)))(
      'cannot write %s, which belongs to another collection',
      async (field) => {
        await assertFails(writeRecord(collectionName, { [field]: null }));
      },
    );

    test('cannot hard-delete', async () => {
      await assertFails(clients.owner.doc(recordPath).delete());
    });

    test('cannot write a subcollection', async () => {
      await assertFails(clients.owner.doc(`${recordPath}/roles/admin`).set(record));
    });
  });

  describe.each(OTHER_CLIENT_NAMES)('the %s', (clientName) => {
    test.each([
      ['get', (client) => client.doc(recordPath).get()],
      ['list', (client) => client.collection(collectionPath).get()],
      ['query the collection group', (client) => client.collectionGroup(collectionName).get()],
      ['create', (client) => createRecord(client)],
      ['update', (client) => writeRecord(collectionName, {}, client)],
      ['change ownerId', (client) => writeRecord(collectionName, { ownerId: 'otherUser' }, client)],
      ['delete', (client) => client.doc(recordPath).delete()],
    ])('cannot %s', async (_title, sendRequest) => {
      await assertFails(sendRequest(clients[clientName]));
    });
  });
});

describe.each(['championships', 'matches'])('the ruleSnapshot of %s', (collectionName) => {
  test.each(Object.entries(FULL_RULES))(
    'cannot hold %s with a wrong type',
    async (field, value) => {
      const ruleSnapshot = { ...FULL_RULES, [field]: createInvalidValue(value) };

      await assertFails(writeRecord(collectionName, { ruleSnapshot }));
    },
  );

  test('cannot hold an unknown field', async () => {
    await assertFails(
      writeRecord(collectionName, { ruleSnapshot: { ...FULL_RULES, plan: 'premium' } }),
    );
  });
});
