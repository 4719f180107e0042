import fc from 'fast-check';
import { seedTestAccount } from '../../dev/seedTestAccount';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { saveRound } from '../../dev/sample/roundThunks';
import { MAX_EXPRESSION_LENGTH, MAX_NOTES_LENGTH } from '../../src/domain/limits';
import { editMatch } from '../../src/domain/match/edits';
import { isMatchFull, upsertRound } from '../../src/domain/match/roundEdits';
import { openSession } from '../../src/store/session/sessionThunks';
import { setAuthUserDisabled, signInToEmulators } from '../support/emulatorAccount';
import { createCredentials, registerAuthUser } from '../support/authUsers';
import {
  buildActiveMatch,
  createOnlineServices,
  listWrites,
  openDevice,
  readServerRecords,
} from '../support/syncDevice';
import { commandSequences, expectConvergence } from '../support/syncSimulation';

async function openEmulatorDevice(credentials) {
  const services = await signInToEmulators(credentials);
  return openDevice(createOnlineServices(services.remoteDatabase, services), credentials.ownerId);
}

test('three devices and Firestore converge on every saved edit', async () => {
  await fc.assert(
    fc.asyncProperty(commandSequences, async (commands) => {
      const credentials = await registerAuthUser();
      const { remoteDatabase } = await signInToEmulators(credentials);
      await expectConvergence(commands, remoteDatabase, credentials.ownerId);
    }),
    { seed: 2, numRuns: 3, endOnFailure: true },
  );
});

test('a full commit of the largest matches fits in one request', async () => {
  const credentials = await registerAuthUser();
  const device = await openEmulatorDevice(credentials);
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  const match = builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: builder.addPlayers(...'ABCDEFGHIJKL'),
    rounds: Array(500).fill(Array(12).fill(1)),
  });
  const matchCount = Math.floor(2_000_000 / JSON.stringify(match).length);

  device.editRecords({
    matches: Array.from({ length: matchCount }, (_, index) => ({ ...match, id: `match-${index}` })),
  });

  expect(await device.syncNow()).toBe('synced');
  expect((await device.services.remoteDatabase.getHead(credentials.ownerId)).revision).toBe(1);
});

// Firestore counts 8 bytes for any number, so a document can be larger than its JSON.
test.each([
  ['dominoes', { scores: { points: 1 } }],
  ['scrabble', { scores: { points: 1, expression: '×'.repeat(MAX_EXPRESSION_LENGTH) } }],
  ['spades', { scores: { points: 1 }, bids: { bid: 1 }, tricks: { tricks: 1 } }],
])('the server accepts a full match of %s', async (templateKey, entryByField) => {
  const credentials = await registerAuthUser();
  const device = await openEmulatorDevice(credentials);
  const builder = new RecordBuilder({ ownerId: credentials.ownerId });
  const { now, createId } = builder.context;
  const emptyMatch = builder.addMatch({
    game: builder.addGame(templateKey),
    competitors: builder.addPlayers(...'ABCDEFGHIJKL'),
    notes: '🎲'.repeat(MAX_NOTES_LENGTH),
  });
  const changes = {};
  for (const [field, entry] of Object.entries(entryByField)) {
    const keys = emptyMatch.participants.map(({ key }) => (field === 'scores' ? key : `${key}-0`));
    changes[field] = Object.fromEntries(keys.map((key) => [key, entry]));
  }
  const [round] = upsertRound(emptyMatch, { id: createId() }, changes, now).rounds;
  const rounds = [];
  while (!isMatchFull({ rounds })) rounds.push({ ...round, id: createId() });

  device.editRecords({ matches: [editMatch(emptyMatch, { rounds }, now)] });

  expect(await device.syncNow()).toBe('synced');
});

test('the queue of a disabled Auth user is uploaded after the next sign-in', async () => {
  const credentials = await registerAuthUser();
  const device = await openEmulatorDevice(credentials);
  const { account } = device.getState().session;
  device.editRecords(buildActiveMatch(credentials.ownerId).records);

  await setAuthUserDisabled(credentials.ownerId, true);
  expect(await device.syncNow()).toBe('signedOut');
  await setAuthUserDisabled(credentials.ownerId, false);
  await device.services.auth.signIn(credentials);
  await device.dispatch(openSession(account));
  await device.syncNow();

  const serverRecords = await readServerRecords(
    device.services.remoteDatabase,
    credentials.ownerId,
  );
  expect(serverRecords.matches).toHaveLength(1);
});

test('a second device uploads nothing after the account is deleted', async () => {
  const credentials = await registerAuthUser();
  const device = await openEmulatorDevice(credentials);
  const { records, match } = buildActiveMatch(credentials.ownerId);
  device.editRecords(records);
  await device.syncNow();
  device.dispatch(saveRound(match.id, [1, 2]));
  const deletingServices = await signInToEmulators(credentials);

  await deletingServices.accountFunctions.deleteAccount();

  expect(await device.syncNow()).toBe('signedOut');
  // The deleting client's ID token has not expired yet, so it can still read.
  const serverRecords = await readServerRecords(
    deletingServices.remoteDatabase,
    credentials.ownerId,
  );
  expect(listWrites(serverRecords)).toEqual([]);
});

test('the test account is seeded once, however often the emulators start', async () => {
  const credentials = createCredentials();
  await seedTestAccount(credentials);
  const { auth, remoteDatabase } = await signInToEmulators(credentials);
  const { id: ownerId } = await new Promise(auth.subscribe);
  const revision = (await remoteDatabase.getHead(ownerId)).revision;

  await seedTestAccount(credentials);

  expect(await remoteDatabase.countDocuments(ownerId, 'matches')).toBeGreaterThan(50);
  expect((await remoteDatabase.getHead(ownerId)).revision).toBe(revision);
});
